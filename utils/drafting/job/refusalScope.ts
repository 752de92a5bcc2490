import { hasRole, isArticle, isNaming } from '@/utils/text/terms';
import type { Mention } from './mention';

const MAX_LIST_LENGTH = 5;

const isNounPhrase = ({ terms }: Mention): boolean => terms.every((term) => isArticle(term) || isNaming(term));
const getConjunction = ({ opener }: Mention): string => opener.at(-1)?.text ?? '';

/** The noun phrases after `refusal` that it also rules out: "no permit, [tank] or [haul away]", "skip the oven and [the fridge]". */
const findRefusedList = (refusal: Mention, following: readonly Mention[]): Mention[] => {
	const lastIndex = following.findIndex((clause) => getConjunction(clause) !== ',');
	const last = following[lastIndex];
	const list = following.slice(0, lastIndex + 1);
	if (last?.sentence !== refusal.sentence || !list.every(isNounPhrase)) return [];
	if (getConjunction(last) === 'or') return list;

	const isSecondObject =
		lastIndex === 0 &&
		last.opener.length === 1 &&
		getConjunction(last) === 'and' &&
		last.terms[0]?.role === 'the' &&
		hasRole(refusal.terms, 'the');
	return isSecondObject && hasRole(refusal.terms, 'drop', 'want') ? list : [];
};

/** Marks the clauses that share the cue of a refusal before them as refusals too. */
export const extendRefusals = (clauses: readonly Mention[]): void => {
	clauses.forEach((refusal, index) => {
		if (refusal.mood !== 'refusal' || !isNaming(refusal.terms.at(-1))) return;
		const cues = refusal.terms.filter((term) => hasRole([term], 'not', 'drop', 'want'));
		for (const clause of findRefusedList(refusal, clauses.slice(index + 1, index + 1 + MAX_LIST_LENGTH)))
			Object.assign(clause, { mood: 'refusal', terms: [...cues, ...clause.terms] });
	});
};
