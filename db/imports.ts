import { getTableColumns } from 'drizzle-orm';
import { chunksOf } from '@/utils/lists';
import { updateRows, upsertRows } from './jsonRows';
import { saveRegionCurrency } from './profile';
import { priceItems, type customers } from './schema';
import type { Tx } from './transaction';

export const ROWS_PER_PROGRESS_STEP = 1000;

/** Inserts the rows without an `id` and updates the others. `onProgress` receives the completed fraction. */
export const importRows = async (
	tx: Tx,
	table: typeof priceItems | typeof customers,
	rows: readonly object[],
	onProgress: (fraction: number) => void,
): Promise<void> => {
	if (table === priceItems) await saveRegionCurrency(tx);
	const fields = Object.keys(getTableColumns(table));
	const chunks = chunksOf(rows, ROWS_PER_PROGRESS_STEP);

	for (const [index, chunk] of chunks.entries()) {
		const newRows = chunk.filter((row) => !('id' in row));
		const changedRows = chunk.filter((row) => 'id' in row);
		await upsertRows(
			tx,
			table,
			fields,
			newRows.map((row) => ({ ...row, id: tx.newId(), createdAt: tx.now, updatedAt: tx.now })),
		);
		await updateRows(
			tx,
			table,
			table === priceItems ? changedRows.map((row) => ({ ...row, updatedAt: tx.now })) : changedRows,
		);
		onProgress((index + 1) / chunks.length);
	}
};
