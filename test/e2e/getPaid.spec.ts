import Papa from 'papaparse';
import { pdfQrCodes, pdfText } from '@/test/helpers/pdf';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { drawSignature } from './support/signature';

const PAYMENT_LINK = 'https://pay.example.com/truecoat';

interface ExpectedFigures {
	outstanding: string;
	billed: string;
	collected: string;
}

const sumCsvColumn = async (app: AppDriver, buttonName: RegExp, column: string) => {
	const { bytes } = await app.downloadFile(app.getButton(buttonName));
	const { data } = Papa.parse<Record<string, string>>(bytes.toString(), { header: true, skipEmptyLines: true });
	const cents = data.reduce((sum, row) => sum + Math.round(Number(row[column]) * 100), 0);
	return (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
};

/** Leaves the editor, checks Home, Income and the CSV files, and reopens the document. */
const expectFigures = async (app: AppDriver, documentNumber: string, expected: ExpectedFigures) => {
	await app.tap('Back');
	await expect(app.getGroup('Outstanding')).toContainText(expected.outstanding);
	await app.openTab('Income');
	await expect(app.getGroup('Billed')).toContainText(expected.billed);
	await expect(app.getGroup('Collected')).toContainText(expected.collected);
	expect(await sumCsvColumn(app, /^Export invoices/, 'Total')).toBe(expected.billed);
	expect(await sumCsvColumn(app, /^Export invoices/, 'Balance')).toBe(expected.outstanding);
	expect(await sumCsvColumn(app, /^Export payments/, 'Amount')).toBe(expected.collected);
	await app.openTab('Home');
	await app.tap(new RegExp(documentNumber));
};

const downloadPdf = async (app: AppDriver) => {
	const { bytes } = await app.exportPdf();
	await app.tap('Back');
	await expect(app.getTotal()).toBeVisible();
	return bytes;
};

test("a painter's job goes from signature to paid, and every figure agrees", async ({ app }) => {
	test.slow();
	await app.launch();
	await app.openTab('Settings');
	await app.tap(/^How to pay/);
	await app.fill({ Instructions: 'Check to True Coat', 'Payment link': 'pay.example.com/truecoat' });
	await app.tap('Done', /^Defaults/);
	await app.fill({ 'Tax rate': '8.25' });
	await app.pressSwitch('Labor');
	await app.tap('Done');
	await app.openTab('Home');

	// 1,155.00 of labor and 254.94 of paint, with 21.03 of tax on the paint.
	await app.createDocument(
		'Estimate',
		[
			{ description: 'Paint walls', quantity: '420', price: '2.75' },
			{ kind: 'material', description: 'Eggshell paint', quantity: '6', price: '42.49' },
		],
		'Priya Nair',
	);
	await expect(app.getTotal()).toHaveText('Total $1,430.97');

	await test.step('sign', async () => {
		await app.runEditorAction('Ask for a deposit');
		await app.fill({ Percent: '30' });
		await app.saveSheet();
		await app.runEditorAction('Get signature');
		await expect(app.getText('Deposit requested: $429.29')).toBeVisible();
		await drawSignature(app);
		await app.tap('Accept and sign');
		await expect(app.getText('Signed by Priya Nair')).toBeVisible();
		expect(await pdfText(await downloadPdf(app))).toMatch(/Deposit requested 30% \$429\.29.*Priya Nair Signed/);
	});

	await test.step('take the deposit', async () => {
		await app.runEditorAction('Record deposit');
		await app.saveSheet();
		expect(await pdfText(await downloadPdf(app))).toContain('Remaining after deposit $1,001.68');
		await expectFigures(app, 'EST-0001', { outstanding: '$0.00', billed: '$0.00', collected: '$429.29' });
	});

	await test.step('convert', async () => {
		await app.tap('Convert to Invoice');
		await expect(app.getTotal()).toHaveText('Balance due $1,001.68');
		const pdf = await downloadPdf(app);
		expect(await pdfText(pdf)).toContain('Balance due $1,001.68');
		expect(await pdfQrCodes(pdf)).toEqual([PAYMENT_LINK]);
		await expectFigures(app, 'INV-0001', { outstanding: '$1,001.68', billed: '$1,430.97', collected: '$429.29' });
	});

	await test.step('take a part payment', async () => {
		await app.runEditorAction('Record payment');
		await app.fill({ Amount: '500' });
		await app.selectOption('Check');
		await app.saveSheet();
		expect(await pdfText(await downloadPdf(app))).toContain('Balance due $501.68');
		await expectFigures(app, 'INV-0001', { outstanding: '$501.68', billed: '$1,430.97', collected: '$929.29' });
	});

	await test.step('remind', async () => {
		await app.runEditorAction('Reminder');
		await app.tap('Share');
		await expect(app.page.getByText('Reminder logged')).toBeVisible();
		const [reminder] = (await app.getDevState()).sharedTexts;
		expect(reminder).toMatch(/^Hi Priya Nair,[^]*\$501\.68 on invoice INV-0001[^]*Check to True Coat/);
		await app.tap('Back');
		await expect(app.getHeading('Reminders')).toBeVisible();
	});

	await test.step('mark paid', async () => {
		await app.tap('Mark Paid');
		await app.saveSheet('Mark Paid · $501.68');
		expect(await pdfText(await downloadPdf(app))).toMatch(/Receipt.*Balance due \$0\.00/);
		await expectFigures(app, 'INV-0001', { outstanding: '$0.00', billed: '$1,430.97', collected: '$1,430.97' });
	});
});
