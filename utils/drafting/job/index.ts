import { splitClauses, type Clause } from '@/utils/text/clauses';
import { settleRoles } from '@/utils/text/roles';
import { scanTerms } from '@/utils/text/scan';
import { hasRole, isFigure, isNaming, type Term } from '@/utils/text/terms';
import type { Book } from '../book';
import { matchBook } from '../book/match';
import { markBookUnits, markBookWords, markSaidNames } from '../book/saidNames';
import { correctSpelling } from '../book/spelling';
import { applyCorrection } from './corrections';

import { applyDetail } from './details';
import { dropRepetitions } from './duplicates';
import { applyStatedRate, separateHours, splitCrews } from './hours';
import { isPriced, namesGoods, type Job, type Mention } from './mention';
import { applyRestatement, dropHeadings, lendMeasures, mergeLumps, settleTwins } from './merges';
import { isContingent, moodOf } from './mood';
import { isRequested } from './requests';
import { applyRefusal, applySupplied, applyUnpriced } from './withdrawals';

/** How many clauses after "no, wait" the correction itself may come. */
const CORRECTION_REACH = 3;

export const readTerms = (text: string, book: Book): Term[] =>
	settleRoles(
		markSaidNames(
			markBookUnits(
				markBookWords(
					scanTerms(text, (word) => correctSpelling(word, book)),
					book,
				),
				book,
			),
			book,
		),
	);

const mentionOf = (clause: Clause, previous: Clause | undefined, next: Clause | undefined, book: Book): Mention => {
	const { terms } = clause;
	const mood = isContingent(clause, previous) ? 'hearsay' : moodOf(clause, next);
	const span = { start: terms[0]?.start ?? 0, end: terms.at(-1)?.end ?? 0 };
	return { ...clause, ...span, mood, match: matchBook(terms, book), wanted: false, unpriced: mood === 'unpriced' };
};

/** The cue that makes a clause a correction: its own, or one just before it with nothing but talk between. */
const correctionCue = (clauses: readonly Mention[], at: number): Term | undefined => {
	for (const clause of clauses.slice(Math.max(0, at - CORRECTION_REACH), at + 1).reverse()) {
		const isEarlier = clause !== clauses[at];
		const cue = clause.terms.findLast(
			({ role, text }) => role === 'correction' || role === 'replacement' || text === 'scratch',
		);
		if (isEarlier && (clause.wanted || (cue && clause.terms.some((term) => isNaming(term) || isFigure(term)))))
			return undefined;
		if (cue) return cue;
	}
	return undefined;
};

/** Takes a clause that changes or continues what came before it. False when it stands alone. */
const applyToEarlier = (job: Job, clauses: readonly Mention[], at: number, clause: Mention): boolean => {
	const [previous, next] = [clauses[at - 1], clauses[at + 1]];
	const isBare = ({ terms }: Mention): boolean => !hasRole(terms, 'thing', 'action', 'labor');
	switch (clause.mood) {
		case 'hearsay':
			// "Permit (the city charges 95)" may or may not be the price to charge.
			if (
				previous?.wanted &&
				!isPriced(previous) &&
				isPriced(clause) &&
				clause.opener.at(-1)?.text === '(' &&
				!hasRole(clause.terms, 'hearsay')
			)
				previous.unpriced = true;
			return true;
		case 'refusal':
			// "Scratch that, three" changes a number, where "scratch that" alone takes the line back.
			if (!(isBare(clause) && next && isBare(next) && next.terms.some(isFigure) && correctionCue(clauses, at)))
				applyRefusal(job, clause);
			return true;
		case 'supplied':
			applySupplied(job, clause);
			if (clause.terms.some(isNaming))
				job.mentions.push({ ...clause, wanted: isPriced(clause) && hasRole(clause.terms, 'action') });
			return true;
		case 'unpriced':
			return applyUnpriced(job, clause);
	}
	// "The other outfit gave her a number, 1,900".
	if (
		previous?.mood === 'hearsay' &&
		!isPriced(previous) &&
		!hasRole(clause.terms, 'speaker') &&
		previous.sentence === clause.sentence &&
		(isBare(clause) ? !hasRole(clause.terms, 'want') : clause.opener.length === 0 && isPriced(clause))
	)
		return true;

	const cue = correctionCue(clauses, at);
	const corrects =
		(clause.wanted && (namesGoods(clause) || !hasRole(clause.terms, 'thing'))) ||
		clause.terms.some((term) => term.role === 'quality' || (isFigure(term) && term.role !== 'other'));
	if (cue && corrects && applyCorrection(job, clause, cue.role === 'replacement')) return true;
	return applyDetail(job, clause) || (clause.wanted && applyRestatement(job, clause));
};

/** Everything that a job description speaks of, in order, each with its last word on amount and price. */
export const readJob = (text: string, book: Book): Mention[] => {
	const clauses = splitClauses(readTerms(text, book))
		.flatMap((clause) => separateHours(clause, book))
		.map((clause, at, all) => mentionOf(clause, all[at - 1], all[at + 1], book));
	const job: Job = { book, mentions: [] };
	clauses.forEach((clause, at) => {
		clause.wanted = isRequested(clause, clauses[at - 1], clauses[at + 1]);
		if (applyToEarlier(job, clauses, at, clause)) return;
		clause.wanted = isRequested(clause, clauses[at - 1], clauses[at + 1]);
		if (clause.wanted || clause.terms.some(isNaming) || hasRole(clause.terms, 'crew')) job.mentions.push(clause);
	});
	mergeLumps(job);
	settleTwins(
		job,
		clauses.filter(({ wanted, mood }) => !wanted && mood !== 'refusal'),
	);
	lendMeasures(job);
	dropRepetitions(job);
	dropHeadings(job);
	applyStatedRate(job);
	splitCrews(job);
	return job.mentions;
};
