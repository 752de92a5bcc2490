import { openDatabaseAsync } from 'expo-sqlite';
import Database from 'libsql';
import { openSqlite } from '@/platform/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let prepared, open, connection;

/** Real SQLite behind expo-sqlite's habits: a statement has one cursor, and finalizing a failed one throws. */
const prepare = (database, sql) => {
	const statement = database.prepare(sql);
	const handle = Symbol(sql);
	let rows;
	let failed = false;
	prepared.push(sql);
	open.add(handle);
	return {
		executeForRawResultAsync: async (params) => {
			if (!open.has(handle)) throw new Error('Access to closed resource');
			failed = true;
			rows = statement.columns().length ? statement.raw().all(params) : (statement.run(params), []);
			failed = false;
			return { getAllAsync: async () => rows };
		},
		finalizeAsync: async () => {
			open.delete(handle);
			if (failed) throw new Error('Error finalizing statement');
		},
	};
};

beforeEach(async () => {
	const database = new Database(':memory:');
	[prepared, open] = [[], new Set()];
	openDatabaseAsync.mockResolvedValue({
		execAsync: async (sql) => void database.exec(sql),
		prepareAsync: async (sql) => prepare(database, sql),
	});
	connection = await openSqlite();
	await connection.exec('CREATE TABLE prices (name TEXT UNIQUE, cents INTEGER)');
});

const insert = (name, cents) => connection.query('INSERT INTO prices VALUES (?, ?)', [name, cents]);

test('rows come as lists, and a statement is prepared once', async () => {
	await insert('Labor', 9500);
	await insert("O'Neil", null);
	expect(prepared).toHaveLength(1);
	expect(await connection.query('SELECT name, cents, name FROM prices', [])).toEqual([
		['Labor', 9500, 'Labor'],
		["O'Neil", null, "O'Neil"],
	]);
});

test('a failure gives its own error, and the statement works afterwards', async () => {
	await insert('Labor', 1);
	await expect(insert('Labor', 2)).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
	expect(open.size).toBe(0);
	expect(await insert('Valve', 3)).toEqual([]);
});

test('overlapping runs of one statement each get their own rows', async () => {
	const echo = (value) => connection.query('SELECT ?', [value]);
	await echo('warm');
	expect((await Promise.all(['a', 'b', 'c'].map(echo))).flat(2)).toEqual(['a', 'b', 'c']);
	expect(open.size).toBe(1);
});

test('only the hundred statements last used stay prepared', async () => {
	for (let n = 0; n < 300; n++) {
		await connection.query(`SELECT ${n}`, []);
		await insert(`item ${n}`, n);
	}
	expect(open.size).toBe(100);
	expect(prepared).toHaveLength(301);
});
