import { CATEGORIES, isEverydayWord, isKnownWord, keyOf, keySet } from '@/utils/text/lexicon';
import { hasRole, isFigure, isNaming, type Term } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { FIXTURES, UPGRADES } from '@/utils/text/vocabulary/goods';
import { phraseList, wordSet } from '@/utils/text/vocabulary/lists';
import { ACTION_FAMILIES } from '@/utils/text/vocabulary/work';
import type { Name } from '.';
import { isSizeLike, saysPart } from './covering';
import { BROAD, type Part } from './names';
import type { Subject } from './subject';

/** Some words laid beside a price book name. */
export interface Fit {
	name: Name;
	subject: Subject;
	said: Part[];
	/** The parts that matter and were not said. */
	unsaid: Part[];
	/** The terms that said a part. */
	used: ReadonlySet<Term>;
	/** An amount was given in the item's own unit, which is not just "each". */
	sameUnit: boolean;
}

const FAMILIES = new Map(
	Object.entries(ACTION_FAMILIES).flatMap(([family, verbs]) => phraseList(verbs).map((verb) => [keyOf(verb), family])),
);
export const WHOLE_THINGS = keySet(wordSet(FIXTURES));
const DEARER = keySet(wordSet(UPGRADES));

const familyOf = ({ key }: { key: string }): string => FAMILIES.get(key) ?? key;
export const isInstalling = (action: { key: string }): boolean => familyOf(action) === 'install';
const areAlike = (one: string, other: string): boolean => one === other || [one, other].sort().join() === 'clean,clear';
const hasPart = (parts: readonly Part[], ...roles: Part['role'][]): boolean =>
	parts.some(({ role }) => roles.includes(role));

/** "45/5 cap", or "evaporator coil" for "Evap coil". */
const abbreviates = (term: Term, part: Part): boolean =>
	term.text[0] === part.text[0] &&
	!part.size &&
	!isFigure(term) &&
	isNaming(term) &&
	Math.min(term.text.length, part.text.length) >= 3 &&
	(part.text.startsWith(term.key) || (term.text.startsWith(part.text) && !term.text.includes(' '))) &&
	!WHOLE_THINGS.has(term.key) &&
	!WHOLE_THINGS.has(part.key);

/** Adds the `terms` that satisfy `isMatch` to `used`, and returns whether there were any. */
const collectTerms = (
	terms: readonly Term[],
	used: Set<Term>,
	isMatch: (term: Term, index: number) => boolean,
): boolean => {
	if (!terms.some(isMatch)) return false;
	for (const term of terms.filter(isMatch)) used.add(term);
	return true;
};

export const fitOf = (subject: Subject, name: Name): Fit => {
	const { terms } = subject;
	const { parts, entry } = name;
	const used = new Set<Term>();
	const exactParts = parts.filter((part) => collectTerms(terms, used, (_, index) => saysPart(terms, index, part)));
	const said = parts.filter(
		(part) =>
			exactParts.includes(part) || collectTerms(terms, used, (term) => abbreviates(term, part) && !used.has(term)),
	);
	const unsaid = parts.filter((part) => part.role !== 'minor' && !said.includes(part));
	// A word of one alias may be said together with another alias: "descale the tankless".
	if (said.length > 0 && entry.parts.length > parts.length)
		collectTerms(
			terms,
			used,
			(term) =>
				entry.parts.some(({ key }) => key === term.key) &&
				isNaming(term) &&
				term.role !== 'action' &&
				term.role !== 'size',
		);
	const sameUnit =
		entry.unit !== EACH && terms.some((term) => isFigure(term) && term.role !== 'size' && term.unit === entry.unit);
	return { name, subject, said, unsaid, used, sameUnit };
};

/** The words that describe the thing and are not in the name. */
const extrasOf = ({ subject, used }: Fit): Term[] =>
	subject.core.filter(
		(term) =>
			!used.has(term) && /^(thing|quality)$/.test(term.role) && term.text.length > 1 && !CATEGORIES.has(term.key),
	);

