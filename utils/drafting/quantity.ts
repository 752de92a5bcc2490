import { keySet, WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isFigure, isPlural, type Figure } from '@/utils/text/terms';
import { DAY, EACH, unitNamed } from '@/utils/text/units';
import { METERED_UNITS } from '@/utils/text/vocabulary/units';
import type { Entry } from './book';
import { saysPart } from './book/covering';
import { isHalfDayRate } from './book/match';
import { getSubject } from './book/subject';
import { amountsOf, pricesOf, type Mention } from './job/mention';

/** A whole number with no currency below this is more often a count than a price. */
export const MIN_BARE_PRICE = 5;
export const MAX_BARE_COUNT = 30;

/** "A tune-up on two units" is two tune-ups. */
const GENERIC_COUNT_KEYS = keySet(['unit', 'system', 'visit', 'apartment', 'house', 'condo', 'building', 'location']);

export const getRatio = (one: number, other: number): number => Math.max(one, other) / Math.min(one, other);

/** "Blinds 6" is a count and "wax ring 15" a price, by how the number compares with the book's price. */
export const isBareAmount = (figure: Figure, mention: Mention): boolean => {
	if (figure.role !== 'bare' || /\.\d\d$/.test(figure.text)) return false;
	if (pricesOf(mention).some((other) => other !== figure && other.unit !== null))
		return amountsOf(mention).length === 0;
	const [entry] = mention.match.entries;
	if (!entry || amountsOf(mention).length > 0) return false;
	if (entry.unit !== EACH)
		return getRatio(figure.value, entry.item.price) > 3 && (entry.unit !== 'hr' || figure.value < entry.item.price);
	const { name, kind, price } = entry.item;
	if (figure.value < MIN_BARE_PRICE && figure.value < price / 10 && kind !== 'fee') return true;
	if (figure.value > MAX_BARE_COUNT || !getSubject(mention.terms).core.some(isPlural)) return false;
	// "Supplies" and "Gutters" are sold as a whole, and "Blinds" at 8.00 by the piece.
	const isSoldAsWhole = /s\b/i.test(name) && (kind !== 'labor' || price > MAX_BARE_COUNT / 2);
	return figure.value < price / 3 || !isSoldAsWhole;
};

/** "Forty gallon gas" is one "Water heater 40 gal gas". */
export const isItemSize = (amount: Figure, { match }: Mention): boolean =>
	amount.role === 'measure' &&
	match.entries.some(
		({ unit, parts }) => unit !== amount.unit && parts.some((part) => part.size?.unit && saysPart([amount], 0, part)),
	);

/** The sizes in a unit that the item is sold by: a 36" stump where grinding is priced by the inch. */
export const getSizeAmounts = ({ terms, match }: Mention): Figure[] =>
	terms
		.filter(isFigure)
		.filter(
			({ role, unit, name }) =>
				role === 'size' && !name && unitNamed(unit)?.sort === 'size' && match.entries[0]?.unit === unit,
		);

export const fitsUnit = (amount: Figure, unit: string): boolean =>
	amount.unit === unit ||
	amount.role === 'bare' ||
	(amount.role === 'count' && (!METERED_UNITS.includes(unit) || (amount.unit === null && /^\d/.test(amount.text))));

/** "Trim on 11 windows" for "Window trim", "backflow test on three devices". */
const countsWorkObjects = ({ terms, match }: Mention, amount: Figure): boolean => {
	const [entry] = match.entries;
	const index = terms.indexOf(amount);
	if (!entry || entry.item.kind === 'material' || hasRole(terms.slice(0, index), 'a')) return false;
	const countsItemNoun = entry.parts.some(({ key, text }) => key === amount.unit && !text.endsWith('s'));
	return (
		countsItemNoun ||
		(terms[index - 1]?.text === 'on' && hasRole(terms, 'action') && terms[index + 1]?.role === 'thing')
	);
};

/** "Flappers in all three toilets", "a flapper for each of the three toilets". */
const countsRecipients = ({ terms }: Mention, amount: Figure): boolean => {
	const lead = terms.slice(0, terms.indexOf(amount));
	const { head } = getSubject(terms);
	return (
		hasRole(lead, 'each') ||
		(head !== undefined &&
			head === lead.at(-2) &&
			isPlural(head) &&
			/^(in|on|for)$/.test(lead.at(-1)?.text ?? '') &&
			terms[lead.length + 1]?.role === 'thing')
	);
};

/** The amount that a price is to be multiplied by. A count of something else ("a pump for two sinks") is not. */
export const amountFor = (mention: Mention, amounts: readonly Figure[], unit: string | null): Figure | undefined => {
	const { core, head } = getSubject(mention.terms);
	const countsIt = (amount: Figure): boolean =>
		!amount.unit ||
		amount.unit === unit ||
		unit === 'room' ||
		GENERIC_COUNT_KEYS.has(amount.unit) ||
		core.some(({ key, text }) => key === amount.unit && text !== 'zones') ||
		countsWorkObjects(mention, amount) ||
		countsRecipients(mention, amount);
	const isItsSize = (amount: Figure): boolean =>
		/^(gal|ton)$/.test(amount.unit ?? '') && !isPlural(amount) && WHOLE_THINGS.has(head?.key ?? '');
	return (
		amounts.find((amount) => amount.unit === unit && unit !== null) ??
		amounts.find(({ role }) => role === 'duration' && unit !== EACH) ??
		amounts.find((amount) => amounts[0]?.value === 1 && amount.role === 'count' && countsRecipients(mention, amount)) ??
		amounts.find((amount) => (amount.role === 'count' || amount.role === 'bare') && countsIt(amount)) ??
		amounts.find((amount) => amount.role !== 'count' && !isItsSize(amount))
	);
};

/** Converts `amount` to what the price is for: "a pair of springs" is 2 springs, and "half a day" is 1 half day. */
export const convertAmount = (amount: Figure, unit: string | null, entry: Entry | null): Figure => {
	if (amount.unit === DAY && entry && isHalfDayRate(entry)) return { ...amount, value: amount.value * 2 };
	const isPricedSingly = unit === EACH && !/pair|set|s$/i.test(entry?.item.name ?? '');
	return amount.unit === 'pair' && isPricedSingly
		? { ...amount, role: 'count', value: amount.value * 2, unit: null }
		: amount;
};

export const qtyOf = (mention: Mention, amount: Figure | undefined): number => {
	const crew =
		amount?.role === 'duration' ? mention.terms.find((term): term is Figure => term.role === 'crew') : undefined;
	return (amount?.value ?? 1) * (crew?.value ?? 1);
};
