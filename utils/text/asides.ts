import { hasRole, isAmount, isNaming, isPriceLike, roleTest, type Term } from './terms';
import { CHOOSING_VERBS } from './vocabulary/smallTalk';

const MAX_PARENTHESIS_LENGTH = 12;
const MAX_RELATIVE_CLAUSE_LENGTH = 6;
const continuesRelativeClause = roleTest('particle', 'preposition', 'place');

/** The length of the relative clause at `index`, or 0: "the fan [she picked out at Lowe's] is $249". */
const measureRelativeClause = (terms: readonly Term[], index: number): number => {
	const isSubject = terms[index]?.role === 'person' && terms[index - 1]?.role === 'thing';
	if (!isSubject || !CHOOSING_VERBS.has(terms[index + 1]?.text ?? '')) return 0;
	const following = terms.slice(index, index + MAX_RELATIVE_CLAUSE_LENGTH + 1);
	const length = following.findIndex((term, offset) => offset > 1 && !continuesRelativeClause(term));
	return length > 0 && hasRole(following.slice(length, length + 1), 'link', 'cost') ? length : 0;
};

/** The length of the parenthesis at `index` when it stands between work and its price, or 0: "door [(stain + spar)] $525". */
const measureParenthesis = (terms: readonly Term[], index: number): number => {
	if (terms[index]?.text !== '(' || !isNaming(terms[index - 1])) return 0;
	const following = terms.slice(index, index + MAX_PARENTHESIS_LENGTH + 1);
	const length = following.findIndex(({ text }) => text === ')') + 1;
	const note = following.slice(0, length);
	const hasFigure = note.some((term) => isPriceLike(term) || isAmount(term));
	return length > 0 &&
		!hasFigure &&
		isPriceLike(terms[index + length]) &&
		!isNaming(terms[index + length + 1]) &&
		hasRole(note, 'thing', 'action')
		? length
		: 0;
};

/** Removes the words that only interrupt a subject and its price. */
export const removeAsides = (terms: readonly Term[]): Term[] => {
	let asideEnd = 0;
	return terms.filter((_, index) => {
		asideEnd = Math.max(
			asideEnd,
			index + measureRelativeClause(terms, index),
			index + measureParenthesis(terms, index),
		);
		return index >= asideEnd;
	});
};
