import type { SqlConnection } from '@/services/sqlite';

export type OpenFailure = 'newer_version' | 'migration_failed';

/** Commits when `work` ends and rolls back when it throws. */
export const atomically = async <Value>(connection: SqlConnection, work: () => Promise<Value>): Promise<Value> => {
	await connection.exec('BEGIN IMMEDIATE');
	try {
		const value = await work();
		await connection.exec('COMMIT');
		return value;
	} catch (error) {
		// After a full disk SQLite has rolled back already, and the second try must not hide the first error.
		await connection.exec('ROLLBACK').catch(() => undefined);
		throw error;
	}
};

/** Brings the database up to date in one transaction, so that a failure leaves it as it was. */
export const migrate = async (
	connection: SqlConnection,
	migrations: readonly string[],
): Promise<OpenFailure | null> => {
	const [row] = await connection.query('PRAGMA user_version', []);
	const version = Number(row?.[0]);
	if (version > migrations.length) return 'newer_version';
	if (version === migrations.length) return null;

	const script = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`].join(';\n');
	return atomically(connection, () => connection.exec(script)).then(
		() => null,
		() => 'migration_failed',
	);
};
