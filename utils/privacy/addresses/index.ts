import type { Finding, Word } from '../words';
import { findSavedAddresses, type SavedAddress } from './saved';
import { findStreets } from './streets';

export const findAddresses = (words: readonly Word[], addresses: readonly SavedAddress[]): Finding[] => {
	const saved = findSavedAddresses(words, addresses);
	const numberStarts = new Set(words.filter(({ sense }) => sense === 'number').map(({ start }) => start));
	// Where the house number is known, a guess by shape could only add the price said before it.
	const settled = new Set(saved.filter(({ start }) => numberStarts.has(start)).map(({ end }) => end));
	return [...saved, ...findStreets(words).filter(({ end }) => !settled.has(end))];
};
