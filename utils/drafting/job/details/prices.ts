import { hasRole, type Term } from '@/utils/text/terms';
import { HOUR } from '@/utils/text/units';
import { getSubject } from '../../book/subject';
import { getRatio, isBareAmount } from '../../quantity';
import { restated } from '../corrections';
import {
	amountsOf,
	isAdditional,
	isInBook,
	isOpen,
	isPlainLabor,
	isPriced,
	isTask,
	isTimed,
	namesGoods,
	pricesOf,
	revise,
	type Job,
	type Mention,
} from '../mention';
import { pricesOtherWork } from './otherWork';
import { appendClause, findTopic, namesNothing, type DetailRule } from './topic';

/** A second price that is this many times off the first is more likely about something else than a change to it. */
const MAX_CHANGE_RATIO = 2.5;

/** "Build pergola, [$3,400 labor]". */
export const applyLaborPrice: DetailRule = (job, clause) => {
	if (!pricesOf(clause).some((price) => !isBareAmount(price, clause)) || !isPlainLabor(clause) || isTimed(clause))
		return false;
	const topic = findTopic(job, clause);
	if (!topic || !isOpen(topic) || !isTask(topic) || topic.sentence !== clause.sentence) return false;
	const priceTerms = clause.terms.filter(({ role }) => role !== 'labor');
	return appendClause(job, topic, clause, priceTerms);
};

/** "Three hours, and [I'm giving them the contractor rate], 95": the rate is that of the hours. */
export const applyNamedRate: DetailRule = (job, clause) => {
	const previous = job.mentions.at(-1);
	if (!previous?.requested || !isTimed(previous) || isPriced(previous) || isTimed(clause) || clause.match.full)
		return false;
	if (getSubject(clause.terms).core.at(-1)?.text !== 'rate') return false;
	const rates = pricesOf(clause).map((price): Term => ({ ...price, role: 'price', unit: HOUR }));
	// Without its own price, the hours must not take the ordinary rate.
	previous.unpriced = rates.length === 0;
	return appendClause(job, previous, clause, rates);
};

/** Applies a second price, which replaces the first, repeats its total, or conflicts with it and so gets flagged. */
const applySecondPrice = (job: Job, topic: Mention, clause: Mention): true => {
	const isComparison = clause.terms.some(({ text }) => text === 'new') && hasRole(clause.terms, 'pronoun');
	if (isComparison || hasRole(clause.terms, 'usually')) return true;
	const lineTotal = (amountsOf(topic)[0]?.value ?? NaN) * (pricesOf(topic).at(-1)?.value ?? NaN);
	if (pricesOf(clause)[0]?.value === lineTotal) return true;
	// "Forty each, so 320".
	const isProduct = pricesOf(topic).some(({ unit }) => unit) && pricesOf(clause).every(({ unit }) => !unit);
	if (isProduct && amountsOf(topic).length === 0) return appendClause(job, topic, clause);
	if ((isProduct || hasRole(clause.terms, 'lump', 'together')) && !hasRole(clause.terms, 'want')) return true;

	const isChange =
		hasRole(topic.terms, 'usually') ||
		hasRole(clause.terms, 'want', 'link') ||
		clause.opener.some(({ text }) => text === 'but' || text === 'so');
	const ratio = getRatio(pricesOf(clause)[0]?.value ?? NaN, pricesOf(topic).at(-1)?.value ?? NaN);
	if (!isChange || (!isProduct && ratio > MAX_CHANGE_RATIO)) return appendClause(job, topic, clause);
	revise(job, topic, clause, restated(topic.terms, clause.terms));
	return true;
};

/** "The blower motor's gone. [The part is $395]". */
const refersToPart = (topic: Mention, clause: Mention): boolean =>
	getSubject(clause.terms).core.every(({ text }) => text === 'part') &&
	hasRole(clause.terms, 'link') &&
	namesGoods(topic) &&
	!isTask(topic) &&
	!isPriced(topic) &&
	!isTimed(topic) &&
	topic.match.entries.every(({ item }) => item.kind === 'material');

/** "A basket strainer, [that's $26]". */
export const applyPrice: DetailRule = (job, clause) => {
	const topic = isPriced(clause) ? findTopic(job, clause) : undefined;
	if (!topic || !(namesNothing(clause) || refersToPart(topic, clause)) || pricesOtherWork(topic, clause)) return false;

	// "Heater install, [Rheem $899]" prices the goods, and not the work.
	const namesBrand = clause.terms[0]?.role === 'neutral' && clause.terms[0].text !== 'new';
	if (namesBrand && isTask(topic) && topic.match.full) {
		const nouns = getSubject(topic.terms).core.filter(({ role }) => role === 'thing');
		revise(job, clause, clause, [...clause.terms.slice(0, 1), ...nouns, ...clause.terms.slice(1)]);
		return false;
	}
	// "Snake the drain. [It's an extra 50]" may replace the book's price or add to it.
	topic.uncertain ||= isInBook(topic) && isAdditional(clause) && topic.sentence !== clause.sentence;
	return isPriced(topic) ? applySecondPrice(job, topic, clause) : appendClause(job, topic, clause);
};
