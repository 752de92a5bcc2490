import { hasRole, isAmount, isArticle, isFigure, isNaming, isPlural } from '@/utils/text/terms';
import { HOUR } from '@/utils/text/units';
import type { Entry } from '../book';
import { saysPart } from '../book/covering';
import { entryOf } from '../book/match';
import { subjectOf } from '../book/subject';
import { restated } from './corrections';
import {
	amountsOf,
	isAdditional,
	isInBook,
	isOpen,
	isPlainLabor,
	isPriced,
	isTask,
	isTimed,
	namingKeys,
	pricesOf,
	revise,
	type Job,
	type Mention,
} from './mention';
import { antecedentOf } from './references';

/** "Two dimmers … the dimmers are 48 each": the later statement wins. False when the clause is new work. */
export const applyRestatement = (job: Job, clause: Mention): boolean => {
	const earlier = antecedentOf(job, clause);
	if (!earlier || (isTimed(clause) !== isTimed(earlier) && !isPlainLabor(clause))) return false;
	const isFurther = (hasRole(clause.terms, 'a') || isAdditional(clause)) && clause.terms[0]?.role !== 'the';
	const isOtherWork = isTask(earlier) !== isTask(clause) && entryOf(clause.match) !== entryOf(earlier.match);
	const isItsMaterial =
		isTask(earlier) &&
		!isTask(clause) &&
		!isPlainLabor(clause) &&
		(isPriced(clause) || clause.match.full || (isInBook(clause) && !isInBook(earlier))) &&
		!(clause.match.full && entryOf(clause.match) === entryOf(earlier.match));
	const isElsewhere =
		clause.terms.some(({ role, key }) => role === 'place' && !namingKeys(earlier.terms).includes(key)) &&
		(hasRole(earlier.terms, 'place') || clause.mood === 'order');
	const hasOwnAmount = amountsOf(clause).length > 0 && (amountsOf(earlier).length > 0 || hasRole(earlier.terms, 'a'));
	const hasOwnPrice = isPriced(clause) && isPriced(earlier) && !hasRole(clause.terms, 'the');
	const isOtherItem =
		clause.match.full &&
		isInBook(earlier) &&
		entryOf(earlier.match) !== null &&
		entryOf(clause.match) !== entryOf(earlier.match);
	if (
		isFurther ||
		isItsMaterial ||
		isElsewhere ||
		hasOwnAmount ||
		hasOwnPrice ||
		isOtherItem ||
		(isOtherWork && isTask(clause))
	)
		return false;
	if (isPlainLabor(clause) && isTimed(earlier) && pricesOf(clause).some(({ unit }) => !unit)) return false;
	if (clause.terms.some(isFigure))
		revise(
			job,
			earlier,
			clause,
			restated(
				earlier.terms,
				clause.terms.filter((term) => !isNaming(term)),
			),
		);
	return true;
};

/** "PVC and [fittings, 300]", "scrape and [paint the porch, four hours]": one price for things joined by "and". */
const isJoinedTo = (first: Mention, second: Mention, inList: boolean): boolean => {
	const isLinked =
		second.opener.length === 1 && (second.opener[0]?.role === 'and' || (inList && second.opener[0]?.text === ','));
	if (!isLinked || first.unpriced || isPriced(first) || isTimed(first) || !first.wanted) return false;
	const verbsOnly = first.terms.at(-1)?.role === 'action' && !hasRole(first.terms, 'thing', 'place');
	if (verbsOnly && second.terms[0]?.role === 'action' && (!isInBook(first) || isPriced(second))) return true;
	if (
		entryOf(first.match)?.unit === HOUR &&
		isTask(first) &&
		isTimed(second) &&
		second.match.byDefault &&
		!isTask(second) &&
		!isPlainLabor(second)
	)
		return true;
	if (
		first.match.full ||
		(isInBook(second) && !isPriced(second) && !isTimed(second)) ||
		(isPlainLabor(second) && isTimed(second))
	)
		return false;
	if (isInBook(first) && !isPriced(second) && !isTimed(second)) return false;
	if (
		pricesOf(second).some(({ unit }) => unit) ||
		(isFigure(second.terms[0]) && !(isTask(first) && second.terms[0].role === 'count' && isTimed(second)))
	)
		return false;
	if (isTask(first))
		return isTask(second)
			? second.terms[0]?.role === 'action' && !isInBook(first)
			: !hasRole(second.terms, 'link') && (isTimed(second) || !hasRole(second.terms, 'a'));
	return !isArticle(second.terms[0]) && !isTask(second) && !first.terms.some(isAmount) && !hasRole(first.terms, 'a');
};

