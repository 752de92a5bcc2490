import { eq } from 'drizzle-orm/sql';
import { contactSchema, type Contact, type CustomerChoice } from '@/types/customer';
import type { DocumentFacts, FullDocument } from '@/types/document';
import { hasProtectedContent } from '@/utils/documents/status';
import { getChangedFields } from '@/utils/mirror/fields';
import { changeCustomer, customerFacts, readCustomer } from '../customers';
import { readProfile } from '../profile';
import { signatures } from '../schema';
import { requireYes, type Tx } from '../transaction';
import { takeNumber } from './numbers';
import { documentFor, requireDocument } from './read';
import { storeFacts } from './settle';

type DocumentDetails = Pick<
	DocumentFacts,
	| 'issueDate'
	| 'dueDate'
	| 'validUntil'
	| 'discountType'
	| 'discountValue'
	| 'depositType'
	| 'depositValue'
	| 'taxRatePct'
	| 'terms'
	| 'notes'
	| 'jobAddress'
	| 'hideRates'
> & { customer: CustomerChoice | null };

/** Writes a document's parts, and gives the facts to store with them. */
type Edit = (before: FullDocument) => Promise<Partial<DocumentFacts> | void>;

const amountsOf = (document: FullDocument): string =>
	[document.subtotalCents, document.discountCents, document.taxCents, document.flaggedCount].join();

export const dropSignatures = async (tx: Tx, id: string): Promise<void> => {
	await tx.sql.delete(signatures).where(eq(signatures.documentId, id));
};

/** Makes the edit, then looks at what it did: to the amounts of a paid invoice, or to what a customer signed. */
const applyEdit = async (tx: Tx, before: FullDocument, edit: Edit): Promise<void> => {
	await storeFacts(tx, before.id, (await edit(before)) ?? {});
	if (!hasProtectedContent(before)) return;

	const after = await requireDocument(tx, before.id);
	if (before.status === 'paid' && amountsOf(after) !== amountsOf(before)) requireYes(tx, 'confirm_paid');
	if (before.signature && !after.signature) {
		requireYes(tx, 'confirm_signed');
		await dropSignatures(tx, before.id);
		if (!before.invoice) await storeFacts(tx, before.id, { estimateStatus: 'sent' });
	}
};

export const editDocument = async (tx: Tx, id: string, edit: Edit): Promise<void> =>
	applyEdit(tx, await documentFor(tx, id, 'edit'), edit);

/** A correction made on a document also reaches the saved customer, who takes only the details that were corrected. */
const changedCustomer = async (
	tx: Tx,
	before: FullDocument,
	choice: CustomerChoice | null,
): Promise<Partial<DocumentFacts>> => {
	if (!choice?.id || choice.id !== before.customerId) return customerFacts(tx, choice);
	const customerSnapshot = contactSchema.parse(choice);
	const corrected = getChangedFields<Contact>(before.customerSnapshot ?? {}, customerSnapshot);
	const saved = Object.keys(corrected).length > 0 && (await readCustomer(tx, choice.id));
	if (saved) {
		const updated: Contact = { ...saved, ...corrected };
		if (updated.name !== saved.name) requireYes(tx, 'confirm_rename');
		await changeCustomer(tx, saved.id, updated);
	}
	return { customerSnapshot };
};

export const changeDetails = (tx: Tx, id: string, { customer, ...details }: Partial<DocumentDetails>): Promise<void> =>
	editDocument(tx, id, async (before) => ({
		...details,
		...(customer !== undefined && (await changedCustomer(tx, before, customer))),
	}));

/** Gives a document the next free number, whatever its status: the way out when two devices issued the same one. */
export const renumberDocument = async (tx: Tx, id: string): Promise<void> =>
	applyEdit(tx, await requireDocument(tx, id), async ({ type }) => ({
		number: await takeNumber(tx, type, await readProfile(tx)),
	}));
