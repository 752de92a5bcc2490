import { startDocument } from '@/db/documents/create';
import { removeDocument } from '@/db/documents/remove';
import { saveProfile } from '@/db/profile';
import { createTestRuntime } from '@/test/helpers/services';
import { commitChange, createDocument, getDocument } from '@/test/helpers/storage';
import { LINE_KINDS } from '@/types/lineKind';
import { BLANK_LINE } from '@/utils/documents/lines';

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
	const id = await commitChange(runtime, startDocument, 'pro', {
		type: 'estimate',
		customer: null,
		jobText: '',
		aiDrafted: true,
		lines,
	});
	expect((await getDocument(runtime, id)).lines.map((line) => line.taxable)).toEqual([false, true, false]);
});
