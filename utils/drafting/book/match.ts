import { keySet } from '@/utils/text/lexicon';
import { isFigure, type Term } from '@/utils/text/terms';
import { DAY, HOUR } from '@/utils/text/units';
import { phraseList } from '@/utils/text/vocabulary/lists';
import { LABOR_WORDS, SPECIAL_RATES, TRADES } from '@/utils/text/vocabulary/work';
import { findCandidateNames, type Book, type Entry, type Name } from '.';
import { compareName, familyOf, hasPart, scoreFit, type Fit } from './fit';
import { BROAD, type Part } from './names';
import { hasOtherSize, isSound } from './objections';
import { getSubject, type Subject } from './subject';

export interface Match {
	/** The items that fit best: none, one, or several that the words do not tell apart. */
	entries: Entry[];
	/** Every word of the name that matters was said. */
	full: boolean;
	/** Nothing but hours was said, so this is the ordinary hourly rate. */
	byDefault: boolean;
}

const PLAIN_LABOR = keySet([...phraseList(LABOR_WORDS), 'standard', 'general', 'base', 'lead', 'shop']);
const SPECIAL = keySet(SPECIAL_RATES);
const TRADE_KEYS = keySet(TRADES);

export const isSpecialRate = ({ parts }: Name): boolean => parts.some(({ key }) => SPECIAL.has(key));

export const isHalfDayRate = ({ item }: Entry): boolean => /half|1\/2/i.test(`${item.name} ${item.unit}`);

const sameName = (one: Entry, other: Entry): boolean =>
	one.item.name.trim().toLowerCase() === other.item.name.trim().toLowerCase();

/** The one item that a match means. Several count as one when they cost the same and share a name. */
export const getSingleEntry = ({ entries }: Pick<Match, 'entries'>): Entry | null => {
	const [first] = entries;
	return first &&
		entries.every((entry) => entry === first || (entry.item.price === first.item.price && sameName(entry, first)))
		? first
		: null;
};

const topScoring = <Candidate>(
	candidates: readonly Candidate[],
	score: (candidate: Candidate) => number,
): Candidate[] => {
	const scores = candidates.map(score);
	const top = scores.reduce((most, value) => Math.max(most, value), -Infinity);
	return candidates.filter((_, index) => scores[index] === top);
};

/** The sound fits with the highest score. Soundness costs more than the score, so it is tested only where it decides. */
const findBestFits = (fits: readonly Fit[]): Fit[] => {
	let bestFits: Fit[] = [];
	let bestScore = -Infinity;
	for (const fit of fits) {
		const score = scoreFit(fit);
		if (score < bestScore || !isSound(fit)) continue;
		if (score > bestScore) bestFits = [];
		bestFits.push(fit);
		bestScore = score;
	}
	return bestFits;
};

const matchOf = (fits: readonly Fit[], byDefault = false): Match => ({
	entries: [...new Set(fits.map(({ name }) => name.entry))],
	full: fits.some(({ unsaid }) => unsaid.every(({ role }) => role === 'note')),
	byDefault,
});

/** The words that set an hourly rate apart from plain labor. */
const distinctive = (parts: readonly Part[]): Part[] =>
	parts.filter(({ role, key }) => role !== 'minor' && !PLAIN_LABOR.has(key));

/** Less has to be said of an hourly rate than of a thing: "assemble the crib" is "Furniture assembly". */
const namesRate = (fit: Fit): boolean => {
	const [said, unsaid] = [distinctive(fit.said), distinctive(fit.unsaid)];
	if (said.length === 0) return false;
	if (unsaid.length === 0 || said.some(({ key }) => SPECIAL.has(key))) return true;
	// "Strip the wallpaper border" is "Wallpaper removal".
	const verbs = fit.subject.actions.map(familyOf);
	if (unsaid.every((part) => part.role === 'action' && verbs.includes(familyOf(part)))) return true;
	return (
		!unsaid.some(({ key }) => SPECIAL.has(key)) &&
		(isSound(fit) || said.some(({ role, key }) => role === 'action' && !BROAD.has(key)))
	);
};

const isOrdinary = ({ parts, entry }: Name): boolean =>
	entry.item.kind === 'labor' &&
	!parts.some(({ key }) => SPECIAL.has(key)) &&
	(parts.some(({ key }) => PLAIN_LABOR.has(key)) || parts.every(({ key, role }) => role === 'minor' || BROAD.has(key)));

