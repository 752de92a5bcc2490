import { inArray, or, type SQL, type SQLWrapper } from 'drizzle-orm/sql';
import type { RowState, RowValues, StoredRow, TableKey } from '@/types/mirror';
import { groupedBy } from '@/utils/lists';
import { FIELDS } from '@/utils/mirror/fields';
import { isLive, ownersOf } from '@/utils/mirror/rows';
import { among } from '../bulk';
import { columnOf } from '../jsonRows';
import type { Tx } from '../transaction';
import { mirrorRows } from './schema';
import { TABLES } from './tables';

const readValues = async (tx: Tx, key: TableKey, ids: string[]): Promise<Map<unknown, RowValues>> => {
	const table = TABLES[key];
	const columns = Object.fromEntries(['id', ...FIELDS[key]].map((field) => [field, columnOf(table, field)]));
	const rows = await tx.sql.select(columns).from(table).where(among(table.id, ids));
	return new Map(rows.map((values) => [values.id, values]));
};

const readRows = async (tx: Tx, which: SQL | undefined): Promise<StoredRow[]> => {
	const { table, id, owner, life, since, stamps, held, file } = mirrorRows;
	const rows = await tx.sql
		.select({ table, id, owner, life, since, stamps, values: held, file })
		.from(mirrorRows)
		.where(which);
	const shown = rows.filter((row) => isLive(row) && !row.values);
	for (const [key, group] of groupedBy(shown, (row) => row.table)) {
		const ids = group.map((row) => row.id);
		const values = await readValues(tx, key, ids);
		for (const row of group) row.values = values.get(row.id) ?? null;
	}
	return rows;
};

/** All the rows of these owners, given as a list or as a query. */
export const readOwned = (tx: Tx, owners: string[] | SQLWrapper): Promise<StoredRow[]> =>
	readRows(tx, Array.isArray(owners) ? among(mirrorRows.owner, owners) : inArray(mirrorRows.owner, owners));

/** All that merging these rows could touch. A payment can move, so its owner here may be another. */
export const readAround = (tx: Tx, rows: readonly RowState[]): Promise<StoredRow[]> => {
	const paymentIds = rows.filter((row) => row.table === 'payments').map((row) => row.id);
	const holders = tx.sql.select({ owner: mirrorRows.owner }).from(mirrorRows).where(among(mirrorRows.id, paymentIds));
	return readRows(tx, or(among(mirrorRows.owner, [...ownersOf(rows)]), inArray(mirrorRows.owner, holders)));
};
