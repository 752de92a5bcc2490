import { eq } from 'drizzle-orm/sql';
import type { PriceItem, PriceItemFields } from '@/types/priceItem';
import { insertRows } from './bulk';
import { saveRegionCurrency } from './profile';
import { priceItems } from './schema';
import type { Tx } from './transaction';

export const readPriceItems = (tx: Tx): Promise<PriceItem[]> => tx.sql.select().from(priceItems);

export const readPriceItem = async (tx: Tx, id: string): Promise<PriceItem | null> => {
	const [item] = await tx.sql.select().from(priceItems).where(eq(priceItems.id, id));
	return item ?? null;
};

/** Gives the new items' IDs. */
export const addPriceItems = async (tx: Tx, items: readonly PriceItemFields[]): Promise<string[]> => {
	const rows = items.map((item) => ({ ...item, id: tx.newId(), updatedAt: tx.now }));
	await insertRows(tx, priceItems, rows);
	if (rows.length > 0) await saveRegionCurrency(tx);
	return rows.map(({ id }) => id);
};

export const changePriceItem = async (tx: Tx, id: string, changes: Partial<PriceItemFields>): Promise<void> => {
	await tx.sql
		.update(priceItems)
		.set({ ...changes, updatedAt: tx.now })
		.where(eq(priceItems.id, id));
};

export const removePriceItem = async (tx: Tx, id: string): Promise<void> => {
	await tx.sql.delete(priceItems).where(eq(priceItems.id, id));
};
