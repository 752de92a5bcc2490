import { lt } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { OUTAGE_GRACE_MS } from '../receipts/subscriptions';
import { counters, rateLimits, receipts } from './schema';

export const SWEEP_EVERY_MS = 60 * 60 * 1000;

/** Deletes what no request can need again. A counter stays past its end, for a request that began just before it. */
export const sweep = async (db: NodePgDatabase, now: number): Promise<void> => {
	await db.delete(counters).where(lt(counters.expiresAt, new Date(now - SWEEP_EVERY_MS).toISOString()));
	await db.delete(receipts).where(lt(receipts.expiresAt, new Date(now - OUTAGE_GRACE_MS)));
	await db.delete(rateLimits).where(lt(rateLimits.expire, now));
};
