import type { WireLine } from '@/types/api';
import { checkDraft, draftFromText } from '@/utils/drafting';
import { createItem, createLine, PRICE_BOOK } from './fixtures';

const getFlags = (lines: WireLine[], text: string, priceBook = PRICE_BOOK) =>
	checkDraft(lines, text, priceBook).map(({ flagged }) => flagged);

describe('the guard, where the drafter reads two lines as one', () => {
	const text = 'sixty feet of three quarter pex fittings fifty bucks';
	const createPexLine = (unitPrice: number) => createLine('PEX 3/4"', unitPrice, { qty: 60, unit: 'ft' });

	it('has a text that the drafter misreads', () => {
		expect(draftFromText(text, PRICE_BOOK)).toHaveLength(1);
	});

	it('passes both right lines', () => {
		expect(getFlags([createPexLine(2.4), createLine('Fittings', 50)], text)).toEqual([false, false]);
	});

	it('flags the book price when no line has the spoken price', () => {
		expect(getFlags([createPexLine(2.4)], text)).toEqual([true]);
	});

	it('flags a second use of the spoken price', () => {
		expect(getFlags([createPexLine(50), createLine('Fittings', 50)], text)).toEqual([true, false]);
	});

	it('flags swapped prices', () => {
		expect(getFlags([createPexLine(50), createLine('Fittings', 2.4)], text)).toEqual([true, true]);
	});
});

describe('the guard, with evidence outside the clause of a line', () => {
	it('traces a quantity to a measure of the work before it', () => {
		const priceBook = [createItem('Deck wash', 'labor', 1, 'sq ft'), createItem('Deck stain', 'labor', 3, 'sq ft')];
		const lines = priceBook.map(({ name, price, unit }) => createLine(name, price, { qty: 320, unit }));
		expect(getFlags(lines, 'deck wash 320 sq ft, deck stain', priceBook)).toEqual([false, false]);
	});

	it('flags the price of work that the model left out', () => {
		expect(getFlags([createLine('Faucet', 35)], 'faucet, downrod 35')).toEqual([true]);
	});

	it('flags an item that only locates other work', () => {
		const priceBook = [...PRICE_BOOK, createItem('Toilet', 'material', 210)];
		const lines = [createLine('Flapper', 12), createLine('Toilet', 210)];
		expect(getFlags(lines, 'a flapper for the toilet', priceBook)).toEqual([false, true]);
	});
});
