import { sql } from 'drizzle-orm/sql';
import type { Backup } from '@/types/backup';
import { rowsToRestore } from '@/utils/backup/restore';
import { chunksOf } from '@/utils/lists';
import { mergeRows } from '@/utils/mirror/merge';
import { ownersOf } from '@/utils/mirror/rows';
import { OWNERS_AT_ONCE } from '../mirror/files';
import { readAround, readOwned } from '../mirror/read';
import { mirrorRows } from '../mirror/schema';
import { storeRows } from '../mirror/store';
import { rehomeDeposits } from '../mirror/stranded';
import { documents } from '../schema';
import type { Tx } from '../transaction';

const liveOwners = (tx: Tx) =>
	tx.sql
		.selectDistinct({ owner: mirrorRows.owner })
		.from(mirrorRows)
		.where(sql`${mirrorRows.life} % 2 = 1`);

export const readBackup = async (tx: Tx): Promise<Backup> => {
	const batches = [];
	for (const owners of chunksOf([...ownersOf(await liveOwners(tx))], OWNERS_AT_ONCE)) {
		batches.push(await readOwned(tx, owners));
	}
	return { madeAt: tx.now, batches };
};

export const restoreBackup = async (tx: Tx, { batches }: Backup, onBatch?: (done: number) => void): Promise<void> => {
	for (const [index, batch] of batches.entries()) {
		const mine = await readAround(tx, batch);
		await storeRows(tx, mine, mergeRows(mine, rowsToRestore(mine, batch)));
		onBatch?.(index + 1);
	}
	await rehomeDeposits(tx);
};

/** Returns `createdAt` of the first stored document, or null if there is none. Ordering by rowid avoids a scan. */
export const readFirstDocumentTime = async (tx: Tx): Promise<number | null> => {
	const [first] = await tx.sql
		.select({ createdAt: documents.createdAt })
		.from(documents)
		.orderBy(sql`rowid`)
		.limit(1);
	return first?.createdAt ?? null;
};
