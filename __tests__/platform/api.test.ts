import { getResponse } from 'msw';
import { testReceipt } from '@/dev/receipts';
import { createApi } from '@/platform/api';
import { handlersFor, resetStandIn } from '@/test/msw/handlers';

const INSTALL_ID = '7b0e2f0c-5a54-4f0e-9d55-0d6b1c1f7a11';
const JOB = { redactedText: 'faucet part 140', priceBook: [] };

const apiOver = (send, options = {}) =>
	createApi({
		baseUrl: 'https://api.test',
		installId: async () => INSTALL_ID,
		receipt: async () => null,
		send,
		...options,
	});

const standIn = (name) => jest.fn((url, request) => getResponse(handlersFor(name), new Request(url, request)));
const answering = (body, status = 200) => jest.fn(async () => new Response(body, { status }));

/** Like Expo's fetch, it fails with a plain error when aborted. */
const untilAborted = (signal) =>
	new Promise((_, reject) => {
		const fail = () => reject(new Error('fetch failed'));
		if (signal.aborted) fail();
		signal.addEventListener('abort', fail);
	});
const silent = (_, { signal }) => untilAborted(signal);
const stalling = async (_, { signal }) => ({ ok: true, text: () => untilAborted(signal) });

afterEach(() => {
	jest.useRealTimers();
	resetStandIn();
});

test('a draft carries the job, the install ID and the receipt, and nothing else', async () => {
	const send = standIn('normal');
	const outcome = await apiOver(send, { receipt: async () => 'proof' }).draft(JOB);
	expect(outcome.value.lines).toMatchObject([{ unitPrice: 140 }]);
	const [url, { headers, body }] = send.mock.calls[0];
	expect([url, JSON.parse(body)]).toEqual(['https://api.test/draft', JOB]);
	expect(headers).toEqual({ 'Content-Type': 'application/json', 'X-Install-Id': INSTALL_ID, 'X-Receipt': 'proof' });
});

test('a recording is the raw body, under its own type', async () => {
	const send = answering('{"text":"two hours"}');
	const audio = { type: 'audio/mp4' };
	expect(await apiOver(send).transcribe(audio)).toEqual({ ok: true, value: { text: 'two hours' } });
	expect(send.mock.calls[0][1].body).toBe(audio);
	expect(send.mock.calls[0][1].headers).toEqual({ 'Content-Type': 'audio/mp4', 'X-Install-Id': INSTALL_ID });
});

test('an entitlement check sends the receipt that it is given', async () => {
	const fresh = testReceipt({ subscriptionId: 'a', expiresAt: Date.now() + 60_000 });
	const outcome = await apiOver(standIn('normal'), { receipt: async () => 'stale' }).entitlement(fresh);
	expect(outcome.value.tier).toBe('pro');
});

test('the health check says nothing about the sender', async () => {
	const send = standIn('normal');
	expect((await apiOver(send).health()).ok).toBe(true);
	expect(send.mock.calls[0][1].headers).toEqual({});
});

test.each([
	['invalid-json', 'invalid'],
	['refuse-429', 'refused'],
	['refuse-403', 'refused'],
	['server-error', 'unavailable'],
	['quota-spent', 'quota'],
])('%s is %s', async (name, reason) => {
	expect(await apiOver(standIn(name)).draft(JOB)).toEqual({ ok: false, reason });
});

test.each([
	['a monthly cap', answering('{"error":{"code":"monthly_cap","message":""}}', 429), 'monthly_cap'],
	['JSON of another shape', answering('{"lines":[{"qty":"two"}]}'), 'invalid'],
	["a hotel's sign-in page", answering('<html>Welcome</html>'), 'invalid'],
	["a proxy's error page", answering('<html>Bad Gateway</html>', 502), 'unavailable'],
	['a lost connection', () => Promise.reject(new Error('fetch failed')), 'unreachable'],
])('%s is a failure with its reason', async (_, send, reason) => {
	expect(await apiOver(send).draft(JOB)).toEqual({ ok: false, reason });
});

test.each([
	['never starts', silent],
	['stalls halfway', stalling],
])('an answer that %s times out at 30 seconds', async (_, send) => {
	jest.useFakeTimers();
	const settled = jest.fn();
	apiOver(send).draft(JOB).then(settled);
	await jest.advanceTimersByTimeAsync(29_999);
	expect(settled).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect(settled).toHaveBeenCalledWith({ ok: false, reason: 'timeout' });
});

test('a draft can be cancelled, during the call or before it', async () => {
	const controller = new AbortController();
	const during = apiOver(silent).draft(JOB, controller.signal);
	controller.abort();
	expect(await during).toEqual({ ok: false, reason: 'cancelled' });
	expect(await apiOver(silent).draft(JOB, controller.signal)).toEqual({ ok: false, reason: 'cancelled' });
});