/** "A fill valve and a flapper, [60 for both]". */
const isCoveredBy = (first: Mention, second: Mention, merged: number): boolean => {
	const cue = second.terms.find(({ role }) => role === 'together' || role === 'lump');
	if (!cue || !isPriced(second) || !first.wanted || isPriced(first) || first.sentence < second.sentence - 1)
		return false;
	const isSeveral = merged === 0 && (amountsOf(second).length > 0 || subjectOf(second.terms).core.some(isPlural));
	if (/both|two/.test(cue.text)) return merged === 0 && !isSeveral;
	return !hasRole(second.opener, 'stop') && (cue.role === 'together' || (cue.text === 'for all' && !isSeveral));
};

/** Joins the things that share one price or one stretch of hours into one line. */
export const mergeLumps = (job: Job): void => {
	for (let at = job.mentions.length - 1, merged = 0; at > 0; at--) {
		const [first, second] = [job.mentions[at - 1], job.mentions[at]];
		if (!first || !second?.wanted || !(isJoinedTo(first, second, merged > 0) || isCoveredBy(first, second, merged))) {
			merged = 0;
			continue;
		}
		revise(job, first, second, [
			...first.terms,
			...second.opener.slice(-1).map((term) => ({ ...term, role: 'and' as const })),
			...second.terms,
		]);
		if (isPriced(first)) first.match = { ...first.match, entries: [] };
		job.mentions.splice(at, 1);
		merged++;
	}
};

const NEIGHBORS = 12;

/** Drops a heading that later lines spell out: "she needs a water heater. A 50 gallon water heater, …". */
export const dropHeadings = (job: Job): void => {
	job.mentions.forEach((mention, at) => {
		if (
			!mention.wanted ||
			mention.unpriced ||
			entryOf(mention.match) ||
			mention.terms.some((term) => isFigure(term) && term.role !== 'size' && term.role !== 'other')
		)
			return;
		const { head } = subjectOf(mention.terms);
		const later = job.mentions.slice(at + 1, at + NEIGHBORS).filter((other) => other.wanted && !isOpen(other));
		const keys = namingKeys(subjectOf(mention.terms).core.filter(({ role }) => role === 'thing'));
		if (
			head &&
			later.some(
				(other) =>
					subjectOf(other.terms).head?.key === head.key && keys.every((key) => namingKeys(other.terms).includes(key)),
			)
		)
			mention.wanted =
				isTask(mention) && !later.some((other) => isTimed(other) || isTask(other) || isPlainLabor(other));
	});
};

/** Gives work that is sold by a measure the one such measure said in passing: "it's 2,400 square feet. Final clean." */
export const lendMeasures = (job: Job): void => {
	const spare = job.mentions
		.filter(({ wanted }) => !wanted)
		.flatMap(amountsOf)
		.filter(({ role }) => role === 'measure');
	for (const mention of job.mentions) {
		if (!mention.wanted || amountsOf(mention).length > 0) continue;
		const unit = isPriced(mention) ? pricesOf(mention)[0]?.unit : entryOf(mention.match)?.unit;
		const fitting = spare.filter((measure) => measure.unit === unit);
		if (fitting.length === 1) mention.terms = [...fitting, ...mention.terms];
	}
};

/** Chooses between items that differ in size by a size in `remarks`: "it's a two story house … clean the gutters". */
export const settleTwins = (job: Job, remarks: readonly Mention[]): void => {
	const sizes = remarks
		.filter(({ terms }) => !hasRole(terms, 'existing'))
		.flatMap(({ terms }) =>
			terms.filter((term) => isFigure(term) && (term.role === 'size' || term.role === 'count') && term.unit),
		)
		.slice(0, NEIGHBORS);
	const hasSaidSize = ({ parts }: Entry): boolean =>
		parts.some((part) => part.size?.unit && sizes.some((_, index) => saysPart(sizes, index, part)));
	for (const mention of job.mentions) {
		if (!mention.wanted || mention.match.entries.length < 2) continue;
		const entries = mention.match.entries.filter(hasSaidSize);
		if (entries.length === 1) mention.match = { ...mention.match, entries };
	}
};
