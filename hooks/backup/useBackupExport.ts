import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/app/useRuntime';
import { shareBackup } from '@/operations/backup';
import { backupStore } from '@/store/backup';
import { prompt, type Question } from '@/store/prompts';
import { BACKUP_MEGABYTES } from '@/types/backup';
import type { CalendarDate } from '@/types/basics';
import { calendarDateOf } from '@/utils/dates';

const TOO_LARGE: Question = {
	title: 'Too much for one backup file',
	message: `A backup file holds up to ${BACKUP_MEGABYTES} MB. Export and delete your oldest documents, then try again.`,
};

interface BackupExport {
	lastBackupDate: CalendarDate | null;
	exportBackup(): Promise<void>;
}

export const useBackupExport = (): BackupExport => {
	const runtime = useRuntime();
	const lastBackupAt = useStore(backupStore, (history) => history.lastBackupAt);
	return {
		lastBackupDate: lastBackupAt === null ? null : calendarDateOf(lastBackupAt),
		exportBackup: async () => {
			const outcome = await shareBackup(runtime);
			if (!outcome.ok) await prompt('question', TOO_LARGE);
		},
	};
};
