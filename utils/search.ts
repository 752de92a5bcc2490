/** Letters that Unicode does not split into a base and an accent, and the quotes that phone keyboards curl. */
const PLAIN: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', '’': "'", '‘': "'", '“': '"', '”': '"' };

/** Text without its case and accents, so that "cafe" finds "Café". */
export const folded = (text: string): string =>
	text
		.toLowerCase()
		.normalize('NFD')
		.replace(/[\u0300-\u036fłøđß’‘“”]/g, (mark) => PLAIN[mark] ?? '');

/** A search finds what holds every one of these, in any order. */
export const searchWords = (query: string): string[] => folded(query).split(/\s+/).filter(Boolean).slice(0, 12);

/** A list in name order that is quick to search on every key. */
export interface Directory<Item> {
	all: Item[];
	find(query: string): Item[];
}

export const directoryOf = <Item extends { name: string }>(
	items: readonly Item[],
	detailsOf: (item: Item) => string[],
): Directory<Item> => {
	const entries = items
		.map((item) => ({ item, text: folded([item.name, ...detailsOf(item)].join('\n')) }))
		.sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));
	return {
		all: entries.map(({ item }) => item),
		find: (query) => {
			const words = searchWords(query);
			return entries.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
		},
	};
};
