import { getTableName } from 'drizzle-orm/table';
import { mirrorFiles } from '@/db/mirror/schema';
import { syncStatusStore } from '@/store/mirror';
import { settingsStore } from '@/store/settings';
import type { Unsubscribe } from '@/types/basics';
import type { Runtime } from '../runtime';
import { syncMirror } from './sync';

/** Batches consecutive edits into one file. */
const EDIT_DEBOUNCE_MS = 1500;

/** react-native-cloud-storage has no file events, so the folder is polled. */
const POLL_INTERVAL_MS = 30_000;
const RESTORE_POLL_INTERVAL_MS = 3000;

const getPollInterval = (): number => {
	const expectsFiles = !settingsStore.getState().onboarded || syncStatusStore.getState().skippedFiles.downloading > 0;
	return expectsFiles ? RESTORE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
};

/** Syncs at launch, on foreground, after each local edit and on a timer, until the returned function is called. */
export const startMirror = (runtime: Runtime): Unsubscribe => {
	if (!runtime.services.cloudFolder) return () => undefined;
	let pollTimer: ReturnType<typeof setTimeout> | undefined;
	let editTimer: ReturnType<typeof setTimeout> | undefined;
	let stopped = false;

	const syncAndSchedulePoll = async (): Promise<void> => {
		await syncMirror(runtime);
		clearTimeout(pollTimer);
		if (!stopped) pollTimer = setTimeout(syncAndSchedulePoll, getPollInterval());
	};

	const unsubscribeForeground = runtime.services.device.onForeground(syncAndSchedulePoll);
	const unsubscribeChanges = runtime.db.onChange((tables) => {
		// Only the engine's own transactions write `mirror_files`.
		if (tables.has(getTableName(mirrorFiles))) return;
		clearTimeout(editTimer);
		editTimer = setTimeout(syncAndSchedulePoll, EDIT_DEBOUNCE_MS);
	});
	void syncAndSchedulePoll();

	return () => {
		stopped = true;
		clearTimeout(pollTimer);
		clearTimeout(editTimer);
		unsubscribeForeground();
		unsubscribeChanges();
	};
};
