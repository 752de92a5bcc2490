import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createApi } from '@/platform/api';
import { buildServer, runServer } from '@/test/server/builtServer';
import { sendJson, until } from '@/test/server/loopback';
import { answering, completion, MODEL_LINE, type Reply } from '@/test/server/model';
import { FACTS, JOB, newPhone, tally, verdictOf } from '@/test/server/phone';
import { withSurroundings } from '@/test/server/withSurroundings';

const running: Awaited<ReturnType<typeof runServer>>[] = [];
afterEach(() => Promise.all(running.splice(0).map((server) => server.end('SIGKILL'))));

const world = withSurroundings();
let file: string;
beforeAll(() => void (file = buildServer(join(world.folder, 'dist'))));

const instance = async (changes: Record<string, string> = {}) => {
	const server = await runServer(file, { ...world.variables, ...changes });
	running.push(server);
	return server;
};

it('holds nothing of the app, the dev tools or the tests', () => {
	const code = readFileSync(file, 'utf8');
	const folders = new Set(code.match(/(?<=^\/\/ )\w+(?=\/\S+\.tsx?$)/gm));

	expect([...folders].sort()).toEqual(['server', 'types', 'utils']);
	expect(code.match(/test-receipt|node_modules\/(react|expo|msw)/)).toBeNull();
});

it('exits with the name of a missing setting', async () => {
	const server = await instance({ MODEL_PROVIDER: '' });

	expect(await server.exitCode).toBe(1);
	expect(server.output).toMatch(/^The server cannot start\.\nMODEL_PROVIDER is not set\. .*\n$/);
});

it('exits, naming DATABASE_URL, when there is no such database', async () => {
	const server = await instance({
		DATABASE_URL: Object.assign(new URL(world.database.url), { pathname: 'absent' }).href,
	});

	expect(await server.exitCode).toBe(1);
	expect(server.output).toContain('DATABASE_URL names a database that could not be opened');
});

it('lets exactly 3 of 200 drafts at once through two instances', async () => {
	const pair = await Promise.all([instance(), instance()]);
	const install = { 'X-Install-Id': randomUUID() };
	const verdicts = await tally(200, (index) => newPhone(pair[index % 2].url, install).draft());

	expect(verdicts).toEqual({ 200: 3, '403 quota_spent': 197 });
	expect(world.model.requests).toHaveLength(3);
});

it('counts nothing for an instance that dies mid-request, once its leases run out', async () => {
	const [doomed, survivor] = await Promise.all([instance({ UPSTREAM_DEADLINE_MS: '4000' }), instance()]);
	const install = { 'X-Install-Id': randomUUID() };
	const release = world.model.hold();
	const lost = Promise.allSettled([1, 2, 3].map(() => newPhone(doomed.url, install).draft()));
	await until(() => world.model.requests.length === 3);
	await doomed.end('SIGKILL');
	release();
	expect((await lost).map(({ status }) => status)).toEqual(Array(3).fill('rejected'));

	const liveLeases = () => world.database.query('select from counters where now() < any(leases)');
	await until(async () => (await liveLeases()).length === 0);
	expect(await tally(4, () => newPhone(survivor.url, install).draft())).toEqual({ 200: 3, '403 quota_spent': 1 });
});

describe("the app's client, with two drafts used", () => {
	const createClient = async (baseUrl: string, installId: string) => {
		await tally(2, () => newPhone(baseUrl, { 'X-Install-Id': installId }).draft());
		return createApi({ baseUrl, installId: async () => installId, receipt: async () => null });
	};

	it('reports a spent quota after the third draft succeeds', async () => {
		const client = await createClient((await instance()).url, randomUUID());
		await client.draft(JOB);

		expect(await client.draft(JOB)).toEqual({ ok: false, reason: 'quota' });
	});

	it('reports a retryable refusal while a killed instance holds the last lease', async () => {
		const [killedServer, healthyServer] = await Promise.all([instance(), instance()]);
		const phone = newPhone(killedServer.url);
		const client = await createClient(healthyServer.url, phone.installId);
		world.model.hold();
		const interruptedDraft = Promise.allSettled([phone.draft()]);
		await until(() => world.model.requests.length === 3);
		await killedServer.end('SIGKILL');
		await interruptedDraft;

		expect(await client.draft(JOB)).toEqual({ ok: false, reason: 'refused' });
	});
});

