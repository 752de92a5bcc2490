import { pdfText } from '@/test/helpers/pdf';
import { expect, test } from './support/fixtures';

test('onboarding details reach the first PDF', async ({ app }) => {
	await app.launch({ settings: { onboarded: false } });
	await app.fill({
		'Business name': 'Ridge Plumbing',
		'License number': '1048821',
		Address: '220 Mill Road',
		Phone: '2175550142',
		Email: 'office@example.com',
	});
	await app.tap('Continue');
	await app.fill({ 'Tax rate': '8', 'Payment days': '30', Terms: 'Guaranteed for one year.' });
	await app.tap('Continue');
	await app.fill({ 'Hourly rate': '100' });
	await app.tap('Finish');
	await app.draftWithAi('2 hours labor');

	const text = await pdfText((await app.exportPdf()).bytes);
	for (const expected of [
		'Ridge Plumbing',
		'1048821',
		'220 Mill Road',
		'(217) 555-0142',
		'office@example.com',
		'Total $216.00',
		'Guaranteed for one year.',
	]) {
		expect(text).toContain(expected);
	}
});

test('skipped onboarding is not shown again', async ({ app, page }) => {
	await app.launch({ settings: { onboarded: false } });
	await app.tap('Skip');
	await expect(app.getHeading('No estimates yet')).toBeVisible();
	await page.goto('/');
	await expect(app.getHeading('No estimates yet')).toBeVisible();
});

test('an invalid default is not saved, and leaving asks first', async ({ app }) => {
	await app.launch({ path: '/settings' });
	await app.tap(/^Defaults/);
	await app.fill({ 'Tax rate': '82' });
	await app.fill({ 'Tax rate': '825' });
	await app.tap('Back', 'Discard');
	await expect(app.getButton(/^Defaults/)).toContainText('tax 0%');
});

test('a used number cannot become the next one', async ({ app }) => {
	await app.launch();
	await app.createDocument('Invoice');
	await app.tap('Back');
	await app.openTab('Settings');
	await app.tap(/^Numbering/);
	await app.fill({ 'Next invoice': '1' });
	await app.tap('Save');
	await expect(app.getText('Numbers up to 1 are used')).toBeVisible();
});

test('denied notification permission leaves the toggle off, with the reason', async ({ app, page }) => {
	await app.launch({ dev: { noticePermission: 'denied' }, path: '/settings' });
	await app.pressSwitch('Due-date notification');
	await expect(app.getText('Notifications are off for Sayso')).toBeVisible();
	await expect(page.getByRole('switch', { name: 'Due-date notification' })).not.toBeChecked();
});

test('a tap on a notification opens its invoice', async ({ app, page }) => {
	await app.launch();
	await app.createDocument('Invoice');
	await app.tap('Turn on', 'Back');
	await expect.poll(async () => (await app.getDevState()).notices).toHaveLength(1);
	await page.evaluate('saysoDev.tapNotice(saysoDev.useDevStore.getState().notices[0].invoiceId)');
	await expect(app.getHeading('INV-0001')).toBeVisible();
});

test('the quick action opens Capture', async ({ app, page }) => {
	await app.launch();
	await page.evaluate('saysoDev.tapQuickAction()');
	await expect(app.getHeading('New job')).toBeVisible();
});

test('an invoice turns overdue at local midnight', async ({ app, page }) => {
	await page.clock.install({ time: new Date('2027-03-31T23:30:00-05:00') });
	await app.launch();
	await app.createDocument('Invoice');
	await app.runEditorAction('Set due date');
	await app.selectDate('Due date', '2027-03-31');
	await app.saveSheet();
	await app.tap('Back');
	await expect(app.getButton(/INV-0001.*Unpaid/)).toBeVisible();

	await page.clock.fastForward('31:00');
	await expect(app.getButton(/INV-0001.*Overdue/)).toBeVisible();
	await expect(app.getGroup('Overdue')).toContainText('$100.00');
});

test.describe('in Germany', () => {
	test.use({ locale: 'de-DE' });

	test('the currency and the decimal separator follow the region', async ({ app }) => {
		await app.launch();
		await app.createDocument('Estimate', [{ description: 'Boiler', price: '1.250' }]);
		await expect(app.getTotal()).toHaveText('Total 1.250,00 €');
	});
});

test('the next number follows a new document', async ({ app }) => {
	await app.launch();
	await app.openTab('Settings');
	await expect(app.getButton(/^Numbering/)).toContainText('EST-0001');
	await app.openTab('Home');

	await app.createDocument('Estimate');
	await app.tap('Back');
	await app.openTab('Settings');

	await expect(app.getButton(/^Numbering/)).toContainText('EST-0002');
});
