import { readFileSync } from 'node:fs';
import path from 'node:path';
import { restoreBackup } from '@/db/backup';
import { readCustomers } from '@/db/customers';
import { readDocumentPage } from '@/db/documents/list';
import { requireDocument } from '@/db/documents/read';
import { readPriceItems } from '@/db/priceItems';
import { readLogo, readProfile } from '@/db/profile';
import { nodeSqlite } from '@/dev/nodeSqlite';
import { createMemoryFolder } from '@/dev/simulate/cloud';
import { createSimulatedDevice } from '@/dev/simulate/device';
import { readNewFiles } from '@/operations/mirror/engine';
import { commitChange, createDevice, LOGO } from '@/test/helpers/storage';
import { readBackupFile } from '@/utils/backup/file';

const readFixture = (name) => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');

const readBusiness = async (tx) => {
	const invoices = await readDocumentPage(tx, { type: 'invoice', filter: 'all', search: '' }, null);
	const invoice = await requireDocument(tx, invoices[0].id);
	return {
		profile: await readProfile(tx),
		logo: await readLogo(tx),
		customerNames: (await readCustomers(tx)).map(({ name }) => name).sort(),
		priceItems: await readPriceItems(tx),
		invoiceCount: invoices.length,
		invoice,
		estimate: await requireDocument(tx, invoice.estimate.id),
	};
};

/** Every fixture contains this data. INV-0002 was created and deleted. */
const EXPECTED_BUSINESS = {
	profile: { name: 'Ridge Plumbing', taxRatePct: 8, nextEst: 2, nextInv: 3 },
	logo: LOGO,
	customerNames: ['Dana Lee', 'Dana Lee', 'Zoë Núñez'],
	priceItems: [{ name: 'Labor', unitPriceCents: 9500, aliases: ['work'] }],
	invoiceCount: 1,
	invoice: {
		number: 'INV-0001',
		status: 'unpaid',
		totalCents: 16_200,
		balanceCents: 11_200,
		lines: [{ description: 'Labor' }, { description: 'Valve' }],
		payments: [
			{ amountCents: 2000, isDeposit: true },
			{ amountCents: 3000, isDeposit: false },
		],
		reminders: [{ text: 'A reminder about INV-0001' }],
	},
	estimate: { number: 'EST-0001', status: 'accepted', signature: { name: 'Dana Lee', path: 'M0 0L90 40' } },
};

it('opens a version 1 database', async () => {
	const connection = nodeSqlite();
	await connection.exec(readFixture('database-v1.sql'));
	const { db } = await createSimulatedDevice('phone', createMemoryFolder(new Map()), connection);

	expect(await db.read(readBusiness)).toMatchObject(EXPECTED_BUSINESS);
});

it('merges a version 1 mirror file', async () => {
	const device = await createDevice('tablet', new Map([['sayso_phone_1.json', readFixture('mirror-v1.json')]]));
	await readNewFiles(device);

	expect(await device.db.read(readBusiness)).toMatchObject(EXPECTED_BUSINESS);
});

it('restores a version 1 backup file', async () => {
	const device = await createDevice('tablet');
	await commitChange(device, restoreBackup, readBackupFile(readFixture('backup-v1.json')).value);

	expect(await device.db.read(readBusiness)).toMatchObject(EXPECTED_BUSINESS);
});
