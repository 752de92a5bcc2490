import { createStoreBilling } from '@/platform/billing';
import {
	appleOffer,
	appleProduct,
	googleOffer,
	googleProduct,
	MONTHLY,
	resetStore,
	store,
	YEARLY,
} from '../fakes/appStore';
import { androidTest, iosTest } from '../fakes/os';

beforeEach(resetStore);

const planFrom = async (product) => {
	store.fetchProducts.mockResolvedValue([product]);
	return (await createStoreBilling().getPlans())[0];
};

test("shows the store's own names, billed prices and trial", async () => {
	expect(await createStoreBilling().getPlans()).toEqual([
		{ id: MONTHLY, period: 'month', title: 'Pro Monthly', price: '15 €', trial: null },
		{ id: YEARLY, period: 'year', title: 'Pro Yearly', price: '99 €', trial: { count: 1, unit: 'week' } },
	]);
});

test('rejects while the store is down, and connects once it is back', async () => {
	const billing = createStoreBilling();
	store.initConnection.mockResolvedValueOnce(false);
	await expect(billing.getPlans()).rejects.toThrow('store billing is unavailable');
	expect(await billing.getPlans()).toHaveLength(2);
	await billing.getPlans();
	expect(store.initConnection).toHaveBeenCalledTimes(2);
});

iosTest('offers no trial to someone who has had it', async () => {
	store.isEligibleForIntroOfferIOS.mockResolvedValue(false);
	expect(await planFrom(appleProduct(YEARLY, '99 €', [appleOffer('free-trial')]))).toMatchObject({ trial: null });
});

iosTest('does not call a reduced price or a promotion a trial', async () => {
	const offers = [appleOffer('pay-up-front'), appleOffer('free-trial', 'promotional')];
	expect(await planFrom(appleProduct(YEARLY, '99 €', offers))).toMatchObject({ trial: null });
});

androidTest('falls back to the base plan when the only offer is one that the paywall cannot state', async () => {
	const offers = [googleOffer('stepped', ['P1W', 0], ['P1Y', 49], ['P1Y', 99]), googleOffer('base', ['P1Y', 99])];
	expect(await planFrom(googleProduct(YEARLY, offers))).toMatchObject({ price: '99 €', trial: null });
});

androidTest('reads each form of trial length', async () => {
	const lengths = { P7D: [7, 'day'], P4W2D: [30, 'day'], P2W: [2, 'week'], P1M: [1, 'month'], P1Y: [12, 'month'] };
	for (const [period, [count, unit]] of Object.entries(lengths)) {
		const plan = await planFrom(googleProduct(YEARLY, [googleOffer('trial', [period, 0], ['P1Y', 99])]));
		expect(plan.trial).toEqual({ count, unit });
	}
});
