import { isKnownWord, WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isFigure, isNaming } from '@/utils/text/terms';
import { SUBORDINATORS } from '@/utils/text/vocabulary/grammar';
import { REFERENCE_WORDS } from '@/utils/text/vocabulary/numberWords';
import { PROJECT_WORDS } from '@/utils/text/vocabulary/work';
import { getSubject } from '../book/subject';
import { isInBook, saysCompleteName, saysNew, type Mention } from './mention';

/** A noun phrase in parentheses, or one that only ends a remark: "the granules are all in [the gutters]". */
export const isNote = ({ opener, terms, sentence }: Mention, previous: Mention | undefined): boolean => {
	const continuesRemark = previous?.requested === false && previous.mood === 'remark' && previous.sentence === sentence;
	return opener.at(-1)?.text === '(' || (continuesRemark && opener.length === 0 && terms[0]?.role === 'the');
};

/** A noun phrase that opens a sentence only to say what follows is about: "[Main room], I'm counting ten lights". */
export const isTopic = (mention: Mention, previous: Mention | undefined, next: Mention | undefined): boolean => {
	const { terms, sentence } = mention;
	if (!next || hasRole(terms, 'a', 'action') || saysNew(mention)) return false;
	const separator = next.opener.map(({ text }) => text).join('');
	const namesSite = hasRole(terms, 'place') || WHOLE_THINGS.has(getSubject(terms).head?.key ?? '');
	if (/^[-:]/.test(separator))
		return (
			mention.opener.at(-1)?.text !== separator &&
			(namesSite || (isInBook(next) && !isInBook(mention))) &&
			hasRole(next.terms, 'thing')
		);
	if (previous?.sentence === sentence) return false;
	if (next.sentence === sentence) return separator === ',' && hasRole(next.terms.slice(0, 1), 'speaker', 'person');
	return !previous && separator.startsWith('.') && (isInBook(mention) ? hasRole(terms, 'place') : namesSite);
};

/** "Unit 4B", "gate code 1234". */
export const isReference = (mention: Mention): boolean => {
	const index = mention.terms.findIndex(({ text }) => REFERENCE_WORDS.has(text));
	const label = mention.terms.slice(index + 1);
	return (
		index >= 0 &&
		!isInBook(mention) &&
		label.some(isFigure) &&
		label.every((term) => isFigure(term) || !isKnownWord(term.text))
	);
};

/** "If the tile cooperates", "where the plumber cut in": a subordinate clause with no figure gives a circumstance. */
export const isCircumstance = (mention: Mention): boolean => {
	const { terms, opener } = mention;
	const isSubordinate = SUBORDINATORS.has(opener.at(-1)?.text ?? '');
	return isSubordinate && !terms.some(isFigure) && !hasRole(terms, 'want') && !saysCompleteName(mention);
};

/** "Kitchen remodel." at the start of a job is its title. */
export const isTitle = (mention: Mention, previous: Mention | undefined, next: Mention | undefined): boolean =>
	!previous &&
	next !== undefined &&
	next.terms.some(isNaming) &&
	!isInBook(mention) &&
	PROJECT_WORDS.has(mention.terms.at(-1)?.text ?? '');
