import { isArticle, isModifier, isNoun, roleTest, type Term } from '../terms';

/** A position between two terms that has no punctuation or conjunction. */
export interface Gap {
	/** The terms of the current clause. `last` is the final one. */
	clause: readonly Term[];
	last: Term;
	term: Term;
	after: readonly Term[];
	/** The surrounding text has no punctuation, so a pause may be missing here. */
	runOn: boolean;
}

/** Returns true when `gap.term` starts a new clause. In the examples, `|` marks the gap. */
export type BoundaryRule = (gap: Gap) => boolean;

/** Matches a term that a clause cannot end on. */
export const needsComplement = roleTest(
	'preposition',
	'link',
	'a',
	'the',
	'want',
	'cost',
	'not',
	'drop',
	'supplied',
	'replacement',
);

export const endsPricing = roleTest('price', 'bare', 'each', 'lump', 'together', 'unpriced');

export const namesWork = (terms: readonly Term[]): boolean =>
	terms.some((term) => isNoun(term) || term.role === 'action');

/** The first of `terms` past any articles, counts and modifiers. */
export const findNextNoun = (terms: readonly Term[]): Term | undefined =>
	terms.find((term) => term.name || !(isArticle(term) || isModifier(term) || term.role === 'count'));

export const awaitsObject = ({ clause, last }: Pick<Gap, 'clause' | 'last'>): boolean =>
	(last.role === 'action' || last.role === 'particle') && !clause.some(isNoun) && !last.name?.complete;
