import { mentionsDiscount } from '@/utils/drafting/discount';

test.each([
	'2 hours labor, 10 percent discount',
	'Senior Discount',
	'she has a coupon',
	'give them 10% off',
	'twenty bucks off for cash',
	'take $25 off',
	'knock off fifty',
	'knock 50 off',
])('finds a discount in "%s"', (jobText) => {
	expect(mentionsDiscount(jobText)).toBe(true);
});

test.each(['new shut off valve 45', 'take off the old trim', 'haul off 2 doors', 'no discount', 'discount price 80'])(
	'finds no discount in "%s"',
	(jobText) => {
		expect(mentionsDiscount(jobText)).toBe(false);
	},
);
