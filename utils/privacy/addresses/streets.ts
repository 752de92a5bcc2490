import { hasNameShape } from '../names/shapes';
import {
	ADDRESS_LEADS,
	DIRECTIONS,
	LEADING_STREET_TYPES,
	LOOSE_STREET_TYPES,
	NUMBERED_PLACES,
	ORDINALS,
	PLACE_LEADS,
	RARE_STREET_TYPES,
	STREET_NAME_WORDS,
	STREET_TYPES,
	UNIT_WORDS,
} from '../vocabulary/places';
import { cover, endsPhrase, isDigits, isInTradePhrase, runsOn, wordAt, type Finding, type Word } from '../words';
import { followsOn, inFull, isOrdinalEnding, isStreetType, pastAddress, pastUnit, findNumberStart } from './parts';

const MOST_NAME_WORDS = 4;

/** The words of a street, with its house number, run from the first up to the second. */
type Street = [first: number, next: number];
type StreetReader = (words: readonly Word[], index: number) => Street | null;

const isStreetName = (word: Word): boolean =>
	word.capital ||
	word.sense === 'unknown' ||
	word.sense === 'number' ||
	[STREET_NAME_WORDS, RARE_STREET_TYPES, ORDINALS, DIRECTIONS].some((list) => list.has(inFull(word)));

/** Walks back from a street type over the words that `fits` takes for its name. */
const startOfName = (words: readonly Word[], type: number, fits: (word: Word) => boolean): number => {
	let first = type;
	while (first > Math.max(0, type - MOST_NAME_WORDS) && followsOn(words, first)) {
		const word = wordAt(words, first - 1);
		const isPlain = ['grammar', 'measure'].includes(word.sense) && !(word.capital && runsOn(word));
		const isCompoundOrdinal = ORDINALS.has(word.key) && /ty$/.test(wordAt(words, first - 2).key);
		if (first > 1 && (isOrdinalEnding(word) || isCompoundOrdinal)) first -= 2;
		else if (isPlain || word.sense === 'number' || (word.gap === '' && first > 1) || !fits(word)) break;
		else first--;
	}
	return first;
};

/** "418 Juniper Street", "on Elm Ave". The more ambiguous the street type, the more other evidence is required. */
const readTypedStreet: StreetReader = (words, index) => {
	const type = wordAt(words, index);
	if (!isStreetType(type) || isOrdinalEnding(type) || wordAt(words, index - 1).possessive) return null;
	if (!type.capital && isInTradePhrase(words, index)) return null;
	const isUnambiguous = STREET_TYPES.has(inFull(type));
	const isCommon = isUnambiguous || LOOSE_STREET_TYPES.has(inFull(type));

	const nameStart = startOfName(words, index, () => true);
	const numberStart = findNumberStart(words, nameStart);
	if (numberStart < nameStart && nameStart < index) {
		const nameWords = words.slice(nameStart, index);
		const evidence = [
			nameWords.every(isStreetName),
			nameWords.every((word) => word.sense !== 'job' || isStreetName(word)),
			endsPhrase(words, numberStart - 1, PLACE_LEADS),
			type.capital || type.key !== inFull(type),
		];
		const after = wordAt(words, index + 1);
		// "5 Emerald Green arborvitae"
		const isCountedProduct = wordAt(words, numberStart).key.length <= 2 && after.sense === 'job' && runsOn(after);
		const rareTypeMinimum = isCountedProduct ? 4 : 3;
		const minimum = isUnambiguous ? 1 : isCommon ? 2 : rareTypeMinimum;
		if (evidence.filter(Boolean).length >= minimum) return [numberStart, index + 1];
	}

	const startIndex = startOfName(words, index, (word) =>
		type.capital ? word.capital || word.key.length <= 2 : isStreetName(word),
	);
	const hasPreposition = ['on', 'off'].includes(wordAt(words, startIndex - 1).key);
	const hasProperName = type.capital && words.slice(startIndex, index).some(({ sense }) => sense !== 'job');
	const evidence = [isUnambiguous, isCommon, hasProperName, hasPreposition];
	return startIndex < index && evidence.filter(Boolean).length >= 2 ? [startIndex, index + 1] : null;
};

