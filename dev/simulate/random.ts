import { createHash } from 'node:crypto';

export interface Random {
	/** Returns an integer from 0 to `limit - 1`. */
	nextInt(limit: number): number;
	nextBoolean(probability: number): boolean;
	nextId(): string;
	/** Returns undefined if `items` is empty. */
	pickItem<Item>(items: readonly Item[]): Item | undefined;
	shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** Returns a deterministic generator: each value is a hash of `seed` and a counter. */
export const createRandom = (seed: number | string): Random => {
	let counter = 0;
	const nextBytes = (): Buffer => createHash('md5').update(`${seed}:${counter++}`).digest();
	const nextFraction = (): number => nextBytes().readUInt32BE() / 2 ** 32;
	const nextInt = (limit: number): number => Math.floor(nextFraction() * limit);

	return {
		nextInt,
		nextBoolean: (probability) => nextFraction() < probability,
		nextId: () => nextBytes().toString('hex'),
		pickItem: (items) => items[nextInt(items.length)],
		shuffleItems: (items) =>
			items
				.map((item) => ({ item, sortKey: nextFraction() }))
				.sort((a, b) => a.sortKey - b.sortKey)
				.map(({ item }) => item),
	};
};
