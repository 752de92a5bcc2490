import { documentHtml, pdfFileName } from '@/templates/pdf';
import { aDocument, aLine, aPayment, aProfile, DANA } from '@/test/helpers/records';
import { blankProfile } from '@/utils/documents/defaults';

const PAYABLE = aProfile({ paymentInstructions: 'Check or cash.', paymentLink: 'https://pay.example.com/ridge' });
const DEPOSIT = aPayment({ isDeposit: true, amountCents: 3000, date: '2027-01-04' });
const ASKING = { type: 'estimate', depositType: 'pct', depositValue: 30 };

const htmlOf = (changes = {}, page = {}) =>
	documentHtml({
		document: aDocument(changes),
		profile: aProfile(),
		logo: null,
		branded: false,
		paper: 'letter',
		locale: 'en-US',
		...page,
	});
const textOf = (changes?, page?) =>
	htmlOf(changes, page)
		.replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
		.replace(/\s+/g, ' ')
		.trim();

it('lays out an invoice from top to bottom', () => {
	const lines = [
		aLine({ kind: 'fee', description: 'Trade-in', unitPriceCents: -3000, taxable: false }),
		aLine({ description: 'Replace faucet', qty: 2, unit: 'hr', unitPriceCents: 9500, taxable: false }),
		aLine({ kind: 'material', description: 'Faucet', unit: 'each', unitPriceCents: 14000 }),
	];
	const payments = [DEPOSIT, aPayment({ method: 'check' })];
	const words = { jobAddress: '9 Birch Lane', notes: 'Water off at noon.', terms: 'Net 14.' };
	const invoice = { lines, payments, discountType: 'pct', discountValue: 10, taxRatePct: 8.25, ...words };

	expect(textOf(invoice, { profile: PAYABLE, branded: true })).toBe(
		[
			'Ridge Plumbing License 1048821 220 Mill Road, Springfield (217) 555-0142 · office@example.com',
			'Invoice INV-0001 Issued January 7, 2027 Due January 21, 2027',
			'Bill to Dana Lee 14 Alder Court, Springfield 555-0100 Job address 9 Birch Lane Balance due $150.40',
			'# Description Qty Price Amount',
			'Labor 1 Replace faucet 2 hr $95.00 $190.00',
			'Materials 2 Faucet 1 $140.00 $140.00',
			'Fees 3 Trade-in 1 −$30.00 −$30.00',
			'Subtotal $300.00 Discount 10% −$30.00 Tax 8.25% on $126.00 $10.40 Total $280.40',
			'Deposit paid January 4 −$30.00 Payment January 7 · Check −$100.00 Balance due $150.40',
			'How to pay Check or cash. Pay online: https://pay.example.com/ridge',
			'Notes Water off at noon. Terms Net 14. Made with Sayso',
		].join(' '),
	);
});

it('prints no empty labels, and hides quantities and rates when asked', () => {
	const estimate = {
		type: 'estimate',
		customerSnapshot: null,
		hideRates: true,
		lines: [aLine({ description: 'Paint', qty: 3, unit: 'hr' })],
	};
	expect(textOf(estimate, { profile: blankProfile('USD') })).toBe(
		'Estimate EST-0001 Issued January 7, 2027 Valid until February 6, 2027 Estimate total $300.00 ' +
			'# Description Amount Labor 1 Paint $300.00 Subtotal $300.00 Total $300.00',
	);
});

it.each([
	['a deposit asked for', ASKING, 'Total $100.00 Deposit requested 30% $30.00'],
	['a deposit received', { ...ASKING, payments: [DEPOSIT] }, 'January 4 −$30.00 Remaining after deposit $70.00'],
	['a receipt', { payments: [aPayment()] }, 'Receipt Invoice INV-0001 Issued January 7, 2027 Paid January 7, 2027'],
	['an overpayment', { payments: [aPayment({ amountCents: 11200 })] }, 'Balance due $0.00 Overpaid $12.00'],
	['a void invoice', { voided: true }, 'VOID Nothing is owed'],
	['a missing price', { lines: [aLine({ unitPriceCents: null })] }, 'Labor 1 Price needed'],
	['the document’s own currency', { currency: 'EUR' }, 'Total €100.00'],
	['the estimate behind an invoice', { estimate: { id: 'e', number: 'EST-0012' } }, 'From estimate EST-0012'],
	[
		'a signature',
		{ type: 'estimate', signature: { name: 'D. Lee', date: '2027-01-08', path: 'M1 1L9 9' } },
		'Accepted by D. Lee Signed January 8, 2027',
	],
])('shows %s', (_, changes, words) => {
	expect(textOf(changes)).toContain(words);
});

