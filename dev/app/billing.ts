import { add } from 'date-fns/add';
import type { Billing } from '@/services/billing';
import type { StorePlan } from '@/types/plan';
import { type TestPurchase, testReceipt } from '../receipts';
import { createSignal } from './signal';
import { useDevStore } from './store';

const receiptChanged = createSignal();

const subscriptionFor = ({ count, unit }: NonNullable<StorePlan['trial']>): TestPurchase => ({
	// The backend counts drafts by subscription, so no two may share an ID.
	subscriptionId: `test-${Math.random().toString(36).slice(2)}`,
	expiresAt: add(Date.now(), { [`${unit}s`]: count }).getTime(),
});

const reachStore = () => {
	const state = useDevStore.getState();
	if (state.storeDown) throw new Error('The test store is down.');
	return state;
};

const getPlans: Billing['getPlans'] = async () => {
	const { plans, trialEligible } = reachStore();
	return trialEligible ? plans : plans.map((plan) => ({ ...plan, trial: null }));
};

const currentReceipt: Billing['currentReceipt'] = async () => {
	const { subscription } = reachStore();
	return subscription && testReceipt(subscription);
};

/** A store that charges nothing. The dev store holds its plans, its subscription and its switches. */
export const localBilling: Billing = {
	getPlans,
	currentReceipt,
	restore: currentReceipt,
	purchase: async (planId) => {
		const plan = (await getPlans()).find(({ id }) => id === planId);
		const { nextPurchase } = reachStore();
		if (!plan) return { ok: false, reason: 'failed' };
		if (nextPurchase !== 'succeeds') return { ok: false, reason: nextPurchase };
		const subscription = subscriptionFor(plan.trial ?? { count: 1, unit: plan.period });
		useDevStore.setState({ subscription, trialEligible: false });
		return { ok: true, value: testReceipt(subscription) };
	},
	finish: async () => void reachStore(),
	onReceipt: receiptChanged.listen,
	manage: async () => alert('This is a test subscription. Change it in Settings, under Developer.'),
};

const changeSubscription = (subscription: TestPurchase | null) => {
	useDevStore.setState({ subscription });
	receiptChanged.fire();
};

/** A year of Pro, as if it was bought on another phone. */
export const grantTestSubscription = (): void => changeSubscription(subscriptionFor({ count: 1, unit: 'year' }));

/** Leaves a receipt that ran out yesterday. */
export const lapseTestSubscription = (): void => {
	const lapsed = subscriptionFor({ count: -1, unit: 'day' });
	changeSubscription({ ...lapsed, ...useDevStore.getState().subscription, expiresAt: lapsed.expiresAt });
};

/** Leaves no receipt at all. */
export const dropTestSubscription = (): void => changeSubscription(null);
