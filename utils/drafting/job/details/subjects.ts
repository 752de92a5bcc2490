import { hasRole, isAmount, isArticle, isNaming, isNoun, isPlural } from '@/utils/text/terms';
import { getSingleEntry, matchBook } from '../../book/match';
import { getSubject } from '../../book/subject';
import { amountsOf, isInBook, isPriced, isTask, isTimed, namesGoods, recent, revise, type Mention } from '../mention';
import { appendClause, concatTerms, findTopic, namesNothing, type DetailRule } from './topic';

/** "Standard clean, [four bedroom]", "windows, [interior only]". */
export const applyVariant: DetailRule = (job, clause) => {
	const topic = findTopic(job, clause);
	const words = clause.terms.filter((term) => isNaming(term) || isAmount(term));
	if (!topic || words.length === 0 || clause.match.full || isPriced(clause) || isTimed(clause)) return false;
	if (hasRole(clause.terms, 'count') && hasRole(topic.terms, 'count')) return false;
	const canQualify = topic.requested
		? namesNothing(clause) || !topic.match.full
		: clause.mood !== 'remark' && clause.mood !== 'report' && namesNothing(clause);
	if (!canQualify) return false;

	const match = matchBook(concatTerms(topic, words), job.book);
	const entry = getSingleEntry(match);
	if (!entry || entry === getSingleEntry(topic.match)) return false;
	const isSettled = match.full || (!isInBook(topic) && !isInBook(clause) && amountsOf(clause)[0]?.unit === entry.unit);
	const isOwnItem =
		entry === getSingleEntry(clause.match) && getSingleEntry(topic.match) !== null && hasRole(clause.terms, 'thing');
	return isSettled && !isOwnItem && appendClause(job, topic, clause, words);
};

/** "Two hours to move the furniture [and planters]": a second object of the same verb or preposition. */
export const applySecondObject: DetailRule = (job, clause) => {
	const previous = job.mentions.at(-1);
	const isJoined = clause.opener.length === 1 && clause.opener[0]?.text === 'and';
	const isNounPhrase = clause.terms.every((term) => isNoun(term) || term.role === 'the');
	if (!previous?.requested || !isJoined || !isNounPhrase || isInBook(clause)) return false;
	const takesObjects = hasRole(previous.terms, 'preposition') || (isTask(previous) && !isInBook(previous));
	const lastTerm = previous.terms.at(-1);
	const isParallel =
		lastTerm?.role !== 'place' ||
		hasRole(clause.terms, 'place') ||
		clause.terms.filter(({ role }) => role === 'thing').length < 2;
	if (!takesObjects || !isNoun(lastTerm) || !isParallel) return false;
	previous.terms = [...previous.terms, ...clause.opener, ...clause.terms];
	previous.end = clause.end;
	return true;
};

const namesOneThing = (mention: Mention): boolean =>
	namesGoods(mention) && !getSubject(mention.terms).core.some(isPlural);

/** "The valve drips and the tank is waterlogged, [so replace both]". */
export const applyToBoth: DetailRule = (job, clause) => {
	const saysOnlyBoth = clause.terms.some(({ text }) => text === 'both') && !hasRole(clause.terms, 'thing', 'place');
	if (!saysOnlyBoth || isPriced(clause) || isTimed(clause) || clause.mood === 'remark') return false;
	const pair = recent(job).slice(0, 2);
	if (pair.length < 2 || !pair.every(namesOneThing)) return false;
	for (const mention of pair) mention.requested = true;
	return true;
};

/** "I was going to do a 40 gallon heater, but [she wants the 50]": the clause takes the nouns of the work ruled out. */
export const inheritRefusedSubject: DetailRule = (job, clause) => {
	const refused = job.mentions.at(-1);
	if (refused?.mood !== 'refusal' || !namesNothing(clause) || !hasRole(clause.terms, 'size', 'quality')) return false;
	if ((clause.mood !== 'order' && clause.mood !== 'list') || clause.match.full || !clause.terms.some(isArticle))
		return false;
	const terms = [...clause.terms, ...refused.terms.filter(({ role }) => role === 'thing')];
	const entry = getSingleEntry(matchBook(terms, job.book));
	if (entry && entry !== getSingleEntry(refused.match)) revise(job, clause, clause, terms);
	return false;
};

/** "A wax ring, [the jumbo kind]" describes the mention before it. */
export const applyKind: DetailRule = (job, clause) => {
	const previous = job.mentions.at(-1);
	const isKind =
		isArticle(clause.terms[0]) && /^(kind|type|style|version|ones?)$/.test(clause.terms.at(-1)?.text ?? '');
	const isApposition = clause.opener.length === 1 && clause.opener[0]?.text === ',';
	return (
		previous?.requested === true &&
		isKind &&
		isApposition &&
		!isInBook(clause) &&
		appendClause(job, previous, clause, [])
	);
};

/** "The big sink is 220 and [the little one's 180]": "one" stands for the goods before it. */
export const inheritGoods: DetailRule = (job, clause) => {
	const previous = job.mentions.at(-1);
	const index = clause.terms.findIndex(
		({ text }, termIndex) => /^ones?$/.test(text) && hasRole(clause.terms.slice(0, termIndex), 'quality', 'place'),
	);
	if (!previous?.requested || !isPriced(previous) || !isPriced(clause) || !namesNothing(clause) || index < 0)
		return false;
	const goods = getSubject(previous.terms).core.filter(({ role }) => role === 'thing');
	revise(job, clause, clause, [...clause.terms.slice(0, index), ...goods, ...clause.terms.slice(index + 1)]);
	return false;
};
