import { sendJson, until } from '@/test/server/loopback';
import { answering } from '@/test/server/model';
import { JOB, newPhone, tally, verdictOf } from '@/test/server/phone';
import { DAY } from '@/test/server/storeKeys';
import { setClock, withSurroundings } from '@/test/server/withSurroundings';

const world = withSurroundings();
const subscriber = () => ({ 'X-Receipt': world.play.sell().receipt });

beforeEach(() => setClock('2040-12-15T12:00:00Z'));

describe('Free', () => {
	it('has three drafts for life, however the install ID is cased', async () => {
		const url = await world.serve();
		const phone = newPhone(url);
		for (const used of [1, 2, 3]) expect((await phone.draft()).body.usage).toEqual({ used, limit: 3, resetsAt: null });

		expect(await verdictOf(phone.draft())).toBe('403 quota_spent');
		setClock(Date.now() + 400 * DAY);
		const later = newPhone(await world.serve(), { 'X-Install-Id': phone.installId.toUpperCase() });
		expect(await verdictOf(later.draft())).toBe('403 quota_spent');
		expect(world.model.requests).toHaveLength(3);
		expect(await verdictOf(newPhone(url).draft())).toBe('200');
	});

	it('pays nothing for a draft with no lines', async () => {
		const phone = newPhone(await world.serve());
		await phone.draft();
		world.model.reply = answering({ lines: [] });

		expect((await phone.draft()).body).toEqual({ lines: [], usage: { used: 1, limit: 3, resetsAt: null } });
	});

	it('pays nothing after going away, and the model is told to stop', async () => {
		const phone = newPhone(await world.serve());
		let stopped = 0;
		world.model.reply = (response) => response.on('close', () => stopped++);
		const leave = new AbortController();
		const drafts = Promise.allSettled([1, 2, 3].map(() => phone.draft(JOB, leave.signal)));
		await until(() => world.model.requests.length === 3);
		leave.abort();
		await drafts;
		await until(() => stopped === 3 && world.logs.filter(({ code }) => code === 'client_gone').length === 3);

		world.model.reply = null;
		expect((await phone.draft()).body.usage.used).toBe(1);
	});

	it('gets no reminder, and 30 transcriptions a month', async () => {
		const phone = newPhone(await world.serve());

		expect(await verdictOf(phone.reminder())).toBe('403 pro_only');
		expect(await tally(31, () => phone.transcribe())).toEqual({ 200: 30, '429 monthly_cap': 1 });
		setClock('2041-01-01T00:00:00Z');
		expect(await verdictOf(phone.transcribe())).toBe('200');
	});
});

describe('Pro', () => {
	it('has 100 drafts a month across every install that holds the receipt', async () => {
		const url = await world.serve();
		const shared = subscriber();
		setClock('2040-12-31T23:59:59Z');
		expect(await tally(110, () => newPhone(url, shared).draft())).toEqual({ 200: 100, '403 quota_spent': 10 });

		setClock('2041-01-01T00:00:00Z');
		const { usage } = (await newPhone(url, shared).draft()).body;
		expect(usage).toEqual({ used: 1, limit: 100, resetsAt: '2041-02-01T00:00:00.000Z' });
	});

	it('leaves the free drafts untouched', async () => {
		const url = await world.serve();
		const phone = newPhone(url, subscriber());
		await tally(5, () => phone.draft());

		const lapsed = newPhone(url, { 'X-Install-Id': phone.installId });
		expect((await lapsed.draft()).body.usage).toEqual({ used: 1, limit: 3, resetsAt: null });
	});

	it("keeps its count through an Apple renewal's new receipt", async () => {
		const url = await world.serve();
		const first = world.apple.sell();
		await newPhone(url, { 'X-Receipt': first.receipt }).draft();
		const renewal = world.apple.sell({ originalTransactionId: first.record.transaction.originalTransactionId });

		expect((await newPhone(url, { 'X-Receipt': renewal.receipt }).draft()).body.usage.used).toBe(2);
	});

	it('keeps its count through changes of plan on Google Play', async () => {
		const url = await world.serve();
		let linkedPurchaseToken: string | undefined;
		for (const used of [1, 2, 3]) {
			linkedPurchaseToken = world.play.sell({ linkedPurchaseToken }).receipt;
			expect((await newPhone(url, { 'X-Receipt': linkedPurchaseToken }).draft()).body.usage.used).toBe(used);
		}
	});

	it('gets 200 reminders and 500 transcriptions a month', async () => {
		const phone = newPhone(await world.serve(), subscriber());
		await phone.reminder();
		await world.database.query('update counters set used = 198');
		expect(await tally(3, () => phone.reminder())).toEqual({ 200: 2, '429 monthly_cap': 1 });

		await phone.transcribe();
		await world.database.query('update counters set used = 498');
		expect(await tally(3, () => phone.transcribe())).toEqual({ 200: 2, '429 monthly_cap': 1 });
	});

	it('cannot ask for empty drafts without end', async () => {
		const phone = newPhone(await world.serve(), subscriber());
		world.model.reply = answering({ lines: [] });
		await phone.draft();
		await world.database.query('update counters set used = 999 where used = 1');

		expect(await tally(2, () => phone.draft())).toEqual({ 200: 1, '429 daily_ceiling': 1 });
	});
});

describe('the daily ceiling on free use', () => {
	it('stops made-up installs for the day, and no subscriber', async () => {
		const url = await world.serve({ FREE_CALLS_PER_DAY: '10' });
		const flood = await tally(40, (index) => (index % 2 ? newPhone(url).draft() : newPhone(url).transcribe()));

		expect(flood).toEqual({ 200: 10, '429 daily_ceiling': 30 });
		expect(world.model.requests).toHaveLength(10);
		expect(await verdictOf(newPhone(url, subscriber()).draft())).toBe('200');

		const turnedAway = newPhone(url);
		await turnedAway.draft();
		setClock(Date.now() + DAY);
		expect((await turnedAway.draft()).body.usage.used).toBe(1);
	});

	it('cannot be used up from one address', async () => {
		const url = await world.serve({
			FREE_CALLS_PER_DAY: '10',
			FREE_CALLS_PER_ADDRESS_PER_DAY: '4',
			TRUSTED_PROXIES: '1',
		});
		const from = (address: string) => newPhone(url, { 'X-Forwarded-For': address }).draft();

		expect(await tally(30, () => from('203.0.113.1'))).toEqual({ 200: 4, '429 daily_ceiling': 26 });
		expect(await verdictOf(from('203.0.113.2'))).toBe('200');
	});

	it('counts empty drafts, which the provider bills, and not an outage, which it does not', async () => {
		const phone = newPhone(await world.serve({ FREE_CALLS_PER_DAY: '2' }));
		world.model.reply = (response) => sendJson(response, 503, {});
		expect(await tally(2, () => phone.draft())).toEqual({ '502 upstream_failed': 2 });

		world.model.reply = answering({ lines: [] });
		expect(await tally(3, () => phone.draft())).toEqual({ 200: 2, '429 daily_ceiling': 1 });
	});
});
