import { textAt, type Token } from '../tokens';
import { BULK_UNITS, PARTS, SIZE_WORDS, SMALL_NUMBERS, WORK_TIME_WORDS, ZERO_WORDS } from '../vocabulary/numberWords';
import type { Reading } from './reading';

/** Steps over the hyphen of "forty-five". */
export const pastHyphen = (tokens: readonly Token[], at: number): number =>
	textAt(tokens, at) === '-' && tokens[at]?.joined === tokens[at + 1]?.joined ? at + 1 : at;

export const wordAt = (tokens: readonly Token[], at: number): string => textAt(tokens, pastHyphen(tokens, at));

export const readBelowHundred = (tokens: readonly Token[], at: number): Reading | null => {
	const value = SMALL_NUMBERS.get(textAt(tokens, at));
	if (value === undefined) return null;
	const after = pastHyphen(tokens, at + 1);
	const ones = SMALL_NUMBERS.get(textAt(tokens, after)) ?? 0;
	const goesOn = value >= 20 && ones > 0 && ones < 10 && !PARTS.has(wordAt(tokens, after + 1));
	return goesOn ? { value: value + ones, next: after + 1 } : { value, next: at + 1 };
};

const isAddedHalf = (tokens: readonly Token[], index: number): boolean =>
	textAt(tokens, index) === 'and' && textAt(tokens, index + 2) === 'half';

/** True when the number before `index` counts work time. "Hour and a half" needs no number. */
const isWorkTime = (tokens: readonly Token[], index: number): boolean =>
	textAt(tokens, index) === 'hour'
		? !isAddedHalf(tokens, index + 1)
		: WORK_TIME_WORDS.has(wordAt(tokens, index)) || isAddedHalf(tokens, index);

/** The last two digits of a larger number, less any word that belongs to the hours which follow. */
const readTail = (tokens: readonly Token[], at: number): Reading | null => {
	const tail = readBelowHundred(tokens, at);
	if (!tail || wordAt(tokens, tail.next) === 'hundred' || tail.value < (PARTS.get(wordAt(tokens, tail.next)) ?? 0))
		return null;
	if (!isWorkTime(tokens, tail.next)) return tail;
	return tail.next > at + 1 ? { value: tail.value - (tail.value % 10), next: at + 1 } : null;
};

export const pastAnd = (tokens: readonly Token[], at: number): number =>
	textAt(tokens, at) === 'and' ? at + 1 : pastHyphen(tokens, at);

/** Carries "twelve" on through "hundred and fifty". */
export const withHundreds = (tokens: readonly Token[], head: Reading): Reading => {
	if (wordAt(tokens, head.next) !== 'hundred') return head;
	const after = pastHyphen(tokens, head.next) + 1;
	const tail = readTail(tokens, pastAnd(tokens, after));
	return { value: head.value * 100 + (tail?.value ?? 0), next: tail?.next ?? after };
};

/** What may follow "thousand": "two hundred six", "and fifty". */
export const readRemainder = (tokens: readonly Token[], at: number): Reading | null => {
	const head = readBelowHundred(tokens, at);
	return head && wordAt(tokens, head.next) === 'hundred' ? withHundreds(tokens, head) : readTail(tokens, at);
};

/** Carries "one" on through "forty" or "oh five", as prices are said. */
export const withPair = (tokens: readonly Token[], head: Reading): Reading => {
	const after = pastHyphen(tokens, head.next);
	const afterZero = ZERO_WORDS.has(textAt(tokens, after));
	const tail = readTail(tokens, afterZero ? pastHyphen(tokens, after + 1) : after);
	if (!tail || head.value === 0 || afterZero !== tail.value < 10) return head;
	if (SIZE_WORDS.has(wordAt(tokens, tail.next)) && textAt(tokens, tail.next + 1) !== 'of') return head;
	// In "eighty five twenty feet of conduit" a price runs into an amount.
	if (head.value > 12 && BULK_UNITS.has(wordAt(tokens, tail.next))) return head;
	const value = head.value * 100 + tail.value;
	return { value, asCents: value / 100, next: tail.next };
};

/** Carries a number on through "point two five". */
export const withDecimals = (tokens: readonly Token[], whole: Reading): Reading => {
	if (textAt(tokens, whole.next) !== 'point') return whole;
	let digits = '';
	let next = whole.next + 1;
	for (;;) {
		const word = textAt(tokens, next);
		const spelled = ZERO_WORDS.has(word) ? { value: 0, next: next + 1 } : readBelowHundred(tokens, next);
		if (!spelled && (digits || !/^\d+$/.test(word))) break;
		digits += spelled?.value ?? word;
		next = spelled?.next ?? next + 1;
	}
	return digits ? { value: whole.value + Number(`0.${digits}`), next } : whole;
};
