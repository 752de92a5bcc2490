import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableName } from 'drizzle-orm/table';
import { getTableColumns } from 'drizzle-orm/utils';
import { TABLES } from '@/db/mirror/tables';
import type { SqlConnection, SqlValue } from '@/services/sqlite';
import { TABLE_KEYS, type TableKey } from '@/types/mirror';

export type SnapshotRow = Record<string, SqlValue> & { table: TableKey; id: string };

/** Every row of the business tables by ID, including derived columns. */
export type Snapshot = Map<string, SnapshotRow>;

const buildTableQuery = (key: TableKey): string => {
	const pairs = Object.keys(getTableColumns(TABLES[key])).map((field) => `'${field}', "${toSnakeCase(field)}"`);
	return `select json_object('table', '${key}', ${pairs.join()}) from ${getTableName(TABLES[key])}`;
};

const SNAPSHOT_QUERY = TABLE_KEYS.map(buildTableQuery).join(' union all ');

/** Uses plain SQL, so that the result does not depend on the mirror's own read path. */
export const readSnapshot = async (connection: SqlConnection): Promise<Snapshot> => {
	const results = await connection.query(SNAPSHOT_QUERY, []);
	const rows = results.map(([json]): SnapshotRow => JSON.parse(String(json)));
	return new Map(rows.map((row) => [row.id, row]));
};

export const selectRows = (snapshot: Snapshot, table: TableKey): SnapshotRow[] =>
	[...snapshot.values()].filter((row) => row.table === table);

/** Returns the rows of every table by table name, including the mirror's metadata. */
export const dumpDatabase = async (connection: SqlConnection): Promise<Record<string, SqlValue[][]>> => {
	const names = await connection.query(
		"select name from sqlite_schema where type = 'table' and name not like 'sqlite_%' order by name",
		[],
	);
	const dump: Record<string, SqlValue[][]> = {};
	for (const [name] of names) dump[String(name)] = await connection.query(`select * from ${name}`, []);
	return dump;
};

/** Copies all rows into the newly opened, empty `target`, as a device backup does. */
export const copyDatabase = async (source: SqlConnection, target: SqlConnection): Promise<void> => {
	for (const [table, rows] of Object.entries(await dumpDatabase(source))) {
		for (const row of rows) await target.query(`insert into ${table} values (${row.map(() => '?').join()})`, row);
	}
};
