import { isKnownWord, keySet, WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isFigure, isNaming } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { CALENDAR_WORDS } from '@/utils/text/vocabulary/numberWords';
import { APPROVAL_WORDS, TERMINAL_FAULTS } from '@/utils/text/vocabulary/smallTalk';
import { WEAK_REQUEST_VERBS } from '@/utils/text/vocabulary/work';
import { getSubject } from '../book/subject';
import { isNote, isTopic, isReference, isCircumstance, isTitle } from './background';
import {
	amountsOf,
	isInBook,
	isPriced,
	isTask,
	isTimed,
	namesGoods,
	saysCompleteName,
	saysNew,
	type Mention,
} from './mention';

const TERMINAL_FAULT_KEYS = keySet(TERMINAL_FAULTS);

const namesWork = (mention: Mention): boolean => {
	const { core } = getSubject(mention.terms);
	return (
		isInBook(mention) ||
		hasRole(core, 'thing', 'action') ||
		core.some(({ text }) => text === 'labor') ||
		(hasRole(core, 'place') && hasRole(mention.terms, 'count'))
	);
};

/** "The evaporator fan is seized". */
const isFailedPart = ({ terms, match }: Mention): boolean => {
	const [entry, ...otherEntries] = match.entries;
	if (entry?.item.kind !== 'material' || entry.unit !== EACH || otherEntries.length > 0) return false;
	const { core, head } = getSubject(terms);
	const isPart = core.filter(({ name }) => name).length > 1 || !WHOLE_THINGS.has(head?.key ?? '');
	// "The relief valve is dripping too" adds to a list of parts.
	const hasFailed = terms.some(
		({ role, key, endsPhrase }) => role === 'fault' && (TERMINAL_FAULT_KEYS.has(key) || endsPhrase),
	);
	return isPart && hasFailed && !hasRole(terms, 'not', 'person');
};

const isRequestedOrder = (mention: Mention): boolean => {
	if (isInBook(mention) || isTimed(mention) || isPriced(mention)) return true;
	const hasEvidence =
		namesGoods(mention) || isTask(mention) || saysNew(mention) || hasRole(mention.terms, 'a', 'count', 'measure');
	return namesWork(mention) && (hasEvidence || mention.mood === 'unpriced');
};

const isRequestedListItem = (mention: Mention, previous: Mention | undefined, next: Mention | undefined): boolean => {
	const { terms, opener, sentence, match } = mention;
	if (match.full || isPriced(mention) || isTimed(mention)) return true;
	if (amountsOf(mention).length > 0) return namesWork(mention);
	if (isReference(mention) || isNote(mention, previous) || isTopic(mention, previous, next) || !namesWork(mention))
		return false;
	const isHeading = next?.sentence === sentence && next.opener.some(({ text }) => text === 'so' || text === ':');
	// "[Termites on the north wall], so trench and treat" shares a word with "Termite inspection", and asks for none.
	const isCause = isHeading && !isTask(mention) && match.entries.every(({ item }) => item.kind !== 'material');
	if ((isInBook(mention) && !isCause) || saysNew(mention)) return true;

	const continuesTalk =
		previous?.requested === false && previous.sentence === sentence && opener.length === 1 && hasRole(opener, 'and');
	return !continuesTalk && !isHeading && (namesGoods(mention) || isTask(mention) || hasRole(terms, 'a', 'labor'));
};

const isRequestedReport = (mention: Mention): boolean => {
	const { terms, match } = mention;
	const hasAmount = amountsOf(mention).length > 0;
	if (isPriced(mention) || isTimed(mention) || saysCompleteName(mention)) return true;
	// "It's the ECM motor" names the part to replace.
	const isDiagnosis =
		terms[0]?.text === "it's" &&
		(terms[1]?.role === 'the' || (terms[2]?.role === 'size' && terms.at(-1)?.role === 'quality')) &&
		!WHOLE_THINGS.has(getSubject(terms).head?.key ?? '') &&
		match.entries.every(({ item }) => item.kind === 'material');
	// "That's a branch stoppage" names the item that the work is billed as.
	const isBilledAs =
		((terms[0]?.text === "that's" && terms[1]?.role === 'a') || mention.opener.at(-1)?.text === 'so') &&
		!hasRole(terms, 'talk', 'existing', 'neutral');
	if (isInBook(mention)) return hasAmount || ((match.full || isDiagnosis || isBilledAs) && !hasRole(terms, 'person'));
	return (
		(isTask(mention) && !hasRole(terms, 'talk')) ||
		saysNew(mention) ||
		(hasAmount && isKnownWord(getSubject(terms).head?.text ?? ''))
	);
};

