import { hasRole } from '@/utils/text/terms';
import { isPriced, type Mention } from '../mention';
import type { DetailRule } from './topic';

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
