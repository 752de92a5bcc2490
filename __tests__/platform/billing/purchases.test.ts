import { Linking } from 'react-native';
import { createStoreBilling } from '@/platform/billing';
import {
	finishedReceipts,
	MONTHLY,
	purchaseOf,
	resetStore,
	sheetEndsWith,
	store,
	storeError,
	storeEvents,
	YEARLY,
} from '../fakes/appStore';
import { androidTest, iosTest, isIos } from '../fakes/os';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.sayso.estimates' } } }));

let billing;
beforeEach(() => {
	resetStore();
	billing = createStoreBilling();
});

describe('buying', () => {
	test('buys the offer that was shown, and finishes it only when told to, once', async () => {
		sheetEndsWith(purchaseOf('1', YEARLY));
		expect(await billing.purchase(YEARLY)).toEqual({ ok: true, value: 'receipt-1' });
		expect(store.requestPurchase.mock.calls[0][0]).toMatchObject(
			isIos
				? { request: { apple: { sku: YEARLY } } }
				: { subscriptionOffers: [{ sku: YEARLY, offerToken: 'year-trial' }] },
		);
		expect(finishedReceipts()).toEqual([]);

		await billing.finish('receipt-1');
		await billing.finish('receipt-1');
		expect(finishedReceipts()).toEqual(['receipt-1']);
	});

	test('can finish later when finishing fails', async () => {
		sheetEndsWith(purchaseOf('1', YEARLY));
		await billing.purchase(YEARLY);
		(isIos ? store.finishTransaction : store.acknowledgePurchaseAndroid).mockRejectedValueOnce(
			storeError('network-error'),
		);
		await expect(billing.finish('receipt-1')).rejects.toThrow();
		await billing.finish('receipt-1');
		expect(finishedReceipts()).toHaveLength(2);
	});

	test.each([
		['user-cancelled', 'cancelled'],
		['deferred-payment', 'pending'],
		['network-error', 'failed'],
	])('%s is %s', async (code, reason) => {
		sheetEndsWith(storeError(code));
		expect(await billing.purchase(MONTHLY)).toEqual({ ok: false, reason });
		expect(storeEvents.count('purchase-error')).toBe(0);
	});

	test('a pending purchase gives nothing until the store reports it paid', async () => {
		const listener = jest.fn();
		billing.onReceipt(listener);
		const pending = purchaseOf('1', MONTHLY, { purchaseState: 'pending' });
		sheetEndsWith(pending);
		expect(await billing.purchase(MONTHLY)).toEqual({ ok: false, reason: 'pending' });
		store.getAvailableItems.mockResolvedValue([pending]);
		expect(await billing.currentReceipt()).toBeNull();
		expect(listener).not.toHaveBeenCalled();

		storeEvents.emit('purchase-updated', purchaseOf('approved', MONTHLY));
		expect(listener).toHaveBeenCalledTimes(1);
	});

	test('a plan that is already owned gives its receipt', async () => {
		store.getAvailableItems.mockResolvedValue([purchaseOf('old', MONTHLY)]);
		sheetEndsWith(storeError('already-owned'));
		expect(await billing.purchase(MONTHLY)).toEqual({ ok: true, value: 'receipt-old' });
	});

	androidTest('a change of plan replaces the old one', async () => {
		store.getAvailableItems.mockResolvedValue([purchaseOf('old', MONTHLY)]);
		sheetEndsWith(purchaseOf('new', YEARLY));
		await billing.purchase(YEARLY);
		expect(store.requestPurchase.mock.calls[0][0]).toMatchObject({
			purchaseToken: 'receipt-old',
			subscriptionProductReplacementParams: { oldProductId: MONTHLY },
		});
	});

	iosTest("another call's error does not end a purchase", async () => {
		store.requestPurchase.mockImplementation(async () => {
			storeEvents.emit('purchase-error', storeError('sku-not-found'));
			return purchaseOf('1', YEARLY);
		});
		expect(await billing.purchase(YEARLY)).toEqual({ ok: true, value: 'receipt-1' });
	});

	iosTest('periods that ran out are cleared first, and a running one is left to be verified', async () => {
		store.getPendingTransactionsIOS.mockResolvedValue([
			purchaseOf('lapsed', MONTHLY, { expirationDateIOS: Date.now() - 60_000 }),
			purchaseOf('running', MONTHLY, { expirationDateIOS: Date.now() + 60_000 }),
		]);
		sheetEndsWith(purchaseOf('1', YEARLY));
		await billing.purchase(YEARLY);
		expect(finishedReceipts()).toEqual(['receipt-lapsed']);
	});
});

