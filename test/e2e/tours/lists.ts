import { expect } from '@playwright/test';
import type { Tour } from './types';

/** Visits the lists with sample data, and the screens that open from them. */
export const visitListScreens: Tour = async (app, inspect) => {
	await app.launch();
	await app.addSampleData();
	await app.openTab('Invoices');
	await inspect('home-backup-reminder');
	const backup = await app.downloadFile(app.getButton('Back up now'));
	await expect(app.getButton('Back up now')).toHaveCount(0);
	await inspect('home');
	await app.tap('Search');
	await app.fill({ 'Customer, number or line': 'dana' });
	await inspect('home-search');
	await app.openTab('Price book');
	await inspect('price-book');
	await app.tap('Add price', 'Save');
	await inspect('price-sheet');
	await app.tap('Close', 'Import');
	await app.fill({
		'Or paste cells from a spreadsheet': 'Item\tPrice\nLabor\t110\nHose bib\t24.50\nMystery part\tcall',
	});
	await inspect('import');
	await app.tap('Preview');
	await expect(app.getButton('Import 2 prices')).toBeVisible();
	await inspect('import-preview');
	await app.tap('Back', 'Back');
	await app.openTab('Customers');
	await inspect('customers');
	await app.fill({ 'Search customers': 'Dana Lee' });
	await app.tap(/^Dana Lee/);
	await inspect('customer');
	await app.tap('Edit');
	await inspect('customer-sheet');
	await app.tap('Close', 'Back');
	await app.openTab('Income');
	await inspect('income');
	await app.openTab('Year');
	await app.tap('Previous year');
	await inspect('income-year');
	await app.openTab('Settings');
	await app.uploadFile(app.getButton(/^Restore from a backup file/), {
		name: backup.name,
		mimeType: 'application/json',
		buffer: backup.bytes,
	});
	await expect(app.getButton('Restore')).toBeVisible();
	await inspect('restore-sheet');
};
