import { figureAt } from './figures';
import { isKnownWord, senseAt } from './lexicon';
import { findNumbers } from './numbers';
import type { Term } from './terms';
import { tokenize, type Token } from './tokens';

/** A hyphen inside a word means nothing ("tune-up", "6-inch"), and the "'s" of "the tank's" is a word of its own. */
const tidy = (tokens: readonly Token[]): Token[] =>
	tokens.flatMap((token, index) => {
		const [before, after] = [tokens[index - 1], tokens[index + 1]];
		if (token.text === '-' && token.joined && after?.joined)
			return after.kind === 'word' || (before?.kind === 'word' && before.text.length < 4) ? [] : token;
		// "(2) valves"
		if (token.text === ')' && tokens[index - 2]?.text === '(' && /^\d+$/.test(before?.text ?? ''))
			return { ...token, text: 'qty' };
		if (token.text === '(' && tokens[index + 2]?.text === ')' && /^\d+$/.test(after?.text ?? '')) return [];
		if (token.kind !== 'word' || !token.text.endsWith("'s") || isKnownWord(token.text)) return token;
		const split = token.end - 2;
		return [
			{ ...token, text: token.text.slice(0, -2), end: split },
			{ ...token, text: "'s", start: split, joined: true },
		];
	});

/** The text as words, set phrases and figures, each with the role that it has out of context. */
export const scanTerms = (text: string): Term[] => {
	const tokens = tidy(tokenize(text));
	const source = { tokens, numbers: new Map(findNumbers(tokens).map((number) => [number.first, number])) };
	const terms: Term[] = [];
	let at = 0;
	for (let token = tokens[at]; token; token = tokens[at]) {
		const { start } = token;
		const figure = figureAt(source, at);
		if (figure) {
			const { role, value, from = null, asCents = null, unit = null, key = '', next } = figure;
			const end = tokens[next - 1]?.end ?? start;
			terms.push({ role, text: text.slice(start, end).toLowerCase(), key, start, end, value, from, asCents, unit });
			at = next;
		} else {
			const { role, key, text: said, next } = senseAt(tokens, token, at);
			terms.push({ role, text: said, key, start, end: tokens[next - 1]?.end ?? start });
			at = next;
		}
	}
	return terms;
};
