import type { CloudFolder } from '@/services/cloudFolder';
import type { Random } from './random';

/** File contents by name. Null is a file that is listed but not downloaded. */
export type FileMap = Map<string, string | null>;

/** Returns a cloud folder backed by `files`, with no latency and no faults. */
export const createMemoryFolder = (files: FileMap): CloudFolder => ({
	isAvailable: async () => true,
	list: async () => [...files.keys()],
	read: async (name) => files.get(name) ?? null,
	write: async (name, text) => void files.set(name, text),
	remove: async (name) => void files.delete(name),
});

export class InjectedWriteError extends Error {}

const WRITE_FAILURE_PROBABILITY = 0.05;
const TRANSFER_PROBABILITY = 0.7;
const FILE_FAULT_PROBABILITY = 0.1;

/** One device's local copy of the iCloud container. Files reach `serverFiles` only through the transfer methods. */
export class CloudReplica implements CloudFolder {
	private readonly localFiles: FileMap = new Map();
	/** Names that were written or removed locally and are not uploaded yet. */
	private readonly dirtyNames = new Set<string>();
	private faultsEnabled = true;

	constructor(
		private readonly serverFiles: Map<string, string>,
		private readonly random: Random,
	) {}

	async isAvailable(): Promise<boolean> {
		return true;
	}

	async list(): Promise<string[]> {
		return this.random.shuffleItems([...this.localFiles.keys()]);
	}

	async read(name: string): Promise<string | null> {
		return this.localFiles.get(name) ?? null;
	}

	async write(name: string, text: string): Promise<void> {
		if (this.localFiles.has(name) || this.serverFiles.has(name)) throw new Error(`File ${name} was overwritten.`);
		if (this.shouldInjectFault(WRITE_FAILURE_PROBABILITY)) throw new InjectedWriteError();
		this.localFiles.set(name, text);
		this.dirtyNames.add(name);
	}

	async remove(name: string): Promise<void> {
		this.localFiles.delete(name);
		this.dirtyNames.add(name);
	}

	/** After this call, writes succeed and `transferFiles` transfers every file intact. */
	disableFaults(): void {
		this.faultsEnabled = false;
	}

	/** Uploads and downloads a random subset, so files arrive late and out of order. */
	transferFiles(): void {
		const names = new Set([...this.dirtyNames, ...this.localFiles.keys(), ...this.serverFiles.keys()]);
		for (const name of names) {
			if (this.shouldInjectFault(1 - TRANSFER_PROBABILITY)) continue;
			if (this.dirtyNames.delete(name)) this.uploadFile(name);
			else this.downloadFile(name);
		}
	}

	private shouldInjectFault(probability = FILE_FAULT_PROBABILITY): boolean {
		return this.faultsEnabled && this.random.nextBoolean(probability);
	}

	private uploadFile(name: string): void {
		const text = this.localFiles.get(name);
		if (!text) {
			this.serverFiles.delete(name);
			return;
		}
		this.serverFiles.set(name, text);
		// iCloud names a duplicate "<name> 2".
		if (this.shouldInjectFault()) this.serverFiles.set(name.replace('.json', ' 2.json'), text);
	}

	private downloadFile(name: string): void {
		const text = this.serverFiles.get(name);
		if (text === undefined || this.shouldInjectFault()) this.localFiles.delete(name);
		else if (this.shouldInjectFault()) this.localFiles.set(name, null);
		else if (this.shouldInjectFault()) this.localFiles.set(name, text.slice(0, this.random.nextInt(text.length)));
		else this.localFiles.set(name, text);
	}
}
