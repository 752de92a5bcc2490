import type { BookItem } from '@/types/api';
import { HOUR, readUnit } from '@/utils/text/units';
import type { Keyword } from './keywords';
import { searchItems, type SearchHit } from './search';

const MAX_ITEMS_SENT = 150;
/** The hourly rates and fees get this many of `MAX_ITEMS_SENT`, however many other items the text names. */
const RESERVED_ITEM_COUNT = 50;
/** Stops one vague word that fits hundreds of items from displacing the rest. */
const MAX_ITEMS_PER_KEYWORD = 3;

/** The items of `hits` that are among the best few for some word of the text. */
const getBestItems = <Item>(hits: readonly SearchHit<Item>[]): Item[] => {
	const itemCounts = new Map<Keyword, number>();
	return hits.flatMap(({ item, keywords }) => {
		const openKeywords = keywords.filter((keyword) => (itemCounts.get(keyword) ?? 0) < MAX_ITEMS_PER_KEYWORD);
		for (const keyword of new Set(openKeywords)) itemCounts.set(keyword, (itemCounts.get(keyword) ?? 0) + 1);
		return openKeywords.length > 0 ? [item] : [];
	});
};

/** What a flagged line offers, nearest first. */
export const nearestItems = <Item extends BookItem>(
	description: string,
	items: readonly Item[],
	count: number,
): Item[] =>
	searchItems(description, items)
		.slice(0, count)
		.map(({ item }) => item);

/** The part of a large price book that a job may need, in the book's order. */
export const likelyItems = <Item extends BookItem>(text: string, items: readonly Item[]): Item[] => {
	if (items.length <= MAX_ITEMS_SENT) return [...items];
	const hits = searchItems(text, items);
	const ratesAndFees = [
		...items.filter(({ unit }) => readUnit(unit) === HOUR),
		...items.filter(({ kind }) => kind === 'fee'),
	];
	const rankedItems = new Set([
		...ratesAndFees.slice(0, RESERVED_ITEM_COUNT),
		...getBestItems(hits),
		...ratesAndFees,
		...hits.map(({ item }) => item),
	]);

	// Two items of one name are a doubt, which is lost if only one of them is sent.
	const getName = ({ name }: BookItem): string => name.trim().toLowerCase();
	const names = new Set([...rankedItems].slice(0, MAX_ITEMS_SENT).map(getName));
	return items.filter((item) => names.has(getName(item)));
};
