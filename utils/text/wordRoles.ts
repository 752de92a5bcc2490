import { DEDUCTION_VERBS } from './figureRoles/deductions';
import { isEverydayWord, isKnownWord, keySet } from './lexicon';
import {
	isArticle,
	isBreak,
	isFigure,
	isModifier,
	isNoun,
	isPlural,
	roleTest,
	type Term,
	type Word,
	type WordRole,
} from './terms';
import { ATTRIBUTIVE_WORDS, EVERYDAY_GOODS, PURPOSE_VERBS } from './vocabulary/smallTalk';
import { ACTIONS_OR_THINGS } from './vocabulary/work';

/** The terms on either side of a word, fillers aside. */
interface Around {
	before: Term | undefined;
	after: Term | undefined;
	afterNext: Term | undefined;
}

const TWO_WAY = keySet(ACTIONS_OR_THINGS);
const leadsVerb = roleTest('speaker', 'person', 'link', 'pronoun', 'not');
const startsObject = roleTest('a', 'the', 'pronoun', 'particle');
const isChange = roleTest('correction', 'replacement');
const precedesNounPhrase = roleTest('a', 'the', 'action', 'neutral', 'price', 'measure');

/** "Paint the fence" and "to paint", but not "two gallons of paint" or "trim plate". */
const isUsedAsVerb = (word: Word, { before, after, afterNext }: Around): boolean => {
	if (/(ing|ed)$/.test(word.text) && !/eed$/.test(word.text)) return true;
	if (word.text.endsWith('s')) return false;
	if (before && /(^| )to$|'ll$|^(gonna|gotta|i|we)$/.test(before.text)) return true;
	if (isArticle(before) || isModifier(before) || before?.text === 'of' || before?.role === 'measure') return false;
	if (after?.role === 'measure' && afterNext?.text === 'of' && !isNoun(before)) return true;
	if (startsObject(after) || (after?.role === 'bare' && (isNoun(afterNext) || isModifier(afterNext)))) return true;
	const opensClause = !before || isBreak(before) || before.role === 'price';
	return (
		opensClause &&
		(isNoun(after) ||
			isModifier(after) ||
			after?.role === 'action' ||
			(after?.role === 'and' && afterNext?.role === 'action'))
	);
};

/** A word that no list knows is a thing, unless it stands where only a verb or an adjective can. */
const classifyUnknownWord = (word: Word, { before, after }: Around): WordRole => {
	if (/..[^e]ed$/.test(word.text) || (word.text.endsWith('ed') && after?.role === 'particle'))
		return isNoun(after) || isFigure(before) ? 'thing' : 'talk';
	if (word.text.endsWith('ing') && leadsVerb(before)) return 'talk';
	// "Drops out", "shuts off".
	if (isPlural(word) && /^(out|off|up|down)$/.test(after?.text ?? '') && isEverydayWord(word.text) && !isFigure(before))
		return 'talk';
	const followsModal = /^(i|we)'?ll$|^(have|had|got|going) to$/.test(before?.text ?? '');
	if (followsModal && (startsObject(after) || (isFigure(after) && after.value > 1))) return 'action';

	// "A PRV to protect the heater" gives a purpose.
	if (before?.text === 'to' && after?.role === 'the' && PURPOSE_VERBS.has(word.text)) return 'preposition';

	const followsSubject = before !== undefined && /^(i|we|he|she|they|you)('\w+)?$/.test(before.text);
	const isPredicate = before !== undefined && /^(is|are|'s|was|were|it's)$/.test(before.text) && !isNoun(after);
	return (followsSubject && !before.text.endsWith("'ll")) || isPredicate ? 'talk' : 'thing';
};

/** True for an everyday word that is part of the name of goods: "a dog door", "hang Christmas lights". */
const describesNoun = (word: Word, { before, after }: Around): boolean =>
	after?.role === 'thing' &&
	!/(ed|ing|[^a]s)$|^(other|same|last|own|found|had|saw|went|ran|said|told|left|made|kept)$/.test(word.text) &&
	(precedesNounPhrase(before) || ((!before || isBreak(before)) && ATTRIBUTIVE_WORDS.has(word.text)));

/** True for an everyday noun that ends the name of goods: "exit sign 65", "a salt cell". */
const endsNameOfGoods = (word: Word, { before, after }: Around): boolean =>
	before?.role === 'thing' && !isPlural(before) && EVERYDAY_GOODS.has(word.text.replace(/s$/, '')) && !isArticle(after);

/** True when a word stands beside an amount that counts nothing: "deduct 40", "credit her 30", "a 30 dollar credit". */
const takesAmount = (word: Word, { before, after, afterNext }: Around): boolean => {
	if (word.text === 'credit' && isFigure(before) && !isNoun(after)) return true;
	if (isFigure(after)) return !isNoun(afterNext);
	return /^(her|him|them|of)$/.test(after?.text ?? '') && isFigure(afterNext);
};

/** The role of a word where it stands. */
export const classifyWord = (word: Word, around: Around): WordRole => {
	const { before, after, afterNext } = around;
	if (word.name && (word.name === before?.name || word.name === after?.name)) return word.role;
	if (
		word.text === 'running' &&
		(isFigure(before) ||
			isArticle(before) ||
			before?.role === 'link' ||
			(isNoun(before) && (!after || isBreak(after)))) &&
		!isArticle(after) &&
		!isFigure(after)
	)
		return 'fault';
	if (word.role === 'action' && TWO_WAY.has(word.key)) return isUsedAsVerb(word, around) ? 'action' : 'thing';
	// "The countertop guys" are people.
	if (
		word.role === 'thing' &&
		(!before || isBreak(before) || before.role === 'the') &&
		/^(guys?|company|people|contractor|lady)$/.test(after?.text ?? '')
	)
		return 'person';
	if (word.name) return word.role;
	if (DEDUCTION_VERBS.includes(word.text) && takesAmount(word, around)) return 'hearsay';
	if (word.text === 'knock off' && after?.role === 'the' && !afterNext?.name) return 'action';
	// "Parts and labor, 420" is a line when no work comes before it.
	if (word.role === 'lump' && word.text.includes('labor') && !before) return 'thing';
	if (word.text === 'minimum' && before?.role === 'duration') return 'labor';
	if (
		word.role === 'action' &&
		before &&
		/^(it's|'s|is|was|not|isn't|keeps|won't)$/.test(before.text) &&
		!isArticle(after) &&
		!isFigure(after)
	)
		return 'talk';
	if (word.role === 'thing' && /^(he|she|they)$/.test(before?.text ?? '') && after?.role === 'preposition')
		return 'talk';
	if (word.role === 'talk' && describesNoun(word, around)) return 'quality';
	if (word.role === 'talk' && endsNameOfGoods(word, around)) return 'thing';
	if (word.role === 'person' && ATTRIBUTIVE_WORDS.has(word.text) && after?.role === 'thing') return 'quality';
	if (word.role === 'thing' && word.text.endsWith('ed') && leadsVerb(before) && isEverydayWord(word.text))
		return 'talk';
	if (
		word.role === 'thing' &&
		after?.text === 'the' &&
		!isPlural(word) &&
		(!before || isBreak(before) || before.role === 'want' || before.role === 'speaker')
	)
		return 'action';
	if (word.role === 'thing' && word.text !== 'number' && !isKnownWord(word.text))
		return classifyUnknownWord(word, around);

	if (word.role === 'person' && after?.text === "'s" && (isNoun(afterNext) || isModifier(afterNext))) return 'the';

	switch (word.text) {
		case "'s":
			return before?.role === 'the' || (isNoun(after) && isKnownWord(after?.text ?? '')) ? 'filler' : 'link';
		case 'no':
			if (after?.role === 'thing' || (after?.role === 'action' && after.name)) return 'not';
			return after?.role === 'pause' || isChange(after) || isChange(before) || isFigure(after) ? 'correction' : 'not';
		case 'that':
		case 'this':
		case 'those':
		case 'these':
			return isNoun(after) || isModifier(after) ? 'the' : 'pronoun';
		case 'her':
			return isNoun(after) || isModifier(after) ? 'the' : 'person';
		case 'work':
			return before?.text.endsWith('to') || before?.role === 'not' || before?.text === 'at' ? 'talk' : word.role;
		case 'its':
			return before?.role === 'preposition' || before?.role === 'particle' || before?.role === 'action'
				? 'the'
				: word.role;
		case 'one':
			return before?.role === 'each' ? 'filler' : word.role;
		case 'runs':
			return isNoun(before) && (!after || isBreak(after)) ? 'fault' : word.role;
		case 'till':
			return before && !isBreak(before) && !isArticle(after) ? 'preposition' : word.role;
		case 'number':
			return after?.role === 'size' ? 'filler' : word.role;
		case 'was':
		case 'were':
			return isNoun(before) && isFigure(after) && after.role !== 'other' ? 'link' : word.role;
		case 'put':
		case 'did':
			return before?.role === 'person' ? 'talk' : word.role;
		case 'charge':
			return isNoun(before) || before?.role === 'action' ? 'thing' : 'want';
		default:
			return word.role;
	}
};
