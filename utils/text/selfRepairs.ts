import { isFigure, roleTest, type Term } from './terms';

/** The most terms between a number and its replacement: "two, no, wait, make it three". */
const MAX_CUE_LENGTH = 7;

const isCue = (term: Term): boolean => term.role === 'correction' || term.role === 'replacement' || term.text === 'no';
const isHesitation = roleTest('pause', 'filler');

/** Removes a number that the speaker replaces at once: "two no three supply lines". */
export const removeSelfRepairs = (terms: readonly Term[]): Term[] => {
	const kept: Term[] = [];
	for (let index = 0, term = terms[0]; term; term = terms[++index]) {
		const following = term.role === 'bare' ? terms.slice(index + 1, index + 2 + MAX_CUE_LENGTH) : [];
		const cueLength = following.findIndex((other) => !isCue(other) && !isHesitation(other));
		const replacement = following[cueLength];
		// After a noun the number is that noun's price, and only another price can replace it.
		const canReplace = isFigure(replacement) && (kept.at(-1)?.role !== 'thing' || replacement.role === 'price');
		if (canReplace && following.slice(0, cueLength).some(isCue)) index += cueLength;
		else kept.push(term);
	}
	return kept;
};
