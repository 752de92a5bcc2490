import { testReceipt } from '@/dev/receipts';
import { isAllowed } from '@/dev/server/access';
import { startDevServer } from '@/dev/server/start';
import { isFaithfulReminder } from '@/templates/reminder';
import { MODEL_KEY, MODEL_LINE } from '@/test/server/model';
import { FACTS, newPhone, tally, verdictOf } from '@/test/server/phone';
import { withSurroundings } from '@/test/server/withSurroundings';

const servers: { close(): Promise<void> }[] = [];
const start = async (variables = {}) => {
	const server = await startDevServer({ PORT: '0', LOG_LEVEL: 'silent', ...variables });
	servers.push(server);
	return server;
};
const closeAll = () => Promise.all(servers.splice(0).map((server) => server.close()));
afterEach(closeAll);

const expiringIn = (ms: number) => ({
	'X-Receipt': testReceipt({ subscriptionId: 'a:b', expiresAt: Date.now() + ms }),
});

describe('with nothing set', () => {
	it('drafts from the price book, for any number of installs, and names its stand-ins', async () => {
		const { url, notes } = await start();
		const { lines } = (await newPhone(url).draft()).body;

		expect(lines.map(({ qty, unitPrice }) => `${qty} x ${unitPrice}`)).toEqual(['1 x 89', '2 x 95', '1 x 140']);
		expect(await tally(120, () => newPhone(url).draft())).toEqual({ 200: 120 });
		expect(notes.join('\n')).toMatch(/price book drafter.*MODEL_URL.*SPEECH_URL.*memory.*DATABASE_URL.*test receipts/s);
	});

	it('takes a test receipt until it expires, and writes a reminder that the phone accepts', async () => {
		const { url } = await start();

		expect(isFaithfulReminder((await newPhone(url, expiringIn(60_000)).reminder()).body.text, FACTS)).toBe(true);
		expect(await verdictOf(newPhone(url, expiringIn(-1)).reminder())).toBe('403 pro_only');
	});

	it('says what to install where there is no recognizer', async () => {
		const noPrograms = jest.replaceProperty(process, 'env', { ...process.env, PATH: '' });
		const { url, notes } = await start().finally(() => noPrograms.restore());

		expect(notes.join('\n')).toContain('Set SPEECH_URL, or install ffmpeg, pocketsphinx and pocketsphinx-en-us');
		expect((await newPhone(url).send('/health')).body).toMatchObject({ speechAvailable: false, audioRecipient: null });
		expect(await verdictOf(newPhone(url).transcribe())).toBe('502 upstream_failed');
	});
});

describe('with addresses set', () => {
	afterEach(closeAll);
	const world = withSurroundings();

	it('uses the model, the speech server and the database', async () => {
		const { url } = await start({
			MODEL_URL: world.model.url,
			MODEL_KEY,
			SPEECH_URL: world.model.url,
			SPEECH_KEY: MODEL_KEY,
			DATABASE_URL: world.database.url,
		});

		expect((await newPhone(url).draft()).body.lines).toEqual([MODEL_LINE]);
		expect((await newPhone(url).transcribe()).body).toEqual({ text: 'Service call.' });
		expect(await world.database.query('select used from counters')).toEqual([{ used: 1 }, { used: 1 }]);
	});

	it('leaves no test receipt for a production server on the same database to honor', async () => {
		const receipt = expiringIn(600_000);
		const { url } = await start(world.variables);

		expect(await verdictOf(newPhone(url, receipt).reminder())).toBe('200');
		expect(await verdictOf(newPhone(await world.serve(), receipt).reminder())).toBe('403 pro_only');
	});

	it('still asks for the kind of a provider that is not on this computer', async () => {
		await expect(start({ MODEL_URL: 'https://models.invalid/v1' })).rejects.toThrow('MODEL_PROVIDER is not set');
	});
});

describe('who may call', () => {
	it('answers a preflight and an error for a loopback page, and nothing for any other', async () => {
		const { url } = await start();
		const preflight = (Origin: string) => fetch(`${url}/draft`, { method: 'OPTIONS', headers: { Origin } });
		const Origin = 'http://localhost:8081';

		expect(Object.fromEntries((await preflight(Origin)).headers)).toMatchObject({
			'access-control-allow-origin': Origin,
			'access-control-allow-headers': 'Content-Type,X-Install-Id,X-Receipt,X-Stand-In',
		});
		for (const base of [url, `${url}/stand-in`]) {
			expect((await newPhone(base, { Origin }).reminder()).headers.get('Access-Control-Allow-Origin')).toBe(Origin);
		}
		const foreign = await preflight('http://localhost.example.com');
		expect([foreign.status, foreign.headers.has('Access-Control-Allow-Origin')]).toEqual([403, false]);
	});

	it.each([
		['192.0.2.5', 'http://192.0.2.1/draft', true],
		['192.0.2.5', 'http://192.0.2.1/health', true],
		['192.0.2.5', 'http://192.0.2.1/stand-in/transcribe', true],
		['192.0.2.5', 'http://192.0.2.1/stand-in/requests', false],
		['192.0.2.5', 'http://192.0.2.1/dev/print', false],
		['192.0.2.5', 'http://localhost/dev/cloud/draft', false],
		['127.0.0.1', 'http://rebound.example.com/dev/print', false],
		['127.0.0.1', 'http://localhost:8787/dev/print', true],
	])('peer %s at %s: %s', (peer, url, allowed) => {
		expect(isAllowed({ peer, url })).toBe(allowed);
	});
});
