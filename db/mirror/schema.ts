import { sql } from 'drizzle-orm/sql';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RowValues, TableKey } from '@/types/mirror';

/** One entry for each row, however often it is edited. `StoredRow` says what the columns mean. */
export const mirrorRows = sqliteTable(
	'mirror_rows',
	{
		id: text().notNull(),
		table: text('table_key').$type<TableKey>().notNull(),
		owner: text().notNull(),
		life: integer().notNull(),
		since: integer().notNull(),
		stamps: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
		/** The values of a row that is not in its own table, such as a line that came before its document. */
		held: text({ mode: 'json' }).$type<RowValues>(),
		file: integer(),
	},
	(t) => [
		primaryKey({ columns: [t.id, t.table] }),
		index('mirror_rows_by_owner').on(t.owner),
		index('mirror_rows_by_file').on(t.file),
		index('mirror_rows_held')
			.on(t.table)
			.where(sql`held is not null`),
	],
);

/** The iCloud files that this database has merged or written. */
export const mirrorFiles = sqliteTable('mirror_files', {
	id: integer().primaryKey({ autoIncrement: true }),
	name: text().notNull(),
	/** The device that wrote it from this database. Null for a file that was merged. */
	writer: text(),
	/** When it was found to hold nothing current. */
	retiredAt: integer(),
});
