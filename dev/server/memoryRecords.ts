import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { KnownReceipt, Meter, Records } from '@/server/parts';

interface Counter {
	used: number;
	leases: { expiresAt: number }[];
}

const createMemoryMeter = (): Meter => {
	const counters = new Map<string, Counter>();
	const getCounter = (key: string): Counter => {
		const counter = counters.get(key) ?? { used: 0, leases: [] };
		counters.set(key, counter);
		return counter;
	};

	return {
		reserve: async ({ key, limit }, leaseMs) => {
			const counter = getCounter(key);
			const activeLeases = counter.leases.filter(({ expiresAt }) => expiresAt > Date.now());
			if (counter.used + activeLeases.length >= limit) return null;

			const lease = { expiresAt: Date.now() + leaseMs };
			counter.leases = [...activeLeases, lease];
			const settleLease = async (count: number): Promise<number | null> => {
				if (!counter.leases.includes(lease)) return null;
				counter.leases = counter.leases.filter((other) => other !== lease);
				return (counter.used += count);
			};
			return { keep: () => settleLease(1), giveBack: () => settleLease(0) };
		},
		getUsedCount: async ({ key }) => getCounter(key).used,
		spend: async ({ key, limit }) => {
			const counter = getCounter(key);
			if (counter.used >= limit) return false;
			counter.used++;
			return true;
		},
		refund: async ({ key }) => {
			getCounter(key).used--;
		},
	};
};

/** Stands in for PostgreSQL. A restart forgets everything. */
export const memoryRecords = (): Records => {
	const receipts = new Map<string, KnownReceipt>();
	return {
		meter: createMemoryMeter(),
		receipts: {
			find: async (key) => receipts.get(key),
			remember: async (key, receipt) => void receipts.set(key, receipt),
			forget: async (key) => void receipts.delete(key),
		},
		rateLimiter: (options) => new RateLimiterMemory(options),
		ping: async () => {},
		close: async () => {},
	};
};
