import { readNumbers } from '@/utils/text/numbers';

describe('readNumbers', () => {
	it.each([
		['one forty', [140]],
		['1:40', [140]],
		['one oh five', [105]],
		['two grand', [2000]],
		['$1.2k', [1200]],
		['$1,250', [1250]],
		['twelve hundred and fifty', [1250]],
		['three dozen', [36]],
		['nineteen dollars and ninety five cents', [19.95]],
		['a dollar eighty five', [1.85]],
		['hour and a half', [1.5]],
		['a ton and a half', [1.5]],
		['1-1/2 inch', [1.5]],
		['two twenty amp breakers', [2, 20]],
		['faucet one forty two hours', [140, 2]],
		['12/2 romex', []],
		['555-0100', []],
	])('reads "%s" as %j', (text, expected) => {
		expect(readNumbers(text).map(({ value }) => value)).toEqual(expected);
	});

	it('gives both readings of a spoken pair', () => {
		expect(readNumbers('twelve fifty')).toMatchObject([{ value: 1250, asCents: 12.5 }]);
	});

	it('includes the currency in the span', () => {
		expect(readNumbers('valve 40 bucks each')).toMatchObject([{ start: 6, end: 14, money: true }]);
	});
});
