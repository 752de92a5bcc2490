import type { z } from 'zod';
import { ROW_SCHEMAS, TABLE_KEYS, type TableKey } from '@/types/mirror';

/** Fields that merge as one. The first names their stamp. */
export type FieldGroup = [string, ...string[]];

const TOGETHER: { [Key in TableKey]?: (keyof z.infer<(typeof ROW_SCHEMAS)[Key]>)[][] } = {
	documents: [
		['customerId', 'customerSnapshot'],
		['discountType', 'discountValue'],
		['depositType', 'depositValue'],
	],
	lines: [['unitPriceCents', 'priceSource', 'priceItemId', 'sourceText', 'flagged', 'flagReason', 'priceChoicesCents']],
};

const ALL_GROUPS: string[][] = Object.values(TOGETHER).flat();

/**
 * Returns the fields of `edited` that differ from `initial`, with the rest of their groups. A form saves only these,
 * so that it does not revert what another device changed while it was open.
 */
export const getChangedFields = <Fields extends object>(initial: Partial<Fields>, edited: Fields): Partial<Fields> => {
	const changedNames = Object.entries(edited)
		.filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Fields]))
		.flatMap(([name]) => ALL_GROUPS.find((group) => group.includes(name)) ?? name);
	return Object.fromEntries(Object.entries(edited).filter(([name]) => changedNames.includes(name))) as Partial<Fields>;
};

const forEachTable = <Value>(valueOf: (table: TableKey) => Value): Record<TableKey, Value> =>
	Object.fromEntries(TABLE_KEYS.map((table) => [table, valueOf(table)])) as Record<TableKey, Value>;

/** All but the ID. */
export const FIELDS = forEachTable((table) => Object.keys(ROW_SCHEMAS[table].shape).filter((field) => field !== 'id'));

export const FIELD_GROUPS = forEachTable((table) => {
	const together: string[][] = TOGETHER[table] ?? [];
	const alone = FIELDS[table].filter((field) => !together.flat().includes(field));
	return [...together, ...alone.map((field) => [field])] as FieldGroup[];
});

/** A part of a document is shown only while that document is. */
export const IS_PART = forEachTable((table) => FIELDS[table].includes('documentId'));
