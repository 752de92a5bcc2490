import * as fc from 'fast-check';
import { fieldText, moneyText, readDecimal, toCents } from '@/utils/money';

describe.each(['.', ','])('readDecimal on a phone whose decimal separator is "%s"', (local) => {
	it.each([
		['105', 105],
		['105.5', 105.5],
		['12,99', 12.99],
		['$1,250.50', 1250.5],
		['1.250,50 €', 1250.5],
		['1\u202f250,50 kr', 1250.5],
		['CHF 1’250.50', 1250.5],
		['US$ 40', 40],
		['$40 usd', 40],
		['₹1,25,000.00', 125000],
		['1,250,000', 1250000],
		['0,125', 0.125],
		['.5', 0.5],
		['5.', 5],
		[' 0 ', 0],
		['-0', 0],
		['8.25%', 8.25],
		['-$50', -50],
		['$-50', -50],
		['−50.00', -50],
		['–50', -50],
	])('reads %j', (text, value) => {
		expect(readDecimal(text, local)).toBe(value);
	});

	it.each(['', '-', '.', '$', 'call', '1.2.3', '1,25,0', '12 50', '80-120', '1/2', '1e3', '5k', '--5'])(
		'finds no one number in %j',
		(text) => {
			expect(readDecimal(text, local)).toBeNull();
		},
	);

	it.each(['50¢', '2 HRS', 'PVC 40', 'SKU123'])('does not take %j for an amount', (text) => {
		expect(readDecimal(text, local)).toBeNull();
	});

	it('refuses more digits than a number holds', () => {
		expect(readDecimal('9'.repeat(400), local)).toBeNull();
	});

	it('gives back whatever a field shows', () => {
		const values = fc.integer({ min: -1e9, max: 1e9 }).map((value) => value / 1000);
		fc.assert(
			fc.property(values, (value) => {
				expect(readDecimal(fieldText(value, local), local)).toBe(value);
			}),
			{ seed: 2027, examples: [[1.125]] },
		);
	});
});

it.each([
	['1,250', '.', 1250],
	['1,250', ',', 1.25],
	['1.250', '.', 1.25],
	['1.250', ',', 1250],
])('reads %s by a phone with "%s"', (text, local, value) => {
	expect(readDecimal(text, local)).toBe(value);
});

it.each([
	['en-US', 'USD'],
	['en-US', 'CAD'],
	['fr-CA', 'USD'],
	['en-IN', 'INR'],
	['de-DE', 'EUR'],
	['de-CH', 'CHF'],
	['pt-BR', 'BRL'],
	['pl-PL', 'PLN'],
	['sv-SE', 'SEK'],
])('reads back any amount printed for %s in %s', (locale, currency) => {
	fc.assert(
		fc.property(fc.integer({ min: -1e9, max: 1e9 }), (cents) => {
			expect(toCents(readDecimal(moneyText(cents, currency, locale), '.'))).toBe(cents);
		}),
		{ seed: 2027 },
	);
});
