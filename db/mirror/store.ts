import { TABLE_KEYS, type RowValues, type StoredRow } from '@/types/mirror';
import { groupedBy } from '@/utils/lists';
import { FIELDS, IS_PART } from '@/utils/mirror/fields';
import { byKey, keyOf, shownAmong } from '@/utils/mirror/rows';
import { among } from '../bulk';
import { settleDocuments } from '../documents/settle';
import { upsertRows } from '../jsonRows';
import type { Tx } from '../transaction';
import { withoutCapture } from './capture';
import { mirrorRows } from './schema';
import { TABLES } from './tables';

const NOTED = ['id', 'table', 'owner', 'life', 'since', 'stamps', 'held', 'file'];

/** Removals come last, so that a payment moves before its old document takes it along. */
const writeTables = async (tx: Tx, shown: StoredRow[], removed: StoredRow[]): Promise<void> => {
	const shownIn = groupedBy(shown, (row) => row.table);
	for (const key of TABLE_KEYS) {
		await upsertRows(tx, TABLES[key], ['id', ...FIELDS[key]], shownIn.get(key)?.map((row) => row.values) ?? []);
	}
	for (const [key, rows] of groupedBy(removed, (row) => row.table)) {
		const ids = rows.map((row) => row.id);
		await tx.sql.delete(TABLES[key]).where(among(TABLES[key].id, ids));
	}
};

const documentsOf = (row: StoredRow): string[] => {
	if (row.table === 'documents') return [row.id, String(row.values?.sourceEstimateId ?? row.id)];
	return IS_PART[row.table] ? [row.owner] : [];
};

/** Takes the database from one state of some owners' rows to another, and writes only what differs. */
export const storeRows = async (tx: Tx, before: StoredRow[], after: StoredRow[]): Promise<void> => {
	const known = byKey(before);
	const [wasShown, isShown] = [shownAmong(before), shownAmong(after)];
	const notes: RowValues[] = [];
	const [shown, replaced, removed]: [StoredRow[], StoredRow[], StoredRow[]] = [[], [], []];

	for (const row of after) {
		const old = known.get(keyOf(row));
		const inTable = old && wasShown(old) ? old : null;
		const belongs = isShown(row);
		if (row !== old || belongs !== Boolean(inTable)) notes.push({ ...row, held: belongs ? null : row.values });
		if (belongs && row.values === inTable?.values) continue;
		if (belongs) shown.push(row);
		if (inTable) (belongs ? replaced : removed).push(inTable);
	}

	await upsertRows(tx, mirrorRows, NOTED, notes);
	if (shown.length + removed.length === 0) return;
	await withoutCapture(tx, () => writeTables(tx, shown, removed));
	await settleDocuments(tx, [...new Set([...shown, ...replaced, ...removed].flatMap(documentsOf))]);
};
