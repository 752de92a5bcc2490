import { DEGREE_WORDS, DETERMINERS, MONTHS, THING_LEADS, VERB_LEADS } from '../vocabulary/everyday';
import {
	AMBIGUOUS_TITLES,
	HOUSEHOLD_WORDS,
	INTRODUCTIONS,
	PERSON_VERBS,
	PREMISES_WORDS,
	ROLES,
	TITLES,
	WEAK_LEADS,
	WEAK_VERBS,
} from '../vocabulary/people';
import { endsPhrase, isInTradePhrase, isServiceCall, runsOn, wordAt, type Word } from '../words';
import { hasNameShape, isCommonSurname, isGivenName, isInitial } from './shapes';

/** `prose` capitalizes every name, `loose` text may not, and a price book `label` may capitalize any word. */
export type TextStyle = 'prose' | 'loose' | 'label';

/** A possible name: `length` words from `index`. */
interface Candidate {
	index: number;
	length: number;
	/** The words are a part of the chosen customer's name, or its plural. */
	isChosenName: boolean;
}

interface Context {
	word: Word;
	/** The adjacent words, or the edge sentinel where punctuation intervenes. */
	before: Word;
	after: Word;
	/** The next word, skipping a comma or an "is": the price in "Glass is $140". */
	predicate: Word;
	style: TextStyle;
	isChosenName: boolean;
	isFirstWord: boolean;
	isPossessive: boolean;
	isIntroduced: boolean;
	followsInitial: boolean;
	/** The previous word marks a product name: "a Kohler", "Benjamin Moore Regal". */
	isProductName: boolean;
}

const isWork = ({ sense }: Word): boolean => sense === 'job' || sense === 'measure' || sense === 'brand';

const precedesHousehold = ({ after }: Context): boolean =>
	HOUSEHOLD_WORDS.has(after.key) || PREMISES_WORDS.has(after.key);

/** A capital letter that no sentence start, heading, date or brand accounts for. */
const hasUnexplainedCapital = (context: Context): boolean => {
	const { word, after, style, isChosenName, isFirstWord, isIntroduced, isProductName } = context;
	if (!word.capital || style === 'label' || isProductName) return false;
	if ((word.sense === 'brand' || word.sense === 'calendar') && (!isChosenName || isWork(after))) return false;
	return isIntroduced || !(isFirstWord || /[.!?\n]/.test(word.gap) || (after.capital && isWork(after)));
};

const hasNameLikeNeighbor = ({ word, before, after }: Context): boolean => {
	const isNameLike = (neighbor: Word): boolean => hasNameShape(neighbor) && neighbor.capital === word.capital;
	return word.sense === 'unknown' ? isNameLike(before) || isNameLike(after) : word.capital && isNameLike(after);
};

/** Tells "Rose's fence" from the contractions in "the gate's only 36 inches" and "dryer's running". */
const ownsNextWord = ({ word, after, isPossessive, isChosenName }: Context): boolean =>
	isPossessive &&
	(word.sense !== 'brand' || isChosenName) &&
	(after.key === '' || (after.sense !== 'grammar' && !/(?:ing|ed|ly)$/.test(after.key)));

const isDateOrStore = ({ word, before, isChosenName }: Context): boolean =>
	THING_LEADS.has(before.key) &&
	(word.sense === 'brand' ? !isChosenName : !word.possessive && (word.sense === 'calendar' || MONTHS.has(word.key)));

/** A number counts a plural or a noun phrase. In "fan install 150 brown" it ends the previous clause. */
const isCounted = ({ word, before, after }: Context): boolean =>
	before.sense === 'number' && (isWork(after) || word.key.endsWith('s') || word.sense === 'measure');

/** A clause that starts like "Skip the trip charge". */
const isImperative = ({ word, before, after, isPossessive }: Context): boolean =>
	before.key === '' && after.key === 'the' && word.sense !== 'unknown' && !isPossessive;

/** "The Hendersons" and "the Brown house" are the exceptions. */
const followsDeterminer = (context: Context): boolean => {
	const { word, before, isChosenName } = context;
	const isFamily =
		before.key === 'the' && word.key.endsWith('s') && (isChosenName ? !isWork(word) : word.sense === 'unknown');
	return DETERMINERS.has(before.key) && !before.possessive && !isFamily && !precedesHousehold(context);
};

