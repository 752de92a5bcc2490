import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';
import type { TableKey } from '@/types/mirror';
import * as schema from '../schema';

/** A table that is added to the schema does not compile here until `ROW_SCHEMAS` says what travels of it. */
export const TABLES: Record<TableKey, SQLiteTable & { id: SQLiteColumn }> &
	Record<Exclude<keyof typeof schema, TableKey>, never> = schema;

export const columnOf = (table: SQLiteTable, field: string): SQLiteColumn =>
	getTableColumns(table)[field] as SQLiteColumn;

export const columnName = (table: SQLiteTable, field: string): string =>
	`"${toSnakeCase(columnOf(table, field).name)}"`;
