import type { DraftUsage, Tier } from '@/types/api';
import type { Usage } from '@/types/plan';
import { PLAN_LIMITS } from './limits';
import { monthKeyOf } from './month';

export const NO_USAGE: Usage = { lifetimeDrafts: 0, monthDrafts: 0, monthKey: '', reminderDraftsMonth: 0 };

export const DRAFT_LIMITS: Record<Tier, number> = { free: PLAN_LIMITS.freeDrafts, pro: PLAN_LIMITS.proDraftsPerMonth };

/** The monthly counts start again when the month changes. */
const inMonthOf = (usage: Usage, instant: number): Usage => {
	const monthKey = monthKeyOf(instant);
	return usage.monthKey === monthKey ? usage : { ...NO_USAGE, lifetimeDrafts: usage.lifetimeDrafts, monthKey };
};

export const draftsLeft = (usage: Usage, tier: Tier, now: number): number =>
	Math.max(0, DRAFT_LIMITS[tier] - (tier === 'free' ? usage.lifetimeDrafts : inMonthOf(usage, now).monthDrafts));

/** Follows the backend, which knows the month and what other phones on the subscription have used. */
export const afterDraft = (usage: Usage, { used, resetsAt }: DraftUsage): Usage =>
	resetsAt === null
		? { ...usage, lifetimeDrafts: Math.max(usage.lifetimeDrafts + 1, used) }
		: { ...inMonthOf(usage, Date.parse(resetsAt) - 1), monthDrafts: used };

export const afterQuotaSpent = (usage: Usage, tier: Tier, now: number): Usage =>
	tier === 'free'
		? { ...usage, lifetimeDrafts: DRAFT_LIMITS.free }
		: { ...inMonthOf(usage, now), monthDrafts: DRAFT_LIMITS.pro };

export const afterReminder = (usage: Usage, now: number): Usage => {
	const current = inMonthOf(usage, now);
	return { ...current, reminderDraftsMonth: current.reminderDraftsMonth + 1 };
};
