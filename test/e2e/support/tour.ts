import { expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

type InspectScreen = (name: string) => Promise<void>;

const LONG_NAME = 'Wolfeschlegelstein-Featherstonehaugh Property Management and Restoration';

export const drawSignature = async (app: AppDriver) => {
	const pad = app.page.getByRole('img', { name: 'Signature pad' });
	await pad.scrollIntoViewIfNeeded();
	const { x, y, width, height } = (await pad.boundingBox())!;
	await app.page.mouse.move(x + width * 0.1, y + height * 0.5);
	await app.page.mouse.down();
	for (let step = 1; step <= 24; step++) {
		await app.page.mouse.move(x + width * (0.1 + step / 32), y + height * (0.5 + Math.sin(step) / 5));
	}
	await app.page.mouse.up();
};

/** Visits onboarding and every empty state of a new install. */
const visitEmptyScreens = async (app: AppDriver, inspect: InspectScreen) => {
	await app.launch({ settings: { onboarded: false } });
	for (const [step, buttonName] of [
		['business', 'Continue'],
		['defaults', 'Continue'],
		['prices', 'Finish'],
	]) {
		await inspect(`onboarding-${step}`);
		await app.tap(buttonName);
	}
	for (const tab of ['Home', 'Price book', 'Customers', 'Income', 'Settings']) {
		await app.openTab(tab);
		await inspect(`empty-${tab.toLowerCase().replace(' ', '-')}`);
	}
	for (const [name, row] of [
		['business', /^Business profile/],
		['defaults', /^Defaults/],
		['how-to-pay', /^How to pay/],
		['privacy', /^Privacy/],
	]) {
		await app.tap(row);
		await inspect(`settings-${name}`);
		await app.tap('Back');
	}
	await app.tap(/^Numbering/);
	await inspect('settings-numbering');
	await app.tap('Close', 'Upgrade to Pro');
	await expect(app.getButton('Start free trial')).toBeVisible();
	await inspect('paywall');
	await app.tap('Close');
	await app.openTab('Home');
	await app.tap('New manually');
	await expect(app.getTotal()).toBeVisible();
	await inspect('empty-editor');
};

/** Visits the lists with sample data, and the screens that open from them. */
const visitListScreens = async (app: AppDriver, inspect: InspectScreen) => {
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

/** Drafts an estimate and visits each editor sheet. */
const visitEstimateScreens = async (app: AppDriver, inspect: InspectScreen) => {
	await app.launch();
	await app.addSampleData();
	await app.tap('New', 'Choose');
	await inspect('customer-chooser');
	await app.tap(/^Dana Lee/);
	await app.fill({ 'Job description': 'Service call, 2 hours labor, faucet part 140, new soap dispenser' });
	await inspect('capture');
	await app.tap(/See what is sent/);
	await inspect('capture-outgoing');
	await app.tap('Close', 'Draft with AI');
	await expect(app.getButton('Agree and send')).toBeVisible();
	await inspect('consent');
	await app.tap('Agree and send');
	await expect(app.getTotal()).toBeVisible();
	await inspect('editor');
	await app.tap(/soap dispenser/i);
	await app.fill({ 'Unit price': '35' });
	await inspect('line-sheet');
	await app.saveSheet();
	for (const [name, trigger] of [
		['details', /^Dana Lee/],
		['discount', /^Discount/],
		['tax', /^Tax/],
		['actions', 'More actions'],
	]) {
		await app.tap(trigger);
		await inspect(`${name}-sheet`);
		await app.tap('Close');
	}
	await app.tap('Export PDF');
	await inspect('preview');
	await app.tap('Back');
	await app.runEditorAction('Get signature');
	await expect(app.getButton('Approve')).toBeVisible();
	await inspect('approval-dialog');
	await app.tap('Approve');
	await drawSignature(app);
	await inspect('signing');
};

/** Visits the invoice screens with a long customer name and a total of one million. */
const visitInvoiceScreens = async (app: AppDriver, inspect: InspectScreen) => {
	await app.launch();
	await app.createDocument(
		'Invoice',
		[{ description: `Repipe every unit for ${LONG_NAME}`, price: '1000000' }],
		LONG_NAME,
	);
	await inspect('invoice');
	await app.runEditorAction('Notes, terms and job address');
	await app.fill({ 'Job address': '1200 Harbor View Boulevard, Building C', Terms: 'Due in 14 days.' });
	await inspect('notes-sheet');
	await app.saveSheet();
	await app.runEditorAction('Record payment');
	await app.fill({ Amount: '250' });
	await inspect('payment-sheet');
	await app.saveSheet();
	await app.runEditorAction('Reminder');
	await expect(app.getField('Message')).toBeVisible();
	await inspect('reminder');
	await app.tap('Back');
	await app.getHeading('Payments').scrollIntoViewIfNeeded();
	await inspect('invoice-payments');
	await app.tap('Back');
	await inspect('home-long-name');
	await app.openTab('Income');
	await inspect('income-million');
};

export const TOURS = {
	empty: visitEmptyScreens,
	lists: visitListScreens,
	estimate: visitEstimateScreens,
	invoice: visitInvoiceScreens,
};
