import type { Tier } from '@/types/api';
import type { Entitlement } from '@/types/plan';

const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * The last verified tier holds for seven days of failed checks, even past its expiry, since the subscription may have
 * renewed meanwhile. Turning the clock back does not stretch that.
 */
export const tierOf = (entitlement: Entitlement | undefined, now: number): Tier =>
	entitlement && Math.abs(now - entitlement.lastVerified) <= GRACE_MS ? entitlement.tier : 'free';
