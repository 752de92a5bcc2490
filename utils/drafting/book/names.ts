import type { BookItem } from '@/types/api';
import { CATEGORIES, isEverydayWord, isKnownWord, keyOf, keySet, WHOLE_THINGS } from '@/utils/text/lexicon';
import { scanTerms } from '@/utils/text/scan';
import { isFigure, roleTest, type Figure, type Term } from '@/utils/text/terms';
import { wordSet } from '@/utils/text/vocabulary/lists';
import { ACTIONS_OR_THINGS, BROAD_ACTIONS, IMPLIED_OBJECTS } from '@/utils/text/vocabulary/work';

/** One word or size of a price book name. */
export interface Part {
	/** A `note` stands in brackets and only tells twins apart. A `minor` word need not be said. */
	role: 'noun' | 'quality' | 'action' | 'size' | 'note' | 'minor';
	text: string;
	key: string;
	/** Other keys that say it: "topsoil" for either word of "top soil", and `2x4` for `2x4x8`. */
	compounds: string[];
	size?: { low: number; high: number; unit: string | null };
}

export const BROAD = keySet(BROAD_ACTIONS);

/** True for a part that can identify an item by itself. */
export const isSpecificPart = ({ role, key }: Part): boolean =>
	role === 'noun' || (role === 'action' && !BROAD.has(key));

const IMPLYING_ACTIONS = new Map(
	Object.entries(IMPLIED_OBJECTS).map(([noun, actions]) => [keyOf(noun), keySet(wordSet(actions))]),
);
const isGlue = roleTest(
	'stop',
	'pause',
	'and',
	'joiner',
	'a',
	'the',
	'preposition',
	'particle',
	'link',
	'each',
	'lump',
);

/** `up to 55"` and `over 2,000 sq ft` hold a range. */
const sizeOf = (figure: Figure, [before, after]: (Term | undefined)[]): Part['size'] => {
	const { value, from } = figure;
	const unit = figure.unit ?? (after?.role === 'place' ? after.key : null);
	if (/^(to|under|below|<)$/.test(before?.text ?? '')) return { low: 0, high: value, unit };
	if (/^(over|above|>)$/.test(before?.text ?? '')) return { low: value + 0.001, high: Infinity, unit };
	return { low: from ?? value, high: after?.text === '+' ? Infinity : value, unit };
};

export const compoundsOf = (term: Term, before: Term | undefined, after: Term | undefined): string[] => [
	...(before ? [before.text + term.key] : []),
	...(after ? [term.text + after.key] : []),
];

const ALTERNATIVES = /\b([a-z]{2,})(?: ?\/ ?| or )([a-z]{2,})\b/i;

/** Returns `label`, and one variant for each side of "Attic/crawl surcharge" or "Hang picture or mirror". */
export const expandAlternatives = (label: string): string[] =>
	ALTERNATIVES.test(label) ? [label, label.replace(ALTERNATIVES, '$1'), label.replace(ALTERNATIVES, '$2')] : [label];

/** A "dimmer switch" is a dimmer, but a "gate valve" is no gate and a "zone valve" no zone. */
const isRedundantCategory = (term: Term, previous: Term | undefined): boolean => {
	if (!CATEGORIES.has(term.key)) return false;
	if (!previous || !/^(valve|switch)/.test(term.text)) return true;
	return !(
		isEverydayWord(previous.text) ||
		WHOLE_THINGS.has(previous.key) ||
		/^(zone|pressure|limit)$/.test(previous.text)
	);
};

/** Reads one name or alias of an item. */
export const readName = (written: string, kind: BookItem['kind']): Part[] => {
	const terms = scanTerms(written);
	const indexOf = (text: string): number => {
		const index = terms.findIndex((term) => term.text === text);
		return index > 0 ? index : Infinity;
	};
	const [notesFrom, unitFrom] = [indexOf('('), indexOf('per')];

	const isPaintFinish = ({ text }: Term): boolean => text === 'flat' && kind === 'material';
	const roleOf = (term: Term, at: number): Part['role'] => {
		const isImplied = terms.some(({ key }) => IMPLYING_ACTIONS.get(term.key)?.has(key));
		if (
			at > unitFrom ||
			isImplied ||
			isRedundantCategory(term, terms[at - 1]) ||
			term.text === 'new' ||
			term.role === 'existing'
		)
			return 'minor';
		if (term.text === 'labor' && terms.some(({ role }) => role === 'action')) return 'minor';
		if (at > notesFrom) return 'note';
		if (isFigure(term)) return 'size';
		if (term.text.length === 1 || term.text.startsWith('[')) return 'minor';
		if (term.role === 'quality' || term.role === 'neutral' || isPaintFinish(term)) return 'quality';
		const isVerb =
			term.role === 'action' || (term.text.endsWith('ing') && (term.role === 'talk' || !isKnownWord(term.text)));
		// In "Door and frame" the second word is goods, like the first.
		const isPairedNoun =
			ACTIONS_OR_THINGS.has(term.text) && terms[at - 1]?.role === 'and' && terms[at - 2]?.role === 'thing';
		return isVerb && !isPairedNoun && kind !== 'material' ? 'action' : 'noun';
	};

	const parts = terms.flatMap((term, at): Part[] => {
		if (isGlue(term) && !isPaintFinish(term)) return [];
		const [before, after] = [terms[at - 1], terms[at + 1]];
		const size = isFigure(term) ? sizeOf(term, [before, after]) : undefined;
		const role = term.role === 'place' && isFigure(before) && !before.unit ? 'minor' : roleOf(term, at);
		return [
			{
				role,
				text: term.text,
				key: term.key,
				compounds: [...compoundsOf(term, before, after), ...(/^\d+x\d+(?=x)/.exec(term.key) ?? [])],
				size,
			},
		];
	});

	// In "Replace switch" and "Pipe 3/4" the minor word is all that there is.
	const stands = parts.some(({ role, key }) => role === 'noun' || (role === 'action' && !BROAD.has(key)));
	const main = stands
		? undefined
		: parts.find(({ role, text }) => role === 'minor' && !/^(.|new|old|existing|fee|charge|rate|service)$/.test(text));
	return parts.map((part) => (part === main ? { ...part, role: 'noun' } : part));
};
