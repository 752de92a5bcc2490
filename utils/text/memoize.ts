const MAX_CACHE_SIZE = 20_000;

/** Caches a pure function of a string. The cache is cleared when it reaches `MAX_CACHE_SIZE` entries. */
export const memoize = <Value>(compute: (key: string) => Value): ((key: string) => Value) => {
	const cache = new Map<string, Value>();
	return (key) => {
		const cached = cache.get(key);
		if (cached !== undefined) return cached;
		if (cache.size >= MAX_CACHE_SIZE) cache.clear();
		const value = compute(key);
		cache.set(key, value);
		return value;
	};
};
