import {
	type Purchase,
	purchaseErrorListener,
	purchaseUpdatedListener,
	requestPurchase,
	type RequestSubscriptionAndroidProps,
	type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Platform } from 'react-native';
import { fetchOffers } from './plans';
import { currentPurchase, finishAppleTransactions } from './purchases';

const order = async (request: RequestSubscriptionPropsByPlatforms) =>
	[await requestPurchase({ type: 'subs', request })].flat()[0] ?? null;

// Only the call's own answer counts here: on iOS, error events also come from other calls while the sheet is open.
const checkOutWithApple = async (sku: string) => {
	// A period that ran out unfinished has nothing left to deliver, and StoreKit can hand it back in place of a new sale.
	await finishAppleTransactions(({ expirationDateIOS }) => (expirationDateIOS ?? Infinity) < Date.now());
	return order({ apple: { sku } });
};

const googleOrder = async (sku: string): Promise<RequestSubscriptionAndroidProps> => {
	const [offers, held] = await Promise.all([fetchOffers(), currentPurchase()]);
	const offerToken = offers.find(({ plan }) => plan.id === sku)?.offerToken;
	if (!offerToken) throw new Error('The store does not sell this plan.');
	const wanted = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
	if (!held || held.productId === sku) return wanted;

	// Unless it is told to replace the other plan, Google bills both.
	return {
		...wanted,
		purchaseToken: held.purchaseToken,
		subscriptionProductReplacementParams: { oldProductId: held.productId, replacementMode: 'with-time-proration' },
	};
};

// The call can come back empty, with the outcome in an event.
const checkOutWithGoogle = async (sku: string) => {
	const google = await googleOrder(sku);
	let subscriptions: { remove(): void }[] = [];
	try {
		return await new Promise<Purchase>((resolve, reject) => {
			subscriptions = [
				purchaseUpdatedListener((purchase) => purchase.productId === sku && resolve(purchase)),
				purchaseErrorListener(reject),
			];
			order({ google }).then((purchase) => purchase && resolve(purchase), reject);
		});
	} finally {
		for (const subscription of subscriptions) subscription.remove();
	}
};

/** Shows the store's payment sheet. Rejects with the store's error code when nothing was bought. */
export const checkOut: (sku: string) => Promise<Purchase | null> =
	Platform.OS === 'ios' ? checkOutWithApple : checkOutWithGoogle;
