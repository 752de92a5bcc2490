import { senseAt } from '@/utils/text/lexicon';
import { memoize } from '@/utils/text/memoize';
import { fractionOf } from '@/utils/text/numbers/written';
import type { WordRole } from '@/utils/text/terms';
import type { Token } from '@/utils/text/tokens';
import { ABBREVIATIONS } from '@/utils/text/vocabulary/abbreviations';
import { BROAD } from './book/names';

/** A word or number of a text or a label. Reading these costs far less than parsing, so it suits a whole price book. */
export interface Keyword {
	text: string;
	key: string;
	/** It can identify an item by itself, unlike a small number or "install". */
	isSpecific: boolean;
	/** Its offset in the text. */
	start: number;
}

const IGNORED_ROLES = new Set<WordRole>([
	'a',
	'the',
	'and',
	'joiner',
	'preposition',
	'particle',
	'pronoun',
	'speaker',
	'link',
]);
const LABEL_WORD = /[a-z\u{80}-\u{10ffff}]+|\d+(?:[./]\d+)?/gu;

/** `3/4` is one number, and `12/2` is two, as in the spoken "twelve two". */
const getNumberKeys = (digits: string): string[] => String(fractionOf(digits) ?? digits).split('/');

/** A number of three digits, such as the 410 of "R-410A", is specific. */
export const createNumberKeyword = (key: string, start: number): Keyword => ({
	text: '',
	key,
	start,
	isSpecific: Number(key) >= 100,
});

export const readKeywords = (tokens: readonly Token[]): Keyword[] => {
	const keywords: Keyword[] = [];
	for (let index = 0, token = tokens[0]; token; token = tokens[index]) {
		const { start } = token;
		const expansion = ABBREVIATIONS.get(token.text);
		if (token.kind === 'word' && !expansion) {
			const { role, key, text, next } = senseAt(tokens, token, index);
			if (!IGNORED_ROLES.has(role))
				keywords.push({ text, key, start, isSpecific: text === 'paint' || !(BROAD.has(key) || text === 'new') });
			index = next;
			continue;
		}
		if (expansion) keywords.push(...readLabelKeywords(expansion).map((keyword) => ({ ...keyword, start })));
		if (token.kind === 'digits')
			keywords.push(...getNumberKeys(token.text).map((key) => createNumberKeyword(key, start)));
		index++;
	}
	return keywords;
};

/** The keywords of an item's name or alias. */
export const readLabelKeywords: (label: string) => Keyword[] = memoize((label) =>
	readKeywords(
		(label.toLowerCase().match(LABEL_WORD) ?? []).map((text) => ({
			kind: text < 'a' ? 'digits' : 'word',
			text,
			start: 0,
			end: 0,
			joined: false,
		})),
	),
);
