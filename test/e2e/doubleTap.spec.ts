import { expect, test } from './support/fixtures';

/** Taps `button`, and taps the same position again once `nextTarget` has appeared. The page's clock stands still. */
const doubleTap = async (button, nextTarget) => {
	const page = button.page();
	await button.hover();
	await page.clock.pauseAt(Date.now() + 60_000);
	await page.mouse.down();
	await page.mouse.up();
	await expect(nextTarget).toBeVisible();
	await page.mouse.down();
	await page.mouse.up();
	await page.clock.resume();
};

test.beforeEach(async ({ app, page }) => {
	await page.clock.install();
	await app.launch();
	await app.createDocument('Estimate');
});

test('a double tap on Save does not press the button beneath the sheet', async ({ app }) => {
	await app.runEditorAction('Mark Accepted');
	await app.tap(/^Repair/);

	await doubleTap(app.getButton(/^Save/), app.getButton('Convert to Invoice'));

	await app.tap('Back');
	await app.openTab('Invoices');
	await expect(app.getHeading('No invoices yet')).toBeVisible();
});

test('a double tap on Mark Sent does not also accept the estimate', async ({ app }) => {
	await doubleTap(app.getButton('Mark Sent'), app.getButton('Mark Accepted'));

	await app.tap('Back');
	await expect(app.getButton(/EST-0001.*Sent/)).toBeVisible();
});
