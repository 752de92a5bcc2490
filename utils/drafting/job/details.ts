import { hasRole, isAmount, isFigure, isNaming, isNoun, isPlural, type Term } from '@/utils/text/terms';
import { isInstalling } from '../book/fit';
import { entryOf, matchBook, matchLabor } from '../book/match';
import { subjectOf } from '../book/subject';
import { restated } from './corrections';
import {
	amountsOf,
	isAdditional,
	namesGoods,
	isInBook,
	isOpen,
	isPlainLabor,
	isPriced,
	isTask,
	isTimed,
	pricesOf,
	recent,
	revise,
	type Job,
	type Mention,
} from './mention';

/** Takes a clause that goes on about an earlier mention, and says whether it did. */
type Rule = (job: Job, clause: Mention) => boolean;

const namesNothing = ({ terms }: Mention): boolean => !hasRole(subjectOf(terms).core, 'thing', 'action', 'labor');

const isReason = ({ opener }: Mention): boolean => opener.some(({ text }) => /^(since|because|cause)$/.test(text));

/** A pause keeps what is added out of the words that name the mention. */
const continued = ({ terms, end }: Mention, added: readonly Term[]): Term[] => [
	...terms,
	{ role: 'pause', text: ',', key: ',', start: end, end },
	...added,
];

const append = (job: Job, target: Mention, clause: Mention, terms: readonly Term[] = clause.terms): true => {
	revise(job, target, clause, continued(target, terms));
	target.wanted ||=
		isPriced(target) || isTimed(target) || isInBook(target) || (namesGoods(target) && hasRole(terms, 'count'));
	return true;
};

