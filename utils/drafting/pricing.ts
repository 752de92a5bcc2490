import { WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, type Figure } from '@/utils/text/terms';
import { EACH, unitNamed } from '@/utils/text/units';
import { METERED_UNITS } from '@/utils/text/vocabulary/units';
import type { Entry } from './book';
import { getSingleEntry } from './book/match';
import { getSubject } from './book/subject';
import { amountsOf, isTask, pricesOf, type Mention } from './job/mention';
import {
	amountFor,
	convertAmount,
	fitsUnit,
	getRatio,
	getSizeAmounts,
	isBareAmount,
	isItemSize,
	MAX_BARE_COUNT,
	qtyOf,
} from './quantity';

/** What the words and the price book say that a mention costs. The drafter writes it down, and the guard checks against it. */
export interface Pricing {
	qty: number;
	/** The figure that gave the quantity. */
	amount: Figure | null;
	/** The figure that gave the spoken price. */
	price: Figure | null;
	/** The words leave the quantity open: "a few hours", "some pipe". */
	unsureQty: boolean;
	/** The prices that were said: none, one, or several where the words can be read more than one way. */
	spoken: number[];
	/** The item whose price applies when none was said. */
	entry: Entry | null;
}

/** From this many on, "four fifty each" is as likely 4.50 as 450. */
const MANY = 5;

/** "One forty" is 140 unless the book or the unit makes it 1.40. "Twelve fifty" with neither could be both. */
const getPriceReadings = (price: Figure, mention: Mention, amount: Figure | undefined): number[] => {
	const { value, asCents, from } = price;
	if (from !== null) return [from, value];
	if (asCents === null) return [value];
	const [entry] = mention.match.entries;
	const typical =
		(amount || entry?.unit === EACH ? entry?.item.price : undefined) ??
		unitNamed(price.unit === EACH || !price.unit ? (amount?.unit ?? null) : price.unit)?.typical;
	if (typical) return [getRatio(value, typical) <= getRatio(asCents, typical) ? value : asCents];
	const isLarge =
		isTask(mention) || hasRole(mention.terms, 'labor') || WHOLE_THINGS.has(getSubject(mention.terms).head?.key ?? '');
	// Prices that end in 99 or 95 are usually said with their cents.
	if (!isLarge && value % 100 >= 95 && (value >= 1000 || value % 100 === 99))
		return value >= 1000 ? [asCents] : [asCents, value];
	if ((amount?.value ?? 1) >= MANY)
		return isLarge && value < 1000 && (amount?.value ?? 1) < MANY * 2 ? [value] : [asCents, value];
	return value < 1000 || (isLarge && !amount) ? [value] : [asCents, value];
};

/** Whether a price is for one of several, for all of them, or does not say. */
const getPriceBasis = (price: Figure, mention: Mention, amount: Figure): 'each' | 'lump' | null => {
	const { terms, match } = mention;
	const lead = terms[terms.indexOf(price) - 1];
	if (price.unit !== null || hasRole(terms, 'each') || amount.value === 1) return 'each';
	if (hasRole(terms, 'lump', 'together')) return 'lump';
	if (/^(at|@)$/.test(lead?.text ?? '') || (lead === amount && amount.role === 'count')) return 'each';
	if (lead?.text === 'for' || terms.indexOf(price) < terms.indexOf(amount)) return 'lump';
	const [entry] = match.entries;
	if (entry && amount.role === 'measure' && amount.unit !== entry.unit && entry.item.kind !== 'material') return 'lump';
	const usual = entry?.item.price;
	if (usual) return getRatio(price.value, usual) < getRatio(price.value, usual * amount.value) ? 'each' : 'lump';
	if (price.value < amount.value / 2 && price.value < MAX_BARE_COUNT) return 'each';
	return lead?.role === 'link' ||
		isTask(mention) ||
		(amount.role !== 'count' &&
			METERED_UNITS.includes(amount.unit ?? '') &&
			price.value > 3 * (unitNamed(amount.unit)?.typical ?? 0))
		? 'lump'
		: null;
};

export const getPricing = (mention: Mention): Pricing => {
	const bareAmounts = pricesOf(mention).filter((figure) => isBareAmount(figure, mention));
	const amounts = [
		...getSizeAmounts(mention),
		...amountsOf(mention).filter((amount) => !isItemSize(amount, mention)),
		...bareAmounts,
	];
	const isInItemName = ({ role, value }: Figure): boolean =>
		role === 'bare' &&
		!mention.match.full &&
		mention.match.entries.some(({ item }) => item.name.match(/\d+/g)?.includes(String(value)));
	const candidates = pricesOf(mention).filter((figure) => !bareAmounts.includes(figure) && !isInItemName(figure));
	// In "2 @ 14 = 28" the last number is a total.
	const prices = candidates.filter(
		({ value }, index) =>
			!candidates.slice(0, index).some((rate) => amounts.some((amount) => amount.value * rate.value === value)),
	);
	const price = prices.at(-1);
	const entry = getSingleEntry(mention.match);
	const unit = price?.unit ?? entry?.unit ?? null;
	const said = amountFor(
		mention,
		amounts.map((amount) => convertAmount(amount, unit, entry)),
		unit,
	);

	if (price) {
		const basis = said ? getPriceBasis(price, mention, said) : 'lump';
		const amount = basis === 'lump' ? undefined : said;
		const lacksAmount =
			price.unit !== null &&
			(amount
				? !!unitNamed(price.unit) && !fitsUnit(amount, price.unit) && amount.unit !== `sq ${price.unit}`
				: !hasRole(mention.terms, 'a') || METERED_UNITS.includes(price.unit));
		const spoken = [...new Set(prices.flatMap((figure) => getPriceReadings(figure, mention, amount)))];
		return {
			qty: qtyOf(mention, amount),
			amount: amount ?? null,
			unsureQty: basis === null || lacksAmount || !!amount?.from,
			price,
			spoken,
			entry,
		};
	}

	// A flat price covers the whole job, whatever its size: "deep clean, 1,800 square feet".
	const isFlat =
		entry?.unit === EACH && entry.item.kind !== 'material' && unitNamed(said?.unit ?? null)?.sort === 'measure';
	const amount = isFlat ? undefined : said;
	const isPacked = entry?.unit === EACH && unitNamed(amount?.unit ?? null)?.sort === 'container';
	const applies = entry !== null && !mention.unpriced && (!amount || isPacked || fitsUnit(amount, entry.unit));
	const unsureQty = amount ? amount.from !== null : METERED_UNITS.includes(entry?.unit ?? '');
	return {
		qty: qtyOf(mention, amount),
		amount: amount ?? null,
		unsureQty,
		price: null,
		spoken: [],
		entry: applies ? entry : null,
	};
};