it.each([
	['an unpaid invoice', true, {}],
	['an estimate that asks for a deposit', true, ASKING],
	['a plain estimate', false, { type: 'estimate' }],
	['an estimate whose deposit is paid', false, { ...ASKING, payments: [DEPOSIT] }],
	['a declined estimate', false, { ...ASKING, estimateStatus: 'declined' }],
	['an invoiced estimate', false, { ...ASKING, invoice: { id: 'i', number: 'INV-0001' } }],
	['a receipt', false, { payments: [aPayment()] }],
	['a void invoice', false, { voided: true }],
])('says how to pay on %s: %s', (_, shown, changes) => {
	const html = htmlOf(changes, { profile: PAYABLE });
	expect([html.includes('How to pay'), html.includes('QR code')]).toEqual([shown, shown]);
});

it('prints a link that is too long for a QR code, and links only to the web', () => {
	const withLink = (paymentLink) => htmlOf({}, { profile: aProfile({ paymentLink }) });
	const long = `https://pay.example.com/${'x'.repeat(4000)}`;
	expect(withLink(long)).toContain(`href="${long}"`);
	expect(withLink(long)).not.toContain('<svg');
	expect(withLink('javascript:void(0)')).not.toContain('href');
});

it('does not say License twice', () => {
	expect(textOf({}, { profile: aProfile({ license: 'CA Lic. #1048821' }) })).toContain('Plumbing CA Lic. #1048821');
});

it('keeps the user’s working notes off the page', () => {
	const lines = [aLine({ sourceText: 'private' })];
	expect(htmlOf({ jobText: 'private', lines, payments: [aPayment({ note: 'private' })] })).not.toContain('private');
});

it('escapes every text that a user can enter', () => {
	const typed = (...fields) => Object.fromEntries(fields.map((field) => [field, `"><i>${field}`]));
	const html = htmlOf(
		{
			...ASKING,
			...typed('number', 'notes', 'terms', 'jobAddress'),
			customerSnapshot: typed('name', 'phone', 'email', 'address'),
			lines: [aLine(typed('description', 'unit'))],
			signature: { date: '2027-01-07', ...typed('name', 'path') },
		},
		{
			...typed('logo'),
			profile: aProfile(typed('name', 'license', 'address', 'phone', 'email', 'paymentInstructions', 'paymentLink')),
		},
	);
	expect(html).not.toContain('<i>');
	expect(html.match(/&quot;&gt;&lt;i&gt;/g)).toHaveLength(21);
});

describe('pdfFileName', () => {
	const named = (name, changes = {}) =>
		pdfFileName(aDocument({ customerSnapshot: name && { ...DANA, name }, ...changes }));

	it.each([
		['Dana Lee', { type: 'estimate', number: 'EST-0012' }, 'Estimate EST-0012 Dana Lee.pdf'],
		['Dana Lee', { payments: [aPayment()] }, 'Receipt INV-0001 Dana Lee.pdf'],
		[null, { number: '2027/#12' }, 'Invoice 2027 12.pdf'],
		['A & B Rentals', {}, 'Invoice INV-0001 A & B Rentals.pdf'],
		['Acme, Inc.', {}, 'Invoice INV-0001 Acme, Inc.pdf'],
		['Łódź Nguyễn Пример', {}, 'Invoice INV-0001 Łódź Nguyễn Пример.pdf'],
		['1/2" <a>:\\b|?*\n100%', {}, 'Invoice INV-0001 1 2 a b 100.pdf'],
	])('names the file for %j', (name, changes, fileName) => {
		expect(named(name, changes)).toBe(fileName);
	});

	it('cuts a long name between characters, inside 255 bytes', () => {
		const fileName = named('𠮷'.repeat(100));
		expect(fileName).toMatch(/^Invoice INV-0001 𠮷+\.pdf$/u);
		expect(Buffer.byteLength(fileName)).toBeLessThan(255);
	});
});