/** "A 50 gallon heater" is not "Heater 40 gal". */
export const hasOtherSize = ({ unsaid, subject, used, name }: Fit): boolean =>
	unsaid.some((part) =>
		subject.terms.some(
			(term) =>
				!used.has(term) &&
				term.role !== 'bare' &&
				!(term.role === 'measure' && term.unit === name.entry.unit) &&
				(term.role === 'size' || !!part.size?.unit) &&
				isSizeLike(term, part),
		),
	);

/** "A toilet seat" is not "Toilet". */
const hasOtherHead = ({ subject: { head }, used, name, sameUnit, unsaid }: Fit): boolean => {
	if (!head || used.has(head) || (sameUnit && !hasPart(unsaid, 'noun', 'action'))) return false;
	return hasPart(name.parts, 'noun') || name.parts.every(({ role, key }) => role === 'minor' || BROAD.has(key));
};

/** "A check valve" is not "Fill valve", nor "the garage door" an "Interior door". */
const isOtherSort = (fit: Fit): boolean => {
	const { unsaid, subject, used, name, said } = fit;
	const extras = extrasOf(fit);
	if ([...extras, ...(name.entry.item.kind === 'material' ? unsaid : [])].some(({ key }) => DEARER.has(key)))
		return true;
	if (said.some(({ size }) => Number.isNaN(size?.high)) && fit.sameUnit) return false;
	if (extras.length > 0) return hasPart(unsaid, 'noun', 'quality');
	const modifier = subject.core[subject.core.findIndex((term) => term === subject.head) - 1];
	const [first] = name.parts.filter(({ role }) => role === 'noun' || role === 'quality');
	return modifier?.role === 'place' && !used.has(modifier) && first?.role === 'noun' && unsaid.includes(first);
};

/** "A toilet" is not "Toilet seat", and "install" or "large" alone is nothing. */
const saysTooLittle = ({ said, unsaid, name, sameUnit, subject, used }: Fit): boolean => {
	const telling = said.filter(({ role, key }) => role === 'noun' || (role === 'action' && !BROAD.has(key)));
	// A plural category noun stands for the item: "cables" for "Lift cables".
	if (said.some(({ role, text }) => role === 'minor' && text.endsWith('s') && subject.head?.text === text))
		return false;
	if (said.every(({ role }) => role === 'minor' || role === 'note')) return true;
	if (!hasPart(unsaid, 'noun', 'action')) return false;
	const explainsEveryWord = subject.core.every(
		(term) => used.has(term) || term.role === 'neutral' || term.role === 'place',
	);
	if (explainsEveryWord && telling.length === 0 && (sameUnit || (hasPart(said, 'quality') && hasPart(said, 'action'))))
		return false;
	if (telling.length === 0)
		return !said.some(
			({ size, role }) => Number.isNaN(size?.high) || ((role === 'quality' || role === 'size') && sameUnit),
		);
	const head = name.parts.findLast(({ role }) => role === 'noun');
	if (hasPart(unsaid, 'noun') && [...used].every(({ role }) => role === 'place')) return true;
	if (!head || said.includes(head) || sameUnit || (explainsEveryWord && said.at(-1) === name.parts.at(-1)))
		return false;
	if (said.length === 1 && !hasRole(subject.terms, 'a', 'count') && telling.every(({ text }) => isEverydayWord(text)))
		return true;
	return telling.every(
		({ key }) =>
			WHOLE_THINGS.has(key) ||
			subject.terms.some(
				(term) => term.key === key && term.role !== 'thing' && term.role !== 'action' && !isFigure(term),
			),
	);
};

