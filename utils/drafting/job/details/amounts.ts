import { CATEGORIES } from '@/utils/text/lexicon';
import {
	hasCurrency,
	hasRole,
	isAmount,
	isFigure,
	isNaming,
	isPlural,
	isPriceLike,
	type Figure,
	type Term,
} from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { getSingleEntry, matchBook } from '../../book/match';
import { getSubject } from '../../book/subject';
import {
	amountsOf,
	isAdditional,
	isInBook,
	isOpen,
	isPriced,
	isTask,
	pricesOf,
	recent,
	revise,
	type Job,
	type Mention,
} from '../mention';
import { appendClause, findTopic, namesNothing, type DetailRule } from './topic';

const replaceTerm = (terms: readonly Term[], oldTerm: Term, newTerm: Term): Term[] =>
	terms.map((term) => (term === oldTerm ? newTerm : term));

const isSoldBy = (mention: Mention, unit: string | null): boolean =>
	unit !== null && [...mention.match.entries, ...pricesOf(mention)].some((seller) => seller.unit === unit);

/** "Four hours for me, [four for my helper]": a number takes the unit before it when its own item is sold by that unit. */
export const inheritUnit: DetailRule = (job, clause) => {
	const [figure, ...otherFigures] = clause.terms.filter(isFigure).filter(({ role }) => role !== 'size');
	const topic = findTopic(job, clause);
	const amount = topic && amountsOf(topic).findLast(({ role }) => role !== 'count');
	if (!figure || !amount || otherFigures.length > 0 || !clause.terms.some(isNaming)) return false;
	const isUnitless = figure.role === 'count' || (isPriceLike(figure) && !figure.unit && !hasCurrency(figure));
	if (!isUnitless) return false;

	const terms = replaceTerm(clause.terms, figure, { ...figure, role: amount.role, unit: amount.unit });
	const match = matchBook(terms, job.book);
	const entry = getSingleEntry(match);
	const keepsItem = !isInBook(clause) || clause.match.entries.some((other) => other === entry);
	if (entry?.unit !== amount.unit || match.byDefault || !keepsItem) return false;
	const isAmountLike =
		figure.role === 'count'
			? !getSubject(clause.terms).core.some(isPlural)
			: figure.value <= Math.max(amount.role === 'duration' ? amount.value : 0, entry.item.price / 3);
	if (isAmountLike) revise(job, clause, clause, terms);
	return false;
};

/** "Five bags, [maybe six]" restates the amount, and "two hours yesterday and [three today]" adds to it. */
export const applyBareAmount: DetailRule = (job, clause) => {
	const [number] = pricesOf(clause);
	if (number?.role !== 'bare' || /\.\d\d/.test(number.text) || amountsOf(clause).length > 0) return false;
	const topic = findTopic(job, clause);
	const amount = topic && amountsOf(topic).at(-1);
	if (!topic || !amount || number.value > amount.value * 2) return false;

	if (
		clause.terms.some(isNaming) ||
		clause.opener.at(-1)?.text === '(' ||
		number.value < amount.value / 2 ||
		isOpen(topic)
	)
		return false;
	const value = number.value + (hasRole(clause.opener, 'and') ? amount.value : 0);
	revise(job, topic, clause, replaceTerm(topic.terms, amount, { ...amount, value, from: null }));
	return true;
};

/** True when `amount` is only mentioned: "two rods [since there's only one now]". */
const isIncidental = (topic: Mention, { terms, opener }: Mention, amount: Figure): boolean => {
	// "There are eight, but [only three are bad]".
	const isSubset =
		topic.mood !== 'order' && topic.mood !== 'list' && terms[0] === amount && hasRole(terms, 'fault', 'want');
	const isReason = opener.some(({ text }) => /^(since|because|cause)$/.test(text));
	const isSubject = hasRole(terms.slice(terms.indexOf(amount)), 'link');
	return !isSubset && (isReason || isSubject || hasRole(terms, 'place', 'preposition', 'talk', 'fault'));
};

/** Completes "three small patches and [one large]" with the verbs and nouns of `topic`. */
const borrowSubject = (topic: Mention, clause: Mention): Term[] => {
	const { core } = getSubject(topic.terms);
	return [
		...core.filter(({ role }) => role === 'action'),
		...clause.terms.filter((term) => isNaming(term) || isAmount(term)),
		...core.filter(({ role, name }) => role === 'thing' || (role === 'place' && name)),
		...clause.terms.filter((term) => !isNaming(term) && !isAmount(term)),
	];
};

const findAmountTopic = (job: Job, clause: Mention, { unit }: Figure): Mention | undefined => {
	const topic = findTopic(job, clause);
	if (!topic || topic.requested || isInBook(topic)) return topic;
	return (
		recent(job)
			.slice(0, 3)
			.find((mention) => mention.requested && isSoldBy(mention, unit)) ?? topic
	);
};

