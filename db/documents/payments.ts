import { eq } from 'drizzle-orm/sql';
import type { FullDocument, PaymentFields } from '@/types/document';
import { payments } from '../schema';
import { Refusal, type Tx } from '../transaction';
import { documentFor } from './read';
import { storeFacts } from './settle';

const addPayment = async (tx: Tx, document: FullDocument, fields: PaymentFields): Promise<void> => {
	// Later than every payment so far, whatever the clock says: `markUnpaid` removes the last one.
	const createdAt = Math.max(tx.now, ...document.payments.map((payment) => payment.createdAt + 1));
	await tx.sql
		.insert(payments)
		.values({ ...fields, id: tx.newId(), documentId: document.id, isDeposit: document.type === 'estimate', createdAt });
	await storeFacts(tx, document.id);
};

export const recordPayment = async (tx: Tx, invoiceId: string, fields: PaymentFields): Promise<void> =>
	addPayment(tx, await documentFor(tx, invoiceId, 'pay'), fields);

export const recordDeposit = async (tx: Tx, estimateId: string, fields: PaymentFields): Promise<void> =>
	addPayment(tx, await documentFor(tx, estimateId, 'deposit'), fields);

export const markPaid = async (tx: Tx, id: string, fields: Omit<PaymentFields, 'amountCents'>): Promise<void> => {
	const invoice = await documentFor(tx, id, 'pay');
	await addPayment(tx, invoice, { ...fields, amountCents: invoice.balanceCents });
};

export const removePayment = async (tx: Tx, paymentId: string): Promise<void> => {
	const [payment] = await tx.sql.select().from(payments).where(eq(payments.id, paymentId));
	if (!payment) throw new Refusal('missing');
	await tx.sql.delete(payments).where(eq(payments.id, paymentId));
	await storeFacts(tx, payment.documentId);
};

/** Takes back the payment that closed the invoice, and no other. */
export const markUnpaid = async (tx: Tx, id: string): Promise<void> => {
	const invoice = await documentFor(tx, id, 'unpay');
	for (const closing of invoice.payments.slice(-1)) await removePayment(tx, closing.id);
};
