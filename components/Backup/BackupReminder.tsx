import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useBackupExport } from '@/hooks/backup/useBackupExport';
import { useBackupReminder } from '@/hooks/backup/useBackupReminder';
import { shortDate } from '@/utils/dates';

export const BackupReminder = (): ReactNode => {
	const { isDue, dismissReminder } = useBackupReminder();
	const { lastBackupDate, exportBackup } = useBackupExport();
	const today = useToday();
	if (!isDue) return null;
	return (
		<Notice
			icon='archive-outline'
			title='Time for a backup'
			message={
				lastBackupDate
					? `Your last one was made ${shortDate(lastBackupDate, today)}.`
					: 'One file keeps your records safe if this phone is lost.'
			}
			actions={[
				{ label: 'Back up now', onPress: exportBackup },
				{ label: 'Not now', onPress: dismissReminder },
			]}
		/>
	);
};
