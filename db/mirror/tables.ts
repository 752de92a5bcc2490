import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { TableKey } from '@/types/mirror';
import * as schema from '../schema';

/** A table that is added to the schema does not compile here until `ROW_SCHEMAS` says what travels of it. */
export const TABLES: Record<TableKey, SQLiteTable & { id: SQLiteColumn }> &
	Record<Exclude<keyof typeof schema, TableKey>, never> = schema;
