import { CATEGORIES, WHOLE_THINGS } from '../lexicon';
import {
	hasRole,
	isAmount,
	isFigure,
	isModifier,
	isNaming,
	isNoun,
	isPlural,
	isPriceLike,
	roleTest,
	type Term,
} from '../terms';
import { HOUR } from '../units';
import { awaitsObject, endsPricing, namesWork, needsComplement, type BoundaryRule } from './gap';

const SUBJECT_PRONOUN = /^(i|we|he|she|they)('| |$)/;
const ESTIMATING_VERB = /^(call (it|that)|let's say|say|should be)$/;
/** Cues that cancel work and take no object: "leave those", "next year". */
const SELF_CONTAINED_CUE =
	/\b(it|that|those|them|her|him|me|house|stays?|wait|later|time|year|today|now|yet|road|(it|that) off)$/;

const isFiniteVerb = (term: Term | undefined): boolean =>
	term !== undefined && /^('s|is|are|was|were|comes to|needs|gets|looks?)$/.test(term.text);
const continuesNounPhrase = (term: Term): boolean => isNaming(term) || isModifier(term);
const isGoods = (term: Term): boolean => isNaming(term) && term.role !== 'action';
const hasVerb = (terms: readonly Term[]): boolean =>
	hasRole(terms, 'link', 'talk', 'fault', 'not', 'drop', 'unpriced', 'cost', 'hearsay');
const continuesPrice = roleTest(
	'each',
	'lump',
	'together',
	'preposition',
	'count',
	'duration',
	'more',
	'particle',
	'action',
);

/** "… it's not too bad | it needs four heads", "… the house | I'd say three hours" */
const startsWithPronoun: BoundaryRule = ({ clause, last, term, after: [next] }) => {
	if (!hasVerb(clause) && !clause.some(isFigure)) return false;
	if (ESTIMATING_VERB.test(term.text)) return !needsComplement(last) && last.role !== 'speaker';
	if (term.text === 'it') return isFiniteVerb(next);
	if (term.role === 'want') return hasRole([last], 'talk', 'cost', 'unpriced');
	const isSubject =
		SUBJECT_PRONOUN.test(term.text) ||
		(term.role === 'person' && !needsComplement(last) && !/^(her|him)$/.test(term.text));
	return isSubject && !/^(that|which|what|whatever)$/.test(last.text);
};

/** "… fifty five degrees | evaporator fan is seized" */
const startsWithSubject: BoundaryRule = ({ clause, last, term, after }) => {
	if (last.text === 'costs') return isNaming(term);
	if (last.role === 'size' && clause.at(-2)?.text === 'of') return term.role === 'action' && isFiniteVerb(after[0]);
	if (!isGoods(term) || needsComplement(last) || !isFiniteVerb(after.find((other) => !continuesNounPhrase(other))))
		return false;
	if (last.role === 'count' || last.role === 'each' || last.role === 'action' || isModifier(last)) return false;
	if (last.role === 'measure') return hasVerb(clause);
	if (!isNoun(last)) return hasVerb(clause) || clause.some(isFigure);
	return last.name !== undefined && clause.some(isAmount);
};

/** "… that's twenty nine dollars | labor …" */
const followsSpokenPrice: BoundaryRule = ({ clause, last, term }) =>
	endsPricing(last) &&
	!continuesPrice(term) &&
	!(term.role === 'hearsay' && clause.at(-2)?.role === 'a') &&
	!isPriceLike(term) &&
	clause.some(({ role, text }) => role === 'price' && (clause.length > 1 || /^[a-z]/.test(text)));

/** "… leave those | two dumpsters" */
const followsCancellation: BoundaryRule = ({ last, term, after }) =>
	last.role === 'drop' &&
	SELF_CONTAINED_CUE.test(last.text) &&
	term.role !== 'preposition' &&
	term.role !== 'particle' &&
	!(last.text.endsWith('that') && isNoun(term) && !isFiniteVerb(after[0]));

/** "… got the call at one in the morning | two hours at the night rate" */
const startsAmountAfterTalk: BoundaryRule = ({ clause, last, term }) =>
	isAmount(term) &&
	!needsComplement(last) &&
	last.role !== 'talk' &&
	!last.name &&
	hasRole(clause, 'talk', 'other') &&
	!hasRole(clause, 'action', 'want');

/** "… the drain is slow | flapper", "… four GFCIs | dishwasher …" */
const startsWithGoods: BoundaryRule = ({ clause, last, term }) => {
	if (!isGoods(term)) return false;
	if (term.text === 'new')
		return (
			isNoun(last) ||
			(last.name?.complete === true && clause.length > 1) ||
			hasRole([last], 'pronoun', 'fault') ||
			(last.role === 'talk' && namesWork(clause)) ||
			(hasRole(clause, 'not') && hasRole(clause, 'talk'))
		);
	if (!namesWork(clause)) return false;
	const followsAmount =
		isAmount(last) && last.role !== 'count' && clause.some(isNoun) && !needsComplement(clause.at(-2));
	const followsPlural =
		isNoun(last) &&
		isPlural(last) &&
		(term.role === 'thing' || (term.role === 'place' && last.role === 'place' && !/stairs$/.test(term.text))) &&
		hasRole(clause, 'count');
	const followsTalk = last.role === 'talk' && !/^(other|same|last)$/.test(last.text);
	return followsAmount || followsPlural || followsTalk || (last.role === 'fault' && hasRole(clause, 'link'));
};

/** "Service call | faucet part" */
const followsCompleteName: BoundaryRule = ({ clause, last, term, after: [next] }) =>
	last.name?.complete === true &&
	!term.name &&
	isNaming(term) &&
	(last.role !== 'action' || (clause.at(-2)?.name === last.name && term.role === 'thing')) &&
	((term.role !== 'size' && term.role !== 'place') || next?.role === 'thing') &&
	term.key !== last.name.unit &&
	// "Install door knob" is not "Install door".
	!(WHOLE_THINGS.has(last.key) && !isPlural(last) && term.role === 'thing' && !isNoun(next)) &&
	!CATEGORIES.has(term.key);

/** "Service call | wax ring | supply line", "… six hours | heavy soil surcharge" */
const startsWithName: BoundaryRule = ({ clause, last, term }) => {
	const { name } = term;
	if (!name || !isNaming(term) || needsComplement(last)) return false;
	if (last.name) return term.role !== 'labor' || last.name.unit !== name.unit;
	if (last.role === 'duration')
		return clause.some(isNoun) || (last.unit !== name.unit && term.role !== 'action' && term.role !== 'labor');
	if (last.role === 'measure') return clause.some(isNoun);
	if (last.key === name.unit && clause.at(-2)?.role === 'count') return clause.length > 2;
	if (last.role === 'place' && clause.some((other) => other.name)) return true;
	if (last.role === 'action') return name.complete && hasRole(clause, 'quality', 'duration');
	if (!isNoun(last))
		return hasRole([last], 'talk', 'pronoun', 'other') || (last.role === 'person' && term.role !== 'action');
	return (
		(name.complete && last.role === 'thing') || (hasRole(clause, 'thing') && hasRole(clause, 'preposition', 'not'))
	);
};

/** "… inside the oven too | two loads of laundry" */
const followsPhraseEnd: BoundaryRule = ({ clause, last, term, after }) => {
	if (!last.endsPhrase || !(namesWork(clause) || hasRole(clause, 'price', 'bare', 'cost'))) return false;
	if (needsComplement(last) && !hasRole(clause, 'cost')) return false;
	if (awaitsObject({ clause, last }) || isModifier(last) || (isAmount(last) && !clause.some(isNoun))) return false;
	return isNaming(term) || (isAmount(term) && (isNaming(after[0]) || after[0]?.text === 'of'));
};

/** "… three flood lights on the barn | lift rental two fifty" */
const followsLocation: BoundaryRule = ({ clause, last, term, after }) =>
	last.role === 'place' &&
	term.role === 'thing' &&
	!WHOLE_THINGS.has(term.key) &&
	hasRole(clause.slice(-4), 'preposition') &&
	clause.some(({ name }) => name) &&
	isPriceLike(after.find(({ role }) => role !== 'thing' && role !== 'link'));

/** "… an hour and a half | permit fee seventy five". A price without a unit is not a rate for the duration. */
const followsWorkDuration: BoundaryRule = ({ clause, last, term, after }) => {
	if (last.role !== 'duration' || term.role !== 'thing' || term.name?.unit === last.unit) return false;
	const next = after.find(({ role }) => role !== 'thing');
	return (last.unit === HOUR || hasRole(clause, 'crew')) && isFigure(next) && isPriceLike(next) && next.unit === null;
};

/** The rules that apply only to text without punctuation. */
export const RUN_ON_RULES = [
	startsWithPronoun,
	startsWithSubject,
	followsSpokenPrice,
	followsCancellation,
	startsAmountAfterTalk,
	startsWithGoods,
	followsCompleteName,
	startsWithName,
	followsPhraseEnd,
	followsLocation,
	followsWorkDuration,
];
