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

/** The longest phrase that starts at a token. The last word of a longer phrase may be plural. */
export const phraseAt = <Meaning>(
	table: PhraseTable<Meaning>,
	tokens: readonly Token[],
	at: number,
): { meaning: Meaning; next: number } | null => {
	const found = table.get(textAt(tokens, at))?.find(({ words }) =>
		words.every((word, offset) => {
			const said = textAt(tokens, at + offset);
			return said === word || (offset === words.length - 1 && word.length > 1 && said === `${word}s`);
		}),
	);
	return found ? { meaning: found.meaning, next: at + found.words.length } : null;
};
