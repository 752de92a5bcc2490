import { pdfImageCount, pdfText } from '@/test/helpers/pdf';
import { readLogoFile } from './support/files';
import { expect, test } from './support/fixtures';

test('after a purchase the interrupted draft continues', async ({ app }) => {
	await app.launch({ usage: { lifetimeDrafts: 3 } });
	await app.draftWithAi('faucet part 140', { needsConsent: false });
	await app.tap('Start free trial', 'Agree and send');
	await expect(app.getTotal()).toHaveText('Total $140.00');
});

test('the paywall shows no trial to an ineligible user', async ({ app }) => {
	await app.launch({ dev: { trialEligible: false }, path: '/settings' });
	await app.tap('Upgrade to Pro');
	await expect(app.getButton('Subscribe')).toBeVisible();
	await expect(app.getText(/trial/i)).toHaveCount(0);
});

test('a pending purchase grants nothing', async ({ app }) => {
	await app.launch({ dev: { nextPurchase: 'pending' }, path: '/settings' });
	await app.tap('Upgrade to Pro', 'Start free trial');
	await expect(app.getHeading('Waiting for approval')).toBeVisible();
	await app.tap('OK', 'Close');
	await expect(app.getButton('Upgrade to Pro')).toBeVisible();
});

test('Restore purchases finds a subscription', async ({ app }) => {
	await app.launch({ path: '/settings' });
	await app.setDevState({ subscription: { subscriptionId: 'restored', expiresAt: Date.now() + 1e9 } });
	await app.tap('Restore purchases');
	await expect(app.getText('100 of 100 AI drafts left this month')).toBeVisible();
});

test('a Pro PDF has the logo and no branding', async ({ app }) => {
	await app.launch({ isPro: true, path: '/settings' });
	await app.uploadFile(app.getButton(/^Add logo/), await readLogoFile());
	await expect(app.getButton('Remove logo')).toBeVisible();
	await app.openTab('Home');
	await app.createDocument('Estimate');

	const { bytes } = await app.exportPdf();
	expect(await pdfText(bytes)).not.toContain('Sayso');
	expect(await pdfImageCount(bytes)).toBe(1);
});

test('a Pro reminder is written by the backend without the name of the customer', async ({ app }) => {
	await app.launch({ isPro: true });
	await app.createDocument('Invoice', undefined, 'Dana Lee');
	await app.runEditorAction('Reminder');
	await app.tap('Agree and send');

	await expect(app.getText('Written by AI')).toBeVisible();
	await expect(app.getField('Message')).toHaveValue(/Dana Lee[^]*\$100\.00/);
	const { requests } = await app.getDevState();
	expect(requests.at(-1)).toEqual({ path: '/reminder', body: expect.not.stringContaining('Dana') });
});

for (const standInSwitch of ['wrong-reminder', 'refuse-403']) {
	test(`${standInSwitch} falls back to the reminder template`, async ({ app }) => {
		app.allowFailedRequests();
		await app.launch({ isPro: true, dev: { backend: 'stand-in' } });
		await app.createDocument('Invoice');
		await app.setDevState({ standInSwitch });
		await app.runEditorAction('Reminder');
		await app.tap('Agree and send');

		await expect(app.getText('This is the template')).toBeVisible();
		await expect(app.getField('Message')).toHaveValue(/that \$100\.00 on invoice INV-0001/);
	});
}

test('an edited reminder no longer claims to match the invoice', async ({ app }) => {
	await app.launch({ isPro: true });
	await app.createDocument('Invoice');
	await app.runEditorAction('Reminder');
	await app.tap('Agree and send');
	await app.fill({ Message: 'You owe me $999' });

	await expect(app.getText('Edited by you')).toBeVisible();
	await expect(app.getText('match the invoice')).toHaveCount(0);
});

test('the template can be used while an AI reminder is pending', async ({ app, page }) => {
	await app.launch({ isPro: true });
	await app.createDocument('Invoice');
	await page.route('**/reminder', () => undefined);
	await app.runEditorAction('Reminder');
	await app.tap('Agree and send', 'Use the template');

	await expect(app.getField('Message')).toHaveValue(/that \$100\.00 on invoice INV-0001/);
});
