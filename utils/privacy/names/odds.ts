import type { Sense } from '../lexicon';
import { GIVEN_NAMES, NAME_FORMS } from '../vocabulary/givenNames';
import { NAME_FILLERS, PERSON_VERBS, ROLES } from '../vocabulary/people';
import { isInTradePhrase, wordAt, type Word } from '../words';
import type { PartMatch } from './chosen';
import { hasTitle, weighSetting, type TextStyle } from './evidence';
import { singulars, type SavedNames } from './saved';

/** Why a word might be a name: it is the chosen customer's, another customer's, a common given name, or none. */
type Ground = PartMatch['how'] | 'other' | 'given' | 'none';

const ALWAYS = Infinity;
const NEVER = -Infinity;

/** The odds before the words around are weighed, by what else the word can mean. A sum above zero is a name. */
const STARTING_ODDS: Record<Ground, [nothingElse: number, everyday: number, work: number, grammar: number]> = {
	exact: [ALWAYS, 2, 0.5, -1.5],
	plural: [ALWAYS, 1.5, -0.5, NEVER],
	alike: [4.5, -2.5, -2.5, -3.5],
	other: [2.5, -2.5, -3.5, -5.5],
	given: [2.5, -2.5, -2.5, -3.5],
	none: [-4.5, -5.5, -7.5, NEVER],
};

const COLUMNS: Record<Sense, 0 | 1 | 2 | 3> = {
	unknown: 0,
	everyday: 1,
	calendar: 2,
	job: 2,
	brand: 2,
	measure: 2,
	grammar: 3,
	number: 3,
};

export const isGivenName = (key: string): boolean => GIVEN_NAMES.has(key) || NAME_FORMS.has(key);

const groundOf = ({ key, sense }: Word, { otherParts }: SavedNames): Ground => {
	if (isGivenName(key)) return 'given';
	const forms = sense === 'unknown' ? [key, ...singulars(key)] : [key];
	return forms.some((form) => otherParts.has(form)) ? 'other' : 'none';
};

/** Pieces that are all plain words, as "under wood" is for Underwood, may be just those words. */
const senseOfPieces = (pieces: readonly Word[]): Sense =>
	pieces.length > 3 || pieces.some(({ sense }) => sense === 'unknown') ? 'unknown' : 'job';

export const isName = (
	words: readonly Word[],
	index: number,
	match: PartMatch | null,
	names: SavedNames,
	style: TextStyle,
): boolean => {
	const word = wordAt(words, index);
	const length = match?.length ?? 1;
	const sense = length > 1 ? senseOfPieces(words.slice(index, index + length)) : word.sense;
	if (hasTitle(words, index)) return !!match || word.capital || (COLUMNS[sense] < 3 && !PERSON_VERBS.has(word.key));
	const ground = match?.how ?? groundOf(word, names);
	if (ground === 'none' && sense !== 'unknown' && !word.capital) return false;
	const isFiller = sense === 'number' || /^[a-z]$/.test(word.key) || NAME_FILLERS.has(word.key) || ROLES.has(word.key);
	const isInitials = match?.how === 'exact' && names.chosen[match.part] !== word.key;
	if (isFiller && !isInitials) return false;
	if (style === 'label' && sense !== 'unknown' && !word.possessive) return false;

	if (isInTradePhrase(words, index)) return false;
	return STARTING_ODDS[ground][COLUMNS[sense]] + weighSetting(words, index, style) > 0;
};
