import type { BookItem, WireLine } from '@/types/api';
import type { Book, Entry } from '../book';
import { fitOf, hasOtherSize } from '../book/fit';
import { entryOf } from '../book/match';
import { subjectOf } from '../book/subject';
import { isInBook, isTimed } from '../job/mention';
import { sameNumber, type Claim, type Source } from './sources';

/** The words name no item, and the line names one: "unclog the sink" drafted as "Drain clearing". */
const paraphrasedEntry = (claim: Claim, { mention }: Source, book: Book): Entry | null => {
	const entry = entryOf(claim.match);
	if (!entry || !claim.match.full || isInBook(mention) || mention.unpriced || isTimed(mention) !== claim.hourly)
		return null;
	const subject = subjectOf(mention.terms);
	return book.names.some((name) => name.entry === entry && hasOtherSize(fitOf(subject, name))) ? null : entry;
};

/** The price book item that both a line and the words it came from are about. */
export const itemOf = (claim: Claim, source: Source, book: Book): BookItem | null => {
	const { mention, pricing } = source;
	if (pricing.spoken.length > 0)
		return mention.match.full || mention.match.byDefault ? (pricing.entry?.item ?? null) : null;
	if (!pricing.entry) return paraphrasedEntry(claim, source, book)?.item ?? null;
	const namesAnother = claim.match.full && !claim.match.byDefault && !claim.match.entries.includes(pricing.entry);
	return namesAnother && claim.line.description !== source.description ? null : pricing.entry.item;
};

/** Where a price really comes from. A price that was said beats the book's. */
export const priceSourceOf = (price: number, { pricing }: Source, item: BookItem | null): WireLine['priceSource'] => {
	const [said, ...otherReadings] = pricing.spoken;
	if (said !== undefined) return otherReadings.length === 0 && sameNumber(price, said) ? 'spoken' : 'none';
	return item && sameNumber(price, item.price) ? 'book' : 'none';
};
