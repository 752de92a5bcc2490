import { keySet } from './lexicon';
import { hasRole, isAmount, isArticle, isFigure, isModifier, isNaming, isNoun, roleTest, type Term } from './terms';
import { CATEGORY_NOUNS } from './vocabulary/goods';
import { wordSet } from './vocabulary/lists';

/** A place between two terms where no mark or joining word stands. */
interface Gap {
	/** The clause so far, which ends in `last`. */
	said: readonly Term[];
	last: Term;
	term: Term;
	after: readonly Term[];
	/** The text has no punctuation here, so a pause may have gone unwritten. */
	runOn: boolean;
}
type Rule = (gap: Gap) => boolean;

export const CATEGORIES = keySet(wordSet(CATEGORY_NOUNS));

const opensStatement = roleTest(
	'speaker',
	'person',
	'want',
	'correction',
	'replacement',
	'not',
	'drop',
	'supplied',
	'usually',
	'unpriced',
	'unsure',
);
const leadsOn = roleTest('preposition', 'link', 'a', 'the', 'want', 'cost', 'not', 'drop', 'supplied', 'replacement');
const isPrice = roleTest('price', 'bare');
const endsThought = roleTest('price', 'bare', 'each', 'lump', 'together', 'unpriced');

const namesWork = (terms: readonly Term[]): boolean => terms.some((term) => isNoun(term) || term.role === 'action');
const nextNoun = (terms: readonly Term[]): Term | undefined =>
	terms.find((term) => term.name || !(isArticle(term) || isModifier(term) || term.role === 'count'));
const awaitsObject = ({ said, last }: Gap): boolean =>
	(last.role === 'action' || last.role === 'particle') && !said.some(isNoun) && !last.name?.complete;

