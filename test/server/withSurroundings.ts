import { pino } from 'pino';
import { readProductionSettings } from '@/server/settings';
import { startServer } from '@/server/start';
import { startSurroundings, type Surroundings } from './surroundings';

/** For a jest file: surroundings that each test finds fresh, and `serve` to start a production server in them. */
export const withSurroundings = () => {
	const servers: { close(): Promise<void> }[] = [];
	const world = {
		logs: [] as any[],
		serve: async (changes: Record<string, string> = {}) => {
			const logger = pino({ base: null }, { write: (line) => world.logs.push(JSON.parse(line)) });
			const server = await startServer(readProductionSettings({ ...world.variables, ...changes }), logger);
			servers.push(server);
			return `http://127.0.0.1:${server.port}`;
		},
	} as Surroundings & { logs: any[]; serve(changes?: Record<string, string>): Promise<string> };

	beforeAll(async () => void Object.assign(world, await startSurroundings()));
	afterAll(() => world.stop?.());
	afterEach(async () => {
		jest.restoreAllMocks();
		if (!world.database) return;
		Object.assign(world.model, { reply: null, requests: [] });
		Object.assign(world.play, { outage: null, lookUps: 0 });
		world.apple.outage = null;
		await Promise.all(servers.splice(0).map((server) => server.close()));
		world.logs = [];
		await world.database.query('drop schema if exists public, drizzle cascade; create schema public');
	});
	return world;
};

export const setClock = (instant: number | string) =>
	jest.spyOn(Date, 'now').mockReturnValue(new Date(instant).getTime());
