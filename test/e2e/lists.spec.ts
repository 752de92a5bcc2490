import { expect, test } from './support/fixtures';

const scrollUntilVisible = async (app, target) => {
	await app.page.mouse.move(200, 500);
	await expect(async () => {
		await app.page.mouse.wheel(0, 1000);
		await expect(target).toBeInViewport({ timeout: 200 });
	}).toPass({ intervals: [0] });
};

test.beforeEach(async ({ app }) => {
	await app.launch();
	await app.addSampleData();
	await app.openTab('Invoices');
});

test('a row that was recycled by scrolling opens its own document', async ({ app }) => {
	await scrollUntilVisible(app, app.getButton(/INV-0001/));

	await app.tap(/INV-0001/);

	await expect(app.getHeading('INV-0001')).toBeVisible();
});

test('a search starts at its first result when the list was scrolled', async ({ app }) => {
	await scrollUntilVisible(app, app.getButton(/INV-0001/));

	await app.tap('Search');
	await app.fill({ 'Customer, number or line': 'inv' });

	await expect(app.getButton(/INV-0060/)).toBeInViewport();
});

test('rows fill the screen after the header above them shrinks', async ({ app }) => {
	await app.tap('Search');
	await app.openTab('Estimates');

	await expect(app.getButton(/EST-0040/)).toBeInViewport();
	await expect(app.getButton(/EST-0033/)).toBeInViewport();
});

test('clearing a search empties the box and restores the list', async ({ app }) => {
	await app.tap('Search');
	await app.fill({ 'Customer, number or line': 'no such job' });
	await expect(app.getHeading('No matching invoices')).toBeVisible();

	await app.tap('Clear search');

	await expect(app.getField('Customer, number or line')).toHaveValue('');
	await expect(app.getButton(/INV-0060/)).toBeVisible();
});

test('closing a search restores the list', async ({ app }) => {
	await app.tap('Search');
	await app.fill({ 'Customer, number or line': 'no such job' });
	await expect(app.getHeading('No matching invoices')).toBeVisible();

	await app.tap('Close search');

	await expect(app.getButton(/INV-0060/)).toBeVisible();
});

test('a price row that was recycled by a search opens its own price', async ({ app }) => {
	await app.openTab('Price book');
	await app.fill({ 'Search prices': 'wax ring' });

	await app.tap(/^Wax ring/);

	await expect(app.getField('Name')).toHaveValue('Wax ring');
});

test('a customer row that was recycled by a search opens its own customer', async ({ app }) => {
	await app.openTab('Customers');
	await app.fill({ 'Search customers': 'marcus' });

	await app.tap(/^Marcus Webb/);

	await expect(app.getHeading('Customer')).toBeVisible();
	await expect(app.getText('Marcus Webb').first()).toBeVisible();
});

test('on a tablet the search box is no wider than the list', async ({ app, page }) => {
	await page.setViewportSize({ width: 820, height: 1180 });
	await app.tap('Search');
	const searchBox = await app.getField('Customer, number or line').boundingBox();
	const listHeader = await page.getByRole('tablist', { name: 'Documents' }).boundingBox();
	expect(searchBox.width).toBeLessThan(listHeader.width);
});

test('an empty search names the active filter', async ({ app }) => {
	await app.selectOption('Paid');
	await app.tap('Search');
	await app.fill({ 'Customer, number or line': 'zzz' });
	await expect(app.getHeading('No matching paid invoices')).toBeVisible();
});
