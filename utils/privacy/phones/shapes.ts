import { digitsOf, type DigitGroup } from './digitRuns';

type Groups = readonly DigitGroup[];

/** The groups as digits with the signs between them: `614) 555-0143`. */
const asWritten = (groups: Groups): string =>
	groups.map(({ gap, digits }, index) => (index ? gap : '') + digits).join('');

/** Round amounts in a row, as in "800-1200" or "250 450 1200". */
const readsAsPrices = (groups: Groups): boolean => groups.every(({ digits }) => /^[1-9]\d*[05]$/.test(digits));

const isWrittenPhone = (groups: Groups, announced: boolean): boolean => {
	const shape = groups.map(({ digits }) => digits.length).join('-');
	if (!/^(?:1-)?(?:3-3-4|3-7|6-4|10)$|^(?:3-4|7|11)$/.test(shape)) return false;
	if (announced || groups.length === 1 || groups.at(-1)?.digits.startsWith('0')) return true;
	const written = asWritten(groups);
	if (/[,.] /.test(written)) return false;
	if (shape !== '3-4') return /[^\d ]/.test(written) || !readsAsPrices(groups);
	const [low = 0, high = 0] = groups.map(({ digits }) => Number(digits));
	return /^\d+[-‐-―.]\d+$/.test(written) && !(readsAsPrices(groups) && high <= 4 * low);
};

/** People say a phone number's first three digits one by one, and never a price's. */
const isSpokenPhone = (groups: Groups, announced: boolean): boolean => {
	if (!groups.some(({ spoken }) => spoken)) return false;
	const starts = new Set<number>();
	let length = 0;
	for (const { digits } of groups) {
		if (length < 3 && /^([1-9])(?!\1)\d$/.test(digits) && !announced) return false;
		starts.add(length);
		length += digits.length;
	}
	const oneByOne = groups.filter(({ digits }) => /^(\d)\1*$/.test(digits));
	return starts.has(length - 4) && (announced || digitsOf(oneByOne).length >= 3);
};

export const isDigitByDigit = (groups: Groups): boolean =>
	groups.length >= 7 && groups.every(({ digits }) => digits.length === 1);

/** In "five twenty, five five five ...", the area code 520 and the next digit are read as 5 and 25: nine digits in all. */
const hasRoundAreaCode = (groups: Groups): boolean =>
	digitsOf(groups).length === 9 &&
	groups.every(({ spoken }) => spoken) &&
	/^\d,? [2-9][1-9],? \d,? \d\b/.test(asWritten(groups));

/** Whether `groups` are a North American number, with or without its area code and leading 1. */
export const isDomesticPhone = (groups: Groups, announced: boolean): boolean =>
	hasRoundAreaCode(groups) ||
	(/^(?:1?\d{3})?\d{7}$/.test(digitsOf(groups)) &&
		(isDigitByDigit(groups) || isWrittenPhone(groups, announced) || isSpokenPhone(groups, announced)));

/** Nothing but a phone number is written `614-555-0143`, whatever stands around it. */
export const isUnmistakable = (groups: Groups): boolean => /^\d{3}[-.)]+ ?\d{3}[-.]\d{4}$/.test(asWritten(groups));

const DATE_OR_DECIMAL = /^(?:\d\d?([-./])\d\d?\1(?:\d\d){1,2}|\d{4}-\d\d-\d\d|\d+\.\d\d?)(?![-./\d])/;

/** Other countries group their digits in every way, so these need a `+`, a leading zero or words that announce them. */
export const isOtherPhone = (groups: Groups, announced: boolean): boolean => {
	if (isDigitByDigit(groups)) return true;
	const written = asWritten(groups);
	if (DATE_OR_DECIMAL.test(written) || (!groups[0]?.spoken && /[,.] /.test(written))) return false;
	const isDialed = written.startsWith('0') || groups[0]?.gap.endsWith('+') || groups.length === 1;
	return announced || (isDialed && digitsOf(groups).length >= 8);
};
