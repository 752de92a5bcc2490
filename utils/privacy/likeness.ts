import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

const soundsSame = (a: string, b: string): boolean => {
	const sounds = doubleMetaphone(a);
	return doubleMetaphone(b).some((sound) => sound !== '' && sounds.includes(sound));
};

/** Whether `said` could be a slip of the thumb for `saved`, or a speech recognizer's spelling of it. */
export const isAlike = (said: string, saved: string): boolean => {
	const shorter = Math.min(said.length, saved.length);
	const longer = Math.max(said.length, saved.length);
	if (shorter < 2 || longer > 2 * shorter) return false;
	const edits = distance(said, saved);
	if (edits <= Math.floor(Math.min(longer, shorter + 1) / 4)) return true;
	return edits <= Math.ceil(longer * 0.55) && soundsSame(said, saved);
};
