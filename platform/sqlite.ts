import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/services/sqlite';

/** Without a limit, the write-ahead log keeps the size of the largest transaction, such as a restore. */
const MAX_IDLE_WAL_BYTES = 8_000_000;
const KEPT_STATEMENTS = 100;

export const openSqlite = async (lockingMode: 'NORMAL' | 'EXCLUSIVE' = 'NORMAL'): Promise<SqlConnection> => {
	const database = await openDatabaseAsync('sayso.db');
	await database.execAsync(
		`PRAGMA locking_mode = ${lockingMode}; PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = ${MAX_IDLE_WAL_BYTES}`,
	);

	/** Least recently used first. Preparing and finalizing would each cost a trip to the database's thread. */
	const idle = new Map<string, SQLiteStatement>();

	// A statement has one cursor, so it leaves the map while it runs.
	const take = (sql: string) => {
		const statement = idle.get(sql);
		idle.delete(sql);
		return statement;
	};

	const putBack = async (sql: string, statement: SQLiteStatement) => {
		const [oldest = sql] = idle.keys();
		const spare = take(sql) ?? (idle.size >= KEPT_STATEMENTS ? take(oldest) : undefined);
		idle.set(sql, statement);
		await spare?.finalizeAsync();
	};

	return {
		exec: (sql) => database.execAsync(sql),
		query: async (sql, params) => {
			const statement = take(sql) ?? (await database.prepareAsync(sql));
			let rows: SqlValue[][];
			try {
				const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
				rows = await result.getAllAsync();
			} catch (error) {
				// Finalizing a failed statement fails too, and must not hide the first error.
				await statement.finalizeAsync().catch(() => {});
				throw error;
			}
			await putBack(sql, statement);
			return rows;
		},
	};
};
