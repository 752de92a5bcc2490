import { convertToInvoice } from '@/db/documents/create';
import { changeDetails } from '@/db/documents/edit';
import { markPaid, markUnpaid, recordDeposit, recordPayment } from '@/db/documents/payments';
import { documentFor } from '@/db/documents/read';
import { removeDocument } from '@/db/documents/remove';
import { setVoided } from '@/db/documents/status';
import { createTestRuntime } from '@/test/helpers/services';
import {
	buildPayment,
	commitChange,
	createAcceptedEstimate,
	createDocument,
	getDocument,
	updateLine,
} from '@/test/helpers/storage';

let runtime;

beforeEach(async () => {
	runtime = await createTestRuntime();
});

describe('an invoice of 150.00 with a payment of 40.00', () => {
	let invoiceId;
	const getInvoice = () => getDocument(runtime, invoiceId);

	beforeEach(async () => {
		invoiceId = await createDocument(runtime);
		await commitChange(runtime, recordPayment, invoiceId, buildPayment(4000));
	});

	test('is unpaid with a balance of 110.00', async () => {
		expect(await getInvoice()).toMatchObject({ status: 'unpaid', balanceCents: 11_000, paidDate: null });
	});

	test.each(['pay', 'remind', 'export'])('refuses %s while a line is flagged', async (action) => {
		await updateLine(runtime, invoiceId, 0, { flagged: true });
		expect(await runtime.db.write((tx) => documentFor(tx, invoiceId, action))).toEqual({
			ok: false,
			reason: 'flagged',
		});
	});

	test('is paid on the date of its latest payment when an earlier one is entered last', async () => {
		await commitChange(runtime, recordPayment, invoiceId, { ...buildPayment(11_000), date: '2026-12-20' });
		expect(await getInvoice()).toMatchObject({ status: 'paid', paidDate: '2027-01-07' });
	});

	describe('after Mark Paid', () => {
		beforeEach(() => commitChange(runtime, markPaid, invoiceId, { date: '2027-01-09', method: null, note: '' }));

		test('is paid on the given date', async () => {
			expect(await getInvoice()).toMatchObject({ status: 'paid', balanceCents: 0, paidDate: '2027-01-09' });
		});

		test('Mark unpaid removes only the closing payment', async () => {
			await commitChange(runtime, markUnpaid, invoiceId);
			expect(await getInvoice()).toMatchObject({ status: 'unpaid', payments: [{ amountCents: 4000 }] });
		});

		test('Mark unpaid is refused once the earlier payment covers a lowered total', async () => {
			const discount = { discountType: 'amount', discountValue: 12_000 };
			await runtime.db.write((tx) => changeDetails(tx, invoiceId, discount), ['confirm_paid']);
			const outcome = await runtime.db.write((tx) => markUnpaid(tx, invoiceId));
			expect(outcome).toEqual({ ok: false, reason: 'paid_by_earlier_payments' });
		});

		test('editing the terms leaves it paid on the same date', async () => {
			await commitChange(runtime, changeDetails, invoiceId, { terms: 'Thank you' });
			expect(await getInvoice()).toMatchObject({ status: 'paid', paidDate: '2027-01-09' });
		});

		test('editing an amount needs confirmation', async () => {
			const outcome = await runtime.db.write((tx) => changeDetails(tx, invoiceId, { taxRatePct: 10 }));
			expect(outcome).toEqual({ ok: false, reason: 'confirm_paid' });
		});

		test('a confirmed increase makes it unpaid for the difference', async () => {
			await runtime.db.write((tx) => changeDetails(tx, invoiceId, { taxRatePct: 10 }), ['confirm_paid']);
			expect(await getInvoice()).toMatchObject({ status: 'unpaid', balanceCents: 1500 });
		});
	});
});

describe('a deposit of 50.00 on an estimate of 150.00 plus 10% tax', () => {
	let estimateId;
	let invoiceId;

	beforeEach(async () => {
		estimateId = await createAcceptedEstimate(runtime);
		await commitChange(runtime, changeDetails, estimateId, { taxRatePct: 10 });
		await commitChange(runtime, recordDeposit, estimateId, buildPayment(5000));
		invoiceId = await commitChange(runtime, convertToInvoice, 'pro', estimateId);
	});

	test('lowers the balance of the invoice and not its tax', async () => {
		expect(await getDocument(runtime, invoiceId)).toMatchObject({ taxCents: 1500, balanceCents: 11_500 });
	});

	test('survives deleting the invoice', async () => {
		await commitChange(runtime, removeDocument, invoiceId);
		const secondInvoiceId = await commitChange(runtime, convertToInvoice, 'pro', estimateId);
		expect((await getDocument(runtime, secondInvoiceId)).balanceCents).toBe(11_500);
	});

	test('survives deleting the estimate', async () => {
		await commitChange(runtime, removeDocument, estimateId);
		expect((await getDocument(runtime, invoiceId)).balanceCents).toBe(11_500);
	});
});

test('a payment on a void invoice counts on the next invoice of the same estimate', async () => {
	const estimateId = await createAcceptedEstimate(runtime);
	const voidedId = await commitChange(runtime, convertToInvoice, 'pro', estimateId);
	await commitChange(runtime, recordPayment, voidedId, buildPayment(4000));
	await commitChange(runtime, setVoided, voidedId, true);

	const invoiceId = await commitChange(runtime, convertToInvoice, 'pro', estimateId);
	expect((await getDocument(runtime, invoiceId)).balanceCents).toBe(11_000);
});

test('a reminder is refused for an invoice with a total of zero', async () => {
	const invoiceId = await createDocument(runtime);
	await commitChange(runtime, changeDetails, invoiceId, { discountType: 'pct', discountValue: 100 });
	const outcome = await runtime.db.write((tx) => documentFor(tx, invoiceId, 'remind'));
	expect(outcome).toEqual({ ok: false, reason: 'nothing_owed' });
});