/** Each feature that applies adds its weight: positive for a person, negative for a thing. */
const FEATURES: readonly [weight: number, applies: (context: Context) => boolean][] = [
	[6, ({ followsInitial }) => followsInitial],
	[5, ({ after }) => PERSON_VERBS.has(after.key)],
	[4, ({ after }) => HOUSEHOLD_WORDS.has(after.key)],
	[3, ({ isIntroduced }) => isIntroduced],
	[3, hasUnexplainedCapital],
	[3, (context) => context.isChosenName && !context.before.possessive && hasUnexplainedCapital(context)],
	[
		4,
		({ word, after }) => isGivenName(word.key) && (hasNameShape(after) || (isCommonSurname(after) && !isWork(after))),
	],
	[2, ownsNextWord],
	[2, hasNameLikeNeighbor],
	[2, ({ after }) => PREMISES_WORDS.has(after.key) || WEAK_VERBS.has(after.key)],
	[1, ({ word, isPossessive }) => isPossessive && word.sense !== 'brand'],
	[1, ({ isFirstWord, style }) => isFirstWord && style !== 'label'],
	[1, ({ before }) => WEAK_LEADS.has(before.key)],
	[-1, ({ predicate }) => predicate.sense === 'number'],
	[-1, ({ predicate }) => predicate.gap.endsWith('$')],
	[-1, ({ word, after }) => word.sense === 'job' && after.sense === 'unknown' && !after.capital],
	[-2, ({ after, predicate }) => after.key === 'is' && isWork(predicate)],
	[-2, ({ word, style }) => style === 'prose' && !word.capital],
	[-2, (context) => !context.isPossessive && isWork(context.after) && !precedesHousehold(context)],
	[-2, ({ after, isPossessive }) => !isPossessive && DETERMINERS.has(after.key)],
	[-2, isImperative],
	[-2, ({ before }) => isWork(before)],
	[-2, isCounted],
	[-3, ({ before, isIntroduced }) => before.possessive && before.sense !== 'grammar' && !isIntroduced],
	[-4, followsDeterminer],
	[-4, ({ before }) => !before.possessive && (VERB_LEADS.has(before.key) || DEGREE_WORDS.has(before.key))],
	[-8, isDateOrStore],
];

/** A title may end in a point that ends no sentence. */
const followsOne = (words: readonly Word[], index: number, titles: ReadonlySet<string>): boolean => {
	const { key } = wordAt(words, index - 1);
	return titles.has(key) && (key.length <= 4 ? /^[.,:]? *$/ : /^[,:]? +$/).test(wordAt(words, index).gap);
};

export const hasTitle = (words: readonly Word[], index: number): boolean =>
	followsOne(words, index, TITLES) && !wordAt(words, index).gap.startsWith(',');

/** A title, or a word that is one only before a name: "Dr", "Miss". */
export const hasHonorific = (words: readonly Word[], index: number): boolean =>
	hasTitle(words, index) || followsOne(words, index, AMBIGUOUS_TITLES);

/** The word at `index` is the surname in "V. Hall". */
export const hasLeadingInitial = (words: readonly Word[], index: number): boolean => {
	const { capital, gap } = wordAt(words, index);
	return capital && /^\. ?$/.test(gap) && isInitial(wordAt(words, index - 1));
};

/** "estimate for X", "her husband X", "the tenant is X". */
const hasIntroduction = (words: readonly Word[], index: number): boolean => {
	if (followsOne(words, index, ROLES)) return !wordAt(words, index - 1).possessive;
	if (!/^:? $/.test(wordAt(words, index).gap)) return false;
	if (wordAt(words, index - 1).key === 'is' && ROLES.has(wordAt(words, index - 2).key)) return true;
	return endsPhrase(words, index - 1, INTRODUCTIONS) && !isServiceCall(words, index - 1);
};

/** The summed evidence, from the surrounding words, that `candidate` is a person's name. */
export const scoreContext = (words: readonly Word[], candidate: Candidate, style: TextStyle): number => {
	const { index, length, isChosenName } = candidate;
	const word = wordAt(words, index);
	const nextIndex = index + length;
	const nextWord = wordAt(words, nextIndex);
	const before = wordAt(words, runsOn(word) ? index - 1 : -1);
	const context: Context = {
		word,
		before,
		after: wordAt(words, runsOn(nextWord) ? nextIndex : -1),
		predicate: /^(?:is|was|are)$/.test(nextWord.key) ? wordAt(words, nextIndex + 1) : nextWord,
		style,
		isChosenName,
		isFirstWord: index === 0,
		isPossessive: wordAt(words, nextIndex - 1).possessive,
		isIntroduced: hasIntroduction(words, index),
		followsInitial: hasLeadingInitial(words, index),
		isProductName:
			/^(?:a|an|new)$/.test(before.key) ||
			(before.capital && (before.sense === 'brand' || isInTradePhrase(words, index - 1))),
	};
	return FEATURES.reduce((sum, [weight, applies]) => (applies(context) ? sum + weight : sum), 0);
};
