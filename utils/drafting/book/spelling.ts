import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { isEverydayWord, isKnownWord, keyOf } from '@/utils/text/lexicon';
import { memoize } from '@/utils/text/memoize';
import type { Book } from '.';

const MIN_MISSPELLING_LENGTH = 5;
const MIN_ABBREVIATION_LENGTH = 3;

const isDictionaryWord = memoize((word) => isKnownWord(word) || isEverydayWord(word));
const sortLetters = (word: string): string => [...word].sort().join('');
const removeVowels = memoize((word) => word.replace(/(?<=.)[aeiou]/g, '').replace(/(.)\1/g, '$1'));

/** True for a dropped, doubled or transposed letter, or a phonetic spelling. False for "stair" and "stain". */
const isMisspelling = (word: string, bookWord: string): boolean => {
	if (Math.abs(word.length - bookWord.length) > 2) return false;
	if (Math.max(word.length, bookWord.length) < MIN_MISSPELLING_LENGTH) return false;
	const editCount = distance(word, bookWord);
	if (editCount > 2) return false;
	if (editCount === 1 && (word.length !== bookWord.length || word.length > 7)) return true;
	if (sortLetters(word) === sortLetters(bookWord)) return true;
	return (editCount === 1 || bookWord.length > 7) && doubleMetaphone(word)[0] === doubleMetaphone(bookWord)[0];
};

/** True for a prefix ("evap") or a contraction without vowels ("fncng"). */
const isAbbreviation = (word: string, bookWord: string): boolean =>
	word.length >= MIN_ABBREVIATION_LENGTH &&
	(bookWord.startsWith(word) ? !isKnownWord(bookWord.slice(word.length)) : word === removeVowels(bookWord));

const getSingular = (word: string): string => (/[^s]s$/.test(word) ? word.slice(0, -1) : word);

/** True when `word` is in no dictionary, and misspells or abbreviates `bookWord`. */
export const isSpellingVariant = (word: string, bookWord: string): boolean => {
	if (bookWord[0] !== word[0] || isDictionaryWord(word)) return false;
	const [singular, bookSingular] = [word.replace(/s$/, ''), getSingular(bookWord)];
	return isMisspelling(singular, bookSingular) || isAbbreviation(singular, bookSingular);
};

/** Returns the word of `book` that an unknown `word` misspells or abbreviates, or else `word` itself. */
export const correctSpelling = (word: string, book: Book): string => {
	if (book.words.has(word) || isDictionaryWord(word) || book.byKey.has(keyOf(word))) return word;
	for (const bookWord of book.words)
		if (isSpellingVariant(word, bookWord)) return getSingular(bookWord) + (word.endsWith('s') ? 's' : '');
	return word;
};
