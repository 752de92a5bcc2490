import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Meter } from '../parts';
import { counters } from './schema';

const key = sql.placeholder('key');
const limit = sql.placeholder('limit');
const expiresAt = sql.placeholder('resetsAt');
const lease = sql`${sql.placeholder('lease')}::timestamptz`;

// The database's clock times every lease, so instances need not agree. It is read to the microsecond under the
// row's lock, which makes a lease's end its identity too.
const newLease = sql`clock_timestamp() + ${sql.placeholder('leaseMs')} * interval '1 millisecond'`;
const liveLeases = sql`array(select ends from unnest(${counters.leases}) ends where ends > now())`;

/** Each step is one statement on one row, so a limit holds across any number of instances with no transaction. */
export const createPostgresMeter = (db: NodePgDatabase): Meter => {
	const reserve = db
		.insert(counters)
		.values({ key, expiresAt, leases: sql`array[${newLease}]` })
		.onConflictDoUpdate({
			target: counters.key,
			set: { leases: sql`array_append(${liveLeases}, ${newLease})` },
			setWhere: sql`${counters.used} + cardinality(${liveLeases}) < ${limit}`,
		})
		.returning({ lease: sql<string>`(${counters.leases}[cardinality(${counters.leases})])::text` })
		.prepare('reserve');

	const endLease = db
		.update(counters)
		.set({
			used: sql`${counters.used} + ${sql.placeholder('count')}`,
			leases: sql`array_remove(${counters.leases}, ${lease})`,
		})
		.where(and(eq(counters.key, key), sql`${lease} = any(${counters.leases})`))
		.returning({ used: counters.used })
		.prepare('end_lease');

	const selectUsed = db
		.select({ used: counters.used })
		.from(counters)
		.where(eq(counters.key, key))
		.prepare('select_used');

	const spend = db
		.insert(counters)
		.values({ key, expiresAt, used: 1 })
		.onConflictDoUpdate({
			target: counters.key,
			set: { used: sql`${counters.used} + 1` },
			setWhere: lt(counters.used, limit),
		})
		.prepare('spend');

	const refund = db
		.update(counters)
		.set({ used: sql`${counters.used} - 1` })
		.where(and(eq(counters.key, key), gt(counters.used, 0)))
		.prepare('refund');

	return {
		reserve: async (allowance, leaseMs) => {
			const [reservation] = await reserve.execute({ ...allowance, leaseMs });
			if (!reservation) return null;
			const settleLease = async (count: number): Promise<number | null> => {
				const [counter] = await endLease.execute({ key: allowance.key, lease: reservation.lease, count });
				return counter?.used ?? null;
			};
			return { keep: () => settleLease(1), giveBack: () => settleLease(0) };
		},
		getUsedCount: async (allowance) => {
			const [counter] = await selectUsed.execute({ key: allowance.key });
			return counter?.used ?? 0;
		},
		spend: async (allowance) => (await spend.execute({ ...allowance })).rowCount === 1,
		refund: async (allowance) => {
			await refund.execute({ key: allowance.key });
		},
	};
};
