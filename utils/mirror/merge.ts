import type { RowState, StoredRow } from '@/types/mirror';
import { FIELD_GROUPS, type FieldGroup } from './fields';
import { byKey, isLive, keyOf, liveIn, ownersOf, strandedOwners } from './rows';

const stampOf = (row: RowState, [name]: FieldGroup): number => row.stamps[name] ?? row.since;

const textOf = (row: RowState, group: FieldGroup): string => JSON.stringify(group.map((field) => row.values?.[field]));

/** With equal stamps the values decide, so that every device decides alike. */
const beats = (row: RowState, other: RowState, group: FieldGroup): boolean => {
	const lead = stampOf(row, group) - stampOf(other, group);
	if (lead !== 0) return lead > 0;
	const differs = group.some((field) => row.values?.[field] !== other.values?.[field]);
	return differs && textOf(row, group) > textOf(other, group);
};

/** Whether `row` already holds all that `other` could add. */
const covers = (row: RowState, other: RowState): boolean => {
	if (row.life !== other.life) return row.life > other.life;
	return !isLive(row) || !FIELD_GROUPS[row.table].some((group) => beats(other, row, group));
};

/** Each side has the later edit of some field, so no file holds the result yet. */
const blend = (mine: StoredRow, theirs: StoredRow): StoredRow => {
	const [stamps, values] = [{ ...mine.stamps }, { ...mine.values }];
	for (const group of FIELD_GROUPS[mine.table].filter((each) => beats(theirs, mine, each))) {
		stamps[group[0]] = stampOf(theirs, group);
		for (const field of group) values[field] = theirs.values?.[field];
	}
	return { ...mine, owner: String(values.documentId ?? mine.id), stamps, values, file: null };
};

const mergeRow = (mine: StoredRow, theirs: StoredRow, ownFiles: ReadonlySet<number | null>): StoredRow => {
	if (!covers(mine, theirs)) return covers(theirs, mine) ? theirs : blend(mine, theirs);
	// Were a device to give up its own copy for an equal one, two devices could each count on the other's.
	const takesFile = theirs.file !== null && !ownFiles.has(mine.file) && covers(theirs, mine);
	return takesFile ? { ...mine, file: theirs.file } : mine;
};

/**
 * Deleted rows lose their values, except where a payment is stranded: there the document is kept as the first of
 * `sources` that holds the payment knew it, so that the user can bring it back.
 */
export const withStrandedKept = (rows: StoredRow[], sources: readonly (readonly RowState[])[]): StoredRow[] => {
	const stranded = strandedOwners(rows);
	const payments = byKey(liveIn('payments', rows));
	const kept = sources.flatMap((source) => {
		const holds = liveIn('payments', source).filter((row) => payments.get(keyOf(row))?.owner === row.owner);
		const owners = new Set([...ownersOf(holds)].filter((owner) => stranded.delete(owner)));
		return owners.size > 0 ? source.filter((row) => owners.has(row.owner)) : [];
	});
	const known = byKey(kept);
	return rows.map((row) => {
		if (isLive(row)) return row;
		const copy = known.get(keyOf(row));
		const values = copy?.owner === row.owner ? copy.values : null;
		return values === row.values ? row : { ...row, values };
	});
};

/** Gives every row of both lists. One that gains nothing is returned as the same object. */
export const mergeRows = (
	mine: readonly StoredRow[],
	theirs: readonly StoredRow[],
	ownFiles: ReadonlySet<number> = new Set(),
): StoredRow[] => {
	const merged = byKey(mine);
	for (const row of theirs) {
		const key = keyOf(row);
		const known = merged.get(key);
		merged.set(key, known ? mergeRow(known, row, ownFiles) : row);
	}
	return withStrandedKept([...merged.values()], [mine, theirs]);
};
