import type { BookItem, WireLine } from '@/types/api';
import type { CheckedLine } from '@/types/draft';
import type { Book } from '../book';
import { isPriced } from '../job/mention';
import { getJobReading } from '../reading';
import { readClaim, traceClaims, type Claim } from './claims';
import { checkLine, flagLine, sanitizeLine } from './line';
import { findSources, splitSource, type Source } from './sources';

interface Result {
	claim: Claim;
	source: Source | undefined;
	line: CheckedLine;
}

const isUnverified = ({ line }: Result): boolean => line.flagReason === 'unverified_price';

/** Accepts several lines for `source` where the drafter reads one, provided that each spoken price stays on its own part. */
const acceptSplit = (results: readonly Result[], source: Source, text: string, book: Book): void => {
	const candidates = results.filter(
		(result) => result.source === source || (isUnverified(result) && !result.source?.mention.requested),
	);
	if (!candidates.some(isUnverified)) return;

	const fragments = splitSource(text, source, book);
	const fragmentByClaim = traceClaims(
		candidates.map(({ claim }) => claim),
		fragments,
		text,
	);
	const passes = candidates
		.map((result) => ({ result, fragment: fragmentByClaim.get(result.claim) }))
		.map(({ result, fragment }) => ({ result, fragment, line: checkLine(result.claim, fragment, book) }))
		.filter(({ line }) => !line.flagged);
	const coversEveryPrice = fragments.every(
		(fragment) => !isPriced(fragment.mention) || passes.some((pass) => pass.fragment === fragment),
	);
	if (passes.length < 2 || !coversEveryPrice) return;
	for (const { result, fragment, line } of passes) Object.assign(result, { source: fragment, line });
};

/** Returns the line of `result`, flagged as a repeat when it would pass against the source of another line. */
const markRepeat = (result: Result, usedSources: readonly Source[], text: string, book: Book): CheckedLine => {
	if (!isUnverified(result) || result.source?.mention.requested) return result.line;
	const line = checkLine(result.claim, traceClaims([result.claim], usedSources, text).get(result.claim), book);
	return line.unitPrice === null ? result.line : flagLine(line, 'repeated_line');
};

/** The price guard: returns `lines` in order, each with a price that `text` or `priceBook` gives it, or with a flag. */
export const checkDraft = (lines: readonly WireLine[], text: string, priceBook: readonly BookItem[]): CheckedLine[] => {
	const { book, mentions } = getJobReading(text, priceBook);
	const claims = lines.map((line) => readClaim({ ...line, description: sanitizeLine(line).description }, book));
	const sources = findSources(text, mentions);
	const sourceByClaim = traceClaims(claims, sources, text);
	const results = claims.map((claim): Result => {
		const source = sourceByClaim.get(claim);
		return { claim, source, line: checkLine(claim, source, book) };
	});
	if (results.some(isUnverified)) for (const source of sourceByClaim.values()) acceptSplit(results, source, text, book);
	const usedSources = results.flatMap(({ source, line }) => (source && line.unitPrice !== null ? source : []));
	return results.map((result) => markRepeat(result, usedSources, text, book));
};
