import type { DocumentFacts, DocumentStanding, JobDocument, LineFields, ReceivedPayment } from '@/types/document';
import { portionCents, priceDocument, sumCents } from '@/utils/money';
import { folded } from '@/utils/search';

export const needsAttention = (line: LineFields): boolean => line.flagged || line.unitPriceCents === null;

export const depositAskedCents = ({ depositType, depositValue, totalCents }: JobDocument): number =>
	portionCents(depositType, depositValue, totalCents);

/** The payment that left nothing to pay. */
const closingPayment = (payments: readonly ReceivedPayment[], totalCents: number): ReceivedPayment | undefined => {
	let paidCents = 0;
	return payments.find((payment) => (paidCents += payment.amountCents) >= totalCents);
};

/** Works out all that is stored about a document but never entered. `payments` are in the order they were recorded. */
export const standingOf = (
	facts: DocumentFacts,
	lines: readonly LineFields[],
	payments: readonly ReceivedPayment[],
): DocumentStanding => {
	const totals = priceDocument({ ...facts, lines });
	const flaggedCount = lines.filter(needsAttention).length;
	const payable = facts.type === 'invoice' && !facts.voided && flaggedCount === 0;
	const paidDate = (payable && closingPayment(payments, totals.totalCents)?.date) || null;
	const invoiceStatus = facts.voided ? 'void' : paidDate ? 'paid' : 'unpaid';

	return {
		...totals,
		status: facts.type === 'invoice' ? invoiceStatus : (facts.estimateStatus ?? 'draft'),
		paidDate,
		balanceCents: totals.totalCents - sumCents(payments.map((payment) => payment.amountCents)),
		flaggedCount,
	};
};

/** What a search finds a document by: its number, its customer and its lines. */
export const searchTextOf = (facts: DocumentFacts, lines: readonly LineFields[]): string =>
	folded(
		[...new Set([facts.number, facts.customerSnapshot?.name, ...lines.map((line) => line.description)])].join('\n'),
	);
