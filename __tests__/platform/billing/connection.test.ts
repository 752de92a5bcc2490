import { createStoreBilling } from '@/platform/billing';
import { resetStore, store, storeError } from '../fakes/appStore';

beforeEach(resetStore);

test('concurrent operations share one connection', async () => {
	const billing = createStoreBilling();
	await Promise.all([billing.currentReceipt(), billing.getPlans()]);

	expect(store.initConnection).toHaveBeenCalledTimes(1);
});

test('reconnects after the billing service disconnects', async () => {
	const billing = createStoreBilling();
	await billing.currentReceipt();
	store.getAvailableItems.mockRejectedValue(storeError('service-error'));
	store.initConnection.mockImplementation(async () => {
		store.getAvailableItems.mockResolvedValue([]);
		return true;
	});

	await expect(billing.currentReceipt()).rejects.toThrow('service-error');
	expect(await billing.currentReceipt()).toBeNull();
});
