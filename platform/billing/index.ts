import Constants from 'expo-constants';
import { deepLinkToSubscriptions, ErrorCode, purchaseUpdatedListener, restorePurchases } from 'expo-iap';
import type { Billing, PurchaseFailure } from '@/services/billing';
import { PRO_PRODUCT_IDS } from '@/types/api';
import { checkOut } from './checkout';
import { createStoreConnection } from './connection';
import { fetchOffers } from './plans';
import { currentPurchase, finishVerified, isPaid, type PaidPurchase } from './purchases';

const FAILURES: Partial<Record<ErrorCode, PurchaseFailure>> = {
	[ErrorCode.UserCancelled]: 'cancelled',
	[ErrorCode.DeferredPayment]: 'pending',
	[ErrorCode.Pending]: 'pending',
};

const getErrorCode = (error: unknown) => (error as { code?: ErrorCode }).code ?? ErrorCode.Unknown;

const purchasePlan = (planId: string) =>
	checkOut(planId).catch((error: unknown) => {
		if (getErrorCode(error) === ErrorCode.AlreadyOwned) return currentPurchase();
		throw error;
	});

const syncPurchases = () =>
	restorePurchases().catch((error: unknown) => {
		// If the user cancels Apple's sign-in prompt, the locally cached transactions are still valid.
		if (getErrorCode(error) !== ErrorCode.UserCancelled) throw error;
	});

export const createStoreBilling = (): Billing => {
	const connection = createStoreConnection();
	const listeners = new Set<() => void>();
	/** `finish` receives a receipt, but `finishTransaction` requires the whole purchase. */
	const purchasesByReceipt = new Map<string, PaidPurchase>();
	let checkoutPlanId: string | null = null;

	// Registered before connecting, because the store emits undelivered purchases as the connection opens.
	purchaseUpdatedListener((purchase) => {
		if (isPaid(purchase) && purchase.productId !== checkoutPlanId) listeners.forEach((listener) => listener());
	});

	/** Stores `purchase` for `finish` and returns its receipt. */
	const trackPurchase = (purchase: PaidPurchase) => {
		purchasesByReceipt.set(purchase.purchaseToken, purchase);
		return purchase.purchaseToken;
	};

	const getCurrentReceipt = async () => {
		const purchase = await connection.run(currentPurchase);
		return purchase && trackPurchase(purchase);
	};

	return {
		currentReceipt: getCurrentReceipt,

		getPlans: async () => (await connection.run(fetchOffers)).map(({ plan }) => plan),

		purchase: async (planId) => {
			checkoutPlanId = planId;
			try {
				const purchase = await connection.run(() => purchasePlan(planId));
				if (purchase?.purchaseState === 'pending') return { ok: false, reason: 'pending' };
				return isPaid(purchase) ? { ok: true, value: trackPurchase(purchase) } : { ok: false, reason: 'failed' };
			} catch (error) {
				return { ok: false, reason: FAILURES[getErrorCode(error)] ?? 'failed' };
			} finally {
				checkoutPlanId = null;
			}
		},

		restore: async () => {
			await connection.run(syncPurchases);
			return getCurrentReceipt();
		},

		finish: async (receipt) => {
			const purchase = purchasesByReceipt.get(receipt);
			if (purchase) await connection.run(() => finishVerified(purchase));
			purchasesByReceipt.delete(receipt);
		},

		onReceipt: (listener) => {
			listeners.add(listener);
			// If this attempt fails, the next operation opens the connection.
			connection.open().catch(() => {});
			return () => listeners.delete(listener);
		},

		manage: async () => {
			const purchase = await connection.run(currentPurchase);
			await deepLinkToSubscriptions({
				packageNameAndroid: Constants.expoConfig?.android?.package,
				skuAndroid: purchase?.productId ?? PRO_PRODUCT_IDS.year,
			});
		},
	};
};
