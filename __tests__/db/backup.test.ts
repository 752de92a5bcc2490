import { readBackup, restoreBackup } from '@/db/backup';
import { changeDetails } from '@/db/documents/edit';
import { removeLine } from '@/db/documents/lines';
import { removePayment } from '@/db/documents/payments';
import { removeDocument } from '@/db/documents/remove';
import { readProfile } from '@/db/profile';
import { DAY_MS } from '@/dev/simulate/device';
import { dumpDatabase, readSnapshot } from '@/dev/simulate/snapshot';
import {
	commitChange,
	createDevicePair,
	createDocument,
	getDocument,
	seedAllTables,
	syncAll,
} from '@/test/helpers/storage';
import { contentsOf, readBackupFile, writeBackupFile } from '@/utils/backup/file';

let phone, tablet, estimateId, invoiceId, backupText;
beforeEach(async () => {
	({ phone, tablet } = await createDevicePair());
	({ estimateId, invoiceId } = await seedAllTables(phone));
	backupText = writeBackupFile(await phone.db.read(readBackup));
});

const restoreFile = (device) => commitChange(device, restoreBackup, readBackupFile(backupText).value);

describe('readBackupFile', () => {
	it('gives the contents for the preview', () => {
		expect(contentsOf(readBackupFile(backupText).value)).toEqual({
			business: 'Ridge Plumbing',
			hasLogo: true,
			estimates: 1,
			invoices: 1,
			payments: 2,
			customers: 2,
			prices: 1,
		});
	});

	it('accepts a file that an editor has reindented', () => {
		expect(readBackupFile(JSON.stringify(JSON.parse(backupText), null, 2))).toEqual(readBackupFile(backupText));
	});

	it.each([
		['a truncated file', 'damaged', (text) => text.slice(0, -1)],
		['an altered amount', 'damaged', (text) => text.replace(',9500,', ',9501,')],
		['a newer format', 'newer_version', (text) => text.replace('"version":1', '"version":2')],
		['an empty file', 'not_a_backup', () => ''],
		['a CSV file', 'not_a_backup', () => 'Item,Price\nLabor,95'],
	])('rejects %s as %s', (_, reason, alterText) => {
		expect(readBackupFile(alterText(backupText))).toEqual({ ok: false, reason });
	});

	it('rejects an invalid row despite a valid checksum', () => {
		const backup = readBackupFile(backupText).value;
		backup.batches[0].find((row) => row.table === 'payments').values.amountCents = 'many';

		expect(readBackupFile(writeBackupFile(backup))).toEqual({ ok: false, reason: 'damaged' });
	});
});

describe('restoreBackup', () => {
	it('reproduces every table on a fresh install', async () => {
		await restoreFile(tablet);

		expect(await readSnapshot(tablet.connection)).toEqual(await readSnapshot(phone.connection));
	});

	it('is idempotent', async () => {
		await restoreFile(tablet);
		const expected = await dumpDatabase(tablet.connection);
		await restoreFile(tablet);

		expect(await dumpDatabase(tablet.connection)).toEqual(expected);
	});

	it('keeps a newer edit, even if the clock was set back', async () => {
		phone.clock.time -= 365 * DAY_MS;
		await commitChange(phone, changeDetails, invoiceId, { notes: 'Newer' });
		await restoreFile(phone);

		expect((await getDocument(phone, invoiceId)).notes).toBe('Newer');
	});

	it('keeps a newer document and the higher counter', async () => {
		const newerId = await createDocument(phone);
		await restoreFile(phone);

		expect((await getDocument(phone, newerId)).number).toBe('INV-0002');
		expect((await phone.db.read(readProfile)).nextInv).toBe(3);
	});

	it('does not return a removed line or payment to a document that still exists', async () => {
		const { lines, payments } = await getDocument(phone, invoiceId);
		await commitChange(phone, removeLine, invoiceId, lines[1].id);
		await commitChange(phone, removePayment, payments[1].id);
		const expected = await getDocument(phone, invoiceId);
		await restoreFile(phone);

		expect(await getDocument(phone, invoiceId)).toEqual(expected);
	});

	it('restores a deleted document on every mirrored device', async () => {
		const expected = await getDocument(phone, invoiceId);
		await commitChange(phone, removeDocument, invoiceId);
		await syncAll(phone, tablet);
		await restoreFile(phone);
		await syncAll(phone, tablet);

		expect(await getDocument(tablet, invoiceId)).toEqual(expected);
	});

	it('does not duplicate a deposit that moved from a deleted estimate to its invoice', async () => {
		await commitChange(phone, removeDocument, estimateId);
		await restoreFile(phone);

		expect((await getDocument(phone, invoiceId)).balanceCents).toBe(11_200);
	});
});
