import { compactFiles, readNewFiles, saveWaiting, type Mirror } from '@/operations/mirror/engine';
import type { CloudFolder } from '@/services/cloudFolder';
import type { Region } from '@/services/device';
import { nodeSqlite, openInNode } from '../nodeSqlite';
import { createRandom } from './random';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const START_TIME = new Date(2027, 0, 7, 12).getTime();

const REGION: Region = { locale: 'en-US', country: 'US', currency: 'USD', decimalSeparator: '.' };

export interface SimulatedDevice<Folder extends CloudFolder = CloudFolder> extends Mirror {
	folder: Folder;
	connection: ReturnType<typeof nodeSqlite>;
	/** Assign `time` to change the device's clock. It also advances by 1 ms on each read. */
	clock: { time: number };
}

/** Opens the app's real database on `connection`. `name` is the writer ID and seeds the generated IDs. */
export const createSimulatedDevice = async <Folder extends CloudFolder>(
	name: string,
	folder: Folder,
	connection = nodeSqlite(),
): Promise<SimulatedDevice<Folder>> => {
	const clock = { time: START_TIME };
	const device = { now: () => new Date(clock.time++), newId: createRandom(name).nextId, region: REGION };
	return { db: await openInNode(device, connection), folder, device, writer: name, connection, clock };
};

export const syncDevice = async (device: Mirror): Promise<void> => {
	await readNewFiles(device);
	await saveWaiting(device);
	await compactFiles(device);
};
