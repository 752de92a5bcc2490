import { pdfText } from '@/test/helpers/pdf';
import { expect, test } from './support/fixtures';

const JOB_TEXT = 'service call, 2 hours labor, faucet part 140';

test('typed text goes through the real backend and ends in the downloaded PDF', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.tap('New');
	await app.fill({ 'Customer name': 'Dana Lee', 'Job description': `${JOB_TEXT}, new shutoff valve` });
	await app.tap('Draft with AI', 'Agree and send', /shutoff valve/i);
	await app.fill({ 'Unit price': '18.5' });
	await app.saveSheet();

	const pdf = await app.exportPdf();
	const text = await pdfText(pdf.bytes);
	expect(pdf.name).toBe('Estimate EST-0001 Dana Lee.pdf');
	expect(text).toContain('Labor 2 hr $95.00 $190.00');
	expect(text).toMatch(/shutoff valve 1 \$18\.50/i);
	expect(text).toContain('Total $437.50');
});

test('a successful draft lowers the counter', async ({ app }) => {
	await app.launch();
	await app.draftWithAi(JOB_TEXT);
	await expect(app.getText('Check every amount')).toBeVisible();
	await app.tap('Back', 'New');
	await expect(app.getText('2 of 3 free AI drafts left')).toBeVisible();
});

for (const [standInSwitch, expectedMessage] of [
	['server-error', 'The service is not available right now'],
	['invalid-json', 'The answer could not be read'],
	['refuse-429', 'The service is busy or turned this down'],
	['refuse-403', 'The service is busy or turned this down'],
]) {
	test(`${standInSwitch} keeps the text, counts nothing and can be retried`, async ({ app }) => {
		app.allowFailedRequests();
		await app.launch({ dev: { backend: 'stand-in', standInSwitch } });
		await app.draftWithAi(JOB_TEXT);

		await expect(app.getText(expectedMessage)).toBeVisible();
		await expect(app.getField('Job description')).toHaveValue(JOB_TEXT);
		await expect(app.getText('3 of 3 free AI drafts left')).toBeVisible();
		await expect(app.getButton('Create manually')).toBeEnabled();

		await app.setDevState({ standInSwitch: 'normal' });
		await app.tap('Retry Draft with AI');
		await expect(app.getGroup('Faucet part')).toContainText('$140.00');
	});
}

test('a slow draft offers the price book after 5 seconds and times out after 30', async ({ app, page }) => {
	await page.clock.install();
	await app.launch({ dev: { backend: 'stand-in', standInSwitch: 'slow' } });
	const draftRequest = page.waitForRequest('**/draft');
	await app.draftWithAi(JOB_TEXT);
	await draftRequest;

	await page.clock.fastForward(5000);
	await expect(app.getButton('Draft from price book')).toBeVisible();
	await page.clock.fastForward(25_000);
	await expect(app.getText('No answer came in time')).toBeVisible();
	await expect(app.getText('3 of 3 free AI drafts left')).toBeVisible();
});

test('offline, the price book drafter fills the editor and counts nothing', async ({ app, context }) => {
	await app.launch();
	await app.addStarterPrices();
	app.allowFailedRequests();
	await context.setOffline(true);
	await app.draftWithAi(JOB_TEXT, { needsConsent: false });
	await app.tap('Draft from price book');

	await expect(app.getTotal()).toHaveText('Total $419.00');
	await app.tap('Back', 'New');
	await expect(app.getText('3 of 3 free AI drafts left')).toBeVisible();
});

test('prices that the model makes up are removed and flagged', async ({ app }) => {
	await app.launch({ dev: { backend: 'stand-in', standInSwitch: 'made-up-prices' } });
	await app.addStarterPrices();
	await app.draftWithAi(JOB_TEXT);

	await expect(app.getText('3 lines need a price')).toBeVisible();
	await expect(app.getText('.75')).toHaveCount(0);
});

test('a flagged line takes the nearest price book item in one tap', async ({ app }) => {
	await app.launch({ dev: { backend: 'stand-in', standInSwitch: 'made-up-prices' } });
	await app.addStarterPrices();
	await app.draftWithAi('2 hours labor');
	await app.tap('Use Labor · $95.00 / hr');
	await expect(app.getTotal()).toHaveText('Total $190.00');
});

test('an ambiguous spoken price offers both readings', async ({ app }) => {
	await app.launch();
	await app.draftWithAi('custom bracket twelve fifty');
	await expect(app.getButton('Use $1,250.00')).toBeVisible();
	await app.tap('Use $12.50');
	await expect(app.getTotal()).toHaveText('Total $12.50');
});

