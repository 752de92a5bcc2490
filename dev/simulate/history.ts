import assert from 'node:assert/strict';
import { readBackup, restoreBackup } from '@/db/backup';
import { settleDocuments } from '@/db/documents/settle';
import { readStranded } from '@/db/mirror/stranded';
import { compactFiles, readNewFiles } from '@/operations/mirror/engine';
import type { Confirmation } from '@/types/refusal';
import { readBackupFile, writeBackupFile } from '@/utils/backup/file';
import { CloudReplica, InjectedWriteError } from './cloud';
import { createSimulatedDevice, DAY_MS, START_TIME, syncDevice, type SimulatedDevice } from './device';
import { EDITS, PAYMENT_EDIT_NAMES, type Edit, type EditName } from './edits';
import { Oracle, type VisibleState } from './oracle';
import { createRandom, type Random } from './random';
import { copyDatabase, readSnapshot, selectRows } from './snapshot';

const DEVICE_COUNT = 3;
const STEP_COUNT = 50;
const MAX_CLOCK_SKEW_DAYS = 400;
const MAX_CONVERGENCE_ROUNDS = 10;
/** Lower than the app's threshold, so that short histories compact. */
const COMPACTION_THRESHOLD = 2;
const ALL_CONFIRMATIONS: Confirmation[] = ['confirm_review', 'confirm_paid', 'confirm_signed'];

type Device = SimulatedDevice<CloudReplica>;

const readVisibleState = async ({ db, connection }: Device): Promise<VisibleState> => ({
	rows: await readSnapshot(connection),
	orphanedPaymentIds: new Set((await db.read(readStranded)).map(({ payment }) => payment.id)),
});

const ignoreInjectedError = (error: unknown): void => {
	if (!(error instanceof InjectedWriteError)) throw error;
};

class History {
	/** One entry per step, for the failure report. */
	readonly log: string[] = [];
	private readonly random: Random;
	private readonly editNames: EditName[];
	private readonly oracle = new Oracle();
	private readonly serverFiles = new Map<string, string>();
	private readonly devices: Device[] = [];
	private backupText: string | null = null;
	private editCount = 0;

	constructor(private readonly seed: number) {
		this.random = createRandom(seed);
		this.editNames = this.random.nextBoolean(0.5) ? PAYMENT_EDIT_NAMES : (Object.keys(EDITS) as EditName[]);
	}

	async runSteps(): Promise<void> {
		const firstDevice = await this.addDevice();
		await this.applyEdit(firstDevice, 'createAcceptedEstimate', EDITS.createAcceptedEstimate);
		await this.applyEdit(firstDevice, 'startInvoice', EDITS.startInvoice);
		while (this.devices.length < DEVICE_COUNT) await this.addDevice();
		for (const device of this.devices) await this.transferAndSync(device);

		for (let step = 0; step < STEP_COUNT; step++) await this.runStep(this.random.pickItem(this.devices) ?? firstDevice);
	}

	/** Asserts that all devices, and a new one that only reads the cloud, reach one state that the oracle accepts. */
	async assertConvergence(): Promise<void> {
		await this.syncUntilIdle();
		const newDevice = await this.addDevice();
		newDevice.folder.disableFaults();
		newDevice.folder.transferFiles();
		await readNewFiles(newDevice);
		const expected = await readVisibleState(newDevice);

		for (const device of this.devices) assert.deepEqual(await readVisibleState(device), expected);
		this.oracle.assertFinalState(expected);

		const documentIds = selectRows(expected.rows, 'documents').map(({ id }) => id);
		await newDevice.db.write((tx) => settleDocuments(tx, documentIds));
		assert.deepEqual(await readSnapshot(newDevice.connection), expected.rows);
	}

	closeDatabases(): void {
		for (const { connection } of this.devices) connection.close();
	}

	private async addDevice(): Promise<Device> {
		const name = `seed${this.seed}-device${this.devices.length}`;
		const device = await createSimulatedDevice(name, new CloudReplica(this.serverFiles, this.random));
		this.devices.push(device);
		this.skewClock(device);
		return device;
	}

