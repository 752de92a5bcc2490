import type { Sense } from '../lexicon';
import { NAME_HOMOGRAPHS } from '../vocabulary/givenNames';
import { BUSINESS_WORDS, NAME_FILLERS, PERSON_VERBS, ROLES } from '../vocabulary/people';
import { isInTradePhrase, wordAt, type Word } from '../words';
import type { PartMatch } from './chosen';
import { hasTitle, scoreContext, type TextStyle } from './evidence';
import { singulars, type SavedNames } from './saved';
import { isCommonSurname, isGivenName } from './shapes';

/** Why a word might be a name: it matches the chosen customer, another customer, a list of common names, or nothing. */
type Source = PartMatch['how'] | 'other' | 'given' | 'surname' | 'none';

type WordClass = 'unknown' | 'everyday' | 'work' | 'grammar';

const ALWAYS = Infinity;
const NEVER = -Infinity;

/** The score before context is added, by source and by what else the word can mean. */
const PRIOR_SCORES: Record<Source, Record<WordClass, number>> = {
	exact: { unknown: ALWAYS, everyday: 2.5, work: 0.5, grammar: -1.5 },
	plural: { unknown: ALWAYS, everyday: 1.5, work: -0.5, grammar: NEVER },
	close: { unknown: 4.5, everyday: -2.5, work: -2.5, grammar: -3.5 },
	alike: { unknown: 1.5, everyday: -2.5, work: -2.5, grammar: -3.5 },
	distant: { unknown: -0.5, everyday: -4.5, work: -4.5, grammar: NEVER },
	other: { unknown: 2.5, everyday: -2.5, work: -3.5, grammar: -5.5 },
	given: { unknown: 2.5, everyday: -2.5, work: -2.5, grammar: -4.5 },
	surname: { unknown: 1.5, everyday: -3.5, work: -4.5, grammar: NEVER },
	none: { unknown: -4.5, everyday: -5.5, work: -7.5, grammar: NEVER },
};

const WORD_CLASSES: Record<Sense, WordClass> = {
	unknown: 'unknown',
	everyday: 'everyday',
	calendar: 'work',
	job: 'work',
	brand: 'work',
	measure: 'work',
	grammar: 'grammar',
	number: 'grammar',
};

const getSource = (word: Word, { otherParts }: SavedNames): Source => {
	if (isGivenName(word.key)) return 'given';
	const forms = word.sense === 'unknown' ? [word.key, ...singulars(word.key)] : [word.key];
	if (forms.some((form) => otherParts.has(form))) return 'other';
	return isCommonSurname(word) ? 'surname' : 'none';
};

/** A name split into listed words, as Underwood is in "under wood", may be just those words. */
const getWordClass = (pieces: readonly Word[]): WordClass => {
	if (pieces.length === 1) return WORD_CLASSES[wordAt(pieces, 0).sense];
	if (pieces.length > 3 || pieces.some(({ sense }) => sense === 'unknown')) return 'unknown';
	return 'work';
};

/** Numbers, initials, particles, roles and generic words identify nobody unless they adjoin a name. */
const isFiller = ({ key, sense }: Word): boolean =>
	sense === 'number' || /^[a-z]$/.test(key) || [NAME_FILLERS, ROLES, BUSINESS_WORDS].some((list) => list.has(key));

/** Positive if the word at `index` starts a name. `match` is its match against the chosen customer's name. */
export const scoreName = (
	words: readonly Word[],
	index: number,
	match: PartMatch | null,
	names: SavedNames,
	style: TextStyle,
): number => {
	const word = wordAt(words, index);
	const source = getSource(word, names);
	const isTitled = hasTitle(words, index);
	if (!match && source === 'none' && word.sense !== 'unknown' && !word.capital && !isTitled) return NEVER;

	const length = match?.length ?? 1;
	const isHomograph = !!match && NAME_HOMOGRAPHS.has(word.key) && word.sense === 'unknown';
	const wordClass = isHomograph ? 'everyday' : getWordClass(words.slice(index, index + length));
	if (isTitled) {
		const canBeName = !!match || word.capital || (wordClass !== 'grammar' && !PERSON_VERBS.has(word.key));
		return canBeName ? ALWAYS : NEVER;
	}

	const isJoinedInitials = match?.how === 'exact' && names.chosen[match.part] !== word.key;
	if (length === 1 && isFiller(word) && !isJoinedInitials) return NEVER;
	if (style === 'label' && wordClass !== 'unknown' && !word.possessive) return NEVER;
	if (isInTradePhrase(words, index)) return NEVER;

	const prior = Math.max(PRIOR_SCORES[source][wordClass], match ? PRIOR_SCORES[match.how][wordClass] : NEVER);
	const isChosenName = match?.how === 'exact' || match?.how === 'plural';
	return prior === NEVER ? NEVER : prior + scoreContext(words, { index, length, isChosenName }, style);
};
