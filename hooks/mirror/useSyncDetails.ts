import { useStore } from 'zustand';
import { countRecords } from '@/db/mirror/files';
import { mirrorRows } from '@/db/mirror/schema';
import { TABLES } from '@/db/mirror/tables';
import { useLive } from '@/hooks/app/useLive';
import { liveQuery } from '@/operations/queries';
import { mirrorStore, syncStatusStore } from '@/store/mirror';
import type { FilesLeft } from '@/types/mirror';

/** Triggers write `mirror_rows` without a change event, so the query also depends on their source tables. */
const SOURCE_TABLES = [mirrorRows, ...Object.values(TABLES)];

interface SyncDetails {
	lastSavedAt: number | null;
	lastReadAt: number | null;
	/** The number of records with unsaved changes. Undefined while loading. */
	pendingCount: number | undefined;
	skippedFiles: FilesLeft;
}

export const useSyncDetails = (): SyncDetails => {
	const { lastSavedAt, lastReadAt } = useStore(mirrorStore);
	const skippedFiles = useStore(syncStatusStore, (status) => status.skippedFiles);
	const pendingCount = useLive((db) =>
		liveQuery(db, ['mirrorPendingCount'], SOURCE_TABLES, (tx) => countRecords(tx, null)),
	);
	return { lastSavedAt, lastReadAt, pendingCount, skippedFiles };
};
