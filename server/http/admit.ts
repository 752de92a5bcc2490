import type { MiddlewareHandler } from 'hono';
import { RateLimiterRes } from 'rate-limiter-flexible';
import { z } from 'zod';
import { fail } from '../failures';
import { hashOf } from '../hash';
import type { BackendParts } from '../parts';
import { recallReceipt } from '../receipts/subscriptions';
import { callerAddress } from './address';
import { refuse, type BackendEnv } from './context';

const installIdSchema = z.guid();

/** Lets in a request that is within its address's rate limit and names its install. */
export const admit = (parts: BackendParts): MiddlewareHandler<BackendEnv> => {
	const { policy, records } = parts;
	const points = policy.requestsPerMinute;
	const limiter = points === null ? null : records.rateLimiter({ points, duration: 60 });

	const secondsToWait = async (bucket: string): Promise<number> => {
		try {
			await limiter?.consume(hashOf(policy, 'rate', bucket));
			return 0;
		} catch (refusal) {
			if (refusal instanceof RateLimiterRes) return Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
			throw refusal;
		}
	};

	return async (call, next) => {
		const peer = call.env.incoming.socket.remoteAddress ?? '';
		const address = callerAddress(peer, call.req.header('X-Forwarded-For'), policy.trustedProxies);

		let wait = await secondsToWait(address);
		if (wait > 0) {
			// Carriers put many phones behind one address. A subscriber is not shut out by a neighbor's flood.
			const known = await recallReceipt(parts, call.req.header('X-Receipt'));
			if (known) wait = await secondsToWait(known.subscription);
		}
		if (wait > 0) {
			call.header('Retry-After', String(wait));
			return refuse(call, fail('rate_limited'));
		}

		const installId = installIdSchema.safeParse(call.req.header('X-Install-Id'));
		if (!installId.success) return refuse(call, { ...fail('bad_request'), message: 'X-Install-Id must be a UUID.' });
		call.set('address', address);
		call.set('installId', installId.data.toLowerCase());
		return next();
	};
};
