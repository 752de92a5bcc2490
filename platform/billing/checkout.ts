import {
	type Purchase,
	purchaseErrorListener,
	purchaseUpdatedListener,
	requestPurchase,
	type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Platform } from 'react-native';
import { fetchOffers } from './plans';
import { currentPurchase } from './purchases';

const orderFor = async (sku: string): Promise<RequestSubscriptionPropsByPlatforms> => {
	if (Platform.OS === 'ios') return { apple: { sku } };

	const [offers, held] = await Promise.all([fetchOffers(), currentPurchase()]);
	const offerToken = offers.find(({ plan }) => plan.id === sku)?.offerToken;
	if (!offerToken) throw new Error('The store does not sell this plan.');
	const order = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
	if (!held || held.productId === sku) return { google: order };

	// Unless it is told to replace the other plan, Google bills both.
	return {
		google: {
			...order,
			purchaseToken: held.purchaseToken,
			subscriptionProductReplacementParams: { oldProductId: held.productId, replacementMode: 'with-time-proration' },
		},
	};
};

/** Shows the store's payment sheet. The store answers through the call, through an event or both, and the first counts. */
export const checkOut = async (sku: string): Promise<Purchase> => {
	const request = await orderFor(sku);
	let subscriptions: { remove(): void }[] = [];
	try {
		return await new Promise<Purchase>((resolve, reject) => {
			const take = (purchase: Purchase | null | undefined) => purchase?.productId === sku && resolve(purchase);
			subscriptions = [purchaseUpdatedListener(take), purchaseErrorListener(reject)];
			requestPurchase({ type: 'subs', request }).then((result) => {
				// After a change that waits for the next renewal, Apple answers with the plan that is still running.
				const [purchase] = [result].flat();
				if (purchase) resolve(purchase);
			}, reject);
		});
	} finally {
		for (const subscription of subscriptions) subscription.remove();
	}
};
