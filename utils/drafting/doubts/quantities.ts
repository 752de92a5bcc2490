import { hasRole, isFigure, isNaming, isPlural } from '@/utils/text/terms';
import { unitNamed } from '@/utils/text/units';
import { getSubject } from '../book/subject';
import { amountsOf } from '../job/mention';
import type { Doubt } from './doubt';

/** More than this many of an item that costs more than `MAX_BULK_PRICE` is probably a misread price or rating. */
const MAX_PLAUSIBLE_COUNT = 75;
const MAX_BULK_PRICE = 20;

/** "The 50 receptacle is $24". */
const countsSingularSubject: Doubt = ({ terms }, { amount }) => {
	if (amount?.role !== 'count' || amount.value === 1) return false;
	const following = terms.slice(terms.indexOf(amount) + 1);
	const verbIndex = following.findIndex((term) => !isNaming(term));
	return verbIndex > 0 && following[verbIndex]?.text === 'is' && !following.slice(0, verbIndex).some(isPlural);
};

/** "240 circuits", or a price run together with a count: "one fifty two cords". */
const hasImplausibleCount: Doubt = (_, { amount, price, entry }) =>
	amount !== null &&
	!unitNamed(amount.unit) &&
	((amount.role === 'count' && amount.asCents !== null) ||
		(!price && entry !== null && amount.value > MAX_PLAUSIBLE_COUNT && entry.item.price > MAX_BULK_PRICE));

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

/** "Dimmer 55 x 2" was read as a size that no item has. */
const hasUnexplainedProduct: Doubt = ({ terms }, { amount, price }) => {
	const last = terms.at(-1);
	return !amount && !price && last?.role === 'size' && !last.name && /^\d+ x \d+$/.test(last.text);
};

/** "A flood light over each door" is an unstated number of lights. */
const isUncountedDistribution: Doubt = ({ terms }, { amount, price }) =>
	(amount?.value ?? 1) === 1 &&
	!price &&
	terms.some(({ role }, index) => role === 'each' && terms[index - 1]?.role === 'preposition');

/** "Wax rings", with no count. */
const hasUncountedPlural: Doubt = ({ terms }, { amount, price, entry }) => {
	const { head } = getSubject(terms);
	if (amount || price || !entry || !head || !isPlural(head) || hasRole(terms, 'a')) return false;
	const { name, aliases, kind, unit } = entry.item;
	// "Gutter cleaning" covers all the gutters, where "Paint door" is for one door.
	const isPerPiece = kind === 'material' || name.toLowerCase().endsWith(head.text.replace(/e?s$/, ''));
	return isPerPiece && !/s\b|set|pair|kit|job|lot/i.test([name, unit, ...aliases].join(' '));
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

export const QUANTITY_DOUBTS = [
	countsSingularSubject,
	hasImplausibleCount,
	hasUnusedDuration,
	hasUnusedCount,
	hasUnexplainedCount,
	hasUnexplainedProduct,
	isUncountedDistribution,
	hasUncountedPlural,
	countsPlacesAsGoods,
	hasUncountedPeriod,
];
