import { z } from 'zod';
import { idSchema, instantSchema } from '@/types/basics';
import { ROW_SCHEMAS, TABLE_KEYS, type RowState, type RowValues, type TableKey } from '@/types/mirror';
import { groupedBy } from '@/utils/lists';
import { FIELDS } from './fields';
import { isLive } from './rows';

const packedRowSchema = z.tuple([
	idSchema,
	idSchema,
	z.number().int().positive(),
	instantSchema,
	z.record(z.string(), instantSchema),
	z.custom<unknown[]>(Array.isArray).nullable(),
]);
type PackedRow = z.infer<typeof packedRowSchema>;

/** Field names are given once for each table, which halves the size of a file. */
const batchSchema = z.array(
	z.object({ table: z.enum(TABLE_KEYS), fields: z.array(z.string()), rows: z.array(packedRowSchema) }),
);

export const packBatch = (rows: readonly RowState[]): z.infer<typeof batchSchema> =>
	[...groupedBy(rows, (row) => row.table)].map(([table, group]) => {
		const fields = FIELDS[table].filter((field) => field !== 'documentId');
		const pack = ({ id, owner, life, since, stamps, values }: RowState): PackedRow => {
			return [id, owner, life, since, stamps, values && fields.map((field) => values[field])];
		};
		return { table, fields, rows: group.map(pack) };
	});

const unpackRow = (table: TableKey, fields: string[], packed: PackedRow): RowState => {
	const [id, owner, life, since, stamps, list] = packed;
	const row: RowState = { table, id, owner, life, since, stamps, values: null };
	if (!list && !isLive(row)) return row;

	const given: RowValues = {};
	fields.forEach((field, index) => (given[field] = list?.[index]));
	row.values = ROW_SCHEMAS[table].parse(Object.assign(given, { id, documentId: owner }));
	row.owner = String(row.values.documentId ?? id);
	return row;
};

/** Throws unless every row is one that the app could have stored. */
export const unpackBatch = (packed: unknown): RowState[] =>
	batchSchema.parse(packed).flatMap(({ table, fields, rows }) => rows.map((row) => unpackRow(table, fields, row)));