test('more lines can be drafted into an open document', async ({ app }) => {
	await app.launch();
	await app.createDocument('Estimate');
	await app.tap('Say more lines');
	await app.fill({ 'Job description': 'oh, and a wax ring for 12 dollars' });
	await app.tap('Draft with AI', 'Agree and send');

	await expect(app.getGroup('Wax ring')).toContainText('$12.00');
	await expect(app.getTotal()).toHaveText('Total $112.00');
});

test('nothing is uploaded when consent is declined', async ({ app }) => {
	await app.launch();
	await app.draftWithAi(JOB_TEXT, { needsConsent: false });
	await app.tap('Not now');
	await expect(app.getButton('Draft with AI')).toBeVisible();
	expect((await app.getDevState()).requests).toEqual([]);
});

test('the job text survives a restart', async ({ app, page }) => {
	await app.launch();
	await app.tap('New');
	await app.fill({ 'Job description': JOB_TEXT });
	await page.goto('/');
	await app.tap('New');
	await expect(app.getField('Job description')).toHaveValue(JOB_TEXT);
});

test("more lines are redacted with the document's customer and job address", async ({ app }) => {
	await app.launch();
	await app.tap('New', 'Customer details');
	await app.fill({ Name: 'Mark Stone', Address: '14 Larkspur Lane, Dripping Springs' });
	await app.saveSheet();
	await app.tap('Create manually');
	await app.runEditorAction('Notes, terms and job address');
	await app.fill({ 'Job address': '9 Wexford Court, Pflugerville' });
	await app.saveSheet();
	await app.tap('Say more lines');
	await app.fill({ 'Job description': 'add a gate for mark 200, trip from larkspur to wexford in pflugerville 40' });
	await app.tap('Draft with AI', 'Agree and send');
	await expect(app.getTotal()).toBeVisible();

	const [{ body }] = (await app.getDevState()).requests;
	expect(body).toContain('gate');
	expect(body).not.toMatch(/mark|larkspur|wexford|pflugerville/i);
});

test("a customer's New job does not take over another customer's unfinished job", async ({ app }) => {
	await app.launch();
	await app.createDocument('Estimate', undefined, 'Ann Lee');
	await app.tap('Back', 'New');
	await app.fill({ 'Customer name': 'Blue Door Cafe', 'Job description': JOB_TEXT });
	await app.tap('Back');
	await app.openTab('Customers');
	await app.tap('Ann Lee', 'New job', 'Resume it');
	await expect(app.getField('Customer name')).toHaveValue('Blue Door Cafe');
});

test('the editor is pre-rendered, and hidden, once a draft has started', async ({ app }) => {
	await app.launch();

	// The draft waits for the consent sheet, which stays open.
	await app.draftWithAi('replace the valve', { needsConsent: false });

	const editorTotal = app.page.getByTestId('editor-total');
	await expect(editorTotal).toBeAttached();
	await expect(editorTotal).toBeHidden();
});

test.describe('with an invoice opened from a notification while a draft is in flight', () => {
	const draftUnderInvoice = async (app) => {
		const [[invoiceId]] = await app.page.evaluate(
			"saysoDev.querySqlite(`select id from documents where type = 'invoice'`)",
		);
		await app.page.route('**/draft', async (route) => {
			await app.page.evaluate(`saysoDev.tapNotice('${invoiceId}')`);
			await app.getHeading('INV-0001').waitFor();
			await route.continue();
		});
		await app.fill({ 'Job description': 'a wax ring for 12 dollars' });
		await app.tap('Draft with AI', 'Agree and send');
		await expect.poll(() => app.page.evaluate("localStorage['sayso.capture']")).not.toContain('wax ring');
	};

	test.beforeEach(async ({ app }) => {
		await app.launch();
		await app.createDocument('Invoice');
		await app.tap('Back');
	});

	test("Back leads to a new job's editor", async ({ app }) => {
		await app.tap('New');
		await draftUnderInvoice(app);
		await expect(app.getHeading('INV-0001')).toBeVisible();

		await app.tap('Back');

		await expect(app.getTotal()).toHaveText('Total $12.00');
	});

	test('Back leads to the editor that lines were added to', async ({ app }) => {
		await app.createDocument('Estimate');
		await app.tap('Say more lines');
		await draftUnderInvoice(app);
		await expect(app.getHeading('INV-0001')).toBeVisible();

		await app.tap('Back');

		await expect(app.getTotal()).toHaveText('Total $112.00');
	});
});

test('the message for an empty description needs no scrolling on a small phone', async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.launch();
	await app.tap('New', 'Draft with AI');
	await expect(app.getText('Say or type the job first')).toBeInViewport({ ratio: 1 });
});
