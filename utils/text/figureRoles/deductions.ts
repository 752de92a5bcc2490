import { isBreak, isNoun, isPlural, type Term } from '../terms';
import { hasText, readNounPhrase, type FigureTest } from './context';
import { MAX_SMALL_COUNT } from './counts';

export const DEDUCTION_VERBS = ['subtract', 'deduct', 'credit', 'knock', 'knock off'];

const endsClause = (term: Term | undefined): boolean => term === undefined || isBreak(term);

/** "Give her 50 off", but not the count in "2 off valves" or the price in "faucet 140 off the truck". */
const precedesOff: FigureTest = ({ figure, last, next, after }) => {
	if (!hasText(next, 'off', 'off of')) return false;
	const goods = readNounPhrase(after.slice(1));
	const agreesWithGoods = figure.value === 1 ? goods.length > 0 : goods.some(isPlural);
	const isCount = figure.role === 'bare' && figure.value <= MAX_SMALL_COUNT && agreesWithGoods;
	return !isCount && (!isNoun(last) || endsClause(after[1]));
};

/** "Take off 20", "credit her 30", "less 15", but not "take off 2 doors". */
const followsDeduction: FigureTest = ({ beforeLast, last, phrase }) => {
	const verb = hasText(last, 'her', 'him', 'them', 'of') ? beforeLast : last;
	const followsTakeOff = hasText(beforeLast, 'take', 'took', 'taking') && hasText(last, 'off');
	return phrase.length === 0 && (followsTakeOff || hasText(verb, ...DEDUCTION_VERBS, 'less', 'minus'));
};

/** An amount that comes off the bill. */
export const isDeduction: FigureTest = (context) =>
	precedesOff(context) || followsDeduction(context) || (hasText(context.next, 'credit') && !isNoun(context.after[1]));

/** "200 down". */
export const isDownPayment: FigureTest = ({ next, after }) => hasText(next, 'down') && endsClause(after[1]);
