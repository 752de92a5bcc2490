import { CATEGORIES } from '../lexicon';
import { isFigure, isModifier, isNoun, isPlural, type Figure, type Term } from '../terms';

/** A figure and the terms around it, fillers aside. */
export interface FigureContext {
	figure: Figure;
	beforeLast: Term | undefined;
	last: Term | undefined;
	next: Term | undefined;
	/** The preceding terms, starting with `last`. */
	before: readonly Term[];
	/** The following terms, starting with `next`. */
	after: readonly Term[];
	/** The noun phrase that follows the figure. */
	phrase: Term[];
	precedesPlural: boolean;
}

export type FigureTest = (context: FigureContext) => boolean;

/** The leading nouns of `terms`, with their modifiers: "new 3/4 ball valves". */
export const readNounPhrase = (terms: readonly Term[]): Term[] => {
	const phrase: Term[] = [];
	for (const term of terms) {
		const hasNoun = phrase.some(isNoun);
		const modifies =
			!hasNoun && (isModifier(term) || term.role === 'measure' || (term.role === 'bare' && term.value % 1 > 0));
		const isNominal =
			term.role === 'action' &&
			(phrase.length > 0 || isPlural(term) || term.name !== undefined || CATEGORIES.has(terms[1]?.key ?? ''));
		const isSuffix = (term.role === 'particle' && isPlural(term)) || (hasNoun && term.text === '/');
		if (!modifies && !isNoun(term) && !isNominal && !isSuffix) break;
		phrase.push(term);
		if (!modifies && isPlural(term)) break;
	}
	return phrase;
};

/** `before` holds the preceding terms, nearest first. */
export const createFigureContext = (figure: Figure, before: readonly Term[], after: readonly Term[]): FigureContext => {
	const phrase = readNounPhrase(after);
	const precedesPlural = phrase.some((term) => !isModifier(term) && !isFigure(term) && isPlural(term));
	return { figure, beforeLast: before[1], last: before[0], next: after[0], before, after, phrase, precedesPlural };
};

export const hasText = (term: Term | undefined, ...texts: string[]): boolean =>
	term !== undefined && texts.includes(term.text);
