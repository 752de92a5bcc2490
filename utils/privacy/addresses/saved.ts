import { HYPERNYMS } from '@/utils/text/vocabulary/hypernyms';
import { phraseList } from '@/utils/text/vocabulary/lists';
import { SMALL_NUMBERS } from '@/utils/text/vocabulary/numberWords';
import { isAlike } from '../likeness';
import { digitsOf, findDigitRuns } from '../phones/digitRuns';
import { DIRECTIONS, LOCATIVE_PREPOSITIONS, ORDINALS, STATES, UNIT_WORDS } from '../vocabulary/places';
import { cover, isDigits, runsOn, wordAt, type Finding, type Word } from '../words';
import { followsOn, inFull, isOrdinalEnding, isStreetType, pastAddress, findNumberStart } from './parts';

export interface SavedAddress {
	parts: readonly Word[];
	/** The chosen customer's goes in pieces too: its street alone, or its town. */
	chosen: boolean;
}

const TREES = new Set(phraseList(HYPERNYMS.tree ?? ''));
const ORDINAL_DIGITS = new Map([...ORDINALS].map((ordinal, index) => [ordinal, `${index + 1}`]));

/** One spelling for `St` and `street`, and for `5` and `fifth`. */
const getCanonicalSpelling = (word: Word): string => ORDINAL_DIGITS.get(word.key) ?? inFull(word);

/** A word that names the street or the town, unlike `12`, `North` or `Apt`. */
const isName = (part: Word): boolean =>
	!['number', 'grammar'].includes(part.sense) &&
	(part.key.length > 2 || /[^a-z]/.test(part.key)) &&
	!isStreetType(part) &&
	![DIRECTIONS, UNIT_WORDS, STATES].some((list) => list.has(inFull(part)));

/** The number of words from `index` that match `part`: two where "winter berry" stands for `Winterberry`. */
const getMatchLength = (words: readonly Word[], index: number, part: Word): number => {
	const word = wordAt(words, index);
	const after = wordAt(words, index + 1);
	if (getCanonicalSpelling(word) === getCanonicalSpelling(part)) return isOrdinalEnding(after) ? 2 : 1;
	if (SMALL_NUMBERS.get(part.key)?.toString() === word.key) return 1;
	const compoundOrdinal = (SMALL_NUMBERS.get(word.key) ?? NaN) + Number(ORDINAL_DIGITS.get(after.key));
	if (part.sense === 'number') return compoundOrdinal === Number(part.key) ? 2 : 0;
	if (word.key + after.key === part.key) return 2;
	return word.sense === 'unknown' && word.key.length > 4 && isAlike(word.key, part.key) ? 1 : 0;
};

/** The parts of the address that the text says from `first` on, in their order, and the word after them. */
const matchFrom = (words: readonly Word[], first: number, parts: readonly Word[]): [matched: Word[], next: number] => {
	const matched: Word[] = [];
	let next = first;
	for (const [index, part] of parts.entries()) {
		const isLooseNumber = isDigits(part) && part.key.length < 5 && !isOrdinalEnding(wordAt(parts, index + 1));
		if (isLooseNumber && index > 0 && matched.at(-1) !== parts[index - 1]) continue;
		if (part.sense === 'grammar' && matched.at(-1) !== parts[index - 1]) continue;
		if (next > first && !followsOn(words, next) && /[.!?]\s/.test(wordAt(words, next).gap) && !part.gap.includes('.'))
			break;
		const length = getMatchLength(words, next, part);
		if (length > 0) matched.push(part);
		next += length;
	}
	return [matched, next];
};

/**
 * The index at which `houseNumber` starts before the street name at `nameIndex`, or `nameIndex` if it is absent.
 * Comparing digits keeps a price that was said just before it.
 */
const findSavedNumberStart = (words: readonly Word[], nameIndex: number, houseNumber: string): number => {
	for (let index = findNumberStart(words, nameIndex); index < nameIndex; index++) {
		const digits = digitsOf(findDigitRuns(words.slice(index, nameIndex)).flat());
		// "Four hundred twelve" yields the digits 40012, so zeros are ignored in a spoken number.
		const isSpokenMatch =
			!isDigits(wordAt(words, index)) && digits.replaceAll('0', '') === houseNumber.replaceAll('0', '');
		if (digits === houseNumber || (isSpokenMatch && digits.length >= houseNumber.length)) return index;
	}
	return nameIndex;
};

