import { likelyItems, nearestItems } from '@/utils/drafting';
import { createItem, PRICE_BOOK } from './fixtures';

const getNames = (items: { name: string }[]) => items.map(({ name }) => name);
const largeBook = [
	...Array.from({ length: 1000 }, (_, index) => createItem(`Gasket ${index}`, 'material', 5)),
	...PRICE_BOOK,
];

describe('likelyItems', () => {
	it('keeps all of a small book', () => {
		expect(likelyItems('flapper', PRICE_BOOK)).toEqual(PRICE_BOOK);
	});

	it('keeps 150 items of a large book at most', () => {
		expect(likelyItems('a gasket', largeBook)).toHaveLength(150);
	});

	it('keeps an item that was said, however many others fit the text', () => {
		expect(getNames(likelyItems('a gasket and a flapper', largeBook))).toContain('Flapper');
	});

	it.each([
		['a misspelling', 'flaper', 'Flapper'],
		['a synonym', 'unclog the tub', 'Snake drain'],
		['an abbreviation', '50 gal wh', 'Water heater 50 gal'],
		['a spoken number', 'gasket number ninety two', 'Gasket 92'],
	])('finds an item by %s', (_, text, name) => {
		expect(getNames(likelyItems(text, [...largeBook].reverse()))).toContain(name);
	});

	it('always keeps the hourly rates and fees', () => {
		expect(getNames(likelyItems('a gasket', largeBook))).toEqual(
			expect.arrayContaining(['Labor', 'Helper', 'Service call', 'Permit']),
		);
	});
});

describe('nearestItems', () => {
	it('ranks the most fully said item first', () => {
		expect(getNames(nearestItems('50 gal heater', PRICE_BOOK, 2))).toEqual([
			'Water heater 50 gal',
			'Water heater 40 gal',
		]);
	});

	it('returns nothing for unrelated words', () => {
		expect(nearestItems('chandelier', PRICE_BOOK, 3)).toEqual([]);
	});
});
