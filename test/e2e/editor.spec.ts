import { pdfText } from '@/test/helpers/pdf';
import { expect, test } from './support/fixtures';

test('a document is edited and printed offline', async ({ app, page, context }) => {
	await app.launch();
	app.allowFailedRequests();
	await context.setOffline(true);
	await app.createDocument('Estimate', [{ description: 'Clear drain', quantity: '1,5', price: '12,99' }]);
	await app.tap('Export PDF', 'Share PDF');
	await expect(page.locator('#sayso-print')).toHaveAttribute('srcdoc', /Clear drain[^]*\$19\.49/);
});

test('sharing a draft offers Mark Sent', async ({ app }) => {
	await app.launch();
	await app.createDocument('Estimate');
	await app.exportPdf();
	await app.tap('Mark Sent');
	await expect(app.getButton(/^Add customer/)).toContainText('Sent');
});

test('leaving an empty document discards it', async ({ app }) => {
	await app.launch();
	await app.tap('New manually');
	await expect(app.getText('Add a line first')).toBeVisible();
	await app.tap('Back');
	await expect(app.getHeading('No estimates yet')).toBeVisible();
});

test('a new line is filled from a price book search', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.tap('New manually', 'Add material');
	await app.fill({ Description: 'trip' });
	await app.tap(/^Service call/);
	await app.saveSheet('Save · $89.00');
	await expect(app.getGroup('Service call')).toContainText('Price book');
});

test('an edited price leaves the price book unchanged by default', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.tap('New manually', 'Add labor', /^Labor/);
	await app.fill({ 'Unit price': '105' });
	await app.saveSheet();
	await app.tap('Back');
	await app.openTab('Price book');
	await expect(app.getButton(/^Labor/)).toContainText('$95.00');
});

test('"Add to price book" saves the line as an item', async ({ app }) => {
	await app.launch();
	await app.tap('New manually', 'Add material');
	await app.fill({ Description: 'Wax ring', 'Unit price': '$1,250.50' });
	await app.pressSwitch('Add to price book');
	await app.saveSheet();
	await app.tap('Back');
	await app.openTab('Price book');
	await expect(app.getButton(/^Wax ring/)).toContainText('$1,250.50');
});

test('an invalid quantity shows its error and keeps the typed text', async ({ app }) => {
	await app.launch();
	await app.tap('New manually', 'Add labor');
	await app.fill({ Description: 'Patch wall', Quantity: 'lots' });
	await app.tap('Save');
	await expect(app.getText('Enter a number like 1.5.')).toBeVisible();
	await app.tap('Close', 'Keep editing');
	await expect(app.getField('Description')).toHaveValue('Patch wall');
});

test.describe('with two lines', () => {
	test.beforeEach(async ({ app }) => {
		await app.launch();
		await app.createDocument(
			'Estimate',
			[
				{ description: 'Prime', price: '100' },
				{ description: 'Paint', quantity: '4', price: '50' },
			],
			'Dana Lee',
		);
	});

	test('a line moves up', async ({ app }) => {
		await app.tap(/^Paint/, 'Move up', 'Close');
		const getTop = async (name: string) => (await app.getGroup(name).boundingBox())!.y;
		await expect.poll(async () => (await getTop('Paint')) < (await getTop('Prime'))).toBe(true);
	});

	test('a line is removed after confirmation', async ({ app }) => {
		await app.tap(/^Paint/, 'Remove');
		await app.page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
		await expect(app.getTotal()).toHaveText('Total $100.00');
	});

	test('a credit lowers the total', async ({ app }) => {
		await app.runEditorAction('Add credit');
		await app.fill({ Description: 'Returned paint', 'Credit amount': '25' });
		await app.saveSheet();
		await expect(app.getTotal()).toHaveText('Total $275.00');
	});

	test('Duplicate opens a copy under the next number', async ({ app }) => {
		await app.runEditorAction('Duplicate');
		await expect(app.getHeading('EST-0002')).toBeVisible();
		await expect(app.getTotal()).toHaveText('Total $300.00');
	});

	test('the PDF can hide quantities and rates', async ({ app, page }) => {
		await app.tap('Export PDF');
		await app.pressSwitch('Hide quantities and rates');
		await expect(page.getByRole('switch')).toBeChecked();
		const text = await pdfText((await app.downloadFile(app.getButton('Share PDF'))).bytes);
		expect(text).toContain('Paint $200.00');
		expect(text).not.toContain('$50.00');
	});

	test('correcting the customer updates the document', async ({ app, page }) => {
		await app.tap(/^Dana Lee/, 'Edit');
		await app.fill({ Name: 'Dana Leigh' });
		await app.tap('Save');
		await expect(page.getByRole('dialog', { name: 'Customer and dates' })).toBeVisible();
		await app.tap('Save');
		await app.saveSheet('Rename');
		await expect(app.getButton(/^Dana Leigh/)).toBeVisible();
	});

	test('a cancelled rename leaves the saved customer unchanged', async ({ app, page }) => {
		await app.tap(/^Dana Lee/, 'Edit');
		await app.fill({ Name: 'Walt Other' });
		await app.tap('Save');
		await expect(page.getByRole('dialog', { name: 'Customer and dates' })).toBeVisible();
		await app.tap('Save', 'Cancel', 'Close', 'Discard', 'Back');
		await app.openTab('Customers');
		await expect(app.getButton('Dana Lee')).toBeVisible();
	});

	test('deleting the customer keeps the document', async ({ app, page }) => {
		await app.tap('Back');
		await app.openTab('Customers');
		await app.tap('Dana Lee', 'Edit', 'Delete');
		await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
		await expect(app.getHeading('No customers yet')).toBeVisible();
		await app.openTab('Home');
		await expect(app.getButton(/^Dana Lee.*EST-0001/)).toBeVisible();
	});

	test('Home finds the document by a word from a line', async ({ app }) => {
		await app.tap('Back', 'Search');
		await app.fill({ 'Customer, number or line': 'plumb' });
		await expect(app.getHeading('No matching estimates')).toBeVisible();
		await app.fill({ 'Customer, number or line': 'PRIM' });
		await expect(app.getButton(/EST-0001/)).toBeVisible();
	});
});

