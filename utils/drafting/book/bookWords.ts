import { keyOf } from '@/utils/text/lexicon';
import { isFigure, isNaming, isNoun, isPlural, roleTest, type Term } from '@/utils/text/terms';
import { unitNamed } from '@/utils/text/units';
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

/** Reads `3 1/2" valves` as three valves where `book` has goods of 1/2" and none of 3 1/2". */
export const splitCountsFromSizes = (terms: readonly Term[], book: Book): Term[] =>
	terms.flatMap((term, index): Term | Term[] => {
		const countText = term.role === 'size' ? /^[2-9](?= \d\/)/.exec(term.text)?.[0] : undefined;
		if (!countText || !isFigure(term) || isFigure(terms[index - 1])) return term;
		const size = term.value - Number(countText);
		const hasSize = (value: number): boolean =>
			book.names.some(({ parts }) => parts.some((part) => part.size?.high === value));
		if (!hasSize(size) || hasSize(term.value) || !terms.slice(index + 1, index + 4).some(isPlural)) return term;
		return [
			{ ...term, role: 'bare', text: countText, key: '', unit: null, value: Number(countText), end: term.start + 1 },
			{ ...term, text: term.text.slice(2), value: size, start: term.start + 2 },
		];
	});

/** Reads "8 cans" as a count of goods where `book` names an item by that word and sells nothing by it. */
export const splitCountsFromGoods = (terms: readonly Term[], book: Book): Term[] =>
	terms.flatMap((term, index): Term | Term[] => {
		if (term.role !== 'measure' || unitNamed(term.unit)?.sort !== 'container') return term;
		const next = terms[index + 1];
		const noun = / ([a-z]+)$/.exec(term.text)?.[1];
		if (!noun || isNaming(next) || next?.text === 'of' || isNoun(terms[index - 1])) return term;
		const key = term.unit === 'can' ? keyOf('recessed') : term.key;
		if (!book.byKey.has(key) || book.units.has(term.unit ?? '')) return term;

		const start = term.end - noun.length;
		return [
			{ ...term, role: 'bare', text: term.text.slice(0, -noun.length - 1), key: '', unit: null, end: start - 1 },
			{ role: 'thing', text: noun, key, start, end: term.end },
		];
	});

const isOverridable = roleTest('talk', 'lump', 'fault', 'filler', 'cost', 'drop');
const precedesGoods = roleTest('bare', 'count', 'measure', 'size');

const namesOnlyMaterials = ({ key }: Term, book: Book): boolean =>
	book.byKey.get(key)?.every(({ entry }) => entry.item.kind === 'material') ?? false;

/** True when `term` and `neighbor` are words of one item's name: "reinforced strike" for "Strike plate reinforced". */
const sharesNameWith = (term: Term, neighbor: Term | undefined, book: Book): boolean =>
	isNaming(neighbor) &&
	neighbor?.role !== 'action' &&
	(book.byKey.get(term.key) ?? []).some(({ parts }) => parts.some(({ key }) => key === neighbor?.key));

/** Reads a verb or an everyday word as goods where `book` uses it so: "a sweep", "2 stops", "3 gal flat". */
export const markBookWords = (terms: readonly Term[], book: Book): Term[] =>
	terms.map((term, index) => {
		if (term.role === 'action' && terms[index - 1]?.role === 'a' && namesOnlyMaterials(term, book))
			return { ...term, role: 'thing' };
		if (isFigure(term) || !isOverridable(term) || !book.byKey.has(term.key)) return term;
		if ([terms[index - 1], terms[index + 1]].some((neighbor) => sharesNameWith(term, neighbor, book)))
			return { ...term, role: 'thing' };
		const previous = terms[terms[index - 1]?.text === 'of' ? index - 2 : index - 1];
		return precedesGoods(previous) && (previous?.role !== 'bare' || isPlural(term)) ? { ...term, role: 'thing' } : term;
	});
