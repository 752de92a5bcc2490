import type { WireLine } from '@/types/api';
import { readNumbers } from '@/utils/drafting';
import type { JobCase } from './jobs';

/** A job's right lines with one wrong price among them, at `index`, and with claims to match it. */
export interface Plant {
	sort: 'made up' | 'misplaced';
	lines: WireLine[];
	index: number;
}

/** How many other items' prices are tried on each line. Those that share a word with it come first. */
const ITEMS_TRIED = 3;

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];

export const plantWrongPrices = ({ text, priceBook, lines }: JobCase): Plant[] => {
	const numbers = readNumbers(text);
	const known = new Set([
		...priceBook.map(({ price }) => price),
		...numbers.flatMap(({ value, asCents }) => [value, asCents]),
	]);

	return lines.flatMap((line, index) => {
		let madeUp = Math.round((line.unitPrice ?? 40) * 1.2) + 3;
		while (known.has(madeUp)) madeUp++;

		const sharedWords = (name: string): number =>
			wordsOf(name).filter((word) => wordsOf(line.description).includes(word)).length;
		const rotated = [...priceBook.slice(index), ...priceBook.slice(0, index)];
		const misplaced: Partial<WireLine>[] = [
			...rotated
				.filter(({ price }) => price !== line.unitPrice)
				.sort((one, other) => sharedWords(other.name) - sharedWords(one.name))
				.slice(0, ITEMS_TRIED)
				.map(({ name, price }) => ({ unitPrice: price, priceSource: 'book' as const, item: name })),
			...numbers.map(({ value, start, end }) => ({
				unitPrice: value,
				priceSource: 'spoken' as const,
				item: null,
				quote:
					lines.find((other) => other.priceSource === 'spoken' && other.unitPrice === value)?.quote ??
					text.slice(start, end),
			})),
		];
		const planted = (sort: Plant['sort'], claims: Partial<WireLine>): Plant => ({
			sort,
			index,
			lines: lines.map((other) => (other === line ? { ...line, ...claims } : other)),
		});
		return [
			planted('made up', { unitPrice: madeUp, priceSource: line.priceSource === 'book' ? 'book' : 'spoken' }),
			...misplaced
				.filter(({ unitPrice }) => unitPrice !== line.unitPrice)
				.map((claims) => planted('misplaced', claims)),
		];
	});
};
