import type { WireLine } from '@/types/api';
import { memoize } from '@/utils/text/memoize';
import { settleRoles } from '@/utils/text/roles';
import { scanTerms } from '@/utils/text/scan';
import { isAmount, isFigure, isNaming, isPriceLike, type Term } from '@/utils/text/terms';
import { HOUR, readUnit, unitNamed } from '@/utils/text/units';
import type { Book } from '../book';
import { matchBook, type Match } from '../book/match';
import { BROAD } from '../book/names';
import { readTerms } from '../book/terms';

export type WordWeights = ReadonlyMap<string, number>;

/** A drafted line, read as the job text is read. Only its description says what it is about. */
export interface Claim {
	line: WireLine;
	words: WordWeights;
	match: Match;
	hourly: boolean;
}

export const isSameNumber = (first: number, second: number): boolean => Math.abs(first - second) < 0.005;

const isContainer = (term: Term): boolean => term.role === 'measure' && unitNamed(term.unit)?.sort === 'container';

const getTermWeight = (term: Term): number => {
	// "Twenty tubes" may name its goods by their unit alone.
	if (isContainer(term)) return 0.5;
	if (!isNaming(term)) return term.role === 'fault' || term.role === 'talk' ? 0.25 : 0;
	if (term.text === 'new') return 0;
	return term.role === 'neutral' || term.role === 'place' || BROAD.has(term.key) ? 0.5 : 1;
};

export const weighWords = (terms: readonly Term[]): WordWeights =>
	new Map(
		terms
			.filter((term) => getTermWeight(term) > 0)
			.map((term) => [term.role === 'size' ? String(term.value || term.key) : term.key, getTermWeight(term)]),
	);

/** The share of the weight of `words` that `otherWords` also holds, from 0 to 1. */
export const getOverlap = (words: WordWeights, otherWords: WordWeights): number => {
	let [sharedWeight, totalWeight] = [0, 0];
	for (const [key, weight] of words) {
		totalWeight += weight;
		if (otherWords.has(key)) sharedWeight += weight;
	}
	return sharedWeight && sharedWeight / totalWeight;
};

const weighItemName = memoize((name) => weighWords(settleRoles(scanTerms(name))));

export const readClaim = (line: WireLine, book: Book): Claim => {
	const hourly = readUnit(line.unit) === HOUR;
	// A description that is an item's name means that item, even when the name holds only everyday words.
	const entries = book.entries.filter(({ item }) => item.name === line.description);
	const namedMatch = { entries, full: true, byDefault: false };
	if (entries.some(({ unit }) => unit !== HOUR))
		return { line, words: weighItemName(line.description), hourly, match: namedMatch };

	const terms = readTerms(line.description, book);
	const match = matchBook(terms, book, hourly);
	return { line, words: weighWords(terms), hourly, match: match.full || entries.length === 0 ? match : namedMatch };
};

/** True when `term` is a word of the claim's description or item. */
export const isClaimedWord = ({ words, match }: Claim, term: Term): boolean => {
	if (words.has(term.key)) return term.role !== 'duration';
	if (!match.full || isFigure(term) || getTermWeight(term) === 0) return false;
	return match.entries.some(({ parts }) =>
		parts.some(({ key, text }) => key === term.key || text.startsWith(`${term.text} `)),
	);
};

/** True when `term` is a figure with the value of the claim's price or quantity. */
export const isClaimedFigure = ({ line }: Claim, term: Term): boolean =>
	isFigure(term) &&
	(isPriceLike(term) ? term.value === line.unitPrice : isAmount(term) && isSameNumber(term.value, line.qty));
