import { CATEGORIES } from './lexicon';
import {
	hasRole,
	isAmount,
	isArticle,
	isAttributivePrice,
	isBreak,
	isFigure,
	isModifier,
	isNaming,
	isNoun,
	isPlural,
	roleTest,
	type Figure,
	type Term,
} from './terms';
import { EACH } from './units';
import { wordSet } from './vocabulary/lists';
import { CALENDAR_WORDS, COUNT_WORDS, NUMBERED_LOCATIONS } from './vocabulary/numberWords';

/** The terms on either side of a figure, nearest first, fillers aside. */
interface Around {
	before: readonly Term[];
	after: readonly Term[];
}

const STREET_WORDS = wordSet('street st avenue ave road rd lane ln drive dr court ct boulevard blvd circle terrace');
const HAVING_WORDS = wordSet("there's has have got need needs wants all");
/** Between two nouns, a number this large prices the first and does not count the second. */
const MIN_UNLIKELY_COUNT = 60;
const leadsPrice = roleTest('link', 'cost', 'hearsay', 'usually', 'lump', 'together');
const endsPrice = roleTest('lump', 'together');
const precedesTime = roleTest('other', 'talk', 'particle', 'link', 'person', 'speaker');
const isPriceLike = roleTest('price', 'bare');

/** The nouns that a number stands before, with what describes them: "[two] new 3/4 ball valves". */
const readNounPhrase = (after: readonly Term[]): Term[] => {
	const phrase: Term[] = [];
	for (const term of after) {
		const hasNoun = phrase.some(isNoun);
		const describes =
			!hasNoun && (isModifier(term) || term.role === 'measure' || (term.role === 'bare' && term.value % 1 > 0));
		const isNominal =
			term.role === 'action' &&
			(phrase.length > 0 || isPlural(term) || term.name !== undefined || CATEGORIES.has(after[1]?.key ?? ''));
		if (
			!describes &&
			!isNoun(term) &&
			!isNominal &&
			!(term.role === 'particle' && isPlural(term)) &&
			!(hasNoun && term.text === '/')
		)
			break;
		phrase.push(term);
		if (!describes && isPlural(term)) break;
	}
	return phrase;
};

const isDateOrTime = (figure: Figure, { before: [last, earlier], after }: Around): boolean => {
	const isYear =
		/^(19[2-9]|20[0-3])\d$/.test(String(figure.value)) && /^(in|from|since|a|built)$/.test(last?.text ?? '');
	const fitsClock = figure.value <= 12 || (figure.asCents !== null && figure.value <= 1259);
	const lead = last?.text === 'at' || last?.text === 'around' ? fitsClock && earlier : last;
	const isTimeOfDay =
		fitsClock &&
		last?.text === 'at' &&
		after.slice(0, 3).some(({ text }) => /^(night|morning|afternoon|evening|tomorrow|tonight|\w+day)$/.test(text));
	const followsDate = fitsClock && last?.text === 'at' && precedesTime(earlier) && !/\./.test(figure.text);
	return (
		isYear ||
		isTimeOfDay ||
		followsDate ||
		(!!lead && CALENDAR_WORDS.has(lead.text) && (lead.role !== 'place' || (figure.value <= 12 && !isNoun(after[0]))))
	);
};

/** "Moen 1225 cartridge", "K-3999", "unit 12". */
const isModelNumber = (figure: Figure, { before: [last, earlier], after: [next] }: Around): boolean => {
	if (!last || !Number.isInteger(figure.value)) return false;
	const followsBrand = last.role === 'neutral' && !/new|fresh|misc|matching|assorted/.test(last.text);
	if (followsBrand) return (next !== undefined && isNoun(next) && !isPlural(next)) || isPriceLike(next);
	if (NUMBERED_LOCATIONS.has(last.text)) return !isNaming(earlier) && !isArticle(earlier);
	return last.role === 'thing' && last.text.length === 1 && /^\d/.test(figure.text);
};

