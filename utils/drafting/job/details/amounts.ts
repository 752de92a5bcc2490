import { CATEGORIES } from '@/utils/text/lexicon';
import { hasRole, isAmount, isNaming, isPlural, type Figure, type Term } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { getSubject } from '../../book/subject';
import {
	amountsOf,
	isAdditional,
	isInBook,
	isOpen,
	isPriced,
	pricesOf,
	recent,
	revise,
	type Job,
	type Mention,
} from '../mention';
import { appendClause, findTopic, namesNothing, replaceTerm, type DetailRule } from './topic';

const isSoldBy = (mention: Mention, unit: string | null): boolean =>
	unit !== null && [...mention.match.entries, ...pricesOf(mention)].some((seller) => seller.unit === unit);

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

/** "Ran the camera. [There's a belly at 45 feet]" measures nothing that is sold. */
const isFinding = (topic: Mention, clause: Mention, amount: Figure): boolean => {
	const isSoldWhole = topic.requested && isInBook(topic) && topic.match.entries.every(({ unit }) => unit === EACH);
	return isSoldWhole && amount.role === 'measure' && clause.mood !== 'list' && !isPriced(clause);
};

const isLocation = ({ role, text }: Term): boolean => role === 'place' || /^(in|out)side$/.test(text);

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
	if (!isInItemUnit && isFinding(topic, clause, amount)) return false;
	if (!oldAmount) return appendClause(job, topic, clause);
	const qualifiers = clause.terms.filter((term) => !(isLocation(term) && hasRole(topic.terms, 'place')));
	if (hasRole(qualifiers, 'size', 'quality')) {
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
