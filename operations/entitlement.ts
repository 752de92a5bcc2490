import type { PurchaseFailure } from '@/services/billing';
import type { Tier } from '@/types/api';
import type { Outcome } from '@/types/basics';
import type { Entitlement } from '@/types/plan';
import { tierOf } from '@/utils/plan/tier';
import { ENTITLEMENT_KEY } from './queries';
import type { Runtime } from './runtime';

export const currentTier = ({ queries, services }: Runtime): Tier =>
	tierOf(queries.getQueryData<Entitlement>([ENTITLEMENT_KEY]), services.device.now().getTime());

/**
 * Asks the store for a receipt and the backend what it is worth. Null when either gave no answer: that is never taken
 * for Free, and the last verified tier stands.
 */
const verify = async (runtime: Runtime, readReceipt: () => Promise<string | null>): Promise<Tier | null> => {
	const { api, billing, device } = runtime.services;
	const queryFn = async (): Promise<Entitlement> => {
		if (!(await device.isOnline())) throw new Error('offline');
		const receipt = await readReceipt();
		if (!receipt) return { tier: 'free', expiresAt: null, lastVerified: device.now().getTime() };

		const answer = await api.entitlement(receipt);
		if (!answer.ok) throw new Error(answer.reason);
		// If the store misses this it delivers the purchase again, and the next check finishes it.
		if (answer.value.tier === 'pro') await billing.finish(receipt).catch(() => undefined);
		return { ...answer.value, lastVerified: device.now().getTime() };
	};

	// A check that is under way may have read its receipt before the purchase, so this one waits and then asks anew.
	const queryKey = [ENTITLEMENT_KEY];
	const check = (): Promise<Entitlement | null> =>
		runtime.queries.fetchQuery({ queryKey, queryFn, staleTime: 0 }).catch(() => null);
	while (runtime.queries.isFetching({ queryKey })) await check();
	return (await check())?.tier ?? null;
};

export const checkEntitlement = (runtime: Runtime): Promise<Tier | null> =>
	verify(runtime, () => runtime.services.billing.currentReceipt());

export const restorePurchases = (runtime: Runtime): Promise<Tier | null> =>
	verify(runtime, () => runtime.services.billing.restore());

export type UpgradeFailure = PurchaseFailure | 'unverified';

export const buyPlan = async (runtime: Runtime, planId: string): Promise<Outcome<null, UpgradeFailure>> => {
	const bought = await runtime.services.billing
		.purchase(planId)
		.catch(() => ({ ok: false, reason: 'failed' }) as const);
	if (!bought.ok) return bought;
	const tier = await verify(runtime, async () => bought.value);
	return tier === 'pro' ? { ok: true, value: null } : { ok: false, reason: 'unverified' };
};
