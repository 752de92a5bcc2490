import { keyOf, WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isFigure } from '@/utils/text/terms';
import type { Entry } from '../book';
import { saysPart } from '../book/covering';
import { getSingleEntry, matchBook } from '../book/match';
import { CONSUMING_VERBS } from '../book/objections';
import { getSubject } from '../book/subject';
import {
	amountsOf,
	isOpen,
	isPlainLabor,
	isPriced,
	isTask,
	isTimed,
	namingKeys,
	pricesOf,
	type Job,
	type Mention,
} from './mention';

const NEIGHBORS = 12;

/** Drops a heading that later lines spell out: "she needs a water heater. A 50 gallon water heater, …". */
export const dropHeadings = (job: Job): void => {
	job.mentions.forEach((mention, at) => {
		if (
			!mention.requested ||
			mention.unpriced ||
			getSingleEntry(mention.match) ||
			mention.terms.some((term) => isFigure(term) && term.role !== 'size' && term.role !== 'other')
		)
			return;
		const { head } = getSubject(mention.terms);
		const later = job.mentions.slice(at + 1, at + NEIGHBORS).filter((other) => other.requested && !isOpen(other));
		const keys = namingKeys(getSubject(mention.terms).core.filter(({ role }) => role === 'thing'));
		if (
			head &&
			later.some(
				(other) =>
					getSubject(other.terms).head?.key === head.key && keys.every((key) => namingKeys(other.terms).includes(key)),
			)
		)
			mention.requested =
				isTask(mention) && !later.some((other) => isTimed(other) || isTask(other) || isPlainLabor(other));
	});
};

/** Drops the size of the home in "deep clean, [4 bed] 3 bath", which also fits the book's "Standard clean 4BR". */
export const dropSiteDescriptions = ({ mentions }: Job): void => {
	const verbKeys = new Set(
		mentions
			.filter(({ requested, terms }) => requested && !terms.some(({ text }) => text === 'add on'))
			.flatMap(({ terms }) => getSubject(terms).actions.map(({ key }) => key)),
	);
	for (const mention of mentions) {
		const { terms, match } = mention;
		if (
			match.full ||
			!hasRole(terms, 'size') ||
			!hasRole(terms, 'place') ||
			hasRole(terms, 'thing', 'action', 'quality')
		)
			continue;
		const repeatsVerb = match.entries.some(({ parts }) => parts.some(({ key }) => verbKeys.has(key)));
		if (repeatsVerb && !isPriced(mention)) mention.requested = false;
	}
};

/** Gives work that is sold by a measure the one such measure said in passing: "it's 2,400 square feet. Final clean." */
export const lendMeasures = (job: Job): void => {
	const spare = job.mentions
		.filter(({ requested }) => !requested)
		.flatMap(amountsOf)
		.filter(({ role }) => role === 'measure');
	for (const mention of job.mentions) {
		if (!mention.requested || amountsOf(mention).length > 0) continue;
		const unit = isPriced(mention) ? pricesOf(mention)[0]?.unit : getSingleEntry(mention.match)?.unit;
		const fitting = spare.filter((measure) => measure.unit === unit);
		if (fitting.length === 1) mention.terms = [...fitting, ...mention.terms];
	}
};

/**
 * Chooses between similar items by a size or a fixture in `remarks`: "it's a two story house … clean the gutters", "the
 * dishwasher won't drain … a drain pump".
 */
export const settleTwins = (job: Job, remarks: readonly Mention[]): void => {
	const sizes = remarks
		.filter(({ terms }) => !hasRole(terms, 'existing'))
		.flatMap(({ terms }) =>
			terms.filter((term) => isFigure(term) && (term.role === 'size' || term.role === 'count') && term.unit),
		)
		.slice(0, NEIGHBORS);
	const hasSaidSize = ({ parts }: Entry): boolean =>
		parts.some((part) => part.size?.unit && sizes.some((_, index) => saysPart(sizes, index, part)));
	const fixtureKeys = new Set(remarks.flatMap(({ terms }) => namingKeys(terms)).filter((key) => WHOLE_THINGS.has(key)));
	for (const mention of job.mentions) {
		if (!mention.requested || mention.match.entries.length < 2) continue;
		const ownKeys = namingKeys(mention.terms);
		const hasSaidFixture = ({ parts }: Entry): boolean =>
			parts.some(({ key }) => fixtureKeys.has(key) && !ownKeys.includes(key));
		const entries = mention.match.entries.filter((entry) => hasSaidSize(entry) || hasSaidFixture(entry));
		if (entries.length === 1) mention.match = { ...mention.match, entries };
	}
};

/** Matches a bare amount to the only material that is sold by its unit: "recharge 3.5 lbs", "ten boards". */
export const matchByUnit = ({ mentions, book }: Job): void => {
	for (const mention of mentions) {
		const unit = amountsOf(mention)[0]?.unit;
		if (!unit || !book.units.has(unit) || !isOpen(mention)) continue;
		const namesOnlyUnit = getSubject(mention.terms).core.every(
			({ key }) => key === unit || key === keyOf('refrigerant') || CONSUMING_VERBS.has(key),
		);
		const entries = book.entries.filter((entry) => entry.unit === unit);
		if (namesOnlyUnit && entries.length === 1 && entries[0]?.item.kind === 'material')
			mention.match = { entries, full: false, byDefault: false };
	}
};

/** Adds the goods to "install a 50 gallon water heater" where the book sells both that size and its installation. */
export const addInstalledGoods = (job: Job): void => {
	const settledEntries = new Set(
		job.mentions.filter(({ requested, mood }) => requested || mood !== 'remark').flatMap(({ match }) => match.entries),
	);
	if (job.mentions.some(({ terms }) => hasRole(terms, 'supplied'))) return;
	job.mentions = job.mentions.flatMap((mention) => {
		const { actions, core } = getSubject(mention.terms);
		const isInstallation =
			getSingleEntry(mention.match)?.item.kind === 'labor' && actions.some(({ key }) => key === keyOf('install'));
		if (
			!mention.requested ||
			!isInstallation ||
			isPriced(mention) ||
			isTimed(mention) ||
			!hasRole(core, 'size') ||
			hasRole(mention.terms, 'the')
		)
			return mention;
		const terms = mention.terms.filter((term) => !actions.includes(term));
		const match = matchBook(terms, job.book);
		const entry = match.full ? getSingleEntry(match) : null;
		const isSizedGoods =
			entry?.item.kind === 'material' && entry.parts.some(({ size }) => size) && !settledEntries.has(entry);
		return isSizedGoods ? [{ ...mention, terms, match }, mention] : mention;
	});
};
