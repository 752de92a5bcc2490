import { hasRowsFromOtherWriters } from '@/db/mirror/files';
import { mirrorStore, syncStatusStore } from '@/store/mirror';
import { settingsStore } from '@/store/settings';
import type { SyncState } from '@/types/mirror';
import type { Runtime } from '../runtime';
import {
	compactFiles,
	eraseFiles,
	hasFolderChanged,
	readNewFiles,
	resetFileIndex,
	saveWaiting,
	type Mirror,
} from './engine';

/** Compaction scans all row metadata, so it does not run on every sync. */
const COMPACTION_INTERVAL_MS = 60 * 60 * 1000;

let queueTail: Promise<unknown> = Promise.resolve();

const getOrCreateWriterId = ({ services }: Runtime): string => {
	const savedId = mirrorStore.getState().writerId;
	if (savedId) return savedId;
	const writerId = services.device.newId();
	mirrorStore.setState({ writerId });
	return writerId;
};

/** Runs `task` after all earlier tasks, because the engine is not reentrant. Does nothing without a cloud folder. */
const enqueueTask = async (runtime: Runtime, task: (mirror: Mirror) => Promise<void>): Promise<void> => {
	const { cloudFolder: folder, device } = runtime.services;
	if (!folder) return;
	const result = queueTail.then(() => task({ db: runtime.db, folder, device, writer: getOrCreateWriterId(runtime) }));
	queueTail = result.catch(() => undefined);
	await result;
};

/** Runs after each merged file, so that an open onboarding form cannot save blank fields over the restored profile. */
const completeOnboardingIfRestored = async ({ db, writer }: Mirror): Promise<void> => {
	if (settingsStore.getState().onboarded) return;
	if (await db.read((tx) => hasRowsFromOtherWriters(tx, writer))) settingsStore.setState({ onboarded: true });
};

const pushChanges = async (mirror: Mirror): Promise<void> => {
	const fileCount = await saveWaiting(mirror);
	if (fileCount > 0) mirrorStore.setState({ lastSavedAt: mirror.device.now().getTime() });
};

const pullChanges = async (mirror: Mirror): Promise<void> => {
	// A phone restored from a device backup has its database, but not its settings.
	await completeOnboardingIfRestored(mirror);
	const skippedFiles = await readNewFiles(mirror, async (restoreProgress) => {
		if (!mirrorStore.getState().firstRestoreDone) syncStatusStore.setState({ restoreProgress });
		await completeOnboardingIfRestored(mirror);
	});
	syncStatusStore.setState({ skippedFiles });
	mirrorStore.setState({ lastReadAt: mirror.device.now().getTime() });

	if (syncStatusStore.getState().restoreProgress && skippedFiles.downloading === 0) {
		mirrorStore.setState({ firstRestoreDone: true });
		syncStatusStore.setState({ restoreProgress: null });
	}
};

const compactIfDue = async (mirror: Mirror): Promise<void> => {
	const now = mirror.device.now().getTime();
	// The absolute difference also handles a clock that was set back.
	if (Math.abs(now - mirrorStore.getState().lastCompactedAt) < COMPACTION_INTERVAL_MS) return;
	await compactFiles(mirror);
	mirrorStore.setState({ lastCompactedAt: now });
};

const runSync = async (mirror: Mirror): Promise<SyncState> => {
	if (!(await mirror.folder.isAvailable())) return 'signed_out';
	if (!mirrorStore.getState().enabled) return 'starting';
	if (await hasFolderChanged(mirror)) return 'folder_changed';

	// Push first, so that a failing read cannot keep local changes out of iCloud.
	await pushChanges(mirror);
	await pullChanges(mirror);
	// A merge of concurrent edits produces rows that no file contains yet.
	await pushChanges(mirror);
	await compactIfDue(mirror);
	return 'connected';
};

/** Runs one sync and records its result in `syncStatusStore`. Never rejects. */
export const syncMirror = (runtime: Runtime): Promise<void> =>
	enqueueTask(runtime, async (mirror) => {
		const state = await runSync(mirror).catch((): SyncState => 'failed');
		syncStatusStore.setState(state === 'connected' ? { state } : { state, restoreProgress: null });
	});

export const setMirrorEnabled = (runtime: Runtime, enabled: boolean): void => {
	mirrorStore.setState({ enabled });
	void syncMirror(runtime);
};

/** Leaves the `folder_changed` state: merges the current folder's data and saves all local data to it. */
export const acceptChangedFolder = async (runtime: Runtime): Promise<void> => {
	await enqueueTask(runtime, resetFileIndex);
	await syncMirror(runtime);
};

/** Disables the mirror and deletes its files from iCloud. Rejects if a file cannot be deleted. */
export const eraseMirror = async (runtime: Runtime): Promise<void> => {
	mirrorStore.setState({ enabled: false });
	await enqueueTask(runtime, eraseFiles);
	mirrorStore.setState({ lastSavedAt: null, lastReadAt: null });
	syncStatusStore.setState(syncStatusStore.getInitialState());
};
