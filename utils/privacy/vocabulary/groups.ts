/** Groups are parted by spaces and their words by `/`. Each word maps to all the words that share a group with it. */
export const wordGroups = (groups: string): ReadonlyMap<string, readonly string[]> => {
	const related = new Map<string, string[]>();
	for (const group of groups.trim().split(/\s+/)) {
		const words = group.split('/');
		for (const word of words) related.set(word, [...(related.get(word) ?? []), ...words]);
	}
	return related;
};
