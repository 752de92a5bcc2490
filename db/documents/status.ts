import type { EstimateStatus, Reminder, Signature } from '@/types/document';
import { fingerprintOf } from '@/utils/documents/fingerprint';
import { reminders, signatures } from '../schema';
import { Refusal, requireYes, type Tx } from '../transaction';
import { dropSignatures } from './edit';
import { documentFor, readDocument } from './read';
import { storeFacts } from './settle';

const LEADS_TO = {
	send: 'sent',
	accept: 'accepted',
	decline: 'declined',
	revert: 'draft',
} satisfies Record<string, EstimateStatus>;

type EstimateStep = keyof typeof LEADS_TO;

export const stepEstimate = async (tx: Tx, id: string, step: EstimateStep): Promise<void> => {
	const { signature } = await documentFor(tx, id, step);
	if (signature) requireYes(tx, 'confirm_signed');
	await dropSignatures(tx, id);
	await storeFacts(tx, id, { estimateStatus: LEADS_TO[step] });
};

/** `fingerprint` is of the content on the customer's screen, which another device may have changed since. */
export const signEstimate = async (
	tx: Tx,
	id: string,
	signed: Pick<Signature, 'name' | 'path' | 'fingerprint'>,
): Promise<void> => {
	const estimate = await documentFor(tx, id, 'sign');
	if (signed.fingerprint !== fingerprintOf(estimate, estimate.lines)) throw new Refusal('wrong_status');
	await tx.sql
		.insert(signatures)
		.values({ ...signed, id: tx.newId(), documentId: id, date: tx.today, createdAt: tx.now });
	await storeFacts(tx, id, { estimateStatus: 'accepted' });
};

export const setVoided = async (tx: Tx, id: string, voided: boolean): Promise<void> => {
	const { estimate } = await documentFor(tx, id, voided ? 'void' : 'unvoid');
	if (!voided && estimate && (await readDocument(tx, estimate.id))?.invoice) throw new Refusal('already_invoiced');
	await storeFacts(tx, id, { voided });
};

export const logReminder = async (
	tx: Tx,
	id: string,
	reminder: Pick<Reminder, 'text' | 'aiWritten'>,
): Promise<void> => {
	await documentFor(tx, id, 'remind');
	await tx.sql.insert(reminders).values({ ...reminder, id: tx.newId(), documentId: id, sharedAt: tx.now });
};
