import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

export interface DevEnv {
	Bindings: HttpBindings;
}

const LOOPBACK = /^(localhost|(::ffff:)?127(\.\d+){3}|\[?::1\]?)$/;

const OPEN_TO_PHONES = /^(\/stand-in)?\/(draft|transcribe|reminder|entitlement|health)$/;

export const isLoopbackUrl = (url = ''): boolean => URL.canParse(url) && LOOPBACK.test(new URL(url).hostname);

/**
 * Other sites' pages get nothing. The network gets the backend's own calls, where the server listens there at all.
 * Every other route wants a peer on this computer that also names it, which a rebound DNS name does not.
 */
export const isAllowed = ({ url, peer, origin }: { url: string; peer: string; origin?: string }): boolean => {
	if (origin !== undefined && !isLoopbackUrl(origin)) return false;
	return OPEN_TO_PHONES.test(new URL(url).pathname) || (LOOPBACK.test(peer) && isLoopbackUrl(url));
};

export const guardAccess: MiddlewareHandler<DevEnv> = async (call, next) => {
	const peer = call.env.incoming.socket.remoteAddress ?? '';
	if (isAllowed({ url: call.req.url, peer, origin: call.req.header('Origin') })) return next();
	return call.json({ error: { code: 'local_only', message: 'This is open only to this computer.' } }, 403);
};
