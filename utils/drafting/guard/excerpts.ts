import { hasRole, isAmount, isFigure, isNaming, isNoun, isPriceLike, type Figure, type Term } from '@/utils/text/terms';
import { EACH, readUnit, unitNamed } from '@/utils/text/units';
import type { Book } from '../book';
import { matchBook } from '../book/match';
import { isInBook, isOpen, isPlainLabor, type Mention } from '../job/mention';
import { getOverlap, isSameNumber, weighWords, type Claim } from './claims';
import type { Source } from './sources';

/** Tests whether a term belongs to another line of the draft. */
export type TermTest = (term: Term) => boolean;

/** The share of a description's words that an excerpt must hold, unless it names the same book item. */
const MIN_OVERLAP = 0.5;

/** True when `term` is a word of the claim's description or item. */
export const isClaimedWord = ({ words, match }: Claim, term: Term): boolean => {
	if (words.has(term.key)) return term.role !== 'duration';
	if (!match.full || !isNaming(term) || isFigure(term)) return false;
	return match.entries.some(({ parts }) => parts.some(({ key }) => key === term.key));
};

/** True when `term` is a figure with the value of the claim's price or quantity. */
export const isClaimedFigure = ({ line }: Claim, term: Term): boolean =>
	isFigure(term) &&
	(isPriceLike(term) ? term.value === line.unitPrice : isAmount(term) && isSameNumber(term.value, line.qty));

/** The runs of `terms` between those that `isSeparator` matches. */
const splitTerms = (terms: readonly Term[], isSeparator: TermTest): Term[][] => {
	const runs: Term[][] = [[]];
	for (const term of terms) {
		if (isSeparator(term)) runs.push([]);
		else runs.at(-1)?.push(term);
	}
	return runs.filter((run) => run.length > 0);
};

/** Gives a number with no unit or currency the role that the claim reads it in: "rotors 6", "trap nine supply lines". */
const applyClaimedRoles = ({ line }: Claim, terms: readonly Term[]): Term[] =>
	terms.map((term, index) => {
		if (!isFigure(term) || unitNamed(term.unit)) return term;
		if (term.role !== 'price' && !term.name && term.value === line.qty && term.value !== line.unitPrice)
			return { ...term, role: 'count', unit: null };
		const endsNounPhrase = index === terms.length - 1 && isNoun(terms[index - 1]);
		if (term.role === 'count' && endsNounPhrase && term.value === line.unitPrice && term.value !== line.qty)
			return { ...term, role: 'bare', unit: null };
		return term;
	});

/** The claim's price where the next mention opens with it: "move-out clean but [I'm charging 450] shampoo the carpets". */
const findFollowingPrice = (claim: Claim, { mention, next }: Source, isTaken: TermTest): Term[] => {
	const priceIndex = next?.terms.findIndex(isPriceLike) ?? -1;
	const price = next?.terms[priceIndex];
	if (next?.sentence !== mention.sentence || !price || !isClaimedFigure(claim, price)) return [];
	const takenIndex = next.terms.findIndex(isTaken);
	const terms = next.terms.slice(0, takenIndex < 0 ? undefined : takenIndex);
	const namesOtherWork = terms.some(
		(term) => hasRole([term], 'thing', 'action', 'labor', 'place') && !isClaimedWord(claim, term),
	);
	// In "window cleaning, [24 panes at $6]" and "build a ramp, [labor is 600]" the next mention spells this one out.
	const isApposition =
		isOpen(mention) &&
		!hasRole(next.opener, 'and', 'joiner') &&
		(isPlainLabor(next) || ((isAmount(terms[0]) || next.opener.length === 0) && !isInBook(next)));
	return terms.includes(price) && (isApposition || !namesOtherWork) ? terms : [];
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
 * The parts of `source` that are about `claim` once the terms of other lines are taken out. They are the evidence for a
 * right line where the drafter has put a clause boundary in the wrong position.
 */
export const findExcerpts = (claim: Claim, source: Source, isTaken: TermTest, book: Book): Mention[] => {
	const { mention } = source;
	const isEvidence: TermTest = (term) => isClaimedWord(claim, term) || (claim.hourly && term.role === 'duration');
	if (!mention.terms.some(isEvidence)) return [];
	const isLumpSum = hasRole(mention.terms, 'lump', 'together');
	if (isLumpSum && mention.terms.some(isTaken)) return [];

	return splitTerms(mention.terms, isTaken)
		.filter((run) => run.some(isEvidence))
		.map((run): Mention => {
			const endsMention = run.at(-1) === mention.terms.at(-1);
			const terms = applyClaimedRoles(claim, run);
			if (endsMention && !terms.some(isPriceLike)) terms.push(...findFollowingPrice(claim, source, isTaken));
			if (!terms.some(isAmount)) terms.unshift(...findNearbyAmount(claim, source, isTaken));
			return { ...mention, terms, match: matchBook(terms, book), unpriced: mention.unpriced && endsMention };
		})
		.filter((excerpt) => isAboutClaim(claim, excerpt));
};
