import { and, eq } from 'drizzle-orm/sql';
import type { DocumentLink, JobDocument, LineItem, ReceivedPayment } from '@/types/document';
import { inPrintOrder } from '@/utils/documents/lines';
import { groupedBy } from '@/utils/lists';
import { among } from '../bulk';
import { documents, lines, payments } from '../schema';
import type { Tx } from '../transaction';

export interface PricedDocument extends JobDocument {
	searchText: string;
	lines: LineItem[];
	payments: ReceivedPayment[];
	invoice: DocumentLink | null;
}

/** Each estimate's invoice. Where two offline devices each made one, the earlier counts. */
export const invoicesOf = async (tx: Tx, estimateIds: string[]): Promise<Map<string | null, DocumentLink>> => {
	const rows = await tx.sql
		.select({ id: documents.id, number: documents.number, estimateId: documents.sourceEstimateId })
		.from(documents)
		.where(and(among(documents.sourceEstimateId, estimateIds), eq(documents.voided, false)))
		.orderBy(documents.createdAt, documents.id);
	return new Map(rows.reverse().map(({ estimateId, ...link }) => [estimateId, link]));
};

/** Documents with their lines and the payments that count on them, in four queries however many they are. */
export const readWithParts = async (tx: Tx, ids: readonly string[]): Promise<PricedDocument[]> => {
	const rows = await tx.sql.select().from(documents).where(among(documents.id, ids));
	const withEstimates = [...ids, ...rows.flatMap((row) => row.sourceEstimateId ?? [])];
	const [invoices, allLines, allPayments] = await Promise.all([
		invoicesOf(tx, withEstimates),
		tx.sql.select().from(lines).where(among(lines.documentId, ids)),
		tx.sql
			.select()
			.from(payments)
			.where(among(payments.documentId, withEstimates))
			.orderBy(payments.createdAt, payments.id),
	]);

	const linesOf = groupedBy(allLines, (line) => line.documentId);
	const paymentsOf = groupedBy<ReceivedPayment, string | null>(allPayments, (payment) => payment.documentId);

	return rows.map((row) => {
		const takesDeposit = invoices.get(row.sourceEstimateId)?.id === row.id;
		const deposits = (takesDeposit && paymentsOf.get(row.sourceEstimateId)) || [];
		return {
			...row,
			lines: inPrintOrder(linesOf.get(row.id) ?? []),
			payments: [...deposits, ...(paymentsOf.get(row.id) ?? [])],
			invoice: invoices.get(row.id) ?? null,
		};
	});
};
