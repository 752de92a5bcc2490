import { hasCurrency, hasRole, isFigure, isNaming, isNoun, isPlural, roleTest } from '@/utils/text/terms';
import { EACH, unitNamed } from '@/utils/text/units';
import { getSingleEntry } from './book/match';
import { getSubject } from './book/subject';
import { amountsOf, isTask, isTimed, type Mention } from './job/mention';
import type { Pricing } from './pricing';
import { getRatio, MIN_BARE_PRICE } from './quantity';

type Doubt = (mention: Mention, pricing: Pricing) => boolean;

/** A number with no currency that is this many times off the book's price is probably not that item's price. */
const MAX_PRICE_RATIO = 5;

/** More than this many of an item that costs more than `MAX_BULK_PRICE` is probably a misread price or rating. */
const MAX_PLAUSIBLE_COUNT = 75;
const MAX_BULK_PRICE = 20;

const isPriceCue = roleTest('link', 'want', 'cost', 'lump', 'more', 'a');

/** "Showed up at 10". */
const hasNoSubject: Doubt = (mention, { amount }) =>
	!mention.terms.some(isNaming) && !amount && !hasRole(mention.terms, 'lump', 'together') && !isTimed(mention);

/** "Subpanel two". */
const hasImplausiblePrice: Doubt = ({ match }, { amount, price, spoken: [value] }) => {
	if (!price || price.unit || hasCurrency(price) || value === undefined) return false;
	const bookPrice = match.full && !match.byDefault ? match.entries[0]?.item.price : undefined;
	if (bookPrice) return value < bookPrice && getRatio(value, bookPrice) > MAX_PRICE_RATIO;
	return (amount?.value ?? 1) === 1 && value < MIN_BARE_PRICE && /^(\d|[a-z]+)$/.test(price.text);
};

/** "Lead test 1952", "five ballasts … $6 each": a spoken price far from the book's belongs to something else. */
const contradictsBookPrice: Doubt = (mention, { amount, price, spoken: [value] }) => {
	const entry = mention.match.full && !mention.match.byDefault ? getSingleEntry(mention.match) : null;
	if (
		!entry?.item.price ||
		!price ||
		!value ||
		!getSubject(mention.terms).core.every(({ name, role }) => name ?? (role !== 'thing' && role !== 'place'))
	)
		return false;
	if (isTask(mention) && entry.item.kind === 'material') return false;
	const lumpCount = amount ? 1 : (amountsOf(mention)[0]?.value ?? (entry.unit === EACH ? 1 : NaN));
	return (
		getRatio(value, entry.item.price * lumpCount) > MAX_PRICE_RATIO &&
		(amount !== null || !mention.terms.some((term) => isNoun(term) && isPlural(term)))
	);
};

/** "Replaced five ballasts, twenty tubes at $6": two amounts and one unit price are two lines read as one. */
const hasCompetingAmounts: Doubt = (mention, { amount, price }) => {
	const [first] = amountsOf(mention);
	return (
		price !== null &&
		amount !== null &&
		first?.role === 'count' &&
		first.value > 1 &&
		first.start !== amount.start &&
		first.unit !== null &&
		!mention.terms.some(({ role, key }) => role === 'place' && key === first.unit)
	);
};

/** "The system's 16 years old, 8,900", "Rosa was there from 9": a number in a remark, with no word that makes it a price. */
const lacksPriceCue: Doubt = ({ terms, mood }, { price }) => {
	if (!price || price.unit || hasCurrency(price)) return false;
	const index = terms.indexOf(price);
	const [lead, cue] = [terms.slice(0, index), terms[index - 1]];
	const isIntroduced = isPriceCue(cue) || /^(for|to)$/.test(terms[index + 1]?.text ?? '') || cue?.text === 'for';
	if (cue?.role === 'preposition' && !/^(at|@|for|to|around|of)$/.test(cue.text) && lead.at(-2)?.role !== 'pronoun')
		return !isIntroduced;
	// "Sister joist 60" is a list entry.
	if (lead.length <= 3 && cue?.role === 'thing') return false;
	if (mood === 'report' && isNoun(cue) && hasRole(lead, 'place') && !hasRole(lead, 'a', 'action')) return !isIntroduced;
	return (
		mood === 'remark' && !isIntroduced && hasRole(lead, 'talk', 'other', 'person') && !hasRole(lead, 'action', 'want')
	);
};

/** "The 50 receptacle is $24". */
const countsSingularSubject: Doubt = ({ terms }, { amount }) => {
	if (amount?.role !== 'count' || amount.value === 1) return false;
	const following = terms.slice(terms.indexOf(amount) + 1);
	const verbIndex = following.findIndex((term) => !isNaming(term));
	return verbIndex > 0 && following[verbIndex]?.text === 'is' && !following.slice(0, verbIndex).some(isPlural);
};

