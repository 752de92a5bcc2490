import { readBackup, restoreBackup } from '@/db/backup';
import { convertToInvoice, startDocument } from '@/db/documents/create';
import { markPaid } from '@/db/documents/payments';
import { removeDocument } from '@/db/documents/remove';
import { importRows, ROWS_PER_PROGRESS_STEP } from '@/db/imports';
import { mergeFile } from '@/db/mirror/files';
import { priceItems } from '@/db/schema';
import { nodeSqlite } from '@/dev/nodeSqlite';
import { createMemoryFolder } from '@/dev/simulate/cloud';
import { createSimulatedDevice, START_TIME, syncDevice } from '@/dev/simulate/device';
import { dumpDatabase } from '@/dev/simulate/snapshot';
import { aLine, DANA } from '@/test/helpers/records';
import {
	buildPayment,
	commitChange,
	createAcceptedEstimate,
	createDevice,
	createDocument,
	seedAllTables,
	syncAll,
} from '@/test/helpers/storage';
import { readMirrorFile } from '@/utils/mirror/file';

const INJECTED_ERROR = new Error('Injected disk I/O error');

/** Returns a device whose connection rejects one statement, after `fault.countdown` successful ones. */
const createFaultyDevice = async (files) => {
	const connection = nodeSqlite();
	const fault = { countdown: Infinity };
	const addFault =
		(execute) =>
		(...args) =>
			fault.countdown-- === 0 ? Promise.reject(INJECTED_ERROR) : execute(...args);
	const faultyConnection = { ...connection, exec: addFault(connection.exec), query: addFault(connection.query) };
	return { fault, device: await createSimulatedDevice('phone', createMemoryFolder(files), faultyConnection) };
};

/** Each function prepares `device` and returns the operation under test. */
const SCENARIOS = {
	create: async (device) => {
		const job = { type: 'estimate', customer: { ...DANA, id: null }, jobText: '', aiDrafted: true, lines: [aLine()] };
		return () => commitChange(device, startDocument, 'free', job);
	},
	convert: async (device) => {
		const estimateId = await createAcceptedEstimate(device);
		return () => commitChange(device, convertToInvoice, 'free', estimateId);
	},
	pay: async (device) => {
		const invoiceId = await createDocument(device);
		return () => commitChange(device, markPaid, invoiceId, buildPayment(0));
	},
	import: async (device) => {
		const item = { name: 'Valve', kind: 'material', unit: '', unitPriceCents: 100, aliases: [] };
		return () =>
			commitChange(device, importRows, priceItems, Array(2 * ROWS_PER_PROGRESS_STEP + 1).fill(item), jest.fn());
	},
	merge: async (device, files) => {
		const tablet = await createDevice('tablet', files);
		const invoiceId = await createDocument(device);
		await syncAll(device, tablet);
		await commitChange(tablet, removeDocument, invoiceId);
		await seedAllTables(tablet);
		await syncDevice(tablet);
		const [name, text] = [...files].at(-1);
		return () => commitChange(device, mergeFile, name, readMirrorFile(text).value, new Set());
	},
	restore: async (device) => {
		const tablet = await createDevice('tablet');
		await seedAllTables(tablet);
		const invoiceId = await createDocument(device);
		const batches = [...(await device.db.read(readBackup)).batches, ...(await tablet.db.read(readBackup)).batches];
		await commitChange(device, removeDocument, invoiceId);
		return () => commitChange(device, restoreBackup, { madeAt: START_TIME, batches });
	},
};

it.each(Object.entries(SCENARIOS))(
	'%s changes nothing if any one of its statements fails',
	async (_, prepareScenario) => {
		const files = new Map();
		const { device, fault } = await createFaultyDevice(files);
		const runOperation = await prepareScenario(device, files);
		const before = await dumpDatabase(device.connection);

		let statementIndex = 0;
		for (; ; statementIndex++) {
			fault.countdown = statementIndex;
			const [result] = await Promise.allSettled([runOperation()]);
			const wasInjected = fault.countdown < 0;
			fault.countdown = Infinity;
			if (!wasInjected) break;

			expect(result).toEqual({ status: 'rejected', reason: INJECTED_ERROR });
			expect(await dumpDatabase(device.connection)).toEqual(before);
		}

		expect(statementIndex).toBeGreaterThan(5);
		expect(await dumpDatabase(device.connection)).not.toEqual(before);
	},
);
