import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { wordGroups } from './vocabulary/groups';

/**
 * `close` is a long word with nearly the same spelling, which is rarely a coincidence. `alike` is a likely typo or
 * transcription. `distant` is a possible one, given other evidence.
 */
export type Likeness = 'close' | 'alike' | 'distant';

const MIN_LONG_NAME_LENGTH = 6;
const MAX_NAME_LENGTH = 30;

/** Shorthand such as "vlv" or "yds" has no vowel. */
const SHORTHAND_PATTERN = /^y?[b-df-hj-np-tv-xz]+$/;

/** Letters that can spell the same initial sound. */
const INITIAL_SOUNDS = wordGroups('a/e/i/o/u/y/h c/k/q c/s/x/z g/j/h/y f/p/v/b v/w d/t k/n/m n/w/r');

/** A cheap filter that runs for every word of a text, before any distance is computed. */
export const sharesInitialSound = (first: string, second: string): boolean =>
	first.charAt(0) === second.charAt(0) || !!INITIAL_SOUNDS.get(first.charAt(0))?.includes(second.charAt(0));

const sortLetters = (word: string): string => [...word].sort().join('');

/** The smallest edit distance between the two words' phonetic codes. */
const getPhoneticDistance = (first: string, second: string): number => {
	const secondCodes = doubleMetaphone(second);
	return Math.min(
		...doubleMetaphone(first).flatMap((code) => (code ? secondCodes.map((other) => distance(code, other)) : [])),
	);
};

/** How closely `said` resembles `saved`, by spelling and by sound. Both are word keys. */
export const getLikeness = (said: string, saved: string): Likeness | null => {
	const shorter = Math.min(said.length, saved.length);
	const longer = Math.max(said.length, saved.length);
	if (shorter < 2 || longer > Math.min(2 * shorter, MAX_NAME_LENGTH)) return null;
	if (!sharesInitialSound(said, saved) && !said.endsWith(saved.slice(-3))) return null;
	const editCount = distance(said, saved);
	if (editCount > Math.ceil(longer * 0.6) || SHORTHAND_PATTERN.test(said)) return null;
	const isLong = longer >= MIN_LONG_NAME_LENGTH;
	if (editCount <= Math.floor(Math.min(longer, shorter + 1) / 4)) return isLong ? 'close' : 'alike';
	const isTransposition = editCount === 2 && shorter > 3 && sortLetters(said) === sortLetters(saved);
	if (isTransposition) return 'alike';

	const phoneticDistance = getPhoneticDistance(said, saved);
	const sharesSpelling = editCount <= longer / 2 || said.startsWith(saved.slice(0, 2));
	if (phoneticDistance === 0) return isLong || sharesSpelling ? 'alike' : 'distant';
	return phoneticDistance === 1 && shorter > 4 && sharesSpelling ? 'distant' : null;
};

export const isAlike = (said: string, saved: string): boolean => (getLikeness(said, saved) ?? 'distant') !== 'distant';
