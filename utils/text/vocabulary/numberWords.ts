import { wordSet } from './lists';

const counting = (words: string, first: number, step: number): [string, number][] =>
	words.split(' ').map((word, index) => [word, first + index * step]);

/** Every number that is one word, from zero to ninety. */
export const SMALL_NUMBERS: ReadonlyMap<string, number> = new Map([
	...counting('zero one two three four five six seven eight nine', 0, 1),
	...counting('ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 10, 1),
	...counting('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
	['fourty', 40],
]);

/** Zero inside a number: "one oh five". */
export const ZERO_WORDS = wordSet('oh o zero nought');

export const SCALES: ReadonlyMap<string, number> = new Map(
	Object.entries({ thousand: 1e3, grand: 1e3, k: 1e3, million: 1e6, billion: 1e9 }),
);

/** How many of each make a whole. */
export const PARTS: ReadonlyMap<string, number> = new Map(
	Object.entries({ half: 2, third: 3, quarter: 4, fourth: 4, fifth: 5, eighth: 8, tenth: 10, sixteenth: 16 }).flatMap(
		([word, parts]) => [
			[word, parts],
			[word === 'half' ? 'halves' : `${word}s`, parts],
		],
	),
);

export const CURRENCY_SIGNS = wordSet('$ £ € usd cad eur gbp');
export const CURRENCY_WORDS = wordSet('dollar dollars buck bucks euro euros quid usd cad eur gbp $ €');
export const CENT_WORDS = wordSet('cent cents pence penny pennies ¢');

/** Before "one", these make it a pronoun: "haul away the old one". */
export const POINTING_WORDS = wordSet('the that this which no any each every other another old new same');

/** After two numbers in a row, these keep them apart: "two twenty amp breakers" are not 220. */
export const SIZE_WORDS = wordSet(`
	amp gallon gal inch foot ton watt pound ounce horsepower horse gauge quart pack mil millimeter minute year dollar
`);

/** Nobody orders thousands of these, so two numbers before one stay apart. */
export const BULK_UNITS = wordSet('feet gallons pounds yards tons bags sheets rolls tubes boxes bundles');

/** Nobody works 142 hours, so before these a number gives its last word back: "faucet one forty two hours labor". */
export const WORK_TIME_WORDS = wordSet('hour hours hr hrs day days guys men');

/** A number before one of these counts nothing, so it may be the end of a price: "two dollars fifty a foot". */
export const WORDS_AFTER_PRICE = wordSet('a an per each apiece for and plus');

/** A number after one of these names something: "R 22", "schedule 40", "unit 12". */
export const LABEL_WORDS = wordSet(`
	r cat schedule sch merv type size number # model level grade series apt apartment suite code serial phase net
	po wo ticket claim ref acct sku lockbox error route highway hwy interstate
`);

/** Labels that identify the job or the site, and so name no goods. */
export const REFERENCE_WORDS = wordSet('unit model serial code po wo ticket claim ref acct error zone');

/** A number after one of these is a date, a time or a reading. */
export const CALENDAR_WORDS = wordSet(`
	january february march april may june july august september october november december jan feb aug sept oct nov dec
	monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thurs fri sat sun tomorrow tonight
	yesterday morning afternoon after before until till since by reading reads read showing start starting come back there home
`);

/** A number after one of these and "at" was read from a gauge: "tested at 44". */
export const READING_VERBS = wordSet('tested reading reads read sitting holding stuck');

/** A number given for one of these was read from a gauge: "pressure is 110". */
export const MEASURED_QUANTITIES = wordSet(`
	pressure temperature temp voltage humidity ph superheat subcooling suction amperage draw static moisture hardness
`);

/** A number after one of these is how many. */
export const COUNT_WORDS = wordSet('x qty quantity times count counted counting');

/** Before one of these, two numbers in a row are a gauge or a rating: "twelve two romex". */
export const GAUGED_WORDS = wordSet('romex wire cable mc nm uf bx capacitor capacitors cap dual run mfd microfarad');

/** A number after one of these, with no article before it, says which one: "unit 12", "zone 3". */
export const NUMBERED_LOCATIONS = wordSet(
	'unit units zone zones lot room building buildings circuit apartments suites station bay',
);

/** Units that can stand inside their number: "a ton and a half". */
export const INFIX_UNITS = wordSet(`
	hour hours hr hrs day days ton tons yard yards pound pounds gallon gallons foot feet inch acre mile bag load horse
`);

/** A number after one of these is a count: "there's six". */
export const HAVING_WORDS = wordSet("there's has have got need needs wants all");

/** A number two or three words before one of these is a house number. */
export const STREET_WORDS = wordSet(
	'street st avenue ave road rd lane ln drive dr court ct boulevard blvd circle terrace',
);

/** A measure before one of these is a size, and a duration before one is not work time. */
export const DIMENSION_WORDS = wordSet('ago old away drive ride late early tall high wide deep thick');
