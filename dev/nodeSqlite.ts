import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Libsql from 'libsql';
import { openDatabase, type Database } from '@/db/database';
import type { Device } from '@/services/device';
import type { SqlConnection, SqlValue } from '@/services/sqlite';

const MIGRATIONS_FOLDER = path.join(__dirname, '..', 'drizzle');

/** The app's migrations, read from disk, since only the app's bundler can import `.sql`. */
export const migrationsOnDisk = (): string[] =>
	readdirSync(MIGRATIONS_FOLDER)
		.filter((name) => name.endsWith('.sql'))
		.sort()
		.map((name) => readFileSync(path.join(MIGRATIONS_FOLDER, name), 'utf8'));

interface PreparedStatement {
	statement: Libsql.Statement;
	returnsRows: boolean;
}

/** Real SQLite in Node, for tests, benchmarks and the simulation. */
export const nodeSqlite = (file = ':memory:'): SqlConnection & { close(): void } => {
	const sqlite = new Libsql(file);
	// Preparing a statement compiles its triggers, so statements are cached, as they are on the phone.
	const statements = new Map<string, PreparedStatement>();
	const prepareStatement = (sql: string): PreparedStatement => {
		const statement = sqlite.prepare(sql);
		const prepared = { statement, returnsRows: statement.columns().length > 0 };
		statements.set(sql, prepared);
		return prepared;
	};

	return {
		exec: async (sql) => void sqlite.exec(sql),
		query: async (sql, params) => {
			const { statement, returnsRows } = statements.get(sql) ?? prepareStatement(sql);
			if (returnsRows) return statement.raw().all(params) as SqlValue[][];
			statement.run(params);
			return [];
		},
		close: () => void sqlite.close(),
	};
};

export const openInNode = async (
	device: Pick<Device, 'now' | 'newId' | 'region'>,
	connection: SqlConnection = nodeSqlite(),
): Promise<Database> => {
	const opened = await openDatabase(connection, device, migrationsOnDisk());
	if (!opened.ok) throw new Error(`The database did not open: ${opened.reason}`);
	return opened.value;
};