/** "… a float switch | she wants …", "… two pounds | sorry …" */
const newStatement: Rule = (gap) => {
	const { said, last, term } = gap;
	if (term.role === 'link') return /^(it|that|they|there)('|s$)/.test(term.text) && said.length > 1;
	if (term.role === 'correction' || term.role === 'replacement')
		return term.text !== 'instead' && !said.every(opensStatement);
	if (!opensStatement(term)) return false;
	const isObject = (term.role === 'person' || term.role === 'speaker') && (leadsOn(last) || awaitsObject(gap));
	const isDescription = term.role === 'supplied' && last.role === 'person' && said[0]?.role === 'action';
	const endsRemark =
		hasRole(said, 'drop', 'unpriced', 'fault', 'talk', 'cost') &&
		!leadsOn(last) &&
		(term.role === 'speaker' ||
			term.role === 'person' ||
			(term.role === 'want' && hasRole([last], 'talk', 'cost', 'unpriced')));
	return !isObject && !isDescription && (namesWork(said) || said.some(isFigure) || (gap.runOn && endsRemark));
};

/** "… two hours labor | the cartridge …" */
const newArticle: Rule = (gap) => {
	const { said, last, term } = gap;
	const takesObject = last.role === 'action' && (said.at(-2)?.text === 'to' || !said.some(isNoun));
	if (!isArticle(term) || leadsOn(last) || takesObject || last.role === 'particle' || last.role === 'quality')
		return false;
	return last.role === 'talk'
		? (gap.runOn && nextNoun(gap.after)?.name?.complete === true) || (/^(was|were)$/.test(last.text) && namesWork(said))
		: namesWork(said) || isFigure(last) || last.role === 'pronoun';
};

/** "… fall cleanup | trim eleven shrubs", but not "faucet install 150" or "14 shrubs to trim". */
const newVerb: Rule = ({ said, last, term, after: [next], runOn }) => {
	if (term.role !== 'action' || leadsOn(last) || last.role === 'speaker') return false;
	if (!namesWork(said)) return runOn && hasRole([last], 'talk', 'fault', 'pronoun');
	const takesBareNoun = runOn && (isNoun(next) || isModifier(next)) && !CATEGORIES.has(next?.key ?? '');
	const hasObject = takesBareNoun || hasRole(next ? [next] : [], 'a', 'the', 'count', 'measure', 'pronoun', 'particle');
	return (
		(hasObject && (said.some(isNoun) || isAmount(last)) && !/(ed|ion|al|ment|s)$/.test(term.text)) ||
		(endsThought(last) && !term.text.endsWith('ed'))
	);
};

/** An amount between two things goes with the one that is sold by its unit. */
const measuresWhatFollows = ({ said, term, after, runOn }: Gap): boolean => {
	const [next] = after;
	const noun = nextNoun(after);
	const unit = isFigure(term) ? term.unit : null;
	const earlier = said.findLast(({ name }) => name)?.name;
	if (next?.text === 'of') return after[1]?.role !== 'pronoun';
	if (term.role === 'count') return isNaming(next) || isModifier(next);
	if (next?.role === 'labor') return true;
	if (earlier?.unit === unit) return false;
	if (term.role === 'duration' && earlier) return true;
	return isNaming(next) && (noun?.name ? noun.name.unit === unit : runOn && earlier !== undefined);
};

/** "… one wax ring | one supply line", "… ten hours | twelve gallons of stain" */
const newAmount: Rule = (gap) => {
	const { said, last, term } = gap;
	if (term.role === 'crew') return namesWork(said) && !leadsOn(last);
	const namesOtherGoods = term.role === 'measure' && gap.after[0]?.text === 'of' && gap.after[1]?.role === 'thing';
	if (namesOtherGoods && last.role === 'link' && hasRole(said, 'thing') && !said.some(({ name }) => name)) return true;
	if (!isAmount(term) || leadsOn(last) || awaitsObject(gap)) return false;
	if (
		endsThought(last) &&
		(said.some(isAmount) ||
			(term.role === 'duration' && !said.some((other) => isFigure(other) && other.unit === term.unit)))
	)
		return true;
	if (
		gap.runOn &&
		hasRole(said, 'talk', 'other') &&
		!hasRole(said, 'action', 'want') &&
		last.role !== 'talk' &&
		!last.name
	)
		return true;
	if (last.role === 'action' && said.length === 1 && term.role === 'count' && !nextNoun(gap.after)?.name) return false;
	return (
		hasRole(said, term.role) ||
		((namesWork(said) || isFigure(last) || hasRole(said, 'supplied', 'drop', 'unpriced', 'cost')) &&
			last.role !== 'crew' &&
			measuresWhatFollows(gap))
	);
};

/** "… the dryer vent | ninety bucks to put in the cat door" */
const newPrice: Rule = ({ said, last, term, after: [next, ...rest], runOn }) => {
	if (!isPrice(term)) return false;
	if (hasRole(said, 'price')) return true;
	const owner = nextNoun(rest);
	const pointsAhead =
		/^(for|to|in)$/.test(next?.text ?? '') && hasRole(owner ? [owner] : [], 'thing', 'action', 'labor');
	return said.some(isPrice)
		? !leadsOn(last)
		: runOn && pointsAhead && (namesWork(said) || said.some(isAmount)) && !leadsOn(last);
};

/** "… tailpiece nine | supply line", "… the drain is slow | flapper" */
const newThing: Rule = ({ said, last, term, after, runOn }) => {
	const isSubject =
		term.role === 'thing' && after.find((other) => !isNoun(other))?.role === 'link' && after.some(isPrice);
	if (last.role === 'duration' && isSubject) return true;
	if (!isNaming(term) || term.role === 'action' || !namesWork(said)) return false;
	if (endsThought(last)) return term.role !== 'labor' || runOn;
	const followsAmount = isAmount(last) && last.role !== 'count' && said.some(isNoun) && !leadsOn(said.at(-2));
	return (
		runOn &&
		(followsAmount ||
			last.role === 'talk' ||
			(last.role === 'fault' && hasRole(said, 'link')) ||
			(term.text === 'new' && isNoun(last)))
	);
};

/** "service call | wax ring | supply line", "… labor | faucet part", "a reset | with a new wax ring" */
const newName: Rule = (gap) => {
	const { said, last, term, after, runOn } = gap;
	if (term.text === 'with' || term.text === 'w /')
		return namesWork(said) && (nextNoun(after)?.name !== undefined || isAmount(after[0]));
	if (!runOn || leadsOn(last) || !isNaming(term) || (!term.name && term.key === last.name?.unit)) return false;
	if (!term.name)
		return (
			last.name?.complete === true &&
			last.role !== 'action' &&
			term.role !== 'size' &&
			(term.role !== 'place' || after[0]?.role === 'thing') &&
			!CATEGORIES.has(term.key)
		);
	if (last.name) return term.role !== 'labor' || last.name.unit !== term.name.unit;
	if (!isNoun(last))
		return (
			hasRole([last], 'talk', 'pronoun', 'person') || (isAmount(last) && last.role !== 'count' && said.some(isNoun))
		);
	return (term.name.complete && last.role === 'thing') || (hasRole(said, 'thing') && hasRole(said, 'preposition'));
};

const RULES = [newStatement, newArticle, newVerb, newAmount, newPrice, newThing, newName];

export const startsClause = (gap: Gap): boolean =>
	!(gap.term.name && gap.term.name === gap.last.name) && RULES.some((rule) => rule(gap));
