import type { WireLine } from '@/types/api';
import { checkDraft } from '@/utils/drafting';
import { createLine, PRICE_BOOK } from './fixtures';

const TEXT = 'service call, 2 hours labor, faucet part 140, new shutoff valve';
const checkOneLine = (line: WireLine, text = TEXT) => checkDraft([line], text, PRICE_BOOK)[0];
const getFlagReasons = (lines: WireLine[], text: string) =>
	checkDraft(lines, text, PRICE_BOOK).map(({ flagReason }) => flagReason);

describe('checkDraft', () => {
	it.each([
		['a made-up price', createLine('Shutoff valve', 35), TEXT],
		['a duration used as a price', createLine('Shutoff valve', 2, { priceSource: 'spoken', quote: '2 hours' }), TEXT],
		["another item's price", createLine('Shutoff valve', 89, { item: 'Service call', quote: 'service call' }), TEXT],
		[
			"another line's price",
			createLine('Shutoff valve', 140, { priceSource: 'spoken', quote: 'faucet part 140' }),
			TEXT,
		],
		['a similar item', createLine('Fill valve', 28, { item: 'Fill valve', quote: 'new shutoff valve' }), TEXT],
		['an item that was not said', createLine('Permit', 120, { item: 'Permit' }), TEXT],
		['a special rate that was not said', createLine('After-hours labor', 150, { qty: 2, unit: 'hr' }), TEXT],
		['a negative price', createLine('Faucet part', -140), TEXT],
		['the book price when another was said', createLine('Flapper', 12), 'flapper 15'],
		['a corrected price', createLine('Tub spout', 25), 'tub spout $25, sorry, $35'],
		['a waived item', createLine('Service call', 89), 'flapper, no service call'],
		["a competitor's price", createLine('Snake drain', 900), 'the other guy quoted 900. Snake the drain.'],
		['the wrong size', createLine('Water heater 40 gal', 875), 'a 50 gallon water heater'],
		['a guess between two sizes', createLine('Water heater 40 gal', 875), 'a water heater'],
		['an item that needs no work', createLine('Fill valve', 28), 'the fill valve is fine'],
	])('removes %s', (_, line, text) => {
		expect(checkOneLine(line, text)).toMatchObject({ unitPrice: null, priceSource: 'none', flagged: true });
	});

	it('passes right lines that have no item or quote', () => {
		const lines = [
			createLine('Trip charge', 89),
			createLine('Plumbing labor', 95, { qty: 2, unit: 'hr' }),
			createLine('Part for faucet', 140),
		];
		expect(getFlagReasons(lines, TEXT)).toEqual([null, null, null]);
	});

	it('flags two lines whose prices are swapped', () => {
		const lines = [createLine('Gate', 40), createLine('Latch', 90)];
		expect(getFlagReasons(lines, 'gate 90, latch 40')).toEqual(['unverified_price', 'unverified_price']);
	});

	it('replaces false claims with the real source', () => {
		const line = createLine('Faucet part', 140, { priceSource: 'book', item: 'Permit', quote: 'not in the text' });
		expect(checkOneLine(line)).toMatchObject({ priceSource: 'spoken', item: null, quote: 'faucet part 140' });
	});

	it("offers the spoken price and not the model's", () => {
		expect(checkOneLine(createLine('Faucet part', 155))?.priceChoices).toEqual([140]);
	});

	it('flags the second of two equal lines and keeps its price', () => {
		const line = createLine('Service call', 89);
		expect(checkDraft([line, line], TEXT, PRICE_BOOK)).toMatchObject([
			{ flagged: false },
			{ flagReason: 'repeated_line', unitPrice: 89 },
		]);
	});

	it('passes an item twice when it was requested twice', () => {
		const line = createLine('Flapper', 12);
		expect(getFlagReasons([line, line], 'a flapper upstairs and another flapper downstairs')).toEqual([null, null]);
	});

	it.each([3, 0, -2, NaN, 1e12])('flags the untraced quantity %d and keeps the price', (qty) => {
		expect(checkOneLine(createLine('Labor', 95, { qty, unit: 'hr' }))).toMatchObject({
			flagReason: 'untraced_quantity',
			unitPrice: 95,
		});
	});

	it.each([
		['45 minutes', 0.75],
		['two guys for three hours', 6],
	])('traces "%s" to %d hours', (text, qty) => {
		expect(checkOneLine(createLine('Labor', 95, { qty, unit: 'hr' }), text)?.flagged).toBe(false);
	});

	it('traces the quantity of a plural to the count before it', () => {
		const line = createLine('Supply line', 14, { qty: 2 });
		expect(checkOneLine(line, 'install two toilets with new supply lines')?.flagged).toBe(false);
	});

	it('accepts two lines where the drafter reads one', () => {
		const lines = [createLine('Snake drain', 175), createLine('Labor', 95, { unit: 'hr' })];
		expect(getFlagReasons(lines, 'snake the drain, one hour')).toEqual([null, null]);
	});

	it('removes redaction placeholders from a description', () => {
		expect(checkOneLine(createLine('Service call for [CUSTOMER]', 89))?.description).toBe('Service call');
	});
});
