import { wordSet } from './lists';

export interface Unit {
	name: string;
	/**
	 * What a number before it is. A `measure` may also turn out to be a size ("50 gal water heater"), and a `container`
	 * may be the thing itself ("two boxes").
	 */
	sort: 'duration' | 'measure' | 'container' | 'size' | 'crew' | 'other';
	/** Ways to say or write it, besides its name. A plural in -s or -es needs no entry. */
	said?: string;
	/** A rough price for one. It only chooses between 1.85 and 185 for "one eighty five", and is never charged. */
	typical?: number;
}

const plain = (sort: Unit['sort'], names: string, typical?: number): Unit[] =>
	names.split(' ').map((name) => ({ name, sort, typical }));

export const UNITS: readonly Unit[] = [
	{ name: 'hr', sort: 'duration', typical: 100, said: 'hour, h, man hour, labor hour, man hr, billable hour' },
	{ name: 'min', sort: 'duration', typical: 2, said: 'minute' },
	{ name: 'day', sort: 'duration', typical: 300, said: 'full day' },

	{
		name: 'ft',
		sort: 'measure',
		typical: 7,
		said: "foot, feet, ', lf, lft, lin ft, ln ft, linear ft, linear foot, linear feet, lineal feet, running feet",
	},
	{
		name: 'sq ft',
		sort: 'measure',
		typical: 5,
		said: 'sf, sqft, square foot, square feet, square ft, sq feet, sq foot, sq . ft, ft 2',
	},
	{ name: 'sq yd', sort: 'measure', typical: 25, said: 'square yard, sy' },
	{ name: 'yd', sort: 'measure', typical: 60, said: 'yard, cubic yard, cu yd, cy' },
	{ name: 'm', sort: 'measure', typical: 10, said: 'metre, meters' },
	{ name: 'sq m', sort: 'measure', typical: 25, said: 'sqm, square meter, square metre' },
	{ name: 'mile', sort: 'measure', typical: 2, said: 'mi' },
	{ name: 'acre', sort: 'measure', typical: 150 },
	{ name: 'square', sort: 'measure', typical: 300, said: 'sq' },
	{ name: 'gal', sort: 'measure', typical: 30, said: 'gallon' },
	{ name: 'qt', sort: 'measure', typical: 15, said: 'quart' },
	{ name: 'liter', sort: 'measure', typical: 15, said: 'litre' },
	{ name: 'lb', sort: 'measure', typical: 25, said: 'pound' },
	{ name: 'oz', sort: 'measure', typical: 5, said: 'ounce' },
	{ name: 'kg', sort: 'measure', typical: 25, said: 'kilo' },
	{ name: 'ton', sort: 'measure', typical: 100 },

	...plain('container', 'bag tube can stick bale bottle', 9),
	...plain('container', 'box roll sheet bundle bucket pail jug case flat pack tray spool length pair set', 30),
	...plain('container', 'load pallet truckload', 120),
	{ name: 'piece', sort: 'container', said: 'pc' },

	{ name: 'inch', sort: 'size', said: `", ' '` },
	{ name: 'amp', sort: 'size', said: 'ampere' },
	{ name: 'volt', sort: 'size', said: 'v' },
	{ name: 'watt', sort: 'size' },
	{ name: 'hp', sort: 'size', said: 'horse, horsepower, horse power' },
	{ name: 'mfd', sort: 'size', said: 'microfarad, uf' },
	{ name: 'gauge', sort: 'size', said: 'ga, awg' },
	{ name: 'story', sort: 'size', said: 'stories, storey' },
	...plain(
		'size',
		'btu kw seer psi gpm gpf cfm mm cm mil grit gang way pole ply prong stage speed coat car tab grain lumen micron gph gpd rpm kva ah',
	),

	{
		name: 'guy',
		sort: 'crew',
		said: 'man, men, person, people, of us, worker, tech, painter, cleaner, girl, ladies, mover, laborer, plumber, electrician, installer, technician, carpenter, roofer',
	},

	{ name: 'percent', sort: 'other', said: '%, per cent' },
	{ name: 'year', sort: 'other', said: 'yr' },
	{ name: 'pm', sort: 'other', said: "am, a . m, p . m, a m, p m, o'clock" },
	...plain('other', 'degree month week seconds ohm ppm'),
];

/** These are units only when written against their number: `20A`, `4in`, `18th`. */
export const UNIT_SUFFIXES: ReadonlyMap<string, Unit> = new Map<string, Unit>([
	['a', { name: 'amp', sort: 'size' }],
	['w', { name: 'watt', sort: 'size' }],
	['p', { name: 'pole', sort: 'size' }],
	['in', { name: 'inch', sort: 'size' }],
	['#', { name: 'lb', sort: 'measure' }],
	['g', { name: 'gal', sort: 'measure' }],
	...plain('other', 'st nd rd th s').map((unit): [string, Unit] => [unit.name, unit]),
]);

/** How price books say that a price is for one of a thing, or for the whole job. */
export const WHOLE_UNITS = 'each ea unit item job flat fixed lot ls lump piece pc service';

/** Nobody sells one of these without saying so. */
export const METERED_UNITS: readonly string[] = [
	'hr',
	'inch',
	'ft',
	'sq ft',
	'sq yd',
	'yd',
	'm',
	'sq m',
	'mile',
	'lb',
	'square',
];

const COWORKERS = wordSet(
	'guy person partner helper apprentice cleaner tech painter son daughter brother sister wife husband',
);

/** Ways to say that two people work, with no number in them. */
export const CREWS_OF_TWO: readonly string[] = [
	'both of us',
	'the pair of us',
	...[...COWORKERS].flatMap((coworker) => [
		`my ${coworker} and i`,
		...['my', 'the', 'a', 'one', 'another', 'one other'].map((determiner) => `me and ${determiner} ${coworker}`),
	]),
];
