import { z } from 'zod';
import type { Backup, BackupContents, BackupFault } from '@/types/backup';
import { instantSchema, type Outcome } from '@/types/basics';
import type { RowValues, TableKey } from '@/types/mirror';
import { packBatch, unpackBatch } from '@/utils/mirror/batch';
import { liveIn } from '@/utils/mirror/rows';
import { seal, unseal } from '@/utils/mirror/seal';

const FORMAT = 'sayso-backup';

const backupSchema = z.object({ madeAt: instantSchema, batches: z.array(z.unknown().transform(unpackBatch)) });

export const writeBackupFile = ({ madeAt, batches }: Backup): string =>
	seal(FORMAT, { madeAt, batches: batches.map(packBatch) });

/** Checks the whole file. */
export const readBackupFile = (text: string): Outcome<Backup, BackupFault> =>
	text.slice(0, 100).includes(FORMAT)
		? unseal(FORMAT, text, backupSchema.parse)
		: { ok: false, reason: 'not_a_backup' };

export const contentsOf = ({ batches }: Backup): BackupContents => {
	const all = (table: TableKey): (RowValues | null)[] =>
		batches.flatMap((batch) => liveIn(table, batch)).map((row) => row.values);
	const profile = Object.fromEntries(all('profile').map((detail) => [detail?.id, JSON.parse(String(detail?.json))]));
	const documents = all('documents');
	const estimates = documents.filter((document) => document?.type === 'estimate').length;
	return {
		business: profile.name ?? '',
		hasLogo: Boolean(profile.logo),
		estimates,
		invoices: documents.length - estimates,
		payments: all('payments').length,
		customers: all('customers').length,
		prices: all('priceItems').length,
	};
};
