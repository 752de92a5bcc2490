import { hasRole, isNaming } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { isTask, isTimed } from '../job/mention';
import type { Doubt } from './doubt';
import { PRICE_DOUBTS } from './prices';
import { QUANTITY_DOUBTS } from './quantities';

/** "Showed up at 10". */
const hasNoSubject: Doubt = (mention, { amount }) =>
	!mention.terms.some(isNaming) && !amount && !hasRole(mention.terms, 'lump', 'together') && !isTimed(mention);

/** "She has two old toilets" names the object of "Toilet installation", and asks for nothing. */
const lacksRequest: Doubt = (mention, { price, entry }) => {
	const describesSite =
		mention.mood === 'remark' || mention.mood === 'supplied' || hasRole(mention.terms, 'supplied', 'existing');
	return (
		describesSite &&
		!price &&
		entry?.item.kind === 'labor' &&
		entry.unit === EACH &&
		!(mention.terms[0]?.role === 'count' && hasRole(mention.terms, 'fault')) &&
		!mention.match.full &&
		(entry.parts.some(({ role }) => role === 'action') || !hasRole(mention.terms, 'count')) &&
		!isTask(mention)
	);
};

const DOUBTS = [hasNoSubject, lacksRequest, ...PRICE_DOUBTS, ...QUANTITY_DOUBTS];

/** True when the reading of `mention` is too weak for the drafter to price it. The guard still accepts a model that agrees with it. */
export const isDoubtful: Doubt = (mention, pricing) =>
	mention.uncertain || DOUBTS.some((hasDoubt) => hasDoubt(mention, pricing));
