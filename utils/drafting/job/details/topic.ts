import { hasRole, type Term } from '@/utils/text/terms';
import { getSubject } from '../../book/subject';
import {
	isInBook,
	isOpen,
	isPriced,
	isTimed,
	namesGoods,
	pricesOf,
	recent,
	revise,
	type Job,
	type Mention,
} from '../mention';

/**
 * Applies a clause that continues an earlier mention. Returns true when it has consumed the clause. In the examples,
 * brackets mark the clause.
 */
export type DetailRule = (job: Job, clause: Mention) => boolean;

export const namesNothing = ({ terms }: Mention): boolean =>
	!hasRole(getSubject(terms).core, 'thing', 'action', 'labor');

export const replaceTerm = (terms: readonly Term[], oldTerm: Term, newTerm: Term): Term[] =>
	terms.map((term) => (term === oldTerm ? newTerm : term));

/** The terms of a mention followed by `addedTerms`. The pause between them keeps the additions out of its subject. */
export const concatTerms = ({ terms, end }: Mention, addedTerms: readonly Term[]): Term[] => [
	...terms,
	{ role: 'pause', text: ',', key: ',', start: end, end },
	...addedTerms,
];

export const appendClause = (
	job: Job,
	target: Mention,
	clause: Mention,
	terms: readonly Term[] = clause.terms,
): true => {
	revise(job, target, clause, concatTerms(target, terms));
	target.requested ||=
		isPriced(target) || isTimed(target) || isInBook(target) || (namesGoods(target) && hasRole(terms, 'count'));
	return true;
};

/** The mention that `clause` continues: the latest one or, past a remark, the request before it. */
export const findTopic = (job: Job, clause: Mention): Mention | undefined => {
	const [latest, ...earlier] = recent(job);
	if (!latest || latest.requested) return latest;

	const request = earlier.find(({ requested }) => requested);
	// "It's a Grohe" describes the topic and does not replace it.
	const isDescription = /^(it|they)('|$)/.test(latest.terms[0]?.text ?? '');
	const hasOwnSubject =
		hasRole(getSubject(latest.terms).core, 'thing', 'action') &&
		!hasRole(latest.terms, 'person', 'speaker') &&
		!isDescription;
	const isInNewSentence = latest.sentence === clause.sentence && request?.sentence !== latest.sentence;
	if (hasOwnSubject && isInNewSentence && (namesGoods(latest) || earlier[0]?.sentence !== latest.sentence))
		return latest;
	// "The island is a different color, so [add 150]" is about the island.
	const opensStatement =
		latest.terms[0]?.role === 'the' && hasRole(latest.terms, 'link') && !hasRole(latest.terms, 'existing', 'person');
	const isOwnStatement =
		opensStatement && hasRole(latest.opener.slice(-1), 'and', 'stop') && latest.sentence === clause.sentence;
	// In "contractor bags, [$28]" the price directly follows a noun phrase.
	const isListed =
		clause.terms[0] === pricesOf(clause)[0] &&
		(latest.terms.at(-1)?.role === 'thing' || clause.opener.at(-1)?.text === '+') &&
		!hasRole(latest.terms, 'link', 'preposition', 'speaker');
	if ((isOwnStatement || isListed) && isPriced(clause) && !(request && isOpen(request))) return latest;
	if (request && isOpen(request) && request.sentence >= latest.sentence - 1) return request;
	if (request?.sentence === latest.sentence && isDescription) return request;

	const named = [latest, ...earlier.slice(0, 3)].find(
		(mention) => mention.requested || namesGoods(mention) || hasRole(mention.terms, 'labor', 'crew', 'action'),
	);
	return named && (named.sentence === latest.sentence || !isPriced(named)) ? named : latest;
};
