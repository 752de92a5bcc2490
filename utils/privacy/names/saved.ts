import { isAlike } from '../likeness';
import { DETERMINERS } from '../vocabulary/everyday';
import { NAME_FORMS } from '../vocabulary/givenNames';
import { TITLES } from '../vocabulary/people';
import { readKeys, runsOn, wordAt, type Word } from '../words';

export interface SavedNames {
	/** The words of the chosen customer's name. */
	chosen: readonly string[];
	/** The words of those other customers' names that have a word in the text. */
	otherParts: ReadonlySet<string>;
	/** Names of two words or more, by their first two. */
	whole: ReadonlyMap<string, readonly (readonly string[])[]>;
}

const partsOf = (name: string): string[] => readKeys(name).filter((key) => !TITLES.has(key));

export const readNames = (chosenName: string, otherNames: readonly string[], said: ReadonlySet<string>): SavedNames => {
	const chosen = partsOf(chosenName);
	const others = otherNames.map(partsOf).filter((parts) => parts.some((part) => said.has(part)));
	const whole = new Map<string, string[][]>();
	for (const parts of [chosen, ...others]) {
		if (parts.length < 2 || !parts.every((part) => said.has(part))) continue;
		const opening = `${parts[0]} ${parts[1]}`;
		const names = whole.get(opening) ?? [];
		if (!names.some((name) => name.join() === parts.join())) whole.set(opening, [...names, parts]);
	}
	return { chosen, otherParts: new Set(others.flat()), whole };
};

/** What a family's name may be without its ending: the Haskells are `haskell`, and the Joneses `jones`. */
export const singulars = (key: string): string[] => {
	if (!key.endsWith('s') || key.length < 4) return [];
	return /(?:[sxz]|[cs]h)es$/.test(key) ? [key.slice(0, -1), key.slice(0, -2)] : [key.slice(0, -1)];
};

/** The saved names that stand in full from `first` on. "A rose bush" is a plant even if Rose Bush is a customer. */
export const wholeNamesAt = (
	words: readonly Word[],
	first: number,
	names: SavedNames,
	isLabel: boolean,
): (readonly string[])[] =>
	(names.whole.get(`${wordAt(words, first).key} ${wordAt(words, first + 1).key}`) ?? []).filter((parts) => {
		if (!parts.every((part, offset) => wordAt(words, first + offset).key === part)) return false;
		const said = words.slice(first, first + parts.length);
		const before = wordAt(words, first - 1);
		const isCounted = runsOn(wordAt(words, first)) && (DETERMINERS.has(before.key) || before.sense === 'number');
		return !(
			said.every(({ sense }) => sense === 'job') &&
			(isLabel || (isCounted && !said[0]?.capital)) &&
			!said.at(-1)?.possessive
		);
	});

/** How the words from some point say the chosen customer's name, or a part of it. */
export interface PartMatch {
	how: 'exact' | 'plural' | 'alike';
	/** Which word of the name. */
	part: number;
	/** How many words of the text say it. */
	length: number;
}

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

export const matchChosen = (words: readonly Word[], index: number, parts: readonly string[]): PartMatch | null => {
	const { key, sense } = wordAt(words, index);
	for (const [part, saved] of parts.entries()) {
		const isRunTogether =
			key.startsWith(saved) && [2, 3].some((count) => parts.slice(part, part + count).join('') === key);
		const isWithin = UNSPACED_SCRIPT.test(saved) && (key.includes(saved) || saved.startsWith(key.slice(0, 2)));
		const length = isRunTogether || isWithin ? 1 : lengthInPieces(words, index, saved);
		if (length > 0) return { how: 'exact', part, length };
	}
	if (sense === 'number') return null;
	const forms = singulars(key);
	const plural = parts.findIndex((saved) => forms.includes(saved));
	if (plural >= 0) return { how: 'plural', part: plural, length: 1 };
	const alike = parts.findIndex(
		(saved) =>
			NAME_FORMS.get(saved)?.includes(key) ||
			(sense !== 'grammar' && [key, ...forms].some((form) => isAlike(form, saved))),
	);
	return alike >= 0 ? { how: 'alike', part: alike, length: 1 } : null;
};
