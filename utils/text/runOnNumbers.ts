import { WHOLE_THINGS } from './lexicon';
import { hasRole, isFigure, isNaming, isNoun, isPlural, type Figure, type Term } from './terms';

/** The last word of a spelled number and any unit after it, with the "and" before it. */
const TAIL =
	/ (?:and )?((?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|twenty)(?: [a-z]+s)?)$/;
const MAX_TAIL_VALUE = 20;
/** After goods or a fee, "fifty two hours" is a price of 50 and two hours. */
const MAX_LIKELY_HOURS = 40;
const NOUN_PHRASE_LENGTH = 5;

/** The value of the count that may end `figure`. Prices that end in 5 or 9 are too common to split. */
const getTailValue = ({ role, value, asCents, text }: Figure): number | null => {
	if (role === 'duration') return value > MAX_TAIL_VALUE && value < 100 ? value % 10 || null : null;
	if (asCents !== null) return value % 100 > MAX_TAIL_VALUE && ![0, 5, 9].includes(value % 10) ? value % 10 : null;
	const tailValue = value % 100;
	return /hundred|thousand/.test(text) && tailValue > 0 && tailValue <= MAX_TAIL_VALUE ? tailValue : null;
};

/** True when the end of `figure` counts the goods in `following`. */
const countsFollowingGoods = (figure: Figure, tailValue: number, following: readonly Term[]): boolean => {
	if (figure.role === 'duration') return true;
	if (figure.role === 'measure') return following[0]?.text === 'of' && !figure.unit?.endsWith('ft');
	const end = following.findIndex((term, index) => !isNaming(term) || following.slice(0, index).some(isPlural));
	const phrase = end < 0 ? following : following.slice(0, end);
	const isSubject = following[phrase.length]?.role === 'link';
	return figure.role === 'bare' && !isSubject && (tailValue === 1 ? phrase.length > 0 : phrase.some(isPlural));
};

/** True when the words before `duration` need a price more than they need that many hours. */
const followsGoods = (duration: Figure, preceding: readonly Term[]): boolean => {
	if (duration.value > MAX_LIKELY_HOURS) return hasRole(preceding.slice(-2), 'thing');
	const last = preceding.at(-1);
	return (
		last?.role === 'thing' &&
		!isPlural(last) &&
		!WHOLE_THINGS.has(last.key) &&
		!hasRole(preceding, 'action', 'the') &&
		!last.text.endsWith('ing')
	);
};

/** Splits a spoken price from the count that follows it: "three hundred and two wax rings", "five fifty four columns". */
export const splitRunOnNumbers = (terms: readonly Term[]): Term[] =>
	terms.flatMap((term, index) => {
		if (!isFigure(term) || !Number.isInteger(term.value)) return term;
		const tailValue = getTailValue(term);
		const [tail, tailText] = (tailValue && TAIL.exec(term.text)) || [];
		if (!tail || !tailText || tailValue === null) return term;

		const previous = terms[terms[index - 1]?.role === 'filler' ? index - 2 : index - 1];
		const canBePrice =
			previous?.role === 'link' ||
			/^(for|at|charge)$/.test(previous?.text ?? '') ||
			(isNoun(previous) && (term.asCents !== null || term.value > 200 || term.role === 'duration'));
		const isLaborTime = term.role === 'duration' && !followsGoods(term, terms.slice(Math.max(0, index - 4), index));
		if (
			!canBePrice ||
			isLaborTime ||
			!countsFollowingGoods(term, tailValue, terms.slice(index + 1, index + 1 + NOUN_PHRASE_LENGTH))
		)
			return term;

		const value = term.value - tailValue;
		return [
			{
				...term,
				role: 'bare',
				key: '',
				unit: null,
				text: term.text.slice(0, -tail.length),
				end: term.end - tail.length,
				value,
				asCents: term.asCents === null ? null : value / 100,
			},
			{ ...term, text: tailText, start: term.end - tailText.length, value: tailValue, asCents: null },
		];
	});
