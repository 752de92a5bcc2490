import { eq, inArray, or } from 'drizzle-orm/sql';
import type { DocumentFacts, DocumentStanding, LineItem, ReceivedPayment } from '@/types/document';
import { findMatchingSignature } from '@/utils/documents/fingerprint';
import { searchTextOf, standingOf } from '@/utils/documents/standing';
import { chunksOf, groupedBy } from '@/utils/lists';
import { among } from '../bulk';
import { updateRows } from '../jsonRows';
import { documents, signatures } from '../schema';
import type { Tx } from '../transaction';
import { readWithParts, type PricedDocument } from './parts';

const DOCUMENTS_AT_ONCE = 500;

export const computeDerivedColumns = (
	facts: DocumentFacts,
	lines: LineItem[],
	payments: ReceivedPayment[],
): DocumentStanding & { searchText: string } => ({
	...standingOf(facts, lines, payments),
	searchText: searchTextOf(facts, lines),
});

/** A deposit ties an estimate to its invoices, so a change to one of them can move the others' balance or status. */
const withRelatives = async (tx: Tx, ids: readonly string[]): Promise<string[]> => {
	const sourceEstimateIds = tx.sql
		.select({ id: documents.sourceEstimateId })
		.from(documents)
		.where(among(documents.id, ids));
	const invoices = await tx.sql
		.select({ id: documents.id, estimateId: documents.sourceEstimateId })
		.from(documents)
		.where(or(among(documents.sourceEstimateId, ids), inArray(documents.sourceEstimateId, sourceEstimateIds)));
	return [...new Set([...ids, ...invoices.flatMap(({ id, estimateId }) => [id, estimateId ?? id])])];
};

/** Returns the IDs of signed, unconverted estimates that match none of their signatures, as after a merged edit. */
const findOutdatedAcceptances = async (tx: Tx, rows: PricedDocument[]): Promise<string[]> => {
	const accepted = rows.filter(({ estimateStatus, invoice }) => estimateStatus === 'accepted' && !invoice);
	if (accepted.length === 0) return [];
	const acceptedIds = accepted.map(({ id }) => id);
	const signed = await tx.sql
		.select({ documentId: signatures.documentId, fingerprint: signatures.fingerprint })
		.from(signatures)
		.where(among(signatures.documentId, acceptedIds));
	const signaturesById = groupedBy(signed, ({ documentId }) => documentId);

	return accepted
		.filter((estimate) => {
			const estimateSignatures = signaturesById.get(estimate.id);
			return estimateSignatures && !findMatchingSignature(estimate, estimateSignatures);
		})
		.map(({ id }) => id);
};

/**
 * Works out and stores the totals, status and search text of these documents and of their related estimates and invoices.
 * Every change to an existing document ends with it. After deleting an invoice, pass its estimate's ID.
 */
export const settleDocuments = async (tx: Tx, ids: readonly string[]): Promise<void> => {
	for (const chunk of chunksOf(await withRelatives(tx, ids), DOCUMENTS_AT_ONCE)) {
		const rows = await readWithParts(tx, chunk);
		const outdatedIds = await findOutdatedAcceptances(tx, rows);
		const changed = rows.flatMap((document) => {
			const estimateStatus = outdatedIds.includes(document.id) ? 'sent' : document.estimateStatus;
			const settled = computeDerivedColumns({ ...document, estimateStatus }, document.lines, document.payments);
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
