import { textAt, type Token } from '../tokens';
import type { Reading } from './reading';

/** `3/4` is a fraction. `12/2` is a kind of wire, and `3/15` a date. */
export const fractionOf = (text: string): number | null => {
	const [, top, bottom] = /^(\d+)\/(2|3|4|5|6|8|10|16|32|64)$/.exec(text) ?? [];
	return Number(top) < Number(bottom) ? Number(top) / Number(bottom) : null;
};

const joinedText = (tokens: readonly Token[], at: number): string => (tokens[at]?.joined ? textAt(tokens, at) : '');

/**
 * Where a phone number or a date that starts here ends: `555-0100`, `2027-01-07`.
 * Null for a range (`1200-1500`) and for a mixed fraction (`1-1/2`).
 */
export const endOfSerial = (tokens: readonly Token[], at: number): number | null => {
	let next = at + 1;
	while (joinedText(tokens, next) === '-' && /^\d+$/.test(joinedText(tokens, next + 1))) next += 2;
	const isSerial = next > at + 3 || (next === at + 3 && textAt(tokens, at + 2).startsWith('0'));
	return tokens[at]?.kind === 'digits' && isSerial ? next : null;
};

export const readWritten = (tokens: readonly Token[], at: number): Reading | null => {
	if (tokens[at]?.kind !== 'digits') return null;
	const text = textAt(tokens, at);
	const next = at + 1;

	// Recognizers write a spoken "one forty" as a time of day.
	if (/^\d\d?:\d\d$/.test(text)) {
		const value = Number(text.replace(':', ''));
		return { value, asCents: value / 100, next };
	}
	const value = fractionOf(text) ?? Number(text.replace(/,(?=\d\d$)/, '.').replaceAll(',', ''));
	return Number.isFinite(value) ? { value, next } : null;
};