describe('at launch', () => {
	test('no subscription is null, and an outage is an error', async () => {
		expect(await billing.currentReceipt()).toBeNull();
		store.getAvailableItems.mockRejectedValue(storeError('service-error'));
		await expect(billing.currentReceipt()).rejects.toThrow();
	});

	test('the newest Pro purchase is found, and can be finished', async () => {
		store.getAvailableItems.mockResolvedValue([
			purchaseOf('old', MONTHLY),
			purchaseOf('new', YEARLY, { transactionDate: 2000 }),
			purchaseOf('other', 'something_else', { transactionDate: 3000 }),
		]);
		await billing.finish(await billing.currentReceipt());
		expect(finishedReceipts()).toEqual(['receipt-new']);
	});

	test('what the store sends as it connects is reported, until the listener leaves', () => {
		const renew = () => storeEvents.emit('purchase-updated', purchaseOf(`${Math.random()}`, MONTHLY));
		store.initConnection.mockImplementation(async () => renew() ?? true);
		const listener = jest.fn();
		billing.onReceipt(listener)();
		renew();
		expect(listener).toHaveBeenCalledTimes(1);
	});

	iosTest('a subscriber in the grace period has a receipt', async () => {
		store.currentEntitlementIOS.mockImplementation(async (sku) => (sku === YEARLY ? purchaseOf('grace', sku) : null));
		expect(await billing.currentReceipt()).toBe('receipt-grace');
	});

	iosTest('a verified renewal finishes those before it, and none after it', async () => {
		const [before, verified, after] = [1, 2, 3].map((n) => purchaseOf(`${n}`, MONTHLY, { transactionDate: n }));
		store.getAvailableItems.mockResolvedValue([verified]);
		store.getPendingTransactionsIOS.mockResolvedValue([before, after]);
		await billing.finish(await billing.currentReceipt());
		expect(finishedReceipts().sort()).toEqual(['receipt-1', 'receipt-2']);
	});

	androidTest('an acknowledged purchase is not acknowledged again', async () => {
		store.getAvailableItems.mockResolvedValue([purchaseOf('1', MONTHLY, { isAcknowledgedAndroid: true })]);
		await billing.finish(await billing.currentReceipt());
		expect(finishedReceipts()).toEqual([]);
	});
});

describe('restoring and managing', () => {
	test('restoring gives the receipt', async () => {
		store.getAvailableItems.mockResolvedValue([purchaseOf('1', YEARLY)]);
		expect(await billing.restore()).toBe('receipt-1');
		expect(store.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
	});

	iosTest('backing out of the sign-in is no error, but an outage is', async () => {
		store.syncIOS.mockRejectedValueOnce(storeError('user-cancelled')).mockRejectedValue(storeError('sync-error'));
		expect(await billing.restore()).toBeNull();
		await expect(billing.restore()).rejects.toThrow();
	});

	iosTest("managing opens Apple's subscriptions", async () => {
		await billing.manage();
		expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
	});

	androidTest('managing opens the plan that is held', async () => {
		store.getAvailableItems.mockResolvedValue([purchaseOf('1', MONTHLY)]);
		await billing.manage();
		expect(store.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
			skuAndroid: MONTHLY,
			packageNameAndroid: 'app.sayso.estimates',
		});
	});
});
