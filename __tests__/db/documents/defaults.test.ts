import { startDocument } from '@/db/documents/create';
import { changeDetails } from '@/db/documents/edit';
import { saveLine } from '@/db/documents/lines';
import { discardIfEmpty, removeDocument } from '@/db/documents/remove';
import { addPriceItems, readPriceItem } from '@/db/priceItems';
import { readProfile, saveProfile, setKindTaxable } from '@/db/profile';
import { aLine } from '@/test/helpers/records';
import { createTestRuntime } from '@/test/helpers/services';
import { commitChange, createDocument, getDocument } from '@/test/helpers/storage';
import { LINE_KINDS } from '@/types/lineKind';
import { BLANK_LINE } from '@/utils/documents/lines';
import { STARTER_ITEMS } from '@/utils/priceBook';

let runtime;

const issueInvoice = async () => getDocument(runtime, await createDocument(runtime));

beforeEach(async () => {
	runtime = await createTestRuntime();
});

test('the number of a deleted document is not used again', async () => {
	await issueInvoice();
	await issueInvoice();
	await commitChange(runtime, removeDocument, (await issueInvoice()).id);
	expect((await issueInvoice()).number).toBe('INV-0004');
});

test('an edited prefix and next number apply to the next document', async () => {
	await commitChange(runtime, saveProfile, { numberPrefixInv: '2027/', nextInv: 500 });
	expect((await issueInvoice()).number).toBe('2027/0500');
});

test('returning to an earlier prefix continues after its last number', async () => {
	await issueInvoice();
	await commitChange(runtime, saveProfile, { numberPrefixInv: 'B-', nextInv: 1 });
	await commitChange(runtime, saveProfile, { numberPrefixInv: 'INV-' });
	expect((await issueInvoice()).number).toBe('INV-0002');
});

test('a used number is refused as the next one', async () => {
	await issueInvoice();
	expect(await runtime.db.write((tx) => saveProfile(tx, { nextInv: 1 }))).toEqual({ ok: false, reason: 'number_used' });
});

test('changed defaults apply to new documents only', async () => {
	const { id } = await issueInvoice();
	const defaults = { currency: 'EUR', taxRatePct: 19, terms: 'Net 30' };
	await commitChange(runtime, saveProfile, defaults);

	expect(await getDocument(runtime, id)).toMatchObject({ currency: 'USD', taxRatePct: 0, terms: '' });
	expect(await issueInvoice()).toMatchObject(defaults);
});

test("a drafted line is taxable according to its kind's setting", async () => {
	await commitChange(runtime, saveProfile, { taxableKinds: { labor: false, material: true, fee: false } });
	const lines = LINE_KINDS.map((kind) => ({ ...BLANK_LINE, kind }));
	const { id } = await commitChange(runtime, startDocument, 'pro', {
		type: 'estimate',
		customer: null,
		jobText: '',
		aiDrafted: true,
		lines,
	});
	expect((await getDocument(runtime, id)).lines.map((line) => line.taxable)).toEqual([false, true, false]);
});

test.each([
	['document', () => issueInvoice()],
	['price', () => commitChange(runtime, addPriceItems, [{ ...STARTER_ITEMS.hourlyRate, unitPriceCents: 9500 }])],
])('after the first %s, a region change leaves the currency unchanged', async (_, saveAmount) => {
	await saveAmount();
	Object.assign(runtime.services.device.region, { country: 'GB', currency: 'GBP' });
	expect((await runtime.db.read(readProfile)).currency).toBe('USD');
});

test('entering the same customer twice saves one customer', async () => {
	expect((await issueInvoice()).customerId).toBe((await issueInvoice()).customerId);
});

test('a document without lines is kept if its terms were edited', async () => {
	const { id } = await commitChange(runtime, startDocument, 'pro', {
		type: 'estimate',
		customer: null,
		jobText: '',
		aiDrafted: false,
		lines: [],
	});
	await commitChange(runtime, changeDetails, id, { terms: 'Half up front' });
	await commitChange(runtime, discardIfEmpty, id);
	expect((await getDocument(runtime, id)).terms).toBe('Half up front');
});

test.each([
	['hours', 70_000],
	['day', 9500],
])('remembering 700.00 per %s leaves the hourly item at %i cents', async (unit, expectedCents) => {
	const [priceItemId] = await commitChange(runtime, addPriceItems, [
		{ ...STARTER_ITEMS.hourlyRate, unitPriceCents: 9500 },
	]);
	const line = aLine({ priceItemId, unit, unitPriceCents: 70_000 });
	await commitChange(runtime, saveLine, (await issueInvoice()).id, {
		lineId: null,
		line,
		book: { itemId: priceItemId },
	});
	expect((await commitChange(runtime, readPriceItem, priceItemId)).unitPriceCents).toBe(expectedCents);
});

test('two taxable switches that are pressed at once are both saved', async () => {
	await Promise.all(['labor', 'fee'].map((kind) => commitChange(runtime, setKindTaxable, kind, false)));
	expect((await runtime.db.read(readProfile)).taxableKinds).toEqual({ labor: false, material: true, fee: false });
});

test('a typed line belongs to the item that remembers its price', async () => {
	const [itemId] = await commitChange(runtime, addPriceItems, [{ ...STARTER_ITEMS.serviceCall, unitPriceCents: 8900 }]);
	const { id } = await issueInvoice();
	const line = aLine({ kind: 'fee', unit: '', priceItemId: null });
	await commitChange(runtime, saveLine, id, { lineId: null, line, book: { itemId } });
	expect((await getDocument(runtime, id)).lines.at(-1).priceItemId).toBe(itemId);
});
