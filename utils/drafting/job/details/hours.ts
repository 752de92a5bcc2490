import { WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isFigure } from '@/utils/text/terms';
import { getSingleEntry } from '../../book/match';
import { getSubject } from '../../book/subject';
import { restated } from '../corrections';
import {
	amountsOf,
	isAdditional,
	isInBook,
	isOpen,
	isPlainLabor,
	isTask,
	isTimed,
	pricesOf,
	recent,
	revise,
	type Job,
	type Mention,
} from '../mention';
import { appendClause, findTopic, type DetailRule } from './topic';

/** True when the book prices the task apart from any hours that follow it. */
const isBilledSeparately = ({ match, terms, sentence }: Mention, clause: Mention): boolean => {
	const kind = getSingleEntry(match)?.item.kind;
	if (kind === 'material')
		return match.full || hasRole(terms, 'a', 'count') || !WHOLE_THINGS.has(getSubject(terms).head?.key ?? '');
	return kind === 'fee' || (kind === 'labor' && match.full && sentence !== clause.sentence);
};

/** True when the hours of `clause` are the time that `topic` takes, and not a line of their own. */
const isDurationOf = (job: Job, topic: Mention, clause: Mention): boolean => {
	const saysLabor = hasRole(clause.terms, 'labor');
	const isAdded =
		clause.opener.some(({ role, text }) => role === 'and' || text === 'plus' || text === 'also') ||
		isAdditional(clause) ||
		clause.terms[0]?.text === 'add';
	if (saysLabor || isAdded) return isOpen(topic) && isTask(topic) && !(saysLabor && isAdded);
	if (isTask(topic)) return !isBilledSeparately(topic, clause);
	if (isInBook(topic) || topic.sentence !== clause.sentence || (!topic.requested && hasRole(topic.terms, 'link')))
		return false;

	const [, previous] = recent(job);
	const isSecondObject = previous !== undefined && isOpen(previous) && isTask(previous) && hasRole(topic.opener, 'and');
	return amountsOf(topic).length === 0 || isSecondObject;
};

/** "Two or three hours, [call it three hours]". */
const restatesHours = (topic: Mention, clause: Mention): boolean => {
	const isEstimate = clause.terms.some(({ text }) => /^call (it|that)$|say$|minimum/.test(text));
	const isSameWork = topic.sentence === clause.sentence || !hasRole(clause.terms, 'labor');
	return amountsOf(topic).some(({ from }) => from !== null) || (isEstimate && isSameWork);
};

/** "Hook up the dishwasher, [2 hours]", "two guys, [three hours]". */
export const applyHours: DetailRule = (job, clause) => {
	const topic = findTopic(job, clause);
	if (!topic || !isPlainLabor(clause) || !hasRole(clause.terms, 'duration', 'crew')) return false;
	if (!isTimed(clause)) {
		const lacksCrew = isTimed(topic) && !hasRole(topic.terms, 'crew') && topic.sentence === clause.sentence;
		return lacksCrew && appendClause(job, topic, clause);
	}
	if (isTimed(topic)) {
		if (!topic.requested) return false;
		// "An hour, [hour and a half]" is a range.
		const [hours, laterHours] = [topic.terms.at(-1), clause.terms[0]];
		const isRange =
			isFigure(hours) &&
			isFigure(laterHours) &&
			clause.terms.length === 1 &&
			/^(,|or)$/.test(clause.opener.at(-1)?.text ?? '');
		if (isRange) {
			revise(job, topic, clause, restated(topic.terms, [{ ...laterHours, from: hours.value }]));
			return true;
		}
		// "Two guys for three hours, [so six hours]" is the total.
		if (
			topic.sentence === clause.sentence &&
			(clause.opener.at(-1)?.text === 'so' || clause.terms[0]?.text === "that's") &&
			!hasRole(clause.terms, 'crew')
		) {
			const terms = topic.terms.filter(({ role }) => role !== 'crew' && role !== 'duration');
			revise(job, topic, clause, [...terms, ...clause.terms]);
			return true;
		}
		if (!restatesHours(topic, clause)) return false;
		revise(job, topic, clause, restated(topic.terms, clause.terms));
		return true;
	}

	const unit = amountsOf(clause)[0]?.unit;
	if (topic.unpriced || pricesOf(topic).some((price) => price.unit !== unit)) return false;
	const isSoldByTime = isPlainLabor(topic) || getSingleEntry(topic.match)?.unit === unit;
	return (isSoldByTime || isDurationOf(job, topic, clause)) && appendClause(job, topic, clause);
};

/** "Eight hours, [to finish the back]", "three hours [sealing up the roofline]": what the hours are for. */
export const applyPurpose: DetailRule = (job, clause) => {
	const previous = job.mentions.at(-1);
	if (!previous?.requested || !isTimed(previous) || !isOpen(clause) || clause.terms.some(isFigure)) return false;
	const isAttached = clause.opener.every(({ text }) => text === ',');
	const statesPurpose = isTask(clause) && /^(to|for)$|ing\b/.test(clause.terms[0]?.text ?? '');
	if (!isAttached || !statesPurpose || (clause.opener.length > 0 && clause.terms[0]?.role === 'action')) return false;
	previous.terms = [...previous.terms, ...clause.terms];
	previous.end = clause.end;
	return true;
};
