import { WHOLE_THINGS } from '../lexicon';
import {
	hasRole,
	isAmount,
	isArticle,
	isModifier,
	isNoun,
	isPlural,
	type Figure,
	type FigureRole,
	type Term,
} from '../terms';
import { EACH } from '../units';
import { DIMENSION_WORDS } from '../vocabulary/numberWords';
import { createFigureContext, hasText, readNounPhrase, type FigureContext, type FigureTest } from './context';
import {
	countsImpliedNoun,
	countsNextNoun,
	countsRatedGoods,
	countsRemainder,
	countsSmallTalk,
	isMarkedCount,
	isOrderCount,
	isPartitiveCount,
	MAX_SMALL_COUNT,
} from './counts';
import { isDeduction, isDownPayment } from './deductions';
import {
	continuesLabelList,
	isClockRange,
	isDateOrTime,
	isFractionalSize,
	isGaugeReading,
	isHouseNumber,
	isModelNumber,
	isRating,
	isTemperature,
	isVariant,
} from './labels';

/** "12 each", `32 x 6.50`. */
const isUnitPrice: FigureTest = ({ figure, beforeLast, last, next }) =>
	next?.role === 'each' || (last?.text === 'x' && (isAmount(beforeLast) || /\.\d\d$/.test(figure.text)));

/** "It's 850 for labor". */
const isStatedPrice: FigureTest = ({ figure, last, next }) =>
	last?.role === 'link' && hasText(next, 'for', 'to') && figure.value > MAX_SMALL_COUNT;

/** "For all three", "set to 72". */
const isReference: FigureTest = ({ before, beforeLast, last }) =>
	last?.text === 'for all' ||
	(last?.text === 'to' && hasText(beforeLast, 'set', 'up', 'down') && !before[2]?.name?.complete);

/** "For 40", "600 flat". */
const isMarkedPrice: FigureTest = ({ last, next }) =>
	next?.role === 'lump' || next?.role === 'together' || hasText(last, 'at', '@', 'for');

/** The first test that passes gives a number with no unit or currency its role. */
const BARE_FIGURE_RULES: readonly [FigureTest, FigureRole][] = [
	[isDeduction, 'other'],
	[isDownPayment, 'other'],
	[isRating, 'size'],
	[countsRatedGoods, 'count'],
	[isOrderCount, 'count'],
	[isUnitPrice, 'price'],
	[countsRemainder, 'count'],
	[countsSmallTalk, 'other'],
	[isStatedPrice, 'price'],
	[isMarkedCount, 'count'],
	[isModelNumber, 'size'],
	[continuesLabelList, 'size'],
	[isHouseNumber, 'other'],
	[isDateOrTime, 'other'],
	[isClockRange, 'other'],
	[isTemperature, 'other'],
	[isGaugeReading, 'other'],
	[isPartitiveCount, 'count'],
	[isFractionalSize, 'size'],
	[isVariant, 'size'],
	[countsNextNoun, 'count'],
	[isReference, 'other'],
	[countsImpliedNoun, 'count'],
	[isMarkedPrice, 'price'],
];

const getImpliedUnit = (test: FigureTest | undefined, { next, phrase }: FigureContext): string | null => {
	if (test === isUnitPrice) return EACH;
	if (test === isVariant) return next?.role === 'place' ? next.key : null;
	if (test !== countsNextNoun && test !== isPartitiveCount) return null;
	return phrase.findLast((term) => !isModifier(term) && term.role !== 'particle')?.key ?? null;
};

const classifyPrice = (context: FigureContext): Figure => {
	const { figure, last, next } = context;
	if (next?.role === 'each' || hasText(next, 'times', 'x') || last?.text === 'x')
		return { ...figure, unit: figure.unit ?? EACH };
	return hasText(next, 'off', 'down') || isDeduction(context) ? { ...figure, role: 'other' } : figure;
};

const precedesDimension: FigureTest = ({ next }) => next !== undefined && !next.name && DIMENSION_WORDS.has(next.text);

/** "Two hours ago", "I'll be there in 30 minutes", "they're 40 minutes out". */
const isElapsedTime: FigureTest = (context) => {
	const { beforeLast, last, next } = context;
	if (
		precedesDimension(context) ||
		(last?.role === 'link' && hasText(next, 'out', 'from', 'north', 'south', 'east', 'west'))
	)
		return true;
	const followsRemark = beforeLast !== undefined && hasRole([beforeLast], 'link', 'talk', 'place');
	return followsRemark && hasText(last, 'in', 'within', 'every') && !isNoun(next) && next?.text !== 'of';
};

/** "I counted it twice", "both the furnace and the AC", "the belt and the pulley both". */
const countsNothing: FigureTest = ({ figure, beforeLast, last, next, after }) => {
	if (figure.text === 'twice') return ![last, beforeLast].some((term) => term?.name ?? term?.role === 'action');
	if (figure.text !== 'both') return false;
	if (next?.role === 'the') return !readNounPhrase(after.slice(1)).some(isPlural);
	return last?.role === 'thing' && !isPlural(last) && next?.text !== 'of' && !readNounPhrase(after).some(isPlural);
};

/** "A 50 gallon heater" and "18 feet tall" are sizes, "35 feet from the panel" is a distance, and "8 ft of pipe" is an amount. */
const classifyMeasure = (context: FigureContext): FigureRole => {
	const { figure, last, next } = context;
	if (next?.text === 'from' && !isNoun(last)) return 'other';
	// "9 foot ceilings".
	if (figure.text.endsWith('foot') && next && isNoun(next) && isPlural(next) && next.name?.unit !== figure.unit)
		return 'size';
	const isCapacity = figure.text.endsWith('ton') && WHOLE_THINGS.has(context.phrase.at(-1)?.key ?? '') && !isNoun(last);
	if (isCapacity) return 'size';
	const followsDeterminer = (isArticle(last) && last?.text !== 'another') || last?.role === 'count';
	return precedesDimension(context) || (followsDeterminer && !isPlural(figure) && next?.text !== 'of')
		? 'size'
		: 'measure';
};

/** Returns `figure` with the role that it has between `before`, nearest first, and `after`. */
export const classifyFigure = (figure: Figure, before: readonly Term[], after: readonly Term[]): Figure => {
	const context = createFigureContext(figure, before, after);
	switch (figure.role) {
		case 'bare': {
			const [test, role = 'bare'] = BARE_FIGURE_RULES.find(([passes]) => passes(context)) ?? [];
			return { ...figure, role, unit: getImpliedUnit(test, context) };
		}
		case 'price':
			return classifyPrice(context);
		case 'measure':
			return { ...figure, role: classifyMeasure(context) };
		case 'duration':
			return isElapsedTime(context) ? { ...figure, role: 'other' } : figure;
		case 'count':
			return countsNothing(context) ? { ...figure, role: 'other' } : figure;
		default:
			return figure;
	}
};
