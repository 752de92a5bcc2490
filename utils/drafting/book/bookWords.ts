import { isFigure, isNaming, isNoun, isPlural, roleTest, type Term } from '@/utils/text/terms';
import type { Book } from '.';

/** Reads a number before a unit that only `book` knows as a count: "rekey 6 cylinder", "36 panes". */
export const markBookUnits = (terms: readonly Term[], book: Book): Term[] =>
	terms.map((term, index) => {
		const [noun, follower] = [terms[index + 1], terms[index + 2]];
		if (term.role !== 'bare' || term.asCents !== null || !noun || !isNoun(noun) || !book.units.has(noun.key))
			return term;
		const isPrice = !isPlural(noun) && (isNaming(follower) || isFigure(follower));
		return isPrice ? term : { ...term, role: 'count', unit: noun.key };
	});

const isOverridable = roleTest('talk', 'lump', 'fault', 'filler', 'cost');
const precedesGoods = roleTest('bare', 'count', 'measure', 'size');

const namesOnlyMaterials = ({ key }: Term, book: Book): boolean =>
	book.byKey.get(key)?.every(({ entry }) => entry.item.kind === 'material') ?? false;

/** Reads a verb or an everyday word as goods where `book` uses it so: "a sweep", "2 stops", "3 gal flat". */
export const markBookWords = (terms: readonly Term[], book: Book): Term[] =>
	terms.map((term, index) => {
		if (term.role === 'action' && terms[index - 1]?.role === 'a' && namesOnlyMaterials(term, book))
			return { ...term, role: 'thing' };
		if (isFigure(term) || !isOverridable(term) || !book.byKey.has(term.key)) return term;
		const previous = terms[terms[index - 1]?.text === 'of' ? index - 2 : index - 1];
		return precedesGoods(previous) && (previous?.role !== 'bare' || isPlural(term)) ? { ...term, role: 'thing' } : term;
	});
