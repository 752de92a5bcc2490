import { linkRule, moneyRule } from '@/utils/fieldRules';

test.each([
	['105', '.', 10_500],
	['105.5', '.', 10_550],
	['12,99', '.', 1299],
	['$1,250.50', '.', 125_050],
	['1,250', '.', 125_000],
	['1,250', ',', 125],
	['0', '.', 0],
	[' ', '.', null],
])('the money field reads %j with separator %j as %j cents', (text, separator, expected) => {
	expect(moneyRule(separator).parse(text)).toBe(expected);
});

test.each([
	['ten', 'Enter a number like 105.50.'],
	['-5', 'Enter zero or more.'],
	['0.125', 'Use at most two decimals.'],
	['10000000', 'Enter an amount under ten million.'],
])('the money field rejects %j with %j', (text, message) => {
	expect(moneyRule('.').safeParse(text).error.issues).toMatchObject([{ message }]);
});

test('a payment link without a scheme gets https', () => {
	expect(linkRule.parse(' paypal.me/ridge ')).toBe('https://paypal.me/ridge');
});

test.each(['javascript:alert(1)', 'pay me', 'me@example.com'])('%j is rejected as a payment link', (text) => {
	expect(linkRule.safeParse(text).success).toBe(false);
});
