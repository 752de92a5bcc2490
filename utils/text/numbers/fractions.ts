import { textAt, type Token } from '../tokens';
import { PARTS, SIZE_WORDS } from '../vocabulary/numberWords';
import type { Reading } from './reading';
import { pastHyphen, readBelowHundred, wordAt } from './spelled';
import { fractionOf } from './written';

export const isArticle = (word: string): boolean => word === 'a' || word === 'an';

/** "Half", "a quarter", "five eighths". */
export const readFraction = (tokens: readonly Token[], at: number): Reading | null => {
	const word = textAt(tokens, at);
	if (word === 'half') return { value: 0.5, next: at + 1 };
	const top = isArticle(word) ? { value: 1, next: at + 1 } : readBelowHundred(tokens, at);
	if (!top) return null;
	const parts = PARTS.get(wordAt(tokens, top.next)) ?? 0;
	return top.value < parts ? { value: top.value / parts, next: pastHyphen(tokens, top.next) + 1 } : null;
};

/** "And a half", wherever it stands. */
export const readAddedFraction = (tokens: readonly Token[], at: number): Reading | null =>
	wordAt(tokens, at) === 'and' ? readFraction(tokens, pastHyphen(tokens, pastHyphen(tokens, at) + 1)) : null;

/** No pipe is thicker, so a larger number before a fraction of an inch is a count or a price. */
const LARGEST_MIXED_SIZE = 5;

/** Carries a whole number on through "and a half" or `1/2`. */
export const withFraction = (tokens: readonly Token[], whole: Reading): Reading => {
	const after = pastHyphen(tokens, whole.next);
	const written = fractionOf(textAt(tokens, after));
	const part = written ? { value: written, next: after + 1 } : readAddedFraction(tokens, whole.next);
	if (!part || !Number.isInteger(whole.value)) return whole;
	const follower = wordAt(tokens, part.next);
	if (whole.value > LARGEST_MIXED_SIZE && (SIZE_WORDS.has(follower) || follower === '"')) return whole;
	return { value: whole.value + part.value, next: part.next };
};
