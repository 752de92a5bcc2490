import { testReceipt } from '@/dev/receipts';
import { generateChain } from '@/test/server/certificateChain';
import { newPhone, tally, verdictOf } from '@/test/server/phone';
import { DAY } from '@/test/server/storeKeys';
import { setClock, withSurroundings } from '@/test/server/withSurroundings';

const world = withSurroundings();
const holding = async (receipt: string) => newPhone(await world.serve(), { 'X-Receipt': receipt });
const proUntil = (instant: number) => ({ tier: 'pro', expiresAt: new Date(instant).toISOString() });
const encoded = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
const HOUR = DAY / 24;

/** A receipt that was good when it was signed, for a subscription that Apple now reports otherwise. */
const laterAtApple = (status: number, changes: object = {}) => {
	const { receipt, record } = world.apple.sell();
	record.status = status;
	Object.assign(record.transaction, changes);
	return receipt;
};

const tamperedWith = (change: (parts: string[], transaction: object) => string[]) => {
	const { receipt, record } = world.apple.sell();
	return change(receipt.split('.'), record.transaction).join('.');
};

it.each<[string, () => string]>([
	['a dev receipt', () => testReceipt({ subscriptionId: 'dev', expiresAt: Date.now() + DAY })],
	['Apple: signed under another root', () => generateChain().sign(world.apple.sell().record.transaction)],
	[
		'Apple: edited after signing',
		() => tamperedWith(([head, , mark], sold) => [head, encoded({ ...sold, price: 1 }), mark]),
	],
	['Apple: unsigned', () => tamperedWith(([, payload]) => [encoded({ alg: 'none' }), payload, ''])],
	['Apple: from Xcode', () => world.apple.sell({ environment: 'Xcode' }).receipt],
	['Apple: from local testing', () => world.apple.sell({ environment: 'LocalTesting' }).receipt],
	["Apple: another app's", () => world.apple.sell({ bundleId: 'com.example.other' }).receipt],
	['Apple: for another product', () => world.apple.sell({ productId: 'tip_jar' }).receipt],
	['Apple: expired', () => world.apple.sell({ expiresDate: Date.now() - 1000 }).receipt],
	['Apple: refunded', () => world.apple.sell({ revocationDate: Date.now() }).receipt],
	['Apple: refunded since it was signed', () => laterAtApple(5, { revocationDate: Date.now() })],
	['Apple: in billing retry, past grace', () => laterAtApple(3)],
	['Google: made up', () => 'abcdefgh.AO-J1Omadeup'],
	['Google: a path', () => '..'],
	['Google: a real token with a tail', () => `${world.play.sell().receipt}?copy=2`],
	["Google: another app's", () => world.play.sell({ packageName: 'com.example.other' }).receipt],
	['Google: for another product', () => world.play.sell({ productId: 'tip_jar' }).receipt],
	['Google: canceled and run out', () => world.play.sell({ state: 'CANCELED', expiresAt: Date.now() - 1000 }).receipt],
	['Google: long expired', () => world.play.sell({ state: 'EXPIRED', expiresAt: Date.now() - 61 * DAY }).receipt],
	['Google: refunded and revoked', () => world.play.sell({ state: 'EXPIRED' }).receipt],
	['Google: not yet paid', () => world.play.sell({ state: 'PENDING' }).receipt],
	['Google: never paid', () => world.play.sell({ state: 'PENDING_PURCHASE_CANCELED' }).receipt],
	['Google: paused', () => world.play.sell({ state: 'PAUSED' }).receipt],
	['Google: on hold', () => world.play.sell({ state: 'ON_HOLD' }).receipt],
])('gives no Pro for %s', async (_, receipt) => {
	const phone = await holding(receipt());

	expect((await phone.entitlement()).body).toEqual({ tier: 'free', expiresAt: null });
	expect((await phone.draft()).body.usage.limit).toBe(3);
	expect(await verdictOf(phone.reminder())).toBe('403 pro_only');
});

describe('gives Pro', () => {
	it.each(['Production', 'Sandbox'])('for an Apple purchase in %s', async (environment) => {
		const { receipt, record } = world.apple.sell({ environment });
		const phone = await holding(receipt);

		expect((await phone.entitlement()).body).toEqual(proUntil(record.transaction.expiresDate));
		expect(await verdictOf(phone.reminder())).toBe('200');
	});

	it('for an old Apple receipt whose subscription has renewed', async () => {
		const { receipt, record } = world.apple.sell({ expiresDate: Date.now() - DAY });
		const renewed = world.apple.sell({ originalTransactionId: record.transaction.originalTransactionId }).record;

		expect((await (await holding(receipt)).entitlement()).body).toEqual(proUntil(renewed.transaction.expiresDate));
	});

	it("until the end of Apple's billing grace", async () => {
		const { receipt, record } = world.apple.sell({ expiresDate: Date.now() - DAY });
		const gracePeriodExpiresDate = Date.now() + 15 * DAY;
		Object.assign(record, { status: 4, gracePeriodExpiresDate });

		expect((await (await holding(receipt)).entitlement()).body).toEqual(proUntil(gracePeriodExpiresDate));
	});

	it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('for a Google subscription that is %s', async (state) => {
		const { receipt, record } = world.play.sell({ state });

		expect((await (await holding(receipt)).entitlement()).body).toEqual(proUntil(record.expiresAt));
	});

	it('for a receipt in the body, and Free for none', async () => {
		const phone = newPhone(await world.serve());

		expect((await phone.post('/entitlement', { receipt: world.apple.sell().receipt })).body.tier).toBe('pro');
		expect((await phone.post('/entitlement', {})).body.tier).toBe('free');
		expect((await phone.entitlement()).body.tier).toBe('free');
	});
});

describe.each(['apple', 'play'] as const)('an outage at %s', (store) => {
	it.each([500, 429, 401, 'silent'] as const)('(%s) is an error and never Free', async (outage) => {
		const phone = await holding(world[store].sell().receipt);
		world[store].outage = outage;
		const verdicts = await tally(2, (index) => (index ? phone.draft() : phone.entitlement()));
		expect(verdicts).toEqual({ '503 store_unavailable': 2 });

		world[store].outage = null;
		expect((await phone.draft()).body.usage).toMatchObject({ used: 1, limit: 100 });
	});

	it("does not stop a known subscriber's drafts until seven days past the last expiry seen", async () => {
		const phone = await holding(world[store].sell().receipt);
		const expiry = Date.parse((await phone.entitlement()).body.expiresAt);
		world[store].outage = 503;

		for (const instant of [Date.now() + 2 * HOUR, expiry + 7 * DAY - 1]) {
			setClock(instant);
			expect((await phone.draft()).body.usage.limit).toBe(100);
			expect(await verdictOf(phone.entitlement())).toBe('503 store_unavailable');
		}
		setClock(expiry + 7 * DAY);
		expect(await verdictOf(phone.draft())).toBe('503 store_unavailable');
	});
});

it('asks the store once an hour, and drops a refunded receipt for good', async () => {
	const { receipt, record } = world.play.sell();
	const phone = await holding(receipt);
	await phone.draft();
	record.state = 'EXPIRED';
	expect((await phone.draft()).body.usage.limit).toBe(100);
	expect(world.play.lookUps).toBe(1);

	setClock(Date.now() + HOUR);
	expect((await phone.draft()).body.usage.limit).toBe(3);
	world.play.outage = 503;
	expect(await verdictOf(phone.reminder())).toBe('503 store_unavailable');
});
