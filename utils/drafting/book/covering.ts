import { isFigure, type Term } from '@/utils/text/terms';
import { unitNamed } from '@/utils/text/units';
import type { Part } from './names';

/** Whether a figure gives the same sort of size as a part, whatever its value. */
export const isSizeLike = (term: Term, { size }: Part): boolean => {
	if (!size || !isFigure(term) || term.role === 'price' || term.role === 'crew') return false;
	if (Number.isNaN(size.high) !== Number.isNaN(term.value)) return false;
	if (term.role === 'size') return !size.unit || !term.unit || size.unit === term.unit;
	if (term.role === 'bare') return size.low === size.high;
	return size.unit
		? size.unit === term.unit || size.unit === `${term.unit}room`
		: term.role === 'count' && !unitNamed(term.unit);
};

const formsCompound = (first: Term | undefined, second: Term | undefined, key: string): boolean =>
	!!first && !!second?.key && key.length === first.text.length + second.key.length && key === first.text + second.key;

/** Whether the term at an index says a part of a name. */
export const saysPart = (terms: readonly Term[], at: number, part: Part): boolean => {
	const term = terms[at];
	if (!term) return false;
	const { size, key } = part;
	if (size && !Number.isNaN(size.high))
		return isFigure(term) && isSizeLike(term, part) && term.value >= size.low && term.value <= size.high;
	if (term.key === key || part.compounds.includes(term.key)) return true;

	return formsCompound(at > 0 ? terms[at - 1] : undefined, term, key) || formsCompound(term, terms[at + 1], key);
};
