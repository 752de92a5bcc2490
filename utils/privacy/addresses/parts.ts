import { ZERO_WORDS } from '@/utils/text/vocabulary/numberWords';
import {
	ADDRESS_SPELLINGS,
	DIRECTIONS,
	LOOSE_STREET_TYPES,
	RARE_STREET_TYPES,
	STATES,
	STREET_TYPES,
	UNIT_WORDS,
} from '../vocabulary/places';
import { isDigits, runsOn, wordAt, type Word } from '../words';

const MOST_NUMBER_WORDS = 5;
const MOST_TOWN_WORDS = 3;

/** `St` is `street`, and `N` is `north`. */
export const inFull = ({ key }: Word): string => ADDRESS_SPELLINGS.get(key)?.[0] ?? key;

const ALL_STREET_TYPES = new Set([...STREET_TYPES, ...LOOSE_STREET_TYPES, ...RARE_STREET_TYPES]);

export const isStreetType = (word: Word): boolean => ALL_STREET_TYPES.has(inFull(word));

/** The `th` of `5th`. */
export const isOrdinalEnding = (word: Word): boolean => word.gap === '' && /^(?:st|nd|rd|th)$/.test(word.key);

/** Whether the word goes on from the one before, which may be shortened with a point: `N. Main`. */
export const followsOn = (words: readonly Word[], index: number): boolean => {
	const word = wordAt(words, index);
	const before = wordAt(words, index - 1);
	return runsOn(word) || word.gap === '' || (/^\. ?$/.test(word.gap) && inFull(before) !== before.key);
};

/** The index at which the house number before the street name at `nameIndex` starts, or `nameIndex` if there is none. */
export const findNumberStart = (words: readonly Word[], nameIndex: number): number => {
	if (!runsOn(wordAt(words, nameIndex))) return nameIndex;
	const before = wordAt(words, nameIndex - 1);
	const hasSuffix = before.key === '1/2' || (/^[a-z]$/.test(before.key) && /^-?$/.test(before.gap));
	const numberIndex = hasSuffix ? nameIndex - 2 : nameIndex - 1;
	const number = wordAt(words, numberIndex);
	if (isDigits(number)) {
		if (/[$£€]$/.test(number.gap)) return nameIndex;
		return number.gap === '-' && isDigits(wordAt(words, numberIndex - 1)) ? numberIndex - 1 : numberIndex;
	}
	let index = nameIndex;
	while (index > nameIndex - MOST_NUMBER_WORDS && runsOn(wordAt(words, index))) {
		const { key, sense } = wordAt(words, index - 1);
		const joinsHundreds = key === 'and' && index < nameIndex && wordAt(words, index - 2).key === 'hundred';
		if (/^\d/.test(key) || (sense !== 'number' && !ZERO_WORDS.has(key) && !joinsHundreds)) break;
		index--;
	}
	return index;
};

const goesOn = (word: Word): boolean => /^\.?,? ?#?$/.test(word.gap);

/** Steps over `Apt 4B`, `unit twelve` or `#3`. */
export const pastUnit = (words: readonly Word[], at: number): number => {
	if (!goesOn(wordAt(words, at))) return at;
	const first = UNIT_WORDS.has(inFull(wordAt(words, at))) ? at + 1 : at;
	const label = wordAt(words, first);
	if ((first === at && !label.gap.endsWith('#')) || (label.sense !== 'number' && label.key.length !== 1)) return at;
	const after = wordAt(words, first + 1);
	return /^-?$/.test(after.gap) || (runsOn(after) && /^[b-h]$/.test(after.key)) ? first + 2 : first + 1;
};

const pastZip = (words: readonly Word[], at: number): number => {
	const [zip, after] = [wordAt(words, at), wordAt(words, at + 1)];
	if (!goesOn(zip) || !/^\d{5}$/.test(zip.key) || (after.sense === 'measure' && runsOn(after))) return at;
	return after.gap === '-' && isDigits(after) ? at + 2 : at + 1;
};

const pastStateAndZip = (words: readonly Word[], at: number): number => {
	const state = wordAt(words, at);
	if (!goesOn(state) || !STATES.has(state.key)) return pastZip(words, at);
	const next = pastZip(words, at + 1);
	return next > at + 1 || state.sense === 'unknown' ? next : at;
};

/** Steps over `, Dayton, OH 45402` or `in Everett`. Plain words are a town only before a state or a ZIP code. */
const pastTown = (words: readonly Word[], at: number): number => {
	const first = wordAt(words, at).key === 'in' ? at + 1 : at;
	let named = at;
	for (let next = first; next <= first + MOST_TOWN_WORDS; next++) {
		const end = pastStateAndZip(words, next);
		if (end > next) return end;
		const word = wordAt(words, next);
		const isParted = next === first ? !/^(?:\.?,)? $/.test(word.gap) : !followsOn(words, next);
		if (isParted || word.sense === 'grammar' || word.sense === 'number') break;
		const isName =
			word.sense === 'unknown'
				? word.capital || first > at
				: word.capital && (first > at || (named === next && next > first));
		const isUnbroken =
			named === next || words.slice(first, next).every(({ capital, sense }) => capital && sense !== 'job');
		if (isName && isUnbroken && word.sense !== 'calendar') named = next + 1;
	}
	return named;
};

/** Steps from the end of a street's name over the rest of the address. */
export const pastAddress = (words: readonly Word[], at: number): number => {
	const word = wordAt(words, at);
	const isQuarter = followsOn(words, at) && word.key.length <= 2 && DIRECTIONS.has(inFull(word));
	return pastTown(words, pastUnit(words, isQuarter ? at + 1 : at));
};
