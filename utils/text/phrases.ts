import { textAt, type Token } from './tokens';

/** Phrases by their first word, longest first. */
type PhraseTable<Meaning> = ReadonlyMap<string, { words: string[]; meaning: Meaning }[]>;

/** Where a phrase is given twice, the first meaning holds. */
export const phraseTable = <Meaning>(entries: Iterable<readonly [string, Meaning]>): PhraseTable<Meaning> => {
	const table = new Map<string, { words: string[]; meaning: Meaning }[]>();
	for (const [phrase, meaning] of entries) {
		const words = phrase.split(' ');
		const [first = ''] = words;
		const known = table.get(first) ?? [];
		const shorter = known.findIndex((other) => other.words.length < words.length);
		known.splice(shorter < 0 ? known.length : shorter, 0, { words, meaning });
		table.set(first, known);
	}
	return table;
};

/** True when the tokens after `index` say the rest of `words`. The last word may be plural. */
const continuesPhrase = (words: readonly string[], tokens: readonly Token[], index: number): boolean => {
	for (let offset = 1; offset < words.length; offset++) {
		const word = words[offset] ?? '';
		const said = textAt(tokens, index + offset);
		const canBePlural = offset === words.length - 1 && word.length > 1 && said.length === word.length + 1;
		if (said !== word && !(canBePlural && said === `${word}s`)) return false;
	}
	return true;
};

/** The longest phrase that starts at a token. */
export const phraseAt = <Meaning>(
	table: PhraseTable<Meaning>,
	tokens: readonly Token[],
	index: number,
): { meaning: Meaning; next: number } | null => {
	const found = table.get(textAt(tokens, index))?.find(({ words }) => continuesPhrase(words, tokens, index));
	return found ? { meaning: found.meaning, next: index + found.words.length } : null;
};
