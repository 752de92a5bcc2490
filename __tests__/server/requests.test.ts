import { offerGigabyte } from '@/test/server/hugeUpload';
import { JOB, newPhone, verdictOf } from '@/test/server/phone';
import { withSurroundings } from '@/test/server/withSurroundings';
import { API_LIMITS } from '@/types/api';

const world = withSurroundings();
type Phone = ReturnType<typeof newPhone>;
const [item] = JOB.priceBook;
const raw = (headers: object, body: string) => (phone: Phone) =>
	phone.send('/draft', { method: 'POST', headers, body });
const job = (changes: object) => (phone: Phone) => phone.draft({ ...JOB, ...changes });

it.each<[string, (phone: Phone) => Promise<any>, string, string]>([
	['an install ID that is no UUID', raw({ 'X-Install-Id': 'me' }, '{}'), '400 bad_request', 'X-Install-Id'],
	['a form', raw({ 'Content-Type': 'text/plain' }, 'a=b'), '415 unsupported_type', 'application/json'],
	['broken JSON', raw({ 'Content-Type': 'application/json' }, '{"redac'), '400 bad_request', 'not JSON'],
	['null', (phone) => phone.draft(null), '400 bad_request', 'body'],
	['blank text', job({ redactedText: ' \n' }), '400 bad_request', 'redactedText'],
	['a negative price', job({ priceBook: [{ ...item, price: -1 }] }), '400 bad_request', 'priceBook.0.price'],
	['too much text', job({ redactedText: 'a'.repeat(API_LIMITS.textChars + 1) }), '413 too_large', 'redactedText'],
	['too many items', job({ priceBook: Array(API_LIMITS.bookItems + 1).fill(item) }), '413 too_large', 'priceBook'],
	['a huge body', job({ padding: 'a'.repeat(300_000) }), '413 too_large', 'bytes'],
	['a reminder with no facts', (phone) => phone.reminder({}), '400 bad_request', 'number'],
	['a receipt that is no text', (phone) => phone.post('/entitlement', { receipt: 7 }), '400 bad_request', 'receipt'],
	['audio that no server takes', (phone) => phone.transcribe('a', 'audio/3gpp'), '415 unsupported_type', 'audio/mp4'],
	['no audio', (phone) => phone.transcribe(''), '400 bad_request', 'empty'],
	['too much audio', (phone) => phone.transcribe(new Uint8Array(API_LIMITS.audioBytes + 1)), '413 too_large', 'bytes'],
])('refuses %s, says why, and spends nothing', async (_, send, verdict, cause) => {
	const answer = send(newPhone(await world.serve()));

	expect(await verdictOf(answer)).toBe(verdict);
	expect((await answer).body.error.message).toContain(cause);
	expect(world.model.requests).toEqual([]);
	expect(await world.database.query('select * from counters')).toEqual([]);
});

it('takes the longest text, a full book and the largest recording', async () => {
	const phone = newPhone(await world.serve());
	const wordy = {
		...item,
		name: 'Replace a 50 gallon gas water heater, with haul-away',
		aliases: Array(8).fill('hot water tank'),
	};
	const priceBook = Array(API_LIMITS.bookItems).fill(wordy);

	expect(await verdictOf(phone.draft({ redactedText: '水'.repeat(API_LIMITS.textChars), priceBook }))).toBe('200');
	expect(await verdictOf(phone.transcribe(new Uint8Array(API_LIMITS.audioBytes)))).toBe('200');
});

it.each([true, false])('hangs up early on a gigabyte (length stated: %s)', async (lengthStated) => {
	const { status, megabytesSent } = await offerGigabyte(await world.serve(), lengthStated);

	expect(status).toBe(413);
	expect(megabytesSent).toBeLessThan(150);
});

it('takes a receipt of 20 KB in its header', async () => {
	const { receipt } = world.apple.sell({ padding: 'a'.repeat(14_000) });

	expect(receipt.length).toBeGreaterThan(20_000);
	expect((await newPhone(await world.serve(), { 'X-Receipt': receipt }).entitlement()).body.tier).toBe('pro');
});

it('names the recipients at /health, with no install ID and no CORS', async () => {
	const response = await fetch(`${await world.serve()}/health`, { headers: { Origin: 'http://localhost:8081' } });

	expect(await response.json()).toEqual({
		textRecipient: 'Loopback Models',
		audioRecipient: 'Loopback Speech',
		speechAvailable: true,
	});
	expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
});

it.each(['/dev/print', '/stand-in/draft'])('has no %s', async (path) => {
	expect(await verdictOf(newPhone(await world.serve()).post(path, JOB))).toBe('404 not_found');
});

it('logs one line a request, with the cause of a failure', async () => {
	const phone = newPhone(await world.serve({ SPEECH_KEY: 'wrong' }));
	await phone.draft();
	await phone.transcribe();

	const line = { msg: 'request', method: 'POST', time: expect.any(Number), ms: expect.any(Number) };
	expect(world.logs).toEqual([
		{ ...line, level: 30, route: '/draft', status: 200 },
		{ ...line, level: 50, route: '/transcribe', status: 502, code: 'upstream_failed', detail: 'status 401' },
	]);
});