const isTradeRate = (name: Name): boolean =>
	name.entry.item.kind === 'labor' &&
	!isSpecialRate(name) &&
	distinctive(name.parts).every(({ key }) => TRADE_KEYS.has(key));

const ordinaryRateCache = new WeakMap<Book, Name[]>();

/** The hourly rates of `book` with the plainest names. */
const getOrdinaryRates = (book: Book): Name[] => {
	const cached = ordinaryRateCache.get(book);
	if (cached) return cached;
	const plainRates = book.hourly.filter(isOrdinary);
	// A book with no plain labor item names its rate after the trade: "Landscaping".
	const candidates = plainRates.length > 0 ? plainRates : book.hourly.filter(isTradeRate);
	const rates = topScoring(candidates, ({ parts }) => -distinctive(parts).length);
	ordinaryRateCache.set(book, rates);
	return rates;
};

const matchHours = (subject: Subject, book: Book): Match => {
	const distinctiveTerms = subject.terms.filter(({ role }) => role !== 'labor');
	const fits = [...findCandidateNames(distinctiveTerms, book)]
		.filter(({ entry }) => entry.unit === HOUR)
		.map((name) => compareName(subject, name));
	const weight = (parts: readonly Part[]): number =>
		distinctive(parts).reduce((sum, { key }) => sum + (SPECIAL.has(key) ? 2 : 1), 0);
	const named = topScoring(fits.filter(namesRate), ({ said, unsaid }) => weight(said) - weight(unsaid) / 10);
	if (named.length > 0) return matchOf(named);
	const ordinary = getOrdinaryRates(book).map((name) => compareName(subject, name));
	return matchOf(
		topScoring(ordinary, ({ said }) => said.filter(({ key }) => key !== 'labor').length),
		true,
	);
};

/** The labor item that is sold by the day, or by the half day when `dayCount` is 0.5. */
const matchDays = (dayCount: number, book: Book): Match => {
	const rates = book.daily.filter(({ item }) => item.kind === 'labor');
	const halfDayRates = rates.filter(isHalfDayRate);
	const entries =
		dayCount === 0.5 && halfDayRates.length > 0 ? halfDayRates : rates.filter((entry) => !isHalfDayRate(entry));
	return { entries, full: true, byDefault: true };
};

/** The price book items that some words mean. */
export const matchBook = (terms: readonly Term[], book: Book, hourly = false): Match => {
	const subject = getSubject(terms);
	if (hourly || terms.some((term) => isFigure(term) && term.unit === HOUR && term.role !== 'size'))
		return matchHours(subject, book);

	const fits = [...findCandidateNames(terms, book)].map((name) => compareName(subject, name));
	// "A 75 gallon heater" is goods in a size that the book lacks, and not the book's "Heater install".
	const isUnlistedGoods =
		subject.actions.length === 0 &&
		fits.some(
			(fit) =>
				fit.name.entry.item.kind === 'material' &&
				hasOtherSize(fit) &&
				subject.head !== undefined &&
				fit.used.has(subject.head),
		);
	const best = findBestFits(isUnlistedGoods ? fits.filter(({ unsaid }) => !hasPart(unsaid, 'action')) : fits);

	const isBareLabor =
		best.length === 0 && subject.core.length > 0 && subject.core.every(({ role }) => role === 'labor');
	const days = terms.filter(isFigure).find(({ role, unit }) => role === 'duration' && unit === DAY);
	if (
		days &&
		!best.some(({ sameUnit }) => sameUnit) &&
		(subject.actions.length > 0 || !subject.head || best.length > 0)
	) {
		const dayRate = matchDays(days.value, book);
		if (dayRate.entries.length > 0) return dayRate;
	}
	return isBareLabor ? matchHours(subject, book) : matchOf(best);
};

/** The labor items that `terms` mean: "toilet" with "install" is the installation, not the toilet. */
export const matchLabor = (terms: readonly Term[], book: Book): Match => {
	const subject = getSubject(terms);
	const names = [...findCandidateNames(terms, book)].filter(({ entry }) => entry.item.kind === 'labor');
	return matchOf(findBestFits(names.map((name) => compareName(subject, name))));
};
