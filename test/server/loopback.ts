import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

type Handle = (request: IncomingMessage, body: Buffer<ArrayBuffer>, response: ServerResponse) => unknown;

export const sendJson = (response: ServerResponse, status: number, body: unknown) =>
	response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

/** An HTTP server on a free loopback port, which can be stopped and started again on that port. */
export const startLoopback = async (handle: Handle) => {
	const server = createServer({ keepAliveTimeout: 120_000 }, (request, response) => {
		const chunks: Buffer[] = [];
		request.on('data', (chunk) => chunks.push(chunk)).on('end', () => handle(request, Buffer.concat(chunks), response));
	});
	const open = (port: number) => once(server.listen({ port, host: '127.0.0.1', backlog: 2048 }), 'listening');
	await open(0);
	const { port } = server.address() as AddressInfo;

	return {
		url: `http://127.0.0.1:${port}`,
		start: () => open(port),
		stop: async () => {
			const closed = once(server.close(), 'close');
			server.closeAllConnections();
			await closed;
		},
	};
};

export const until = async (holds: () => unknown) => {
	const giveUpAt = performance.now() + 20_000;
	while (!(await holds())) {
		if (performance.now() > giveUpAt) throw new Error(`This never came true: ${holds}`);
		await sleep(20);
	}
};
