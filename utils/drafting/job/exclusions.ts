import type { Clause } from '@/utils/text/clauses';
import { isKnownWord } from '@/utils/text/lexicon';
import { hasRole, isAmount, isFigure, isNaming, isNoun, isPriceLike, roleTest, type Term } from '@/utils/text/terms';
import { FEE_COLLECTORS, QUOTING_VERBS, THIRD_PARTIES } from '@/utils/text/vocabulary/parties';
import { DOING_VERBS, WAITING_VERBS } from '@/utils/text/vocabulary/work';

export const hasPrice = (terms: readonly Term[]): boolean => hasRole(terms, 'price', 'bare');

const isWorker = roleTest('labor', 'person');

/** "I charged her 80", "quoted 450 for the fence". */
const isOwnCharge = ({ terms, opener }: Clause, cueIndex: number): boolean => {
	if (
		!/^(charged|quoted|quoted at|bid|paid)$/.test(terms[cueIndex]?.text ?? '') ||
		hasRole(terms.slice(cueIndex + 1), 'hearsay')
	)
		return false;
	return cueIndex > 0 ? terms[cueIndex - 1]?.role === 'speaker' : !hasRole(opener, 'and') && hasRole(terms, 'thing');
};

/** "The adjuster came up with 8,000", "Roto-Rooter told them 900": a subject other than the customer reports a price. */
const hasThirdPartySubject = (terms: readonly Term[]): boolean => {
	const lead = terms.slice(0, terms.findIndex(isPriceLike));
	const verbIndex = lead.findIndex(({ role }) => role === 'talk' || role === 'link');
	const [subject, verb] = [lead[verbIndex - 1], lead[verbIndex]];
	if (!subject || !verb || hasRole(lead.slice(0, verbIndex), 'preposition', 'action')) return false;
	if (QUOTING_VERBS.has(verb.text))
		return subject.role === 'person' || (subject.role === 'thing' && !subject.name && !isKnownWord(subject.text));
	return THIRD_PARTIES.has(subject.text);
};

/** "The dealer wants 900", "Home Depot sells it for 200", "they're listing it for 600 grand". */
const isThirdPartyPrice = (terms: readonly Term[]): boolean => {
	if (!hasPrice(terms) || hasRole(terms, 'speaker')) return false;
	if (hasThirdPartySubject(terms)) return true;
	return terms.some(({ text }, index) => {
		// "The city charges 50" is a cost that the customer pays.
		if (FEE_COLLECTORS.has(terms[index - 1]?.text ?? '')) return false;
		if (/^(sells?|selling|sold|listing|listed|asking|charges|spent|bought|saved?)$/.test(text))
			return index > 0 && !(text === 'charges' && index === terms.length - 1);
		return (
			/^(wants|said|told|was)$/.test(text) && hasPrice(terms.slice(index + 1, index + 2)) && hasRole(terms, 'person')
		);
	});
};

/** True when `clause` is about somebody else's price or about an earlier job. */
export const isHearsay = (clause: Clause): boolean => {
	const { terms } = clause;
	// "The faucet was 160, [not 140]".
	if (terms.length === 2 && terms[0]?.role === 'not' && isFigure(terms[1])) return true;
	const cueIndex = terms.findIndex(
		({ role, text }) => role === 'hearsay' || (text === 'cost me' && !terms.some(isNaming)),
	);
	if (cueIndex >= 0 && terms[cueIndex - 1]?.role !== 'count')
		return terms[cueIndex]?.text === 'wanted'
			? hasPrice(terms.slice(cueIndex + 1, cueIndex + 2))
			: !isOwnCharge(clause, cueIndex);
	const namesCompetitor = terms.some(
		({ text }, index) => /^(another|other|last|previous)$/.test(text) && isWorker(terms[index + 1]),
	);
	return namesCompetitor || isThirdPartyPrice(terms);
};

/** True when someone else does the work: "they'll move the furniture", "her son's going to do that". */
export const isDoneByOthers = (terms: readonly Term[]): boolean => {
	if (hasRole(terms, 'speaker') || terms.some(isAmount) || hasPrice(terms)) return false;
	const personIndex = terms.findIndex(({ role, text }) => role === 'person' || text === "they're");
	const verbIndex = terms.findIndex(
		({ role, text }) => role === 'action' || DOING_VERBS.has(text) || text.startsWith('pull'),
	);
	if (personIndex < 0 || verbIndex < personIndex || terms[personIndex - 1]?.role === 'preposition') return false;

	const subjectTerms = terms.slice(personIndex, verbIndex);
	if (subjectTerms.some((term) => isNoun(term) || /^(wants?|needs?|asked)/.test(term.text))) return false;
	const isFuture = subjectTerms.some(({ text }) => /'ll$|^(going to|gonna|got to|has to)$/.test(text));
	const isOngoing = /^(doing|handling|taking care of|pulling .*permit)$/.test(terms[verbIndex]?.text ?? '');
	// "Will" is a filler, so "owner will paint" arrives as a subject and a bare verb.
	const hasBareVerb =
		subjectTerms.slice(1).every(({ text }) => text === 'to') &&
		!/(ed|ing|^took.*|^put.*|^tore.*)$/.test(terms[verbIndex]?.text ?? '') &&
		personIndex <= 1 &&
		terms[0]?.role !== 'want';
	return isFuture || isOngoing || hasBareVerb || terms.some(({ text }) => /^(him|her|them)sel/.test(text));
};

/** True for time that is not the speaker's: "they need to be out for four hours", "it has to cure for two days". */
export const isWaitingTime = (terms: readonly Term[]): boolean => {
	const durationIndex = terms.findIndex(({ role }) => role === 'duration');
	if (durationIndex < 0 || hasRole(terms, 'speaker', 'labor', 'crew') || hasPrice(terms)) return false;
	if (terms.some(({ name }) => name)) return false;
	const hasOtherSubject =
		terms[0]?.role === 'person' && terms[durationIndex - 1]?.text === 'for' && !hasRole(terms, 'thing', 'action');
	return hasOtherSubject || terms.some(({ text }, index) => WAITING_VERBS.has(text) && !isNoun(terms[index + 1]));
};

/** "Not" takes work back, unless it only says what is wrong: "it's not draining". */
export const isRefusal = (terms: readonly Term[]): boolean => {
	if (hasRole(terms, 'drop')) return !terms.some((term, at) => term.role === 'price' && terms[at - 1]?.text === 'for');
	const not = terms.findIndex(({ role }) => role === 'not');
	if (not < 0) return false;
	const denied = terms.slice(not + 1);
	const isDeclined =
		denied[0]?.role === 'want' &&
		!hasRole(denied, 'talk') &&
		!denied.some(({ text }) => /^(any|some)thing$/.test(text));
	const deniesWork =
		denied[0]?.role === 'action' &&
		/^(no|without|minus|except|instead of|no need for|no need to|don'?t)$/.test(terms[not]?.text ?? '');
	return isDeclined || deniesWork || denied.some(isNoun);
};

/** True for work that waits on a future fault: "if it backs up again [we'll do the camera]". */
export const isContingent = ({ terms, opener, sentence }: Clause, previous: Clause | undefined): boolean =>
	previous?.sentence === sentence &&
	previous.opener.at(-1)?.text === 'if' &&
	(hasRole(previous.terms, 'fault', 'not') || !hasRole(previous.terms, 'person', 'speaker')) &&
	!opener.some(({ text }) => text === 'but' || text === 'so') &&
	terms.some(({ text }) => /'(ll|d)$| will$/.test(text));
