import type { FullDocument, JobDocument } from '@/types/document';
import type { ProfileSettings } from '@/types/profile';
import { longDate } from '@/utils/dates';
import { TYPE_LABELS } from '@/utils/documents/labels';
import { moneyText } from '@/utils/money';
import { markup, paragraph, type Markup } from './markup';

export const titleOf = ({ type, status }: Pick<JobDocument, 'type' | 'status'>): string =>
	status === 'paid' ? 'Receipt' : TYPE_LABELS[type];

/** People often type the word along with the number. */
const licenseText = (license: string): string =>
	/\blic(en[cs]ed?)?\b/i.test(license) ? license : license.trim() && `License ${license}`;

const businessLines = ({ name, license, address, phone, email }: ProfileSettings): Markup[] =>
	[
		paragraph(name, 'business'),
		paragraph(licenseText(license), 'soft'),
		paragraph(address, 'soft'),
		paragraph([phone, email].filter(Boolean).join(' · '), 'soft'),
	].filter((line) => line !== null);

const referenceLines = (document: FullDocument): (Markup | null)[] => {
	const { number, status, issueDate, validUntil, dueDate, paidDate, estimate } = document;
	return [
		paragraph(status === 'paid' ? `Invoice ${number}` : number, 'strong'),
		...[
			`Issued ${longDate(issueDate)}`,
			validUntil && `Valid until ${longDate(validUntil)}`,
			status === 'unpaid' && dueDate && `Due ${longDate(dueDate)}`,
			paidDate && `Paid ${longDate(paidDate)}`,
			estimate && `From estimate ${estimate.number}`,
		].map((text) => paragraph(text, 'soft')),
	];
};

/** With no business details the title takes their place, so that the corner is not left bare. */
export const letterhead = (document: FullDocument, profile: ProfileSettings, logo: string | null): Markup => {
	const details = businessLines(profile);
	const picture = logo && markup`<div><img class="logo" alt="Logo" src="${logo}"></div>`;
	const sender = (picture || details.length > 0) && markup`${picture}<div>${details}</div>`;
	const title = markup`<h1>${titleOf(document)}</h1>`;
	return markup`<header class="sides">
		<div class="sender">${sender || title}</div>
		<div class="end">${sender && title}${referenceLines(document)}</div>
	</header>`;
};

const headline = ({ status, totalCents, balanceCents, currency }: JobDocument, locale: string): Markup => {
	const figure = (label: string, cents: number) =>
		markup`<h2>${label}</h2><p class="figure">${moneyText(cents, currency, locale)}</p>`;

	switch (status) {
		case 'void':
			return markup`<p class="stamp void">VOID</p><p class="soft">Nothing is owed on this invoice.</p>`;
		case 'paid':
			return markup`${figure('Amount paid', totalCents - balanceCents)}<p class="stamp paid">Paid in full</p>`;
		case 'unpaid':
			return figure('Balance due', Math.max(0, balanceCents));
		default:
			return figure('Estimate total', totalCents);
	}
};

/** Who it is for, where the job is, and the one figure that they look for first. */
export const parties = (document: JobDocument, locale: string): Markup => {
	const { type, customerSnapshot: customer, jobAddress } = document;
	const customerLines = [
		paragraph(customer?.name, 'strong'),
		...[customer?.address, customer?.phone, customer?.email].map((text) => paragraph(text, 'soft')),
	];
	const customerHeading = type === 'invoice' ? 'Bill to' : 'Prepared for';
	const site = jobAddress.trim() !== customer?.address.trim() && paragraph(jobAddress, 'soft');

	return markup`<div class="sides parties">
		${customerLines.some(Boolean) && markup`<div><h2>${customerHeading}</h2>${customerLines}</div>`}
		${site && markup`<div><h2>Job address</h2>${site}</div>`}
		<div class="end">${headline(document, locale)}</div>
	</div>`;
};
