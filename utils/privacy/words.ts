import type { PLACEHOLDERS } from '@/utils/text/placeholders';
import { tokenize, type Span } from '@/utils/text/tokens';
import { getSense, type Sense } from './lexicon';
import { TRADE_PHRASES } from './vocabulary/trade';

/** A token of letters or of digits, with what redaction asks about it. */
export interface Word extends Span {
	/** Its spelling for comparisons: `O'Neil's` is `oneil`. */
	key: string;
	sense: Sense;
	/** The spaces and signs between it and the word before. */
	gap: string;
	possessive: boolean;
	/** It starts with a capital letter and is not all capitals. */
	capital: boolean;
}

/** A stretch of the text that must not be sent. */
export interface Finding extends Span {
	kind: keyof typeof PLACEHOLDERS;
}

/** Letters that have no accent to drop, as an English keyboard spells them. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

const withoutPossessive = (folded: string): string => (folded.endsWith("'s") ? folded.slice(0, -2) : folded);

const keyOf = (folded: string): string =>
	/^\w*$/.test(folded)
		? folded
		: withoutPossessive(folded).replace(/['ʻłøđıßæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? '');

const isCapitalized = (raw: string): boolean =>
	raw.charAt(0) !== raw.charAt(0).toLowerCase() && raw !== raw.toUpperCase();

export const readWords = (text: string): Word[] =>
	tokenize(text)
		.filter(({ kind }) => kind === 'word' || kind === 'digits')
		.map(({ kind, text: folded, start, end }, index, tokens) => ({
			key: keyOf(folded),
			sense: kind === 'digits' ? 'number' : getSense(withoutPossessive(folded)),
			gap: text.slice(index > 0 ? tokens[index - 1]?.end : 0, start),
			possessive: folded.endsWith("'s"),
			capital: isCapitalized(text.slice(start, end)),
			start,
			end,
		}));

/** The keys of `readWords` alone. It runs for many saved customers, so plain words skip the tokenizer. */
export const readKeys = (text: string): string[] =>
	/[^\w &,.#-]|[,.]\d/.test(text)
		? tokenize(text.normalize('NFC')).flatMap((token) => (token.kind === 'mark' ? [] : keyOf(token.text)))
		: (text.toLowerCase().match(/[a-z]+|\d+/g) ?? []);

/** Stands past either end of the text, so that looking around a word needs no check. */
const EDGE: Word = { key: '', sense: 'grammar', gap: '\n', possessive: false, capital: false, start: 0, end: 0 };

export const wordAt = (words: readonly Word[], index: number): Word => (index < 0 ? EDGE : (words[index] ?? EDGE));

export const isDigits = (word: Word): boolean => /^\d+$/.test(word.key);

/** Nothing but spaces or a hyphen parts it from the word before. */
export const runsOn = (word: Word): boolean => word.gap === ' ' || /^(?:[^\S\n]+|[-‐-–])$/.test(word.gap);

/** Whether the word at `index`, alone or with the word before it, is in a list where `_` joins two words. */
export const endsPhrase = (words: readonly Word[], index: number, phrases: ReadonlySet<string>): boolean => {
	const { key } = wordAt(words, index);
	return phrases.has(key) || phrases.has(`${wordAt(words, index - 1).key}_${key}`);
};

export const isInTradePhrase = (words: readonly Word[], index: number): boolean =>
	endsPhrase(words, index, TRADE_PHRASES) || endsPhrase(words, index + 1, TRADE_PHRASES);

/** The "call" of "service call" introduces no person and no phone number. */
export const isServiceCall = (words: readonly Word[], index: number): boolean => {
	const word = wordAt(words, index);
	return word.key === 'call' && runsOn(word) && ['job', 'measure'].includes(wordAt(words, index - 1).sense);
};

/** Covers the words from `first` up to, but not including, `next`. */
export const cover = (kind: Finding['kind'], words: readonly Word[], first: number, next: number): Finding => ({
	kind,
	start: wordAt(words, first).start,
	end: wordAt(words, next - 1).end,
});
