import { PRO_PRODUCT_IDS } from '@/types/api';
import { createEmitter } from './emitter';
import { isIos } from './os';

export const { month: MONTHLY, year: YEARLY } = PRO_PRODUCT_IDS;

export const storeEvents = createEmitter();

export const appleProduct = (id, displayPrice, subscriptionOffers = []) => ({
	id,
	platform: 'ios',
	type: 'subs',
	displayNameIOS: id === YEARLY ? 'Pro Yearly' : 'Pro Monthly',
	displayPrice,
	subscriptionGroupIdIOS: 'pro',
	subscriptionOffers,
});

export const appleOffer = (paymentMode, type = 'introductory') => ({
	type,
	paymentMode,
	period: { unit: 'week', value: 1 },
	periodCount: 1,
});

export const googleProduct = (id, subscriptionOffers) => ({
	id,
	platform: 'android',
	type: 'subs',
	nameAndroid: id === YEARLY ? 'Pro Yearly' : 'Pro Monthly',
	displayPrice: 'Free',
	subscriptionOffers,
});

/** Each phase is `[period, euros]`. */
export const googleOffer = (offerTokenAndroid, ...phases) => ({
	offerTokenAndroid,
	pricingPhasesAndroid: {
		pricingPhaseList: phases.map(([billingPeriod, euros], index) => ({
			billingPeriod,
			billingCycleCount: index === phases.length - 1 ? 0 : 1,
			formattedPrice: euros ? `${euros} €` : 'Free',
			priceAmountMicros: String(euros * 1e6),
		})),
	},
});

const PRODUCTS = isIos
	? [appleProduct(YEARLY, '99 €', [appleOffer('free-trial')]), appleProduct(MONTHLY, '15 €')]
	: [
			googleProduct(YEARLY, [
				googleOffer('year-base', ['P1Y', 99]),
				googleOffer('year-trial', ['P1W', 0], ['P1Y', 99]),
			]),
			googleProduct(MONTHLY, [googleOffer('month-base', ['P1M', 15])]),
		];

export const purchaseOf = (id, productId, details = {}) => ({
	id,
	transactionId: id,
	productId,
	purchaseToken: `receipt-${id}`,
	purchaseState: 'purchased',
	store: isIos ? 'apple' : 'google',
	transactionDate: 1000,
	quantity: 1,
	isAutoRenewing: true,
	...details,
});

const ANSWERS = {
	initConnection: true,
	fetchProducts: PRODUCTS,
	isEligibleForIntroOfferIOS: true,
	getAvailableItems: [],
	currentEntitlementIOS: null,
	getPendingTransactionsIOS: [],
	requestPurchase: [],
	syncIOS: true,
	finishTransaction: true,
	acknowledgePurchaseAndroid: true,
	deepLinkToSubscriptionsAndroid: undefined,
};

/** expo-iap's native half. Its JavaScript half is the real one. */
export const store = Object.fromEntries(Object.keys(ANSWERS).map((name) => [name, jest.fn()]));

globalThis.expo.modules.ExpoIap = {
	...Object.fromEntries(Object.entries(store).map(([name, call]) => [name, (...args) => call(...args)])),
	addListener: storeEvents.addListener,
};

export const resetStore = () => {
	storeEvents.reset();
	for (const [name, answer] of Object.entries(ANSWERS)) store[name].mockReset().mockResolvedValue(answer);
};

export const storeError = (code) => Object.assign(new Error(code), { code });

/** Apple answers the call and sends an event. Google may only send the event. */
export const sheetEndsWith = (outcome) =>
	store.requestPurchase.mockImplementation(async () => {
		const failed = outcome instanceof Error;
		storeEvents.emit(failed ? 'purchase-error' : 'purchase-updated', outcome);
		if (!isIos) return [];
		if (failed) throw outcome;
		return outcome;
	});

export const finishedReceipts = () => [
	...store.finishTransaction.mock.calls.map(([purchase]) => purchase.purchaseToken),
	...store.acknowledgePurchaseAndroid.mock.calls.flat(),
];
