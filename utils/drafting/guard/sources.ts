import { isPlural } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { APPROVAL_WORDS } from '@/utils/text/vocabulary/smallTalk';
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
	/** This mention and the ones just before it. */
	neighbors: readonly Mention[];
	/** The following mention, unless it is cancelled. */
	next: Mention | undefined;
}

const NEIGHBOR_COUNT = 2;

export const createSource = (
	text: string,
	mention: Mention,
	neighbors: readonly Mention[],
	next: Mention | undefined,
): Source => {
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
		neighbors,
		next,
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
	return mentions.flatMap((mention, index) => {
		if (!mention.requested && !isOpenRemark(mention)) return [];
		const neighbors = mentions.slice(Math.max(0, index - NEIGHBOR_COUNT), index + 1);
		const next = mentions[index + 1];
		return createSource(text, mention, neighbors, next && !isCancelled(next) ? next : undefined);
	});
};
