import { eq } from 'drizzle-orm/sql';
import { insertRows } from '../bulk';
import { documents, payments } from '../schema';
import type { Tx } from '../transaction';
import { readDocument, requireDocument } from './read';
import { settleDocuments } from './settle';

export const removeDocument = async (tx: Tx, id: string): Promise<void> => {
	const { invoice, payments: deposits, sourceEstimateId } = await requireDocument(tx, id);
	if (invoice) {
		// The deposit still counts on the invoice. Its new ID follows from the old, so two devices make the same copy.
		const kept = deposits.map((deposit) => ({ ...deposit, id: `${deposit.id}+`, documentId: invoice.id }));
		await insertRows(tx, payments, kept);
	}
	await tx.sql.delete(documents).where(eq(documents.id, id));
	await settleDocuments(tx, [sourceEstimateId ?? id]);
};

/** Backing out of a new document with nothing in it leaves nothing behind. */
export const discardIfEmpty = async (tx: Tx, id: string): Promise<void> => {
	const document = await readDocument(tx, id);
	if (!document) return;
	const { lines, payments: received, jobText, notes, jobAddress } = document;
	if ([lines, received, jobText, notes, jobAddress].every((part) => part.length === 0)) await removeDocument(tx, id);
};
