import { CALENDAR_WORDS } from '@/utils/text/vocabulary/numberWords';
import { EACH } from '@/utils/text/units';
import { APPROVAL_WORDS, TERMINAL_FAULTS } from '@/utils/text/vocabulary/smallTalk';
import { WEAK_REQUEST_VERBS } from '@/utils/text/vocabulary/work';
import { WHOLE_THINGS } from '../book/fit';
import { isKnownWord } from '@/utils/text/lexicon';
import { hasRole, isFigure } from '@/utils/text/terms';
import { subjectOf } from '../book/subject';
import { amountsOf, namesGoods, isInBook, isPriced, isTimed, type Mention } from './mention';

const isFee = ({ match }: Mention): boolean => match.full && match.entries.every(({ item }) => item.kind === 'fee');

/** "The evaporator fan is seized". */
const isFailedPart = ({ terms, match }: Mention): boolean => {
	const { core, head } = subjectOf(terms);
	const isPart =
		match.full &&
		match.entries.every(({ item, unit }) => item.kind === 'material' && unit === EACH) &&
		(core.filter(({ name }) => name).length > 1 || !WHOLE_THINGS.has(head?.key ?? ''));
	return (
		isPart &&
		match.entries.length === 1 &&
		terms.some(({ text }) => TERMINAL_FAULTS.has(text)) &&
		!hasRole(terms, 'not', 'person')
	);
};

/** "Standard clean 3br every two weeks": a listed item, followed by words that say nothing against it. */
const opensWithItem = ({ terms, match }: Mention): boolean =>
	match.full &&
	terms.filter(({ name }) => name).length > 1 &&
	terms.find(({ role }) => role !== 'a')?.name !== undefined &&
	!hasRole(terms, 'link', 'fault', 'existing', 'not') &&
	!terms.some(({ text }) => APPROVAL_WORDS.has(text) || text === 'was');

/** A noun phrase in parentheses, or one that only ends a remark: "the granules are all in [the gutters]". */
const isNote = ({ opener, terms, sentence }: Mention, previous: Mention | undefined): boolean =>
	opener.at(-1)?.text === '(' ||
	(opener.length === 0 &&
		previous?.wanted === false &&
		previous.mood === 'remark' &&
		previous.sentence === sentence &&
		terms[0]?.role === 'the');

/** A noun phrase that opens a sentence only to say what follows is about: "[Main room], I'm counting ten lights". */
const isTopic = (mention: Mention, previous: Mention | undefined, next: Mention | undefined): boolean => {
	const { terms, sentence } = mention;
	if (
		!next ||
		previous?.sentence === sentence ||
		terms.some(({ role, text }) => role === 'a' || role === 'action' || text === 'new')
	)
		return false;
	if (next.sentence === sentence)
		return (
			next.opener.length === 1 && next.opener[0]?.text === ',' && hasRole(next.terms.slice(0, 1), 'speaker', 'person')
		);
	const { head } = subjectOf(terms);
	return (
		!previous &&
		next.opener[0]?.text === '.' &&
		!isInBook(mention) &&
		(hasRole(terms, 'place') || WHOLE_THINGS.has(head?.key ?? ''))
	);
};

/** Whether a clause that names something asks for it, or only talks about it. */
export const isWanted = (mention: Mention, previous: Mention | undefined, next: Mention | undefined): boolean => {
	const { terms, mood, match, opener } = mention;
	const { core, head, actions } = subjectOf(terms);
	const amounts = amountsOf(mention);
	const isSaidInFull = match.full && terms.some(({ name }) => name?.complete);
	const namesWork =
		isInBook(mention) || hasRole(core, 'thing', 'action') || (hasRole(core, 'place') && hasRole(terms, 'count'));
	const introduces =
		next?.sentence === mention.sentence && next.opener.some(({ text }) => text === 'so' || text === ':');
	const isDatedTime =
		terms[0]?.role === 'duration' &&
		terms.slice(1).every(({ role, text }) => role === 'preposition' || role === 'the' || CALENDAR_WORDS.has(text));
	if (hasRole(terms, 'price') || isFailedPart(mention) || isDatedTime) return true;
	// "They're getting replaced" has a verb and nothing for it to act on.
	if (
		core.length === actions.length &&
		!isInBook(mention) &&
		!terms.some(isFigure) &&
		hasRole(terms, 'link', 'person', 'pronoun')
	)
		return false;

	switch (mood) {
		case 'order':
		case 'unpriced':
			return namesWork || isTimed(mention) || isPriced(mention);
		case 'list': {
			if (match.full || isPriced(mention) || isTimed(mention)) return true;
			if (amounts.length === 0 && (isNote(mention, previous) || isTopic(mention, previous, next))) return false;
			if (isInBook(mention)) return true;
			const continuesTalk =
				previous?.wanted === false &&
				previous.sentence === mention.sentence &&
				hasRole(opener, 'and') &&
				opener.length === 1;
			const isNew = core.some(({ text }) => text === 'new');
			return (
				namesWork &&
				(amounts.length > 0 ||
					isNew ||
					(!continuesTalk && !introduces && (namesGoods(mention) || actions.length > 0 || hasRole(terms, 'a'))))
			);
		}
		case 'report':
			if (isPriced(mention) || isTimed(mention) || isSaidInFull) return true;
			if (isInBook(mention)) return amounts.length > 0 || (match.full && !hasRole(terms, 'person'));
			return (
				actions.length > 0 ||
				core.some(({ text }) => text === 'new') ||
				(amounts.length > 0 && isKnownWord(head?.text ?? ''))
			);
		default:
			return (
				opensWithItem(mention) ||
				(match.full &&
					terms.some(({ text }) => WEAK_REQUEST_VERBS.has(text)) &&
					!hasRole(terms, 'person', 'fault', 'existing', 'not', 'preposition')) ||
				(isPriced(mention) && namesWork) ||
				(isTimed(mention) &&
					(hasRole(terms, 'labor', 'action') || (namesGoods(mention) && !hasRole(terms, 'talk', 'fault')))) ||
				(isInBook(mention) && amounts.length > 0 && !isTimed(mention)) ||
				(isTimed(mention) && hasRole(terms, 'link') && !hasRole(terms, 'talk', 'person')) ||
				isFee(mention) ||
				(isSaidInFull &&
					!hasRole(terms, 'fault', 'existing', 'not', 'other') &&
					(actions.length > 0 || !hasRole(terms, 'link', 'preposition'))) ||
				(isPriced(mention) && hasRole(core, 'labor', 'place'))
			);
	}
};
