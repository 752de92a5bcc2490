import { DETERMINERS } from '../vocabulary/everyday';
import { TITLES } from '../vocabulary/people';
import { readKeys, runsOn, wordAt, type Word } from '../words';

export interface SavedNames {
	/** The words of the chosen customer's name. */
	chosen: readonly string[];
	/** The words of those other customers' names that have a word in the text. */
	otherParts: ReadonlySet<string>;
	/** Names of two words or more, by their first. */
	whole: ReadonlyMap<string, readonly (readonly string[])[]>;
}

const partsOf = (name: string): string[] => readKeys(name).filter((key) => !TITLES.has(key));

export const readNames = (chosenName: string, otherNames: readonly string[], said: ReadonlySet<string>): SavedNames => {
	const chosen = partsOf(chosenName);
	const others = otherNames.map(partsOf).filter((parts) => parts.some((part) => said.has(part)));
	const whole = new Map<string, string[][]>();
	for (const parts of [chosen, ...others]) {
		if (parts.length < 2 || !parts.every((part) => said.has(part))) continue;
		const [opening = ''] = parts;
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
	(names.whole.get(wordAt(words, first).key) ?? []).filter((parts) => {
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
