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
