import { PLACEHOLDER_PATTERN } from './placeholders';

/** Offsets in the text. `end` is one past the last character. */
export interface Span {
	start: number;
	end: number;
}

export interface Token extends Span {
	/** A `mark` is one sign, or a line break. Letters and digits never share a token: `20ft` is two. */
	kind: 'placeholder' | 'digits' | 'word' | 'mark';
	/** In lower case, without accents and with straight quotes. A word keeps its inner apostrophe: `dana's`. */
	text: string;
	/** No space parts it from the token before. */
	joined: boolean;
}

const DIGITS = String.raw`\d{1,3}(?:,\d{3})+(?!\d)(?:\.\d+)?|\d+,\d\d(?![\d/])|\d+(?:[.:/]\d+)*|(?<![\p{L}\d.])\.\d+|[¼-¾⅓-⅞]`;
const WORD = String.raw`\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)*`;
const TOKEN = new RegExp(String.raw`(${PLACEHOLDER_PATTERN}(?:['’]s)?)|(${DIGITS})|(${WORD})|\n|\S`, 'giu');

const fold = (raw: string): string =>
	/^[\n -~]*$/.test(raw)
		? raw.toLowerCase()
		: raw
				.replace(/[‘’′]/g, "'")
				.replace(/[“”″]/g, '"')
				.normalize('NFKD')
				.replace(/\p{M}/gu, '')
				.replace(/\p{Pd}/gu, '-')
				.replace('⁄', '/')
				.replace('×', 'x')
				.toLowerCase();

const kindOf = ([, placeholder, digits, word]: RegExpMatchArray): Token['kind'] => {
	if (placeholder) return 'placeholder';
	if (digits) return 'digits';
	return word ? 'word' : 'mark';
};

export const tokenize = (text: string): Token[] => {
	const tokens: Token[] = [];
	for (const match of text.matchAll(TOKEN)) {
		const start = match.index;
		const joined = tokens.at(-1)?.end === start && text[start - 1] !== '\n';
		tokens.push({ kind: kindOf(match), text: fold(match[0]), start, end: start + match[0].length, joined });
	}
	return tokens;
};

/** Empty past either end. */
export const textAt = (tokens: readonly Token[], index: number): string =>
	index < 0 ? '' : (tokens[index]?.text ?? '');
