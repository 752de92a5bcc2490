import { desc, eq } from 'drizzle-orm/sql';
import type { FullDocument } from '@/types/document';
import { findMatchingSignature } from '@/utils/documents/fingerprint';
import { goesOut, refusalOf, type DocumentAction } from '@/utils/documents/status';
import { documents, reminders, signatures } from '../schema';
import { Refusal, requireYes, type Tx } from '../transaction';
import { readWithParts } from './parts';

export const readDocument = async (tx: Tx, id: string): Promise<FullDocument | null> => {
	const [document] = await readWithParts(tx, [id]);
	if (!document) return null;

	const signed =
		document.status === 'accepted'
			? await tx.sql.select().from(signatures).where(eq(signatures.documentId, id)).orderBy(desc(signatures.createdAt))
			: [];
	const sent =
		document.type === 'invoice'
			? await tx.sql.select().from(reminders).where(eq(reminders.documentId, id)).orderBy(desc(reminders.sharedAt))
			: [];
	const [estimate = null] = document.sourceEstimateId
		? await tx.sql
				.select({ id: documents.id, number: documents.number })
				.from(documents)
				.where(eq(documents.id, document.sourceEstimateId))
		: [];

	const signature = findMatchingSignature(document, signed);
	return { ...document, reminders: sent, estimate, signature };
};

export const requireDocument = async (tx: Tx, id: string): Promise<FullDocument> => {
	const document = await readDocument(tx, id);
	if (!document) throw new Refusal('missing');
	return document;
};

/** Every change to a document starts here: it refuses what the rules do, and a draft's first way out approves it. */
export const documentFor = async (tx: Tx, id: string, action: DocumentAction): Promise<FullDocument> => {
	const document = await requireDocument(tx, id);
	const refusal = refusalOf(document, action);
	if (refusal) throw new Refusal(refusal);
	if (!goesOut(action) || !document.needsReview) return document;

	requireYes(tx, 'confirm_review');
	await tx.sql.update(documents).set({ needsReview: false, updatedAt: tx.now }).where(eq(documents.id, id));
	return { ...document, needsReview: false };
};
