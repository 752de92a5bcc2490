import type { BookItem, WireLine } from '@/types/api';
import { HOUR } from '@/utils/text/units';
import type { Book, Entry } from '../book';
import { compareName } from '../book/fit';
import { getSingleEntry, isSpecialRate } from '../book/match';
import { isContradicted } from '../book/objections';
import { getSubject } from '../book/subject';
import { isInBook, isTimed } from '../job/mention';
import { getPricing, type Pricing } from '../pricing';
import { isSameNumber, type Claim } from './claims';
import type { Source } from './sources';

/**
 * The item that `claim` names, where the speaker's words match no item and do not contradict this one: "the commode
 * wobbles" drafted as "Toilet reset".
 */
const findParaphrasedEntry = ({ line, match }: Claim, { mention }: Source, book: Book): Entry | null => {
	const describedEntry = match.full && !match.byDefault ? getSingleEntry(match) : null;
	const names = book.names.filter(({ entry }) =>
		describedEntry ? entry === describedEntry : entry.item.name === line.item,
	);
	const entry = getSingleEntry({ entries: names.map((name) => name.entry) });
	if (!entry || (isInBook(mention) && !mention.match.byDefault)) return null;
	if (isTimed(mention) !== (entry.unit === HOUR) || (entry.unit === HOUR && names.some(isSpecialRate))) return null;

	const subject = getSubject(mention.terms);
	const fits = names.map((name) => compareName(subject, name));
	const overlappingFits = fits.filter(({ said }) => said.length > 0);
	if (overlappingFits.length > 0) return overlappingFits.every(isContradicted) ? null : entry;
	return describedEntry && mention.requested && !isTimed(mention) && !fits.some(isContradicted) ? entry : null;
};

/** The pricing of `source`, with `entry` set only to an item that both the line and the speaker's words are about. */
export const getClaimPricing = (claim: Claim, source: Source, book: Book): Pricing => {
	const { mention, pricing } = source;
	const { line, match } = claim;
	if (pricing.spoken.length > 0)
		return mention.match.full || mention.match.byDefault ? pricing : { ...pricing, entry: null };
	if (line.description === source.description && (line.item ?? null) === (pricing.entry?.item.name ?? null))
		return pricing;

	const paraphrasedEntry = findParaphrasedEntry(claim, source, book);
	if (paraphrasedEntry)
		return getPricing({ ...mention, match: { entries: [paraphrasedEntry], full: false, byDefault: false } });
	const namesAnotherItem = match.full && !match.byDefault && !match.entries.some((entry) => entry === pricing.entry);
	return namesAnotherItem && line.description !== source.description ? { ...pricing, entry: null } : pricing;
};

/** Where `price` really comes from. A spoken price beats the book's. */
export const getPriceSource = (
	price: number,
	{ spoken }: Pricing,
	item: BookItem | undefined,
): WireLine['priceSource'] => {
	const [spokenPrice, ...otherReadings] = spoken;
	if (spokenPrice !== undefined)
		return otherReadings.length === 0 && isSameNumber(price, spokenPrice) ? 'spoken' : 'none';
	return item && isSameNumber(price, item.price) ? 'book' : 'none';
};
