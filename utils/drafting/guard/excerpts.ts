import {
	hasRole,
	isAmount,
	isFigure,
	isNaming,
	isNoun,
	isPriceLike,
	roleTest,
	type Figure,
	type Term,
} from '@/utils/text/terms';
import { EACH, readUnit, unitNamed } from '@/utils/text/units';
import type { Book } from '../book';
import { matchBook } from '../book/match';
import { isInBook, isOpen, isPlainLabor, type Mention } from '../job/mention';
import { getOverlap, isClaimedFigure, isClaimedWord, isSameNumber, weighWords, type Claim } from './claims';
import type { Source } from './sources';

export type TermTest = (term: Term) => boolean;

/** The share of a description's words that an excerpt must hold, unless it names the same book item. */
const MIN_OVERLAP = 0.5;

const namesWork = roleTest('thing', 'action', 'labor', 'place');

/** The runs of `terms` between those that `isSeparator` matches. */
const splitTerms = (terms: readonly Term[], isSeparator: TermTest): Term[][] => {
	const runs: Term[][] = [[]];
	for (const term of terms) {
		if (isSeparator(term)) runs.push([]);
		else runs.at(-1)?.push(term);
	}
	return runs.filter((run) => run.length > 0);
};

/** True when the term at `index` only locates other work: "a flapper for the [toilet]". */
const isLocation = (terms: readonly Term[], index: number): boolean => {
	const articleIndex = terms.slice(0, index).findLastIndex((term) => !isNaming(term));
	const preposition = terms[articleIndex - 1];
	return (
		terms[articleIndex]?.role === 'the' && preposition?.role === 'preposition' && !/of$|^with$/.test(preposition.text)
	);
};

/** Drops the subject before the term at `index`: "[the mower got] two rotors", "[one leg of] the meter socket". */
const dropSubject = (terms: readonly Term[], index: number): Term[] => {
	const lead = terms.slice(0, index);
	const verbIndex = lead.findLastIndex(
		({ role, text }, termIndex) => role === 'link' || (text === 'of' && lead[termIndex - 1]?.role === 'thing'),
	);
	return terms.slice(lead.slice(0, verbIndex + 1).some(isPriceLike) ? 0 : verbIndex + 1);
};

/** Gives an ambiguous term the role that the claim reads it in: "rotors 6", `stump 36"`, "200 feet of drip". */
const applyClaimedRoles = (claim: Claim, terms: readonly Term[]): Term[] =>
	terms.map((term, index) => {
		const { qty, unit, unitPrice } = claim.line;
		if (!isFigure(term))
			return claim.match.full && !isNaming(term) && isClaimedWord(claim, term) ? { ...term, role: 'thing' } : term;
		const isQty = term.role !== 'price' && !term.name && term.value === qty && qty !== unitPrice;
		if (unitNamed(term.unit))
			return isQty && term.role === 'size' && term.unit === readUnit(unit) ? { ...term, role: 'measure' } : term;
		if (isQty) return { ...term, role: 'count', unit: null };
		const endsNounPhrase = index === terms.length - 1 && isNoun(terms[index - 1]);
		const isPrice = term.role === 'count' && endsNounPhrase && term.value === unitPrice && qty !== unitPrice;
		return isPrice ? { ...term, role: 'bare', unit: null } : term;
	});

/** True when `next` spells `mention` out: "window cleaning, [24 panes at $6]", "build a ramp, [labor is 600]". */
const isApposition = (mention: Mention, next: Mention | undefined): boolean =>
	next?.sentence === mention.sentence &&
	(isOpen(mention) || (mention.mood === 'list' && !isInBook(mention))) &&
	!hasRole(next.opener, 'and', 'joiner') &&
	(isPlainLabor(next) || ((isAmount(next.terms[0]) || next.opener.length === 0) && !isInBook(next)));

/** The terms from `offset` up to the claim's price, if no other work is named first: "move-out clean but [I'm charging 450]". */
const findFollowingPrice = (claim: Claim, source: Source, offset: number, isTaken: TermTest): Term[] => {
	const { mention, neighbors, next } = source;
	const following = [...neighbors, ...(next ? [next] : [])]
		.filter(({ sentence }) => sentence === mention.sentence)
		.flatMap(({ terms }) => terms.filter(({ start }) => start >= offset))
		.sort((first, second) => first.start - second.start);
	const takenIndex = following.findIndex(isTaken);
	const terms = following.slice(0, takenIndex < 0 ? undefined : takenIndex);
	const price = terms.find(isPriceLike);
	if (!price || !isClaimedFigure(claim, price)) return [];
	// In "a $45 processing fee" the price describes the words after it.
	if (terms[terms.indexOf(price) - 1]?.text === 'a') return [];
	const namesOtherWork = terms.some((term) => namesWork(term) && !isClaimedWord(claim, term));
	return !namesOtherWork || isApposition(mention, next) ? terms : [];
};

/** The claim's quantity where a nearby mention gives it: "the deck is [320 square feet]. Wash it and stain it." */
const findNearbyAmount = ({ line }: Claim, { neighbors, next }: Source, isTaken: TermTest): Figure[] => {
	const unit = readUnit(line.unit);
	const amount = [...neighbors, ...(next ? [next] : [])]
		.flatMap(({ terms }) => terms.filter(isFigure))
		.filter(({ value }) => value !== 1 && isSameNumber(value, line.qty))
		.find((figure) => (figure.role === 'count' ? !isTaken(figure) : figure.role === 'measure' && figure.unit === unit));
	return amount ? [{ ...amount, unit: unit === EACH ? null : amount.unit }] : [];
};

const isAboutClaim = (claim: Claim, excerpt: Mention): boolean =>
	getOverlap(claim.words, weighWords(excerpt.terms)) >= MIN_OVERLAP ||
	(isInBook(excerpt) && excerpt.match.entries.every((entry) => claim.match.entries.includes(entry)));

/**
 * The parts of `source` that are about `claim` once the terms that `isTaken` gives to other lines are left out. They are
 * the evidence for a right line where the drafter has put a clause boundary in the wrong position.
 */
export const findExcerpts = (claim: Claim, source: Source, isTaken: TermTest, book: Book): Mention[] => {
	const { mention } = source;
	const isEvidence: TermTest = (term) => isClaimedWord(claim, term) || (claim.hourly && term.role === 'duration');
	if (!mention.terms.some(isEvidence)) return [];
	const isLumpSum = hasRole(mention.terms, 'lump', 'together');
	if (isLumpSum && mention.terms.some(isTaken)) return [];

	return splitTerms(mention.terms, isTaken)
		.filter((run) => run.some(isEvidence))
		.flatMap((run): Mention | [] => {
			const evidenceIndex = run.findIndex(isEvidence);
			const terms = applyClaimedRoles(claim, dropSubject(run, evidenceIndex));
			if (!terms.some(isPriceLike)) terms.push(...findFollowingPrice(claim, source, run.at(-1)?.end ?? 0, isTaken));
			if (isLocation(run, evidenceIndex) && !terms.some(isPriceLike)) return [];
			if (!terms.some(isAmount)) terms.unshift(...findNearbyAmount(claim, source, isTaken));
			const unpriced = mention.unpriced && run.at(-1) === mention.terms.at(-1);
			return { ...mention, terms, match: matchBook(terms, book), unpriced };
		})
		.filter((excerpt) => isAboutClaim(claim, excerpt));
};
