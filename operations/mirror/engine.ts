import type { Database } from '@/db/database';
import {
	claimRows,
	forgetFiles,
	hasRecords,
	mergeFile,
	OWNERS_AT_ONCE,
	readKnownFiles,
	readOwnFiles,
	retireFiles,
	type KnownFile,
	type RowSource,
} from '@/db/mirror/files';
import type { CloudFolder } from '@/services/cloudFolder';
import type { Device } from '@/services/device';
import type { FilesLeft, Progress } from '@/types/mirror';
import { isMirrorFileName, mirrorFileName, readMirrorFile, writeMirrorFile } from '@/utils/mirror/file';

/** One device's side of the mirror. Only one of this file's functions may run on it at a time. */
export interface Mirror {
	db: Database;
	folder: CloudFolder;
	device: Pick<Device, 'now' | 'newId'>;
	writer: string;
}

const SMALL_FILES_TO_COMPACT = 16;

/** Written does not mean uploaded, so a file outlasts its replacement's writing by this long. */
const RETIRED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

const namesOf = (files: KnownFile[]): string[] => files.map(({ name }) => name);

const listFiles = async (folder: CloudFolder): Promise<string[]> => (await folder.list()).filter(isMirrorFileName);

/** Merges each file that is new to this device, in a transaction of its own. Gives what it had to leave for later. */
export const readNewFiles = async (
	{ db, folder, writer }: Mirror,
	onProgress?: (progress: Progress) => void,
): Promise<FilesLeft> => {
	const listed = new Set(await listFiles(folder));
	const known = await db.read(readKnownFiles);
	const ownFiles = new Set(known.filter((file) => file.writer === writer).map(({ id }) => id));
	const knownNames = new Set(namesOf(known));
	const fresh = [...listed].filter((name) => !knownNames.has(name));
	const left: FilesLeft = { downloading: 0, damaged: 0, newer_version: 0 };

	for (const [index, name] of fresh.entries()) {
		onProgress?.({ done: index - left.downloading, of: fresh.length });
		const text = await folder.read(name);
		const file = text === null ? ({ ok: false, reason: 'downloading' } as const) : readMirrorFile(text);
		if (file.ok) await db.write((tx) => mergeFile(tx, name, file.value, ownFiles));
		else left[file.reason]++;
	}

	// Another device's file may have given way to one that is still on its way here.
	const gone = known.filter(({ id, name }) => !listed.has(name) && (ownFiles.has(id) || left.downloading === 0));
	if (gone.length > 0) await db.write((tx) => forgetFiles(tx, namesOf(gone)));
	return left;
};

const writeFiles = async ({ db, folder, device, writer }: Mirror, source: RowSource): Promise<number> => {
	let written = 0;
	for (; await db.read((tx) => hasRecords(tx, source)); written++) {
		const name = mirrorFileName(writer, device.newId());
		const claimed = await db.write((tx) => claimRows(tx, name, writer, source));
		try {
			if (claimed.ok) await folder.write(name, writeMirrorFile(claimed.value));
		} catch (error) {
			await db.write((tx) => forgetFiles(tx, [name]));
			throw error;
		}
	}
	return written;
};

/** Gives the number of files that it wrote. */
export const saveWaiting = (mirror: Mirror): Promise<number> => writeFiles(mirror, null);

/** Joins this device's small files into few, and removes those that have long held nothing current. */
export const compactFiles = async (mirror: Mirror): Promise<void> => {
	const { db, folder, device, writer } = mirror;
	const own = await db.read((tx) => readOwnFiles(tx, writer));
	const small = own.filter(({ records }) => records > 0 && records < OWNERS_AT_ONCE / 2);
	const joined = small.length >= SMALL_FILES_TO_COMPACT ? small : [];
	const joinedIds = joined.map(({ id }) => id);
	await writeFiles(mirror, joinedIds);

	const spent = [...joined, ...own.filter(({ records, retiredAt }) => records === 0 && retiredAt === null)];
	if (spent.length > 0) await db.write((tx) => retireFiles(tx, namesOf(spent)));

	const cutoff = device.now().getTime() - RETIRED_FOR_MS;
	for (const { name, retiredAt } of own) if (retiredAt !== null && retiredAt <= cutoff) await folder.remove(name);
};

/** Removes every device's files. Nothing on this one is deleted. */
export const eraseFiles = async ({ db, folder }: Mirror): Promise<void> => {
	for (const name of await listFiles(folder)) await folder.remove(name);
	await db.write(async (tx) => forgetFiles(tx, namesOf(await readKnownFiles(tx))));
};
