import { createPersistedStore } from './persisted';

interface BackupHistory {
	/** The creation time of the newest backup file that was shared from, or restored on, this device. */
	lastBackupAt: number | null;
	reminderDismissedAt: number | null;
}

export const backupStore = createPersistedStore<BackupHistory>('backup', {
	lastBackupAt: null,
	reminderDismissedAt: null,
});
