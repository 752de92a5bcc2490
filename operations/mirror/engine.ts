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
import { rehomeDeposits } from '@/db/mirror/stranded';
import type { CloudFolder } from '@/services/cloudFolder';
import type { Device } from '@/services/device';
import type { FilesLeft, Progress } from '@/types/mirror';
import { getWriterId, isMirrorFileName, mirrorFileName, readMirrorFile, writeMirrorFile } from '@/utils/mirror/file';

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

/** True if this database has synced before and the folder lists no file from any writer that it knows. */
export const hasFolderChanged = async ({ db, folder }: Mirror): Promise<boolean> => {
	const knownWriterIds = new Set(namesOf(await db.read(readKnownFiles)).map(getWriterId));
	if (knownWriterIds.size === 0) return false;
	return !(await listFiles(folder)).some((name) => knownWriterIds.has(getWriterId(name)));
};

/**
 * Merges each unknown file in its own transaction, and returns the counts of files skipped until the next call.
 * If there are unknown files, `onProgress` is called before the first and after each.
 */
export const readNewFiles = async (
	{ db, folder, writer }: Mirror,
	onProgress?: (progress: Progress) => unknown,
): Promise<FilesLeft> => {
	const listedNames = new Set(await listFiles(folder));
	const knownFiles = await db.read(readKnownFiles);
	const ownFileIds = new Set(knownFiles.filter((file) => file.writer === writer).map(({ id }) => id));
	const knownNames = new Set(namesOf(knownFiles));
	const newNames = [...listedNames].filter((name) => !knownNames.has(name));
	const skipped: FilesLeft = { downloading: 0, damaged: 0, newer_version: 0 };
	let doneCount = listedNames.size - newNames.length;

	if (newNames.length > 0) await onProgress?.({ done: doneCount, of: listedNames.size });
	for (const name of newNames) {
		const text = await folder.read(name);
		const file = text === null ? ({ ok: false, reason: 'downloading' } as const) : readMirrorFile(text);
		if (file.ok) await db.write((tx) => mergeFile(tx, name, file.value, ownFileIds));
		else skipped[file.reason]++;
		if (text !== null) doneCount++;
		await onProgress?.({ done: doneCount, of: listedNames.size });
	}

	// Deferred until every file is merged, because any of them may already have moved an orphaned deposit.
	if (skipped.downloading === 0) await db.write(rehomeDeposits);

	// Another writer's missing file may have been compacted into one that is still downloading.
	const missingFiles = knownFiles.filter(
		({ id, name }) => !listedNames.has(name) && (ownFileIds.has(id) || skipped.downloading === 0),
	);
	if (missingFiles.length > 0) await db.write((tx) => forgetFiles(tx, namesOf(missingFiles)));
	return skipped;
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

/**
 * Rewrites this writer's small files as few once there are `minFileCount` of them, and deletes its files that have
 * been obsolete for `RETIRED_FOR_MS`.
 */
export const compactFiles = async (mirror: Mirror, minFileCount = SMALL_FILES_TO_COMPACT): Promise<void> => {
	const { db, folder, device, writer } = mirror;
	const ownFiles = await db.read((tx) => readOwnFiles(tx, writer));
	const smallFiles = ownFiles.filter(({ records }) => records > 0 && records < OWNERS_AT_ONCE / 2);
	const compactedFiles = smallFiles.length >= minFileCount ? smallFiles : [];
	const compactedIds = compactedFiles.map(({ id }) => id);
	await writeFiles(mirror, compactedIds);

	const emptyFiles = ownFiles.filter(({ records, retiredAt }) => records === 0 && retiredAt === null);
	const obsoleteNames = namesOf([...compactedFiles, ...emptyFiles]);
	if (obsoleteNames.length > 0) await db.write((tx) => retireFiles(tx, obsoleteNames));

	const cutoff = device.now().getTime() - RETIRED_FOR_MS;
	for (const { name, retiredAt } of ownFiles) if (retiredAt !== null && retiredAt <= cutoff) await folder.remove(name);
};

/** Marks every row as pending and every file as unread, so that the next sync exchanges all data. */
export const resetFileIndex = async ({ db }: Mirror): Promise<void> => {
	await db.write(async (tx) => forgetFiles(tx, namesOf(await readKnownFiles(tx))));
};

/** Deletes every writer's files from the folder. Local records are unchanged. */
export const eraseFiles = async (mirror: Mirror): Promise<void> => {
	for (const name of await listFiles(mirror.folder)) await mirror.folder.remove(name);
	await resetFileIndex(mirror);
};
