import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { errorKind } from '../failures';
import { SettingsError } from '../settings/read';

/** The app gives up after this long, so no request is worth more. */
const APP_TIMEOUT_MS = 30_000;

export interface Listening {
	port: number;
	/** Takes no more connections, and resolves once the requests in hand are answered. */
	close(): Promise<void>;
}

export const listen = async (
	app: { fetch: Parameters<typeof getRequestListener>[0] },
	host: string,
	port: number,
): Promise<Listening> => {
	const server = createServer(
		{
			// Apple's receipt travels in a header and holds three certificates.
			maxHeaderSize: 32 * 1024,
			headersTimeout: 10_000,
			requestTimeout: APP_TIMEOUT_MS,
			connectionsCheckingInterval: 5000,
			// Longer than a balancer's usual 60 seconds, so that it never reuses a connection that we are closing.
			keepAliveTimeout: 75_000,
		},
		getRequestListener(app.fetch),
	);
	await once(server.listen({ host, port, backlog: 2048 }), 'listening').catch((error: unknown) => {
		throw new SettingsError(`PORT ${port} could not be opened on ${host} (${errorKind(error)}).`);
	});

	return {
		port: (server.address() as AddressInfo).port,
		close: async () => {
			const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
			const giveUp = setTimeout(() => server.closeAllConnections(), APP_TIMEOUT_MS);
			server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
			await once(server.close(), 'close');
			clearInterval(closeIdle);
			clearTimeout(giveUp);
		},
	};
};