	private logStep(device: Device, description: string): void {
		this.log.push(`device ${this.devices.indexOf(device)}: ${description}`);
	}

	private async runStep(device: Device): Promise<void> {
		const percentile = this.random.nextInt(100);
		if (percentile < 60) await this.applyRandomEdit(device);
		else if (percentile < 85) await this.transferAndSync(device);
		else if (percentile < 90) await this.forceCompaction(device);
		else if (percentile < 95) this.skewClock(device);
		else if (percentile < 99) await this.createOrRestoreBackup(device);
		else await this.cloneDevice(device);
	}

	private skewClock(device: Device): void {
		const skewDays = this.random.nextInt(2 * MAX_CLOCK_SKEW_DAYS) - MAX_CLOCK_SKEW_DAYS;
		// A zero skew makes devices produce equal timestamps.
		device.clock.time = START_TIME + (this.random.nextBoolean(0.3) ? 0 : skewDays * DAY_MS);
	}

	private async applyRandomEdit(device: Device): Promise<void> {
		const name = this.random.pickItem(this.editNames);
		if (name) await this.applyEdit(device, name, EDITS[name]);
	}

	private async applyEdit(device: Device, name: string, edit: Edit): Promise<void> {
		const before = await readVisibleState(device);
		const context = { random: this.random, snapshot: before.rows, serial: ++this.editCount };
		const outcome = await device.db.write((tx) => edit({ ...context, tx }), ALL_CONFIRMATIONS);
		if (!outcome.ok) return;
		this.logStep(device, `${name} (serial ${context.serial})`);
		this.oracle.recordAction(before, await readVisibleState(device));
	}

	private async transferAndSync(device: Device): Promise<void> {
		this.logStep(device, 'sync');
		device.folder.transferFiles();
		await syncDevice(device).catch(ignoreInjectedError);
		device.folder.transferFiles();
	}

	private async forceCompaction(device: Device): Promise<void> {
		this.logStep(device, 'compact');
		await compactFiles(device, COMPACTION_THRESHOLD).catch(ignoreInjectedError);
	}

	private async createOrRestoreBackup(device: Device): Promise<void> {
		if (this.backupText === null) {
			this.logStep(device, 'createBackup');
			this.backupText = writeBackupFile(await device.db.read(readBackup));
			return;
		}
		this.logStep(device, 'restoreBackup');
		const backup = readBackupFile(this.backupText);
		assert(backup.ok, 'The backup file did not validate.');
		this.backupText = null;
		const before = await readVisibleState(device);
		await device.db.write((tx) => restoreBackup(tx, backup.value));
		this.oracle.recordRestore(before, await readVisibleState(device));
	}

	/** Simulates a phone restored from a device backup while the original stays in use. It may keep the writer ID. */
	private async cloneDevice(original: Device): Promise<void> {
		const clone = await this.addDevice();
		await copyDatabase(original.connection, clone.connection);
		if (this.random.nextBoolean(0.5)) clone.writer = original.writer;
		this.logStep(original, `clone with writer ID ${clone.writer}`);
	}

	private async syncUntilIdle(): Promise<void> {
		for (const { folder } of this.devices) {
			folder.disableFaults();
			folder.transferFiles();
		}
		for (let round = 0; round < MAX_CONVERGENCE_ROUNDS; round++) {
			const namesBefore = [...this.serverFiles.keys()].join();
			for (const device of this.devices) await this.transferAndSync(device);
			if ([...this.serverFiles.keys()].join() === namesBefore) return;
		}
		assert.fail(`Devices were still writing files after ${MAX_CONVERGENCE_ROUNDS} rounds.`);
	}
}

/** Runs the history that `seed` determines. Rejects, with the seed and the step log, if an invariant fails. */
export const runHistory = async (seed: number): Promise<void> => {
	const history = new History(seed);
	try {
		await history.runSteps();
		await history.assertConvergence();
	} catch (cause) {
		throw new Error(`The history with seed ${seed} failed after these steps:\n${history.log.join('\n')}`, { cause });
	} finally {
		history.closeDatabases();
	}
};
