import { useStore } from 'zustand';
import { readFirstDocumentTime } from '@/db/backup';
import { documents } from '@/db/schema';
import { useLive } from '@/hooks/app/useLive';
import { useMirrorState } from '@/hooks/mirror/useMirrorState';
import { liveQuery } from '@/operations/queries';
import { backupStore } from '@/store/backup';
import { clockStore } from '@/store/clock';
import { isBackupDue } from '@/utils/backup/reminder';

interface BackupReminder {
	isDue: boolean;
	dismissReminder(): void;
}

export const useBackupReminder = (): BackupReminder => {
	const history = useStore(backupStore);
	const now = useStore(clockStore, (clock) => clock.now);
	const mirrorState = useMirrorState();
	const firstDocumentAt =
		useLive((db) => liveQuery(db, ['firstDocumentTime'], [documents], readFirstDocumentTime)) ?? null;
	const isMirrored = mirrorState === 'connected' || mirrorState === 'starting';

	return {
		isDue: !isMirrored && isBackupDue({ ...history, firstDocumentAt }, now),
		dismissReminder: () => void backupStore.setState({ reminderDismissedAt: now }),
	};
};
