import type { CheckedLine } from '@/types/draft';
import type { Book } from '../book';
import { pricesOf } from '../job/mention';
import { isClaimedFigure, isClaimedWord, type Claim } from './claims';
import { findExcerpts, type TermTest } from './excerpts';
import { checkLine } from './line';
import { createSource, type Source } from './sources';

export interface CheckResult {
	claim: Claim;
	source: Source | undefined;
	line: CheckedLine;
}

/** The text offsets of the words and figures that a passed line accounts for. */
const getUsedOffsets = ({ claim, source }: CheckResult): number[] => {
	if (!source) return [];
	const { mention, pricing } = source;
	const words = mention.terms.filter((term) => isClaimedWord(claim, term));
	// A paraphrase shares no word with its mention, and accounts for all of it.
	const terms = words.length > 0 || claim.hourly ? words : mention.terms;
	return [...terms, pricing.price, pricing.amount].flatMap((term) => term?.start ?? []);
};

/** Only the sources that request the claim's item by its full name, or else all of `sources`. */
const getCandidateSources = ({ match, hourly }: Claim, sources: readonly Source[]): readonly Source[] => {
	const itemSources = sources.filter(
		({ mention }) =>
			mention.requested && mention.match.full && mention.match.entries.some((entry) => match.entries.includes(entry)),
	);
	return match.full && !hourly && itemSources.length > 0 ? itemSources : sources;
};

/**
 * Checks each flagged line again, against the terms that no other line accounts for. Each figure serves one line, and
 * a line passes only when every spoken price of its mention is then on a passed line.
 */
export const recheckFlaggedLines = (
	results: readonly CheckResult[],
	sources: readonly Source[],
	text: string,
	book: Book,
): CheckResult[] => {
	const flaggedClaims = results
		.filter(({ claim, line }) => line.flagged && claim.line.unitPrice !== null)
		.map(({ claim }) => claim);
	const usedOffsets = new Set(results.filter(({ line }) => !line.flagged).flatMap(getUsedOffsets));

	const recheckClaim = (claim: Claim): { result: CheckResult; origin: Source } | undefined => {
		const isClaimedBy =
			(other: Claim): TermTest =>
			(term) =>
				isClaimedWord(other, term) || isClaimedFigure(other, term);
		const isTaken: TermTest = (term) =>
			usedOffsets.has(term.start) ||
			(!isClaimedBy(claim)(term) && flaggedClaims.some((other) => isClaimedBy(other)(term)));
		for (const origin of getCandidateSources(claim, sources))
			for (const excerpt of findExcerpts(claim, origin, isTaken, book)) {
				const source = createSource(text, excerpt, [], undefined);
				const line = checkLine(claim, source, book);
				if (!line.flagged) return { result: { claim, source, line }, origin };
			}
		return undefined;
	};

	const passes = flaggedClaims.flatMap((claim) => {
		const pass = recheckClaim(claim);
		if (pass) for (const offset of getUsedOffsets(pass.result)) usedOffsets.add(offset);
		return pass ?? [];
	});
	const hasUnusedPrice = (source: Source | undefined): boolean =>
		source !== undefined && pricesOf(source.mention).some(({ start }) => !usedOffsets.has(start));
	return results.map((result) => {
		const pass = passes.find((candidate) => candidate.result.claim === result.claim);
		return pass && !hasUnusedPrice(pass.origin) && !hasUnusedPrice(result.source) ? pass.result : result;
	});
};
