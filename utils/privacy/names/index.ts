import { NAME_FILLERS, PERSON_VERBS } from '../vocabulary/people';
import { cover, isInTradePhrase, runsOn, wordAt, type Finding, type Word } from '../words';
import { matchChosen, type PartMatch } from './chosen';
import { hasTitle, type TextStyle } from './evidence';
import { isGivenName, isName } from './odds';
import { wholeNamesAt, type SavedNames } from './saved';

type Owner = 'customer' | 'name';

const isInitial = ({ key, sense }: Word): boolean => /^[a-z]$/.test(key) && sense !== 'grammar';

/** Whether the word at `index` could be one name with the word before: "Dana Lee", "D. Lee", but not "Dana's Lee". */
const isLinked = (words: readonly Word[], index: number): boolean => {
	const [before, word] = [wordAt(words, index - 1), wordAt(words, index)];
	if (before.possessive || [index - 1, index].some((at) => isInTradePhrase(words, at))) return false;
	return runsOn(word) || (before.key.length === 1 && /^\. ?$/.test(word.gap) && word.sense !== 'job');
};

const isInOrder = (earlier?: PartMatch | null, later?: PartMatch | null): boolean =>
	!!earlier && !!later && earlier.part < later.part;

/** Whether a word that is nobody's saved name reads as the surname of the name before it. */
const isSurname = (words: readonly Word[], index: number, style: TextStyle, isKnown: boolean): boolean => {
	const [before, word, after] = [wordAt(words, index - 1), wordAt(words, index), wordAt(words, index + 1)];
	if (['grammar', 'number', 'calendar'].includes(word.sense) || PERSON_VERBS.has(word.key)) return false;
	if (word.possessive || (runsOn(after) && PERSON_VERBS.has(after.key) && word.sense !== 'everyday')) return true;
	if (isInitial(word)) return after.gap !== '' && !/^[-/]/.test(after.gap);
	const expectsOne = isGivenName(before.key) || NAME_FILLERS.has(before.key) || isInitial(before) || word.gap === '-';
	if (word.sense === 'unknown') return word.capital || (expectsOne && !isKnown);
	const isHeading = style === 'label' || (after.capital && runsOn(after) && after.sense === 'job');
	return word.capital && !isHeading && (expectsOne || style === 'prose') && (word.sense !== 'brand' || !isKnown);
};

/** Every person's or business's name. The chosen customer's is told apart from the rest. */
export const findNames = (words: readonly Word[], names: SavedNames, style: TextStyle): Finding[] => {
	const matches = matchChosen(words, names.chosen);
	const owners = words.map((): Owner | null => null);

	for (const [index, match] of matches.entries()) {
		for (const parts of wholeNamesAt(words, index, names, style === 'label'))
			owners.fill(parts === names.chosen ? 'customer' : 'name', index, index + parts.length);
		if (!owners[index] && isName(words, index, match, names, style))
			owners.fill(match ? 'customer' : 'name', index, index + (match?.length ?? 1));
	}

	// A word that is surely a name vouches for its doubtful neighbors: the Bill of "bill ostrandr".
	for (let at = words.length - 2; at >= 0; at--) {
		if (!owners[at + 1] || !isLinked(words, at + 1)) continue;
		const word = wordAt(words, at);
		const isFirstName = word.sense === 'unknown' && !matches[at + 1] && !isGivenName(wordAt(words, at + 1).key);
		const isPrefix = ['mc', 'mac', 'o'].includes(word.key) || (isInitial(word) && word.gap !== '');
		if (isInOrder(matches[at], matches[at + 1]) || isPrefix || isFirstName) owners[at] ??= owners[at + 1] ?? null;
	}
	for (let at = 1; at < words.length; at++) {
		const owner = owners[at - 1];
		if (!owner || owners[at] || !isLinked(words, at)) continue;
		const isComplete = names.chosen.length > 1 && matches[at - 1]?.part === names.chosen.length - 1;
		if (isInOrder(matches[at - 1], matches[at])) owners.fill(owner, at, at + (matches[at]?.length ?? 1));
		else if (!isComplete && isSurname(words, at, style, owner === 'customer')) owners[at] = owner;
	}

	return owners.flatMap((owner, index) => {
		if (!owner) return [];
		const { start, end } = cover(owner, words, hasTitle(words, index) ? index - 1 : index, index + 1);
		return { kind: owner, start, end: wordAt(words, index).possessive ? end - "'s".length : end };
	});
};
