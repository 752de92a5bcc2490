import { PLAN_LIMITS } from '@/utils/plan/limits';
import { monthKeyOf } from '@/utils/plan/month';
import { hashOf } from '../hash';
import type { Allowance, Policy } from '../parts';

export type Use = 'draft' | 'transcription' | 'reminder';

interface Caller {
	address: string;
	installId: string;
	/** Null on Free. */
	subscription: string | null;
}

/** All are a month's worth, but for Free's drafts, which are for life. */
const LIMITS: Record<Use, { free: number; pro: number }> = {
	draft: { free: PLAN_LIMITS.freeDrafts, pro: PLAN_LIMITS.proDraftsPerMonth },
	transcription: { free: 30, pro: 500 },
	reminder: { free: 0, pro: 200 },
};

const PRO_CALLS_PER_DAY = 1000;

/** What the plan allows. Pro counts by subscription, so a reinstall or a shared receipt gains nothing. */
export const planAllowance = (policy: Policy, { installId, subscription }: Caller, use: Use, now: Date): Allowance => {
	const limit = LIMITS[use][subscription ? 'pro' : 'free'];
	if (use === 'draft' && !subscription) return { key: hashOf(policy, use, installId), limit, resetsAt: null };
	return {
		key: hashOf(policy, use, subscription ?? installId, monthKeyOf(now.getTime())),
		limit,
		resetsAt: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)),
	};
};

/** What bounds a day's bill. Free and Pro share none of these, so made-up installs cannot shut out a subscriber. */
export const dailyCeilings = (policy: Policy, { address, subscription }: Caller, now: Date): Allowance[] => {
	const resetsAt = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + 1));
	const ceiling = (holder: string, limit: number | null): Allowance[] =>
		limit === null ? [] : [{ key: hashOf(policy, 'day', holder, resetsAt.toISOString()), limit, resetsAt }];

	return subscription
		? ceiling(subscription, PRO_CALLS_PER_DAY)
		: [...ceiling(address, policy.freeCallsPerAddressPerDay), ...ceiling('everyone', policy.freeCallsPerDay)];
};