/** True when the hours of a remark are work: "labor is three hours", but not "she waited three hours". */
const isWorkTime = (mention: Mention): boolean => {
	const { terms } = mention;
	if (hasRole(terms, 'labor', 'action', 'crew')) return true;
	// "Check rest of circuit 1 hr" is a list entry, and no sentence.
	if (terms[0]?.role === 'thing' && terms.at(-1)?.role === 'duration' && terms.at(-2)?.role === 'thing') return true;
	const talk = terms.filter(
		({ role, text }) =>
			role === 'talk' && !CALENDAR_WORDS.has(text) && !/^(was|were|worked|stayed|job|project)$/.test(text),
	);
	if (talk.length > 0 || hasRole(terms, 'person', 'fault', 'unsure')) return false;
	return terms[0]?.role === 'duration' || namesGoods(mention) || hasRole(terms, 'link', 'speaker');
};

/** True when a remark that names a price book item asks for that item. */
const isRequestedItem = (mention: Mention): boolean => {
	const { terms, match } = mention;
	if (match.full && match.entries.every(({ item }) => item.kind === 'fee')) return !hasRole(terms, 'not');
	if (hasRole(terms, 'fault', 'existing', 'not')) return false;

	const nameIndex = terms.findIndex((term) => (match.full ? term.name : isNaming(term)));
	const [lead, rest] = [terms.slice(0, Math.max(nameIndex, 0)), terms.slice(Math.max(nameIndex, 0))];
	const predicate = rest.filter(({ name }) => !name).slice(0, 2);
	if (predicate.some(({ text }) => APPROVAL_WORDS.has(text) || text === 'was') && !isTask(mention)) return false;
	if (saysCompleteName(mention) && (isTask(mention) || !(hasRole(rest, 'link') || hasRole(lead, 'preposition'))))
		return true;

	// "Use the green products", "we'll try the leak sealant".
	const isObjectOfVerb = hasRole(lead, 'want') || lead.some(({ text }) => WEAK_REQUEST_VERBS.has(text));
	if (isObjectOfVerb) return !hasRole(lead, 'person', 'preposition');
	// "Media filter every three months".
	return (
		match.full &&
		lead.every(({ role }) => role === 'a') &&
		rest.filter(({ name }) => name).length > 1 &&
		!rest.some(({ role, text }) => role === 'link' || (role === 'talk' && text.endsWith('ed')))
	);
};

const isRequestedRemark = (mention: Mention): boolean => {
	const { terms } = mention;
	// "The little one's 180", "250 to put it all in".
	const impliesWork =
		(terms[0]?.role === 'the' && terms[1]?.role === 'quality') ||
		(terms[0]?.role === 'bare' && terms[1]?.text === 'to');
	if (isPriced(mention) && (impliesWork || namesWork(mention) || hasRole(getSubject(terms).core, 'labor', 'place')))
		return true;
	if (isTimed(mention)) return isWorkTime(mention) || (!mention.match.byDefault && saysCompleteName(mention));
	return isInBook(mention) && (amountsOf(mention).length > 0 || isRequestedItem(mention));
};

/** True when `mention` asks for work or goods, and false when it only talks about them. */
export const isRequested = (mention: Mention, previous: Mention | undefined, next: Mention | undefined): boolean => {
	const { terms, mood } = mention;
	if (isCircumstance(mention) || isTitle(mention, previous, next)) return false;
	if (hasRole(terms, 'price') || isFailedPart(mention)) return true;

	// "They're getting replaced" has a verb and no object.
	const lacksObject =
		getSubject(terms).core.every(({ role }) => role === 'action') && !isInBook(mention) && !terms.some(isFigure);
	if (lacksObject && hasRole(terms, 'link', 'person', 'pronoun') && terms[0]?.role !== 'the') return false;

	if (mood === 'order' || mood === 'unpriced') return isRequestedOrder(mention);
	if (mood === 'list') return isRequestedListItem(mention, previous, next);
	return mood === 'report' ? isRequestedReport(mention) : isRequestedRemark(mention);
};
