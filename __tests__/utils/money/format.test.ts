import { fieldText, moneyText, numberText, toCents, toThreeDecimals, toUnits } from '@/utils/money';

it.each([
	[125050, 'USD', 'en-US', '$1,250.50'],
	[-10000, 'USD', 'en-US', '−$100.00'],
	[0, 'GBP', 'en-GB', '£0.00'],
	[125050, 'EUR', 'de-DE', '1.250,50\u00a0€'],
	[125050, 'EUR', 'en-US', '€1,250.50'],
	[49_999_999_950_001, 'USD', 'en-US', '$499,999,999,500.01'],
])('prints %d cents of %s for %s', (cents, currency, locale, text) => {
	expect(moneyText(cents, currency, locale)).toBe(text);
});

it('prints quantities and rates with up to three decimals', () => {
	expect([2, 9.975, 1200.5].map((value) => numberText(value, 'en-US'))).toEqual(['2', '9.975', '1,200.5']);
	expect(numberText(1.5, 'de-DE')).toBe('1,5');
});

it('fills a field without grouping', () => {
	expect([fieldText(1250.5, ',', 2), fieldText(105, '.', 2), fieldText(0.75, '.')]).toEqual([
		'1250,50',
		'105.00',
		'0.75',
	]);
});

it('converts where binary floats would round the wrong way', () => {
	expect([1.005, 80.35, -1.005, -0.001].map(toCents)).toEqual([101, 8035, -101, 0]);
	expect(toUnits(8035)).toBe(80.35);
	expect([1.0005, 1 / 3].map(toThreeDecimals)).toEqual([1.001, 0.333]);
});
