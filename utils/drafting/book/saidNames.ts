import {
	hasRole,
	isArticle,
	isBreak,
	isFigure,
	isNaming,
	roleTest,
	type SaidName,
	type Term,
} from '@/utils/text/terms';
import { findCandidateNames, type Book, type Name } from '.';
import { saysPart } from './covering';
import type { Part } from './names';

const LONGEST_NAME = 9;
const mayFollowVerb = roleTest('a', 'the', 'bare', 'particle', 'filler');

/** How many terms from an index on say all of a name, in any order. */
const measureSaidName = (terms: readonly Term[], from: number, { parts, entry }: Name): number => {
	const unsaid = new Set(parts);
	let length = 0;
	for (let at = from; at < from + LONGEST_NAME; at++) {
		const term = terms[at];
		const part = parts.find((candidate) => unsaid.has(candidate) && saysPart(terms, at, candidate));
		if (part) {
			unsaid.delete(part);
			length = at + 1 - from;
			continue;
		}
		// "Trim the eleven shrubs", "pull and reset".
		const followsVerb =
			length === 1 &&
			parts.some((said) => (said.role === 'action' && !unsaid.has(said)) || terms[from]?.role === 'quality') &&
			mayFollowVerb(term);
		const isWritten =
			term?.role === 'and' && length > 0 && /&|\+|\/| and /i.test([entry.item.name, ...entry.item.aliases].join());
		if (!followsVerb && !isWritten && !(term?.text === '/' && length > 0)) break;
	}
	const hasWord = parts.some((part) => !unsaid.has(part) && part.role !== 'minor');
	const isWhole = [...unsaid].every(({ role }) => role === 'minor' || role === 'note' || role === 'size');
	// "Ice and water" must stay in one clause to find "Ice & water shield".
	const spansConjunction = hasRole(terms.slice(from, from + length), 'and');
	return hasWord && (isWhole || spansConjunction) ? length : 0;
};

const markAsPart = (term: Term, name: SaidName, part: Part | undefined, isCompound: boolean): Term => {
	if (isFigure(term)) return { ...term, name, role: part?.size && term.role !== 'bare' ? 'size' : term.role };
	if (term.role === 'and') return { ...term, name, role: 'particle' };
	return {
		...term,
		name,
		role:
			part?.role === 'action'
				? 'action'
				: part && (!isNaming(term) || (term.role === 'action' && isCompound))
					? 'thing'
					: term.role,
	};
};

/** The names that may start at `index`. A verb or a size is not indexed, so the two terms after one are looked up too. */
const findOpeningCandidates = (terms: readonly Term[], index: number, book: Book): Iterable<Name> => {
	const term = terms[index];
	if (!term || isBreak(term) || isArticle(term)) return [];
	const canOpenName = isNaming(term) || isFigure(term) || book.words.has(term.text) || book.byKey.has(term.key);
	return canOpenName ? findCandidateNames(terms.slice(index, index + 3), book) : [];
};

/** Marks the price book names that are said in full, so that none is split or taken for small talk. */
export const markSaidNames = (scanned: readonly Term[], book: Book): Term[] => {
	const terms = [...scanned];
	for (let at = 0; at < terms.length;) {
		let [best, longest]: [Name | undefined, number] = [undefined, 0];
		for (const name of findOpeningCandidates(terms, at, book)) {
			const length = name.parts.some((part) => saysPart(terms, at, part)) ? measureSaidName(terms, at, name) : 0;
			if (length > longest) [best, longest] = [name, length];
		}
		if (best && (longest > 1 || isNaming(terms[at]) || mayFollowVerb(terms[at - 1]))) {
			const { entry, parts } = best;
			const isTask =
				entry.item.kind === 'labor' && (entry.unit === 'hr' || parts.length > 1 || parts[0]?.role === 'action');
			const name = { unit: entry.unit, complete: isTask || entry.item.kind === 'fee' };
			// In "wax seal" no word is a verb. In "paint the interior", said of "Interior paint", the first one is.
			const isCompound =
				(longest > 1 && parts[0] !== undefined && saysPart(terms, at, parts[0]) && !mayFollowVerb(terms[at + 1])) ||
				(longest > 1 && terms[at]?.role !== 'action');
			const marked = terms.slice(at, at + longest).map((term, offset) =>
				markAsPart(
					term,
					name,
					parts.find((part) => saysPart(terms, at + offset, part)),
					isCompound,
				),
			);
			marked.forEach((term, offset) => (terms[at + offset] = term));
		}
		at += Math.max(longest, 1);
	}
	return terms;
};
