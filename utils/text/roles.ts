import { removeAsides } from './asides';
import { classifyFigure } from './figureRoles';
import { isFigure, type Term } from './terms';
import { PHRASE_FINAL_FILLERS } from './vocabulary/grammar';
import { classifyWord } from './wordRoles';

/** How many terms to either side can bear on a figure. */
const REACH = 7;

const removeFillers = (terms: readonly Term[]): Term[] =>
	terms
		.map((term, index) =>
			PHRASE_FINAL_FILLERS.has(terms[index + 1]?.text ?? '') ? { ...term, endsPhrase: true } : term,
		)
		.filter(({ role }) => role !== 'filler');

/** Settles each term in turn, so that it sees the settled roles of those before it. */
const settle = (terms: Term[], settled: (term: Term, at: number, all: readonly Term[]) => Term): Term[] => {
	terms.forEach((term, at) => (terms[at] = settled(term, at, terms)));
	return terms;
};

/** Gives words, and then figures, the roles that they have in context, and drops the fillers. */
export const settleRoles = (scanned: readonly Term[]): Term[] => {
	const worded = settle(removeAsides(removeFillers(scanned)), (term, index, all) => {
		if (isFigure(term)) return term;
		const role = classifyWord(term, { before: all[index - 1], after: all[index + 1], afterNext: all[index + 2] });
		return role === term.role ? term : { ...term, role };
	});
	const figured = settle(removeFillers(worded), (term, at, all) =>
		isFigure(term)
			? classifyFigure(term, all.slice(Math.max(0, at - 3), at).reverse(), all.slice(at + 1, at + REACH))
			: term,
	);
	return figured.filter(({ text }) => !/^(x|qty|quantity|times|count|counted|counting)$/.test(text));
};
