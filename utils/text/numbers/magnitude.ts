import { textAt, type Token } from '../tokens';
import {
	CURRENCY_WORDS,
	INFIX_UNITS,
	POINTING_WORDS,
	SCALES,
	SIZE_WORDS,
	WORK_TIME_WORDS,
} from '../vocabulary/numberWords';
import { isArticle, readAddedFraction, readFraction, withFraction } from './fractions';
import type { Reading } from './reading';
import { pastAnd, readBelowHundred, readRemainder, withDecimals, withHundreds, withPair, wordAt } from './spelled';
import { readWritten } from './written';

const isCountedByArticle = (word: string): boolean =>
	word === 'hundred' || word === 'dozen' || (word.length > 3 && (SCALES.has(word) || CURRENCY_WORDS.has(word)));

/** The number in "a hundred", "a buck", "hundred and ten", "a couple hundred" and "point five". */
const readImplied = (tokens: readonly Token[], at: number): Reading | null => {
	const word = textAt(tokens, at);
	const follower = textAt(tokens, at + 1);
	if (isArticle(word) && isCountedByArticle(follower)) return { value: 1, next: at + 1 };
	if (word === 'hundred' || word === 'thousand' || word === 'dozen') return { value: 1, next: at };
	if (word === 'couple' && follower === 'hundred') return { value: 2, next: at + 1 };
	if (word === 'quarter' && (SCALES.has(follower) || SIZE_WORDS.has(follower) || WORK_TIME_WORDS.has(follower)))
		return { value: 0.25, next: at + 1 };
	const decimals = withDecimals(tokens, { value: 0, next: at });
	return decimals.next > at ? decimals : null;
};

/** Carries a number on through "dozen", "grand" or "million two hundred thousand and six". */
const readScales = (tokens: readonly Token[], head: Reading, below = Infinity): Reading => {
	const at = head.value < 1 && isArticle(textAt(tokens, head.next)) ? head.next + 1 : head.next;
	const word = textAt(tokens, at);
	if (word === 'dozen' || word === 'dozens') return { value: head.value * 12, next: at + 1 };
	const scale = SCALES.get(word);
	if (!scale || scale >= below) return head;

	const isSlang = word === 'grand' || word === 'k';
	const remainder = isSlang ? null : readRemainder(tokens, pastAnd(tokens, at + 1));
	const rest = remainder && readScales(tokens, withDecimals(tokens, remainder), scale);
	return rest && rest.value < scale && !SCALES.has(textAt(tokens, rest.next))
		? { value: head.value * scale + rest.value, next: rest.next }
		: { value: head.value * scale, next: at + 1 };
};

/** "Hour and a half", where the unit stands inside the number. */
const readInfixUnit = (tokens: readonly Token[], whole: Reading): Reading => {
	const part = INFIX_UNITS.has(textAt(tokens, whole.next)) && readAddedFraction(tokens, whole.next + 1);
	if (!part || !isArticle(textAt(tokens, whole.next + 2))) return whole;
	// In "$68 hour and a half" the singular unit starts a new number.
	if (whole.value > 1 && /^(hour|day|inch)$/.test(textAt(tokens, whole.next))) return whole;
	const follower = wordAt(tokens, part.next);
	return SIZE_WORDS.has(follower) || WORK_TIME_WORDS.has(follower)
		? whole
		: { value: whole.value + part.value, next: part.next };
};

const isPronoun = (tokens: readonly Token[], at: number): boolean =>
	textAt(tokens, at) === 'one' &&
	(POINTING_WORDS.has(textAt(tokens, at - 1)) || /^('s|is|was)$/.test(textAt(tokens, at + 1))) &&
	!SIZE_WORDS.has(wordAt(tokens, at + 1)) &&
	!(textAt(tokens, at - 1) === 'each' && WORK_TIME_WORDS.has(textAt(tokens, at + 1)));

/** The longest number that starts at a token, apart from any currency. */
export const readMagnitude = (tokens: readonly Token[], at: number): Reading | null => {
	const fraction = readFraction(tokens, at);
	if (fraction) return readScales(tokens, fraction);

	const spelled = readBelowHundred(tokens, at);
	const pair = spelled && withPair(tokens, spelled);
	if (pair !== spelled) return pair;

	const head = spelled ?? readWritten(tokens, at) ?? readImplied(tokens, at);
	if (!head) {
		const time = readInfixUnit(tokens, { value: 1, next: at });
		return time.next > at ? time : null;
	}
	const steps = [withHundreds, withDecimals, withFraction, readScales, readInfixUnit];
	const number = steps.reduce((reading, step) => step(tokens, reading), head);
	return number.next === at + 1 && isPronoun(tokens, at) ? null : number;
};
