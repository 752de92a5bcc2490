import { addCustomers } from '@/db/customers';
import { recordPayment } from '@/db/documents/payments';
import { addPriceItems } from '@/db/priceItems';
import { saveProfile } from '@/db/profile';
import { finishJob, prefetchDraft } from '@/operations/capture';
import { documentQuery } from '@/operations/queries';
import { capturedJob, changeJob, NEW_JOB } from '@/store/capture';
import { promptStore } from '@/store/prompts';
import { createTestRuntime } from '@/test/helpers/services';
import { buildPayment, commitChange, createDocument, getDocument } from '@/test/helpers/storage';
import { recordedRequests } from '@/test/msw/handlers';
import { NO_CONTACT } from '@/types/customer';
import { STARTER_ITEMS } from '@/utils/priceBook';

let runtime;
let stopAnswering;

/** Drafts the captured job with AI and returns the document's ID. */
const draftJob = async () => (await finishJob(runtime, NEW_JOB, 'ai')).value;

beforeEach(async () => {
	runtime = await createTestRuntime();
	stopAnswering = promptStore.subscribe(({ consent }) => consent?.answer(true));
});

afterEach(() => stopAnswering());

test.each(['estimate', 'invoice'])('the cached copy of a drafted %s equals the stored one', async (type) => {
	const customer = { ...NO_CONTACT, name: 'Dana Lee', id: null };
	changeJob(NEW_JOB, { type, customer, text: 'permit fee 60, faucet part 140, 2.5 hours labor' });

	const id = await draftJob();

	expect(runtime.queries.getQueryData(documentQuery(runtime.db, id).queryKey)).toEqual(await getDocument(runtime, id));
});

// Android pauses timers in the background, so the job must not be cleared from one.
test('the job is already cleared when finishJob returns', async () => {
	changeJob(NEW_JOB, { text: 'faucet part 140' });

	await draftJob();

	expect(capturedJob(NEW_JOB).text).toBe('');
});

test('a customer who is entered while the request is in flight is on the document', async () => {
	changeJob(NEW_JOB, { text: 'faucet part 140' });
	const { draft } = runtime.services.api;
	runtime.services.api.draft = (request) => {
		changeJob(NEW_JOB, { customer: { ...NO_CONTACT, name: 'Dana Lee', id: null } });
		return draft(request);
	};

	const document = await getDocument(runtime, await draftJob());

	expect(document.customerSnapshot.name).toBe('Dana Lee');
});

test('a customer who is saved after the prefetch is redacted', async () => {
	changeJob(NEW_JOB, { text: 'qwix zolt faucet part 140' });
	await prefetchDraft(runtime, NEW_JOB);
	await commitChange(runtime, addCustomers, [{ ...NO_CONTACT, name: 'Qwix Zolt' }]);

	await draftJob();

	expect(JSON.stringify(recordedRequests())).toMatch(/faucet part 140/);
	expect(JSON.stringify(recordedRequests())).not.toMatch(/qwix|zolt/i);
});

test('a customer who is saved during the prefetch is redacted', async () => {
	changeJob(NEW_JOB, { text: 'qwix zolt faucet part 140' });
	await Promise.all([
		prefetchDraft(runtime, NEW_JOB),
		commitChange(runtime, addCustomers, [{ ...NO_CONTACT, name: 'Qwix Zolt' }]),
	]);

	await draftJob();

	expect(JSON.stringify(recordedRequests())).toMatch(/faucet part 140/);
	expect(JSON.stringify(recordedRequests())).not.toMatch(/qwix|zolt/i);
});

test('a price that is saved after the prefetch is used', async () => {
	changeJob(NEW_JOB, { text: 'wax ring' });
	await prefetchDraft(runtime, NEW_JOB);
	await commitChange(runtime, addPriceItems, [
		{ name: 'Wax ring', kind: 'material', unit: '', unitPriceCents: 1250, aliases: [] },
	]);

	const document = await getDocument(runtime, await draftJob());

	expect(document.lines).toMatchObject([{ unitPriceCents: 1250 }]);
});

test.each([
	['USD', 9500],
	['MXN', null],
])('a price book in %s gives a line on a USD invoice the price %s', async (currency, expectedCents) => {
	const invoiceId = await createDocument(runtime);
	await commitChange(runtime, saveProfile, { currency });
	await commitChange(runtime, addPriceItems, [{ ...STARTER_ITEMS.serviceCall, unitPriceCents: 9500 }]);
	changeJob(invoiceId, { text: 'service call' });

	await finishJob(runtime, invoiceId, 'book');

	expect((await getDocument(runtime, invoiceId)).lines.find(({ kind }) => kind === 'fee').unitPriceCents).toBe(
		expectedCents,
	);
});

test('declining to change a paid invoice sends no draft request', async () => {
	const invoiceId = await createDocument(runtime);
	await commitChange(runtime, recordPayment, invoiceId, buildPayment(15_000));
	changeJob(invoiceId, { text: 'faucet part 140' });
	const sendDraft = jest.spyOn(runtime.services.api, 'draft');
	const stopDeclining = promptStore.subscribe(({ question }) => question?.answer(false));

	const outcome = await finishJob(runtime, invoiceId, 'ai');
	stopDeclining();

	expect(outcome).toEqual({ ok: false, reason: 'stopped' });
	expect(sendDraft).not.toHaveBeenCalled();
});
