import type { Span } from '@/utils/text/tokens';
import { SMALL_NUMBERS, ZERO_WORDS } from '@/utils/text/vocabulary/numberWords';
import { PHONE_FILLERS } from '../vocabulary/contact';
import { runsOn, wordAt, type Word } from '../words';

/** Digits that were written or said in one breath: `555`, "five", "thirty four", "double oh". */
export interface DigitGroup extends Span {
	digits: string;
	spoken: boolean;
	/** What parts it from the group or word before. */
	gap: string;
	/** Its words run from `first` up to, but not including, `next`. */
	first: number;
	next: number;
}

const REPEATS = new Map(Object.entries({ double: 2, triple: 3 }));
const ZEROS = new Map(Object.entries({ hundred: '00', thousand: '000' }));

const valueOf = ({ key }: Word): number | undefined => (ZERO_WORDS.has(key) ? 0 : SMALL_NUMBERS.get(key));

/** The digits said at `index`, and how many words say them. */
const readSpoken = (words: readonly Word[], index: number): [digits: string, length: number] | null => {
	const word = wordAt(words, index);
	const value = valueOf(word);
	const repeats = REPEATS.get(word.key);
	if (value === undefined && !repeats) return null;
	const after = wordAt(words, index + 1);
	const valueAfter = runsOn(after) ? valueOf(after) : undefined;
	if (value === undefined) return repeats && valueAfter !== undefined ? [`${valueAfter}`.repeat(repeats), 2] : null;
	const [number, length] = value >= 20 && valueAfter && valueAfter < 10 ? [value + valueAfter, 2] : [value, 1];
	const scale = wordAt(words, index + length);
	const zeros = runsOn(scale) ? ZEROS.get(scale.key) : undefined;
	return zeros ? [number + zeros, length + 1] : [`${number}`, length];
};

const groupsAt = (words: readonly Word[], first: number): DigitGroup[] => {
	const { key, gap, start, end } = wordAt(words, first);
	// A fraction sign folds to more characters than it takes in the text.
	if (/^\.?\d/.test(key) && key.length === end - start)
		return Array.from(key.matchAll(/\d+/g), ({ 0: digits, index }) => ({
			digits,
			spoken: false,
			gap: key[index - 1] ?? gap,
			start: start + index,
			end: start + index + digits.length,
			first,
			next: first + 1,
		}));
	const said = readSpoken(words, first);
	if (!said) return [];
	const next = first + said[1];
	return [{ digits: said[0], spoken: true, gap, start, end: wordAt(words, next - 1).end, first, next }];
};

const SEPARATOR = /^(?:[^\S\n]|[-‐-―.()/]|, ){1,4}$/;

/** The sequences of digit groups, written or spoken, that only phone number separators interrupt. */
export const findDigitRuns = (words: readonly Word[]): DigitGroup[][] => {
	const runs: DigitGroup[][] = [];
	let run: DigitGroup[] | null = null;
	for (let index = 0; index < words.length;) {
		const { key, sense } = wordAt(words, index);
		const groups = sense === 'number' || ZERO_WORDS.has(key) || REPEATS.has(key) ? groupsAt(words, index) : [];
		if (groups.length === 0 && !PHONE_FILLERS.has(key)) run = null;
		for (const group of groups) {
			if (!run || !SEPARATOR.test(group.gap)) runs.push((run = []));
			run.push(group);
		}
		index = groups[0]?.next ?? index + 1;
	}
	return runs;
};

export const digitsOf = (groups: readonly DigitGroup[]): string => groups.map(({ digits }) => digits).join('');
