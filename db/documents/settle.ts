import { eq, inArray, or } from 'drizzle-orm/sql';
import type { DocumentFacts, DocumentStanding, LineItem, ReceivedPayment } from '@/types/document';
import { searchTextOf, standingOf } from '@/utils/documents/standing';
import { chunksOf } from '@/utils/lists';
import { among } from '../bulk';
import { updateRows } from '../jsonRows';
import { documents } from '../schema';
import type { Tx } from '../transaction';
import { readWithParts } from './parts';

const DOCUMENTS_AT_ONCE = 500;

export const computeDerivedColumns = (
	facts: DocumentFacts,
	lines: LineItem[],
	payments: ReceivedPayment[],
): DocumentStanding & { searchText: string } => ({
	...standingOf(facts, lines, payments),
	searchText: searchTextOf(facts, lines),
});

/** A deposit ties an estimate to its invoices, so a change to one of them can move the others' balance. */
const withRelatives = async (tx: Tx, ids: readonly string[]): Promise<string[]> => {
	const sourceEstimateIds = tx.sql
		.select({ id: documents.sourceEstimateId })
		.from(documents)
		.where(among(documents.id, ids));
	const invoices = await tx.sql
		.select({ id: documents.id })
		.from(documents)
		.where(or(among(documents.sourceEstimateId, ids), inArray(documents.sourceEstimateId, sourceEstimateIds)));
	return [...new Set([...ids, ...invoices.map(({ id }) => id)])];
};

/**
 * Works out and stores the totals, status and search text of these documents and of their estimates' invoices.
 * Every change to an existing document ends with it. After deleting an invoice, pass its estimate's ID.
 */
export const settleDocuments = async (tx: Tx, ids: readonly string[]): Promise<void> => {
	for (const chunk of chunksOf(await withRelatives(tx, ids), DOCUMENTS_AT_ONCE)) {
		const changed = (await readWithParts(tx, chunk)).flatMap((document) => {
			const settled = computeDerivedColumns(document, document.lines, document.payments);
			const stale = Object.entries(settled).some(([key, value]) => document[key as keyof typeof settled] !== value);
			return stale ? { ...settled, id: document.id } : [];
		});
		await updateRows(tx, documents, changed);
	}
};

/** Ends a change to one document. */
export const storeFacts = async (tx: Tx, id: string, facts: Partial<DocumentFacts> = {}): Promise<void> => {
	await tx.sql
		.update(documents)
		.set({ ...facts, updatedAt: tx.now })
		.where(eq(documents.id, id));
	await settleDocuments(tx, [id]);
};
