import { hasRole, isFigure, isNaming } from '@/utils/text/terms';
import { getSingleEntry } from '../book/match';
import { isInBook, isPriced, isTask, isTimed, recent, type Job, type Mention } from './mention';
import { findAntecedent } from './references';

const namesSomething = ({ terms }: Mention): boolean => hasRole(terms, 'thing', 'action', 'labor', 'place', 'quality');

/** What a clause is about: the work that it names, or with "that" and the like, whatever came last. */
const findTarget = (job: Job, clause: Mention): Mention | undefined => {
	const last = job.mentions.at(-1);
	// "The service call is [included in the cleaning]" is about the service call.
	const isPredicate =
		clause.opener.length === 0 && last?.terms.at(-1)?.role === 'link' && clause.terms[1]?.role === 'preposition';
	if (namesSomething(clause) && !isPredicate) return findAntecedent(job, clause);
	if (!last || last.requested || last.mood === 'refusal') return last;
	// "The fridge is brand new, take that off" reaches the earlier line through the remark.
	const request = recent(job).find(
		({ requested, sentence, terms }) =>
			sentence === clause.sentence && (requested || (hasRole(terms, 'thing') && terms !== last.terms)),
	);
	const namesSubject =
		(hasRole(last.terms, 'thing', 'place', 'neutral') || isInBook(last)) && last.terms[0]?.role !== 'link';
	return (namesSubject ? findAntecedent(job, last) : request) ?? last;
};

/** "No trip charge", "scratch the dimmer", "leave that off". */
export const applyRefusal = (job: Job, clause: Mention): void => {
	const target = findTarget(job, clause);
	// "A flapper so the toilet doesn't run" takes nothing back.
	const isOutright =
		hasRole(clause.terms, 'drop', 'want') ||
		/^(no|without|minus|instead of|no need for|no need to)$/.test(
			clause.terms.find(({ role }) => role === 'not')?.text ?? '',
		);
	if (target && isOutright) Object.assign(target, { requested: false, mood: 'refusal' });
	// "The oven and [the fridge are included]" covers both.
	const [first, second] = job.mentions.slice(-2);
	const isPredicate = clause.opener.length === 0 && clause.terms[0]?.role === 'drop';
	const sharesPredicate =
		second !== undefined &&
		second === target &&
		hasRole(second.opener, 'and') &&
		second.opener.length === 1 &&
		(second.terms.at(-1)?.text === 'are' || first?.terms[0]?.text === 'with');
	if (first && isPredicate && sharesPredicate && !first.terms.some(isFigure))
		Object.assign(first, { requested: false, mood: 'refusal' });
	if (!target && isOutright) job.mentions.push({ ...clause, requested: false });
};

/** "She already bought the door" takes back the door, and not the work of hanging it. */
export const applySupplied = (job: Job, clause: Mention): void => {
	const target = findTarget(job, clause);
	if (
		!target ||
		isTask(target) ||
		isTimed(target) ||
		(getSingleEntry(target.match)?.item.kind ?? 'material') !== 'material'
	)
		return;
	const isOnlyHaving =
		clause.opener.length > 0 &&
		clause.terms.some(({ text }) => /^(s?he has|they have)$/.test(text)) &&
		!clause.terms.some(isNaming) &&
		!hasRole(clause.terms, 'pronoun');
	if (!isOnlyHaving && (namesSomething(clause) || target.sentence === clause.sentence))
		Object.assign(target, { requested: false, mood: 'supplied' });
};

/** "I'll have to get a price on that". */
export const applyUnpriced = (job: Job, clause: Mention): boolean => {
	const names = hasRole(clause.terms, 'thing');
	const [last, ...earlier] = recent(job).filter(
		(mention) =>
			mention.requested ||
			hasRole(mention.terms, 'thing') ||
			(mention.sentence === clause.sentence && mention.mood === 'list' && hasRole(mention.opener, 'stop')),
	);
	const latest = last?.requested
		? last
		: (earlier.find(({ requested, sentence }) => requested && sentence === last?.sentence) ?? last);
	const target = names ? findAntecedent(job, clause) : latest;
	if (target && !isPriced(target)) Object.assign(target, { requested: true, unpriced: true });
	return target !== undefined || !names;
};
