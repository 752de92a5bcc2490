import type { EntitlementResponse } from './api';

export interface Entitlement extends EntitlementResponse {
	/** When the backend last answered, in milliseconds since 1970. */
	lastVerified: number;
}

export interface Usage {
	lifetimeDrafts: number;
	monthDrafts: number;
	/** `YYYY-MM` in UTC, as the backend counts. */
	monthKey: string;
	reminderDraftsMonth: number;
}

export interface StorePlan {
	id: string;
	period: 'month' | 'year';
	title: string;
	/** The billed amount as the store prints it. */
	price: string;
	/** Null where there is none, or this user cannot have it. */
	trial: { count: number; unit: 'day' | 'week' | 'month' | 'year' } | null;
	/** Small print under the plan. */
	note?: string;
}

export const PAYWALL_REASONS = ['drafts', 'documents', 'logo', 'reminders', 'upgrade'] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];
