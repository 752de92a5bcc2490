import { pdfImageCount, pdfText } from '@/test/helpers/pdf';
import { shortDate } from '@/utils/dates';
import { readLogoFile } from './support/files';
import { expect, test } from './support/fixtures';

const JOB_TEXT = 'service call, 2 hours labor, faucet part 140';

test('1. a line without a price is flagged and blocks export', async ({ app }) => {
	await app.launch();
	await app.tap('New');
	await app.fill({ 'Job description': 'replace kitchen faucet, 2 hours' });
	await app.tap('Create manually');
	await app.addLine({ description: 'Replace kitchen faucet', quantity: '2' });

	await expect(app.getGroup('Replace kitchen faucet')).toContainText('Price needed');
	await expect(app.getButton('Export PDF')).toBeDisabled();
	await expect(app.getButton('Mark Sent')).toBeDisabled();
});

test('2. an AI draft takes its prices from the price book and the text', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.draftWithAi(JOB_TEXT);

	await expect(app.getGroup('Service call')).toContainText('1 × $89.00');
	await expect(app.getGroup('Labor')).toContainText('2 hr × $95.00');
	await expect(app.getGroup('Faucet part')).toContainText('× $140.00');
	await expect(app.getText('Price needed')).toHaveCount(0);
	await expect(app.getTotal()).toHaveText('Total $419.00');
	await expect(app.getButton('Export PDF')).toBeEnabled();
});

test('3. an unknown item has no price and is flagged', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.draftWithAi('service call, new shutoff valve');

	await expect(app.getGroup(/shutoff valve/i)).toContainText('Price needed');
	await app.tap(/shutoff valve/i);
	await expect(app.getField('Unit price')).toHaveValue('');
});

test('4. the request holds neither the name nor the phone number of the customer', async ({ app, page, request }) => {
	await app.launch({ dev: { backend: 'stand-in' } });
	await app.tap('New', 'Customer details');
	await app.fill({ Name: 'Dana Lee', Phone: '555-0100' });
	await app.saveSheet();
	await app.fill({ 'Job description': 'Dana Lee at 555-0100 needs a faucet part 140' });
	const draftResponse = page.waitForResponse((response) => response.url().endsWith('/stand-in/draft'));
	await app.tap('Draft with AI', 'Agree and send');

	const draftRequest = (await draftResponse).request();
	const headers = { 'X-Install-Id': draftRequest.headers()['x-install-id'] };
	const recorded = await (await request.get(new URL('requests', draftRequest.url()).href, { headers })).text();
	expect(recorded).toContain('faucet part 140');
	expect(recorded).not.toMatch(/dana|lee|555|0100/i);
});

test('5. with the free drafts used, AI opens the paywall and manual creation works', async ({ app }) => {
	await app.launch({ usage: { lifetimeDrafts: 3 } });
	await app.draftWithAi(JOB_TEXT, { needsConsent: false });
	await expect(app.getText('You have used your 3 free AI drafts')).toBeVisible();

	await app.tap('Close', 'Create manually');
	await expect(app.getHeading('EST-0001')).toBeVisible();
});

test('6. a fourth free document opens the paywall until one is deleted', async ({ app }) => {
	await app.launch();
	for (let count = 0; count < 3; count++) {
		await app.createDocument('Estimate');
		await app.tap('Back');
	}
	await app.tap('New', 'Create manually');
	await expect(app.getText('Deleting a document frees a slot')).toBeVisible();

	await app.tap('Close', 'Back', /EST-0003/);
	await app.runEditorAction('Delete');
	await app.tap('Delete', 'New', 'Create manually');
	await expect(app.getHeading('EST-0004')).toBeVisible();
});

test('7. lines of 400.00 with 10% off and 8% tax total 388.80', async ({ app }) => {
	await app.launch();
	await app.createDocument('Estimate', [
		{ description: 'Install', quantity: '2', price: '125' },
		{ kind: 'material', description: 'Faucet', price: '150' },
	]);
	await app.tap(/^Discount/);
	await app.fill({ Percent: '10' });
	await app.saveSheet();
	await app.tap(/^Tax/);
	await app.fill({ 'Tax rate': '8' });
	await app.saveSheet();

	await expect(app.getTotal()).toHaveText('Total $388.80');
});

test('8. converting gives an unpaid invoice due in 14 days and a read-only estimate', async ({ app }) => {
	await app.launch();
	await app.createDocument('Estimate');
	await app.tap('Mark Sent', 'Mark Accepted', 'Convert to Invoice');

	const expectedDueDate = shortDate(await app.getLocalDate(14), await app.getLocalDate());
	await expect(app.getHeading('INV-0001')).toBeVisible();
	await expect(app.getButton(/^Add customer/)).toContainText(`due ${expectedDueDate}Unpaid`);

	await app.tap('From EST-0001');
	await expect(app.getText('Read-only')).toBeVisible();
	await expect(app.getButton(/^Repair/)).toBeDisabled();
	await expect(app.getButton('Add labor')).toHaveCount(0);
});

test('9. an overdue invoice moves to Paid and has no notification', async ({ app }) => {
	const getScheduledCount = async () => (await app.getDevState()).notices.length;
	await app.launch();
	await app.createDocument('Invoice');
	await app.tap('Turn on');
	await expect.poll(getScheduledCount).toBe(1);
	await app.runEditorAction('Set due date');
	await app.selectDate('Due date', await app.getLocalDate(-1));
	await app.saveSheet();

	await app.tap('Back');
	await app.selectOption('Overdue');
	await expect(app.getGroup('Overdue')).toContainText('$100.00');
	await app.tap(/INV-0001.*Overdue/, 'Mark Paid');
	await app.saveSheet('Mark Paid · $100.00');
	await app.tap('Back');

	await expect(app.getText('No overdue invoices')).toBeVisible();
	await app.selectOption('Paid');
	await expect(app.getButton(/INV-0001.*Paid/)).toBeVisible();
	expect(await getScheduledCount()).toBe(0);
});

test('10. a remembered price is used by the next draft', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.draftWithAi('2 hours labor');
	await app.tap(/^Labor/);
	await app.fill({ 'Unit price': '105' });
	await app.pressSwitch('Remember this price');
	await app.saveSheet('Save · $210.00');
	await app.tap('Back');

	await app.draftWithAi('3 hours labor', { needsConsent: false });
	await expect(app.getGroup('Labor')).toContainText('3 hr × $105.00');
});

test('11. drafting offline keeps the text and the quota', async ({ app, context }) => {
	await app.launch();
	await app.tap('New');
	await app.fill({ 'Job description': JOB_TEXT });
	app.allowFailedRequests();
	await context.setOffline(true);
	await app.tap('Draft with AI');

	await expect(app.getText('Needs connection')).toBeVisible();
	await expect(app.getField('Job description')).toHaveValue(JOB_TEXT);
	await expect(app.getText('3 of 3 free AI drafts left')).toBeVisible();
});

test('12. a free PDF has the branding footer and no logo', async ({ app, page }) => {
	await app.launch({ isPro: true });
	await app.openTab('Settings');
	await app.uploadFile(app.getButton(/^Add logo/), await readLogoFile());
	await expect(app.getButton('Remove logo')).toBeVisible();
	await page.evaluate('saysoDev.lapseTestSubscription()');
	await expect(app.getButton('Upgrade to Pro')).toBeVisible();
	await app.openTab('Home');
	await app.createDocument('Estimate');

	const { bytes } = await app.exportPdf();
	expect(await pdfText(bytes)).toContain('Made with Sayso');
	expect(await pdfImageCount(bytes)).toBe(0);
});
