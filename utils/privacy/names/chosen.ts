import { distance } from 'fastest-levenshtein';
import { getLikeness, isAlike, sharesInitialSound, type Likeness } from '../likeness';
import { NAME_ABBREVIATIONS, NAME_FORMS } from '../vocabulary/givenNames';
import { runsOn, wordAt, type Word } from '../words';
import { singulars } from './saved';

/** A match between consecutive words of the text and one word of the chosen customer's name. */
export interface PartMatch {
	how: 'exact' | 'plural' | Likeness;
	/** The index of the matched word in the name. */
	part: number;
	/** The number of words of the text that match. */
	length: number;
}

type Matcher = (words: readonly Word[], index: number, parts: readonly string[]) => PartMatch | null;

const MIN_SPLIT_NAME_LENGTH = 6;
const MAX_SPLIT_EDIT_RATIO = 0.4;

/** "Mac Allister" or "S-C-H-A-E-F-E-R" for one saved word. */
const lengthInPieces = (words: readonly Word[], first: number, part: string): number => {
	let joined = '';
	for (let at = first; at < words.length && part.startsWith(joined + wordAt(words, at).key); at++) {
		if (at > first && !/^(?:[-.,]? ?)$/.test(wordAt(words, at).gap)) break;
		joined += wordAt(words, at).key;
		if (joined === part) return at + 1 - first;
	}
	return 0;
};

/** Chinese, Japanese, Korean and Thai write a name and its title or particle with no space between. */
const UNSPACED_SCRIPT = /[\u0E00-\u0E7F\u1100-\u11FF\u3040-\u9FFF]/;

/** The word holds this part and more: "Annemarie" for Anne Marie, or a name with its title in an unspaced script. */
const holdsPart = (key: string, saved: string, part: number, parts: readonly string[]): boolean =>
	UNSPACED_SCRIPT.test(saved)
		? key.includes(saved) || saved.startsWith(key.slice(0, 2))
		: key.startsWith(saved) && [2, 3].some((count) => parts.slice(part, part + count).join('') === key);

const matchExactly: Matcher = (words, index, parts) => {
	const { key } = wordAt(words, index);
	const getLength = (saved: string, part: number): number => {
		if (holdsPart(key, saved, part, parts)) return 1;
		return saved.startsWith(key) ? lengthInPieces(words, index, saved) : 0;
	};
	const part = parts.findIndex(getLength);
	return part < 0 ? null : { how: 'exact', part, length: getLength(parts[part] ?? '', part) };
};

const VARIANT_RANKS = { distant: 1, alike: 2, close: 3, plural: 4, exact: 5 };

const rateVariant = (key: string, saved: string): PartMatch['how'] | null => {
	const singularForms = singulars(key);
	if (singularForms.includes(saved)) return 'plural';
	if (NAME_FORMS.get(key)?.includes(saved)) return 'close';
	if (NAME_ABBREVIATIONS.get(key)?.includes(saved)) return 'distant';
	const singular = singularForms[0];
	return (singular && !saved.endsWith('s') ? getLikeness(singular, saved) : null) ?? getLikeness(key, saved);
};

/** A plural, a nickname, a typo or a transcription in one word. */
const matchVariant: Matcher = (words, index, parts) => {
	const { key, sense, gap } = wordAt(words, index);
	const isInsideCode = gap === '' && index > 0;
	if (isInsideCode || sense === 'number' || (sense === 'grammar' && !NAME_FORMS.has(key))) return null;
	return parts.reduce<PartMatch | null>((best, saved, part) => {
		const how = rateVariant(key, saved);
		return how && (!best || VARIANT_RANKS[how] > VARIANT_RANKS[best.how]) ? { how, part, length: 1 } : best;
	}, null);
};

/** A long name that a speech recognizer split and respelled: "vander hoven" for Vanderhoeven. */
const matchSplitVariant: Matcher = (words, index, parts) => {
	const { key: firstKey } = wordAt(words, index);
	const isCandidate = (saved: string): boolean =>
		saved.length >= MIN_SPLIT_NAME_LENGTH && saved.length > firstKey.length && sharesInitialSound(firstKey, saved);
	if (!parts.some(isCandidate)) return null;
	for (const length of [2, 3]) {
		const pieces = words.slice(index, index + length);
		if (pieces.length < length || !pieces.slice(1).every(runsOn)) return null;
		if (pieces.some(({ sense }) => sense === 'number')) return null;
		const keys = pieces.map(({ key }) => key);
		const joined = keys.join('');
		const part = parts.findIndex((saved) => {
			if (!isCandidate(saved)) return false;
			const editCount = distance(joined, saved);
			if (editCount > saved.length * MAX_SPLIT_EDIT_RATIO || !isAlike(joined, saved)) return false;
			// Both outer pieces must improve the match, or a neighbor of the name would be removed with it.
			const shorterForms = [keys.slice(1).join(''), keys.slice(0, -1).join('')];
			return shorterForms.every((form) => distance(form, saved) > editCount);
		});
		if (part >= 0) return { how: 'alike', part, length };
	}
	return null;
};

/** For each word of the text, the best match that starts there against `parts`, the words of the chosen name. */
export const matchChosenName = (words: readonly Word[], parts: readonly string[]): (PartMatch | null)[] =>
	words.map(
		(_, index) =>
			matchExactly(words, index, parts) ?? matchSplitVariant(words, index, parts) ?? matchVariant(words, index, parts),
	);
