import { toSnakeCase } from 'drizzle-orm/casing';
import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';
import type { Tx } from './transaction';

// Each statement is a trip to the database's thread, so these pass any number of rows as one JSON parameter.

type Rows = readonly (Record<string, unknown> | null)[];

export const columnOf = (table: SQLiteTable, field: string): SQLiteColumn =>
	getTableColumns(table)[field] as SQLiteColumn;

export const columnNames = (table: SQLiteTable, fields: readonly string[]): string[] =>
	fields.map((field) => `"${toSnakeCase(columnOf(table, field).name)}"`);

/** A query whose columns are the fields, in order. As JSONB each row is parsed once, and not once a column. */
const selectRows = (columns: string[], fields: string[], rows: Rows): SQL => {
	const json = JSON.stringify(rows.map((row) => fields.map((field) => row?.[field])));
	const picks = columns.map((column, index) => `row ->> ${index} as ${column}`);
	return sql`with given as materialized (select jsonb(value) as row from json_each(${json}))
		select ${sql.raw(picks.join())} from given where true`;
};

const takenFrom = (source: string, columns: string[]): SQL =>
	sql.raw(columns.flatMap((column) => (column === '"id"' ? [] : `${column} = ${source}.${column}`)).join());

export const upsertRows = async (tx: Tx, table: SQLiteTable, fields: string[], rows: Rows): Promise<void> => {
	if (rows.length === 0) return;
	const columns = columnNames(table, fields);
	await tx.sql.run(sql`insert into ${table} (${sql.raw(columns.join())}) ${selectRows(columns, fields, rows)}
		on conflict do update set ${takenFrom('excluded', columns)}`);
};

/** Each row holds an `id` and the same fields to set. */
export const updateRows = async (tx: Tx, table: SQLiteTable, rows: Rows): Promise<void> => {
	if (!rows[0]) return;
	const fields = Object.keys(rows[0]);
	const columns = columnNames(table, fields);
	await tx.sql.run(sql`update ${table} set ${takenFrom('changed', columns)}
		from (${selectRows(columns, fields, rows)}) as changed where ${table}.id = changed.id`);
};
