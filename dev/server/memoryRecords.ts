import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { KnownReceipt, Meter, Records } from '@/server/parts';

interface Counter {
	used: number;
	leases: { endsAt: number }[];
}

const memoryMeter = (): Meter => {
	const counters = new Map<string, Counter>();
	const counterOf = (key: string): Counter => {
		const counter = counters.get(key) ?? { used: 0, leases: [] };
		counters.set(key, counter);
		return counter;
	};

	return {
		reserve: async ({ key, limit }, leaseMs) => {
			const counter = counterOf(key);
			const live = counter.leases.filter(({ endsAt }) => endsAt > Date.now());
			if (counter.used + live.length >= limit) return null;

			const lease = { endsAt: Date.now() + leaseMs };
			counter.leases = [...live, lease];
			const end = async (count: number): Promise<number | null> => {
				if (!counter.leases.includes(lease)) return null;
				counter.leases = counter.leases.filter((other) => other !== lease);
				return (counter.used += count);
			};
			return { keep: () => end(1), giveBack: () => end(0) };
		},
		spend: async ({ key, limit }) => {
			const counter = counterOf(key);
			if (counter.used >= limit) return false;
			counter.used++;
			return true;
		},
		refund: async ({ key }) => {
			counterOf(key).used--;
		},
	};
};

/** Stands in for PostgreSQL. A restart forgets everything. */
export const memoryRecords = (): Records => {
	const receipts = new Map<string, KnownReceipt>();
	return {
		meter: memoryMeter(),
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
