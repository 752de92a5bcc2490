import type { Span } from './tokens';

export type WordRole =
	// What parts one clause from the next.
	| 'stop'
	| 'pause'
	| 'and'
	| 'joiner'
	// What a line is about. A word that no list knows is a `thing`.
	| 'thing'
	| 'action'
	| 'labor'
	| 'place'
	| 'quality'
	| 'neutral'
	// Grammar. A `link` ties a thing to what is said of it: "is", "comes to".
	| 'a'
	| 'the'
	| 'pronoun'
	| 'preposition'
	| 'particle'
	| 'speaker'
	| 'person'
	| 'link'
	| 'filler'
	// Small talk.
	| 'fault'
	| 'existing'
	| 'talk'
	// Cues that order work, change it or take it back. A `correction` may change it, and a `replacement` does.
	| 'want'
	| 'correction'
	| 'replacement'
	| 'not'
	| 'drop'
	| 'supplied'
	// Cues about a price: somebody else's, the usual one, or one still to be found.
	| 'hearsay'
	| 'usually'
	| 'unpriced'
	| 'unsure'
	| 'cost'
	// Cues about what a number covers.
	| 'each'
	| 'lump'
	| 'together'
	| 'more';

/** A `bare` number has nothing about it to say what it is: "blinds 6" may be a count or a price. */
export type FigureRole = 'price' | 'count' | 'measure' | 'duration' | 'size' | 'crew' | 'other' | 'bare';

/** A price book name that was said in full. All of its terms share one of these. */
export interface SaidName {
	unit: string;
	/** Nothing can be added to it: "service call faucet" is two things, where "toilet seat" is one. */
	complete: boolean;
}

interface TermBase extends Span {
	text: string;
	/** The same for every form, spelling and synonym of a word. */
	key: string;
	name?: SaidName;
	/** A filler that ends a phrase, such as "too", was removed after this term. */
	endsPhrase?: boolean;
}

export interface Word extends TermBase {
	role: WordRole;
}

export interface Figure extends TermBase {
	role: FigureRole;
	/** A duration in minutes is given in hours. */
	value: number;
	/** The low end of "two or three". */
	from: number | null;
	asCents: number | null;
	/** What it measures or counts. For a price, what it is the price of: `each`, `ft`. */
	unit: string | null;
}

/** A word, a set phrase, or a number with its unit. */
export type Term = Word | Figure;
type Role = Term['role'];

/** Makes a test for a set of roles. */
export const roleTest = (...roles: Role[]): ((term: Term | undefined) => boolean) => {
	const set = new Set(roles);
	return (term) => term !== undefined && set.has(term.role);
};

export const hasRole = (terms: readonly Term[], ...roles: Role[]): boolean =>
	terms.some((term) => roles.includes(term.role));

const FIGURE_ROLES = new Set<Role>(['price', 'count', 'measure', 'duration', 'size', 'crew', 'other', 'bare']);

export const isFigure = (term: Term | undefined): term is Figure => term !== undefined && FIGURE_ROLES.has(term.role);
export const isBreak = roleTest('stop', 'pause', 'and', 'joiner');
export const isArticle = roleTest('a', 'the');
export const isNoun = roleTest('thing', 'labor', 'place');
export const isAmount = roleTest('count', 'measure', 'duration');
export const isPriceLike = roleTest('price', 'bare');

/** It can stand before a noun and describe it. */
export const isModifier = roleTest('quality', 'neutral', 'size', 'fault', 'existing', 'more');

/** It helps to say what a line is about. */
export const isNaming = roleTest('thing', 'labor', 'place', 'action', 'quality', 'neutral', 'size');

export const isPlural = (term: Term): boolean => /[^su']s$|feet$/.test(term.text);

export const hasCurrency = ({ text }: Figure): boolean => /[$£€]|dollar|buck|cent|grand|euro|quid/.test(text);

/** True when `term` is a price that describes the noun `next`: "a thirty dollar part". */
export const isAttributivePrice = (term: Term | undefined, next: Term | undefined): boolean =>
	term?.role === 'price' && /[^a] dollar$/.test(term.text) && isNaming(next);
