import type { BookItem, WireLine } from '@/types/api';
import type { CheckedLine } from '@/types/draft';
import type { Book } from '../book';
import { getJobReading } from '../reading';
import { readClaim } from './claims';
import { checkLine, flagLine, sanitizeDescription } from './line';
import { recheckFlaggedLines, type CheckResult } from './recheck';
import { findSources, type Source } from './sources';
import { traceClaims } from './tracing';

/** Returns the line of `result`, flagged as a repeat when it would pass against the source of another line. */
const markRepeat = (result: CheckResult, usedSources: readonly Source[], text: string, book: Book): CheckedLine => {
	if (result.line.flagReason !== 'unverified_price' || result.source?.mention.requested) return result.line;
	const line = checkLine(result.claim, traceClaims([result.claim], usedSources, text).get(result.claim), book);
	return line.unitPrice === null ? result.line : flagLine(line, 'repeated_line');
};

/** The price guard: returns `lines` in order, each with a price that `text` or `priceBook` gives it, or with a flag. */
export const checkDraft = (lines: readonly WireLine[], text: string, priceBook: readonly BookItem[]): CheckedLine[] => {
	const { book, mentions } = getJobReading(text, priceBook);
	const claims = lines.map((line) => readClaim({ ...line, description: sanitizeDescription(line) }, book));
	const sources = findSources(text, mentions);
	const sourceByClaim = traceClaims(claims, sources, text);
	const firstResults = claims.map((claim): CheckResult => {
		const source = sourceByClaim.get(claim);
		return { claim, source, line: checkLine(claim, source, book) };
	});
	const results = recheckFlaggedLines(firstResults, sources, text, book);
	const usedSources = results.flatMap(({ source, line }) => (source && line.unitPrice !== null ? source : []));
	return results.map((result) => markRepeat(result, usedSources, text, book));
};
