import { DETERMINERS, THING_LEADS, VERB_LEADS } from '../vocabulary/everyday';
import {
	HOUSEHOLD_WORDS,
	INTRODUCTIONS,
	PERSON_VERBS,
	ROLES,
	TITLES,
	WEAK_LEADS,
	WEAK_VERBS,
} from '../vocabulary/people';
import { endsPhrase, isServiceCall, runsOn, wordAt, type Word } from '../words';

/** `prose` gives every name a capital, `loose` text may not, and a price book `label` may give one to any word. */
export type TextStyle = 'prose' | 'loose' | 'label';

interface Setting {
	word: Word;
	/** The words on either side, or the edge of the text where a sign parts them. */
	before: Word;
	after: Word;
	style: TextStyle;
	opensText: boolean;
	introduced: boolean;
	/** What comes next, past a comma or an "is": the price in "Glass is $140". */
	predicate: Word;
}

const isWork = ({ sense }: Word): boolean => sense === 'job' || sense === 'measure' || sense === 'brand';

const isStrange = ({ sense, key }: Word): boolean => sense === 'unknown' && key.length > 3;

const hasTellingCapital = ({ word, after, style, opensText, introduced }: Setting): boolean =>
	word.capital &&
	style !== 'label' &&
	!['brand', 'calendar'].includes(word.sense) &&
	(introduced || !(opensText || /[.!?\n]/.test(word.gap) || (after.capital && isWork(after))));

/** Each sign that holds adds its weight: above zero for a person, below for a thing. */
const SIGNS: readonly [weight: number, holds: (setting: Setting) => boolean][] = [
	[5, ({ after }) => PERSON_VERBS.has(after.key)],
	[4, ({ after }) => HOUSEHOLD_WORDS.has(after.key)],
	[3, ({ introduced }) => introduced],
	[3, hasTellingCapital],
	[3, ({ word }) => word.possessive && word.sense !== 'brand'],
	[
		2,
		({ word, before, after }) =>
			word.sense === 'unknown'
				? isStrange(before) || isStrange(after)
				: word.capital && after.capital && isStrange(after),
	],
	[1, ({ opensText, style }) => opensText && style !== 'label'],
	[1, ({ before }) => WEAK_LEADS.has(before.key)],
	[-2, ({ word, before }) => ['brand', 'calendar'].includes(word.sense) && THING_LEADS.has(before.key)],
	[2, ({ after }) => WEAK_VERBS.has(after.key)],
	[-1, ({ predicate }) => predicate.sense === 'number'],
	[-1, ({ predicate }) => predicate.gap.endsWith('$')],
	[-2, ({ after, predicate }) => after.key === 'is' && isWork(predicate)],
	[-2, ({ word, style }) => style === 'prose' && !word.capital],
	[-2, ({ word, after }) => !word.possessive && (isWork(after) || DETERMINERS.has(after.key))],
	[-2, ({ before }) => isWork(before) || before.sense === 'number'],
	[-4, ({ before }) => DETERMINERS.has(before.key) || VERB_LEADS.has(before.key)],
];

/** A title may end in a point that ends no sentence. */
const followsOne = (words: readonly Word[], index: number, titles: ReadonlySet<string>): boolean => {
	const { key } = wordAt(words, index - 1);
	return titles.has(key) && (key.length <= 4 ? /^[.,:]? *$/ : /^[,:]? +$/).test(wordAt(words, index).gap);
};

export const hasTitle = (words: readonly Word[], index: number): boolean =>
	followsOne(words, index, TITLES) && !wordAt(words, index).gap.startsWith(',');

/** How much the words around this one speak for its being a person's name. */
export const weighSetting = (words: readonly Word[], index: number, style: TextStyle): number => {
	const word = wordAt(words, index);

	const isAfterLead =
		/^:? $/.test(word.gap) && endsPhrase(words, index - 1, INTRODUCTIONS) && !isServiceCall(words, index - 1);
	const setting: Setting = {
		word,
		before: wordAt(words, runsOn(word) ? index - 1 : -1),
		after: wordAt(words, runsOn(wordAt(words, index + 1)) ? index + 1 : -1),
		style,
		opensText: index === 0,
		predicate: wordAt(words, /^(?:is|was)$/.test(wordAt(words, index + 1).key) ? index + 2 : index + 1),
		introduced: isAfterLead || followsOne(words, index, ROLES),
	};
	return SIGNS.reduce((sum, [weight, holds]) => (holds(setting) ? sum + weight : sum), 0);
};
