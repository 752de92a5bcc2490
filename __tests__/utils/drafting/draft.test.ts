import { draftFromText } from '@/utils/drafting';
import { createItem, draftAndCheck, summarizeDraft } from './fixtures';

describe('the acceptance texts', () => {
	const priceBook = [createItem('Service call fee', 'fee', 89), createItem('Labor', 'labor', 95, 'hr')];

	it.each([
		'service call, 2 hours labor, faucet part 140',
		'service call two hours labor faucet part one forty',
		'Service call. 2 hours labor. Faucet part 1:40.',
	])('prices "%s" with no flags', (text) => {
		expect(summarizeDraft(text, priceBook)).toEqual([
			'Service call fee: 1 x 89',
			'Labor: 2 x 95',
			'Faucet part: 1 x 140',
		]);
	});

	it('flags an unknown item and leaves its price empty', () => {
		const lines = draftAndCheck('service call, 2 hours labor, faucet part 140, new shutoff valve', priceBook);
		expect(lines[3]).toMatchObject({ description: 'New shutoff valve', unitPrice: null, flagged: true });
	});

	it('flags hours when the book is empty', () => {
		expect(draftAndCheck('replace kitchen faucet, 2 hours', [])).toMatchObject([
			{ qty: 2, unitPrice: null, flagged: true },
		]);
	});

	it('uses a changed price in the next draft', () => {
		const labor = createItem('Labor', 'labor', 95, 'hr');
		const items = [labor];
		draftFromText('2 hours labor', items);
		labor.price = 105;
		expect(summarizeDraft('2 hours labor', items)).toEqual(['Labor: 2 x 105']);
	});
});

describe.each<[string, [string, string[]][]]>([
	[
		'spoken prices',
		[
			['flapper 15', ['Flapper: 1 x 15']],
			["a basket strainer, that's $26", ['Basket strainer: 1 x 26']],
			['three hinges at 4 each', ['Hinges: 3 x 4']],
			['sixty feet of conduit at one forty a foot', ['Conduit: 60 x 1.4']],
			['two forty dollar filters', ['Filters: 2 x 40']],
			['supply lines 2 @ 15 = 30', ['Supply line: 2 x 15']],
			['my rate is 80 an hour. fix the gate, 2 hours', ['Labor: fix gate: 2 x 80']],
		],
	],
	[
		'lump sums',
		[
			['paint 3 closets 400 for all', ['Paint 3 closets: 1 x 400']],
			['a fill valve and a flapper, 60 for both', ['Fill valve and flapper: 1 x 60']],
			['gas line $685 including materials', ['Gas line: 1 x 685']],
		],
	],
	[
		'hours',
		[
			['replace kitchen faucet, 2 hours', ['Labor: replace kitchen faucet: 2 x 95']],
			['two guys for three hours', ['Labor: 6 x 95']],
			['me and my helper for three hours', ['Labor: 3 x 95', 'Helper: 3 x 45']],
			['flapper 45 minutes', ['Flapper: 1 x 12', 'Labor: 0.75 x 95']],
			['half a day', ['Half day: 1 x 340']],
		],
	],
	[
		'corrections',
		[
			['two hours. Actually no, make it three', ['Labor: 3 x 95']],
			['a 40 gallon water heater, I mean 50', ['Water heater 50 gal: 1 x 1025']],
			['tub spout $25, sorry, $35', ['Tub spout: 1 x 35']],
			['two flappers are worn, so two flappers', ['Flapper: 2 x 12']],
		],
	],
	[
		'exclusions',
		[
			['flapper, no trip charge', ['Flapper: 1 x 12']],
			['flapper and the permit actually no permit', ['Flapper: 1 x 12']],
			['snake the drain and a flapper. Actually, no snaking.', ['Flapper: 1 x 12']],
			['flapper and a permit. Scratch the permit.', ['Flapper: 1 x 12']],
			['she already bought the fill valve, one hour', ['Labor: 1 x 95']],
			['the other guy quoted 900. Snake the drain.', ['Snake drain: 1 x 175']],
			["flapper. He'll install the toilet himself.", ['Flapper: 1 x 12']],
			['Upstairs toilet: flapper', ['Flapper: 1 x 12']],
			['Nice folks, the dog is friendly. Back Tuesday at 9.', []],
		],
	],
	[
		'doubts',
		[
			['water heater', ['Water heater: unclear_item']],
			['two to three hours', ['Labor: untraced_quantity']],
			['3 hinges $18', ['Hinges: untraced_quantity']],
			['some 3/4 pex', ['PEX 3/4": untraced_quantity']],
			['supply lines', ['Supply line: no_price']],
			["a fill valve, I'll have to look up the price", ['Fill valve: no_price']],
		],
	],
])('%s', (_, cases) => {
	it.each(cases)('drafts "%s"', (text, expected) => {
		expect(summarizeDraft(text)).toEqual(expected);
	});
});

describe('draftFromText', () => {
	it('offers both readings of an ambiguous price', () => {
		expect(draftAndCheck('gasket twelve fifty')).toMatchObject([
			{ unitPrice: null, flagReason: 'unclear_price', priceChoices: [12.5, 1250] },
		]);
	});

	it('settles an ambiguous price by the book price', () => {
		expect(summarizeDraft('supply line twelve fifty')).toEqual(['Supply line: 1 x 12.5']);
	});

	it('flags two items with one name and different prices', () => {
		const priceBook = [createItem('Flapper', 'material', 12), createItem('flapper', 'material', 15)];
		expect(summarizeDraft('flapper', priceBook)).toEqual(['Flapper: unclear_item']);
	});

	it('keeps redaction placeholders out of descriptions and quotes', () => {
		const [line] = draftFromText("fix [CUSTOMER]'s gate at [ADDRESS] for $90", []);
		expect(line).toMatchObject({ description: 'Fix gate', quote: expect.not.stringContaining('[') });
	});
});
