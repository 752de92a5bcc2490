import { z } from 'zod';
import type { Policy } from '../parts';
import { converted, text, wholeNumber } from './read';

const limit = (fallback: number): z.ZodType<number | null, string | undefined> =>
	converted('a whole number above zero, or off', (value) =>
		value === 'off' ? null : wholeNumber(1, 1_000_000_000).parse(value),
	).default(fallback);

export const listenSettingsSchema = z.object({
	HOST: z.string().default('0.0.0.0'),
	PORT: wholeNumber(0, 65_535).default(8787),
	LOG_LEVEL: z.enum(['info', 'error', 'silent'], { error: 'info, error or silent' }).default('info'),
});

export const databaseSettingsSchema = z.object({
	DATABASE_URL: text("PostgreSQL's address, such as postgresql://user:password@localhost/sayso").regex(
		/^postgres(ql)?:\/\//,
	),
});

export const policySettingsSchema = z
	.object({
		HASH_SECRET: text('32 or more random characters, the same on every instance and never changed').min(32),
		TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
		// The app gives up at 30 seconds, and should hear why before then.
		UPSTREAM_DEADLINE_MS: wholeNumber(100, 28_000).default(25_000),
		RATE_LIMIT_PER_MINUTE: limit(60),
		FREE_CALLS_PER_DAY: limit(2000),
		FREE_CALLS_PER_ADDRESS_PER_DAY: limit(100),
	})
	.transform((settings): { policy: Policy } => ({
		policy: {
			hashSecret: settings.HASH_SECRET,
			trustedProxies: settings.TRUSTED_PROXIES,
			deadlineMs: settings.UPSTREAM_DEADLINE_MS,
			requestsPerMinute: settings.RATE_LIMIT_PER_MINUTE,
			freeCallsPerDay: settings.FREE_CALLS_PER_DAY,
			freeCallsPerAddressPerDay: settings.FREE_CALLS_PER_ADDRESS_PER_DAY,
		},
	}));
