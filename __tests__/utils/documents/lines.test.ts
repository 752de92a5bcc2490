import { aLine } from '@/test/helpers/records';
import { applyPriceItem, editedLine } from '@/utils/documents/lines';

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
