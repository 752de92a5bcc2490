import { hasCurrency, hasRole, isNoun, isPlural, roleTest } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { getSubject } from '../book/subject';
import { amountsOf, isTask } from '../job/mention';
import { getRatio, MIN_BARE_PRICE } from '../quantity';
import type { Doubt } from './doubt';

/** A number that is this many times off the book's price is probably not that item's price. */
const MAX_PRICE_RATIO = 5;

const isPriceCue = roleTest('link', 'want', 'cost', 'lump', 'more', 'a');

/** "Subpanel two". */
const hasImplausiblePrice: Doubt = ({ match }, { amount, price, spoken: [value] }) => {
	if (!price || price.unit || hasCurrency(price) || value === undefined) return false;
	const bookPrice = match.full && !match.byDefault ? match.entries[0]?.item.price : undefined;
	if (bookPrice) return value < bookPrice && getRatio(value, bookPrice) > MAX_PRICE_RATIO;
	return (amount?.value ?? 1) === 1 && value < MIN_BARE_PRICE && /^(\d|[a-z]+)$/.test(price.text);
};

/** "Lead test 1952", "five ballasts … $6 each": a spoken price far from the book's belongs to something else. */
const contradictsBookPrice: Doubt = (mention, { amount, entry, spoken: [value] }) => {
	const { terms, match } = mention;
	if (!entry?.item.price || !value || !match.full || match.byDefault) return false;
	const namesOtherWork = getSubject(terms).core.some((term) => !term.name && hasRole([term], 'thing', 'place'));
	if (namesOtherWork || (isTask(mention) && entry.item.kind === 'material')) return false;
	const isForSeveral =
		entry.unit !== EACH || amountsOf(mention).length > 0 || terms.some((term) => isNoun(term) && isPlural(term));
	const isLumpSum = !amount && isForSeveral;
	return !isLumpSum && getRatio(value, entry.item.price) > MAX_PRICE_RATIO;
};

/** "Replaced five ballasts, twenty tubes at $6": two amounts and one unit price are two lines read as one. */
const hasCompetingAmounts: Doubt = (mention, { amount, price }) => {
	const [first] = amountsOf(mention);
	return (
		price !== null &&
		amount !== null &&
		first?.role === 'count' &&
		first.value > 1 &&
		first.start !== amount.start &&
		first.unit !== null &&
		!mention.terms.some(({ role, key }) => role === 'place' && key === first.unit)
	);
};

/** "The system's 16 years old, 8,900", "Rosa was there from 9": a number in a remark, with no word that makes it a price. */
const lacksPriceCue: Doubt = ({ terms, mood }, { price }) => {
	if (!price || price.unit || hasCurrency(price)) return false;
	const index = terms.indexOf(price);
	const [lead, cue] = [terms.slice(0, index), terms[index - 1]];
	const isIntroduced = isPriceCue(cue) || /^(for|to)$/.test(terms[index + 1]?.text ?? '') || cue?.text === 'for';
	if (cue?.role === 'preposition' && !/^(at|@|for|to|around|of)$/.test(cue.text) && lead.at(-2)?.role !== 'pronoun')
		return !isIntroduced;
	// "Sister joist 60" is a list entry.
	if (lead.length <= 3 && cue?.role === 'thing') return false;
	if (mood === 'report' && isNoun(cue) && hasRole(lead, 'place') && !hasRole(lead, 'a', 'action')) return !isIntroduced;
	return (
		mood === 'remark' && !isIntroduced && hasRole(lead, 'talk', 'other', 'person') && !hasRole(lead, 'action', 'want')
	);
};

/** "A new one would be nine grand". */
const isHypothetical: Doubt = ({ mood, terms }, { price }) =>
	price !== null && mood === 'remark' && hasRole(terms, 'pronoun') && terms.some(({ text }) => text === 'would be');

export const PRICE_DOUBTS = [
	hasImplausiblePrice,
	contradictsBookPrice,
	hasCompetingAmounts,
	lacksPriceCue,
	isHypothetical,
];
