import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm/sql';
import type { RowState } from '@/types/mirror';
import { mergeRows } from '@/utils/mirror/merge';
import { liveIn, ownersOf } from '@/utils/mirror/rows';
import { among } from '../bulk';
import type { Tx } from '../transaction';
import { readAround, readOwned } from './read';
import { mirrorFiles, mirrorRows } from './schema';
import { storeRows } from './store';

// Every row names the one file that holds its current state. So a row with no file is waiting, a file that no row
// names can go, and when a file vanishes its rows are simply saved again.

/** Bounds how long one file holds up the screen and the database. */
export const OWNERS_AT_ONCE = 100;

export type KnownFile = typeof mirrorFiles.$inferSelect;

export const readKnownFiles = (tx: Tx): Promise<KnownFile[]> => tx.sql.select().from(mirrorFiles);

const noteFile = async (tx: Tx, name: string, writer: string | null): Promise<number> =>
	(await tx.sql.insert(mirrorFiles).values({ name, writer }).returning({ id: mirrorFiles.id }).get()).id;

export const mergeFile = async (
	tx: Tx,
	name: string,
	rows: readonly RowState[],
	ownFiles: ReadonlySet<number>,
): Promise<void> => {
	const file = await noteFile(tx, name, null);
	const remoteRows = rows.map((row) => ({ ...row, file }));
	const localRows = await readAround(tx, rows);
	await storeRows(tx, localRows, mergeRows(localRows, remoteRows, ownFiles));
};

/** The rows that these files hold, or with null the ones that are waiting. */
export type RowSource = number[] | null;

const ownersIn = (tx: Tx, source: RowSource) =>
	tx.sql
		.selectDistinct({ owner: sql`+${mirrorRows.owner}`.as('owner') })
		.from(mirrorRows)
		.where(source ? among(mirrorRows.file, source) : isNull(mirrorRows.file));

/** Counts documents, customers, prices and profile details, not their rows. */
export const countRecords = (tx: Tx, source: RowSource): Promise<number> =>
	tx.sql.$count(ownersIn(tx, source).as('owners'));

export const hasRecords = async (tx: Tx, source: RowSource): Promise<boolean> =>
	(await ownersIn(tx, source).limit(1)).length > 0;

/**
 * Hands some of the source's rows to a file that is about to be written. An edit made meanwhile takes its row out
 * again. A payment takes its whole document along, so that wherever it is stranded the document can be brought back.
 */
export const claimRows = async (tx: Tx, name: string, writer: string, source: RowSource): Promise<RowState[]> => {
	const owned = await readOwned(tx, ownersIn(tx, source).limit(OWNERS_AT_ONCE));
	const files = new Set<number | null>(source ?? [null]);
	const paid = ownersOf(liveIn('payments', owned).filter((row) => files.has(row.file)));
	const inSource = source ? among(mirrorRows.file, source) : isNull(mirrorRows.file);
	await tx.sql
		.update(mirrorRows)
		.set({ file: await noteFile(tx, name, writer) })
		.where(and(among(mirrorRows.owner, [...ownersOf(owned)]), sql`+(${inSource})`));
	return owned.filter((row) => files.has(row.file) || (paid.has(row.owner) && row.values));
};

/** True if any row came from, or was saved to, a file that `writerId` did not write. */
export const hasRowsFromOtherWriters = async (tx: Tx, writerId: string): Promise<boolean> => {
	const otherFileIds = tx.sql
		.select({ id: mirrorFiles.id })
		.from(mirrorFiles)
		.where(sql`${mirrorFiles.writer} is not ${writerId}`);
	const rows = await tx.sql
		.select({ id: mirrorRows.id })
		.from(mirrorRows)
		.where(inArray(mirrorRows.file, otherFileIds))
		.limit(1);
	return rows.length > 0;
};

const isAmong = (names: string[]): SQL => among(mirrorFiles.name, names);

/** For files that are not in iCloud: what they held waits to be saved, and should they turn up they are read anew. */
export const forgetFiles = async (tx: Tx, names: string[]): Promise<void> => {
	const ids = tx.sql.select({ id: mirrorFiles.id }).from(mirrorFiles).where(isAmong(names));
	await tx.sql.update(mirrorRows).set({ file: null }).where(inArray(mirrorRows.file, ids));
	await tx.sql.delete(mirrorFiles).where(isAmong(names));
};

/** This device's files, each with the number of records that it still holds. */
export const readOwnFiles = (tx: Tx, writer: string): Promise<(KnownFile & { records: number })[]> => {
	const { id, name, retiredAt } = mirrorFiles;
	const records = sql<number>`count(distinct ${mirrorRows.owner})`;
	return tx.sql
		.select({ id, name, writer: mirrorFiles.writer, retiredAt, records })
		.from(mirrorFiles)
		.leftJoin(mirrorRows, eq(mirrorRows.file, id))
		.where(eq(mirrorFiles.writer, writer))
		.groupBy(id);
};

export const retireFiles = async (tx: Tx, names: string[]): Promise<void> => {
	await tx.sql.update(mirrorFiles).set({ retiredAt: tx.now }).where(isAmong(names));
};
