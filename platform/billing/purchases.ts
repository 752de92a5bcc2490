import {
	currentEntitlementIOS,
	finishTransaction,
	getAvailablePurchases,
	getPendingTransactionsIOS,
	type Purchase,
	type PurchaseIOS,
} from 'expo-iap';
import { Platform } from 'react-native';
import { PRO_PRODUCT_IDS } from '@/types/api';

const SKUS: string[] = Object.values(PRO_PRODUCT_IDS);

/** The token is the receipt: Apple's signed transaction, or Google's purchase token. */
export type PaidPurchase = Purchase & { purchaseToken: string };

export const isPaid = (purchase: Purchase | null | undefined): purchase is PaidPurchase =>
	purchase?.purchaseState === 'purchased' && SKUS.includes(purchase.productId) && Boolean(purchase.purchaseToken);

const newestPaid = (purchases: (Purchase | null | undefined)[]) =>
	purchases.filter(isPaid).sort((a, b) => b.transactionDate - a.transactionDate)[0] ?? null;

export const currentPurchase = async (): Promise<PaidPurchase | null> => {
	const active = newestPaid(await getAvailablePurchases());
	if (active || Platform.OS !== 'ios') return active;
	// That list leaves out a subscriber whose card Apple is still retrying.
	return newestPaid(await Promise.all(SKUS.map((sku) => currentEntitlementIOS(sku))));
};

const finishOne = (purchase: Purchase) => finishTransaction({ purchase, isConsumable: false });

export const finishAppleTransactions = async (which: (unfinished: PurchaseIOS) => boolean): Promise<void> => {
	for (const purchase of (await getPendingTransactionsIOS()).filter(which)) await finishOne(purchase);
};

/** Left unfinished, a purchase is refunded by Google after three days, and sent again by Apple at each launch. */
export const finishVerified = async (verified: Purchase): Promise<void> => {
	if ('isAcknowledgedAndroid' in verified && verified.isAcknowledgedAndroid) return;
	await finishOne(verified);
	// Each of Apple's renewals is a transaction of its own, and the verified one stands for those before it.
	if (Platform.OS === 'ios') await finishAppleTransactions((each) => each.transactionDate < verified.transactionDate);
};
