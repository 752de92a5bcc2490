import { create } from 'zustand';
import type { FilesLeft, Progress, SyncState } from '@/types/mirror';
import { createPersistedStore } from './persisted';

interface MirrorPreferences {
	enabled: boolean;
	/** Identifies this install's files. iOS excludes async-storage from device backups, so a restored phone gets a new ID. */
	writerId: string | null;
	lastSavedAt: number | null;
	lastReadAt: number | null;
	lastCompactedAt: number;
	/** True after the first sync that found other writers' files and had none left to download. */
	firstRestoreDone: boolean;
}

export const mirrorStore = createPersistedStore<MirrorPreferences>('mirror', {
	enabled: true,
	writerId: null,
	lastSavedAt: null,
	lastReadAt: null,
	lastCompactedAt: 0,
	firstRestoreDone: false,
});

interface SyncStatus {
	state: SyncState;
	skippedFiles: FilesLeft;
	/** Null unless the first restore is in progress. */
	restoreProgress: Progress | null;
}

export const syncStatusStore = create<SyncStatus>(() => ({
	state: 'starting',
	skippedFiles: { downloading: 0, damaged: 0, newer_version: 0 },
	restoreProgress: null,
}));
