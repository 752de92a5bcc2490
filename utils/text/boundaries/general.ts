import { CATEGORIES } from '../lexicon';
import {
	hasRole,
	isAmount,
	isArticle,
	isFigure,
	isModifier,
	isNaming,
	isNoun,
	isPlural,
	isPriceLike,
	roleTest,
} from '../terms';
import { BROAD_ACTIONS, OCCASION_WORDS } from '../vocabulary/work';
import { awaitsObject, endsPricing, findNextNoun, namesWork, needsComplement, type BoundaryRule } from './gap';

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
const isPersonal = roleTest('speaker', 'person');
const startsObject = roleTest('a', 'the', 'count', 'measure', 'pronoun', 'particle');
const canOwnPrice = roleTest('thing', 'action', 'labor');

/** "… a float switch | she wants …", "… two pounds | sorry …" */
const startsStatement: BoundaryRule = (gap) => {
	const { clause, last, term } = gap;
	if (term.role === 'link') return /^(it|that|they|there)('|s$)/.test(term.text) && clause.length > 1;
	if (term.role === 'correction' || term.role === 'replacement')
		return term.text !== 'instead' && !clause.every(opensStatement);
	if (!opensStatement(term)) return false;
	const isObject = isPersonal(term) && (needsComplement(last) || last.text === 'new' || awaitsObject(gap));
	const isAdjective = term.role === 'supplied' && last.role === 'person' && clause[0]?.role === 'action';
	return !isObject && !isAdjective && (namesWork(clause) || clause.some(isFigure));
};

/** "… two hours labor | the cartridge …" */
const startsWithArticle: BoundaryRule = ({ clause, last, term, after, runOn }) => {
	const isNominal = last.name?.complete === true && isArticle(clause.findLast(({ name }) => name !== last.name));
	const takesObject =
		last.role === 'action' &&
		!isNominal &&
		(clause.at(-2)?.text === 'to' || !clause.some(isNoun) || (clause.length === 2 && !last.name));
	if (!isArticle(term) || needsComplement(last) || takesObject || last.role === 'particle' || last.role === 'quality')
		return false;
	if (last.role !== 'talk') return namesWork(clause) || isFigure(last) || last.role === 'pronoun';
	if (/^(was|were)$/.test(last.text)) return namesWork(clause);
	const isMentionedOnly = hasRole(clause, 'not') || /^(talk|ask|mention|think)/.test(last.text);
	return runOn && !isMentionedOnly && findNextNoun(after)?.name?.complete === true;
};

/** "… fall cleanup | trim eleven shrubs", but not "faucet install 150" or "14 shrubs to trim". */
const startsWithVerb: BoundaryRule = ({ clause, last, term, after: [next], runOn }) => {
	if (term.role !== 'action' || needsComplement(last) || isPersonal(last)) return false;
	// "Acid wash the plaster" has a compound verb.
	const followsLoneNoun = clause.length === 1 && last.role === 'thing' && !last.name && !isPlural(last);
	if (followsLoneNoun && !term.name && !term.text.endsWith('ed') && !BROAD_ACTIONS.has(term.text)) return false;
	if (!namesWork(clause))
		return runOn && hasRole([last], 'talk', 'fault', 'pronoun', 'other') && !/(ed|ing)$/.test(term.text);
	const takesBareNoun = runOn && (isNoun(next) || isModifier(next)) && !CATEGORIES.has(next?.key ?? '');
	const isImperative = (takesBareNoun || startsObject(next)) && !/(ed|ion|al|ment|s)$/.test(term.text);
	const isPastTense = runOn && term.text.endsWith('ed') && startsObject(next) && next?.role !== 'particle';
	return (
		((isImperative || isPastTense) && (clause.some(isNoun) || isAmount(last))) ||
		(endsPricing(last) && !term.text.endsWith('ed'))
	);
};

/** An amount between two things belongs to the one that is sold by its unit. */
const measuresNextThing: BoundaryRule = ({ clause, term, after, runOn }) => {
	const [next] = after;
	const nextName = findNextNoun(after)?.name;
	const previousName = clause.findLast(({ name }) => name)?.name;
	const unit = isFigure(term) ? term.unit : null;
	// "Sand and finish 850 square feet of oak" is one piece of work.
	const isWorkAmount = previousName?.unit === unit && clause.at(-1)?.role === 'action' && !nextName;
	if (next?.text === 'of') return after[1]?.role !== 'pronoun' && !isWorkAmount;
	// "Snow plowing 3 visits" counts the work before it.
	if (
		term.role === 'count' &&
		OCCASION_WORDS.has(next?.text ?? '') &&
		!isNaming(after[1]) &&
		!hasRole(clause, 'price', 'bare')
	)
		return false;
	if (term.role === 'count') return isNaming(next) || isModifier(next);
	if (next?.role === 'labor') return term.role === 'duration';
	if (previousName?.unit === unit) return false;
	if (term.role === 'duration' && previousName) return true;
	return isNaming(next) && (nextName ? nextName.unit === unit : runOn && previousName !== undefined);
};

/** "… one wax ring | one supply line", "… ten hours | twelve gallons of stain" */
const startsWithAmount: BoundaryRule = (gap) => {
	const { clause, last, term, after } = gap;
	if (term.role === 'crew') return namesWork(clause) && !needsComplement(last);
	const namesOtherGoods = term.role === 'measure' && after[0]?.text === 'of' && after[1]?.role === 'thing';
	if (namesOtherGoods && last.name?.complete && last.name.unit !== (isFigure(term) && term.unit) && after[1]?.name)
		return true;
	if (namesOtherGoods && last.role === 'link' && hasRole(clause, 'thing') && !clause.some(({ name }) => name))
		return true;
	// "The staircase has | 42 spindles".
	if (
		term.role === 'count' &&
		/^(has|have|got)$/.test(last.text) &&
		hasRole(clause, 'thing') &&
		findNextNoun(after)?.name
	)
		return true;
	if (!isFigure(term) || !isAmount(term) || needsComplement(last) || awaitsObject(gap)) return false;

	if (last.role === 'count' && term.role === 'duration' && gap.runOn && !clause.some(isNoun)) return true;
	const hasRateForIt = clause.some((other) => isFigure(other) && other.unit === term.unit);
	if (endsPricing(last) && (clause.some(isAmount) || (term.role === 'duration' && !hasRateForIt))) return true;
	if (last.role === 'action' && clause.length === 1 && term.role === 'count' && !findNextNoun(after)?.name)
		return false;
	const isClauseComplete =
		namesWork(clause) || isFigure(last) || hasRole(clause, 'supplied', 'drop', 'unpriced', 'cost');
	return hasRole(clause, term.role) || (isClauseComplete && last.role !== 'crew' && measuresNextThing(gap));
};

/** "… the dryer vent | ninety bucks to put in the cat door" */
const startsWithPrice: BoundaryRule = ({ clause, last, term, after: [next, ...rest], runOn }) => {
	if (!isPriceLike(term)) return false;
	if (hasRole(clause, 'price')) return true;
	if (needsComplement(last)) return false;
	const pointsAhead = /^(for|to|in)$/.test(next?.text ?? '') && canOwnPrice(findNextNoun(rest));
	return clause.some(isPriceLike) || (runOn && pointsAhead && (namesWork(clause) || clause.some(isAmount)));
};

/** "… tailpiece nine | supply line" */
const followsPrice: BoundaryRule = ({ clause, last, term, runOn }) =>
	endsPricing(last) &&
	isNaming(term) &&
	term.role !== 'action' &&
	namesWork(clause) &&
	(term.role !== 'labor' || runOn);

/** "A reset | with a new wax ring" */
const startsAddition: BoundaryRule = ({ clause, term, after }) =>
	(term.text === 'with' || term.text === 'w /') &&
	(namesWork(clause) || /^(free|included|no charge)$/.test(clause.at(-1)?.text ?? '')) &&
	(findNextNoun(after)?.name !== undefined ||
		isAmount(after[0]) ||
		(after[0]?.role === 'a' && after[1]?.role === 'price'));

/** The rules that apply to all text. */
export const GENERAL_RULES = [
	startsStatement,
	startsWithArticle,
	startsWithVerb,
	startsWithAmount,
	startsWithPrice,
	followsPrice,
	startsAddition,
];
