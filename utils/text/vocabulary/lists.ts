/** A list of single words, parted by spaces. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** A list of words and phrases, parted by commas. */
export const phraseList = (phrases: string): string[] => phrases.trim().split(/\s*,\s*/);
