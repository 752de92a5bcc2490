import { renderSVG } from 'uqr';
import { SIGNATURE_BOX, type FullDocument, type Signature } from '@/types/document';
import type { ProfileSettings } from '@/types/profile';
import { longDate } from '@/utils/dates';
import { depositAskedCents } from '@/utils/documents/standing';
import { fitsInOnePiece, markup, paragraph, type Markup } from './markup';

/** A longer link needs a larger code, and past the most no camera would read it off paper. */
const QR_LINK_CHARS = { small: 100, most: 500 };

const asksForMoney = (document: FullDocument): boolean => {
	if (document.type === 'invoice') return document.status === 'unpaid' && document.balanceCents > 0;
	const receivedCents = document.totalCents - document.balanceCents;
	return document.status !== 'declined' && !document.invoice && depositAskedCents(document) > receivedCents;
};

const qrCode = (link: string): Markup => {
	const picture = { html: renderSVG(link, { ecc: 'M', border: 4, pixelSize: 1 }) };
	const look = link.length > QR_LINK_CHARS.small && 'dense';
	return markup`<div class="code ${look}" role="img" aria-label="QR code of the payment link">${picture}</div>`;
};

export const howToPay = (document: FullDocument, profile: ProfileSettings): Markup | null => {
	const instructions = paragraph(profile.paymentInstructions);
	const link = profile.paymentLink.trim();
	if (!asksForMoney(document) || !(instructions || link)) return null;

	const linkText = /^https?:\/\//i.test(link) ? markup`<a href="${link}">${link}</a>` : link;
	return markup`<section class="${fitsInOnePiece(profile.paymentInstructions) && 'whole'}"><div class="pay">
		<div><h2>How to pay</h2>${instructions}${link && markup`<p>Pay online:</p><p>${linkText}</p>`}</div>
		${link && link.length <= QR_LINK_CHARS.most && qrCode(link)}
	</div></section>`;
};

/** A QR code is tall. In the free space beside the totals it does not push a short invoice onto a second page. */
export const fitsBesideTotals = ({ paymentLink, paymentInstructions }: ProfileSettings): boolean =>
	paymentLink !== '' && paymentLink.length <= QR_LINK_CHARS.small && paymentInstructions.length <= 160;

export const textSection = (title: string, text: string): Markup | null => {
	const body = paragraph(text);
	return body && markup`<section class="${fitsInOnePiece(text) && 'whole'}"><h2>${title}</h2>${body}</section>`;
};

export const signatureSection = ({ path, name, date }: Signature): Markup => markup`<section class="whole">
	<h2>Accepted by</h2>
	<div class="signature">
		<svg viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}" preserveAspectRatio="xMinYMax"
			role="img" aria-label="Signature"><path d="${path}"/></svg>
	</div>
	${paragraph(name, 'strong')}${paragraph(`Signed ${longDate(date)}`, 'soft')}
</section>`;
