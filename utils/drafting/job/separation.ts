import type { Clause } from '@/utils/text/clauses';
import { WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isArticle, isNaming, type Term } from '@/utils/text/terms';
import type { Book } from '../book';
import { getSingleEntry, matchBook } from '../book/match';

/** "Six can lights [on a] dimmer", "a panel upgrade [with the] surge protector". */
const startsAccessory = (terms: readonly Term[], index: number): boolean => {
	const [term, next] = [terms[index], terms[index + 1]];
	const isLinked = term?.text === 'with' || term?.text === 'w /' || (term?.text === 'on' && next?.role === 'a');
	return isLinked && terms.slice(index + 1).every((other) => isArticle(other) || isNaming(other));
};

/** "Belt [idler pulley]": a book name that is said in full starts or ends between two nouns. */
const isNameBoundary = (terms: readonly Term[], index: number): boolean => {
	const [previous, term] = [terms[index - 1], terms[index]];
	return (
		previous?.role === 'thing' &&
		term?.role === 'thing' &&
		previous.name !== term.name &&
		!WHOLE_THINGS.has(previous.key)
	);
};

/** Splits `clause` where each side names a different price book item. */
export const separateItems = (clause: Clause, book: Book): Clause[] => {
	const { terms, runOn } = clause;
	for (let index = 1; index < terms.length; index++) {
		const isAccessory = startsAccessory(terms, index);
		if (!isAccessory && !(runOn && isNameBoundary(terms, index))) continue;
		const [left, right] = [terms.slice(0, index), terms.slice(isAccessory ? index + 1 : index)];
		if (hasRole(left, 'not', 'drop', 'supplied', 'hearsay', 'talk', 'fault', 'existing')) break;

		const [leftEntry, rightEntry] = [left, right].map((side) => getSingleEntry(matchBook(side, book)));
		if (leftEntry && rightEntry && leftEntry !== rightEntry)
			return [{ ...clause, terms: left }, ...separateItems({ ...clause, terms: right, opener: [] }, book)];
	}
	return [clause];
};
