import { eq } from 'drizzle-orm/sql';
import { readProfile } from '@/db/profile';
import { documents, payments } from '../schema';
import type { Tx } from '../transaction';
import { readDocument, requireDocument } from './read';
import { settleDocuments } from './settle';

/** A payment keeps its ID as it moves, so that no merge or restore can make two of it. */
export const movePayments = async (tx: Tx, fromId: string, toId: string): Promise<void> => {
	await tx.sql.update(payments).set({ documentId: toId }).where(eq(payments.documentId, fromId));
};

export const removeDocument = async (tx: Tx, id: string): Promise<void> => {
	const { invoice, sourceEstimateId } = await requireDocument(tx, id);
	// The deposit still counts on the invoice.
	if (invoice) await movePayments(tx, id, invoice.id);
	await tx.sql.delete(documents).where(eq(documents.id, id));
	await settleDocuments(tx, [sourceEstimateId ?? id]);
};

/** Backing out of a new document with nothing in it leaves nothing behind. */
export const discardIfEmpty = async (tx: Tx, id: string): Promise<void> => {
	const document = await readDocument(tx, id);
	if (!document) return;
	const { lines, payments: received, jobText, notes, jobAddress } = document;
	const isEmpty = [lines, received, jobText, notes, jobAddress].every((part) => part.length === 0);
	if (isEmpty && document.terms === (await readProfile(tx)).terms) await removeDocument(tx, id);
};
