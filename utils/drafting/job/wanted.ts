import { isKnownWord } from '@/utils/text/lexicon';
import { hasRole } from '@/utils/text/terms';
import { subjectOf } from '../book/subject';
import { amountsOf, isInBook, isPriced, isTimed, type Mention } from './mention';

const isFee = ({ match }: Mention): boolean => match.full && match.entries.every(({ item }) => item.kind === 'fee');

/** Whether a clause that names something asks for it, or only talks about it. */
export const isWanted = (mention: Mention, previous: Mention | undefined): boolean => {
	const { terms, mood, match, opener } = mention;
	const { core, head, actions } = subjectOf(terms);
	const amounts = amountsOf(mention);
	const isSaidInFull = match.full && terms.some(({ name }) => name?.complete);
	const namesWork = isInBook(mention) || hasRole(core, 'thing', 'action') || (hasRole(core, 'place') && amounts.length > 0);
	if (hasRole(terms, 'price')) return true;

	switch (mood) {
		case 'order':
		case 'unpriced':
			return namesWork || isTimed(mention) || isPriced(mention);
		case 'list': {
			if (isInBook(mention) || isPriced(mention) || isTimed(mention)) return true;
			const continuesTalk = previous?.wanted === false && previous.sentence === mention.sentence && hasRole(opener, 'and') && opener.length === 1;
			return namesWork && !continuesTalk;
		}
		case 'report':
			if (isPriced(mention) || isTimed(mention) || isSaidInFull) return true;
			if (isInBook(mention)) return amounts.length > 0 || (match.full && !hasRole(terms, 'person'));
			return actions.length > 0 || core.some(({ text }) => text === 'new') || (amounts.length > 0 && isKnownWord(head?.text ?? ''));
		default:
			return (isPriced(mention) && namesWork) || (isTimed(mention) && hasRole(terms, 'labor', 'action', 'thing')) || (isInBook(mention) && amounts.length > 0) || isFee(mention) || (isPriced(mention) && hasRole(core, 'labor', 'place'));
	}
};