/** A street with no type after it: "1520 Calle Serena", "2214 N Kedzie", "lives at 418 Juniper". */
const readUntypedStreet: StreetReader = (words, index) => {
	const word = wordAt(words, index);
	if (wordAt(words, index - 1).sense !== 'number' || ['number', 'measure', 'brand'].includes(word.sense)) return null;
	const startIndex = findNumberStart(words, index);
	if (startIndex === index) return null;

	const after = wordAt(words, index + 1);
	const isDirection = DIRECTIONS.has(inFull(word));
	const startsWithType = LEADING_STREET_TYPES.has(word.key) && after.sense === 'unknown';
	// In typed shorthand, "w" means "with".
	const isNameAfterDirection = after.capital || (word.key !== 'w' && hasNameShape(after));
	const startsWithDirection = isDirection && isNameAfterDirection && followsOn(words, index + 1);
	const leads = word.capital && word.sense === 'unknown' ? PLACE_LEADS : ADDRESS_LEADS;
	const hasLead = isStreetName(word) && endsPhrase(words, startIndex - 1, leads);
	if (!startsWithType && !startsWithDirection && !hasLead) return null;
	const hasTwoWords = startsWithType || isDirection || (after.capital && runsOn(after));
	return [startIndex, hasTwoWords ? index + 2 : index + 1];
};

/** A number and a name with capitals are an address if a unit or a ZIP code follows: "268 Barton Forge, Apt 2". */
const readStreetBeforeUnitOrZip: StreetReader = (words, index) => {
	if (!wordAt(words, index).capital || !isDigits(wordAt(words, index - 1))) return null;
	let next = index;
	while (
		next < index + MOST_NAME_WORDS &&
		wordAt(words, next).capital &&
		followsOn(words, next) &&
		pastUnit(words, next) === next
	)
		next++;
	const hasZip = words
		.slice(next, pastAddress(words, next))
		.some(({ key }, offset) => offset > 0 && /^\d{5}$/.test(key));
	const hasUnit = pastUnit(words, next) > next && /^(?:apartment|suite)$/.test(inFull(wordAt(words, next)));
	return next > index && (hasZip || hasUnit) ? [findNumberStart(words, index), next] : null;
};

/** "PO Box 12", "4410 County Road 9". */
const readNumberedPlace: StreetReader = (words, index) => {
	const number = wordAt(words, index + 1);
	if (number.sense !== 'number' || !followsOn(words, index + 1)) return null;
	const place = inFull(wordAt(words, index));
	const hasTwoWords = NUMBERED_PLACES.has(`${wordAt(words, index - 1).key}_${place}`);
	if (!hasTwoWords && !NUMBERED_PLACES.has(place)) return null;
	const after = wordAt(words, index + 2);
	const goesOn = !isDigits(number) && after.sense === 'number' && runsOn(after);
	const name = hasTwoWords || /^(?:state|us|old)$/.test(wordAt(words, index - 1).key) ? index - 1 : index;
	return [findNumberStart(words, name), goesOn ? index + 3 : index + 2];
};

/** "Apt 4" or "unit 2B" with no street before it. "Unit 250" alone may be a price. */
const readApartment: StreetReader = (words, index) => {
	const isDwelling =
		wordAt(words, index).key === 'apt' ||
		(UNIT_WORDS.has(inFull(wordAt(words, index))) &&
			/^[a-f]$/.test(wordAt(words, index + 2).key) &&
			wordAt(words, index + 2).gap === '');
	const next = isDwelling ? pastUnit(words, index) : index;
	return next > index ? [index, next] : null;
};

/** "corner of Maple and 9th". */
const readIntersection: StreetReader = (words, index) => {
	if (wordAt(words, index - 1).key !== 'of' || !/^(?:corner|intersection)$/.test(wordAt(words, index - 2).key))
		return null;
	const skipStreet = (startIndex: number): number => {
		if (!isStreetName(wordAt(words, startIndex))) return startIndex;
		const typeIndex = isOrdinalEnding(wordAt(words, startIndex + 1)) ? startIndex + 2 : startIndex + 1;
		return isStreetType(wordAt(words, typeIndex)) ? typeIndex + 1 : typeIndex;
	};
	const firstEnd = skipStreet(index);
	const secondStart = wordAt(words, firstEnd).key === 'and' ? firstEnd + 1 : firstEnd;
	const isJoined = secondStart > firstEnd || wordAt(words, firstEnd).gap.includes('&');
	const secondEnd = skipStreet(secondStart);
	return firstEnd > index && isJoined && secondEnd > secondStart ? [index, secondEnd] : null;
};

/** Street addresses that are recognized by their shape alone. */
export const findStreets = (words: readonly Word[]): Finding[] => {
	const findings: Finding[] = [];
	words.forEach((word, index) => {
		if (word.sense === 'grammar' && !word.capital) return;
		const street =
			readIntersection(words, index) ??
			readNumberedPlace(words, index) ??
			readTypedStreet(words, index) ??
			readStreetBeforeUnitOrZip(words, index) ??
			readUntypedStreet(words, index) ??
			readApartment(words, index);
		if (street) findings.push(cover('address', words, street[0], pastAddress(words, street[1])));
	});
	return findings;
};
