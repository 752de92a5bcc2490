import { hasRole, isAttributivePrice, isBreak, isNaming, isNoun, isPlural, isPriceLike, roleTest } from '../terms';
import { COUNT_WORDS, HAVING_WORDS } from '../vocabulary/numberWords';
import { hasText, readNounPhrase, type FigureTest } from './context';

/** Next to a noun that it could price, a number this large is a price and not a count. */
const MIN_UNLIKELY_COUNT = 60;
export const MAX_SMALL_COUNT = 20;

const leadsPrice = roleTest('link', 'cost', 'hearsay', 'usually', 'lump', 'together');

/** True when the words before the figure could be what it prices. */
const couldBePrice: FigureTest = ({ figure, last, next }) => {
	const followsLocation = last?.role === 'place' && next?.name !== undefined && figure.value < MAX_SMALL_COUNT;
	return (
		(isNoun(last) && !followsLocation) || last?.role === 'action' || leadsPrice(last) || hasText(last, 'at', '@', 'for')
	);
};

/** "Two 240 circuits", "two forty dollar filters". */
export const countsRatedGoods: FigureTest = ({ figure, last, next, after }) => {
	if (isAttributivePrice(next, after[1])) return true;
	if (next?.role !== 'bare' || next.value <= figure.value || (isNoun(last) && !next.name)) return false;
	return readNounPhrase(after.slice(1)).some(isPlural);
};

/** "2 cats", "the other 4", "patched five times". */
export const countsSmallTalk: FigureTest = ({ beforeLast, last, next }) => {
	if (last?.text === 'other' && !isNoun(next)) return true;
	if (next?.text === 'times')
		return [last, beforeLast].some((term) => term && hasRole([term], 'talk', 'fault', 'link'));
	return (next?.role === 'talk' || next?.role === 'person') && isPlural(next) && !isNoun(last) && !leadsPrice(last);
};

/** `x2`, `qty 2`, "4 times", "two dozen". */
export const isMarkedCount: FigureTest = ({ figure, last, next }) =>
	figure.text.endsWith('dozen') || COUNT_WORDS.has(last?.text ?? '') || hasText(next, 'x', 'times');

/** "3 for $30", "three of those", "two more". */
export const isPartitiveCount: FigureTest = ({ figure, next, after, precedesPlural }) =>
	next?.text === 'of' ||
	(next?.role === 'more' && (precedesPlural || figure.value < MAX_SMALL_COUNT / 2)) ||
	(next?.text === 'for' && isPriceLike(after[1]) && !isNoun(after[2]));

/** With no pause to go by, "tailpiece nine supply line" holds a price, and "tailpiece nine supply lines" a count. */
export const countsNextNoun: FigureTest = (context) => {
	const { figure, before, beforeLast, last, after, phrase, precedesPlural } = context;
	if (phrase.every(({ role }) => role === 'more') || !Number.isInteger(figure.value)) return false;
	if (figure.value === 1) return true;
	if (!couldBePrice(context)) return precedesPlural || figure.value < MIN_UNLIKELY_COUNT;

	const isNounSubject = hasText(after[phrase.length], 'are', 'were', 'come to', 'came to', 'run');
	const followsLocation = last?.role === 'place' && beforeLast?.role === 'the' && before[2]?.role === 'preposition';
	const pricesPreviousNoun =
		(isNoun(last) || isNoun(beforeLast)) && (isNounSubject || (figure.value >= MIN_UNLIKELY_COUNT && !followsLocation));
	return precedesPlural && figure.asCents === null && !pricesPreviousNoun;
};

/** "There's six", "5 need replacing", "two in the kitchen", `9 @ 2.50`. */
export const countsImpliedNoun: FigureTest = (context) => {
	const { figure, last, next, after } = context;
	const isHad = HAVING_WORDS.has(last?.text ?? '') && (figure.value < MIN_UNLIKELY_COUNT || isNoun(next));
	if (figure.value === 1 || isHad || next?.text === '@') return true;
	if (hasText(next, 'are', 'were', 'need', 'have') && !couldBePrice(context)) return true;
	const isLocated =
		next?.role === 'preposition' && !hasText(next, 'for', 'to', 'with') && figure.value <= MAX_SMALL_COUNT;
	return isLocated && (!last || isBreak(last) || after[1]?.role === 'price' || next.text === 'at');
};

/** "10 ea outlets", as on a supplier's order. */
export const isOrderCount: FigureTest = ({ last, next, after }) =>
	(!last || last.role === 'stop') && next?.text === 'ea' && isNaming(after[1]);

/** "Rekey the other three". */
export const countsRemainder: FigureTest = ({ last, before }) =>
	last?.text === 'other' && hasRole(before.slice(2), 'action', 'want');
