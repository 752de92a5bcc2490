import { eq } from 'drizzle-orm';
import { saveRegionCurrency, readProfile } from '@/db/profile';
import type { Tier } from '@/types/api';
import type { CustomerChoice } from '@/types/customer';
import type { DocumentFacts, DocumentType, FullDocument } from '@/types/document';
import { attachLines, blankDocument, carriedOver, type NewDocument } from '@/utils/documents/defaults';
import { inPrintOrder, type NewLine } from '@/utils/documents/lines';
import { PLAN_LIMITS } from '@/utils/plan/limits';
import { insertRows } from '../bulk';
import { customerFacts, readCustomer } from '../customers';
import { documents, lines } from '../schema';
import { Refusal, type Tx } from '../transaction';
import { buildLineRows, type DraftedJob } from './lines';
import { takeNumber } from './numbers';
import { documentFor, requireDocument } from './read';
import { movePayments } from './remove';
import { computeDerivedColumns, settleDocuments } from './settle';

export const hasRoomForDocument = async (tx: Tx, tier: Tier): Promise<boolean> => {
	if (tier === 'pro') return true;
	const held = await tx.sql.select({ id: documents.id }).from(documents).limit(PLAN_LIMITS.freeDocuments);
	return held.length < PLAN_LIMITS.freeDocuments;
};

/**
 * Inserts a document with its lines and totals, and returns it as stored. Every document is created here.
 * An invoice with a source estimate must then be settled, since the estimate may hold a deposit.
 */
const insertDocument = async (
	tx: Tx,
	tier: Tier,
	initialFacts: Partial<NewDocument> & { type: DocumentType },
	newLines: readonly NewLine[],
): Promise<FullDocument> => {
	if (!(await hasRoomForDocument(tx, tier))) throw new Refusal('document_limit');
	await saveRegionCurrency(tx);
	const profile = await readProfile(tx);
	const facts: DocumentFacts = {
		...blankDocument(initialFacts.type, profile, tx.today),
		...initialFacts,
		id: tx.newId(),
		number: await takeNumber(tx, initialFacts.type, profile),
		createdAt: tx.now,
		updatedAt: tx.now,
	};
	const lineRows = inPrintOrder(buildLineRows(tx, { id: facts.id, lines: [] }, newLines, profile));
	const row = { ...facts, ...computeDerivedColumns(facts, lineRows, []) };
	await insertRows(tx, documents, [row]);
	await insertRows(tx, lines, lineRows);
	return attachLines(row, lineRows);
};

interface NewJob extends DraftedJob {
	type: DocumentType;
	customer: CustomerChoice | null;
}

export const startDocument = async (
	tx: Tx,
	tier: Tier,
	{ customer, lines: newLines, ...job }: NewJob,
): Promise<FullDocument> =>
	insertDocument(
		tx,
		tier,
		{ ...job, ...(await customerFacts(tx, customer)), needsReview: newLines.length > 0 },
		newLines,
	);

/** Gives the ID of the estimate's invoice, which it makes only once. */
export const convertToInvoice = async (tx: Tx, tier: Tier, estimateId: string): Promise<string> => {
	const { invoice } = await requireDocument(tx, estimateId);
	if (invoice) return invoice.id;
	const estimate = await documentFor(tx, estimateId, 'convert');
	const voidInvoices = await tx.sql
		.select({ id: documents.id })
		.from(documents)
		.where(eq(documents.sourceEstimateId, estimateId));
	const facts = { ...carriedOver(estimate), type: 'invoice', sourceEstimateId: estimateId } as const;
	const { id: invoiceId } = await insertDocument(tx, tier, facts, estimate.lines);

	// Payments on a void invoice of the same estimate were for this job, so they count on its replacement.
	for (const { id } of voidInvoices) await movePayments(tx, id, invoiceId);
	await settleDocuments(tx, [estimateId]);
	return invoiceId;
};

/** The same work again, with today's dates and the customer's details as they are now. */
export const duplicateDocument = async (tx: Tx, tier: Tier, id: string): Promise<string> => {
	const original = await requireDocument(tx, id);
	const { type, depositType, depositValue, customerId } = original;
	const customer = customerId && (await readCustomer(tx, customerId));
	const facts = { ...carriedOver(original), ...(customer && (await customerFacts(tx, customer))) };
	const copy = await insertDocument(tx, tier, { ...facts, type, depositType, depositValue }, original.lines);
	return copy.id;
};
