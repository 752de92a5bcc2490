import { hasRole, isArticle, isBreak, isNaming, isNoun, isPlural, isPriceLike, roleTest } from '../terms';
import {
	CALENDAR_WORDS,
	MEASURED_QUANTITIES,
	NUMBERED_LOCATIONS,
	READING_VERBS,
	STREET_WORDS,
} from '../vocabulary/numberWords';
import { hasText, type FigureTest } from './context';

const MAX_LABEL_STEP = 15;

const precedesTime = roleTest('other', 'talk', 'particle', 'link', 'person', 'speaker');

/** "Built in 1978", "Tuesday at 9", "showed up at 10". */
export const isDateOrTime: FigureTest = ({ figure, beforeLast, last, next, after, precedesPlural }) => {
	if (precedesPlural && last?.role !== 'a') return false;
	const opensPhrase =
		(!last || isBreak(last)) &&
		(isNoun(next) || next?.role === 'neutral' || next?.text === ')') &&
		figure.value % 50 > 0;
	const isYear = /^(19[2-9]|20[0-3])\d$/.test(String(figure.value));
	if (isYear && (opensPhrase || hasText(last, 'in', 'from', 'since', 'a', 'built'))) return true;

	if (/^\d\d$/.test(figure.text) && hasText(last, 'in', 'from', 'since') && !isNaming(next)) return true;

	const fitsClock = figure.value <= 12 || (figure.asCents !== null && figure.value <= 1259);
	if (fitsClock && last?.text === 'at') {
		const isRoundTime = figure.asCents === null ? Number.isInteger(figure.value) : (figure.value % 100) % 15 === 0;
		const namesDay = after
			.slice(0, 3)
			.some(({ text }) => /^(night|morning|afternoon|evening|tomorrow|tonight|\w+day)$/.test(text));
		if (namesDay || (isRoundTime && precedesTime(beforeLast))) return true;
	}
	const cue = hasText(last, 'at', 'around') ? fitsClock && beforeLast : last;
	if (!cue || !CALENDAR_WORDS.has(cue.text)) return false;
	return cue.role !== 'place' || (figure.value <= 12 && !isNoun(next));
};

/** "45 Maple Street". */
export const isHouseNumber: FigureTest = ({ next, after }) =>
	isNoun(next) && after.slice(1, 3).some(({ text }) => STREET_WORDS.has(text));

/** "58STA090", "Moen 1225 cartridge", "K-3999", "unit 12". */
export const isModelNumber: FigureTest = ({ figure, beforeLast, last, next }) => {
	if ((last?.end === figure.start && isNoun(last)) || (next?.start === figure.end && isNoun(next))) return true;
	if (!last || !Number.isInteger(figure.value)) return false;
	const followsBrand =
		last.role === 'neutral' && !/new|fresh|misc|matching|assorted|annual|yearly|seasonal|routine/.test(last.text);
	if (followsBrand) return (next !== undefined && isNoun(next) && !isPlural(next)) || isPriceLike(next);
	if (NUMBERED_LOCATIONS.has(last.text)) return !isNaming(beforeLast) && !isArticle(beforeLast);
	return last.role === 'thing' && last.text.length === 1 && /^\d/.test(figure.text);
};

/** The later numbers of "units 3, 7 and 12". */
export const continuesLabelList: FigureTest = ({ figure, beforeLast, last, next }) =>
	beforeLast?.role === 'size' &&
	/^\d+$/.test(beforeLast.text + figure.text) &&
	(last?.role === 'and' || (last?.text === ',' && (next?.role === 'and' || next?.text === ','))) &&
	figure.text.length <= beforeLast.text.length + 1 &&
	figure.value > beforeLast.value &&
	figure.value < beforeLast.value + MAX_LABEL_STEP &&
	!isNaming(next);

/** "Seven pounds of 410", and the second number of "two 240 circuits". */
export const isRating: FigureTest = ({ figure, beforeLast, last, precedesPlural }) =>
	(last?.text === 'of' && beforeLast?.role === 'measure') ||
	(last?.role === 'neutral' && beforeLast?.role === 'count' && precedesPlural) ||
	(last?.role === 'count' && precedesPlural && (!isNoun(beforeLast) || figure.name !== undefined));

/** "3/4 PEX". */
export const isFractionalSize: FigureTest = ({ figure, phrase }) =>
	/\/|half|quarter|eighth/.test(figure.text) && (phrase.length > 0 || figure.value < 2);

/** "The 40", "three bedroom", "zero VOC". */
export const isVariant: FigureTest = ({ figure, last, next, precedesPlural }) => {
	if (precedesPlural) return false;
	if (figure.value === 0) return isNoun(next);
	if (isArticle(last) && last?.text !== 'another') return true;
	const opensName = figure.name !== undefined && figure.name !== last?.name;
	return next?.role === 'place' && (figure.value > 1 || opensName) && figure.value < 8;
};

/** "From 9 to 1". */
export const isClockRange: FigureTest = ({ figure, before, last, precedesPlural }) =>
	figure.value <= 12 &&
	!precedesPlural &&
	(last?.text === 'from' || (last?.text === 'to' && before[2]?.text === 'from'));

/** "It's 85 in the house", but not "it's 85 in parts". */
export const isTemperature: FigureTest = ({ beforeLast, last, next, after }) =>
	hasText(last, "it's", 'was') &&
	!isNoun(beforeLast) &&
	hasText(next, 'in', 'inside', 'outside', 'out', 'upstairs') &&
	!hasRole(after.slice(1, 2), 'thing', 'labor');

/** "Tested at 44", "pressure's 110". */
export const isGaugeReading: FigureTest = ({ before, beforeLast, last, precedesPlural }) => {
	if (precedesPlural || !beforeLast) return false;
	const isSetting = beforeLast.text === 'set' && before[2]?.role === 'link';
	if (last?.text === 'at' && (isSetting || READING_VERBS.has(beforeLast.text))) return true;
	return (last?.text === 'at' || last?.role === 'link') && MEASURED_QUANTITIES.has(beforeLast.text);
};
