import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/app/useRuntime';
import { ENTITLEMENT_KEY } from '@/operations/queries';
import { clockStore } from '@/store/clock';
import { usageStore } from '@/store/usage';
import type { Tier } from '@/types/api';
import type { Entitlement } from '@/types/plan';
import { DRAFT_LIMITS, draftsLeft } from '@/utils/plan/drafts';
import { tierOf } from '@/utils/plan/tier';

interface Plan {
	tier: Tier;
	entitlement: Entitlement | undefined;
	/** "2 of 3 free AI drafts left" */
	draftsText: string;
}

export const usePlan = (): Plan => {
	const { queries } = useRuntime();
	const { now } = useStore(clockStore);
	const entitlement = useSyncExternalStore(
		(onChange) =>
			queries
				.getQueryCache()
				.subscribe(({ type, query }) => type === 'updated' && query.queryKey[0] === ENTITLEMENT_KEY && onChange()),
		() => queries.getQueryData<Entitlement>([ENTITLEMENT_KEY]),
	);
	const tier = tierOf(entitlement, now);
	const left = `${draftsLeft(useStore(usageStore), tier, now)} of ${DRAFT_LIMITS[tier]}`;
	return {
		tier,
		entitlement,
		draftsText: tier === 'free' ? `${left} free AI drafts left` : `${left} AI drafts left this month`,
	};
};
