import type { WireLine } from '@/types/api';
import { isFigure, isNaming, type Term } from '@/utils/text/terms';
import { HOUR, readUnit } from '@/utils/text/units';
import type { Book } from '../book';
import { entryOf, matchBook, type Match } from '../book/match';
import { BROAD } from '../book/names';
import { readTerms } from '../job';
import { isTimed } from '../job/mention';
import type { Source } from './sources';

type WordWeights = ReadonlyMap<string, number>;

/** A drafted line, read as the job text is read. Only its description says what it is about. */
export interface Claim {
	line: WireLine;
	words: WordWeights;
	match: Match;
	hourly: boolean;
}

export const isSameNumber = (first: number, second: number): boolean => Math.abs(first - second) < 0.005;

const getTermWeight = (term: Term): number => {
	if (!isNaming(term)) return term.role === 'fault' || term.role === 'talk' ? 0.25 : 0;
	if (term.text === 'new') return 0;
	return term.role === 'neutral' || term.role === 'place' || BROAD.has(term.key) ? 0.5 : 1;
};

const weighWords = (terms: readonly Term[]): WordWeights =>
	new Map(
		terms
			.filter((term) => getTermWeight(term) > 0)
			.map((term) => [isFigure(term) ? String(term.value || term.key) : term.key, getTermWeight(term)]),
	);

/** The share of the weight of `words` that `otherWords` also holds, from 0 to 1. */
const getOverlap = (words: WordWeights, otherWords: WordWeights): number => {
	let [sharedWeight, totalWeight] = [0, 0];
	for (const [key, weight] of words) {
		totalWeight += weight;
		if (otherWords.has(key)) sharedWeight += weight;
	}
	return sharedWeight && sharedWeight / totalWeight;
};

export const readClaim = (line: WireLine, book: Book): Claim => {
	const terms = readTerms(line.description, book);
	const hourly = readUnit(line.unit) === HOUR;
	return { line, words: weighWords(terms), hourly, match: matchBook(terms, book, hourly) };
};

/** Zero when nothing but its figures or its quote ties `claim` to `source`. */
const scoreSimilarity = (claim: Claim, { mention, description }: Source, sourceWords: WordWeights): number => {
	const { match } = claim;
	const sharesItem = !match.byDefault && mention.match.entries.some((entry) => match.entries.includes(entry));
	return (
		getOverlap(claim.words, sourceWords) +
		getOverlap(sourceWords, claim.words) / 2 +
		(mention.wanted && description === claim.line.description ? 2 : 0) +
		(sharesItem ? (match.full && entryOf(mention.match) ? 1 : 0.2) : 0) +
		(claim.hourly && isTimed(mention) ? 0.6 : 0)
	);
};

/** Breaks ties between similar sources. The price weighs little, because it is the value under test. */
const scoreAgreement = ({ line, hourly }: Claim, { mention, pricing }: Source): number => {
	const price = pricing.spoken[0] ?? pricing.entry?.item.price ?? null;
	const qtyWeight = hourly && isTimed(mention) ? 3 : line.qty === 1 ? 0.3 : 0.6;
	return (
		(mention.wanted ? 1 : 0) +
		(isSameNumber(pricing.qty, line.qty) ? qtyWeight : 0) +
		(price === line.unitPrice ? 0.4 : 0)
	);
};

/** Assigns each claim the source that it is about. The best pairs are assigned first, and no source is used twice. */
export const traceClaims = (claims: readonly Claim[], sources: readonly Source[], text: string): Map<Claim, Source> => {
	const lowerCaseText = text.toLowerCase();
	const candidates = sources.map((source) => ({ source, words: weighWords(source.mention.terms) }));

	const pairs = claims.flatMap((claim) => {
		const quote = claim.line.quote?.trim().toLowerCase() ?? '';
		const quoteStart = quote ? lowerCaseText.indexOf(quote) : -1;
		return candidates.flatMap(({ source, words }) => {
			const { start, end, wanted } = source.mention;
			const isQuoted = quoteStart >= 0 && quoteStart < end && quoteStart + quote.length > start;
			const similarity = scoreSimilarity(claim, source, words);
			if (similarity === 0 && !(isQuoted && wanted)) return [];
			return { claim, source, score: similarity + scoreAgreement(claim, source) + (isQuoted ? 0.1 : 0) };
		});
	});

	const sourceByClaim = new Map<Claim, Source>();
	const usedSources = new Set<Source>();
	for (const { claim, source } of pairs.sort((first, second) => second.score - first.score)) {
		if (sourceByClaim.has(claim) || usedSources.has(source)) continue;
		sourceByClaim.set(claim, source);
		usedSources.add(source);
	}
	return sourceByClaim;
};
