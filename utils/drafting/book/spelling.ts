import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { isKnownWord } from '@/utils/text/lexicon';
import type { Term } from '@/utils/text/terms';
import type { Book } from '.';
import type { Part } from './names';

const SHORTEST_MISSPELLING = 5;
const SHORTEST_ABBREVIATION = 4;

const sortedLetters = (word: string): string => [...word].sort().join('');
const singular = (word: string): string => word.replace(/s$/, '');

/** A letter dropped, doubled or swapped with its neighbor, or a spelling by ear. "Stair" is no slip for "stain". */
const isSlipFor = (said: string, meant: string): boolean => {
	if (said[0] !== meant[0] || Math.abs(said.length - meant.length) > 2) return false;
	if (Math.max(said.length, meant.length) < SHORTEST_MISSPELLING) return false;
	const edits = distance(said, meant);
	if (edits > 2) return false;
	if (edits === 1 && (said.length !== meant.length || said.length > 7)) return true;
	if (sortedLetters(said) === sortedLetters(meant)) return true;
	return (edits === 1 || meant.length > 7) && doubleMetaphone(said)[0] === doubleMetaphone(meant)[0];
};

const isShortFor = (said: string, meant: string): boolean =>
	said.length >= SHORTEST_ABBREVIATION && meant.startsWith(said) && !isKnownWord(meant.slice(said.length));

/** Reads each word that nothing knows as the price book word that it is a slip or short for, if there is one. */
export const respell = (terms: readonly Term[], book: Book): Term[] => {
	const bookWords = new Map<string, Part>();
	for (const { parts } of book.names)
		for (const part of parts) if (!part.size) bookWords.set(singular(part.text), part);
	const spellings = [...bookWords.keys()];

	return terms.map((term) => {
		if (term.role !== 'thing' || book.byKey.has(term.key) || isKnownWord(term.text)) return term;
		const said = singular(term.text);
		const meant = bookWords.get(spellings.find((word) => isSlipFor(said, word) || isShortFor(said, word)) ?? '');
		return meant ? { ...term, key: meant.key, role: meant.role === 'action' ? 'action' : 'thing' } : term;
	});
};
