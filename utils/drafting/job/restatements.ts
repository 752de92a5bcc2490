import { hasRole, isFigure, isNaming } from '@/utils/text/terms';
import { getSingleEntry } from '../book/match';
import { restated } from './corrections';
import {
	amountsOf,
	isAdditional,
	isInBook,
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
import { findAntecedent } from './references';

/** "Two dimmers … the dimmers are 48 each": the later statement wins. False when the clause is new work. */
export const applyRestatement = (job: Job, clause: Mention): boolean => {
	const earlier = findAntecedent(job, clause);
	if (!earlier || (isTimed(clause) !== isTimed(earlier) && !isPlainLabor(clause))) return false;
	const isFurther = (hasRole(clause.terms, 'a') || isAdditional(clause)) && clause.terms[0]?.role !== 'the';
	const isOtherWork =
		isTask(earlier) !== isTask(clause) &&
		(getSingleEntry(clause.match) !== getSingleEntry(earlier.match) || isPriced(earlier));
	const isItsMaterial =
		isTask(earlier) &&
		!isTask(clause) &&
		!isPlainLabor(clause) &&
		(isPriced(clause) || clause.match.full || (isInBook(clause) && !isInBook(earlier))) &&
		!(clause.match.full && getSingleEntry(clause.match) === getSingleEntry(earlier.match));
	const isElsewhere =
		clause.terms.some(({ role, key }) => role === 'place' && !namingKeys(earlier.terms).includes(key)) &&
		(hasRole(earlier.terms, 'place') || clause.mood === 'order');
	const hasOwnAmount = amountsOf(clause).length > 0 && (amountsOf(earlier).length > 0 || hasRole(earlier.terms, 'a'));
	const hasOwnPrice = isPriced(clause) && isPriced(earlier) && !hasRole(clause.terms, 'the');
	const isOtherItem =
		clause.match.full &&
		isInBook(earlier) &&
		getSingleEntry(earlier.match) !== null &&
		getSingleEntry(clause.match) !== getSingleEntry(earlier.match);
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
