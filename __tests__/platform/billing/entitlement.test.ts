import { QueryClient } from '@tanstack/react-query';
import { buyPlan, checkEntitlement, currentTier } from '@/operations/entitlement';
import { createStoreBilling } from '@/platform/billing';
import { finishedReceipts, purchaseOf, resetStore, sheetEndsWith, store, storeError, YEARLY } from '../fakes/appStore';

const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;
const PRO_RESPONSE = { ok: true, value: { tier: 'pro', expiresAt: '2027-02-01T00:00:00.000Z' } };
const FREE_RESPONSE = { ok: true, value: { tier: 'free', expiresAt: null } };
const OUTAGE_RESPONSE = { ok: false, reason: 'unavailable' };

const verifyReceipt = jest.fn();
let runtime;
let nowMs;

// The app's entitlement operations over the real store billing. Only the native module and the backend are mocked.
beforeEach(() => {
	resetStore();
	verifyReceipt.mockReset().mockResolvedValue(PRO_RESPONSE);
	nowMs = Date.parse('2027-01-31T00:00:00Z');
	runtime = {
		queries: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
		services: {
			api: { entitlement: verifyReceipt },
			billing: createStoreBilling(),
			device: { isOnline: async () => true, now: () => new Date(nowMs) },
		},
	};
});

describe('a new purchase', () => {
	beforeEach(() => sheetEndsWith(purchaseOf('1', YEARLY)));

	test('is finished once the backend verifies it', async () => {
		expect(await buyPlan(runtime, YEARLY)).toEqual({ ok: true, value: null });
		expect(finishedReceipts()).toEqual(['receipt-1']);
	});

	test.each([
		['rejects it', FREE_RESPONSE],
		['is unavailable', OUTAGE_RESPONSE],
	])('stays unfinished when the backend %s', async (_, response) => {
		verifyReceipt.mockResolvedValue(response);

		expect(await buyPlan(runtime, YEARLY)).toEqual({ ok: false, reason: 'unverified' });
		expect(finishedReceipts()).toEqual([]);
	});
});

test('the launch check verifies and finishes an unfinished purchase', async () => {
	store.getAvailableItems.mockResolvedValue([purchaseOf('1', YEARLY)]);

	expect(await checkEntitlement(runtime)).toBe('pro');
	expect(finishedReceipts()).toEqual(['receipt-1']);
});

describe('a verified subscriber', () => {
	beforeEach(async () => {
		store.getAvailableItems.mockResolvedValue([purchaseOf('1', YEARLY)]);
		await checkEntitlement(runtime);
	});

	test("is rechecked with the renewal's receipt", async () => {
		store.getAvailableItems.mockResolvedValue([purchaseOf('2', YEARLY)]);
		await checkEntitlement(runtime);

		expect(verifyReceipt).toHaveBeenLastCalledWith('receipt-2');
	});

	test.each([
		['store', () => store.getAvailableItems.mockRejectedValue(storeError('service-error'))],
		['backend', () => verifyReceipt.mockResolvedValue(OUTAGE_RESPONSE)],
	])('keeps Pro for exactly seven days of a %s outage', async (_, startOutage) => {
		startOutage();
		nowMs += GRACE_PERIOD_MS;
		await checkEntitlement(runtime);
		expect(currentTier(runtime)).toBe('pro');

		nowMs += 1;
		expect(currentTier(runtime)).toBe('free');
	});

	test('is downgraded when the store reports no subscription', async () => {
		store.getAvailableItems.mockResolvedValue([]);

		expect(await checkEntitlement(runtime)).toBe('free');
	});
});
