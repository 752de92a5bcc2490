import { startsClause } from './boundaries';
import { isBreak, roleTest, type Term } from './terms';

/** A stretch of the text that says one thing. */
export interface Clause {
	terms: Term[];
	/** The marks and joining words between it and the clause before. Empty where the speaker ran on. */
	opener: Term[];
	/** Clauses of one sentence share this number. */
	sentence: number;
	/** The surrounding text has no punctuation, so the clause may hold a boundary that was missed. */
	runOn: boolean;
}

/** More terms than this without a mark, and the speaker's pauses were not written down. */
const RUN_ON_TERMS = 16;
/** No clause is longer, which keeps the work in step with the length of the text. */
const LONGEST_CLAUSE = 40;
const LOOK_AHEAD = 6;

const isMark = roleTest('stop', 'pause');

/** The terms that stand in stretches with no punctuation to go by. */
const findRunOns = (terms: readonly Term[]): ReadonlySet<Term> => {
	const stretches: Term[][] = [[]];
	for (const term of terms) {
		if (isMark(term)) stretches.push([]);
		else stretches.at(-1)?.push(term);
	}
	const said = stretches.filter((stretch) => stretch.length > 0);
	return new Set(said.filter((stretch) => said.length === 1 || stretch.length > RUN_ON_TERMS).flat());
};

/** Parts the terms wherever a new thing may begin. It errs toward too many clauses, which drafting joins up again. */
export const splitClauses = (terms: readonly Term[]): Clause[] => {
	const runOns = findRunOns(terms);
	const clauses: Clause[] = [];
	let clause: Clause = { terms: [], opener: [], sentence: 0, runOn: false };
	const close = (): void => {
		if (clause.terms.length === 0) return;
		clauses.push(clause);
		clause = { terms: [], opener: [], sentence: clause.sentence, runOn: false };
	};

	terms.forEach((term, at) => {
		if (isBreak(term)) {
			close();
			clause.opener.push(term);
			if (term.role === 'stop') clause.sentence++;
			return;
		}
		const last = clause.terms.at(-1);
		const after = terms.slice(at + 1, at + 1 + LOOK_AHEAD);
		const isNew = last && startsClause({ clause: clause.terms, last, term, after, runOn: runOns.has(term) });
		if (isNew || clause.terms.length >= LONGEST_CLAUSE) close();
		clause.terms.push(term);
		clause.runOn = runOns.has(term);
	});
	close();
	return clauses;
};
