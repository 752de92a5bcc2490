import type { BookItem } from '@/types/api';
import { isFigure, type Term } from '@/utils/text/terms';
import { findCandidateNames, readBook, type Book } from './book';
import { saysPart } from './book/covering';
import { readTerms } from './book/terms';
import { readJob } from './job';

const MAX_ITEMS_SENT = 150;
/** Stops one vague word that fits hundreds of items from displacing the rest. */
const MAX_ITEMS_PER_MENTION = 3;

/** The items that share an index key with `terms`, the most fully said first. */
const rankItems = (terms: readonly Term[], book: Book): BookItem[] => {
	const keys = new Set(terms.map(({ key }) => key));
	const figures = terms.filter(isFigure);
	const scored = [...findCandidateNames(terms, book)].map(({ entry, parts }) => {
		const said = parts.filter((part) =>
			part.size ? figures.some((_, index) => saysPart(figures, index, part)) : keys.has(part.key),
		);
		return { item: entry.item, score: said.length / parts.length + said.length / 100 };
	});
	return [...new Set(scored.sort((one, other) => other.score - one.score).map(({ item }) => item))];
};

/** What a flagged line offers, nearest first. */
export const nearestItems = <Item extends BookItem>(
	description: string,
	items: readonly Item[],
	count: number,
): Item[] => {
	const book = readBook(items);
	return rankItems(readTerms(description, book), book).slice(0, count) as Item[];
};

/** The part of a large price book that a job may need, in the book's order. */
export const likelyItems = <Item extends BookItem>(text: string, items: readonly Item[]): Item[] => {
	if (items.length <= MAX_ITEMS_SENT) return [...items];
	const book = readBook(items);
	const mentions = readJob(text, book);
	const requestedItems = mentions
		.filter(({ requested }) => requested)
		.flatMap(({ match }) => match.entries.slice(0, MAX_ITEMS_PER_MENTION).map(({ item }) => item));
	const hourlyItems = book.hourly.map(({ entry }) => entry.item);
	const feeItems = items.filter(({ kind }) => kind === 'fee');
	const requiredItems = new Set([...requestedItems, ...hourlyItems, ...feeItems]);
	const terms = mentions.flatMap((mention) => mention.terms);
	const nearItems = requiredItems.size < MAX_ITEMS_SENT ? rankItems(terms, book) : [];
	const chosen = [...new Set([...requiredItems, ...nearItems])].slice(0, MAX_ITEMS_SENT);

	// Two items of one name are a doubt, which is lost if only one of them is sent.
	const nameOf = ({ name }: BookItem): string => name.trim().toLowerCase();
	const names = new Set(chosen.map(nameOf));
	return items.filter((item) => names.has(nameOf(item)));
};
