import { textAt, type Token } from '../tokens';
import { CENT_WORDS, CURRENCY_SIGNS, CURRENCY_WORDS, WORDS_AFTER_PRICE } from '../vocabulary/numberWords';
import { readMagnitude } from './magnitude';
import type { Reading } from './reading';
import { pastAnd } from './spelled';

interface Amount extends Reading {
	money: boolean;
}

/** Carries "nineteen dollars" on through "and ninety five cents", but not through "twelve outlets". */
const withCents = (tokens: readonly Token[], dollars: Reading): Reading => {
	const cents = readMagnitude(tokens, pastAnd(tokens, dollars.next));
	if (!cents || cents.value >= 100 || !Number.isInteger(cents.value)) return dollars;
	const value = dollars.value + cents.value / 100;
	const follower = tokens[cents.next];
	if (CENT_WORDS.has(follower?.text ?? '')) return { value, next: cents.next + 1 };

	const endsHere = follower?.kind !== 'word' || WORDS_AFTER_PRICE.has(follower.text);
	if (cents.value < 10 || !(endsHere || dollars.value === 1)) return dollars;
	// In the trades "a buck eighty five" is as often 185 as 1.85.
	return textAt(tokens, dollars.next - 1) === 'buck'
		? { value: dollars.value * 100 + cents.value, asCents: value, next: cents.next }
		: { value, next: cents.next };
};

/** The number that starts at a token, with the currency around it. */
export const readAmount = (tokens: readonly Token[], at: number): Amount | null => {
	const signed = CURRENCY_SIGNS.has(textAt(tokens, at));
	const number = readMagnitude(tokens, signed ? at + 1 : at);
	if (!number) return null;

	const { value, next } = number;
	const follower = textAt(tokens, next);
	if (CENT_WORDS.has(follower)) return { value: value / 100, next: next + 1, money: true };

	// "Pounds" is a weight unless pence follow.
	const withPence = /^pounds?$/.test(follower) ? withCents(tokens, { value, next: next + 1 }) : null;
	if (withPence && CENT_WORDS.has(textAt(tokens, withPence.next - 1))) return { ...withPence, money: true };

	const signsNextNumber = CURRENCY_SIGNS.has(follower) && !tokens[next]?.joined && tokens[next + 1]?.kind === 'digits';
	if (CURRENCY_WORDS.has(follower) && !signsNextNumber)
		return { ...withCents(tokens, { value, next: next + 1 }), money: true };
	return { value, next, asCents: number.asCents, money: signed || textAt(tokens, next - 1) === 'grand' };
};
