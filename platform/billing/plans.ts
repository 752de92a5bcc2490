import {
	fetchProducts,
	isEligibleForIntroOfferIOS,
	type PricingPhaseAndroid,
	type ProductSubscriptionAndroid,
	type ProductSubscriptionIOS,
	type SubscriptionOffer,
} from 'expo-iap';
import { PRO_PRODUCT_IDS } from '@/types/api';
import type { StorePlan } from '@/types/plan';

/** Google Play sells an offer, not a product, so the one shown must be the one bought. */
interface Offer {
	plan: StorePlan;
	offerToken?: string | null;
}

type Terms = Pick<StorePlan, 'title' | 'price' | 'trial'> & Pick<Offer, 'offerToken'>;

const appleTrial = async (product: ProductSubscriptionIOS): Promise<StorePlan['trial']> => {
	const offer = product.subscriptionOffers?.find(
		({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
	);
	if (!offer?.period || offer.period.unit === 'unknown' || !product.subscriptionGroupIdIOS) return null;
	// Apple lists the offer for everyone, also for those who have had it.
	if (!(await isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS))) return null;
	return { count: offer.period.value * (offer.periodCount ?? 1), unit: offer.period.unit };
};

const appleTerms = async (product: ProductSubscriptionIOS): Promise<Terms> => ({
	title: product.displayNameIOS,
	price: product.displayPrice,
	trial: await appleTrial(product),
});

const phasesOf = (offer?: SubscriptionOffer) => offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
const isFree = (phase: PricingPhaseAndroid) => Number(phase.priceAmountMicros) === 0;

/** Reads an ISO 8601 period such as `P1W`, `P1M` or `P4W2D`. */
const googleTrial = ({ billingPeriod, billingCycleCount }: PricingPhaseAndroid): StorePlan['trial'] => {
	const count = (letter: string) =>
		Number(new RegExp(`(\\d+)${letter}`).exec(billingPeriod)?.[1] ?? 0) * Math.max(1, billingCycleCount);
	if (count('D')) return { count: count('W') * 7 + count('D'), unit: 'day' };
	if (count('W')) return { count: count('W'), unit: 'week' };
	return { count: count('Y') * 12 + count('M'), unit: 'month' };
};

// Google lists only the offers that this user can have. The paywall can state two kinds: a trial, and the base plan.
const googleTerms = ({ nameAndroid, subscriptionOffers: offers }: ProductSubscriptionAndroid): Terms | null => {
	const offer =
		offers.find((each) => phasesOf(each).length === 2 && phasesOf(each).some(isFree)) ??
		offers.find((each) => phasesOf(each).length === 1);
	const recurring = phasesOf(offer).at(-1);
	if (!offer || !recurring) return null;
	const free = phasesOf(offer).find(isFree);
	return {
		title: nameAndroid,
		price: recurring.formattedPrice,
		trial: free ? googleTrial(free) : null,
		offerToken: offer.offerTokenAndroid,
	};
};

/** The plans that the store sells to this user, monthly first. */
export const fetchOffers = async (): Promise<Offer[]> => {
	const products = await fetchProducts({ skus: Object.values(PRO_PRODUCT_IDS), type: 'subs' });
	const offers: Offer[] = [];
	for (const period of ['month', 'year'] as const) {
		const product = products?.find(({ id }) => id === PRO_PRODUCT_IDS[period]);
		if (product?.type !== 'subs') continue;
		const terms = product.platform === 'ios' ? await appleTerms(product) : googleTerms(product);
		if (!terms) continue;
		const { offerToken, ...shown } = terms;
		offers.push({ plan: { id: product.id, period, ...shown }, offerToken });
	}
	return offers;
};