/** Hours that the line does not use belong to other work. */
const hasUnusedDuration: Doubt = (mention, { amount, price }) =>
	amountsOf(mention).some(
		(other) => other.start !== amount?.start && other.role === 'duration' && (!price || amount !== null),
	);

/** "Two pop-ups" priced as one: a count that opens the phrase is the quantity. */
const hasUnusedCount: Doubt = ({ terms }, { amount, price }) =>
	!amount &&
	!price &&
	terms.find((term) => isNaming(term) || term.role === 'count')?.role === 'count' &&
	!hasRole(getSubject(terms).core.slice(0, 1), 'place');

/** "Expansion tank for two heaters": a count that the line does not use may be its quantity. */
const hasUnexplainedCount: Doubt = (mention, { amount, price }) =>
	!amount &&
	!price &&
	!hasRole(mention.terms, 'a') &&
	amountsOf(mention).some(
		({ role, value, unit }) =>
			role === 'count' && value > 1 && !mention.terms.some((term) => term.key === unit && term.role === 'place'),
	);

/** "A flood light over each door" is an unstated number of lights. */
const isUncountedDistribution: Doubt = ({ terms }, { amount, price }) =>
	(amount?.value ?? 1) === 1 &&
	!price &&
	terms.some(({ role }, index) => role === 'each' && terms[index - 1]?.role === 'preposition');

/** "Dimmer 55 x 2" was read as a size that no item has. */
const hasUnexplainedProduct: Doubt = ({ terms }, { amount, price }) => {
	const last = terms.at(-1);
	return !amount && !price && last?.role === 'size' && !last.name && /^\d+ x \d+$/.test(last.text);
};

/** "240 circuits", or a price run together with a count: "one fifty two cords". */
const hasImplausibleCount: Doubt = (_, { amount, price, entry }) =>
	amount !== null &&
	!unitNamed(amount.unit) &&
	((amount.role === 'count' && amount.asCents !== null) ||
		(!price && entry !== null && amount.value > MAX_PLAUSIBLE_COUNT && entry.item.price > MAX_BULK_PRICE));

/** "Wax rings", with no count. */
const hasUncountedPlural: Doubt = ({ terms }, { amount, price, entry }) => {
	const { head } = getSubject(terms);
	if (amount || price || !entry || !head || !isPlural(head) || hasRole(terms, 'a')) return false;
	const { name, aliases, kind, unit } = entry.item;
	// "Gutter cleaning" covers all the gutters, where "Paint door" is for one door.
	const isPerPiece = kind === 'material' || name.toLowerCase().endsWith(head.text.replace(/e?s$/, ''));
	return isPerPiece && !/s\b|set|pair|kit|job|lot/i.test([name, unit, ...aliases].join(' '));
};

/** "A new one would be nine grand". */
const isHypothetical: Doubt = ({ mood, terms }, { price }) =>
	price !== null && mood === 'remark' && hasRole(terms, 'pronoun') && terms.some(({ text }) => text === 'would be');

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

/** "Paint two bedrooms" is not two gallons of the book's "Paint". */
const countsPlacesAsGoods: Doubt = ({ terms }, { amount, price, entry }) =>
	!price &&
	entry?.item.kind === 'material' &&
	entry.unit !== amount?.unit &&
	terms.some(({ role, key, name }) => role === 'place' && !name && key === amount?.unit) &&
	amount?.role === 'count';

/** "Mowing for four weeks" is an unstated number of visits. */
const hasUncountedPeriod: Doubt = ({ terms }, { amount, price }) =>
	!amount &&
	!price &&
	terms.some(
		(term, index) =>
			isFigure(term) && /^(week|month)$/.test(term.unit ?? '') && /^(for|)$/.test(terms[index - 1]?.text ?? ''),
	);

const DOUBTS = [
	hasNoSubject,
	hasImplausiblePrice,
	contradictsBookPrice,
	hasCompetingAmounts,
	lacksPriceCue,
	countsSingularSubject,
	hasImplausibleCount,
	hasUnusedDuration,
	hasUnusedCount,
	hasUnexplainedCount,
	hasUnexplainedProduct,
	isUncountedDistribution,
	hasUncountedPlural,
	isHypothetical,
	lacksRequest,
	countsPlacesAsGoods,
	hasUncountedPeriod,
];

/** True when the reading of `mention` is too weak for the drafter to price it. The guard still accepts a model that agrees with it. */
export const isDoubtful: Doubt = (mention, pricing) =>
	mention.uncertain || DOUBTS.some((hasDoubt) => hasDoubt(mention, pricing));
