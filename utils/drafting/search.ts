import type { BookItem } from '@/types/api';
import { joinAcronyms } from '@/utils/text/acronyms';
import { getHypernymKey } from '@/utils/text/lexicon';
import { memoize } from '@/utils/text/memoize';
import { findNumbers } from '@/utils/text/numbers';
import { tokenize } from '@/utils/text/tokens';
import { isSpellingVariant } from './book/spelling';
import { createNumberKeyword, readKeywords, readLabelKeywords, type Keyword } from './keywords';

export interface SearchHit<Item> {
	item: Item;
	/** About 1 when one passage of the text holds all of a label, and less for a part of one. */
	score: number;
	/** The keywords of the text that the item shares. */
	keywords: Keyword[];
}

/** The words of a label count together when they are within this many characters of one another. */
const MAX_DISTANCE = 40;
const MIN_PREFIX_LENGTH = 3;
/** Later occurrences of a word are ignored, which keeps the search linear in the length of the text. */
const MAX_OCCURRENCES = 12;

const readTextKeywords = (text: string): Keyword[] => {
	const tokens = joinAcronyms(tokenize(text));
	const words = readKeywords(tokens.filter((token) => token.text !== '-'));
	const hypernyms = words.flatMap((word) => {
		const key = getHypernymKey(word);
		return key ? { ...word, text: key, key } : [];
	});
	const numbers = findNumbers(tokens).map(({ value, start }) => createNumberKeyword(String(value), start));
	return [...words, ...hypernyms, ...numbers];
};

/** "Cap" for "capacitor", "top soil" for "topsoil". */
const isPrefix = (first: Keyword, second: Keyword): boolean =>
	first.key.length >= MIN_PREFIX_LENGTH && second.text.startsWith(first.key);

const isSameWord = (textWord: Keyword, labelWord: Keyword): boolean =>
	textWord.key === labelWord.key ||
	(textWord.text !== '' &&
		textWord.isSpecific &&
		labelWord.isSpecific &&
		(isPrefix(textWord, labelWord) ||
			isPrefix(labelWord, textWord) ||
			isSpellingVariant(textWord.text, labelWord.text)));

/** Returns a function that finds the occurrences of a label's keyword in `text`. */
const indexText = (text: string): ((labelWord: Keyword) => Keyword[]) => {
	const keywords = readTextKeywords(text);
	const findByInitial = memoize((initial) => keywords.filter(({ key }) => key[0] === initial));
	const occurrencesByKey = new Map<string, Keyword[]>();
	return (labelWord) => {
		const cached = occurrencesByKey.get(labelWord.key);
		if (cached) return cached;
		const occurrences = findByInitial(labelWord.key.charAt(0))
			.filter((textWord) => isSameWord(textWord, labelWord))
			.slice(0, MAX_OCCURRENCES);
		occurrencesByKey.set(labelWord.key, occurrences);
		return occurrences;
	};
};

/** Raises `hit` to the score of the passage that holds the most of `labelWords`. */
const scoreLabel = (
	hit: SearchHit<BookItem>,
	labelWords: readonly Keyword[],
	occurrences: readonly Keyword[][],
): void => {
	for (const anchors of occurrences)
		for (const anchor of anchors) {
			const saidCount = occurrences.filter((keywords) =>
				keywords.some(({ start }) => Math.abs(start - anchor.start) <= MAX_DISTANCE),
			).length;
			if (!anchor.isSpecific && saidCount < Math.min(2, labelWords.length)) continue;
			hit.score = Math.max(hit.score, saidCount / labelWords.length + saidCount / 100);
			hit.keywords.push(anchor);
		}
};

/** The items that share a specific word, or two others, with `text`, the most fully said first. No name is parsed. */
export const searchItems = <Item extends BookItem>(text: string, items: readonly Item[]): SearchHit<Item>[] => {
	const findOccurrences = indexText(text);
	const hits: SearchHit<Item>[] = [];
	for (const item of items) {
		const hit: SearchHit<Item> = { item, score: 0, keywords: [] };
		for (const label of [item.name, ...item.aliases]) {
			const labelWords = readLabelKeywords(label);
			scoreLabel(hit, labelWords, labelWords.map(findOccurrences));
		}
		if (hit.score > 0) hits.push(hit);
	}
	return hits.sort((first, second) => second.score - first.score);
};
