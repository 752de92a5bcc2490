import { useRuntime } from '@/hooks/app/useRuntime';
import { applyBackup, pickBackup } from '@/operations/backup';
import { prompt, type Question } from '@/store/prompts';
import { BACKUP_MEGABYTES, type Backup, type BackupFault } from '@/types/backup';

const ERROR_PROMPTS: Record<BackupFault | 'too_large', Question> = {
	damaged: {
		title: 'This backup is damaged',
		message: 'The file is cut short or was altered. Nothing was changed. Download it again, or choose another backup.',
	},
	newer_version: {
		title: 'Update Sayso first',
		message: 'A newer version of Sayso made this backup. Nothing was changed.',
	},
	not_a_backup: {
		title: 'That is not a Sayso backup',
		message: 'Nothing was changed. Look for a file whose name starts with “Sayso backup”.',
	},
	too_large: {
		title: 'That file is too large',
		message: `A Sayso backup is at most ${BACKUP_MEGABYTES} MB. Nothing was changed.`,
	},
};

interface BackupImport {
	/** Resolves to null if the user cancels, or after telling the user why the file is invalid. */
	pickFile(): Promise<Backup | null>;
	applyBackup(backup: Backup, onProgress: (fraction: number) => void): Promise<boolean>;
}

export const useBackupImport = (): BackupImport => {
	const runtime = useRuntime();
	return {
		pickFile: async () => {
			const outcome = await pickBackup(runtime);
			if (outcome.ok) return outcome.value;
			if (outcome.reason !== 'cancelled') void prompt('question', ERROR_PROMPTS[outcome.reason]);
			return null;
		},
		applyBackup: (backup, onProgress) => applyBackup(runtime, backup, onProgress),
	};
};
