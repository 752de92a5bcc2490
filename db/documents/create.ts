import { eq } from 'drizzle-orm';
import { saveRegionCurrency, readProfile } from '@/db/profile';
import type { Tier } from '@/types/api';
import type { CustomerChoice } from '@/types/customer';
import type { DocumentType } from '@/types/document';
import { blankDocument, carriedOver, type NewDocument } from '@/utils/documents/defaults';
import type { NewLine } from '@/utils/documents/lines';
import { PLAN_LIMITS } from '@/utils/plan/limits';
import { customerFacts, readCustomer } from '../customers';
import { documents } from '../schema';
import { Refusal, type Tx } from '../transaction';
import { insertLines, type DraftedJob } from './lines';
import { takeNumber } from './numbers';
import { documentFor, requireDocument } from './read';
import { movePayments } from './remove';
import { settleDocuments } from './settle';

export const hasRoomForDocument = async (tx: Tx, tier: Tier): Promise<boolean> => {
	if (tier === 'pro') return true;
	const held = await tx.sql.select({ id: documents.id }).from(documents).limit(PLAN_LIMITS.freeDocuments);
	return held.length < PLAN_LIMITS.freeDocuments;
};

/** The one way that a document comes to be. Gives its ID. */
const issue = async (
	tx: Tx,
	tier: Tier,
	facts: Partial<NewDocument> & { type: DocumentType },
	lines: readonly NewLine[],
): Promise<string> => {
	if (!(await hasRoomForDocument(tx, tier))) throw new Refusal('document_limit');
	await saveRegionCurrency(tx);
	const profile = await readProfile(tx);
	const id = tx.newId();
	const number = await takeNumber(tx, facts.type, profile);
	await tx.sql.insert(documents).values({
		...blankDocument(facts.type, profile, tx.today),
		...facts,
		id,
		number,
		createdAt: tx.now,
		updatedAt: tx.now,
	});
	await insertLines(tx, { id, lines: [] }, lines);
	await settleDocuments(tx, [id]);
	return id;
};

interface NewJob extends DraftedJob {
	type: DocumentType;
	customer: CustomerChoice | null;
}

export const startDocument = async (tx: Tx, tier: Tier, { customer, lines, ...job }: NewJob): Promise<string> =>
	issue(tx, tier, { ...job, ...(await customerFacts(tx, customer)), needsReview: lines.length > 0 }, lines);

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
	const invoiceId = await issue(tx, tier, facts, estimate.lines);

	// Payments on a void invoice of the same estimate were for this job, so they count on its replacement.
	for (const { id } of voidInvoices) await movePayments(tx, id, invoiceId);
	if (voidInvoices.length > 0) await settleDocuments(tx, [estimateId]);
	return invoiceId;
};

/** The same work again, with today's dates and the customer's details as they are now. */
export const duplicateDocument = async (tx: Tx, tier: Tier, id: string): Promise<string> => {
	const original = await requireDocument(tx, id);
	const { type, depositType, depositValue, customerId } = original;
	const customer = customerId && (await readCustomer(tx, customerId));
	const facts = { ...carriedOver(original), ...(customer && (await customerFacts(tx, customer))) };
	return issue(tx, tier, { ...facts, type, depositType, depositValue }, original.lines);
};
