import { getTableName, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { errorKind } from '../failures';
import type { Records } from '../parts';
import { SettingsError } from '../settings/read';
import { createPostgresMeter } from './meter';
import { migrateDatabase } from './migrate';
import { postgresReceiptMemory } from './receiptMemory';
import { rateLimits } from './schema';
import { sweep, SWEEP_EVERY_MS } from './sweep';

// All free calls pass through one counter's row, and would queue for the disk there. Without that wait, a crash of
// PostgreSQL can lose the last moment's counts, which errs in the users' favor.
const SESSION_SETTINGS = "set synchronous_commit = off; set statement_timeout = '3s'";

export const openPostgresRecords = async (connectionString: string, logger: Logger): Promise<Records> => {
	await migrateDatabase(connectionString).catch((error: unknown) => {
		throw new SettingsError(
			`DATABASE_URL names a database that could not be opened and migrated (${errorKind(error)}).`,
		);
	});

	const report = (event: string) => (error: unknown) => logger.error({ detail: errorKind(error) }, event);
	const pool = new Pool({
		connectionString,
		connectionTimeoutMillis: 5000,
		query_timeout: 5000,
		onConnect: (client) => client.query(SESSION_SETTINGS),
	});
	// The pool drops a broken connection and opens another when it next needs one.
	pool.on('error', report('database connection lost'));

	const db = drizzle(pool);
	const sweepNow = (): Promise<void> => sweep(db, Date.now()).catch(report('sweep failed'));
	await sweepNow();
	const sweeper = setInterval(sweepNow, SWEEP_EVERY_MS);
	let ping: Promise<unknown> | null = null;

	return {
		meter: createPostgresMeter(db),
		receipts: postgresReceiptMemory(db),
		rateLimiter: (options) =>
			new RateLimiterPostgres({
				...options,
				storeClient: pool,
				storeType: 'pool',
				tableName: getTableName(rateLimits),
				tableCreated: true,
				clearExpiredByTimeout: false,
				keyPrefix: '',
				// Past its limit, a flood no longer writes to the database.
				inMemoryBlockOnConsumed: options.points + 1,
				insuranceLimiter: new RateLimiterMemory(options),
			}),
		// The health check has no rate limit, so all who ask at once share one query.
		ping: async () => {
			await (ping ??= db.execute(sql`select 1`).finally(() => (ping = null)));
		},
		close: async () => {
			clearInterval(sweeper);
			await pool.end();
		},
	};
};
