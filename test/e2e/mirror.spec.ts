import { expect } from './support/fixtures';
import { addRepairInvoice, createAccountPath, syncNow, toggleSync } from './support/mirror';
import { test } from './support/phones';

test('work done on either of two phones appears on the other', async ({ app, createPhone }) => {
	const path = createAccountPath();
	const tablet = await createPhone();
	await app.launch({ path });
	await tablet.launch({ path });
	await addRepairInvoice(app, 'Dana Lee', '100');
	await syncNow(app);

	await syncNow(tablet);
	await tablet.tap(/^Dana Lee/);
	await tablet.addLine({ description: 'Valve', price: '40' });
	await tablet.tap('Back');
	await syncNow(tablet);

	await syncNow(app);
	await expect(app.getButton(/^Dana Lee/)).toContainText('$140.00');
});

test('a wiped phone restores its records and notifications at first launch', async ({ app, createPhone }) => {
	const path = createAccountPath();
	await app.launch({ path });
	await app.addSampleData();
	await syncNow(app);
	const expectedRow = await app.getButton(/INV-0060/).textContent();
	await app.page.close();

	const wipedPhone = await createPhone();
	await wipedPhone.launch({
		path,
		settings: { onboarded: false, dueNotices: true },
		dev: { noticePermission: 'granted' },
	});
	await expect(wipedPhone.getHeading('Ridge Plumbing')).toBeVisible();
	await wipedPhone.openTab('Invoices');

	await expect(wipedPhone.getButton(/INV-0060/)).toHaveText(expectedRow);
	await expect.poll(async () => JSON.stringify((await wipedPhone.getDevState()).notices)).toContain('INV-0060');
});

test('a number that two offline phones issued is shown, and can be renumbered', async ({ app, createPhone }) => {
	const path = createAccountPath();
	const tablet = await createPhone();
	await tablet.launch({ path });
	await toggleSync(tablet);
	await addRepairInvoice(tablet, 'Marcus Webb', '250');
	await app.launch({ path });
	await addRepairInvoice(app, 'Dana Lee', '100');
	await syncNow(app);
	await toggleSync(tablet);

	await expect(tablet.getText('2 invoices are numbered INV-0001')).toBeVisible();
	await tablet.tap('Review');
	await tablet.getButton('Renumber').last().click();

	await expect(tablet.getText('2 invoices are numbered INV-0001')).toHaveCount(0);
	await expect(tablet.getButton(/^Dana Lee/)).toContainText('INV-0002');
	await expect(tablet.getButton(/^Marcus Webb/)).toContainText('INV-0001');
});

test('erasing the iCloud copy pauses the other phone and deletes no records', async ({ app, createPhone }) => {
	const path = createAccountPath();
	await app.launch({ path });
	await addRepairInvoice(app, 'Dana Lee', '100');
	await syncNow(app);
	const tablet = await createPhone();
	await tablet.launch({ path });
	await syncNow(tablet);
	await expect(tablet.getButton(/^Dana Lee/)).toBeVisible();

	await app.openTab('Settings');
	await app.tap('Erase iCloud copy', 'Erase');
	await expect(app.page.getByText('iCloud copy erased')).toBeVisible();
	await syncNow(tablet);

	await expect(app.page.getByRole('switch', { name: 'iCloud sync' })).not.toBeChecked();
	await expect(tablet.getButton('Resume sync')).toBeVisible();
	await expect(tablet.getButton(/^Dana Lee/)).toBeVisible();
});

test('Settings explains a signed-out iCloud', async ({ app }) => {
	await app.launch();
	await app.openTab('Settings');

	await expect(app.getText(/sign in to iCloud/)).toBeVisible();
	await expect(app.getGroup('Last saved')).toContainText('Not yet');
});