/** "Windows, [I counted 16]", "two in the kitchen and [one in the bath]", "carpet shampoo, [three rooms]". */
export const applyAmount: DetailRule = (job, clause) => {
	const amount = amountsOf(clause).find(({ role }) => role === 'measure') ?? amountsOf(clause)[0];
	const topic = amount && findAmountTopic(job, clause, amount);
	if (!amount || !topic || amount.role === 'duration' || (isPriced(topic) && isPriced(clause))) return false;

	// In "the board and the transformer, [both of those]" there is one of each.
	if (amount.text === 'both' && !clause.terms.some(isNaming) && !topic.terms.some(isPlural)) return true;

	const { core } = getSubject(clause.terms);
	const isInItemUnit =
		isSoldBy(topic, amount.unit) && core.every(({ key, role }) => key === amount.unit || role === 'place');
	const countsPlaces = hasRole(core, 'place') && amount.role === 'count' && amount.unit !== null;
	// "Fertilizer, [four applications]".
	const countsCategory = core.every(
		({ key }) => CATEGORIES.has(key) && topic.match.entries.some(({ parts }) => parts.some((part) => part.key === key)),
	);
	const isBare =
		((namesNothing(clause) && !isInBook(clause)) || (core.length > 0 && countsCategory)) &&
		(!countsPlaces || isOpen(topic) || isSoldBy(topic, 'room'));
	if (isInItemUnit ? clause.match.full : !isBare || (isPriced(clause) && isInBook(topic))) return false;

	const oldAmount = amountsOf(topic).find(({ role }) => role === amount.role);
	// "Ran the camera. [There's a belly at 45 feet]" is a finding.
	const isFinding =
		amount.role === 'measure' &&
		isInBook(topic) &&
		!isInItemUnit &&
		!isPriced(clause) &&
		clause.mood !== 'list' &&
		topic.match.entries.every(({ unit }) => unit === EACH);
	if (isFinding && topic.requested) return false;
	if (!oldAmount) return appendClause(job, topic, clause);
	const isLocation = ({ role, text }: Term): boolean => role === 'place' || /^(in|out)side$/.test(text);
	if (
		clause.terms.some(
			(term) => hasRole([term], 'size', 'quality') && !(isLocation(term) && hasRole(topic.terms, 'place')),
		)
	) {
		revise(job, clause, clause, borrowSubject(topic, clause));
		return false;
	}
	const isElsewhere =
		hasRole(topic.terms, 'place') && clause.terms.some((term) => isLocation(term) && term.key !== amount.unit);
	const isAdded = isAdditional(clause) || isElsewhere;
	if (!isAdded && !isInItemUnit && isIncidental(topic, clause, amount)) return true;

	const value = amount.value + (isAdded ? oldAmount.value : 0);
	const unit = isInItemUnit ? amount.unit : oldAmount.unit;
	revise(job, topic, clause, replaceTerm(topic.terms, oldAmount, { ...oldAmount, value, from: amount.from, unit }));
	return true;
};

/** "Replace both fans and put [a timer on each]": the clause takes the count of the mention before it. */
export const inheritCount: DetailRule = (job, clause) => {
	const { terms } = clause;
	const isDistributed = terms.some(
		({ role }, index) => role === 'each' && /^(on|for|in|with|they|)$/.test(terms[index - 1]?.text ?? ''),
	);
	const isOnePerItem =
		(isDistributed && hasRole(terms, 'a')) ||
		(terms[0]?.text === 'their' && terms.some(isPlural) && hasRole(clause.opener, 'and'));
	if (!isOnePerItem || terms.some(isAmount) || !hasRole(terms, 'thing')) return false;
	const count = recent(job)
		.slice(0, 2)
		.flatMap(amountsOf)
		.find(({ role }) => role === 'count');
	if (count) revise(job, clause, clause, [{ ...count, unit: null }, ...terms]);
	return false;
};

/** "Install two locksets, [the locks were 38 each]": a price for each of some known things takes their count. */
export const inheritPricedCount: DetailRule = (job, clause) => {
	const { terms } = clause;
	const previous = recent(job).find(({ requested }) => requested);
	const count = previous && amountsOf(previous).find(({ role, value }) => role === 'count' && value > 1);
	if (!count || terms.some(isAmount) || pricesOf(clause).at(-1)?.unit !== EACH || namesNothing(clause)) return false;
	const isTheirGoods = isTask(previous) && (terms[0]?.role === 'the' || terms.some(({ key }) => key === count.unit));
	if (isTheirGoods && terms.some(isPlural)) revise(job, clause, clause, [{ ...count, unit: null }, ...terms]);
	return false;
};

/** "Two circuits, [one for the fridge] and [one for the microwave]" adds nothing to the count. */
export const skipAllocation: DetailRule = (job, clause) => {
	const [count, next] = clause.terms;
	const isAllocated = next?.role === 'preposition' ? next.text !== 'of' : /^(up|down)stairs$/.test(next?.text ?? '');
	if (count?.role !== 'count' || !isAllocated || isInBook(clause)) return false;
	const previous = job.mentions.at(-1);
	if (!previous?.requested || previous.sentence !== clause.sentence || isPriced(clause)) return false;
	return (
		!hasRole(previous.terms, 'preposition', 'place') &&
		amountsOf(previous).some(({ role, value }) => role === 'count' && value > count.value)
	);
};
