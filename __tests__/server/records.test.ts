import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { memoryRecords } from '@/dev/server/memoryRecords';
import { migrateDatabase } from '@/server/db/migrate';
import { openPostgresRecords } from '@/server/db/records';
import type { Records } from '@/server/parts';
import { until } from '@/test/server/loopback';
import { newPhone, verdictOf } from '@/test/server/phone';
import { DAY } from '@/test/server/storeKeys';
import { setClock, withSurroundings } from '@/test/server/withSurroundings';

const world = withSurroundings();

it('migrates once when eight instances start at once', async () => {
	await Promise.all(Array.from({ length: 8 }, () => migrateDatabase(world.database.url)));

	const applied = await world.database.query('select hash, count(*) from drizzle.__drizzle_migrations group by hash');
	expect(new Set(applied.map(({ count }) => count))).toEqual(new Set(['1']));
});

it('reports a stopped database, counts nothing, and carries on when it is back', async () => {
	const phone = newPhone(await world.serve({ RATE_LIMIT_PER_MINUTE: '60' }));
	await phone.draft();
	const release = world.model.hold();
	const caughtMidway = verdictOf(phone.draft());
	await until(() => world.model.requests.length === 2);

	await world.database.stop();
	release();
	const whileDown = await Promise.all([caughtMidway, verdictOf(phone.draft()), verdictOf(phone.send('/health'))]);
	await world.database.start();

	expect(whileDown).toEqual(Array(3).fill('503 database_unavailable'));
	expect(world.model.requests).toHaveLength(2);
	expect(await verdictOf(phone.send('/health'))).toBe('200');
	expect((await phone.draft()).body.usage.used).toBe(2);
});

it('sweeps away all but the lifetime count', async () => {
	const url = await world.serve({ RATE_LIMIT_PER_MINUTE: '60' });
	await newPhone(url).draft();
	await newPhone(url, { 'X-Receipt': world.apple.sell().receipt }).draft();
	const sizes = () =>
		Promise.all(
			['counters', 'receipts', 'rate_limits'].map(
				async (table) => (await world.database.query(`table ${table}`)).length,
			),
		);

	await world.serve();
	expect(await sizes()).toEqual([5, 1, 1]);
	setClock(Date.now() + 40 * DAY);
	await world.serve();
	expect(await sizes()).toEqual([1, 0, 0]);
});

describe.each<[string, () => Records | Promise<Records>]>([
	['PostgreSQL', () => openPostgresRecords(world.database.url, pino({ level: 'silent' }))],
	['memory', memoryRecords],
])('the meter in %s', (_, open) => {
	let records: Records;
	const allowanceOf = (limit: number) => ({ key: randomUUID(), limit, resetsAt: null });
	beforeEach(async () => void (records = await open()));
	afterEach(() => records.close());

	it('holds a use until it is kept or given back, and ends a lease only once', async () => {
		const allowance = allowanceOf(2);
		const reserve = () => records.meter.reserve(allowance, 60_000);
		const [kept, returned] = await Promise.all([reserve(), reserve()]);
		expect(await reserve()).toBeNull();

		expect([await kept!.keep(), await kept!.keep(), await returned!.giveBack()]).toEqual([1, null, 1]);
		expect(await (await reserve())!.keep()).toBe(2);
		expect(await reserve()).toBeNull();
	});

	it('hands a lease that ran out to the next request, and does not count it late', async () => {
		const allowance = allowanceOf(1);
		const stalled = await records.meter.reserve(allowance, 1.2);
		await sleep(20);
		const next = await records.meter.reserve(allowance, 60_000);

		expect([await stalled!.keep(), await next!.keep()]).toEqual([null, 1]);
	});

	it('spends up to the limit, and again after a refund', async () => {
		const allowance = allowanceOf(2);
		const spend = () => records.meter.spend(allowance);
		expect([await spend(), await spend(), await spend()]).toEqual([true, true, false]);

		await records.meter.refund(allowance);
		expect([await spend(), await spend()]).toEqual([true, false]);
	});
});