const classifyBareFigure = (figure: Figure, around: Around): Partial<Figure> => {
	const [last] = around.before;
	const [next, afterNext] = around.after;
	const phrase = readNounPhrase(around.after);
	const noun = phrase.findLast((term) => !isModifier(term) && term.role !== 'particle');
	const countsPlural = phrase.some((term) => !isModifier(term) && !isFigure(term) && isPlural(term));

	if (last?.text === 'of' && around.before[1]?.role === 'measure') return { role: 'size' };
	// In "two 240 circuits" the first number counts and the second is a rating.
	if (last?.role === 'count' && countsPlural && (!isNoun(around.before[1]) || figure.name)) return { role: 'size' };
	const precedesRating =
		next?.role === 'bare' && figure.value < next.value && readNounPhrase(around.after.slice(1)).some(isPlural);
	if (precedesRating && (!isNoun(last) || next.name)) return { role: 'count' };
	if (next?.role === 'each') return { role: 'price', unit: EACH };
	if (last?.text === 'x' && (isAmount(around.before[1]) || /\.\d\d$/.test(figure.text)))
		return { role: 'price', unit: EACH };
	if ((next?.role === 'talk' || next?.role === 'person') && isPlural(next) && !isNoun(last) && !leadsPrice(last))
		return { role: 'other' };
	if (isAttributivePrice(next, afterNext)) return { role: 'count' };
	if (last?.text === 'other' && !isNoun(next)) return { role: 'other' };
	if (last?.role === 'link' && next?.text === 'for' && figure.value > 20) return { role: 'price' };
	if (next?.text === 'times' && hasRole(around.before, 'talk', 'fault', 'link')) return { role: 'other' };
	if (COUNT_WORDS.has(last?.text ?? '') || next?.text === 'x' || next?.text === 'times') return { role: 'count' };
	if (last?.end === figure.start && isNoun(last)) return { role: 'size' };
	if (next?.start === figure.end && isNoun(next)) return { role: 'size' };
	if (isModelNumber(figure, around)) return { role: 'size' };
	if (around.after.slice(1, 3).some(({ text }) => STREET_WORDS.has(text)) && isNoun(next)) return { role: 'other' };
	if ((!countsPlural || last?.role === 'a') && isDateOrTime(figure, around)) return { role: 'other' };
	if (next?.text === 'for' && isPriceLike(afterNext) && !isNoun(around.after[2])) return { role: 'count' };
	if (next?.text === 'of' || next?.role === 'more') return { role: 'count', unit: noun?.key };
	if (/\/|half|quarter|eighth/.test(figure.text) && (phrase.length > 0 || figure.value < 2)) return { role: 'size' };
	if (isArticle(last) && last?.text !== 'another' && !countsPlural)
		return { role: 'size', unit: next?.role === 'place' ? next.key : null };
	if (
		next?.role === 'place' &&
		!countsPlural &&
		(figure.value > 1 || (figure.name && figure.name !== last?.name)) &&
		figure.value < 8
	)
		return { role: 'size', unit: next.key };

	// With no pause to go by, "tailpiece nine supply line" is a price, and "tailpiece nine supply lines" a count.
	const mayEndThing =
		(isNoun(last) && !(last?.role === 'place' && next?.name && figure.value < 20)) ||
		last?.role === 'action' ||
		leadsPrice(last) ||
		/^(at|@|for)$/.test(last?.text ?? '');
	const startsNextStatement = /^(are|were|come to|came to|run)$/.test(around.after[phrase.length]?.text ?? '');
	const isCountable =
		figure.asCents === null &&
		!(
			mayEndThing &&
			isNoun(around.before[isNoun(last) ? 0 : 1]) &&
			(startsNextStatement || figure.value >= MIN_UNLIKELY_COUNT)
		);
	const agrees = figure.value === 1 || (countsPlural && isCountable);
	if (
		phrase.length > 0 &&
		Number.isInteger(figure.value) &&
		(agrees || (!mayEndThing && (countsPlural || figure.value < MIN_UNLIKELY_COUNT)))
	)
		return { role: 'count', unit: noun?.key };

	if (last?.text === 'for all') return { role: 'other' };
	if (last?.text === 'to' && /^(set|up|down)$/.test(around.before[1]?.text ?? '')) return { role: 'other' };
	const isSubject = /^(are|were|need|have)$/.test(next?.text ?? '') && !mayEndThing;
	if (HAVING_WORDS.has(last?.text ?? '') || figure.value === 1 || isSubject) return { role: 'count' };
	const isPlaced = next?.role === 'preposition' && !/^(for|to|with)$/.test(next.text) && figure.value <= 20;
	if (isPlaced && (!last || isBreak(last) || afterNext?.role === 'price' || /^(at|@)$/.test(next.text)))
		return { role: 'count' };
	if (next?.text === '@') return { role: 'count' };
	return endsPrice(next) || /^(at|@|for)$/.test(last?.text ?? '') ? { role: 'price' } : {};
};

/** "A 50 gallon heater" and "two 8 foot posts" give sizes, where "50 gallons" and "8 ft of pipe" give amounts. */
const isSize = (figure: Figure, { before: [last], after: [next] }: Around): boolean =>
	!isPlural(figure) && next?.text !== 'of' && ((isArticle(last) && last?.text !== 'another') || last?.role === 'count');

/** A figure with the role that it has where it stands. */
export const classifyFigure = (figure: Figure, around: Around): Figure => {
	const [next] = around.after;
	if (figure.role === 'bare') {
		const { role = 'bare', unit = null } = classifyBareFigure(figure, around);
		return { ...figure, role, unit };
	}
	if (
		figure.role === 'price' &&
		(next?.role === 'each' || next?.text === 'times' || next?.text === 'x' || around.before[0]?.text === 'x')
	)
		return { ...figure, unit: figure.unit ?? EACH };
	if (figure.role === 'price' && /^(off|down)$/.test(next?.text ?? '')) return { ...figure, role: 'other' };
	if (figure.role === 'price') return figure;
	if (
		figure.role === 'duration' &&
		/^(in|within|every)$/.test(around.before[0]?.text ?? '') &&
		around.before[1]?.role !== 'want' &&
		!isNoun(next) &&
		next?.text !== 'of' &&
		hasRole(around.before, 'link', 'talk', 'place')
	)
		return { ...figure, role: 'other' };
	if (
		figure.role === 'duration' &&
		/^(out|from|north|south|east|west)$/.test(next?.text ?? '') &&
		around.before[0]?.role === 'link'
	)
		return { ...figure, role: 'other' };
	if (figure.text === 'twice' && !around.before.some(({ role, name }) => name ?? role === 'action'))
		return { ...figure, role: 'other' };
	// "Both the furnace and the AC" counts neither.
	if (figure.text === 'both' && next?.role === 'the' && !readNounPhrase(around.after.slice(1)).some(isPlural))
		return { ...figure, role: 'other' };
	if (figure.role === 'measure' && next?.text === 'from' && !isNoun(around.before[0]))
		return { ...figure, role: 'other' };
	if (
		/^(ago|old|away|drive|ride|late|early|tall|high|wide|deep|thick)$/.test(next?.text ?? '') &&
		!next?.name &&
		figure.role !== 'count'
	)
		return { ...figure, role: figure.role === 'duration' ? 'other' : figure.role === 'measure' ? 'size' : figure.role };
	return figure.role === 'measure' && isSize(figure, around) ? { ...figure, role: 'size' } : figure;
};
