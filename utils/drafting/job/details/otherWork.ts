import { hasRole, isFigure, isNaming, isPriceLike } from '@/utils/text/terms';
import { FEE_COLLECTORS } from '@/utils/text/vocabulary/parties';
import { amountsOf, isAdditional, isInBook, isOpen, isPlainLabor, isPriced, isTimed, type Mention } from '../mention';

/** Tests whether the price of `clause` is for something other than `topic`. In the examples, brackets mark the clause. */
type OtherWorkTest = (topic: Mention, clause: Mention) => boolean;

const isComplete = (topic: Mention): boolean => topic.requested && !isOpen(topic);

/** "A ball valve. [They charge 50 for that]", "two hours, [the city charges 50]". */
const isOtherFee: OtherWorkTest = (topic, { terms, sentence }) => {
	if (terms[0]?.role === 'person' && topic.sentence !== sentence && topic.match.full) return true;
	const hasCollector = terms.some(({ text }) => FEE_COLLECTORS.has(text)) && hasRole(terms, 'cost');
	return hasCollector && !isOpen(topic) && !topic.match.entries.some(({ item }) => item.kind === 'fee');
};

/** "Deep clean, [plus 20 for the porch]", "two hours. [There's a $35 charge for the crawl space]". */
const isSurcharge: OtherWorkTest = (topic, clause) => {
	const { terms, opener } = clause;
	if (!isComplete(topic) || isTimed(clause)) return false;
	const isAdded = opener.at(-1)?.text === 'plus' || terms[0]?.text === "there's";
	return isAdded || ((isAdditional(clause) || terms[0]?.text === 'add') && hasRole(terms, 'the'));
};

/** "Expansion tank. [The stand is 55]": the subject is an everyday word. */
const hasOwnSubject: OtherWorkTest = (topic, { terms: [article, noun] }) =>
	isComplete(topic) &&
	article?.role === 'the' &&
	noun?.role === 'talk' &&
	!/^(job|project|best)$/.test(noun.text) &&
	!FEE_COLLECTORS.has(noun.text);

/** "Kitchen 450, [hallway 300]". */
const namesOtherPlace: OtherWorkTest = (topic, clause) => {
	const { terms } = clause;
	const opensWithPlace = hasRole(terms.slice(0, terms.findIndex(isFigure)), 'place');
	const namesPlace = opensWithPlace || (hasRole(terms, 'place') && (isPriced(topic) || hasRole(terms, 'count')));
	return namesPlace && (!isOpen(topic) || isInBook(clause));
};

/** "A flapper, [two hours at 90]". */
const namesOtherItem: OtherWorkTest = (topic, clause) =>
	isTimed(clause) ? !isPlainLabor(topic) : isInBook(clause) && isInBook(topic);

/** "350 for labor and [120 for the wood]", "faucet 140, and [250 to put it all together]". */
const isFurtherPrice: OtherWorkTest = (topic, clause) => {
	const { terms, opener } = clause;
	if (!isPriced(topic) || amountsOf(clause).length > 0 || !hasRole(opener, 'and')) return false;
	const statesPurpose = isPriceLike(terms[0]) && terms[1]?.text === 'to';
	return statesPurpose || terms.some(isNaming) || hasRole(terms, 'a', 'more') || terms[0]?.role === 'talk';
};

/** "Range outlet, [40 feet of 6/3 at $5.75]", "five ballasts and [twenty tubes at $6]". */
const hasOtherAmount: OtherWorkTest = (topic, clause) => {
	const { terms, opener } = clause;
	const [amount] = amountsOf(clause);
	if (!amount) return false;
	const topicAmounts = amountsOf(topic);
	const isOtherUnit =
		isInBook(topic) && amount.role === 'measure' && topic.match.entries.every(({ unit }) => unit !== amount.unit);
	if (isOtherUnit && (topicAmounts.length > 0 || terms.some(({ role, text }) => role === 'size' || text === 'of')))
		return true;
	if (hasRole(opener, 'and') && topicAmounts.some(({ unit }) => amount.unit && unit !== amount.unit)) return true;
	return isPriced(topic) ? terms.some(isNaming) : hasRole(terms, 'size', 'quality') && topicAmounts.length > 0;
};

const TESTS = [isOtherFee, isSurcharge, hasOwnSubject, namesOtherPlace, namesOtherItem, isFurtherPrice, hasOtherAmount];

/** True when a priced clause with no goods or verb is still a line of its own. */
export const pricesOtherWork: OtherWorkTest = (topic, clause) => TESTS.some((passes) => passes(topic, clause));
