import { isAlike } from '../likeness';
import { digitsOf, findDigitRuns } from '../phones/digitRuns';
import { DIRECTIONS, ORDINALS, STATES, UNIT_WORDS } from '../vocabulary/places';
import { cover, isDigits, runsOn, wordAt, type Finding, type Word } from '../words';
import { followsOn, inFull, isOrdinalEnding, isStreetType, pastAddress, startOfHouseNumber } from './parts';

export interface SavedAddress {
	parts: readonly Word[];
	/** The chosen customer's goes in pieces too: its street alone, or its town. */
	chosen: boolean;
}

const ORDINAL_DIGITS = new Map([...ORDINALS].map((ordinal, index) => [ordinal, `${index + 1}`]));

const spellingOf = (word: Word): string => ORDINAL_DIGITS.get(word.key) ?? inFull(word);

/** A word that names the street or the town, unlike `12`, `North` or `Apt`. */
const isName = (part: Word): boolean =>
	!['number', 'grammar'].includes(part.sense) &&
	(part.key.length > 2 || /[^a-z]/.test(part.key)) &&
	!isStreetType(part) &&
	![DIRECTIONS, UNIT_WORDS, STATES].some((list) => list.has(inFull(part)));

/** How many words from `index` say this part of an address: two where "winter berry" stands for `Winterberry`. */
const lengthOfMatch = (words: readonly Word[], index: number, part: Word): number => {
	const word = wordAt(words, index);
	const after = wordAt(words, index + 1);
	if (spellingOf(word) === spellingOf(part)) return isOrdinalEnding(after) ? 2 : 1;
	if (part.sense === 'number') return 0;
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
		const length = lengthOfMatch(words, next, part);
		if (length > 0) matched.push(part);
		next += length;
	}
	return [matched, next];
};

/** A spoken house number starts where its digits do, so that a price said just before it stays. */
const startOfSavedNumber = (words: readonly Word[], name: number, number: string): number => {
	for (let first = startOfHouseNumber(words, name); first < name; first++) {
		const digits = digitsOf(findDigitRuns(words.slice(first, name)).flat());
		if (digits.replaceAll('0', '') === number.replaceAll('0', '')) return first;
	}
	return name;
};

const findAddress = (words: readonly Word[], { parts, chosen }: SavedAddress): Finding[] => {
	const findings: Finding[] = [];
	const house = wordAt(parts, 0);
	const spellings = new Set(parts.map(spellingOf));
	const mayOpen = (word: Word): boolean =>
		word.sense === 'unknown' || spellings.has(spellingOf(word)) || parts.some(({ key }) => key.startsWith(word.key));
	for (let at = 0; at < words.length; at++) {
		const word = wordAt(words, at);
		if (chosen ? !mayOpen(word) : word.key !== house.key) continue;
		const [matched, next] = matchFrom(words, at, parts);
		if (matched.length === 0) continue;
		const first = startOfSavedNumber(words, at, house.key);
		const names = matched.filter(isName);
		const after = wordAt(words, next);
		const hasNumber = first < at || (matched[0] === house && isDigits(house));
		const isLed = ['on', 'in', 'at', 'off'].includes(wordAt(words, at - 1).key);
		// "12 oak treads" are not at 12 Oak Street.
		const describesWork = after.sense === 'job' && runsOn(after);
		const isPlace =
			names.some(({ sense }) => sense === 'unknown') ||
			matched.some(isStreetType) ||
			(isLed && (word.capital || names.some(({ sense }) => sense !== 'job'))) ||
			(hasNumber && (isLed || house.key.length > 2 || !describesWork));
		const isWhole = matched.length > 2 || (matched.length === 2 && parts.length === 2);
		const isUnit = matched.length > 1 && UNIT_WORDS.has(inFull(word));
		if (!chosen && matched.length < 2) continue;
		const isZip = matched[0] !== house && /^\d{5}$/.test(word.key);
		if (!(names.length > 0 && isPlace) && !isWhole && !isUnit && !isZip) continue;
		findings.push(cover('address', words, first, pastAddress(words, next)));
		at = next - 1;
	}
	return findings;
};

/** Saved addresses, however they are shortened, spelled or spoken. */
export const findSavedAddresses = (words: readonly Word[], addresses: readonly SavedAddress[]): Finding[] =>
	addresses.flatMap((address) => findAddress(words, address));
