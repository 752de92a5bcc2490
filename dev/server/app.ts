import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createBackend } from '@/server/app';
import { atMost } from '@/server/http/body';
import type { BackendParts } from '@/server/parts';
import { STAND_IN_HEADER } from '@/test/msw/switches';
import { guardAccess, type DevEnv } from './access';
import { createCloudFolderRoutes } from './cloudFolder';
import { printRoute } from './printRoute';
import { standInRoutes } from './standIn';

const PRINT_BYTES = 20 * 1024 * 1024;

/** The real backend, behind the routes that stand in for what a browser lacks. */
export const createDevApp = (parts: BackendParts): Hono<DevEnv> => {
	const backend = createBackend(parts);
	const allowHeaders = ['Content-Type', 'X-Install-Id', 'X-Receipt', STAND_IN_HEADER];

	return new Hono<DevEnv>()
		.use(
			guardAccess,
			cors({ origin: (loopbackOrigin) => loopbackOrigin, allowHeaders, exposeHeaders: ['Retry-After'], maxAge: 600 }),
		)
		.post('/dev/print', atMost(PRINT_BYTES), printRoute)
		.route('/dev/icloud', createCloudFolderRoutes())
		.route('/stand-in', standInRoutes)
		.all('*', (call) => backend.fetch(call.req.raw, call.env));
};
