import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

const LONGEST_NAME = 30;

const soundsSame = (a: string, b: string): boolean => {
	const sounds = doubleMetaphone(a);
	return doubleMetaphone(b).some((sound) => sound !== '' && sounds.includes(sound));
};

/** Whether `said` could be a slip of the thumb for `saved`, or a speech recognizer's spelling of it. */
export const isAlike = (said: string, saved: string): boolean => {
	const shorter = Math.min(said.length, saved.length);
	const longer = Math.max(said.length, saved.length);
	if (shorter < 2 || longer > Math.min(2 * shorter, LONGEST_NAME)) return false;
	const edits = distance(said, saved);
	// A word with no vowel is shorthand, such as "vlv".
	if (edits > Math.ceil(longer * 0.55) || /^[b-df-hj-np-tv-xz]+$/.test(said)) return false;
	return edits <= Math.floor(Math.min(longer, shorter + 1) / 4) || soundsSame(said, saved);
};
