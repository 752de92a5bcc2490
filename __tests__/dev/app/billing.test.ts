import { dropTestSubscription, grantTestSubscription, lapseTestSubscription, localBilling } from '@/dev/app/billing';
import { useDevStore } from '@/dev/app/store';
import { readTestReceipt } from '@/dev/receipts';
import { PRO_PRODUCT_IDS } from '@/types/api';

const daysLeft = (receipt) => Math.round((readTestReceipt(receipt).expiresAt - Date.now()) / 86_400_000);
const trials = async () => (await localBilling.getPlans()).map(({ trial }) => trial);

beforeEach(() => void useDevStore.setState(useDevStore.getInitialState()));

test('every plan says that it is a test', async () => {
	expect((await localBilling.getPlans()).map(({ note }) => note)).toEqual(Array(2).fill('Test purchase, no charge'));
});

test('the yearly plan has a seven-day trial, once', async () => {
	expect(await trials()).toEqual([null, { count: 7, unit: 'day' }]);
	const { value } = await localBilling.purchase(PRO_PRODUCT_IDS.year);
	expect(daysLeft(value)).toBe(7);
	expect(await localBilling.restore()).toBe(value);
	expect(await trials()).toEqual([null, null]);
	expect(daysLeft((await localBilling.purchase(PRO_PRODUCT_IDS.year)).value)).toBeGreaterThanOrEqual(365);
});

test.each(['cancelled', 'pending', 'failed'])('a %s purchase leaves no receipt', async (nextPurchase) => {
	useDevStore.setState({ nextPurchase });
	expect(await localBilling.purchase(PRO_PRODUCT_IDS.month)).toEqual({ ok: false, reason: nextPurchase });
	expect(await localBilling.currentReceipt()).toBeNull();
});

test.each(['getPlans', 'purchase', 'restore', 'currentReceipt'])('%s rejects while the store is down', async (call) => {
	useDevStore.setState({ storeDown: true });
	await expect(localBilling[call](PRO_PRODUCT_IDS.month)).rejects.toThrow('down');
});

test('granting, lapsing and dropping each change the receipt and say so', async () => {
	const listener = jest.fn();
	localBilling.onReceipt(listener);
	grantTestSubscription();
	const granted = await localBilling.currentReceipt();
	expect(daysLeft(granted)).toBeGreaterThanOrEqual(365);

	lapseTestSubscription();
	const lapsed = await localBilling.currentReceipt();
	expect(daysLeft(lapsed)).toBe(-1);
	expect(readTestReceipt(lapsed).subscriptionId).toBe(readTestReceipt(granted).subscriptionId);

	dropTestSubscription();
	expect(await localBilling.currentReceipt()).toBeNull();
	expect(listener).toHaveBeenCalledTimes(3);
});
