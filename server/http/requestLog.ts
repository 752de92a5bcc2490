import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import type { BackendEnv } from './context';

/** One line a request. It holds the matched route and not the path, since a caller can write anything there. */
export const requestLog =
	(logger: Logger): MiddlewareHandler<BackendEnv> =>
	async (call, next) => {
		const startedAt = performance.now();
		await next();
		const { status } = call.res;
		const failure = call.get('failure');
		logger[status >= 500 ? 'error' : 'info'](
			{
				method: call.req.method,
				route: routePath(call, -1),
				status,
				ms: Math.round(performance.now() - startedAt),
				code: failure?.reason,
				detail: failure?.detail,
			},
			'request',
		);
	};
