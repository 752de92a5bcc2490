import { DOING_VERBS } from '@/utils/text/vocabulary/work';
import type { Clause } from '@/utils/text/clauses';
import { hasRole, isAmount, isFigure, isNaming, isNoun, type Term } from '@/utils/text/terms';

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

const hasPrice = (terms: readonly Term[]): boolean => hasRole(terms, 'price', 'bare');

const isUnpriced = (terms: readonly Term[]): boolean =>
	!hasPrice(terms) &&
	(hasRole(terms, 'unpriced') ||
		(hasRole(terms, 'cost') &&
			hasRole(terms, 'not', 'unsure', 'want', 'action') &&
			(hasRole(terms, 'speaker', 'thing') || !hasRole(terms, 'person'))));

/** "Not" takes work back, unless it only says what is wrong: "it's not draining". */
const isRefusal = (terms: readonly Term[]): boolean => {
	if (hasRole(terms, 'drop')) return !terms.some((term, at) => term.role === 'price' && terms[at - 1]?.text === 'for');
	const not = terms.findIndex(({ role }) => role === 'not');
	if (not < 0) return false;
	const denied = terms.slice(not + 1);
	const isDeclined =
		denied[0]?.role === 'want' &&
		!hasRole(denied, 'talk') &&
		!denied.some(({ text }) => /^(any|some)thing$/.test(text));
	return isDeclined || denied.some(isNoun);
};

const isHearsay = (terms: readonly Term[]): boolean => {
	const cue = terms.findIndex(({ role, text }) => role === 'hearsay' || (text === 'cost me' && !terms.some(isNaming)));
	if (cue >= 0 && terms[cue - 1]?.role !== 'count')
		return terms[cue]?.text !== 'wanted' || hasPrice(terms.slice(cue + 1, cue + 2));
	if (
		terms.some(
			(term, at) =>
				/^(another|other|last|previous)$/.test(term.text) &&
				hasRole(terms.slice(at + 1, at + 2), 'labor', 'person') &&
				!isFigure(terms[at + 1]),
		)
	)
		return true;
	// "The dealer wants 900", "Home Depot sells it for 200".
	return (
		hasPrice(terms) &&
		!hasRole(terms, 'speaker') &&
		terms.some(
			({ text }, at) =>
				/^(sells?|selling|sold|listing|listed|asking|charges|spent|bought|saved?)$/.test(text) ||
				(/^(wants|said|told|was)$/.test(text) && hasPrice(terms.slice(at + 1, at + 2)) && hasRole(terms, 'person')),
		)
	);
};

/** True when someone else does the work: "they'll move the furniture", "her son's going to do that". */
const isDoneByOthers = (terms: readonly Term[]): boolean => {
	const personIndex = terms.findIndex(({ role, text }) => role === 'person' || text === "they're");
	const verbIndex = terms.findIndex(({ role, text }) => role === 'action' || DOING_VERBS.has(text));
	if (
		personIndex < 0 ||
		verbIndex < personIndex ||
		hasRole(terms, 'speaker') ||
		terms.some(isAmount) ||
		hasPrice(terms)
	)
		return false;
	const between = terms.slice(personIndex, verbIndex);
	if (
		terms[personIndex - 1]?.role === 'preposition' ||
		between.some((term) => isNoun(term) || /^(wants?|needs?|asked)/.test(term.text))
	)
		return false;
	const isFuture = between.some(({ text }) => /'ll$|^(going to|gonna)$/.test(text));
	const isOngoing = /^(doing|handling|taking care of)$/.test(terms[verbIndex]?.text ?? '');
	return isFuture || isOngoing || terms.some(({ text }) => /^(him|her|them)sel/.test(text));
};

/** True for work that waits on a future fault: "if it backs up again [we'll do the camera]". */
export const isContingent = ({ terms, opener, sentence }: Clause, previous: Clause | undefined): boolean =>
	previous?.sentence === sentence &&
	previous.opener.at(-1)?.text === 'if' &&
	(hasRole(previous.terms, 'fault', 'not') || !hasRole(previous.terms, 'person', 'speaker')) &&
	!opener.some(({ text }) => text === 'but' || text === 'so') &&
	terms.some(({ text }) => /'(ll|d)$| will$/.test(text));

export const moodOf = ({ terms }: Clause, next: Clause | undefined): Mood => {
	if (isHearsay(terms)) return 'hearsay';
	if (isUnpriced(terms)) return 'unpriced';
	if (isRefusal(terms) || isDoneByOthers(terms)) return 'refusal';

	const start = terms.findIndex((term) => isNaming(term) || isAmount(term));
	const lead = start < 0 ? terms : terms.slice(0, start);
	const rest = start < 0 ? [] : terms.slice(start);
	if (hasRole(lead, 'supplied') && !hasRole(lead, 'speaker'))
		return lead.some(({ text }) => /^(s?he has|they have)$/.test(text)) && rest.some(isAmount) ? 'report' : 'supplied';
	if (hasRole(lead, 'not')) return 'remark';
	if (
		/^(with|w \/)$/.test(lead[0]?.text ?? '') &&
		lead.slice(1).every(({ role }) => role === 'a') &&
		rest.every(isNaming)
	)
		return 'list';
	// A leading prepositional phrase only sets the topic: "for the repair I'm looking at ...".
	if (
		lead[0]?.role === 'preposition' &&
		lead.at(-1)?.role === 'the' &&
		lead.length === 2 &&
		!rest.some((term) => isFigure(term) || term.name?.complete)
	)
		return 'remark';

	const verb = lead.findLast(({ role }) => role === 'want' || role === 'talk' || role === 'replacement');
	const isThirdParty = lead.some(({ role, text }) => role === 'person' || text === "they're") && !verb;
	const isLocated =
		lead.findLastIndex(({ role, text }) => role === 'preposition' && !/^(to|for|of|with)$/.test(text)) >
		lead.findLastIndex(({ role }) => role === 'want') + 1;
	if (isLocated && !rest.some(isFigure) && !rest[0]?.name?.complete) return 'remark';
	if (verb?.role === 'want' || verb?.role === 'replacement' || hasRole(lead, 'hearsay')) return 'order';
	if (
		rest[0]?.role === 'action' &&
		!verb &&
		!isThirdParty &&
		!hasRole(rest, 'link') &&
		!(hasRole(lead, 'the') && hasRole(rest, 'talk'))
	)
		return 'order';

	const isSubjectOfNext =
		next?.opener.length === 0 &&
		(/^(needs|gets|wants|requires|doesn'?t|won'?t|isn'?t|not|has to)$/.test(next.terms[0]?.text ?? '') ||
			(next.terms[0]?.role === 'correction' && next.terms[1]?.role === 'talk'));
	const statement = rest.findIndex(({ role }) => role === 'link' || role === 'talk' || role === 'fault');
	const adjunct = rest.findIndex(({ role }) => role === 'preposition');
	const isDescribed = statement >= 0 && (adjunct < 0 || statement < adjunct || rest[statement]?.role === 'link');
	if (verb || isDescribed || isSubjectOfNext || hasRole(lead, 'existing', 'fault')) return 'remark';
	if (isThirdParty && rest[0]?.role === 'action') return 'remark';
	if (hasRole(lead, 'link'))
		return hasRole(terms, 'other') || lead.at(-2)?.role === 'preposition' ? 'remark' : 'report';
	return isThirdParty || (hasRole(lead, 'preposition') && !rest.some(isFigure)) ? 'remark' : 'list';
};
