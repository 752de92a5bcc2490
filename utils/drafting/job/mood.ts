import type { Clause } from '@/utils/text/clauses';
import { hasRole, isAmount, isFigure, isNaming, type Term } from '@/utils/text/terms';
import { hasPrice, isDoneByOthers, isHearsay, isRefusal, isWaitingTime } from './exclusions';

/** What a clause does. */
export type Mood =
	/** "She needs a flapper", "snake the drain". */
	| 'order'
	/** "Two angle stops". */
	| 'list'
	/** "There's six blinds", "it's a bunk bed". */
	| 'report'
	/** "The tank is leaking", "in the kitchen". */
	| 'remark'
	/** "No trip charge", "skip that". */
	| 'refusal'
	/** "She already bought the door". */
	| 'supplied'
	/** "The other outfit quoted 1,900". */
	| 'hearsay'
	/** "I'll have to get a price on that". */
	| 'unpriced';

const isUnpriced = (terms: readonly Term[]): boolean => {
	if (hasPrice(terms)) return false;
	const lacksCost = hasRole(terms, 'cost') && hasRole(terms, 'not', 'unsure', 'want', 'action');
	const isAboutTheWork = hasRole(terms, 'speaker', 'thing') || !hasRole(terms, 'person');
	return hasRole(terms, 'unpriced') || (lacksCost && isAboutTheWork);
};

/** A clause, split at its first naming word or amount. */
interface Halves {
	lead: readonly Term[];
	rest: readonly Term[];
}

/** "With a new wax ring". */
const isAddition = ({ lead: [first, ...articles], rest }: Halves, isInBook: boolean): boolean =>
	/^(with|w \/)$/.test(first?.text ?? '') &&
	rest.every(isNaming) &&
	articles.every(({ role }) => role === 'a' || (role === 'the' && isInBook));

/** True when the clause only says where or what for: "under the sink", "for the repair". */
const isSetting = ({ lead, rest }: Halves): boolean => {
	if (rest.some(isFigure)) return false;
	if (lead.length === 2 && lead[0]?.role === 'preposition' && lead[1]?.role === 'the')
		return !rest.some(({ name }) => name?.complete);
	const locationIndex = lead.findLastIndex(
		({ role, text }) => role === 'preposition' && !/^(to|for|of|with)$/.test(text),
	);
	return locationIndex > lead.findLastIndex(({ role }) => role === 'want') + 1 && !rest[0]?.name?.complete;
};

/** True when something is said about the thing, here or by a verb that opens `next`: "the tank is leaking". */
const hasPredicate = ({ rest }: Halves, next: Clause | undefined): boolean => {
	const [nextTerm, secondTerm] = next?.opener.length === 0 ? next.terms : [];
	if (
		/^(needs?|gets|wants|requires|doesn'?t|won'?t|isn'?t|wasn'?t|aren'?t|didn'?t|wouldn'?t|not|has to)$/.test(
			nextTerm?.text ?? '',
		) &&
		(nextTerm?.text !== 'need' || (rest.filter(({ role }) => role !== 'place').length === 1 && !rest.at(-1)?.name))
	)
		return true;
	if (nextTerm?.role === 'correction' && secondTerm?.role === 'talk') return true;
	const verbIndex = rest.findIndex(({ role }) => role === 'link' || role === 'talk' || role === 'fault');
	const prepositionIndex = rest.findIndex(({ role }) => role === 'preposition');
	return verbIndex >= 0 && (prepositionIndex < 0 || verbIndex < prepositionIndex || rest[verbIndex]?.role === 'link');
};

export const getMood = (clause: Clause, next: Clause | undefined, isInBook: boolean): Mood => {
	const { terms } = clause;
	if (isHearsay(clause) || isWaitingTime(terms)) return 'hearsay';
	if (isUnpriced(terms)) return 'unpriced';
	if (isRefusal(terms) || isDoneByOthers(terms)) return 'refusal';

	const splitIndex = terms.findIndex((term) => isNaming(term) || isAmount(term));
	const lead = splitIndex < 0 ? terms : terms.slice(0, splitIndex);
	const rest = terms.slice(lead.length);
	if (hasRole(lead, 'supplied') && !hasRole(lead, 'speaker') && (lead[0]?.role !== 'supplied' || !hasPrice(rest)))
		return lead.some(({ text }) => /^(s?he has|they have)$/.test(text)) && rest.some(isAmount) ? 'report' : 'supplied';
	if (isAddition({ lead, rest }, isInBook)) return 'list';
	if (hasRole(lead, 'not') || isSetting({ lead, rest })) return 'remark';

	const verb = lead.findLast(({ role }) => role === 'want' || role === 'talk' || role === 'replacement');
	if (verb?.role === 'want' || verb?.role === 'replacement' || hasRole(lead, 'hearsay')) return 'order';
	if (verb) return 'remark';

	const isThirdParty = lead.some(({ role, text }) => role === 'person' || text === "they're");
	if (rest[0]?.role === 'action') {
		if (isThirdParty) return 'remark';
		if (!hasRole(rest, 'link') && !(hasRole(lead, 'the') && hasRole(rest, 'talk'))) return 'order';
	}
	if (hasPredicate({ lead, rest }, next) || hasRole(lead, 'existing', 'fault')) return 'remark';
	if (hasRole(lead, 'link'))
		return hasRole(terms, 'other') || lead.at(-2)?.role === 'preposition' ? 'remark' : 'report';
	return isThirdParty || (hasRole(lead, 'preposition') && !rest.some(isFigure)) ? 'remark' : 'list';
};
