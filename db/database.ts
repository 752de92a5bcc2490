import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { Device } from '@/services/device';
import type { SqlConnection, SqlValue } from '@/services/sqlite';
import type { Outcome, Unsubscribe } from '@/types/basics';
import type { Confirmation, RefusalReason } from '@/types/refusal';
import { calendarDateOf } from '@/utils/dates';
import { currencyOf } from '@/utils/region';
import { createRowId } from './ids';
import { atomically, migrate, type OpenFailure } from './migrate';
import { stampChangesAt, startCapture } from './mirror/capture';
import { Refusal, type Tx } from './transaction';

export type Work<Value> = (tx: Tx) => Promise<Value>;
type WriteOutcome<Value> = Outcome<Value, RefusalReason | Confirmation>;

/** Reads and writes take turns. Work must use only its `tx`: a call to `read` or `write` from inside waits forever. */
export interface Database {
	read<Value>(query: Work<Value>): Promise<Value>;
	/** All or nothing. A refusal is a value, and a failure of the database itself rejects. */
	write<Value>(change: Work<Value>, confirmed?: readonly Confirmation[]): Promise<WriteOutcome<Value>>;
	/** Tells, after each commit, the SQL names of the tables that were written. */
	onChange(listener: (tables: ReadonlySet<string>) => void): Unsubscribe;
}

const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;

/** Drizzle's message lists the bound values, which are customers' data. SQLite's own does not. */
const withoutValues = (error: unknown): never => {
	throw error instanceof DrizzleQueryError ? error.cause : error;
};

export const openDatabase = async (
	connection: SqlConnection,
	device: Pick<Device, 'now' | 'newId' | 'region'>,
	migrations: readonly string[],
): Promise<Outcome<Database, OpenFailure>> => {
	const failure = await migrate(connection, migrations);
	if (failure) return { ok: false, reason: failure };
	// Only now: with foreign keys on, a migration that rebuilds the documents table would delete every line.
	await connection.exec('PRAGMA foreign_keys = ON; PRAGMA cache_size = -20000');
	await startCapture(connection);

	const listeners = new Set<(tables: ReadonlySet<string>) => void>();
	let written = new Set<string>();
	let lastTurn: Promise<unknown> = Promise.resolve();

	const sql = drizzle(
		async (statement, params: SqlValue[], method) => {
			const table = WRITTEN_TABLE.exec(statement)?.[1];
			if (table) written.add(table);
			const rows = await connection.query(statement, params);
			return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
		},
		// Drizzle reads the casing only from its third argument.
		undefined,
		{ casing: 'snake_case' },
	);

	const takeTurn = <Value>(work: Work<Value>, confirmed: readonly Confirmation[] = []): Promise<Value> => {
		const turn = lastTurn.then(() => {
			const now = device.now();
			const facts = { now: now.getTime(), today: calendarDateOf(now), localCurrency: currencyOf(device.region) };
			return work({ ...facts, sql, confirmed, newId: () => createRowId(facts.now, device.newId()) });
		});
		lastTurn = turn.catch(() => undefined);
		return turn.catch(withoutValues);
	};

	const database: Database = {
		read: (query) => takeTurn(query),
		write: async (change, confirmed) => {
			const tables = new Set<string>();
			try {
				const value = await takeTurn((tx) => {
					written = tables;
					return atomically(connection, () => stampChangesAt(connection, tx.now).then(() => change(tx)));
				}, confirmed);
				if (tables.size > 0) listeners.forEach((listener) => listener(tables));
				return { ok: true, value };
			} catch (error) {
				if (error instanceof Refusal) return { ok: false, reason: error.reason };
				throw error;
			}
		},
		onChange: (listener) => {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
	return { ok: true, value: database };
};
