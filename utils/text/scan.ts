import { joinAcronyms } from './acronyms';
import { mergeDurations } from './durations';
import { readFigure } from './figures';
import { isKnownWord, senseAt } from './lexicon';
import { findNumbers } from './numbers';
import { splitRunOnNumbers } from './runOnNumbers';
import { removeSelfRepairs } from './selfRepairs';
import type { Term } from './terms';
import { textAt, tokenize, type Token } from './tokens';
import { unitAt } from './units';
import { ABBREVIATIONS } from './vocabulary/abbreviations';

/** Matches a count in parentheses, "(2) valves", at the index of its opening parenthesis. */
const isParenthesizedCount = (tokens: readonly Token[], index: number): boolean =>
	textAt(tokens, index) === '(' && /^\d{1,3}$/.test(textAt(tokens, index + 1)) && textAt(tokens, index + 2) === ')';

/** Matches the digits of a list marker, "1." or "2)", at the start of a line. */
const isListMarker = (tokens: readonly Token[], index: number): boolean =>
	(index === 0 || textAt(tokens, index - 1) === '\n') &&
	/^\d\d?$/.test(textAt(tokens, index)) &&
	/^[.)]$/.test(textAt(tokens, index + 1));

/** Matches the dash of "2 - dimmers" at the start of a line. */
const isCountDash = (tokens: readonly Token[], index: number): boolean =>
	textAt(tokens, index) === '-' &&
	(index === 1 || textAt(tokens, index - 2) === '\n') &&
	/^\d\d?$/.test(textAt(tokens, index - 1)) &&
	!tokens[index + 1]?.joined;

/** Matches the "bed" of "3 bed 2 bath". */
const isShortForBedroom = (tokens: readonly Token[], index: number): boolean =>
	textAt(tokens, index) === 'bed' &&
	tokens.slice(index + 1, index + 4).some(({ text }) => /^(baths?|ba|house|home|condo|apartment|apt)$/.test(text));

/** Removes the punctuation that carries no meaning, and rewrites the punctuation that stands for something else. */
const normalizeMark = (token: Token, index: number, tokens: readonly Token[]): Token[] => {
	const [before, after] = [tokens[index - 1], tokens[index + 1]];
	const isInnerHyphen = token.text === '-' && token.joined && after?.joined;
	if (isInnerHyphen && (after.kind === 'word' || (before?.kind === 'word' && before.text.length < 4))) return [];
	if (isCountDash(tokens, index) || isParenthesizedCount(tokens, index) || isListMarker(tokens, index - 1)) return [];
	if (isParenthesizedCount(tokens, index - 2)) return [{ ...token, text: 'qty' }];
	const isSeparator = token.text === '/' && !token.joined && !after?.joined && !unitAt(tokens, index + 1);
	return [isSeparator ? { ...token, text: ',' } : token];
};

/** Expands an abbreviation, and splits the "'s" of "the tank's" into a token of its own. */
const normalizeWord = (token: Token, index: number, tokens: readonly Token[]): Token[] => {
	if (isShortForBedroom(tokens, index)) return [{ ...token, text: 'bedroom' }];
	// "About the door" has a preposition, where "about an hour" has a filler.
	if (token.text === 'about' && /^(the|his|her|their)$/.test(textAt(tokens, index + 1)))
		return [{ ...token, text: 'regarding' }];
	const expansion = ABBREVIATIONS.get(token.text);
	if (expansion)
		return expansion.split(' ').map((text, index) => ({
			...token,
			text,
			start: index === 0 ? token.start : token.end,
			joined: index === 0 && token.joined,
		}));
	if (!token.text.endsWith("'s") || isKnownWord(token.text)) return [token];
	const splitOffset = token.end - 2;
	return [
		{ ...token, text: token.text.slice(0, -2), end: splitOffset },
		{ ...token, text: "'s", start: splitOffset, joined: true },
	];
};

/** Joins the prefix of "re-seal" and "re seal" to its verb. */
const joinPrefixes = (tokens: readonly Token[]): Token[] =>
	tokens.flatMap((token, index) => {
		const [previous, next] = [tokens[index - 1], tokens[index + 1]];
		if (token.text === 're' && next?.kind === 'word') return { ...token, text: `re${next.text}`, end: next.end };
		return previous?.text === 're' && token.kind === 'word' ? [] : token;
	});

const normalizeTokens = (tokens: readonly Token[]): Token[] => {
	const normalized: Token[] = [];
	tokens.forEach((token, index) => {
		if (token.kind === 'mark') normalized.push(...normalizeMark(token, index, tokens));
		else if (token.kind === 'word') normalized.push(...normalizeWord(token, index, tokens));
		else if (!isListMarker(tokens, index)) normalized.push(token);
	});
	return normalized;
};

/**
 * Splits `text` into words, set phrases and figures, each with its context-free role.
 * `correctWord` is applied to every word that is neither a unit nor part of a number.
 */
export const scanTerms = (text: string, correctWord = (word: string): string => word): Term[] => {
	const writtenTokens = joinPrefixes(normalizeTokens(joinAcronyms(tokenize(text))));
	const numbers = new Map(findNumbers(writtenTokens).map((number) => [number.first, number]));
	let numberEnd = 0;
	const tokens = writtenTokens.map((token, index) => {
		numberEnd = numbers.get(index)?.next ?? numberEnd;
		const isPlainWord = token.kind === 'word' && index >= numberEnd && !unitAt(writtenTokens, index);
		const word = isPlainWord ? correctWord(token.text) : token.text;
		return word === token.text ? token : { ...token, text: word };
	});

	// Every term starts with all of its properties. Adding one later changes its shape and slows each rule that reads it.
	const terms: Term[] = [];
	let index = 0;
	for (let token = tokens[index]; token; token = tokens[index]) {
		const { start } = token;
		const figure = readFigure({ tokens, numbers }, index);
		if (figure) {
			const { role, value, from = null, asCents = null, unit = null, key = '', next } = figure;
			const end = tokens[next - 1]?.end ?? start;
			const phrase = text.slice(start, end).toLowerCase();
			terms.push({
				role,
				text: phrase,
				key,
				start,
				end,
				name: undefined,
				endsPhrase: false,
				value,
				from,
				asCents,
				unit,
			});
			index = next;
		} else {
			const { role, key, text: phrase, next } = senseAt(tokens, token, index);
			const end = tokens[next - 1]?.end ?? start;
			terms.push({ role, text: phrase, key, start, end, name: undefined, endsPhrase: false });
			index = next;
		}
	}
	return mergeDurations(splitRunOnNumbers(removeSelfRepairs(terms)));
};
