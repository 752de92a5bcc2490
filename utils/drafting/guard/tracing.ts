import type { Span } from '@/utils/text/tokens';
import { DAY, HOUR } from '@/utils/text/units';
import type { Entry } from '../book';
import { getSingleEntry, type Match } from '../book/match';
import { isTimed } from '../job/mention';
import { getOverlap, isSameNumber, weighWords, type Claim, type WordWeights } from './claims';
import type { Source } from './sources';

/** Zero when nothing but its figures or its quote ties `claim` to `source`. */
const scoreSimilarity = (claim: Claim, { mention, description }: Source, sourceWords: WordWeights): number => {
	const { match } = claim;
	const sharesItem = !match.byDefault && mention.match.entries.some((entry) => match.entries.includes(entry));
	return (
		getOverlap(claim.words, sourceWords) +
		getOverlap(sourceWords, claim.words) / 2 +
		(mention.requested && description === claim.line.description ? 2 : 0) +
		(sharesItem ? (match.full && getSingleEntry(mention.match) ? 1 : 0.2) : 0) +
		((claim.hourly || match.entries.some(({ unit }) => unit === DAY)) && isTimed(mention) ? 0.6 : 0)
	);
};

/** Breaks ties between similar sources. The price weighs little, because it is the value under test. */
const scoreAgreement = ({ line, hourly }: Claim, { mention, pricing }: Source): number => {
	const price = pricing.spoken[0] ?? pricing.entry?.item.price ?? null;
	const qtyWeight = hourly && isTimed(mention) ? 3 : line.qty === 1 ? 0.3 : 0.6;
	return (
		(mention.requested ? 1 : 0) +
		(isSameNumber(pricing.qty, line.qty) ? qtyWeight : 0) +
		(price === line.unitPrice ? 0.7 : 0)
	);
};

/** A claim and a source have a similarity above zero only if they share one of these keys. */
const getLookupKeys = (description: string, words: WordWeights, match: Match, hourly: boolean): (string | Entry)[] => [
	description,
	...words.keys(),
	...match.entries,
	...(hourly ? [HOUR] : []),
];

const BLOCK_LENGTH = 256;

/** The indexes of the blocks of the text that a span touches. A quote is compared only with the sources in its blocks. */
const getBlockIndexes = ({ start, end }: Span): number[] => {
	const firstIndex = Math.floor(start / BLOCK_LENGTH);
	return Array.from({ length: Math.floor(end / BLOCK_LENGTH) - firstIndex + 1 }, (_, offset) => firstIndex + offset);
};

const MAX_CANDIDATES_PER_KEY = 40;

/** At most `MAX_CANDIDATES_PER_KEY` of `values`, around `position` (0 to 1). This keeps tracing linear on long texts. */
const sliceAround = <Value>(values: readonly Value[], position: number): readonly Value[] => {
	const centeredStart = Math.round(position * values.length - MAX_CANDIDATES_PER_KEY / 2);
	const start = Math.max(0, Math.min(centeredStart, values.length - MAX_CANDIDATES_PER_KEY));
	return values.slice(start, start + MAX_CANDIDATES_PER_KEY);
};

/** Assigns each claim the source that it is about. The best pairs are assigned first, and no source is used twice. */
export const traceClaims = (claims: readonly Claim[], sources: readonly Source[], text: string): Map<Claim, Source> => {
	const lowerCaseText = text.toLowerCase();
	const candidates = sources.map((source) => ({ source, words: weighWords(source.mention.terms) }));
	const candidatesByKey = new Map<string | Entry | number, typeof candidates>();
	for (const candidate of candidates) {
		const { mention, description } = candidate.source;
		const keys = getLookupKeys(description, candidate.words, mention.match, isTimed(mention));
		for (const key of [...keys, ...getBlockIndexes(mention)]) {
			if (!candidatesByKey.has(key)) candidatesByKey.set(key, []);
			candidatesByKey.get(key)?.push(candidate);
		}
	}

	const pairs = claims.flatMap((claim, claimIndex) => {
		const quote = claim.line.quote?.trim().toLowerCase() ?? '';
		const quoteStart = quote ? lowerCaseText.indexOf(quote) : -1;
		const quoteEnd = quoteStart + quote.length;
		const quoted = (quoteStart < 0 ? [] : getBlockIndexes({ start: quoteStart, end: quoteEnd }))
			.flatMap((blockIndex) => candidatesByKey.get(blockIndex) ?? [])
			.filter(({ source: { mention } }) => mention.requested && quoteStart < mention.end && quoteEnd > mention.start);
		const similar = getLookupKeys(claim.line.description, claim.words, claim.match, claim.hourly).flatMap((key) =>
			sliceAround(candidatesByKey.get(key) ?? [], claimIndex / claims.length),
		);
		return [...new Set([...similar, ...quoted])].map((candidate) => {
			const { source, words } = candidate;
			const score =
				scoreSimilarity(claim, source, words) + scoreAgreement(claim, source) + (quoted.includes(candidate) ? 0.1 : 0);
			return { claim, source, score };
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
