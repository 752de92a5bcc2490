import { toSnakeCase } from 'drizzle-orm/casing';
import { sql } from 'drizzle-orm/sql';
import { chunksOf } from '@/utils/lists';
import { ROWS_PER_INSERT } from './bulk';
import { saveRegionCurrency } from './profile';
import { priceItems, type customers } from './schema';
import type { Tx } from './transaction';

/** Adds the rows that have no ID and updates those that have one, telling what share is done as it goes. */
export const importRows = async (
	tx: Tx,
	table: typeof priceItems | typeof customers,
	rows: readonly object[],
	onProgress: (share: number) => void,
): Promise<void> => {
	if (table === priceItems) await saveRegionCurrency(tx);
	const chunks = chunksOf(rows, ROWS_PER_INSERT);
	const fields = ['updatedAt', ...Object.keys(rows[0] ?? {})].filter((field) => field !== 'id' && field in table);
	const set = Object.fromEntries(fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]));

	for (const [index, chunk] of chunks.entries()) {
		const values = chunk.map((row) => ({ id: tx.newId(), createdAt: tx.now, updatedAt: tx.now, ...row }));
		await tx.sql
			.insert(table)
			.values(values as never)
			.onConflictDoUpdate({ target: table.id, set });
		onProgress((index + 1) / chunks.length);
	}
};