for (const [changedField, expectedButton] of [
	['Issue date', 'Due date: March 15, 2020'],
	['Due date', 'Issue date: March 1, 2020'],
]) {
	test(`changing the ${changedField} keeps the dates in order`, async ({ app }) => {
		await app.launch();
		await app.createDocument('Invoice', []);
		await app.runEditorAction('Set due date');
		await app.selectDate(changedField, '2020-03-01');
		await expect(app.getButton(expectedButton)).toBeVisible();
	});
}

test('correcting a due date that was too early restores the issue date', async ({ app }) => {
	await app.launch();
	await app.createDocument('Invoice', []);
	await app.runEditorAction('Set due date');
	await app.selectDate('Issue date', '2020-03-10');
	await app.selectDate('Due date', '2020-02-28');
	await app.selectDate('Due date', '2020-03-28');
	await expect(app.getButton('Issue date: March 10, 2020')).toBeVisible();
});

test('a draft asks for a discount that its description mentions', async ({ app }) => {
	await app.launch();
	await app.draftWithAi('faucet part 140, 10 percent discount');
	await app.tap('Enter the discount');
	await app.fill({ Percent: '10' });
	await app.saveSheet();
	await expect(app.getTotal()).toHaveText('Total $126.00');
	await expect(app.getButton('Enter the discount')).toHaveCount(0);
});

for (const [values, expectedError] of [
	[{ Description: 'x'.repeat(201), 'Unit price': '5' }, 'A price book name holds up to 200 characters.'],
	[{ Description: 'Permit' }, 'Enter a price for your price book.'],
]) {
	test(`Add to price book shows "${expectedError}"`, async ({ app }) => {
		await app.launch();
		await app.createDocument('Estimate', []);
		await app.tap('Add fee');
		await app.fill(values);
		await app.pressSwitch('Add to price book');
		await app.tap(/^Save/);
		await expect(app.getText(expectedError)).toBeVisible();
	});
}

test('a typed line with the name of a saved price updates that price', async ({ app }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.createDocument('Estimate', []);
	await app.tap('Add labor');
	await app.fill({ Description: 'labor', Unit: 'hours', 'Unit price': '105' });
	await app.pressSwitch('Remember this price');
	await app.saveSheet();
	await app.tap('Back');
	await app.openTab('Price book');
	await expect(app.getButton(/^Labor/i)).toHaveText([/\$105\.00/]);
});

test('Accept and sign scrolls to the empty pad below long terms', async ({ app }) => {
	await app.launch();
	await app.createDocument('Estimate');
	await app.runEditorAction('Notes, terms and job address');
	await app.fill({ Terms: 'Labor is guaranteed for one year. '.repeat(50) });
	await app.saveSheet();
	await app.runEditorAction('Get signature');
	await app.tap('Accept and sign');
	await expect(app.getText('Sign in the box with your finger.')).toBeInViewport();
});
