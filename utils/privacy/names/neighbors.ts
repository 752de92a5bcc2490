import { NAME_FILLERS, PERSON_VERBS, SURNAME_PREFIXES } from '../vocabulary/people';
import { isInTradePhrase, runsOn, wordAt, type Word } from '../words';
import { hasTitle, type TextStyle } from './evidence';
import { hasNameShape, isCommonSurname, isGivenName, isInitial } from './shapes';

/** Whether the word at `index` could be one name with the word before: "Dana Lee", "D. Lee", but not "Dana's Lee". */
export const isLinked = (words: readonly Word[], index: number): boolean => {
	const [before, word] = [wordAt(words, index - 1), wordAt(words, index)];
	if (before.possessive || [index - 1, index].some((at) => isInTradePhrase(words, at))) return false;
	return runsOn(word) || (before.key.length === 1 && /^\. ?$/.test(word.gap) && word.sense !== 'job');
};

/** Whether the word at `index` is the given name, initial or prefix of the name that follows it. */
export const startsNextName = (words: readonly Word[], index: number, nextIsGivenName: boolean): boolean => {
	const word = wordAt(words, index);
	if (SURNAME_PREFIXES.has(word.key) || isInitial(word)) return true;
	if (nextIsGivenName) return false;
	if (isGivenName(word.key)) return word.capital || word.sense !== 'grammar';
	return hasNameShape(word) || (word.sense === 'unknown' && word.capital);
};

/** Whether the word at `index` is the surname of the name before it, which has `nameLength` words so far. */
export const continuesName = (words: readonly Word[], index: number, nameLength: number, style: TextStyle): boolean => {
	const [before, word, after] = [wordAt(words, index - 1), wordAt(words, index), wordAt(words, index + 1)];
	if (['grammar', 'number', 'calendar'].includes(word.sense) || PERSON_VERBS.has(word.key)) return false;
	if (word.possessive || (runsOn(after) && PERSON_VERBS.has(after.key) && word.sense !== 'everyday')) return true;
	if (isInitial(word)) return after.gap !== '' && !/^[-/]/.test(after.gap);

	const expectsSurname =
		isGivenName(before.key) || NAME_FILLERS.has(before.key) || isInitial(before) || word.gap === '-';
	if (word.sense === 'unknown') {
		if (word.capital || isCommonSurname(word) || NAME_FILLERS.has(word.key)) return true;
		const mayBeGivenName = nameLength === 1 && !hasTitle(words, index - 1) && !isCommonSurname(before);
		return !before.capital && hasNameShape(word) && (expectsSurname || mayBeGivenName);
	}
	const describesWork = runsOn(after) && after.sense === 'job';
	if (!word.capital)
		return !before.capital && expectsSurname && isCommonSurname(word) && (word.sense === 'everyday' || !describesWork);
	const isHeading = style === 'label' || (after.capital && describesWork);
	return !isHeading && (expectsSurname || style === 'prose') && !(word.sense === 'brand' && describesWork);
};
