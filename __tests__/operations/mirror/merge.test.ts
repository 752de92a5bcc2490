import * as fc from 'fast-check';
import { convertToInvoice } from '@/db/documents/create';
import { changeDetails } from '@/db/documents/edit';
import { saveLine } from '@/db/documents/lines';
import { recordPayment } from '@/db/documents/payments';
import { removeDocument } from '@/db/documents/remove';
import { logReminder, setVoided, signEstimate } from '@/db/documents/status';
import { readProfile, saveProfile } from '@/db/profile';
import { DAY_MS, syncDevice } from '@/dev/simulate/device';
import { readSnapshot } from '@/dev/simulate/snapshot';
import { aLine, DANA } from '@/test/helpers/records';
import {
	buildPayment,
	commitChange,
	createDevice,
	createDevicePair,
	createDocument,
	getDocument,
	seedAllTables,
	syncAll,
	updateLine,
} from '@/test/helpers/storage';
import { TABLE_KEYS } from '@/types/mirror';
import { blankProfile } from '@/utils/documents/defaults';
import { fingerprintOf } from '@/utils/documents/fingerprint';

let files, phone, tablet, invoiceId;
beforeEach(async () => {
	({ files, phone, tablet } = await createDevicePair());
	invoiceId = await createDocument(phone);
	await syncAll(phone, tablet);
});

/** Syncs both devices, asserts that they are equal and returns the shared invoice. */
const syncAndGetInvoice = async () => {
	await syncAll(phone, tablet);
	expect(await readSnapshot(tablet.connection)).toEqual(await readSnapshot(phone.connection));
	return getDocument(tablet, invoiceId);
};

it('transfers the rows of every table', async () => {
	await seedAllTables(phone);
	await syncAndGetInvoice();
	const rows = [...(await readSnapshot(tablet.connection)).values()];

	expect(new Set(rows.map((row) => row.table))).toEqual(new Set(TABLE_KEYS));
});

it('transfers any text and any three-decimal quantity unchanged', async () => {
	const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.json(), fc.constantFrom('007', '1e3', 'a\r\n\t"\\\'b'));
	const property = fc.asyncProperty(texts, fc.integer({ min: 1, max: 999_999_999 }), async (text, thousandths) => {
		await commitChange(phone, changeDetails, invoiceId, { customer: { ...DANA, id: null, address: text } });
		await updateLine(phone, invoiceId, 0, { description: text, qty: thousandths / 1000 });
		const invoice = await syncAndGetInvoice();

		expect(invoice.customerSnapshot.address).toBe(text);
		expect(invoice.lines[0]).toMatchObject({ description: text, qty: thousandths / 1000 });
	});
	await fc.assert(property, { seed: 1, numRuns: 40 });
});

it('keeps concurrent edits to different lines, and recalculates the total', async () => {
	await updateLine(phone, invoiceId, 0, { qty: 2 });
	await updateLine(tablet, invoiceId, 1, { unitPriceCents: 7000 });

	expect((await syncAndGetInvoice()).totalCents).toBe(27_000);
});

it('keeps concurrent edits to different fields of one row', async () => {
	await commitChange(phone, changeDetails, invoiceId, { notes: 'Side door' });
	await commitChange(tablet, changeDetails, invoiceId, { terms: 'Net 7' });

	expect(await syncAndGetInvoice()).toMatchObject({ notes: 'Side door', terms: 'Net 7' });
});

it('merges the type and value of a discount as one field', async () => {
	await commitChange(phone, changeDetails, invoiceId, { discountType: 'amount', discountValue: 50 });
	await syncAll(phone, tablet);
	await commitChange(phone, changeDetails, invoiceId, { discountType: 'pct', discountValue: 10 });
	tablet.clock.time += DAY_MS;
	await commitChange(tablet, changeDetails, invoiceId, { discountValue: 90 });

	expect(await syncAndGetInvoice()).toMatchObject({ discountType: 'amount', discountValue: 90 });
});

it('merges a price, its source and its flag as one field', async () => {
	await updateLine(phone, invoiceId, 0, { unitPriceCents: null, priceSource: 'none', flagged: true });
	tablet.clock.time += DAY_MS;
	await updateLine(tablet, invoiceId, 0, { unitPriceCents: 12_000 });

	expect((await syncAndGetInvoice()).lines[0]).toMatchObject({
		unitPriceCents: 12_000,
		priceSource: 'manual',
		flagged: false,
	});
});

it('prefers an edit to the value it replaced, even if its clock is a year behind', async () => {
	phone.clock.time += 365 * DAY_MS;
	await commitChange(phone, changeDetails, invoiceId, { notes: 'First' });
	await syncAll(phone, tablet);
	await commitChange(tablet, changeDetails, invoiceId, { notes: 'Second' });

	expect((await syncAndGetInvoice()).notes).toBe('Second');
});

