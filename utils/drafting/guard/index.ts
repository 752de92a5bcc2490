import type { BookItem, WireLine } from '@/types/api';
import type { CheckedLine, FlagReason } from '@/types/draft';
import { LIMITS } from '@/types/limits';
import { toThreeDecimals } from '@/utils/money';
import { readBook, type Book } from '../book';
import { entryOf } from '../book/match';
import { isInBook } from '../job/mention';
import { shortened, withoutPlaceholders } from '../wording';
import { itemOf, priceSourceOf } from './price';
import { claimOf, sameNumber, sourcesIn, traceClaims, type Claim, type Source } from './sources';

const isUsableQty = (qty: number): boolean => qty >= 0.001 && qty <= LIMITS.qty;
const isUsablePrice = (price: number, qty: number): boolean =>
	price * 100 <= LIMITS.priceCents && price * 100 * qty <= LIMITS.lineCents;

const flagged = (line: CheckedLine, flagReason: FlagReason): CheckedLine => ({ ...line, flagged: true, flagReason });

/** A line that is safe to store and show, with nothing yet believed about its price. */
const tidied = (line: WireLine): CheckedLine => ({
	kind: line.kind,
	description: shortened(withoutPlaceholders(line.description), LIMITS.nameChars),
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

const checkLine = (drafted: WireLine, claim: Claim, source: Source | undefined, book: Book): CheckedLine => {
	const { unitPrice } = drafted;
	const failure = unitPrice === null ? 'no_price' : 'unverified_price';
	if (!source) return flagged(tidied(drafted), failure);

	const { mention, pricing } = source;
	const item = itemOf(claim, source, book);
	const line = { ...tidied(drafted), item: item?.name ?? null, quote: source.quote };
	const priceSource =
		unitPrice !== null && isUsablePrice(unitPrice, line.qty) ? priceSourceOf(unitPrice, source, item) : 'none';
	if (priceSource === 'none') {
		const priceChoices = pricing.spoken.filter((price) => isUsablePrice(price, line.qty));
		if (priceChoices.length > 1) return flagged({ ...line, priceChoices }, 'unclear_price');
		const hasRivals = priceChoices.length === 0 && isInBook(mention) && !entryOf(mention.match);
		return flagged({ ...line, priceChoices }, hasRivals ? 'unclear_item' : failure);
	}

	const priced = { ...line, priceSource, unitPrice: pricing.spoken[0] ?? item?.price ?? null };
	return sameNumber(drafted.qty, pricing.qty) && isUsableQty(drafted.qty) && !pricing.unsureQty
		? priced
		: flagged(priced, 'untraced_quantity');
};

/** The price guard: the same lines in order, each with a price that the text or the book gives it, or with a flag. */
export const checkDraft = (lines: readonly WireLine[], text: string, priceBook: readonly BookItem[]): CheckedLine[] => {
	const book = readBook(priceBook);
	const claims = lines.map((line) => claimOf({ ...line, description: tidied(line).description }, book));
	const sources = traceClaims(claims, sourcesIn(text, book), text);
	return claims.map((claim, index) => checkLine(claim.line, claim, sources[index], book));
};
