import { setupServer } from 'msw/native';
import { testReceipt } from '@/dev/receipts';
import { startDevServer } from '@/dev/server/start';
import { createApi } from '@/platform/api';
import { isFaithfulReminder } from '@/templates/reminder';
import { STAND_IN_TRANSCRIPT } from '@/test/msw/answers';
import { handlers, handlersFor, recordedRequests, resetStandIn } from '@/test/msw/handlers';
import { STAND_IN_HEADER, type StandInSwitch } from '@/test/msw/switches';
import { FACTS, JOB, newPhone, tally } from '@/test/server/phone';
import { checkDraft } from '@/utils/drafting';

let server: Awaited<ReturnType<typeof startDevServer>>;
beforeAll(async () => void (server = await startDevServer({ PORT: '0' })));
afterAll(() => server.close());
afterEach(resetStandIn);

const receipt = testReceipt({ subscriptionId: 'one', expiresAt: Date.now() + 3_600_000 });

/** The app's own client, as a subscriber. */
const createClient = (behavior: StandInSwitch) =>
	createApi({
		baseUrl: `${server.url}/stand-in`,
		installId: async () => 'install',
		receipt: async () => receipt,
		send: (url, request) => fetch(url, { ...request, headers: { ...request.headers, [STAND_IN_HEADER]: behavior } }),
	});

it.each<[StandInSwitch, string]>([
	['offline', 'unreachable'],
	['invalid-json', 'invalid'],
	['refuse-429', 'refused'],
	['refuse-403', 'refused'],
	['server-error', 'unavailable'],
	['quota-spent', 'quota'],
])('%s reaches the app as %s, and counts nothing', async (behavior, reason) => {
	expect(await createClient(behavior).draft(JOB)).toEqual({ ok: false, reason });
	expect(await createClient('normal').draft(JOB)).toMatchObject({ value: { usage: { used: 1, limit: 100 } } });
});

it('counts nothing for a slow response that the client aborts', async () => {
	expect(await createClient('slow').draft(JOB, AbortSignal.timeout(500))).toEqual({ ok: false, reason: 'cancelled' });
	expect(await createClient('normal').draft(JOB)).toMatchObject({ value: { usage: { used: 1, limit: 100 } } });
});

it('makes up prices that the guard flags, and a reminder that the phone rejects, only when told to', async () => {
	const flagsWith = async (behavior: StandInSwitch) => {
		const { value } = (await createClient(behavior).draft(JOB)) as any;
		return checkDraft(value.lines, JOB.redactedText, JOB.priceBook).map(({ flagged }) => flagged);
	};
	const faithfulWith = async (behavior: StandInSwitch) =>
		isFaithfulReminder(((await createClient(behavior).reminder(FACTS)) as any).value.text, FACTS);

	expect(await flagsWith('normal')).toEqual([false, false, false]);
	expect(await flagsWith('made-up-prices')).toEqual([true, true, true]);
	expect([await faithfulWith('normal'), await faithfulWith('wrong-reminder')]).toEqual([true, false]);
});

it('keeps the plans as the backend does', async () => {
	const free = newPhone(`${server.url}/stand-in`);

	expect(await tally(4, () => free.draft())).toEqual({ 200: 3, '403 quota_spent': 1 });
	expect((await free.entitlement()).body.tier).toBe('free');
	expect(await createClient('normal').entitlement(receipt)).toMatchObject({ value: { tier: 'pro' } });
});

it('shows each install the requests that it sent', async () => {
	const phone = newPhone(`${server.url}/stand-in`);
	await phone.draft();
	await newPhone(`${server.url}/stand-in`).draft();

	expect((await phone.transcribe('12345', 'audio/webm')).body.text).toBe(STAND_IN_TRANSCRIPT);
	expect((await phone.send('/requests')).body).toEqual([
		{ path: '/draft', body: JOB },
		{ path: '/transcribe', body: { contentType: 'audio/webm', bytes: 5 } },
	]);
});

it('also works inside jest, through setupServer', async () => {
	const mock = setupServer(...handlers);
	mock.listen({ onUnhandledRequest: 'error' });
	try {
		const phone = newPhone(`${server.url}/intercepted`);
		expect((await phone.draft()).body.lines).toHaveLength(3);
		mock.use(...handlersFor('offline'));
		await expect(phone.draft()).rejects.toThrow();
		expect(recordedRequests()).toEqual([{ path: '/draft', body: JOB }]);
	} finally {
		mock.close();
	}
});
