import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableName } from 'drizzle-orm/table';
import { getTableColumns } from 'drizzle-orm/utils';
import { openDatabase } from '@/db/database';
import { MIGRATIONS } from '@/db/migrations';
import * as schema from '@/db/schema';
import { migrationsOnDisk } from '@/dev/nodeSqlite';
import { dumpDatabase } from '@/dev/simulate/snapshot';
import { aDocument } from '@/test/helpers/records';
import { createDevice, seedAllTables } from '@/test/helpers/storage';
import { standingOf } from '@/utils/documents/standing';
import { FIELDS } from '@/utils/mirror/fields';

const ADD_COLUMN = "alter table customers add column nickname text default 'none'";

let phone;
beforeEach(async () => {
	phone = await createDevice('phone');
	await seedAllTables(phone);
});

const reopenDatabase = (migrations) => openDatabase(phone.connection, phone.device, migrations);

const readState = async () => ({
	version: await phone.connection.query('pragma user_version', []),
	tables: await dumpDatabase(phone.connection),
});

it('bundles every migration file', () => {
	expect(MIGRATIONS).toEqual(migrationsOnDisk());
});

it('applies a pending migration to existing rows', async () => {
	await reopenDatabase([...MIGRATIONS, ADD_COLUMN]);

	expect(await phone.connection.query('select nickname from customers', [])).toEqual([['none'], ['none']]);
});

it('rolls back all pending migrations if one fails', async () => {
	const before = await readState();
	const outcome = await reopenDatabase([...MIGRATIONS, ADD_COLUMN, 'delete from payments; drop table nonexistent']);

	expect(outcome).toEqual({ ok: false, reason: 'migration_failed' });
	expect(await readState()).toEqual(before);
});

it('refuses a database from a newer version without changing it', async () => {
	await reopenDatabase([...MIGRATIONS, ADD_COLUMN]);
	const before = await readState();

	expect(await reopenDatabase(MIGRATIONS)).toEqual({ ok: false, reason: 'newer_version' });
	expect(await readState()).toEqual(before);
});

describe.each(Object.entries(schema))('table %s', (key, table) => {
	const fields = Object.keys(getTableColumns(table));

	it('has the same columns in the migrations as in the schema', async () => {
		const columns = await phone.connection.query('select name from pragma_table_info(?)', [getTableName(table)]);

		expect(new Set(columns.flat())).toEqual(new Set(fields.map(toSnakeCase)));
	});

	it('has only columns that are mirrored or derived', () => {
		const derivedFields = key === 'documents' ? [...Object.keys(standingOf(aDocument(), [], [])), 'searchText'] : [];

		expect(new Set(['id', ...FIELDS[key], ...derivedFields])).toEqual(new Set(fields));
	});
});
