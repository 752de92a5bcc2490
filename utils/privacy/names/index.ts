import { DETERMINERS } from '../vocabulary/everyday';
import { NAME_HOMOGRAPHS } from '../vocabulary/givenNames';
import { cover, runsOn, wordAt, type Finding, type Word } from '../words';
import { matchChosenName, type PartMatch } from './chosen';
import { hasHonorific, hasLeadingInitial, type TextStyle } from './evidence';
import { continuesName, isLinked, startsNextName } from './neighbors';
import { scoreName } from './odds';
import { findFullNames, type SavedNames } from './saved';
import { isGivenName } from './shapes';

/** For each word of the text, the placeholder that replaces it, if any. */
type Labels = ('customer' | 'name' | null)[];
type Matches = readonly (PartMatch | null)[];

/**
 * The score that a word must exceed when the same person is named more clearly elsewhere in the text. In "Mrs. Wood,
 * wood 140" the second is lumber, but a word with no other meaning is a name everywhere.
 */
const getRepeatThreshold = ({ key, sense }: Word): number => {
	if (sense === 'everyday' || NAME_HOMOGRAPHS.has(key)) return 2;
	return sense === 'unknown' ? -Infinity : 1;
};

const isInOrder = (earlier?: PartMatch | null, later?: PartMatch | null): boolean =>
	!!earlier && !!later && earlier.part < later.part;

/** A job word that only resembles the name and continues as a job phrase: "seal the driveway" after Drew Sealy's "Drew". */
const startsJobPhrase = (words: readonly Word[], index: number, match?: PartMatch | null): boolean => {
	const [word, after] = [wordAt(words, index), wordAt(words, index + 1)];
	if (match?.how === 'exact' || match?.length !== 1 || word.sense !== 'job' || word.capital || word.possessive)
		return false;
	const continuesPhrase =
		runsOn(after) && (after.sense === 'job' || after.sense === 'number' || DETERMINERS.has(after.key));
	return continuesPhrase || match.how === 'distant';
};

/** Two inexact parts of the chosen name in a row confirm each other: "lee night" for Leigh Knight. */
const startsMisheardName = (words: readonly Word[], matches: Matches, index: number): boolean => {
	const match = matches[index];
	const nextIndex = index + (match?.length ?? 1);
	if (!isInOrder(match, matches[nextIndex]) || !isLinked(words, nextIndex)) return false;
	if (match?.how === 'distant' || matches[nextIndex]?.how === 'distant') return false;
	if (startsJobPhrase(words, nextIndex, matches[nextIndex])) return false;
	const senses = [index, nextIndex].map((wordIndex) => wordAt(words, wordIndex).sense);
	return !senses.includes('grammar') && senses.some((sense) => sense === 'unknown' || sense === 'everyday');
};

/** Labels the words that are names on their own evidence. */
const labelNames = (words: readonly Word[], matches: Matches, names: SavedNames, style: TextStyle): Labels => {
	const labels: Labels = words.map(() => null);
	const scores = matches.map((match, index) => scoreName(words, index, match, names, style));
	words.forEach(({ key }, index) => {
		if (!names.whole.has(key)) return;
		for (const parts of findFullNames(words, index, names, style === 'label')) {
			labels.fill(parts === names.chosen ? 'customer' : 'name', index, index + parts.length);
			scores.fill(Infinity, index, index + parts.length);
		}
	});

	const bestScores = new Map<string, number>();
	let bestChosenScore = 0;
	scores.forEach((score, index) => {
		if (score <= 0) return;
		const { key } = wordAt(words, index);
		bestScores.set(key, Math.max(score, bestScores.get(key) ?? 0));
		if (matches[index]) bestChosenScore = Math.max(score, bestChosenScore);
	});

	scores.forEach((score, index) => {
		const word = wordAt(words, index);
		const match = matches[index];
		if (labels[index] || (score === -Infinity && !match)) return;
		const bestScore = match && word.sense === 'everyday' ? bestChosenScore : (bestScores.get(word.key) ?? 0);
		const threshold = bestScore > Math.max(0, score) ? getRepeatThreshold(word) : 0;
		if (score > threshold || startsMisheardName(words, matches, index))
			labels.fill(match ? 'customer' : 'name', index, index + (match?.length ?? 1));
	});
	return labels;
};

/** Extends each name in `labels` over the ambiguous words before it: the Bill of "bill ostrandr". */
const extendNamesBackward = (words: readonly Word[], matches: Matches, labels: Labels): void => {
	for (let index = words.length - 2; index >= 0; index--) {
		const label = labels[index + 1];
		if (!label || labels[index] || !isLinked(words, index + 1)) continue;
		const nextMatch = matches[index + 1];
		const nextIsGivenName = nextMatch
			? nextMatch.part === 0
			: isGivenName(wordAt(words, index + 1).key) || !!labels[index + 2];
		if (isInOrder(matches[index], nextMatch) || startsNextName(words, index, nextIsGivenName)) labels[index] = label;
	}
};

/** Extends each name in `labels` over the ambiguous words after it: the surname of "keanu kahale". */
const extendNamesForward = (
	words: readonly Word[],
	matches: Matches,
	labels: Labels,
	names: SavedNames,
	style: TextStyle,
): void => {
	const lastPart = names.chosen.length - 1;
	let nameLength = 0;
	for (let index = 1; index < words.length; index++) {
		const label = labels[index - 1];
		nameLength = label ? nameLength + 1 : 0;
		if (!label || labels[index] || !isLinked(words, index)) continue;
		const isComplete = lastPart > 0 && matches[index - 1]?.part === lastPart;
		if (isInOrder(matches[index - 1], matches[index]) && !startsJobPhrase(words, index, matches[index]))
			labels.fill(label, index, index + (matches[index]?.length ?? 1));
		else if (!isComplete && continuesName(words, index, nameLength, style)) labels[index] = label;
	}
};

/** Every name of a person or business. The chosen customer's gets its own placeholder. */
export const findNames = (words: readonly Word[], names: SavedNames, style: TextStyle): Finding[] => {
	const matches = matchChosenName(words, names.chosen);
	const labels = labelNames(words, matches, names, style);
	extendNamesBackward(words, matches, labels);
	extendNamesForward(words, matches, labels, names, style);
	return labels.flatMap((kind, index) => {
		if (!kind) return [];
		const hasPrefix = hasHonorific(words, index) || hasLeadingInitial(words, index);
		const { start, end } = cover(kind, words, hasPrefix ? index - 1 : index, index + 1);
		return { kind, start, end: wordAt(words, index).possessive ? end - "'s".length : end };
	});
};
