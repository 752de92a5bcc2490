import { aLine } from '@/test/helpers/records';
import { applyPriceItem, editedLine, findBookItem } from '@/utils/documents/lines';

const BOOK_LINE = aLine({ priceSource: 'book', sourceText: 'Labor', unitPriceCents: 9500 });
const AMBIGUOUS_LINE = aLine({
	priceSource: 'none',
	unitPriceCents: null,
	flagged: true,
	priceChoicesCents: [1250, 125_000],
});

test.each([
	['an unchanged price keeps its source', BOOK_LINE, 9500, { priceSource: 'book', flagged: false }],
	['a changed price is manual', BOOK_LINE, 10_500, { priceSource: 'manual', sourceText: '' }],
	['a blank price is flagged', BOOK_LINE, null, { priceSource: 'none', flagged: true }],
	['a price of zero clears the flag', AMBIGUOUS_LINE, 0, { priceSource: 'manual', flagged: false }],
	['an offered reading is spoken', AMBIGUOUS_LINE, 1250, { priceSource: 'spoken', flagged: false }],
])('%s', (_, line, unitPriceCents, expected) => {
	expect(editedLine(line, { ...line, unitPriceCents })).toMatchObject(expected);
});

test.each([
	['square feet', { qty: 400, flagged: false }],
	['room', { qty: 1, flagged: true }],
])('applying an item priced per %s to a line of 400 sq ft gives %j', (unit, expected) => {
	const item = { id: 'item', name: 'Paint walls', kind: 'labor', unit, unitPriceCents: 350 };
	expect(applyPriceItem(aLine({ qty: 400, unit: 'sq ft' }), item)).toMatchObject(expected);
});

test.each([
	['Service call', 'call'],
	['Service call, weekend', 'call'],
	['City permit', undefined],
	[' DISPOSAL', 'disposal'],
])('a line from Service call that reads "%s" remembers its price in %s', (description, expectedId) => {
	const items = [
		{ id: 'call', name: 'Service call', unit: '' },
		{ id: 'disposal', name: 'Disposal', unit: '' },
	];
	const line = aLine({ description: 'Service call', priceItemId: 'call' });
	expect(findBookItem(items, line, { description, unit: '' })?.id).toBe(expectedId);
});

test('a line with a new description and a new price no longer belongs to its item', () => {
	const line = aLine({ description: 'Service call', priceItemId: 'call' });
	expect(editedLine(line, { ...line, description: 'City permit', unitPriceCents: 15_000 }).priceItemId).toBeNull();
});
