import type { FullDocument } from '@/types/document';
import { longDate } from '@/utils/dates';
import { discountLabel, formatDepositLabel, PAYMENT_METHOD_LABELS, taxLabel } from '@/utils/documents/labels';
import { depositAskedCents } from '@/utils/documents/standing';
import { moneyText } from '@/utils/money';
import { markup, type Markup } from './markup';

/** False is a row that this document does not need. */
type Sum = [label: string, cents: number, look?: 'strong' | 'final'] | false;

/** A payment's note is the user's own, and is not printed. */
const paymentSums = ({ payments, issueDate }: FullDocument): Sum[] =>
	payments.map(({ isDeposit, date, method, amountCents }) => {
		const how = method && method !== 'other' ? ` · ${PAYMENT_METHOD_LABELS[method]}` : '';
		return [`${isDeposit ? 'Deposit paid' : 'Payment'} ${longDate(date, issueDate)}${how}`, -amountCents];
	});

const balanceSums = ({ balanceCents }: FullDocument, label: string, look: 'strong' | 'final'): Sum[] => [
	[label, Math.max(0, balanceCents), look],
	balanceCents < 0 && ['Overpaid', -balanceCents, 'strong'],
];

const estimateSums = (estimate: FullDocument, locale: string): Sum[] => {
	const askedCents = depositAskedCents(estimate);
	return [
		['Total', estimate.totalCents, 'final'],
		askedCents > 0 && [formatDepositLabel(estimate, locale), askedCents],
		...paymentSums(estimate),
		...(estimate.payments.length > 0 ? balanceSums(estimate, 'Remaining after deposit', 'strong') : []),
	];
};

const invoiceSums = (invoice: FullDocument): Sum[] => [
	['Total', invoice.totalCents, 'strong'],
	...paymentSums(invoice),
	...(invoice.status === 'void'
		? [['Void, nothing owed', 0, 'final'] satisfies Sum]
		: balanceSums(invoice, 'Balance due', 'final')),
];

export const totalsBlock = (document: FullDocument, locale: string): Markup => {
	const { subtotalCents, discountCents, taxCents, currency } = document;
	const sums: Sum[] = [
		['Subtotal', subtotalCents],
		discountCents > 0 && [discountLabel(document, locale), -discountCents],
		taxCents > 0 && [taxLabel(document, locale), taxCents],
		...(document.type === 'invoice' ? invoiceSums(document) : estimateSums(document, locale)),
	];
	const rows = sums
		.filter((sum) => sum !== false)
		.map(
			([label, cents, look]) =>
				markup`<div class="sum ${look}"><span>${label}</span> <span>${moneyText(cents, currency, locale)}</span></div>`,
		);
	return markup`<div class="totals">${rows}</div>`;
};
