import { hasRole, isFigure, isNaming } from '@/utils/text/terms';
import { FEE_COLLECTORS } from '@/utils/text/vocabulary/parties';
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
import { appendClause, findTopic, namesNothing, type DetailRule } from './topic';

/** A second price that is this many times off the first is more likely about something else than a change to it. */
const MAX_CHANGE_RATIO = 2.5;

/** "That includes the tank, [the pan] and [the haul away]". */
const continuesInclusion = (inclusion: Mention | undefined, clause: Mention): boolean =>
	inclusion?.sentence === clause.sentence &&
	!hasRole(inclusion.opener, 'and') &&
	clause.opener.every(({ role, text }) => role === 'and' || text === ',') &&
	!hasRole(clause.terms, 'link', 'want', 'person');

/** "$685 [including materials]": what a spoken price includes gives no line. */
export const applyInclusion: DetailRule = (job, clause) => {
	const previous = job.mentions.at(-1);
	if (!previous?.requested || isPriced(clause) || hasRole(clause.terms, 'speaker')) return false;
	const cue = clause.terms.slice(0, 2).find(({ text }) => /^(includ(es|ing)|covers)$/.test(text));
	const opensList =
		cue === undefined
			? clause.terms[0]?.text === "that's" && isPriced(previous) && hasRole(previous.terms, 'together', 'lump')
			: isPriced(previous) || (previous.match.full && cue.text === 'includes');
	const isIncluded = opensList || continuesInclusion(job.inclusion, clause);
	// Without punctuation, nothing marks the end of the list.
	job.inclusion =
		isIncluded && (!opensList || hasRole(clause.opener, 'stop') || clause.opener.at(-1)?.text === '(')
			? clause
			: undefined;
	return isIncluded;
};

/** "Build pergola, [$3,400 labor]". */
export const applyLaborPrice: DetailRule = (job, clause) => {
	if (!pricesOf(clause).some((price) => !isBareAmount(price, clause)) || !isPlainLabor(clause) || isTimed(clause))
		return false;
	const topic = findTopic(job, clause);
	if (!topic || !isOpen(topic) || !isTask(topic) || topic.sentence !== clause.sentence) return false;
	const priceTerms = clause.terms.filter(({ role }) => role !== 'labor');
	return appendClause(job, topic, clause, priceTerms);
};

/** True when a clause with no goods or verb is still a line of its own: "kitchen 450, [hallway 300]". */
const pricesOtherWork = (topic: Mention, clause: Mention): boolean => {
	const { terms } = clause;
	// "They charge 50 for that" is somebody else's fee.
	if (terms[0]?.role === 'person' && topic.sentence !== clause.sentence && topic.match.full) return true;
	const isOtherFee = terms.some(({ text }) => FEE_COLLECTORS.has(text)) && hasRole(terms, 'cost');
	if (isOtherFee && !isOpen(topic) && !topic.match.entries.some(({ item }) => item.kind === 'fee')) return true;
	// "Deep clean, [plus 20 for the porch]".
	const isAdded = clause.opener.at(-1)?.text === 'plus' || isAdditional(clause) || terms[0]?.text === 'add';
	if (isAdded && topic.requested && !isOpen(topic) && hasRole(terms, 'the') && !isTimed(clause)) return true;
	const opensWithPlace = hasRole(terms.slice(0, terms.findIndex(isFigure)), 'place');
	const namesPlace =
		opensWithPlace || (hasRole(terms, 'place') && (isPriced(topic) || hasRole(terms, 'count') || isAdded));
	if (namesPlace && (!isOpen(topic) || isInBook(clause))) return true;
	if (isTimed(clause) ? !isPlainLabor(topic) : isInBook(clause) && isInBook(topic)) return true;
	const [amount] = amountsOf(clause);
	// "350 for labor and [120 for the wood]".
	if (!amount)
		return (
			isPriced(topic) &&
			hasRole(clause.opener, 'and') &&
			(terms.some(isNaming) || hasRole(terms, 'a', 'more') || terms[0]?.role === 'talk')
		);
	const isOtherUnit =
		isInBook(topic) && amount.role === 'measure' && topic.match.entries.every(({ unit }) => unit !== amount.unit);
	if (isOtherUnit && (amountsOf(topic).length > 0 || terms.some(({ role, text }) => role === 'size' || text === 'of')))
		return true;
	if (hasRole(clause.opener, 'and') && amountsOf(topic).some(({ unit }) => amount.unit && unit !== amount.unit))
		return true;
	return isPriced(topic) ? terms.some(isNaming) : hasRole(terms, 'size', 'quality') && amountsOf(topic).length > 0;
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
	return isPriced(topic) ? applySecondPrice(job, topic, clause) : appendClause(job, topic, clause);
};
