import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { aDocument, aLine, aPayment, DANA } from '@/test/helpers/records';
import { LIMITS } from '@/types/limits';
import { LINE_KINDS } from '@/types/lineKind';
import {
	customersCsv,
	invoicesCsv,
	paymentsCsv,
	planCustomerImport,
	planPriceImport,
	priceBookCsv,
	readCustomerList,
	readPriceList,
} from '@/utils/csv';

const rowsOf = (csv) => parse(csv, { header: true, skipEmptyLines: true, delimiter: ',' }).data;

describe('invoicesCsv', () => {
	it('writes 1234.50 as a number and "Acme, Inc." as one cell', () => {
		const csv = invoicesCsv([
			aDocument({ customerSnapshot: { ...DANA, name: 'Acme, Inc.' }, lines: [aLine({ unitPriceCents: 123450 })] }),
		]);
		expect(csv.split('\r\n')).toEqual([
			'\uFEFFNumber,Customer,Status,Issue date,Due date,Paid date,Currency,Subtotal,Discount,Taxable,Tax rate %,Tax,Total,Paid,Balance',
			'INV-0001,"Acme, Inc.",Unpaid,2027-01-07,2027-01-21,,USD,1234.50,0.00,0.00,0,0.00,1234.50,0.00,1234.50',
			'',
		]);
	});

	it('gives the tax that the invoice shows', () => {
		const [row] = rowsOf(invoicesCsv([aDocument({ discountType: 'pct', discountValue: 10, taxRatePct: 10 })]));
		expect(row).toMatchObject({ Discount: '10.00', Taxable: '90.00', Tax: '9.00', Total: '99.00' });
	});

	it('leaves an overpaid balance a number', () => {
		const [row] = rowsOf(invoicesCsv([aDocument({ payments: [aPayment({ amountCents: 11200 })] })]));
		expect(row).toMatchObject({ Status: 'Paid', 'Paid date': '2027-01-07', Paid: '112.00', Balance: '-12.00' });
	});

	it('lists a void invoice as billing nothing', () => {
		const [row] = rowsOf(invoicesCsv([aDocument({ voided: true, customerSnapshot: null })]));
		expect(row).toMatchObject({ Number: 'INV-0001', Customer: '', Status: 'Void', Total: '0.00', Balance: '0.00' });
	});
});

it('writes payments', () => {
	const payment = aPayment({ isDeposit: true, method: 'check', note: 'No. 1042\n"rush"' });
	expect(rowsOf(paymentsCsv([{ payment, document: aDocument({ type: 'estimate' }) }]))).toEqual([
		{
			Date: '2027-01-07',
			Document: 'EST-0001',
			Customer: 'Dana Lee',
			Type: 'Deposit',
			Method: 'Check',
			Currency: 'USD',
			Amount: '100.00',
			Note: 'No. 1042\n"rush"',
		},
	]);
});

it.each(['=1+1', '+1 217 555 0142', '-12.00', '@home', '\t=1', '=1\n+2'])(
	'keeps %j as text in every export',
	(text) => {
		const customer = { name: text, phone: text, email: text, address: text };
		const document = aDocument({ number: text, customerSnapshot: customer });
		const files = [
			priceBookCsv([{ name: text, kind: 'fee', unit: text, unitPriceCents: 1, aliases: [] }]),
			customersCsv([customer]),
			invoicesCsv([document]),
			paymentsCsv([{ payment: aPayment({ note: text }), document }]),
		];
		const cells = files.flatMap(rowsOf).flatMap(Object.values);
		expect(cells.filter((cell) => cell.includes(text))).toEqual(Array(11).fill(`'${text}`));
	},
);

const awkward = [
	'Name',
	'Total',
	'Labor',
	'Price list',
	'Łódź',
	'1,250',
	'12',
	'=',
	'-',
	'+',
	'@',
	"'",
	'"',
	',',
	';',
	'|',
	' ',
	'\t',
	'sep=;',
];
const optional = fc.array(fc.constantFrom(...awkward), { maxLength: 4 }).map((parts) => parts.join('').trim());
const text = optional.filter(Boolean);
const price = fc.record({
	name: text,
	kind: fc.constantFrom(...LINE_KINDS),
	unit: optional.filter((unit) => unit.length <= LIMITS.unitChars),
	unitPriceCents: fc.nat(LIMITS.priceCents),
	aliases: fc.array(text, { maxLength: 3 }),
});
const address = fc.array(text, { maxLength: 2 }).map((lines) => lines.join('\n'));
const contact = fc.record({ name: text, phone: optional, email: optional, address });

it.each([
	['price book', price, priceBookCsv, readPriceList, planPriceImport],
	['customer list', contact, customersCsv, readCustomerList, planCustomerImport],
])('imports any exported %s unchanged', (_, record, write, read, planImport) => {
	fc.assert(
		fc.property(fc.array(record, { minLength: 1 }), fc.constantFrom('.', ',', undefined), (records, separator) => {
			const reading = read(write(records), separator);
			expect(reading).toEqual({ items: records, problems: [] });
			const saved = records.map((each, index) => ({ ...each, id: `${index}` }));
			expect(planImport(reading.items, saved)).toMatchObject({ add: [], update: [] });
		}),
		{ seed: 2027, numRuns: 500 },
	);
});

it('moves two items of one name into an empty book', () => {
	const book = [3800, 5200].map((unitPriceCents) => ({
		name: 'Valve',
		kind: 'material',
		unit: '',
		unitPriceCents,
		aliases: [],
	}));
	expect(planPriceImport(readPriceList(priceBookCsv(book)).items, []).add).toEqual(book);
});
