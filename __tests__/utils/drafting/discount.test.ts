import { checkDraft } from '@/utils/drafting';
import { mentionsDiscount } from '@/utils/drafting/discount';
import { createItem, summarizeDraft } from './fixtures';

const PRICE_BOOK = [createItem('Service call', 'fee', 89), createItem('Labor', 'labor', 95, 'hr')];

describe.each([
	'10 percent discount',
	'she has a coupon',
	'give them 10% off',
	'give her 50 off',
	'twenty bucks off for cash',
	'take twenty off',
	'take off 20',
	'take 30 off of the total',
	'knock off fifty',
	'knock 50 off',
	'less $15',
	'deduct 40 dollars',
	'credit her 30',
	'a 30 dollar credit',
	'a credit of 30',
])('"service call, %s"', (discount) => {
	const jobText = `service call, ${discount}`;

	test('mentions a discount', () => {
		expect(mentionsDiscount(jobText)).toBe(true);
	});

	test('drafts only the service call, at its book price', () => {
		expect(summarizeDraft(jobText, PRICE_BOOK)).toEqual(['Service call: 1 x 89']);
	});
});

test.each([
	'new shut off valve 45',
	'knock off the old stucco',
	'haul off 2 doors',
	'mount camera 8 feet off the ground',
	'credit card fee 15',
	'no senior discount',
	'discount price 80',
])('"%s" mentions no discount', (jobText) => {
	expect(mentionsDiscount(jobText)).toBe(false);
});

test.each([
	['service call, 200 down', ['Service call: 1 x 89']],
	['2 off ball valves at 12 each', ['Ball valves: 2 x 12']],
	['labor 2 hours at my discount rate of 80', ['Labor: 2 x 80']],
])('drafts "%s" as %j', (jobText, expected) => {
	expect(summarizeDraft(jobText, PRICE_BOOK)).toEqual(expected);
});

test('the guard removes a discount that a model has used as a price', () => {
	const line = { kind: 'fee', description: 'Service call', qty: 1, unit: '', unitPrice: 50, priceSource: 'spoken' };
	expect(checkDraft([line], 'service call, give her 50 off', PRICE_BOOK)).toMatchObject([
		{ unitPrice: null, flagged: true },
	]);
});
