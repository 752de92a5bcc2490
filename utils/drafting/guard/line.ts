import type { WireLine } from '@/types/api';
import type { CheckedLine, FlagReason } from '@/types/draft';
import { LIMITS } from '@/types/limits';
import { toThreeDecimals } from '@/utils/money';
import type { Book } from '../book';
import { getSingleEntry } from '../book/match';
import { isInBook } from '../job/mention';
import { shortened, withoutPlaceholders } from '../wording';
import { isSameNumber, type Claim } from './claims';
import { getClaimPricing, getPriceSource } from './price';
import type { Source } from './sources';

const isUsableQty = (qty: number): boolean => qty >= 0.001 && qty <= LIMITS.qty;
const isUsablePrice = (price: number, qty: number): boolean =>
	price * 100 <= LIMITS.priceCents && price * 100 * qty <= LIMITS.lineCents;

export const flagLine = (line: CheckedLine, flagReason: FlagReason): CheckedLine => ({
	...line,
	flagged: true,
	flagReason,
});

export const sanitizeDescription = ({ description }: WireLine): string =>
	shortened(withoutPlaceholders(description), LIMITS.nameChars);

/** A copy of `line` that is safe to store and show, with its price and its claims removed. */
const sanitizeLine = (line: WireLine): CheckedLine => ({
	kind: line.kind,
	description: sanitizeDescription(line),
	qty: isUsableQty(line.qty) ? toThreeDecimals(line.qty) : 1,
	unit: shortened(withoutPlaceholders(line.unit), LIMITS.unitChars),
	unitPrice: null,
	priceSource: 'none',
	quote: null,
	item: null,
	flagged: false,
	flagReason: null,
	priceChoices: [],
});

/** Checks the price and the quantity of `claim` against `source`, which is undefined when the text has no such work. */
export const checkLine = (claim: Claim, source: Source | undefined, book: Book): CheckedLine => {
	const { unitPrice, qty } = claim.line;
	const priceFailure = unitPrice === null ? 'no_price' : 'unverified_price';
	if (!source) return flagLine(sanitizeLine(claim.line), priceFailure);

	const pricing = getClaimPricing(claim, source, book);
	const item = pricing.entry?.item;
	const line = { ...sanitizeLine(claim.line), item: item?.name ?? null, quote: source.quote };
	const priceSource =
		unitPrice !== null && isUsablePrice(unitPrice, line.qty) ? getPriceSource(unitPrice, pricing, item) : 'none';
	if (priceSource === 'none') {
		const priceChoices = pricing.spoken.filter((price) => isUsablePrice(price, line.qty));
		if (priceChoices.length > 1) return flagLine({ ...line, priceChoices }, 'unclear_price');
		const isItemAmbiguous =
			priceChoices.length === 0 && isInBook(source.mention) && !getSingleEntry(source.mention.match);
		return flagLine({ ...line, priceChoices }, isItemAmbiguous ? 'unclear_item' : priceFailure);
	}

	const pricedLine = { ...line, priceSource, unitPrice: pricing.spoken[0] ?? item?.price ?? null };
	const isQtyTraced =
		isUsableQty(qty) &&
		((isSameNumber(qty, pricing.qty) && !pricing.unsureQty) || (qty > 1 && source.nearbyCounts.includes(qty)));
	return isQtyTraced ? pricedLine : flagLine(pricedLine, 'untraced_quantity');
};
