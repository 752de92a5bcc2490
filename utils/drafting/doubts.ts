import { hasRole, isNaming, isPlural } from '@/utils/text/terms';
import { subjectOf } from './book/subject';
import { amountsOf, isTimed, type Mention } from './job/mention';
import { getRatio, type Pricing } from './pricing';

type Doubt = (mention: Mention, pricing: Pricing) => boolean;

/** A number with no currency that is this many times off the book's price is probably not that item's price. */
const MAX_PRICE_RATIO = 5;
/** A whole number with no currency below this is more often a count than a price. */
const MIN_BARE_PRICE = 5;

/** "Showed up at 10". */
const hasNoSubject: Doubt = (mention, { amount }) =>
	!mention.terms.some(isNaming) && !amount && !hasRole(mention.terms, 'lump', 'together') && !isTimed(mention);

/** "Subpanel two". */
const hasImplausiblePrice: Doubt = ({ match }, { price, spoken: [value] }) => {
	if (price?.role !== 'bare' || value === undefined) return false;
	const bookPrice = match.full && !match.byDefault ? match.entries[0]?.item.price : undefined;
	if (bookPrice) return value < bookPrice && getRatio(value, bookPrice) > MAX_PRICE_RATIO;
	return value < MIN_BARE_PRICE && /^(\d|[a-z]+)$/.test(price.text);
};

/** "Filter drier, seven pounds": a measure or duration that the line does not use belongs to something else. */
const hasUnusedAmount: Doubt = (mention, { amount, price }) =>
	amountsOf(mention).some(
		(other) => other.start !== amount?.start && other.role === 'duration' && (!price || amount !== null),
	);

/** "Wax rings", with no count. */
const hasUncountedPlural: Doubt = ({ terms }, { amount, price, entry }) => {
	const { head } = subjectOf(terms);
	if (amount || price || !entry || !head || !isPlural(head) || hasRole(terms, 'a')) return false;
	const { name, aliases, kind, unit } = entry.item;
	// "Gutter cleaning" covers all the gutters, where "Paint door" is for one door.
	const isPerPiece = kind === 'material' || name.toLowerCase().endsWith(head.text.replace(/e?s$/, ''));
	return isPerPiece && !/s\b|set|pair|kit|job|lot/i.test([name, unit, ...aliases].join(' '));
};

/** "A new one would be nine grand". */
const isHypothetical: Doubt = ({ mood, terms }, { price }) =>
	price !== null && mood === 'remark' && hasRole(terms, 'pronoun') && terms.some(({ text }) => text === 'would be');

const DOUBTS = [hasNoSubject, hasImplausiblePrice, hasUnusedAmount, hasUncountedPlural, isHypothetical];

/** True when the reading of `mention` is too weak for the drafter to price it. The guard still accepts a model that agrees with it. */
export const isDoubtful: Doubt = (mention, pricing) => DOUBTS.some((hasDoubt) => hasDoubt(mention, pricing));
