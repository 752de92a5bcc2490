import { hasCurrency, hasRole, isAmount, isFigure, isNaming, isPlural, isPriceLike } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { getSingleEntry, matchBook } from '../../book/match';
import { getSubject } from '../../book/subject';
import { amountsOf, isInBook, isTask, pricesOf, recent, revise } from '../mention';
import { findTopic, namesNothing, replaceTerm, type DetailRule } from './topic';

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