it('finishes the request in hand on SIGTERM, takes no other, and exits cleanly', async () => {
	const server = await instance();
	const release = world.model.hold();
	const inHand = verdictOf(newPhone(server.url).draft());
	await until(() => world.model.requests.length === 1);
	const exitCode = server.end('SIGTERM');
	await until(() => server.output.includes('finishing'));

	await expect(newPhone(server.url).draft()).rejects.toThrow('fetch failed');
	release();
	expect([await inHand, await exitCode]).toEqual(['200', 0]);
});

it('lets no marked text reach a log line, a table or the disk, through any call or failure', async () => {
	const MARK = 'zqxmarked';
	const PRICE = 7391.46;
	const address = '203.0.113.77';
	const filesBefore = readdirSync(world.folder, { recursive: true });
	const places = { TMPDIR: world.folder, HOME: world.folder };
	const server = await instance({ ...places, RATE_LIMIT_PER_MINUTE: '1000', TRUSTED_PROXIES: '1' });
	const apple = world.apple.sell({ appAccountToken: MARK });
	const receipts = ['', apple.receipt, world.play.sell({ token: `${MARK}.token` }).receipt];
	const phones = receipts.map((receipt) => newPhone(server.url, { 'X-Receipt': receipt, 'X-Forwarded-For': address }));
	const job = {
		redactedText: MARK,
		priceBook: [{ name: MARK, kind: 'fee', unit: MARK, price: PRICE, aliases: [MARK] }],
	};
	const statuses = new Set<number>();
	const callAll = async () => {
		for (const phone of phones) {
			const answers = await Promise.all([
				phone.draft(job),
				phone.transcribe(MARK, `audio/mp4; codecs=${MARK}`),
				phone.reminder({ ...FACTS, number: MARK, amountDue: `$${PRICE}` }),
				phone.post('/entitlement', { receipt: MARK }),
				phone.send('/draft', { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: `{${MARK}` }),
				phone.send(`/${MARK}?${MARK}`, { headers: { 'User-Agent': MARK } }),
			]);
			answers.forEach(({ status }) => statuses.add(status));
		}
	};

	const replies: Reply[] = [
		answering({ text: MARK, lines: [{ ...MODEL_LINE, description: MARK, unitPrice: PRICE }] }),
		(response) => sendJson(response, 200, { text: MARK }),
		(response) => sendJson(response, 400, { error: { code: MARK, message: MARK } }),
		completion({ content: `${MARK} is not JSON` }),
		completion({ refusal: MARK }),
	];
	for (const reply of replies) {
		world.model.reply = reply;
		await callAll();
	}
	world.apple.outage = world.play.outage = 500;
	await callAll();
	await world.database.stop();
	await callAll().finally(world.database.start);
	await server.end('SIGTERM');

	const tables = await world.database.query("select tablename from pg_tables where schemaname = 'public' order by 1");
	const rows = await Promise.all(tables.map(({ tablename }) => world.database.query(`table ${tablename}`)));
	const secrets = [
		MARK,
		String(PRICE),
		address,
		apple.receipt.slice(-30),
		apple.record.transaction.originalTransactionId,
	];
	expect([...statuses].sort()).toEqual([200, 400, 403, 404, 502, 503]);
	expect(server.output.match(/"msg":"request"/g)).toHaveLength(7 * 3 * 6);
	for (const secret of [...secrets, ...phones.map(({ installId }) => installId)]) {
		expect(server.output + JSON.stringify(rows)).not.toContain(secret);
	}
	expect(rows.map((table) => table.length > 0)).toEqual([true, true, true]);
	for (const text of rows
		.flat()
		.flatMap(Object.values)
		.filter((value) => typeof value === 'string')) {
		expect(text).toMatch(/^([\w-]{43}|\d{13})$/);
	}
	expect(readdirSync(world.folder, { recursive: true })).toEqual(filesBefore);
});
