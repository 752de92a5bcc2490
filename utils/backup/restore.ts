import type { RowState, StoredRow } from '@/types/mirror';
import { IS_PART } from '@/utils/mirror/fields';
import { byKey, isLive, keyOf, LIFE_STEP, ownersOf } from '@/utils/mirror/rows';

const lastEdit = (row: RowState): number => Math.max(row.since, ...Object.values(row.stamps));

const liveRecords = (rows: readonly RowState[]): Set<string> =>
	ownersOf(rows.filter((row) => isLive(row) && !IS_PART[row.table]));

/**
 * Turns a backup's rows into ones that are safe to merge. A deleted document comes back with its parts. One that is
 * still here does not get back a removed line or payment: that removal is newer work, and it set the total.
 */
export const rowsToRestore = (mine: readonly RowState[], backup: readonly RowState[]): StoredRow[] => {
	const known = byKey(mine);
	const [here, inBackup] = [liveRecords(mine), liveRecords(backup)];

	return backup.flatMap((saved) => {
		const row = { ...saved, file: null };
		const local = known.get(keyOf(row));
		if (!local) return row;
		if (!isLive(row)) return isLive(local) && (!inBackup.has(row.owner) || lastEdit(local) >= row.since) ? [] : row;
		const revives = !isLive(local) && inBackup.has(row.owner) && !here.has(row.owner);
		return revives ? { ...row, life: Math.max(row.life, local.life + LIFE_STEP.revived) } : row;
	});
};