/** "Clean the sensor" buys no sensor, and "five new shrubs" are not "Shrub trimming". */
const isOtherWork = ({ name, subject, used, unsaid, said }: Fit): boolean => {
	const { kind } = name.entry.item;
	const verbs = subject.actions.filter((action) => !used.has(action)).map(familyOf);
	const isNew = subject.core.some((term) => term.text === 'new' && !used.has(term));
	if (kind === 'material')
		return (
			subject.core.some((term) => /^(fee|charge)$/.test(term.text) && !used.has(term)) ||
			(verbs.length > 0 && !verbs.includes('install'))
		);
	if (hasPart(said, 'action')) return false;
	if (
		unsaid.some(({ key }) => key === keyOf('replace')) &&
		subject.terms.some(({ text }) => /^add(ing)?$/.test(text)) &&
		hasRole(subject.terms, 'preposition')
	)
		return true;

	const meant = unsaid.filter(({ role }) => role === 'action').map(familyOf);
	if (meant.length === 0)
		return (
			(kind === 'fee' && isNew) || (verbs.length > 0 && verbs.every((verb) => verb === 'remove' || verb === 'repair'))
		);
	if (verbs.length > 0) return !verbs.some((verb) => meant.some((other) => areAlike(verb, other)));
	return isNew && !meant.includes('install');
};

/** "A new toilet" is not a "Toilet seat". */
const namesWholeOfPart = (fit: Fit): boolean => WHOLE_THINGS.has(fit.subject.head?.key ?? '') && saysTooLittle(fit);

/** "Got the call at night" does not name a "Night call", and "three rolls of felt" does not name a "Roll off". */
const usesNoNamingWord = ({ subject, used }: Fit): boolean =>
	![...used].some(isNaming) && (subject.core.length > 0 || ![...used].some(isFigure));

const OBJECTIONS = [usesNoNamingWord, saysTooLittle, hasOtherSize, hasOtherHead, isOtherSort, isOtherWork];

export const isSound = (fit: Fit): boolean => !OBJECTIONS.some((objects) => objects(fit));

/** True when the words name a different thing from the item, and do not merely fail to name it. */
export const isContradicted = (fit: Fit): boolean => {
	const { said, subject } = fit;
	const sharesAction = said.some(({ role, key }) => role === 'action' && !BROAD.has(key));
	const namesOtherGoods = hasOtherHead(fit) && (said.length > 0 || isKnownWord(subject.head?.text ?? ''));
	if (
		fit.sameUnit &&
		said.some((part) => part.role === 'noun' && part === fit.name.parts.at(-1)) &&
		fit.name.entry.item.kind === 'labor'
	)
		return hasOtherSize(fit) || isOtherWork(fit);
	if (sharesAction) return hasOtherSize(fit) || (hasPart(said, 'noun') && isOtherSort(fit));
	return (
		hasOtherSize(fit) ||
		isOtherWork(fit) ||
		namesOtherGoods ||
		(said.length > 0 && (isOtherSort(fit) || namesWholeOfPart(fit)))
	);
};

/** Higher for the name that explains more of the words and leaves less of itself unsaid. Twins score the same. */
export const scoreOf = (fit: Fit): number => {
	const { said, unsaid, subject, sameUnit, name } = fit;
	const explained = said.reduce((sum, { role }) => sum + (role === 'minor' ? 1 : 10), 0);
	const isAskedFor = subject.actions.length > 0 && hasPart(name.parts, 'action');
	const isWordForWord = said.every(
		({ text, size }) => size || subject.terms.some((term) => term.text.startsWith(text)),
	);
	const lacksWord = hasPart(unsaid, 'noun', 'quality');
	const head = name.parts.findLast(({ role }) => role === 'noun');
	const lacksHead = head !== undefined && unsaid.includes(head) && !/[,(-]/.test(name.entry.item.name);
	const shortfall =
		(lacksWord ? 6 : hasPart(unsaid, 'size') ? 2 : 0) + (hasPart(unsaid, 'action') ? 3 : 0) + (lacksHead ? 1 : 0);
	return (
		explained - shortfall + (sameUnit ? 7 : 0) + (isAskedFor ? 4 : 0) + (isWordForWord && unsaid.length === 0 ? 0.5 : 0)
	);
};
