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
