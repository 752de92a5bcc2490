import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const chooseCsvFile = async (app: AppDriver, buffer: Buffer) => {
	await app.tap('Import');
	await app.uploadFile(app.getButton('Choose a CSV file'), { name: 'list.csv', mimeType: 'text/csv', buffer });
};

test('a price list with a title row, semicolons and decimal commas is imported', async ({ app }) => {
	await app.launch({ path: '/price-book' });
	await chooseCsvFile(app, Buffer.from('\uFEFFMy prices;\r\n;\r\nITEM;RATE\r\nBoiler;5323,54\r\nValve;18,50\r\n'));
	await app.tap('Import 2 prices');
	await expect(app.getButton(/^Boiler/)).toContainText('$5,323.54');
});

test('importing an exported price book changes nothing', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.openTab('Income');
	const { bytes } = await app.downloadFile(app.getButton('Export price book'));
	await app.openTab('Price book');
	await chooseCsvFile(app, bytes);

	await expect(app.getText('Nothing new to import')).toBeVisible();
	await expect(app.getHeading('Already saved (2)')).toBeVisible();
});

test('a file that is not UTF-8 is refused with the way to save it', async ({ app }) => {
	await app.launch({ path: '/price-book' });
	await chooseCsvFile(app, Buffer.from('Item,Price\nCafé door,120\n', 'latin1'));
	await expect(app.getText('CSV UTF-8')).toBeVisible();
});

test('a file over 5 MB is refused', async ({ app }) => {
	await app.launch({ path: '/price-book' });
	await chooseCsvFile(app, Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));
	await expect(app.getHeading('The file is too large')).toBeVisible();
});

test('customers are imported from pasted cells', async ({ app }) => {
	await app.launch({ path: '/customers' });
	await app.tap('Import');
	await app.fill({ 'Or paste cells from a spreadsheet': 'Name\tPhone\nDana Lee\t555-0100' });
	await app.tap('Preview', 'Import 1 customer');
	await expect(app.getButton(/^Dana Lee/)).toContainText('555-0100');
});

test('a new customer is filled from the contact picker', async ({ app }) => {
	await app.launch({ path: '/customers' });
	await app.tap('Add customer', 'Choose from contacts');
	await expect(app.getField('Name')).toHaveValue('Rosa Delgado');
	await app.saveSheet();
	await expect(app.getButton(/^Rosa Delgado/)).toContainText('27 Juniper Lane');
});
