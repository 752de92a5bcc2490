import { callerAddress } from '@/server/http/address';
import { newPhone, tally, verdictOf } from '@/test/server/phone';
import { setClock, withSurroundings } from '@/test/server/withSurroundings';

describe('the rate limit', () => {
	const world = withSurroundings();
	const FIVE = { RATE_LIMIT_PER_MINUTE: '5' };

	it('holds for an address across installs and instances, for a minute', async () => {
		const urls = [await world.serve(FIVE), await world.serve(FIVE)];
		expect(await tally(12, (index) => newPhone(urls[index % 2]).draft())).toEqual({ 200: 5, '429 rate_limited': 7 });

		const wait = Number((await newPhone(urls[0]).entitlement()).headers.get('Retry-After'));
		expect(wait).toBeGreaterThan(0);
		expect(wait).toBeLessThanOrEqual(60);
		setClock(Date.now() + 61_000);
		expect(await verdictOf(newPhone(urls[0]).draft())).toBe('200');
	});

	it('ignores X-Forwarded-For unless told to trust it', async () => {
		const url = await world.serve(FIVE);
		const verdicts = await tally(8, (index) => newPhone(url, { 'X-Forwarded-For': `203.0.113.${index}` }).draft());

		expect(verdicts).toEqual({ 200: 5, '429 rate_limited': 3 });
	});

	it("behind a proxy, believes only the proxy's own entry", async () => {
		const url = await world.serve({ ...FIVE, TRUSTED_PROXIES: '1' });
		const from = (forwardedFor: string) => newPhone(url, { 'X-Forwarded-For': forwardedFor }).draft();

		expect(await tally(8, (index) => from(`192.0.2.${index}, 203.0.113.1`))).toEqual({ 200: 5, '429 rate_limited': 3 });
		expect(await verdictOf(from('203.0.113.2'))).toBe('200');
	});

	it('gives a known subscriber on a flooded address a limit of their own', async () => {
		const url = await world.serve(FIVE);
		const subscriber = newPhone(url, { 'X-Receipt': world.play.sell().receipt });
		await subscriber.entitlement();
		await tally(10, () => newPhone(url).draft());

		expect(await verdictOf(newPhone(url, { 'X-Receipt': 'made-up' }).draft())).toBe('429 rate_limited');
		expect(await tally(7, () => subscriber.draft())).toEqual({ 200: 5, '429 rate_limited': 2 });
	});
});

it.each([
	['192.0.2.1', '203.0.113.9', 0, '192.0.2.1'],
	['192.0.2.1', undefined, 1, '192.0.2.1'],
	['192.0.2.1', 'unknown', 1, '192.0.2.1'],
	['192.0.2.1', '203.0.113.9', 2, '192.0.2.1'],
	['192.0.2.1', '198.51.100.1, 203.0.113.9, 192.0.2.7', 2, '203.0.113.9'],
	['192.0.2.1', '203.0.113.9:51234', 1, '203.0.113.9'],
	['::ffff:203.0.113.9', undefined, 0, '203.0.113.9'],
	['2001:db8:0:1::5', undefined, 0, '20010db800000001/64'],
	['192.0.2.1', '[2001:DB8:0:1:a:b:c:d]:443', 1, '20010db800000001/64'],
])('takes peer %s, forwarded for %s by %i proxies, as %s', (peer, forwardedFor, proxies, address) => {
	expect(callerAddress(peer, forwardedFor, proxies)).toBe(address);
});
