import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { CalendarDate } from '@/types/basics';
import type { Confirmation, RefusalReason } from '@/types/refusal';

/** A query's or a change's turn at the database, with the facts that it may depend on. */
export interface Tx {
	sql: SqliteRemoteDatabase;
	/** Milliseconds since 1970. */
	now: number;
	today: CalendarDate;
	/** The currency of the phone's region, for as long as the user has chosen none. */
	localCurrency: string;
	/** What the user has said yes to. */
	confirmed: readonly Confirmation[];
	newId(): string;
}

/** Thrown inside a change to roll it back. `Database.write` turns it into a value. */
export class Refusal extends Error {
	constructor(readonly reason: RefusalReason | Confirmation) {
		super(reason);
	}
}

export const requireYes = (tx: Tx, question: Confirmation): void => {
	if (!tx.confirmed.includes(question)) throw new Refusal(question);
};
