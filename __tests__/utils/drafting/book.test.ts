import { readBook } from '@/utils/drafting/book';
import { matchBook } from '@/utils/drafting/book/match';
import { readTerms } from '@/utils/drafting/book/terms';
import { PRICE_BOOK } from './fixtures';

const book = readBook(PRICE_BOOK);
const matchNames = (text: string) => matchBook(readTerms(text, book), book).entries.map(({ item }) => item.name);

describe('matchBook', () => {
	it.each([
		['an alias', 'trip charge', 'Service call'],
		['a plural', 'supply lines', 'Supply line'],
		['another word order', '50 gallon water heater', 'Water heater 50 gal'],
		['a misspelling', 'flaper', 'Flapper'],
		['a verb of the same family', 'replace the toilet', 'Toilet install'],
		['one side of a slash', 'smoke alarm', 'Smoke/CO detector'],
		['a specific noun', 'take down the birch', 'Tree removal'],
		['an implied object', 'snake the tub', 'Snake drain'],
		['plain hours', 'two hours', 'Labor'],
		['a special rate', '2 hrs after hours', 'After-hours labor'],
	])('matches by %s', (_, text, expected) => {
		expect(matchNames(text)).toEqual([expected]);
	});

	it.each([
		['another type', 'a gate valve'],
		['another size', 'a 75 gallon water heater'],
		['a part of the item', 'toilet seat'],
		['other work on the item', 'repair the toilet'],
		['work that buys no goods', 'clean the fill valve'],
		['an upgrade', 'tankless water heater'],
	])('does not match %s', (_, text) => {
		expect(matchNames(text)).toEqual([]);
	});

	it('returns every item that the words do not tell apart', () => {
		expect(matchNames('water heater')).toEqual(['Water heater 40 gal', 'Water heater 50 gal']);
	});
});
