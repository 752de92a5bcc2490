import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

/** Instances that start together take turns. The lock ends with the connection, also when an instance dies. */
export const migrateDatabase = async (connectionString: string): Promise<void> => {
	const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
	await client.connect();
	try {
		await client.query("select pg_advisory_lock(hashtext('sayso migrations'))");
		await migrate(drizzle(client), { migrationsFolder: join(__dirname, 'drizzle') });
	} finally {
		await client.end();
	}
};
