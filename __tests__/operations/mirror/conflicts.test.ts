import { convertToInvoice } from '@/db/documents/create';
import { renumberDocument } from '@/db/documents/edit';
import { recordDeposit, recordPayment } from '@/db/documents/payments';
import { removeDocument } from '@/db/documents/remove';
import { readConflicts, removeTwinInvoice } from '@/db/mirror/conflicts';
import { bringBackDocument, discardStranded } from '@/db/mirror/stranded';
import { DAY_MS, syncDevice } from '@/dev/simulate/device';
import { saveWaiting } from '@/operations/mirror/engine';
import {
	buildPayment,
	commitChange,
	createAcceptedEstimate,
	createDevice,
	createDevicePair,
	createDocument,
	getDocument,
	syncAll,
} from '@/test/helpers/storage';

const NO_CONFLICTS = { clashes: [], stranded: [] };

let files, phone, tablet;
beforeEach(async () => {
	({ files, phone, tablet } = await createDevicePair());
	tablet.clock.time += DAY_MS;
});

/** Syncs both devices, asserts that they report the same conflicts and returns them. */
const syncAndGetConflicts = async () => {
	await syncAll(phone, tablet);
	const conflicts = await phone.db.read(readConflicts);
	expect(await tablet.db.read(readConflicts)).toEqual(conflicts);
	return conflicts;
};

describe('two offline devices issue the same number', () => {
	let ids;
	beforeEach(async () => {
		ids = [await createDocument(phone), await createDocument(tablet)];
		await syncAll(phone, tablet);
	});

	it('reports both documents with their numbers unchanged', async () => {
		expect((await syncAndGetConflicts()).clashes).toMatchObject([
			{ kind: 'number', documents: ids.map((id) => ({ id, number: 'INV-0001' })) },
		]);
	});

	it('is resolved on both devices by renumbering one', async () => {
		await commitChange(phone, renumberDocument, ids[1]);

		expect(await syncAndGetConflicts()).toEqual(NO_CONFLICTS);
		expect((await getDocument(tablet, ids[1])).number).toBe('INV-0002');
	});
});

describe('two offline devices convert the same estimate', () => {
	let ids;
	beforeEach(async () => {
		const estimateId = await createAcceptedEstimate(phone);
		await commitChange(phone, recordDeposit, estimateId, buildPayment(2000));
		await syncAll(phone, tablet);
		ids = [
			await commitChange(phone, convertToInvoice, 'pro', estimateId),
			await commitChange(tablet, convertToInvoice, 'pro', estimateId),
		];
		await syncAll(phone, tablet);
	});

	it('reports both invoices as one conflict', async () => {
		expect((await syncAndGetConflicts()).clashes).toMatchObject([
			{ kind: 'conversion', documents: ids.map((id) => ({ id })) },
		]);
	});

	it('counts the deposit on only one invoice', async () => {
		const [conflict] = (await syncAndGetConflicts()).clashes;

		expect(conflict.documents.map(({ balanceCents }) => balanceCents)).toEqual([13_000, 15_000]);
	});

	it('moves the deposit and payments to the retained invoice', async () => {
		await commitChange(phone, recordPayment, ids[0], buildPayment(3000));
		await commitChange(phone, removeTwinInvoice, ids[0], ids[1]);

		expect(await syncAndGetConflicts()).toEqual(NO_CONFLICTS);
		expect((await getDocument(tablet, ids[1])).balanceCents).toBe(10_000);
	});
});

describe('one device deletes an invoice while another records a payment on it', () => {
	let invoiceId, orphans;
	beforeEach(async () => {
		invoiceId = await createDocument(phone);
		await syncAll(phone, tablet);
		await commitChange(phone, removeDocument, invoiceId);
		await commitChange(tablet, recordPayment, invoiceId, buildPayment(4000));
		orphans = (await syncAndGetConflicts()).stranded;
	});

	it('keeps the invoice deleted and reports the payment', async () => {
		expect(await getDocument(tablet, invoiceId)).toBeNull();
		expect(orphans).toMatchObject([{ payment: { amountCents: 4000 }, document: { number: 'INV-0001' } }]);
	});

	it('can restore the invoice with its lines on the device that deleted it', async () => {
		await commitChange(phone, bringBackDocument, invoiceId);

		expect(await syncAndGetConflicts()).toEqual(NO_CONFLICTS);
		expect(await getDocument(tablet, invoiceId)).toMatchObject({ totalCents: 15_000, balanceCents: 11_000 });
	});

	it('can discard the payment', async () => {
		await commitChange(phone, discardStranded, orphans[0]);

		expect(await syncAndGetConflicts()).toEqual(NO_CONFLICTS);
	});
});

it('moves a concurrent deposit to the invoice of a deleted estimate', async () => {
	const estimateId = await createAcceptedEstimate(phone);
	await syncAll(phone, tablet);
	const invoiceId = await commitChange(phone, convertToInvoice, 'pro', estimateId);
	await commitChange(phone, removeDocument, estimateId);
	await commitChange(tablet, recordDeposit, estimateId, buildPayment(2000));

	expect(await syncAndGetConflicts()).toEqual(NO_CONFLICTS);
	expect((await getDocument(tablet, invoiceId)).balanceCents).toBe(13_000);
});

it('does not move a deposit while the file that already moved it is downloading', async () => {
	const estimateId = await createAcceptedEstimate(phone);
	await syncAll(phone, tablet);
	await commitChange(phone, convertToInvoice, 'pro', estimateId);
	await commitChange(phone, removeDocument, estimateId);
	await commitChange(tablet, recordDeposit, estimateId, buildPayment(2000));
	await saveWaiting(phone);
	await saveWaiting(tablet);
	await syncDevice(phone);
	const names = [...files.keys()];
	files.set(names.at(-1), null);

	await syncDevice(await createDevice('new-phone', files));

	expect([...files.keys()]).toEqual(names);
});
