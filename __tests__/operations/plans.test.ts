import { duplicateDocument, startDocument } from '@/db/documents/create';
import { changeDetails } from '@/db/documents/edit';
import { markPaid } from '@/db/documents/payments';
import { removeDocument } from '@/db/documents/remove';
import { grantTestSubscription, lapseTestSubscription } from '@/dev/app/billing';
import { useDevStore } from '@/dev/app/store';
import { finishJob } from '@/operations/capture';
import { applyChange } from '@/operations/change';
import { draftWithAi } from '@/operations/drafting';
import { checkEntitlement, currentTier } from '@/operations/entitlement';
import { startRuntime } from '@/operations/runtime';
import { changeJob, NEW_JOB } from '@/store/capture';
import { promptStore } from '@/store/prompts';
import { usageStore } from '@/store/usage';
import { createTestRuntime, waitUntil } from '@/test/helpers/services';
import { buildPayment, commitChange, createDocument, getDocument } from '@/test/helpers/storage';
import { recordedRequests } from '@/test/msw/handlers';
import { draftsLeft } from '@/utils/plan/drafts';

const JOB = { text: 'faucet part 140', customer: null };
const EMPTY_ESTIMATE = { type: 'estimate', customer: null, jobText: '', lines: [], aiDrafted: false };

let runtime;
let stopAnswering;

const subscribe = async () => {
	grantTestSubscription();
	await checkEntitlement(runtime);
};

const getDraftsLeft = () =>
	draftsLeft(usageStore.getState(), currentTier(runtime), Date.parse(runtime.environment.now));

const tryCreateDocument = () => runtime.db.write((tx) => startDocument(tx, currentTier(runtime), EMPTY_ESTIMATE));

beforeEach(async () => {
	runtime = await createTestRuntime();
	stopAnswering = promptStore.subscribe(({ consent, paywall }) => {
		consent?.answer(true);
		paywall?.answer(false);
	});
});

afterEach(() => stopAnswering());

describe('draft quotas', () => {
	test('Free allows three drafts and refuses the fourth without a request', async () => {
		for (let count = 0; count < 3; count++) expect((await draftWithAi(runtime, JOB)).ok).toBe(true);
		expect(await draftWithAi(runtime, JOB)).toEqual({ ok: false, reason: 'quota' });
		expect(recordedRequests()).toHaveLength(3);
	});

	test('a draft with no lines counts nothing', async () => {
		expect(await draftWithAi(runtime, { ...JOB, text: 'okay thanks' })).toEqual({ ok: false, reason: 'no_lines' });
		expect(getDraftsLeft()).toBe(3);
	});

	test('a Pro draft leaves the free drafts unused', async () => {
		await subscribe();
		await draftWithAi(runtime, JOB);
		expect(usageStore.getState()).toMatchObject({ lifetimeDrafts: 0, monthDrafts: 1 });
	});

	test.each([
		['2027-01-31T23:59:59Z', 0],
		['2027-02-01T00:00:00Z', 100],
	])('with 100 Pro drafts used in January, at %s there are %i left', async (now, expected) => {
		usageStore.setState({ monthKey: '2027-01', monthDrafts: 100 });
		runtime.environment.now = now;
		await subscribe();
		expect(getDraftsLeft()).toBe(expected);
	});

	test('free drafts do not return in a new month', () => {
		usageStore.setState({ monthKey: '2026-12', lifetimeDrafts: 3 });
		expect(getDraftsLeft()).toBe(0);
	});

	test("the counter follows the backend's quota error", async () => {
		useDevStore.setState({ standInSwitch: 'quota-spent' });
		await draftWithAi(runtime, JOB);
		expect(getDraftsLeft()).toBe(0);
	});

	test('the document limit is checked before a draft is spent', async () => {
		for (let count = 0; count < 3; count++) await createDocument(runtime);
		changeJob(NEW_JOB, JOB);
		expect(await finishJob(runtime, NEW_JOB, 'ai')).toEqual({ ok: false, reason: 'stopped' });
		expect(recordedRequests()).toEqual([]);
	});
});

describe('grace period after a verification on January 7 at 15:00', () => {
	beforeEach(subscribe);

	describe.each([
		['a backend error', { standInSwitch: 'server-error' }],
		['a store outage', { storeDown: true }],
	])('during %s', (_, devState) => {
		test.each([
			['seventh', '2027-01-14T14:59:00Z', 'pro'],
			['eighth', '2027-01-14T15:01:00Z', 'free'],
		])('on the %s day (%s) the tier is %s', async (_, now, expected) => {
			useDevStore.setState(devState);
			runtime.environment.now = now;
			await checkEntitlement(runtime);
			expect(currentTier(runtime)).toBe(expected);
		});
	});

	test('the tier survives an offline restart', async () => {
		Object.assign(runtime.environment, { now: '2027-01-13T15:00:00Z', isOnline: false });
		await waitUntil(async () => expect(currentTier((await startRuntime(runtime.services)).value)).toBe('pro'));
	});
});

describe.each([3, 5])('a lapse with %i documents', (documentCount) => {
	let documentIds;

	beforeEach(async () => {
		await subscribe();
		documentIds = await Promise.all(Array.from({ length: documentCount }, () => createDocument(runtime)));
		lapseTestSubscription();
		await checkEntitlement(runtime);
	});

	test('blocks a new document', async () => {
		expect(await tryCreateDocument()).toEqual({ ok: false, reason: 'document_limit' });
	});

	test('blocks a duplicate', async () => {
		const outcome = await runtime.db.write((tx) => duplicateDocument(tx, currentTier(runtime), documentIds[0]));
		expect(outcome).toEqual({ ok: false, reason: 'document_limit' });
	});

	test('leaves every document editable and payable', async () => {
		for (const id of documentIds) {
			await applyChange(runtime, (tx) => changeDetails(tx, id, { taxRatePct: 10 }));
			await applyChange(runtime, (tx) => markPaid(tx, id, buildPayment(0)));
			expect(await getDocument(runtime, id)).toMatchObject({ totalCents: 16_500, status: 'paid' });
		}
	});

	test('allows a new document once two are left', async () => {
		for (const id of documentIds.slice(2)) await commitChange(runtime, removeDocument, id);
		expect((await tryCreateDocument()).ok).toBe(true);
	});
});
