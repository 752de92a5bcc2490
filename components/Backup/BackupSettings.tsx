import type { ReactNode } from 'react';
import { Card, MenuRow, Section, Text } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useBackupExport } from '@/hooks/backup/useBackupExport';
import { shortDate } from '@/utils/dates';
import { RestoreBackupRow } from './RestoreBackupRow';

export const BackupSettings = (): ReactNode => {
	const { lastBackupDate, exportBackup } = useBackupExport();
	const today = useToday();
	return (
		<Section title='Backup'>
			<Card className='gap-1'>
				<MenuRow
					icon='share-outline'
					label='Back up to a file'
					detail={lastBackupDate ? `Last backup made ${shortDate(lastBackupDate, today)}` : 'No backup made yet'}
					onPress={exportBackup}
				/>
				<RestoreBackupRow detail='See what is in it first' />
				<Text look='caption'>
					The file holds all your records and has no password. Keep it somewhere private, away from this phone.
				</Text>
			</Card>
		</Section>
	);
};
