import { hasRole, isAmount, isFigure, isNaming, type Figure, type Term } from '@/utils/text/terms';
import { getSingleEntry } from '../book/match';
import { getSubject } from '../book/subject';
import { isInBook, isPriced, isTimed, namingKeys, recent, revise, type Job, type Mention } from './mention';
import { findAntecedent } from './references';

const isMoney = ({ role }: Term): boolean => role === 'price' || role === 'bare';

/** The earlier figure that a later one stands in for. With nothing to go by, the one nearest in value. */
const counterpartOf = (figure: Figure, terms: readonly Term[]): Figure | undefined => {
	const figures = terms.filter(isFigure).filter(({ role }) => role !== 'other');
	const gap = ({ value }: Figure): number => Math.abs(Math.log((value + 1) / (figure.value + 1))) || 0;
	const nearest = (candidates: Figure[]): Figure | undefined =>
		candidates.sort((one, other) => gap(one) - gap(other))[0];
	if (figure.role === 'bare') return nearest(figures.filter(({ value }) => !Number.isNaN(value)));
	if (figure.role === 'price') return figures.findLast(isMoney);
	const alike = figures.filter(
		({ role, unit }) => role !== 'price' && ((figure.unit && unit === figure.unit) || role === figure.role),
	);
	return nearest(alike) ?? (figure.role === 'count' ? figures.find(isAmount) : undefined);
};

/** An earlier mention's terms, with the figures and qualities of a later statement in place of its own. */
export const restated = (earlier: readonly Term[], later: readonly Term[]): Term[] => {
	let terms = hasRole(later, 'quality') ? earlier.filter(({ role }) => role !== 'quality') : [...earlier];
	for (const term of later) {
		const old = isFigure(term) ? counterpartOf(term, earlier) : undefined;
		if (old && isFigure(term) && terms.includes(old)) {
			const takesRole =
				term.role === 'bare' || term.role === 'count' || (old.role === 'size' && term.role === 'measure');
			const keepsRate = old.role === 'price' && !hasRole(later, 'lump', 'together');
			const unit = takesRole && old.role !== 'price' ? old.unit : (term.unit ?? (keepsRate ? old.unit : null));
			terms = terms.map((other) => (other === old ? { ...term, role: takesRole ? old.role : term.role, unit } : other));
		} else if (term.role === 'quality' || (term.role === 'thing' && !terms.some(({ key }) => key === term.key))) {
			terms.splice(
				Math.max(
					0,
					terms.findIndex((other) => isNaming(other) && other.role !== 'action' && other.role !== 'neutral'),
				),
				0,
				term,
			);
		} else if (isFigure(term) || hasRole([term], 'each', 'lump', 'together')) {
			terms.push(term);
		}
	}
	return terms;
};

const sharesHead = (later: Mention, earlier: Mention): boolean => {
	const { head, core } = getSubject(later.terms);
	const key = (head ?? core.at(-1))?.key;
	return key !== undefined && namingKeys(getSubject(earlier.terms).core).at(-1) === key;
};

/**
 * "Sorry, three pounds", "make that brown". With `outright`, as after "I mean", even a different thing takes the place
 * of the last one. False when the clause turns out to correct nothing: "actually, add a dimmer".
 */
export const applyCorrection = (job: Job, clause: Mention, outright: boolean): boolean => {
	const requested = recent(job).filter((mention) => mention.requested);
	const figures = clause.terms.filter(isFigure);
	const names = hasRole(clause.terms, 'thing', 'action', 'labor');
	if (clause.terms.some(({ text }) => /^(add|another|more|extra)$/.test(text))) return false;

	const fits = (mention: Mention): boolean =>
		figures.every((figure) => figure.role === 'price' || counterpartOf(figure, mention.terms));
	const bareFits = figures.every(({ role }) => role === 'bare' || role === 'count');
	const target = names
		? (findAntecedent(job, clause) ?? requested.slice(0, 3).find((mention) => sharesHead(clause, mention)))
		: bareFits
			? requested[0]
			: requested.find(fits);
	if (target) {
		const before = target.terms;
		revise(job, target, clause, restated(before, clause.terms));
		const meant = getSingleEntry(clause.match);
		const addsWords = namingKeys(clause.terms).some((key) => !namingKeys(before).includes(key));
		if (addsWords && meant && clause.match.full && !isTimed(target) && getSingleEntry(target.match) !== meant)
			replace(job, target, clause, before);
		return true;
	}
	const [last] = requested;
	// "Twelve yards, no wait, she added the back bed, fourteen yards": the other words give the reason.
	const amount = clause.terms.at(-1);
	const restatesAmount =
		isFigure(amount) &&
		isAmount(amount) &&
		amount.role !== 'count' &&
		!isInBook(clause) &&
		last?.terms.some((term) => isFigure(term) && isAmount(term) && term.unit === amount.unit);
	if (last && restatesAmount) {
		revise(job, last, clause, restated(last.terms, [amount]));
		return true;
	}
	if (!last || !names || !outright || !(isInBook(clause) || isPriced(clause) || hasRole(clause.terms, 'a', 'the')))
		return false;
	replace(job, last, clause, last.terms);
	return true;
};

/** The new thing keeps the old one's amount unless it has its own. */
const replace = (job: Job, target: Mention, clause: Mention, before: readonly Term[]): void =>
	revise(job, target, clause, [...(clause.terms.some(isAmount) ? [] : before.filter(isAmount)), ...clause.terms]);