/** The index at which another house number on the same street starts, as in "at 816 Juniper", or else `nameIndex`. */
const findOtherNumberStart = (words: readonly Word[], nameIndex: number, nextIndex: number): number => {
	const startIndex = findNumberStart(words, nameIndex);
	const after = wordAt(words, nextIndex);
	const describesWork = after.sense === 'job' && runsOn(after);
	return wordAt(words, startIndex - 1).key === 'at' && wordAt(words, nameIndex).capital && !describesWork
		? startIndex
		: nameIndex;
};

/** Whether `matched`, the address parts found from `index` up to `nextIndex`, refer to the place and not to the job. */
const refersToPlace = (
	words: readonly Word[],
	[index, nextIndex]: [number, number],
	matched: readonly Word[],
	houseNumber: string | null,
): boolean => {
	const names = matched.filter(isName);
	if (names.length === 0) {
		const hasOrdinal = words.slice(index, nextIndex).some((word) => isOrdinalEnding(word) || ORDINALS.has(word.key));
		return (
			hasOrdinal && matched.length > 1 && matched.some((part) => DIRECTIONS.has(inFull(part)) || isStreetType(part))
		);
	}
	// "A dead alder" is a tree, even at Alder Street.
	const articleIndex = wordAt(words, index - 1).sense === 'job' ? index - 2 : index - 1;
	const isIndefinite = /^an?$/.test(wordAt(words, articleIndex).key) && runsOn(wordAt(words, index));
	if (isIndefinite && matched.length === 1 && TREES.has(wordAt(words, index).key)) return false;
	if (names.some(({ sense }) => sense === 'unknown') || matched.some(isStreetType)) return true;
	const [word, after] = [wordAt(words, index), wordAt(words, nextIndex)];
	const hasPreposition = runsOn(word) && LOCATIVE_PREPOSITIONS.has(wordAt(words, index - 1).key);
	// "12 oak treads" are not at 12 Oak Street.
	const describesWork = after.sense === 'job' && runsOn(after);
	if (houseNumber !== null) return hasPreposition || houseNumber.length > 2 || !describesWork;
	// "over on maple" is the street, but "crack on wall" is not Wall Street.
	const isStreetIdiom = /^(?:over|out)$/.test(wordAt(words, index - 2).key);
	const isJobWord = names.length === 1 && names[0]?.sense === 'job' && (describesWork || !isStreetIdiom);
	return hasPreposition && (word.capital || !isJobWord);
};

const findAddress = (words: readonly Word[], { parts, chosen }: SavedAddress): Finding[] => {
	const findings: Finding[] = [];
	const house = wordAt(parts, 0);
	const spellings = new Set(parts.map(getCanonicalSpelling));
	const canStartMatch = (word: Word): boolean =>
		word.sense === 'unknown' ||
		spellings.has(getCanonicalSpelling(word)) ||
		parts.some(({ key }) => key.startsWith(word.key));
	for (let index = 0; index < words.length; index++) {
		const word = wordAt(words, index);
		if (chosen ? !canStartMatch(word) : word.key !== house.key) continue;
		const [matched, nextIndex] = matchFrom(words, index, parts);
		if (matched.length < (chosen ? 1 : 2)) continue;
		const startIndex = Math.min(
			findSavedNumberStart(words, index, house.key),
			findOtherNumberStart(words, index, nextIndex),
		);
		const hasNumber = startIndex < index || (matched[0] === house && isDigits(house));
		const isPlace = refersToPlace(words, [index, nextIndex], matched, hasNumber ? house.key : null);
		const isWhole = matched.length > 2 || (matched.length === 2 && parts.length === 2);
		const isUnit = matched.length > 1 && UNIT_WORDS.has(inFull(word)) && wordAt(words, nextIndex).sense !== 'measure';
		const isZip = matched[0] !== house && /^\d{5}$/.test(word.key);
		if (!isPlace && !isWhole && !isUnit && !isZip) continue;
		findings.push(cover('address', words, startIndex, pastAddress(words, nextIndex)));
		index = nextIndex - 1;
	}
	return findings;
};

/** Saved addresses, however they are shortened, spelled or spoken. */
export const findSavedAddresses = (words: readonly Word[], addresses: readonly SavedAddress[]): Finding[] =>
	addresses.flatMap((address) => findAddress(words, address));
