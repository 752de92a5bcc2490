import type { ReactNode } from 'react';
import { BackupReminder } from '@/components/Backup/BackupReminder';
import { useConflicts } from '@/hooks/mirror/useConflicts';
import { useRestoreProgress } from '@/hooks/mirror/useRestoreProgress';
import { DuplicateNotice } from './DuplicateNotice';
import { FolderChangedNotice } from './FolderChangedNotice';
import { OrphanedPaymentNotice } from './OrphanedPaymentNotice';
import { RestoreProgress } from './RestoreProgress';

const ConflictNotices = (): ReactNode => {
	const { clashes, stranded } = useConflicts();
	const [conflict] = clashes;
	const [orphan] = stranded;
	return (
		<>
			{conflict && (
				<DuplicateNotice key={conflict.documents[0]?.id} conflict={conflict} remainingCount={clashes.length - 1} />
			)}
			{orphan && <OrphanedPaymentNotice orphan={orphan} />}
		</>
	);
};

export const StorageNotices = (): ReactNode => {
	// During a restore, a file that is not merged yet may already resolve a conflict.
	if (useRestoreProgress()) return <RestoreProgress />;
	return (
		<>
			<FolderChangedNotice />
			<ConflictNotices />
			<BackupReminder />
		</>
	);
};
