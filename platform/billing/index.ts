import Constants from 'expo-constants';
import {
	deepLinkToSubscriptions,
	ErrorCode,
	initConnection,
	purchaseUpdatedListener,
	restorePurchases,
} from 'expo-iap';
import type { Billing, PurchaseFailure } from '@/services/billing';
import { PRO_PRODUCT_IDS } from '@/types/api';
import { onceSuccessful } from '../promises';
import { checkOut } from './checkout';
import { fetchOffers } from './plans';
import { currentPurchase, finishVerified, isPaid, type PaidPurchase } from './purchases';

const FAILURES: Partial<Record<ErrorCode, PurchaseFailure>> = {
	[ErrorCode.UserCancelled]: 'cancelled',
	[ErrorCode.DeferredPayment]: 'pending',
	[ErrorCode.Pending]: 'pending',
};

const codeOf = (error: unknown) => (error as { code?: ErrorCode }).code ?? ErrorCode.Unknown;

const buy = (planId: string) =>
	checkOut(planId).catch((error: unknown) => {
		if (codeOf(error) === ErrorCode.AlreadyOwned) return currentPurchase();
		throw error;
	});

export const createStoreBilling = (): Billing => {
	const listeners = new Set<() => void>();
	/** The purchases behind the receipts given out, which `finish` needs. */
	const givenOut = new Map<string, PaidPurchase>();
	let planAtCheckout: string | null = null;

	// Before connecting, since that is when the store sends what it could not deliver earlier.
	purchaseUpdatedListener((purchase) => {
		if (isPaid(purchase) && purchase.productId !== planAtCheckout) listeners.forEach((listener) => listener());
	});

	const connect = onceSuccessful(async () => {
		if (!(await initConnection())) throw new Error('The store is not available.');
	});

	const receiptOf = (purchase: PaidPurchase) => {
		givenOut.set(purchase.purchaseToken, purchase);
		return purchase.purchaseToken;
	};

	const currentReceipt = async () => {
		await connect();
		const purchase = await currentPurchase();
		return purchase && receiptOf(purchase);
	};

	return {
		currentReceipt,

		getPlans: async () => {
			await connect();
			return (await fetchOffers()).map(({ plan }) => plan);
		},

		purchase: async (planId) => {
			await connect();
			planAtCheckout = planId;
			try {
				const purchase = await buy(planId);
				if (purchase?.purchaseState === 'pending') return { ok: false, reason: 'pending' };
				return isPaid(purchase) ? { ok: true, value: receiptOf(purchase) } : { ok: false, reason: 'failed' };
			} catch (error) {
				return { ok: false, reason: FAILURES[codeOf(error)] ?? 'failed' };
			} finally {
				planAtCheckout = null;
			}
		},

		restore: async () => {
			await connect();
			await restorePurchases().catch((error: unknown) => {
				// Backing out of Apple's sign-in leaves what the phone already knows.
				if (codeOf(error) !== ErrorCode.UserCancelled) throw error;
			});
			return currentReceipt();
		},

		finish: async (receipt) => {
			const purchase = givenOut.get(receipt);
			if (purchase) await finishVerified(purchase);
			givenOut.delete(receipt);
		},

		onReceipt: (listener) => {
			listeners.add(listener);
			// If the store is down now, the next call connects.
			connect().catch(() => {});
			return () => listeners.delete(listener);
		},

		manage: async () => {
			await connect();
			await deepLinkToSubscriptions({
				packageNameAndroid: Constants.expoConfig?.android?.package,
				skuAndroid: (await currentPurchase())?.productId ?? PRO_PRODUCT_IDS.year,
			});
		},
	};
};
