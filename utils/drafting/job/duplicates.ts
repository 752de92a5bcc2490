import { hasRole } from '@/utils/text/terms';
import { getSingleEntry } from '../book/match';
import { amountsOf, isAdditional, isPriced, isTimed, type Job, type Mention } from './mention';

/** The number of later mentions that are compared with each mention, which keeps the pass linear. */
const WINDOW_SIZE = 30;

const describesProblem = ({ mood, terms }: Mention): boolean => mood === 'remark' || hasRole(terms, 'fault');

/** True when `later` is `earlier` said again: "three posts snapped, so replace three posts". */
const isRepetition = (earlier: Mention, later: Mention, between: readonly Mention[]): boolean => {
	const entry = getSingleEntry(later.match);
	if (!later.requested || !entry || !earlier.match.entries.includes(entry)) return false;
	if (isPriced(later) && !later.match.full) return false;
	if (isPriced(earlier) || isTimed(earlier) || isAdditional(later)) return false;
	if (describesProblem(earlier) || !getSingleEntry(earlier.match))
		return amountsOf(earlier).length === 0 || describesProblem(earlier);

	if (!earlier.match.full && between.length === 0 && later.opener.some(({ text }) => text === 'so')) return true;
	if (between.slice(-2).some(({ terms }) => hasRole(terms, 'correction', 'replacement'))) return true;
	const [earlierAmount, laterAmount] = [amountsOf(earlier)[0], amountsOf(later)[0]];
	// "Two in the kitchen and one in each bath, so four GFCIs".
	if (laterAmount && (later.opener.at(-1)?.text === 'so' || hasRole(later.terms, 'lump', 'together'))) return true;
	const changesLocation = [...between, later].some(({ terms }) =>
		terms.some(({ role, name }) => role === 'place' && !name),
	);
	return earlierAmount
		? earlierAmount.value === laterAmount?.value && !changesLocation
		: !changesLocation || (laterAmount !== undefined && !hasRole(earlier.terms, 'a', 'place'));
};

/** Keeps only the last of several mentions of one piece of work. It inherits an amount that it does not restate. */
export const dropRepetitions = ({ mentions }: Job): void => {
	mentions.forEach((earlier, index) => {
		if (!earlier.requested) return;
		const following = mentions.slice(index + 1, index + 1 + WINDOW_SIZE);
		const later = following.find((candidate, offset) => isRepetition(earlier, candidate, following.slice(0, offset)));
		if (!later) return;
		if (amountsOf(later).length === 0 && !hasRole(later.terms, 'a'))
			later.terms = [...amountsOf(earlier), ...later.terms];
		Object.assign(earlier, { requested: false, mood: 'refusal' });
	});
};
