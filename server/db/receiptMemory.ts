import { eq, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { ReceiptMemory } from '../parts';
import { receipts } from './schema';

export const postgresReceiptMemory = (db: NodePgDatabase): ReceiptMemory => {
	const find = db
		.select()
		.from(receipts)
		.where(eq(receipts.key, sql.placeholder('key')))
		.prepare('find_receipt');

	return {
		find: async (key) => (await find.execute({ key }))[0],
		remember: async (key, receipt) => {
			await db
				.insert(receipts)
				.values({ key, ...receipt })
				.onConflictDoUpdate({ target: receipts.key, set: receipt });
		},
		forget: async (key) => {
			await db.delete(receipts).where(eq(receipts.key, key));
		},
	};
};
