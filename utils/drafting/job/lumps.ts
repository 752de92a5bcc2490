import { hasRole, isAmount, isArticle, isFigure, isPlural } from '@/utils/text/terms';
import { HOUR } from '@/utils/text/units';
import { getSingleEntry } from '../book/match';
import { getSubject } from '../book/subject';
import {
	amountsOf,
	isFull,
	isInBook,
	isPlainLabor,
	isPriced,
	isTask,
	isTimed,
	namesGoods,
	pricesOf,
	revise,
	type Job,
	type Mention,
} from './mention';

/** "Scrape and [paint the porch]". */
const sharesObject = (first: Mention, second: Mention): boolean => {
	const isBareVerb = first.terms.at(-1)?.role === 'action' && !hasRole(first.terms, 'thing', 'place');
	return (
		isBareVerb &&
		second.terms.find(({ role }) => role !== 'place')?.role === 'action' &&
		(!isInBook(first) || isPriced(second))
	);
};

/** "Power wash the deck and [the steps, three hours]", where the book sells power washing by the hour. */
const sharesHourlyItem = (first: Mention, second: Mention): boolean => {
	const isHourlyTask = isTask(first) && getSingleEntry(first.match)?.unit === HOUR;
	return isHourlyTask && isTimed(second) && second.match.byDefault && !isTask(second) && !isPlainLabor(second);
};

/** "PVC and [fittings, 300]", "assemble a desk and [two chairs, 2 hours]". */
const sharesCost = (first: Mention, second: Mention): boolean => {
	const hasCost = isPriced(second) || isTimed(second);
	const isBookGoods =
		isTask(first) && getSingleEntry(first.match)?.item.kind === 'material' && hasRole(first.terms, 'pronoun');
	if (first.match.full || isBookGoods || (!hasCost && (isInBook(first) || isInBook(second)))) return false;
	if ((isPlainLabor(second) && isTimed(second)) || pricesOf(second).some(({ unit }) => unit)) return false;

	const isMeasured = hasRole(first.terms, 'measure') && isPriced(second);
	if (isMeasured || (isPriced(second) && second.terms.some(({ name }) => name?.complete))) return false;

	const [opening] = second.terms;
	if (isFigure(opening) && !(isTask(first) && opening.role === 'count' && isTimed(second))) return false;
	if (!isTask(first))
		return (
			!isArticle(opening) &&
			!isTask(second) &&
			!first.terms.some(isAmount) &&
			!(
				hasRole(first.terms, 'a') &&
				(isInBook(first) || isInBook(second) || !isPriced(second) || hasRole(second.terms, 'link'))
			)
		);
	if (isTask(second)) return opening?.role === 'action' && !isInBook(first);
	return !hasRole(second.terms, 'link') && (isTimed(second) || !hasRole(second.terms, 'a'));
};

/** True when two mentions joined by "and" are one line. With `inList`, a comma joins them too. */
const isJoinedTo = (first: Mention, second: Mention, inList: boolean): boolean => {
	const [conjunction, ...otherOpeners] = second.opener;
	const isLinked = otherOpeners.length === 0 && (conjunction?.role === 'and' || (inList && conjunction?.text === ','));
	if (
		!isLinked ||
		isFull(second) ||
		!(first.requested || (first.mood === 'list' && namesGoods(first) && isPriced(second))) ||
		first.unpriced ||
		isPriced(first) ||
		isTimed(first)
	)
		return false;
	return sharesObject(first, second) || sharesHourlyItem(first, second) || sharesCost(first, second);
};

/** "A fill valve and a flapper, [60 for both]". */
const isCoveredBy = (first: Mention, second: Mention, merged: number): boolean => {
	const cue = second.terms.find(
		({ role, text }, index) =>
			role === 'together' || role === 'lump' || (text === 'both' && second.terms[index + 1]?.text === 'for'),
	);
	if (!cue || !isPriced(second) || !first.requested || isPriced(first) || first.sentence < second.sentence - 1)
		return false;
	const isSeveral =
		merged === 0 &&
		(amountsOf(second).some((amount) => amount !== cue) || getSubject(second.terms).core.some(isPlural));
	if (/both|two/.test(cue.text)) return merged === 0 && !isSeveral;
	return !hasRole(second.opener, 'stop') && (cue.role === 'together' || (cue.text === 'for all' && !isSeveral));
};

/** Joins the things that share one price or one stretch of hours into one line. */
export const mergeLumps = (job: Job): void => {
	for (let at = job.mentions.length - 1, merged = 0; at > 0; at--) {
		const [first, second] = [job.mentions[at - 1], job.mentions[at]];
		if (
			!first ||
			!second?.requested ||
			!(isJoinedTo(first, second, merged > 0) || isCoveredBy(first, second, merged))
		) {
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
