import { hasRole, isAmount, isFigure, isNaming, roleTest, type Term } from '@/utils/text/terms';
import { DAY } from '@/utils/text/units';
import { getSingleEntry } from './book/match';
import { getSubject } from './book/subject';
import { isPlainLabor, isTimed, type Mention } from './job/mention';
import type { Pricing } from './pricing';
import { capitalized, shortened, withoutPlaceholders } from './wording';

const LONGEST_DESCRIPTION = 120;

const joinsWords = roleTest('preposition', 'particle', 'and', 'existing', 'fault');
const endsDescription = roleTest('link', 'talk', 'speaker', 'person', 'unpriced', 'cost', 'stop', 'joiner');

const getLetters = (text: string): string => text.normalize('NFKD').toLowerCase().replace(/\P{L}/gu, '');

/** The term as it was written, unless it was expanded from an abbreviation or a misspelling, or holds a pronoun. */
const getDisplayText = (text: string, term: Term): string => {
	const written = text.slice(term.start, term.end);
	if (term.role === 'action' && / (it|them|that|those) /.test(term.text)) return term.text.replace(/ \w+/, '');
	// A capital that only opened a sentence does not belong in the middle of a description.
	const opensSentence =
		/(^|[.!?\n]) ?$/.test(text.slice(Math.max(0, term.start - 2), term.start)) && term.role !== 'neutral';
	if (opensSentence && /^\p{Lu}\p{Ll}+$/u.test(written) && !isFigure(term)) return term.text;
	return isFigure(term) || getLetters(written) === getLetters(term.text) ? written : term.text;
};

/** The speaker's own words for a thing, without the talk and the figures around them. */
const getSpeakerWords = (text: string, { terms }: Mention, { amount }: Pricing): string => {
	const isShown = (term: Term): boolean =>
		isNaming(term) ||
		(isAmount(term) && term !== amount && term.role !== 'duration' && terms.slice(terms.indexOf(term)).some(isNaming));
	const first = terms.findIndex(isShown);
	const firstWork = terms.findIndex(({ role }) => role === 'thing' || role === 'action');
	const end = terms.findIndex(
		(term, at) =>
			at > Math.max(first, firstWork) && endsDescription(term) && !(term.role === 'talk' && isNaming(terms[at + 1])),
	);
	const phrase = terms.slice(Math.max(first, 0), end < 0 ? undefined : end);
	const last = phrase.findLastIndex(
		(term, at) => isShown(term) || (term.role === 'particle' && isNaming(phrase[at - 1])),
	);
	const shown = phrase
		.slice(0, last + 1)
		.filter(
			(term, at) =>
				isShown(term) ||
				term.role === 'talk' ||
				(joinsWords(term) && !hasRole(phrase.slice(at + 1, at + 2), 'price', 'bare', 'duration', 'pronoun')),
		);
	return shown
		.map((term, at) => {
			const gap = text.slice(shown[at - 1]?.end ?? term.start, term.start);
			const isAttached =
				at === 0 || term.text === ',' || (gap === '' && shown[at - 1]?.end === term.start && term.start < term.end);
			return (isAttached ? '' : gap === '-' ? gap : ' ') + getDisplayText(text, term);
		})
		.join('');
};

const chooseWording = (text: string, mention: Mention, pricing: Pricing): string => {
	const { match, terms } = mention;
	const name = getSingleEntry(match)?.item.name;
	if (isPlainLabor(mention))
		return !name ? 'Labor' : /labou?r/i.test(name) || !match.byDefault ? name : `Labor (${name})`;
	if (isTimed(mention) && match.byDefault) {
		const job = getSpeakerWords(text, { ...mention, terms: terms.filter(({ role }) => role !== 'labor') }, pricing);
		const isLabor = hasRole(terms, 'labor', 'action') || pricing.spoken.length === 0;
		const label = getSingleEntry(match)?.unit === DAY ? name : 'Labor';
		return isLabor ? `${label}: ${job}` : job;
	}
	const saysOnlyName =
		match.full && getSubject(terms).core.every((term) => term.name ?? !hasRole([term], 'thing', 'place'));
	const isItem = pricing.spoken.length > 0 ? saysOnlyName && !hasRole(terms, 'neutral') : pricing.entry !== null;
	return (
		(isItem && name) ||
		getSpeakerWords(text, mention, pricing) ||
		(pricing.amount?.text.split(/[\s\d]+/).at(-1) ?? '') ||
		'Work as discussed'
	);
};

/** What the customer reads: the price book's name for it, or else the speaker's words. */
export const descriptionOf = (text: string, mention: Mention, pricing: Pricing): string =>
	capitalized(shortened(withoutPlaceholders(chooseWording(text, mention, pricing)), LONGEST_DESCRIPTION));
