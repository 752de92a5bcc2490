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

/**
 * The saved names that appear in full at `index`. A name made of job words is exempt where it is used as one:
 * "a rose bush" is a plant even if Rose Bush is a customer.
 */
export const findFullNames = (
	words: readonly Word[],
	index: number,
	names: SavedNames,
	isLabel: boolean,
): (readonly string[])[] =>
	(names.whole.get(wordAt(words, index).key) ?? []).filter((parts) => {
		if (!parts.every((part, offset) => wordAt(words, index + offset).key === part)) return false;
		const nameWords = words.slice(index, index + parts.length);
		const isJobPhrase = nameWords.every(({ sense, possessive }) => sense === 'job' && !possessive);
		const word = wordAt(words, index);
		const previousKey = wordAt(words, index - 1).key;
		const isCounted =
			runsOn(word) && !word.capital && (DETERMINERS.has(previousKey) || /^(?:\d|one)$/.test(previousKey));
		const spansClauses = nameWords.slice(1).some(({ gap }) => /[,.;\n]/.test(gap));
		return !(isJobPhrase && (isLabel || isCounted || (spansClauses && parts !== names.chosen)));
	});
