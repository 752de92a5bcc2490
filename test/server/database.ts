import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { startCluster } from './cluster';

const query = async (url: string, text: string) => {
	const client = new Client(url);
	await client.connect();
	try {
		return (await client.query(text)).rows;
	} finally {
		await client.end();
	}
};

/** Someone's own server is never stopped. An outage there is a relay in front of it that hangs up. */
const startRelay = async (target: string) => {
	const { host, port } = new Client(target);
	const sockets = new Set<Socket>();
	const relay = createServer({ noDelay: true }, (socket) => {
		const server = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect({ host, port, noDelay: true });
		sockets.add(socket);
		pipeline(socket, server, socket, () => sockets.delete(socket));
	});
	await once(relay.listen(0, '127.0.0.1'), 'listening');

	const url = new URL(target);
	url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
	url.searchParams.delete('host');
	return {
		url: url.href,
		start: async () => void (await once(relay.listen(Number(url.port), '127.0.0.1'), 'listening')),
		stop: async () => {
			relay.close();
			sockets.forEach((socket) => socket.destroy());
		},
	};
};

const databaseOn = async (serverUrl: string) => {
	const name = `sayso_test_${randomBytes(6).toString('hex')}`;
	await query(serverUrl, `create database ${name}`).catch((error) => {
		throw new Error(`No test database could be created at TEST_DATABASE_URL: ${error.message || error.code}`);
	});
	const relay = await startRelay(Object.assign(new URL(serverUrl), { pathname: name }).href);
	const remove = () => relay.stop().then(() => query(serverUrl, `drop database ${name} with (force)`));
	return { ...relay, remove };
};

/** An empty database of its own: on the server at TEST_DATABASE_URL, or else in a throwaway cluster. */
export const createTestDatabase = async () => {
	const serverUrl = process.env.TEST_DATABASE_URL;
	const database = await (serverUrl ? databaseOn(serverUrl) : startCluster());
	return { ...database, query: (text: string) => query(database.url, text) };
};
