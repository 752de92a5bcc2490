import { QUOTA_SPENT, type DraftUsage } from '@/types/api';
import { fail, succeed, type FailureCode, type Result } from '../failures';
import type { Call } from '../http/context';
import { whyStopped } from '../http/deadline';
import type { Allowance, BackendParts, Meter } from '../parts';
import { subscriptionOf } from '../receipts/subscriptions';
import { dailyCeilings, planAllowance, type Use } from './allowances';

/** A lease outlasts the deadline by this share, so that only an instance that died leaves one to run out. */
const LEASE_PER_DEADLINE = 1.2;

/** The provider did no work for these, and so bills none. */
const UNBILLED: FailureCode[] = ['upstream_failed', 'upstream_busy'];

/** An empty, abandoned or babbled answer costs the user nothing but is still billed, so the ceilings do count it. */
const underCeilings = async <Answer>(
	meter: Meter,
	ceilings: Allowance[],
	work: () => Promise<Result<Answer>>,
): Promise<Result<Answer>> => {
	const spent: Allowance[] = [];
	for (const ceiling of ceilings) {
		if (!(await meter.spend(ceiling))) break;
		spent.push(ceiling);
	}
	const result = spent.length === ceilings.length ? await work() : null;
	if (!result || (!result.ok && UNBILLED.includes(result.reason))) {
		await Promise.all(spent.map((ceiling) => meter.refund(ceiling)));
	}
	return result ?? fail('daily_ceiling');
};

/** Runs `work` within the caller's quota. Usage is counted only for a non-empty result on a request that was not aborted. */
export const runMetered = async <Answer extends { length: number }>(
	parts: BackendParts,
	call: Call,
	use: Use,
	work: (signal: AbortSignal) => Promise<Result<Answer>>,
): Promise<Result<{ answer: Answer; usage: DraftUsage }>> => {
	const { policy, records } = parts;
	const { address, installId, signal } = call.var;
	const subscription = await subscriptionOf(parts, call.req.header('X-Receipt'));
	if (!subscription.ok) return subscription;

	const now = new Date(Date.now());
	const caller = { address, installId, subscription: subscription.value };
	const allowance = planAllowance(policy, caller, use, now);
	if (allowance.limit === 0) return fail('pro_only');
	const leaseMs = policy.deadlineMs * LEASE_PER_DEADLINE;
	const lease = await records.meter.reserve(allowance, leaseMs);
	if (!lease) {
		// Leased quota is released if its request fails. Retry-After tells the app not to record it as spent.
		const isBlockedByLeases = (await records.meter.getUsedCount(allowance)) < allowance.limit;
		if (isBlockedByLeases) call.header('Retry-After', String(Math.ceil(leaseMs / 1000)));
		return fail(use === 'draft' ? QUOTA_SPENT : 'monthly_cap');
	}

	const result = await underCeilings(records.meter, dailyCeilings(policy, caller, now), () => work(signal)).catch(
		async (error: unknown) => {
			await lease.giveBack();
			throw error;
		},
	);
	if (!result.ok) {
		await lease.giveBack();
		return result;
	}

	const isCounted = result.value.length > 0;
	const used = await (isCounted ? lease.keep() : lease.giveBack());
	if (used === null) return fail('upstream_timeout', 'lease expired');
	if (isCounted && signal.aborted) {
		await records.meter.refund(allowance);
		return whyStopped(signal);
	}
	const usage = { used, limit: allowance.limit, resetsAt: allowance.resetsAt?.toISOString() ?? null };
	return succeed({ answer: result.value, usage });
};
