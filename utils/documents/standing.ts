import type { CalendarDate } from '@/types/basics';
import type { DocumentFacts, DocumentStanding, JobDocument, LineFields, ReceivedPayment } from '@/types/document';
import { portionCents, priceDocument, sumCents } from '@/utils/money';
import { folded } from '@/utils/search';

export const needsAttention = (line: LineFields): boolean => line.flagged || line.unitPriceCents === null;

export const depositAskedCents = ({ depositType, depositValue, totalCents }: JobDocument): number =>
	portionCents(depositType, depositValue, totalCents);

/** Returns the first date by which `payments` add up to `totalCents`, or null if they never do. */
export const getPaidDate = (payments: readonly ReceivedPayment[], totalCents: number): CalendarDate | null => {
	let paidCents = 0;
	for (const { date, amountCents } of [...payments].sort((a, b) => (a.date < b.date ? -1 : 1))) {
		paidCents += amountCents;
		if (paidCents >= totalCents) return date;
	}
	return null;
};

/** Works out all that is stored about a document but never entered. */
export const standingOf = (
	facts: DocumentFacts,
	lines: readonly LineFields[],
	payments: readonly ReceivedPayment[],
): DocumentStanding => {
	const totals = priceDocument({ ...facts, lines });
	const flaggedCount = lines.filter(needsAttention).length;
	const payable = facts.type === 'invoice' && !facts.voided && flaggedCount === 0;
	const paidDate = payable ? getPaidDate(payments, totals.totalCents) : null;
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