it('keeps concurrent payments, and recalculates the paid status', async () => {
	await commitChange(phone, recordPayment, invoiceId, buildPayment(10_000));
	await commitChange(tablet, recordPayment, invoiceId, buildPayment(5000));

	expect(await syncAndGetInvoice()).toMatchObject({ status: 'paid', balanceCents: 0 });
});

it('keeps concurrent reminders', async () => {
	await commitChange(phone, logReminder, invoiceId, { text: 'From the phone', aiWritten: false });
	await commitChange(tablet, logReminder, invoiceId, { text: 'From the tablet', aiWritten: false });

	expect((await syncAndGetInvoice()).reminders).toHaveLength(2);
});

it('keeps a document deleted despite a later concurrent edit', async () => {
	await commitChange(phone, removeDocument, invoiceId);
	tablet.clock.time += DAY_MS;
	await commitChange(tablet, saveLine, invoiceId, { lineId: null, line: aLine() });

	expect(await syncAndGetInvoice()).toBeNull();
});

it('accepts a line that arrives before its document', async () => {
	await commitChange(phone, saveLine, invoiceId, { lineId: null, line: aLine({ unitPriceCents: 700 }) });
	// Excludes the document's row from the next file.
	await phone.connection.exec("update mirror_rows set file = 1 where table_key = 'documents'");
	await syncDevice(phone);
	const [documentFile, lineFile] = files;
	const receivedFiles = new Map([lineFile]);
	const newPhone = await createDevice('new-phone', receivedFiles);

	await syncDevice(newPhone);
	expect(await getDocument(newPhone, invoiceId)).toBeNull();

	receivedFiles.set(...documentFile);
	await syncDevice(newPhone);
	expect((await getDocument(newPhone, invoiceId)).totalCents).toBe(15_700);
});

it('keeps the higher counter, even if the lower one was written later', async () => {
	await createDocument(phone);
	await createDocument(phone);
	tablet.clock.time += DAY_MS;
	await createDocument(tablet);
	await syncAll(phone, tablet);

	expect((await tablet.db.read(readProfile)).nextInv).toBe(4);
});

it('does not overwrite the profile with the defaults of a new phone', async () => {
	await commitChange(phone, saveProfile, { name: 'Ridge Plumbing', paymentDays: 30 });
	const newPhone = await createDevice('new-phone', files);
	newPhone.clock.time += DAY_MS;
	await commitChange(newPhone, saveProfile, blankProfile('USD'));
	await syncAll(newPhone, phone);

	expect(await newPhone.db.read(readProfile)).toMatchObject({ name: 'Ridge Plumbing', paymentDays: 30 });
});

it('keeps a price that arrives while the description of its line is being edited', async () => {
	const [initialLine] = (await getDocument(phone, invoiceId)).lines;
	await updateLine(tablet, invoiceId, 0, { unitPriceCents: 25_000 });
	await syncAll(tablet, phone);

	const line = { ...initialLine, description: 'Repair' };
	await commitChange(phone, saveLine, invoiceId, { lineId: line.id, line, initialLine });

	expect((await syncAndGetInvoice()).lines[0]).toMatchObject({ description: 'Repair', unitPriceCents: 25_000 });
});

describe('an estimate that is signed on the phone while the tablet changes its price', () => {
	let estimateId;

	const syncAndGetStatuses = async () => {
		await syncAll(phone, tablet);
		return [(await getDocument(phone, estimateId)).status, (await getDocument(tablet, estimateId)).status];
	};

	beforeEach(async () => {
		estimateId = await createDocument(phone, 'estimate');
		await syncAll(phone, tablet);
		const estimate = await getDocument(phone, estimateId);
		const fingerprint = fingerprintOf(estimate, estimate.lines);
		await commitChange(phone, signEstimate, estimateId, { name: 'Dana Lee', path: 'M0 0L90 40', fingerprint });
		await updateLine(tablet, estimateId, 0, { unitPriceCents: 40_000 });
	});

	it('returns to Sent', async () => {
		expect(await syncAndGetStatuses()).toEqual(['sent', 'sent']);
	});

	it('stays Accepted if the phone has converted it', async () => {
		await commitChange(phone, convertToInvoice, 'pro', estimateId);
		expect(await syncAndGetStatuses()).toEqual(['accepted', 'accepted']);
	});

	it('returns to Sent once that invoice is voided', async () => {
		const convertedId = await commitChange(phone, convertToInvoice, 'pro', estimateId);
		await syncAll(phone, tablet);
		await commitChange(phone, setVoided, convertedId, true);
		expect(await syncAndGetStatuses()).toEqual(['sent', 'sent']);
	});
});
