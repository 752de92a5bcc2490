import { hasRole, isAmount, isFigure, type Figure } from '@/utils/text/terms';
import { isInstalling } from '../../book/fit';
import { getSingleEntry, matchBook, matchLabor } from '../../book/match';
import { getSubject } from '../../book/subject';
import { amountsOf, isInBook, isOpen, isPriced, isTask, isTimed, revise, type Mention } from '../mention';
import { appendClause, findTopic, type DetailRule } from './topic';

/** "Hung the chandelier and [two fixtures]": the clause takes the verb of the mention before it. */
export const inheritVerb: DetailRule = (job, clause) => {
	const previous = job.mentions.at(-1);
	if (
		!previous?.requested ||
		!isTask(previous) ||
		previous.sentence !== clause.sentence ||
		hasRole(clause.opener, 'joiner')
	)
		return false;
	const isParallel =
		hasRole(clause.opener, 'and') || (hasRole(previous.terms, 'count') && hasRole(clause.terms, 'count'));
	const isBareObject =
		hasRole(clause.terms, 'thing', 'place') &&
		clause.mood === 'list' &&
		!isTask(clause) &&
		!isPriced(clause) &&
		!isTimed(clause);
	if (!isParallel || !isBareObject || clause.match.full) return false;

	const terms = [...getSubject(previous.terms).actions, ...clause.terms];
	const match = matchLabor(terms, job.book);
	if (!match.full) return false;
	if (getSingleEntry(match) !== getSingleEntry(previous.match)) {
		revise(job, clause, clause, terms);
		return false;
	}

	// "Paint the den and [the nursery]" is two of one item.
	if ([previous, clause].some(({ terms }) => terms.some(isFigure) || hasRole(terms, 'preposition'))) return false;
	const count: Figure = {
		role: 'count',
		value: 2,
		text: '',
		key: '',
		start: clause.end,
		end: clause.end,
		from: null,
		asCents: null,
		unit: null,
	};
	return appendClause(job, previous, clause, [...clause.terms, count]);
};

/** True for a request with no object of its own: "replace it", "needs a new one", "has to go". */
const lacksObject = (clause: Mention): boolean => {
	const { terms, mood, opener } = clause;
	const { core } = getSubject(terms);
	if (hasRole(core, 'thing', 'labor', 'place') || (mood === 'remark' && !isPriced(clause) && !isTimed(clause)))
		return false;
	if (isTask(clause) || (hasRole(terms, 'pronoun') && core.some(({ text }) => text === 'new'))) return true;
	const hasPronounObject = hasRole(terms, 'pronoun') && !hasRole(terms, 'talk', 'preposition');
	return (
		mood === 'order' &&
		(hasPronounObject || (opener.length === 0 && terms.some(({ text }) => /^(go|done|doing)$/.test(text))))
	);
};

/** True when the verb of `clause` says what to do with `topic`, and is not further work. */
const completesTopic = (topic: Mention, clause: Mention): boolean => {
	if (!topic.requested) return true;
	const isVerbSubject =
		clause.terms[0]?.role === 'action' && clause.terms[1]?.role === 'link' && clause.opener.length === 0;
	if (isTask(topic) || isVerbSubject) return false;
	// "The disposal, [110 to mount it]" is one line, unless the book sells the disposal.
	const isFronted =
		topic.terms[0]?.role === 'the' && hasRole(topic.opener, 'stop') && clause.opener.at(-1)?.text === ',';
	const isSoldAsGoods = topic.match.entries.some(({ item }) => item.kind === 'material');
	if (isFronted && !isSoldAsGoods && !isPriced(topic) && hasRole(clause.terms, 'pronoun')) return true;
	const isPredicate = clause.opener.length === 0 && clause.mood === 'order' && !isTimed(clause);
	return (isOpen(topic) && !hasRole(clause.opener, 'and')) || (isPredicate && !isPriced(topic) && !topic.unpriced);
};

/** "The flapper's shot, [so replace it]", "she wants a heater [plus the install]". */
export const applyVerb: DetailRule = (job, clause) => {
	const topic = findTopic(job, clause);
	if (!topic || !lacksObject(clause)) return false;

	const { actions } = getSubject(clause.terms);
	const nouns = getSubject(topic.terms).core.filter(({ role }) => role !== 'action');
	const terms = [...actions, ...nouns, ...clause.terms.filter((term) => !actions.includes(term))];
	const match = matchBook(terms, job.book);
	if (clause.match.full && (topic.requested || !match.full)) return false;

	// "They're thinking a variable speed pump. [Two hours to put it in]" asks for the pump too.
	const isNewGoods =
		topic.match.full && getSingleEntry(topic.match)?.item.kind === 'material' && topic.mood !== 'supplied';
	if (isNewGoods && isTimed(clause) && actions.some(isInstalling) && !hasRole(topic.terms, 'supplied'))
		topic.requested = true;

	if (completesTopic(topic, clause)) {
		const hasObject = actions.length > 0 ? nouns.length > 0 : hasRole(nouns, 'thing');
		const losesItem = !topic.requested && isInBook(clause) && !isPriced(clause) && match.entries.length === 0;
		if (!hasObject || losesItem || clause.sentence - topic.sentence > 1) return false;
		revise(job, topic, clause, [...amountsOf(topic), ...terms]);
		topic.requested = true;
		return true;
	}

	const hasOwnCost = isPriced(clause) || isTimed(clause);
	const installation = matchLabor(terms, job.book);
	const isOtherItem =
		getSingleEntry(installation) !== getSingleEntry(topic.match) || (isPriced(topic) && !topic.match.full);
	if (
		actions.some(isInstalling) &&
		!isTask(topic) &&
		(hasOwnCost || (installation.entries.length > 0 && isOtherItem))
	) {
		revise(job, clause, clause, hasOwnCost || clause.terms.some(isAmount) ? terms : [...amountsOf(topic), ...terms]);
		if (!isTimed(clause)) clause.match = installation;
		return false;
	}
	const addsNothing =
		actions.length === 0 ||
		(actions.every(isInstalling) && clause.terms.some(({ role, text }) => role === 'pronoun' || text === 'installed'));
	return addsNothing && !hasOwnCost && !isInBook(clause);
};
