import { periodOf } from '@/utils/periods';

test.each([
	['month', 0, 'February 2028', '2028-02-01', '2028-02-29'],
	['month', 2, 'December 2027', '2027-12-01', '2027-12-31'],
	['quarter', 0, 'Q1 2028', '2028-01-01', '2028-03-31'],
	['quarter', 1, 'Q4 2027', '2027-10-01', '2027-12-31'],
	['year', 1, '2027', '2027-01-01', '2027-12-31'],
])('on 2028-02-29, the %s at offset %i is %s', (length, offset, title, from, to) => {
	expect(periodOf(length, '2028-02-29', offset)).toMatchObject({ title, from, to });
});
