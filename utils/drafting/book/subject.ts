import { CATEGORIES } from '@/utils/text/lexicon';
import { isFigure, isModifier, isNaming, isNoun, type Term } from '@/utils/text/terms';

/** What some words are about. In "replace the brass valve under the sink", the core ends at "valve", its head. */
export interface Subject {
	terms: readonly Term[];
	core: Term[];
	head: Term | undefined;
	actions: Term[];
}

const staysInCore = (term: Term): boolean =>
	isNaming(term) || isModifier(term) || isFigure(term) || term.name !== undefined || term.text === '/';

/** "Four bait stations [outside]". */
const isAdverb = (term: Term, previous: Term | undefined, next: Term | undefined): boolean =>
	/^(in|out)side$/.test(term.text) && !term.name && isNoun(previous) && !isNoun(next);

const findSubject = (terms: readonly Term[]): Subject => {
	const firstThing = terms.findIndex(({ role }) => role === 'thing');
	const firstNoun = terms.findIndex(isNoun);
	// "A standard clean on the townhouse" is about the clean.
	const nominal = terms.findIndex(
		(term, at) => term.role === 'action' && /^(for|on|at)$/.test(terms[at + 1]?.text ?? '') && term.name,
	);
	// "A hole behind the door" is not about the door.
	const isLocatedByThing =
		terms[firstNoun - 1]?.role === 'a' &&
		/^(behind|by|near|over|under|above|next to)$/.test(terms[firstNoun + 1]?.text ?? '');
	const anchor =
		nominal >= 0 && nominal < firstNoun
			? nominal
			: Math.max(firstNoun, terms[firstNoun]?.name || isLocatedByThing ? -1 : firstThing);
	const end = terms.findIndex(
		(term, at) => anchor >= 0 && at > anchor && (!staysInCore(term) || isAdverb(term, terms[at - 1], terms[at + 1])),
	);
	const core = terms.slice(0, end < 0 ? undefined : end).filter(isNaming);
	const things = core.filter(({ role, text }) => role === 'thing' && text.length > 1);
	const actions = core.filter(({ role }) => role === 'action');
	return {
		terms,
		core,
		head: things.findLast(({ key }) => !CATEGORIES.has(key)) ?? things.at(-1),
		actions:
			actions.length > 0
				? actions
				: terms.filter((term, at) => term.role === 'action' && !/^(a|the)$/.test(terms[at + 1]?.role ?? '')),
	};
};

const subjectCache = new WeakMap<readonly Term[], Subject>();

/** The subject of `terms`, cached by array. Callers replace a term array and never mutate it. */
export const getSubject = (terms: readonly Term[]): Subject => {
	const subject = subjectCache.get(terms) ?? findSubject(terms);
	subjectCache.set(terms, subject);
	return subject;
};
