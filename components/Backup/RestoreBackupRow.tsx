import { useState, type ReactNode } from 'react';
import { MenuRow } from '@/components/ui';
import { useBackupImport } from '@/hooks/backup/useBackupImport';
import type { Backup } from '@/types/backup';
import { RestoreSheet } from './RestoreSheet';

interface RestoreBackupRowProps {
	detail: string;
}

export const RestoreBackupRow = ({ detail }: RestoreBackupRowProps): ReactNode => {
	const { pickFile } = useBackupImport();
	const [backup, setBackup] = useState<Backup | null>(null);
	return (
		<>
			<MenuRow
				icon='download-outline'
				label='Restore from a backup file'
				detail={detail}
				onPress={async () => setBackup(await pickFile())}
			/>
			{backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
		</>
	);
};
