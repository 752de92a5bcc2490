import { isKnownWord } from './lexicon';
import type { Token } from './tokens';

const MAX_ACRONYM_LENGTH = 5;

const isLetter = (token: Token | undefined): boolean =>
	token?.kind === 'word' && /^\w('s)?$/.test(token.text) && !token.joined;

/** "A" and "I" are also words, so they start or end only an acronym that the vocabulary has. */
const isAcronym = (letters: string): boolean => isKnownWord(letters) || !/^[ai]|[ai]$/.test(letters);

/** Joins the letters that a speech recognizer writes apart: "g f c i", "a c". */
export const joinAcronyms = (tokens: readonly Token[]): Token[] => {
	const joined: Token[] = [];
	for (let index = 0, token = tokens[0]; token; token = tokens[++index]) {
		let acronym = token;
		let letters = '';
		const firstIndex = index;
		for (let next = index; next < firstIndex + MAX_ACRONYM_LENGTH && isLetter(tokens[next]); next++) {
			letters += tokens[next]?.text.replace("'", '');
			if (next === firstIndex || !isAcronym(letters)) continue;
			acronym = { ...token, text: letters, end: tokens[next]?.end ?? token.end };
			index = next;
		}
		joined.push(acronym);
	}
	return joined;
};
