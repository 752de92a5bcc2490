import type { WireLine } from '@/types/api';
import { isFigure, isNaming, type Term } from '@/utils/text/terms';
import { HOUR, readUnit } from '@/utils/text/units';
import type { Book } from '../book';
import { entryOf, matchBook, type Match } from '../book/match';
import { BROAD } from '../book/names';
import { descriptionOf } from '../description';
import { quoteOf } from '../draft';
import { readJob, readTerms } from '../job';
import { isTimed, type Mention } from '../job/mention';
import { pricingOf, type Pricing } from '../pricing';

/** A drafted line, read as the text is read. Only its description says what it is about. */
export interface Claim {
	line: WireLine;
	terms: Term[];
	match: Match;
	hourly: boolean;
}

/** Something in the text that a line may have come from. */
export interface Source {
	mention: Mention;
	pricing: Pricing;
	/** What the drafter would call it. */
	description: string;
	quote: string;
}

export const sameNumber = (one: number, other: number): boolean => Math.abs(one - other) < 0.005;

export const claimOf = (line: WireLine, book: Book): Claim => {
	const terms = readTerms(line.description, book);
	const hourly = readUnit(line.unit) === HOUR;
	return { line, terms, hourly, match: matchBook(terms, book, hourly) };
};

export const sourcesIn = (text: string, book: Book): Source[] =>
	readJob(text, book).map((mention) => {
		const pricing = pricingOf(mention);
		return { mention, pricing, description: descriptionOf(text, mention, pricing), quote: quoteOf(text, mention) };
	});

/** Each word that names something, by how much it tells. */
const weightsOf = (terms: readonly Term[]): Map<string, number> => {
	const weightOf = ({ role, key }: Term): number =>
		role === 'neutral' || role === 'place' || BROAD.has(key) ? 0.5 : 1;
	const named = terms.filter(
		(term) => (isNaming(term) || term.role === 'fault' || term.role === 'talk') && term.text !== 'new',
	);
	return new Map(
		named.map((term) => [
			isFigure(term) ? String(term.value || term.key) : term.key,
			isNaming(term) ? weightOf(term) : 0.25,
		]),
	);
};

/** The share of one set of words that the other holds too. */
const shareIn = (words: ReadonlyMap<string, number>, others: ReadonlyMap<string, number>): number => {
	let [shared, total] = [0, 0];
	for (const [key, weight] of words) {
		total += weight;
		if (others.has(key)) shared += weight;
	}
	return shared && shared / total;
};

/**
 * Finds what in the text each line is about. The lines that fit best choose first, and no source serves two lines while
 * another fits as well. The price plays no part, since it is what is being checked, and the quote only breaks ties.
 */
export const traceClaims = (
	claims: readonly Claim[],
	sources: readonly Source[],
	text: string,
): (Source | undefined)[] => {
	const lowered = text.toLowerCase();
	const sourceWords = sources.map(({ mention }) => weightsOf(mention.terms));

	const pairs = claims.flatMap((claim, index) => {
		const { line } = claim;
		const words = weightsOf(claim.terms);
		const quote = line.quote?.trim().toLowerCase() ?? '';
		const quoteStart = quote ? lowered.indexOf(quote) : -1;
		return sources.flatMap((source, at) => {
			const { mention, pricing } = source;
			const others = sourceWords[at] ?? words;
			const sameItem =
				!claim.match.byDefault && mention.match.entries.some((entry) => claim.match.entries.includes(entry));
			const likeness =
				shareIn(words, others) +
				shareIn(others, words) / 2 +
				(source.description === line.description ? 2 : 0) +
				(sameItem ? (claim.match.full && entryOf(mention.match) ? 1 : 0.2) : 0) +
				(claim.hourly && isTimed(mention) ? 0.6 : 0);
			const isQuoted = quoteStart >= 0 && quoteStart < mention.end && quoteStart + quote.length > mention.start;
			if (likeness === 0 && !(isQuoted && mention.wanted)) return [];
			const standing =
				(mention.wanted ? 1 : 0) +
				(sameNumber(pricing.qty, line.qty) ? (line.qty === 1 ? 0.3 : 0.6) : 0) +
				(isQuoted ? 0.1 : 0);
			return { index, source, score: likeness + standing };
		});
	});

	const traced: (Source | undefined)[] = claims.map(() => undefined);
	const taken = new Set<Source>();
	pairs.sort((one, other) => other.score - one.score);
	for (const { index, source } of pairs) {
		if (traced[index] || taken.has(source)) continue;
		traced[index] = source;
		taken.add(source);
	}
	return traced;
};