/** What "that" means: the last thing named, or past an aside, the work asked for in the same breath. */
const topicOf = (job: Job, clause: Mention): Mention | undefined => {
	const [last, ...earlier] = recent(job);
	if (!last || last.wanted) return last;
	const asked = earlier.find(({ wanted }) => wanted);
	const opensNewTopic =
		last.sentence === clause.sentence &&
		asked?.sentence !== last.sentence &&
		hasRole(subjectOf(last.terms).core, 'thing', 'action') &&
		!hasRole(last.terms, 'person', 'speaker') &&
		!/^(it|they)('|$)/.test(last.terms[0]?.text ?? '');
	if (opensNewTopic && (namesGoods(last) || earlier[0]?.sentence !== last.sentence)) return last;
	if (asked && isOpen(asked) && asked.sentence >= last.sentence - 1) return asked;
	// "It's a Grohe" describes the topic and does not replace it.
	if (asked?.sentence === last.sentence && /^(it|they)('|$)/.test(last.terms[0]?.text ?? '')) return asked;
	const named = [last, ...earlier.slice(0, 3)].find(
		(mention) => mention.wanted || namesGoods(mention) || hasRole(mention.terms, 'labor', 'crew', 'action'),
	);
	return named && (named.sentence === last.sentence || !isPriced(named)) ? named : last;
};

/** Carries the last mention's nouns over: "three small patches and [one large]". */
const withNounsOf = (job: Job, earlier: Mention, clause: Mention): Term[] => [
	...subjectOf(earlier.terms).core.filter(({ role }) => role === 'action'),
	...clause.terms.filter((term) => isNaming(term) || isAmount(term)),
	...subjectOf(earlier.terms).core.filter(({ role }) => role === 'thing'),
	...clause.terms.filter((term) => !isNaming(term) && !isAmount(term)),
];

/** "Hook up the dishwasher, [2 hours]", "two guys, [three hours]". */
const hours: Rule = (job, clause) => {
	const last = topicOf(job, clause);
	if (!last || !isPlainLabor(clause) || !hasRole(clause.terms, 'duration', 'crew')) return false;
	if (!isTimed(clause))
		return (
			isTimed(last) && !hasRole(last.terms, 'crew') && last.sentence === clause.sentence && append(job, last, clause)
		);
	if (isTimed(last)) {
		if (
			amountsOf(last).every(({ from }) => from === null) &&
			!clause.terms.some(
				({ text }) =>
					/^call (it|that)$|say$/.test(text) && (last.sentence === clause.sentence || !hasRole(clause.terms, 'labor')),
			)
		)
			return false;
		revise(job, last, clause, restated(last.terms, clause.terms));
		return true;
	}
	const isRate = pricesOf(last).every(({ unit }) => unit === amountsOf(clause)[0]?.unit);
	if (!isRate || last.unpriced) return false;
	if (isPlainLabor(last) || entryOf(last.match)?.unit === amountsOf(clause)[0]?.unit) return append(job, last, clause);

	const saysLabor = hasRole(clause.terms, 'labor');
	const isAdded = clause.opener.some(({ role, text }) => role === 'and' || text === 'plus' || text === 'also');
	if (saysLabor || isAdded) return isOpen(last) && isTask(last) && !(saysLabor && isAdded) && append(job, last, clause);
	const kind = entryOf(last.match)?.item.kind;
	const isBilledApart =
		kind === 'fee' ||
		(kind === 'material' && (last.match.full || hasRole(last.terms, 'a', 'count'))) ||
		(kind === 'labor' && last.match.full && last.sentence !== clause.sentence);
	const [, beforeLast] = recent(job);
	const isSecondObject =
		beforeLast !== undefined && isOpen(beforeLast) && isTask(beforeLast) && hasRole(last.opener, 'and');
	const isJob = isTask(last)
		? !isBilledApart
		: (last.wanted || !hasRole(last.terms, 'link')) &&
			!isInBook(last) &&
			last.sentence === clause.sentence &&
			(amountsOf(last).length === 0 || isSecondObject);
	return isJob && append(job, last, clause);
};

/** "A basket strainer, [that's $26]". */
const price: Rule = (job, clause) => {
	const target = topicOf(job, clause);
	// "Build pergola, $3,400 labor".
	const pricesItsLabor =
		target &&
		isOpen(target) &&
		isTask(target) &&
		isPlainLabor(clause) &&
		!isTimed(clause) &&
		target.sentence === clause.sentence;
	if (pricesItsLabor && hasRole(clause.terms, 'price'))
		return append(
			job,
			target,
			clause,
			clause.terms.filter(({ role }) => role !== 'labor'),
		);
	if (!target || !namesNothing(clause) || !isPriced(clause) || (isTimed(clause) && !isPlainLabor(target))) return false;
	// "They charge 50 for that" is somebody else's fee, and not the price of work from an earlier sentence.
	if (clause.terms[0]?.role === 'person' && target.sentence !== clause.sentence && target.match.full) return false;
	const figure = clause.terms.findIndex(isFigure);
	const namesPlace =
		hasRole(clause.terms.slice(0, figure), 'place') ||
		(hasRole(clause.terms, 'place') && (isPriced(target) || hasRole(clause.terms, 'count')));
	if (namesPlace && (!isOpen(target) || isInBook(clause))) return false;
	if (isInBook(clause) && !isTimed(clause) && isInBook(target)) return false;
	if (!isPriced(target))
		return (
			!(amountsOf(clause).length > 0 && hasRole(clause.terms, 'size', 'quality') && amountsOf(target).length > 0) &&
			append(job, target, clause)
		);
	if (hasRole(clause.terms, 'usually')) return true;
	if (amountsOf(clause).length > 0 && clause.terms.some(isNaming)) return false;

	// "Forty each, so 320" adds up what was said. It is no new price.
	const isSum = pricesOf(target).some(({ unit }) => unit) && pricesOf(clause).every(({ unit }) => !unit);
	if (isSum && amountsOf(target).length === 0) return append(job, target, clause);
	const isChange =
		hasRole(target.terms, 'usually') ||
		hasRole(clause.terms, 'want', 'link') ||
		clause.opener.some(({ text }) => text === 'but' || text === 'so');
	if (isSum && !hasRole(clause.terms, 'want')) return true;
	if (hasRole(clause.terms, 'lump', 'together') && !hasRole(clause.terms, 'want')) return true;
	if (!isChange) return append(job, target, clause);
	revise(job, target, clause, restated(target.terms, clause.terms));
	return true;
};

/** "Windows, [I counted 16]", "two in the kitchen and [one in the bath]", "carpet shampoo, [three rooms]". */
const amount: Rule = (job, clause) => {
	const added = amountsOf(clause).find(({ role }) => role === 'measure') ?? amountsOf(clause)[0];
	const isSoldByIt = ({ wanted, match }: Mention): boolean =>
		wanted && match.entries.some(({ unit }) => unit === added?.unit);
	const topic = topicOf(job, clause);
	const target = (topic && !topic.wanted && !isInBook(topic) && recent(job).slice(0, 3).find(isSoldByIt)) || topic;
	if (!target || !added || added.role === 'duration') return false;
	const countsItsUnit =
		added.unit !== null &&
		target.match.entries.some(({ unit }) => unit === added.unit) &&
		subjectOf(clause.terms).core.every(({ key, role }) => key === added.unit || role === 'place');
	const countsPlaces = hasRole(subjectOf(clause.terms).core, 'place') && added.role === 'count' && added.unit !== null;
	if (
		(countsItsUnit ? clause.match.full : isInBook(clause)) ||
		!(
			countsItsUnit ||
			(namesNothing(clause) &&
				(!countsPlaces || isOpen(target) || target.match.entries.some(({ unit }) => unit === 'room')))
		)
	)
		return false;

	const own = amountsOf(target).find(({ role }) => role === added.role);
	if (isPriced(target) && isPriced(clause)) return false;
	if (!own) return append(job, target, clause);
	if (hasRole(clause.terms, 'size', 'quality')) {
		revise(job, clause, clause, withNounsOf(job, target, clause));
		return false;
	}
	const isFurther =
		isAdditional(clause) ||
		(clause.terms.some(({ role, key }) => role === 'place' && key !== added.unit) && hasRole(target.terms, 'place'));
	const isAside =
		isReason(clause) ||
		hasRole(clause.terms, 'place', 'preposition', 'talk', 'fault') ||
		hasRole(clause.terms.slice(clause.terms.indexOf(added)), 'link');
	// "There are eight, but only three are bad".
	const isSubset =
		target.mood !== 'order' &&
		target.mood !== 'list' &&
		clause.terms[0] === added &&
		hasRole(clause.terms, 'fault', 'want');
	if (!isFurther && !countsItsUnit && !isSubset && isAside) return true;
	const value = added.value + (isFurther ? own.value : 0);
	revise(
		job,
		target,
		clause,
		target.terms.map((term) =>
			term === own ? { ...own, value, from: added.from, unit: countsItsUnit ? added.unit : own.unit } : term,
		),
	);
	return true;
};

/** "Standard clean, [four bedroom]", "windows, [interior only]". */
const variety: Rule = (job, clause) => {
	const target = topicOf(job, clause);
	const words = clause.terms.filter((term) => isNaming(term) || isAmount(term));
	if (!target || words.length === 0 || clause.match.full || isPriced(clause) || isTimed(clause)) return false;
	if (hasRole(clause.terms, 'count') && hasRole(target.terms, 'count')) return false;
	const canQualify = target.wanted
		? namesNothing(clause) || !target.match.full
		: clause.mood !== 'remark' && clause.mood !== 'report' && namesNothing(clause);
	if (!canQualify) return false;

	const match = matchBook(continued(target, words), job.book);
	const entry = entryOf(match);
	if (!entry || entry === entryOf(target.match)) return false;
	const isSettled = match.full || (!isInBook(target) && !isInBook(clause) && amountsOf(clause)[0]?.unit === entry.unit);
	const isOwnItem = entry === entryOf(clause.match) && entryOf(target.match) !== null && hasRole(clause.terms, 'thing');
	return isSettled && !isOwnItem && append(job, target, clause, words);
};

/** "The flapper's shot, [so replace it]", "she wants a heater [plus the install]", "[needs a new one]". */
const verb: Rule = (job, clause) => {
	const target = topicOf(job, clause);
	const { core, actions } = subjectOf(clause.terms);
	const asksForOne =
		hasRole(clause.terms, 'pronoun') &&
		(core.some(({ text }) => text === 'new') ||
			(clause.mood === 'order' && !hasRole(clause.terms, 'talk', 'preposition')));
	const isItsNeed =
		clause.opener.length === 0 &&
		clause.mood === 'order' &&
		clause.terms.some(({ text }) => /^(go|done|doing)$/.test(text));
	if (!target || hasRole(core, 'thing', 'labor', 'place') || (actions.length === 0 && !asksForOne && !isItsNeed))
		return false;
	if (clause.mood === 'remark' && !isPriced(clause) && !isTimed(clause)) return false;

	const nouns = subjectOf(target.terms).core.filter(({ role }) => role !== 'action');
	const terms = [...actions, ...nouns, ...clause.terms.filter((term) => !actions.includes(term))];
	const together = matchBook(terms, job.book);
	if (clause.match.full && (target.wanted || !together.full)) return false;
	if (
		!target.wanted ||
		(isOpen(target) && !isTask(target) && !hasRole(clause.opener, 'and')) ||
		(clause.opener.length === 0 &&
			!isPriced(target) &&
			!target.unpriced &&
			!isTimed(clause) &&
			!isTask(target) &&
			clause.mood === 'order')
	) {
		if (nouns.length === 0 || (actions.length === 0 && !hasRole(nouns, 'thing'))) return false;
		if (clause.sentence - target.sentence > 1 || (!target.wanted && isInBook(clause) && together.entries.length === 0))
			return false;
		revise(job, target, clause, [...amountsOf(target), ...terms]);
		target.wanted = true;
		return true;
	}
	const isOwnLine = isPriced(clause) || isTimed(clause);
	const installation = matchLabor(terms, job.book);
	if (
		actions.some(isInstalling) &&
		!isTask(target) &&
		(isOwnLine ||
			(installation.entries.length > 0 &&
				(entryOf(installation) !== entryOf(target.match) || (isPriced(target) && !target.match.full))))
	) {
		revise(job, clause, clause, isOwnLine || clause.terms.some(isAmount) ? terms : [...amountsOf(target), ...terms]);
		if (!isTimed(clause)) clause.match = installation;
		return false;
	}
	return (
		!isOwnLine &&
		!isInBook(clause) &&
		(actions.length === 0 || (actions.every(isInstalling) && hasRole(clause.terms, 'pronoun')))
	);
};

/** "Five bags, [maybe six]" says the amount again, and "four hours for me, [four for my helper]" borrows its unit. */
const echo: Rule = (job, clause) => {
	const target = topicOf(job, clause);
	const [bare] = pricesOf(clause);
	const amount = target && amountsOf(target).at(-1);
	if (!target || !amount || bare?.role !== 'bare' || /\.\d\d/.test(bare.text) || amountsOf(clause).length > 0)
		return false;
	if (amount.role === 'duration' && entryOf(clause.match)?.unit === amount.unit && bare.value <= amount.value * 2)
		revise(
			job,
			clause,
			clause,
			clause.terms.map((term) => (term === bare ? { ...bare, role: amount.role, unit: amount.unit } : term)),
		);
	if (clause.terms.some(isNaming) || bare.value > amount.value * 2 || bare.value < amount.value / 2 || isOpen(target))
		return false;
	revise(
		job,
		target,
		clause,
		target.terms.map((term) => (term === amount ? { ...amount, value: bare.value, from: null } : term)),
	);
	return true;
};

/** "Two hours to move the furniture [and planters]": a second object of the same verb or preposition. */
const applySecondObject: Rule = (job, clause) => {
	const previous = job.mentions.at(-1);
	const isJoined = clause.opener.length === 1 && clause.opener[0]?.text === 'and';
	if (
		!previous?.wanted ||
		!isJoined ||
		isInBook(clause) ||
		!clause.terms.every((term) => isNoun(term) || term.role === 'the')
	)
		return false;
	if (
		!isNoun(previous.terms.at(-1)) ||
		!(hasRole(previous.terms, 'preposition') || (isTask(previous) && !isInBook(previous)))
	)
		return false;
	previous.terms = [...previous.terms, ...clause.opener, ...clause.terms];
	previous.end = clause.end;
	return true;
};

/** "Replace both fans and put [a timer on each]": the clause takes the count of the mention before it. */
const inheritCount: Rule = (job, clause) => {
	const isDistributed = clause.terms.some(
		(term, index) => term.role === 'each' && /^(on|for|in|with|they|)$/.test(clause.terms[index - 1]?.text ?? ''),
	);
	const count = recent(job)
		.slice(0, 2)
		.flatMap(amountsOf)
		.find(({ role }) => role === 'count');
	if (
		isDistributed &&
		count &&
		amountsOf(clause).length === 0 &&
		hasRole(clause.terms, 'a') &&
		hasRole(clause.terms, 'thing')
	)
		revise(job, clause, clause, [{ ...count, unit: null }, ...clause.terms]);
	return false;
};

/** "$685 [including materials]": what a spoken price includes gives no line. */
const applyInclusion: Rule = (job, clause) => {
	const previous = job.mentions.at(-1);
	const isInclusion = clause.terms.slice(0, 2).some(({ text }) => /^(includ(es|ing)|covers)$/.test(text));
	return (
		isInclusion &&
		previous !== undefined &&
		isPriced(previous) &&
		!isPriced(clause) &&
		!hasRole(clause.terms, 'speaker')
	);
};

/** "The valve drips and the tank is waterlogged, [so replace both]". */
const applyToBoth: Rule = (job, clause) => {
	const pair = recent(job).slice(0, 2);
	const isSingular = (mention: Mention): boolean =>
		namesGoods(mention) && !subjectOf(mention.terms).core.some(isPlural);
	const refersToBoth =
		clause.terms.some(({ text }) => text === 'both') && !hasRole(clause.terms, 'thing', 'place') && !isPriced(clause);
	if (!refersToBoth || isTimed(clause) || clause.mood === 'remark' || pair.length < 2 || !pair.every(isSingular))
		return false;
	for (const mention of pair) mention.wanted = true;
	return true;
};

/** "Hung the chandelier and [two fixtures]": the clause takes the verb of the mention before it. */
const inheritVerb: Rule = (job, clause) => {
	const previous = job.mentions.at(-1);
	if (!previous?.wanted || previous.sentence !== clause.sentence || hasRole(clause.opener, 'joiner')) return false;
	if (!hasRole(clause.opener, 'and') && !(hasRole(previous.terms, 'count') && hasRole(clause.terms, 'count')))
		return false;
	if (isTask(clause) || clause.match.full || isPriced(clause) || isTimed(clause) || !hasRole(clause.terms, 'thing'))
		return false;
	const terms = [...subjectOf(previous.terms).actions, ...clause.terms];
	const match = matchLabor(terms, job.book);
	if (match.full && entryOf(match) !== entryOf(previous.match)) revise(job, clause, clause, terms);
	return false;
};

const RULES = [
	applyInclusion,
	applyToBoth,
	inheritCount,
	inheritVerb,
	applySecondObject,
	echo,
	hours,
	price,
	variety,
	amount,
	verb,
];

/** Joins a clause that names nothing of its own to the mention that it goes on about. False when it stands alone. */
export const applyDetail = (job: Job, clause: Mention): boolean => RULES.some((rule) => rule(job, clause));
