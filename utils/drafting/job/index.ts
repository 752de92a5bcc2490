import { splitClauses, type Clause } from '@/utils/text/clauses';
import { hasRole, isFigure, isNaming, type Term } from '@/utils/text/terms';
import type { Book } from '../book';
import { matchBook } from '../book/match';
import { readTerms } from '../book/terms';
import {
	addInstalledGoods,
	dropHeadings,
	dropSiteDescriptions,
	lendMeasures,
	matchByUnit,
	settleTwins,
} from './context';
import { applyCorrection } from './corrections';
import { applyDetail } from './details';
import { dropRepetitions } from './duplicates';
import { isContingent } from './exclusions';
import { applyStatedRate, separateHours, splitCrews } from './hours';
import { mergeLumps } from './lumps';
import { isPriced, namesGoods, type Job, type Mention } from './mention';
import { getMood } from './mood';
import { extendRefusals } from './refusalScope';
import { isRequested } from './requests';
import { applyRestatement } from './restatements';
import { separateItems } from './separation';
import { markUncertainPrices } from './uncertainty';
import { applyRefusal, applySupplied, applyUnpriced } from './withdrawals';

/** How many clauses after "no, wait" the correction itself may come. */
const CORRECTION_REACH = 3;

const createMention = (clause: Clause, previous: Clause | undefined, next: Clause | undefined, book: Book): Mention => {
	const { terms, opener, sentence } = clause;
	const match = matchBook(terms, book);
	const mood = isContingent(clause, previous) ? 'hearsay' : getMood(clause, next, match.entries.length > 0);
	const [start, end] = [terms[0]?.start ?? 0, terms.at(-1)?.end ?? 0];
	return {
		terms,
		opener,
		sentence,
		start,
		end,
		mood,
		match,
		requested: false,
		unpriced: mood === 'unpriced',
		uncertain: false,
	};
};

/** The cue that makes a clause a correction: its own, or one just before it with nothing but talk between. */
const correctionCue = (clauses: readonly Mention[], at: number): Term | undefined => {
	for (const clause of clauses.slice(Math.max(0, at - CORRECTION_REACH), at + 1).reverse()) {
		const isEarlier = clause !== clauses[at];
		const cue = clause.terms.findLast(
			({ role, text }) => role === 'correction' || role === 'replacement' || text === 'scratch',
		);
		if (isEarlier && (clause.requested || (cue && clause.terms.some((term) => isNaming(term) || isFigure(term)))))
			return undefined;
		if (cue) return cue;
	}
	return undefined;
};

const isBare = ({ terms }: Mention): boolean => !hasRole(terms, 'thing', 'action', 'labor');

/** "The other outfit gave her a number, [1,900]". */
const continuesHearsay = (clause: Mention, previous: Mention | undefined): boolean => {
	if (previous?.mood !== 'hearsay' || previous.sentence !== clause.sentence) return false;
	if (isPriced(previous) || hasRole(clause.terms, 'speaker') || clause.opener.at(-1)?.text === 'so') return false;
	return isBare(clause) ? !hasRole(clause.terms, 'want') : clause.opener.length === 0 && isPriced(clause);
};

/** "Don't bother [with the fridge]", "the panel can wait, [probably $3,000]". */
const continuesRefusal = (clause: Mention, previous: Mention | undefined, job: Job): boolean => {
	if (previous?.mood !== 'refusal' || previous.sentence !== clause.sentence) return false;
	if (job.mentions.at(-1)?.requested || clause.opener.some(({ text }) => text !== ',')) return false;
	if (isPriced(clause))
		return !clause.terms.some(isNaming) && !hasRole(clause.terms, 'want', 'replacement', 'duration');
	return hasRole(previous.terms, 'not') && clause.opener.length === 0 && clause.terms[0]?.role === 'preposition';
};

/** "Permit [(the city charges 95)]": the price may or may not be the one to charge. */
const isPriceNote = (clause: Mention): boolean =>
	isPriced(clause) && clause.opener.at(-1)?.text === '(' && !hasRole(clause.terms, 'hearsay');

const canCorrect = (clause: Mention): boolean =>
	(clause.requested && (namesGoods(clause) || !hasRole(clause.terms, 'thing'))) ||
	clause.terms.some((term) => term.role === 'quality' || (isFigure(term) && term.role !== 'other'));

/** Applies `clause`, at `index` of `clauses`, to the earlier mentions. Returns false when it stands alone. */
const applyToEarlier = (job: Job, clauses: readonly Mention[], index: number, clause: Mention): boolean => {
	const [previous, next] = [clauses[index - 1], clauses[index + 1]];
	const cue = correctionCue(clauses, index);
	switch (clause.mood) {
		case 'hearsay':
			if (previous?.requested && !isPriced(previous) && isPriceNote(clause)) previous.unpriced = true;
			return true;
		case 'refusal': {
			// "Scratch that, three" changes a number, where "scratch that" alone cancels the line.
			const precedesNumber = cue && isBare(clause) && next && isBare(next) && next.terms.some(isFigure);
			if (!precedesNumber) applyRefusal(job, clause);
			return true;
		}
		case 'supplied':
			applySupplied(job, clause);
			if (clause.terms.some(isNaming))
				job.mentions.push({ ...clause, requested: isPriced(clause) && hasRole(clause.terms, 'action') });
			return true;
		case 'unpriced':
			return applyUnpriced(job, clause);
	}
	if (continuesHearsay(clause, previous) || (!cue && continuesRefusal(clause, previous, job))) return true;
	if (cue && canCorrect(clause) && applyCorrection(job, clause, cue.role === 'replacement')) return true;
	return applyDetail(job, clause) || (clause.requested && applyRestatement(job, clause));
};

/** Every mention in `text`, in order, each with its final amount and price. */
export const readJob = (text: string, book: Book): Mention[] => {
	const clauses = splitClauses(readTerms(text, book))
		.flatMap((clause) => separateHours(clause, book))
		.flatMap((clause) => separateItems(clause, book))
		.map((clause, index, all) => createMention(clause, all[index - 1], all[index + 1], book));
	extendRefusals(clauses);
	const job: Job = { book, mentions: [] };
	clauses.forEach((clause, index) => {
		const { terms } = clause;
		clause.requested = isRequested(clause, clauses[index - 1], clauses[index + 1]);
		if (applyToEarlier(job, clauses, index, clause)) return;
		// A rule may have completed the clause with words from an earlier one.
		if (clause.terms !== terms) clause.requested = isRequested(clause, clauses[index - 1], clauses[index + 1]);
		if (clause.requested || clause.terms.some(isNaming) || hasRole(clause.terms, 'crew', 'duration'))
			job.mentions.push(clause);
	});

	const remarks = clauses.filter(({ requested, mood }) => !requested && mood !== 'refusal');
	mergeLumps(job);
	settleTwins(job, remarks);
	lendMeasures(job);
	matchByUnit(job);
	dropRepetitions(job);
	dropHeadings(job);
	dropSiteDescriptions(job);
	addInstalledGoods(job);
	applyStatedRate(job);
	splitCrews(job);
	markUncertainPrices(job);
	return job.mentions;
};
