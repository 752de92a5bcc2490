import { readBackup, restoreBackup } from '@/db/backup';
import { backupStore } from '@/store/backup';
import { settingsStore } from '@/store/settings';
import { BACKUP_MEGABYTES, type Backup, type BackupFault } from '@/types/backup';
import type { Outcome } from '@/types/basics';
import { readBackupFile, writeBackupFile } from '@/utils/backup/file';
import { calendarDateOf } from '@/utils/dates';
import { applyChange } from './change';
import type { Runtime } from './runtime';

const MAX_BACKUP_BYTES = BACKUP_MEGABYTES * 1024 * 1024;

/** Writes all business data to one file and opens the share sheet. Refuses a file that `pickBackup` would refuse. */
export const shareBackup = async ({ db, services }: Runtime): Promise<Outcome<null, 'too_large'>> => {
	const backup = await db.read(readBackup);
	const text = writeBackupFile(backup);
	if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) return { ok: false, reason: 'too_large' };

	const fileName = `Sayso backup ${calendarDateOf(backup.madeAt)}.json`;
	await services.shareSheet.shareFile(await services.files.saveText(fileName, 'application/json', text));
	backupStore.setState({ lastBackupAt: backup.madeAt });
	return { ok: true, value: null };
};

/** Opens the file picker and validates the whole file. Does not change the database. */
export const pickBackup = async ({
	services,
}: Runtime): Promise<Outcome<Backup, BackupFault | 'cancelled' | 'too_large'>> => {
	const picked = await services.files.pickText(MAX_BACKUP_BYTES);
	return picked.ok ? readBackupFile(picked.value) : picked;
};

/** Merges `backup` in one transaction and returns whether it committed. `onProgress` receives a fraction from 0 to 1. */
export const applyBackup = async (
	runtime: Runtime,
	backup: Backup,
	onProgress: (fraction: number) => void,
): Promise<boolean> => {
	const outcome = await applyChange(runtime, (tx) =>
		restoreBackup(tx, backup, (batchCount) => onProgress(batchCount / backup.batches.length)),
	);
	if (!outcome.ok) return false;
	backupStore.setState(({ lastBackupAt }) => ({ lastBackupAt: Math.max(lastBackupAt ?? 0, backup.madeAt) }));
	settingsStore.setState({ onboarded: true });
	return true;
};
