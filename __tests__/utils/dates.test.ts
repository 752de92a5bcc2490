import { longDate, monthTitle, shortDate } from '@/utils/dates';

test('a date in another year shows its year', () => {
	expect(shortDate('2026-12-05', '2027-01-07')).toBe('Dec 5, 2026');
});

test('a date in the same year omits it', () => {
	expect(shortDate('2027-09-30', '2027-01-07')).toBe('Sep 30');
});

test('a long date spells out the month', () => {
	expect(longDate('2027-01-07')).toBe('January 7, 2027');
});

test('a month title has no day', () => {
	expect(monthTitle('2026-10-01')).toBe('October 2026');
});
