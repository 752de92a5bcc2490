import { addDays } from 'date-fns/addDays';
import { expect } from './support/fixtures';
import { test } from './support/phones';

const downloadBackup = async (app) => {
	await app.openTab('Settings');
	const { name, bytes } = await app.downloadFile(app.getButton(/^Back up to a file/));
	return { name, mimeType: 'application/json', buffer: bytes };
};

const uploadBackup = (app, file) => app.uploadFile(app.getButton(/^Restore from a backup file/), file);

test('a backup restores on a fresh install, beyond the free document limit', async ({ app, createPhone }) => {
	await app.launch();
	await app.addSampleData();
	await app.openTab('Invoices');
	const expectedRow = await app.getButton(/INV-0060/).textContent();
	const backup = await downloadBackup(app);
	await expect(app.getText(/^Last backup made/)).toBeVisible();

	const newPhone = await createPhone();
	await newPhone.launch({ settings: { onboarded: false } });
	await uploadBackup(newPhone, backup);
	await expect(newPhone.getGroup('Invoices')).toContainText('60');
	await newPhone.tap('Restore');

	await expect(newPhone.getHeading('Ridge Plumbing')).toBeVisible();
	await newPhone.openTab('Invoices');
	await expect(newPhone.getButton(/INV-0060/)).toHaveText(expectedRow);
	await newPhone.openTab('Settings');
	await expect(newPhone.getButton('Upgrade to Pro')).toBeVisible();
});

test('a truncated backup is refused and changes nothing', async ({ app, createPhone }) => {
	await app.launch();
	await app.createDocument('Estimate');
	await app.tap('Back');
	const backup = await downloadBackup(app);

	const newPhone = await createPhone();
	await newPhone.launch({ path: '/settings' });
	await uploadBackup(newPhone, { ...backup, buffer: backup.buffer.subarray(0, -50) });

	await expect(newPhone.getHeading('This backup is damaged')).toBeVisible();
	await newPhone.tap('OK');
	await newPhone.openTab('Home');
	await expect(newPhone.getText('No estimates yet')).toBeVisible();
});

test('Home suggests a backup after 30 days without iCloud', async ({ app, page }) => {
	await app.launch();
	await app.createDocument('Estimate');
	await app.tap('Back');
	await expect(app.getButton(/EST-0001/)).toBeVisible();
	await expect(app.getText('Time for a backup')).toHaveCount(0);

	await page.clock.setFixedTime(addDays(new Date(), 30));
	await page.reload();
	await app.downloadFile(app.getButton('Back up now'));

	await expect(app.getText('Time for a backup')).toHaveCount(0);
});

for (const { name, userVersion, heading } of [
	// Version 0 reruns the first migration, which fails because its tables exist.
	{ name: 'a failed migration', userVersion: 0, heading: 'The update could not finish' },
	{ name: 'a database from a newer version', userVersion: 99, heading: 'Update Sayso to go on' },
]) {
	test(`${name} is explained at launch`, async ({ app, page }) => {
		await app.launch();
		await page.evaluate(`saysoDev.querySqlite('PRAGMA user_version = ${userVersion}')`);
		await page.reload();

		await expect(app.getHeading(heading)).toBeVisible();
	});
}
