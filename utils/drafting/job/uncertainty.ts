import { hasCurrency, hasRole, isNoun, isPlural } from '@/utils/text/terms';
import { amountsOf, isInBook, isOpen, isTask, pricesOf, type Job, type Mention } from './mention';

/** "Hang the dining room fixture. [The one in the stairwell is high], so that's $175": the price may be the remark's. */
const crossesRemark = (mention: Mention, next: Mention | undefined): boolean =>
	isInBook(mention) &&
	next !== undefined &&
	pricesOf(mention).every(({ start }) => start >= next.end) &&
	hasRole(next.terms.slice(0, 1), 'the', 'a', 'count') &&
	next.terms.some(isNoun);

/** "Wall by the driveway eighty five [blocks]": with no pause after it, the number may count the goods that follow. */
const precedesFragment = (mention: Mention, next: Mention | undefined): boolean => {
	const price = pricesOf(mention).at(-1);
	if (!price || !next || next.opener.length > 0 || price !== mention.terms.at(-1) || hasCurrency(price)) return false;
	return (
		isOpen(next) &&
		isNoun(next.terms[0]) &&
		next.terms.some(isPlural) &&
		amountsOf(next).length === 0 &&
		price.unit === null
	);
};

/** "[Mattress covers] two queens at 55 each": with no pause before it, the price may be that of the unpriced words. */
const followsFragment = (mention: Mention, previous: Mention | undefined): boolean =>
	previous !== undefined &&
	mention.opener.length === 0 &&
	isOpen(previous) &&
	amountsOf(previous).length === 0 &&
	mention.terms[0]?.role === 'count' &&
	!isTask(mention) &&
	!mention.match.full;

/** "[A thermostat for it] thirty two hours labor": the first word of the number may be the missing price. */
const absorbsPrice = ({ terms: [first], opener }: Mention, previous: Mention | undefined): boolean =>
	previous !== undefined &&
	isOpen(previous) &&
	opener.length === 0 &&
	first?.role === 'duration' &&
	/^\w+ty \w+ hours/.test(first.text);

/** Marks the mentions whose number may belong to the words next to them. */
export const markUncertainPrices = ({ mentions }: Job): void => {
	mentions.forEach((mention, index) => {
		const [previous, next] = [mentions[index - 1], mentions[index + 1]];
		mention.uncertain ||= absorbsPrice(mention, previous);
		if (pricesOf(mention).length === 0) return;
		mention.uncertain ||=
			crossesRemark(mention, next) || precedesFragment(mention, next) || followsFragment(mention, previous);
	});
};
