import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunksOf } from '@/utils/lists';
import type { Tx } from './transaction';

/** Keeps the widest table's insert well under SQLite's 32,766 parameters. */
const ROWS_PER_INSERT = 250;

export const insertRows = async <Table extends SQLiteTable>(
	tx: Tx,
	table: Table,
	rows: readonly Table['$inferInsert'][],
): Promise<void> => {
	for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) await tx.sql.insert(table).values(chunk);
};

/** `column IN (...)` as one parameter, however long the list. */
export const among = (column: SQLiteColumn, values: readonly (string | number)[]): SQL =>
	sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
