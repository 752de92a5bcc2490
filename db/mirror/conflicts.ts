import { and, count, eq, gt, inArray, isNotNull, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Clash, Conflicts } from '@/types/mirror';
import { groupedBy } from '@/utils/lists';
import { SUMMARY_COLUMNS } from '../documents/list';
import { requireDocument } from '../documents/read';
import { movePayments, removeDocument } from '../documents/remove';
import { documents } from '../schema';
import type { Tx } from '../transaction';
import { readStranded } from './stranded';

const readSharing = async (tx: Tx, kind: Clash['kind'], column: SQLiteColumn, counts?: SQL): Promise<Clash[]> => {
	const repeated = tx.sql.select({ column }).from(documents).where(isNotNull(column)).groupBy(column);
	const rows = await tx.sql
		.select({ shared: column, summary: SUMMARY_COLUMNS })
		.from(documents)
		.where(and(inArray(column, repeated.having(gt(count(), 1))), counts))
		.orderBy(documents.createdAt, documents.id);
	return [...groupedBy(rows, ({ shared, summary }) => `${summary.type} ${shared}`).values()]
		.filter((group) => group.length > 1)
		.map((group) => ({ kind, documents: group.map(({ summary }) => summary) }));
};

export const readConflicts = async (tx: Tx): Promise<Conflicts> => {
	const conversions = await readSharing(tx, 'conversion', documents.sourceEstimateId, eq(documents.voided, false));
	const numbers = await readSharing(tx, 'number', documents.number);
	// Two invoices for one job mostly share a number too, and deleting one settles both clashes.
	const isPartOf = (clash: Clash, other: Clash): boolean =>
		clash.documents.every(({ id }) => other.documents.some((document) => document.id === id));
	const apart = numbers.filter((clash) => !conversions.some((other) => isPartOf(clash, other)));
	return { clashes: [...conversions, ...apart], stranded: await readStranded(tx) };
};

/** Deletes one of two invoices for the same job. What was paid on it counts on the one that is kept. */
export const removeTwinInvoice = async (tx: Tx, id: string, keptId: string): Promise<void> => {
	await movePayments(tx, id, (await requireDocument(tx, keptId)).id);
	await removeDocument(tx, id);
};
