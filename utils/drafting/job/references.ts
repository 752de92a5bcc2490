import { isFigure } from '@/utils/text/terms';
import { getSingleEntry } from '../book/match';
import { BROAD } from '../book/names';
import { getSubject } from '../book/subject';
import { isPlainLabor, isTimed, namingKeys, recent, type Job, type Mention } from './mention';

/** True when `later` names nothing that `earlier` does not: "the pump" after "a Zoeller sump pump". */
const refersTo = (later: Mention, laterKeys: readonly string[], earlier: Mention): boolean => {
	if (!laterKeys.every((key) => earlier.terms.some((term) => term.key === key))) return false;
	const { core, head } = getSubject(earlier.terms);
	const sizesAgree = getSubject(later.terms)
		.core.filter(isFigure)
		.every((size) => earlier.terms.some(({ text }) => text === size.text));
	return sizesAgree && (!head || laterKeys.some((key) => !BROAD.has(key) && namingKeys(core).includes(key)));
};

/** The work that a clause speaks of again, if any. */
export const findAntecedent = (job: Job, later: Mention): Mention | undefined => {
	const requested = recent(job).filter((mention) => mention.requested);
	const entry = getSingleEntry(later.match);
	if (isPlainLabor(later))
		return requested.find((mention) => isPlainLabor(mention) || (isTimed(mention) && mention.match.byDefault));
	const sameItem =
		entry && !later.match.byDefault ? requested.find(({ match }) => getSingleEntry(match) === entry) : undefined;
	const keys = namingKeys(getSubject(later.terms).core);
	return sameItem ?? (keys.length > 0 ? requested.find((mention) => refersTo(later, keys, mention)) : undefined);
};
