import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono } from 'hono';
import { getResponse } from 'msw';
import { handlers, recordedRequests } from '@/test/msw/handlers';
import type { DevEnv } from './access';

/** Offers the msw handlers over HTTP, so that a running app can use them. */
export const standInRoutes = new Hono<DevEnv>()
	.get('/requests', (call) => call.json(recordedRequests(call.req.header('X-Install-Id') ?? '')))
	.all('*', async (call) => {
		const response = await getResponse(handlers, call.req.raw);
		if (!response) return call.notFound();
		if (response.type !== 'error') return new Response(await response.arrayBuffer(), response);
		call.env.incoming.socket.destroy();
		return RESPONSE_ALREADY_SENT;
	});
