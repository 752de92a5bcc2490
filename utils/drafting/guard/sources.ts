import { hasRole, isArticle, isNaming, isPlural, type Term } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { APPROVAL_WORDS } from '@/utils/text/vocabulary/smallTalk';
import type { Book } from '../book';
import { matchBook } from '../book/match';
import { getSubject } from '../book/subject';
import { descriptionOf } from '../description';
import { quoteOf } from '../draft';
import { amountsOf, type Mention } from '../job/mention';
import { getPricing, type Pricing } from '../pricing';

/** A mention in the text that a drafted line may have come from. */
export interface Source {
	mention: Mention;
	pricing: Pricing;
	/** The drafter's description of the mention. */
	description: string;
	quote: string;
	/** The counts of this and the previous mentions, which apply to a plural that has none: "two toilets with new wax rings". */
	nearbyCounts: number[];
}

const NEIGHBOR_COUNT = 2;

const createSource = (text: string, mention: Mention, neighbors: readonly Mention[]): Source => {
	const pricing = getPricing(mention);
	const lacksCount =
		!pricing.amount && (pricing.price ? pricing.price.unit === EACH : getSubject(mention.terms).core.some(isPlural));
	const nearbyCounts = lacksCount
		? neighbors.flatMap(amountsOf).flatMap(({ role, value }) => (role === 'count' ? value : []))
		: [];
	return {
		mention,
		pricing,
		description: descriptionOf(text, mention, pricing),
		quote: quoteOf(text, mention),
		nearbyCounts,
	};
};

/**
 * The requested work in `text`, and the remarks that a model may fairly read as requests. A remark is excluded when it
 * approves of its subject, or when another mention requests or cancels the same item.
 */
export const findSources = (text: string, mentions: readonly Mention[]): Source[] => {
	const isCancelled = ({ mood, requested }: Mention): boolean =>
		!requested && (mood === 'refusal' || mood === 'supplied');
	const settledEntries = new Set(
		mentions.filter((mention) => mention.requested || isCancelled(mention)).flatMap(({ match }) => match.entries),
	);
	const isOpenRemark = (mention: Mention): boolean =>
		!isCancelled(mention) &&
		!mention.match.entries.some((entry) => settledEntries.has(entry)) &&
		!mention.terms.some((term) => APPROVAL_WORDS.has(term.text));
	return mentions.flatMap((mention, index) =>
		mention.requested || isOpenRemark(mention)
			? createSource(text, mention, mentions.slice(Math.max(0, index - NEIGHBOR_COUNT), index + 1))
			: [],
	);
};

/**
 * Splits a mention that joins several things into one source for each: "flush the heater, one hour". Returns no sources
 * when the speaker priced them as a lump sum.
 */
export const splitSource = (text: string, { mention }: Source, book: Book): Source[] => {
	if (hasRole(mention.terms, 'lump', 'together')) return [];
	const groups: Term[][] = [[]];
	mention.terms.forEach((term, index) => {
		const previousName = mention.terms[index - 1]?.name;
		const isSeparator =
			term.role === 'pause' ||
			term.role === 'and' ||
			(term.role === 'preposition' && term.text !== 'of' && isArticle(mention.terms[index + 1]));
		if (
			isSeparator ||
			(term.role === 'duration' && index > 0 && !hasRole(mention.terms, 'crew')) ||
			(previousName && previousName !== term.name && term.role === 'thing')
		)
			groups.push([]);
		if (!isSeparator) groups.at(-1)?.push(term);
	});

	const fragments: Term[][] = [];
	for (const group of groups) {
		const standsAlone = fragments.length === 0 || group.some(isNaming) || hasRole(group, 'duration');
		if (standsAlone) fragments.push(group);
		else fragments.at(-1)?.push(...group);
	}
	if (fragments.length < 2) return [];
	return fragments.map((terms) => createSource(text, { ...mention, terms, match: matchBook(terms, book) }, [mention]));
};
