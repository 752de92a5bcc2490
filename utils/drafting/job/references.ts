import { isFigure } from '@/utils/text/terms';
import { entryOf } from '../book/match';
import { BROAD } from '../book/names';
import { subjectOf } from '../book/subject';
import { isPlainLabor, isTimed, namingKeys, recent, type Job, type Mention } from './mention';

/** Whether a later clause names nothing but an earlier mention: "the pump" after "a Zoeller sump pump". */
export const refersTo = (later: Mention, earlier: Mention): boolean => {
	const [entry, earlierEntry] = [entryOf(later.match), entryOf(earlier.match)];
	if (entry && entry === earlierEntry && !later.match.byDefault) return true;
	const { core } = subjectOf(later.terms);
	const keys = namingKeys(core);
	const earlierKeys = namingKeys(earlier.terms);
	const sizesAgree = core.filter(isFigure).every((size) => earlier.terms.some(({ text }) => text === size.text));
	const earlierHead = subjectOf(earlier.terms).head;
	const namesItsCore = keys.some((key) => !BROAD.has(key) && namingKeys(subjectOf(earlier.terms).core).includes(key));
	return (
		sizesAgree && (namesItsCore || !earlierHead) && keys.length > 0 && keys.every((key) => earlierKeys.includes(key))
	);
};

/** The work that a clause speaks of again, if any. */
export const antecedentOf = (job: Job, later: Mention): Mention | undefined => {
	const wanted = recent(job).filter((mention) => mention.wanted);
	const entry = entryOf(later.match);
	if (isPlainLabor(later))
		return wanted.find((mention) => isPlainLabor(mention) || (isTimed(mention) && mention.match.byDefault));
	return (
		wanted.find((mention) => entry && !later.match.byDefault && entryOf(mention.match) === entry) ??
		wanted.find((mention) => refersTo(later, mention))
	);
};
