import type { RowState } from '@/types/mirror';
import { IS_PART } from './fields';

/**
 * How far each event raises a row's life. A payment that is put to new use outlives its document's deletion on
 * another device, and nothing but a restore outlives taking a payment back.
 */
export const LIFE_STEP = { deleted: 1, revived: 1, reused: 2, takenBack: 1001 };

export const keyOf = (row: Pick<RowState, 'table' | 'id'>): string => `${row.table} ${row.id}`;

export const byKey = <Row extends RowState>(rows: readonly Row[]): Map<string, Row> =>
	new Map(rows.map((row) => [keyOf(row), row]));

export const isLive = (row: Pick<RowState, 'life'>): boolean => row.life % 2 === 1;

export const ownersOf = (rows: readonly Pick<RowState, 'owner'>[]): Set<string> =>
	new Set(rows.map((row) => row.owner));

export const liveIn = <Row extends RowState>(table: RowState['table'], rows: readonly Row[]): Row[] =>
	rows.filter((row) => row.table === table && isLive(row));

/** Tells which of these rows belong in the app's tables. They must include all the rows of each owner. */
export const shownAmong = (rows: readonly RowState[]): ((row: RowState) => boolean) => {
	const documents = ownersOf(liveIn('documents', rows));
	return (row) => isLive(row) && (!IS_PART[row.table] || documents.has(row.owner));
};

/** The deleted documents that still have a payment. */
export const strandedOwners = (rows: readonly RowState[]): Set<string> => {
	const isShown = shownAmong(rows);
	return ownersOf(liveIn('payments', rows).filter((payment) => !isShown(payment)));
};
