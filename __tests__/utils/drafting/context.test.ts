import { createItem, PRICE_BOOK, summarizeDraft } from './fixtures';

describe.each<[string, [string, string[]][]]>([
	[
		'a price that runs into the next count',
		[
			['labor is three hundred and two supply lines', ['Labor: 1 x 300', 'Supply line: 2 x 14']],
			['faucet one fifty four supply lines', ['Faucet: 1 x 150', 'Supply line: 4 x 14']],
			['check valve thirty two hours labor', ['Check valve: 1 x 30', 'Labor: 2 x 95']],
			['thirty two hours labor', ['Labor: 32 x 95']],
			['fan blade $68 hour and a half labor', ['Fan blade: 1 x 68', 'Labor: 1.5 x 95']],
		],
	],
	[
		'numbers that are not prices',
		[
			['Fill valve tested at 44. A flapper.', ['Flapper: 1 x 12']],
			['PO 4471, flapper', ['Flapper: 1 x 12']],
			['The adjuster came up with 8,000 for the roof. A flapper.', ['Flapper: 1 x 12']],
			['A gasket for 28. I told him a new one would be $2,200.', ['Gasket: 1 x 28']],
			['Two flappers. The heater can wait, probably $3,000.', ['Flapper: 2 x 12']],
		],
	],
	[
		'lists that give no lines',
		[
			['No permit, fill valve, or service call. A flapper.', ['Flapper: 1 x 12']],
			['Skip the permit and the service call. A flapper.', ['Flapper: 1 x 12']],
			['Gas line $685. That includes the permit and the service call.', ['Gas line: 1 x 685']],
		],
	],
	[
		'two items in one clause',
		[
			['toilet install with the supply line', ['Toilet install: 1 x 200', 'Supply line: 1 x 14']],
			['flapper/permit', ['Flapper: 1 x 12', 'Permit: 1 x 120']],
			['fill valve upstairs flapper downstairs', ['Fill valve: 1 x 28', 'Flapper: 1 x 12']],
		],
	],
	[
		'a price that follows a book item',
		[
			['Snake the drain, plus 20 for the porch.', ['Snake drain: 1 x 175', 'Porch: 1 x 20']],
			['Two hours. Contractor bags, $28.', ['Labor: 2 x 95', 'Contractor bags: 1 x 28']],
			['A flapper, the jumbo kind, those are 18.', ['Flapper: 1 x 18']],
			["Snake the drain. It's an extra 50.", ['Snake drain: no_price']],
			['flapper $900', ['Flapper: no_price']],
		],
	],
	[
		'words between a subject and its price',
		[
			["The vanity she picked out at Lowe's is $279.", ['Vanity: 1 x 279']],
			['refinish door (stain + varnish) $525', ['Refinish door: 1 x 525']],
		],
	],
	[
		'implied amounts',
		[
			['Me for two hours and the helper for two.', ['Labor: 2 x 95', 'Helper: 2 x 45']],
			['Flappers in all three toilets.', ['Flapper: 3 x 12']],
			['Two guys for three hours, so six hours.', ['Labor: 6 x 95']],
			['Three flappers, two upstairs and one downstairs.', ['Flapper: 3 x 12']],
			['A flapper for each toilet.', ['Flapper: no_price']],
		],
	],
	[
		'typed quantities',
		[
			['flapper $15 x 2', ['Flapper: 2 x 15']],
			['2 - flappers\n3 - supply lines', ['Flapper: 2 x 12', 'Supply line: 3 x 14']],
			['4ea supply lines', ['Supply line: 4 x 14']],
		],
	],
])('%s', (_, cases) => {
	it.each(cases)('drafts %j', (text, expected) => {
		expect(summarizeDraft(text)).toEqual(expected);
	});
});

describe('readings that depend on the price book', () => {
	it('uses a size as the quantity of an item that is sold by the inch', () => {
		const priceBook = [createItem('Stump grinding', 'labor', 5, 'inch')];
		expect(summarizeDraft('grind stump 36"', priceBook)).toEqual(['Stump grinding: 36 x 5']);
	});

	it('splits a count from a size that the book has', () => {
		const priceBook = [createItem('Ball valve 1/2"', 'material', 22)];
		expect(summarizeDraft('3 1/2" ball valves', priceBook)).toEqual(['Ball valve 1/2": 3 x 22']);
	});

	it('matches the initials of words in a name', () => {
		const priceBook = [createItem('Tamper-resistant outlet', 'material', 7)];
		expect(summarizeDraft('18 TR outlets', priceBook)).toEqual(['Tamper-resistant outlet: 18 x 7']);
	});

	it('does not take a gate for a gate valve', () => {
		expect(summarizeDraft('a new gate', [createItem('Gate valve', 'material', 30)])).toEqual(['New gate: no_price']);
	});

	it('adds the goods when their size is said with their installation', () => {
		const priceBook = [...PRICE_BOOK, createItem('Water heater install', 'labor', 550)];
		expect(summarizeDraft('install a 50 gallon water heater', priceBook)).toEqual([
			'Water heater 50 gal: 1 x 1025',
			'Water heater install: 1 x 550',
		]);
	});
});
