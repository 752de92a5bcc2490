import { CATEGORIES, isEverydayWord, isKnownWord, keyOf, keySet, WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isFigure, isNaming, type Term } from '@/utils/text/terms';
import { UPGRADES } from '@/utils/text/vocabulary/goods';
import { wordSet } from '@/utils/text/vocabulary/lists';
import { NUMBERED_LOCATIONS } from '@/utils/text/vocabulary/numberWords';
import { CONSUMING_ACTIONS } from '@/utils/text/vocabulary/work';
import { isSizeLike } from './covering';
import { familyOf, hasPart, type Fit } from './fit';
import { BROAD, isSpecificPart } from './names';

const DEARER = keySet(wordSet(UPGRADES));
export const CONSUMING_VERBS = keySet(CONSUMING_ACTIONS);

const areAlike = (one: string, other: string): boolean => one === other || [one, other].sort().join() === 'clean,clear';

/** The words that describe the thing and are not in the name. */
const extrasOf = ({ subject, used }: Fit): Term[] =>
	subject.core.filter(
		(term, index) =>
			// In "the break room fridge" the first word describes the room.
			subject.core[index + 1]?.text !== 'room' &&
			!used.has(term) &&
			/^(thing|quality)$/.test(term.role) &&
			term.text.length > 1 &&
			!CATEGORIES.has(term.key),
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
	return (
		hasPart(name.parts, 'noun') ||
		hasPart(unsaid, 'action') ||
		name.parts.every(({ role, key }) => role === 'minor' || BROAD.has(key))
	);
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
	// In "Outlet - GFCI" the first word is the general one.
	if (/ - |, /.test(name.entry.item.name)) return false;
	return modifier?.role === 'place' && !used.has(modifier) && first?.role === 'noun' && unsaid.includes(first);
};

const usesEveryWord = ({ subject, used }: Fit): boolean =>
	subject.core.every((term) => used.has(term) || term.role === 'neutral' || term.role === 'place');

/** True when words other than its nouns identify the item: "deep clean", "148 ft cedar", "12/2". */
const isIdentifiedWithoutNouns = (fit: Fit): boolean => {
	const { said, sameUnit } = fit;
	if (usesEveryWord(fit) && (sameUnit || (hasPart(said, 'quality') && hasPart(said, 'action', 'size')))) return true;
	return said.some(({ size }) => Number.isNaN(size?.high)) || (sameUnit && hasPart(said, 'quality', 'size'));
};

/** True when a modifier identifies the item without its head noun: "idler" for "Idler pulley". */
const isIdentifiedByModifier = ({ said, subject }: Fit): boolean => {
	const modifiers = said.filter(isSpecificPart);
	const isVague =
		said.length === 1 &&
		subject.terms.length > 1 &&
		!hasRole(subject.terms, 'a', 'count') &&
		modifiers.every(({ text }) => isEverydayWord(text));
	const isUsedAsGoods = (key: string): boolean =>
		subject.terms.every(
			(term) => term.key !== key || term.role === 'thing' || term.role === 'action' || isFigure(term),
		);
	return (
		!isVague &&
		modifiers.some(({ key, text }) => !WHOLE_THINGS.has(key) && !NUMBERED_LOCATIONS.has(text) && isUsedAsGoods(key))
	);
};

/** "A toilet" is not "Toilet seat", and "install" or "large" alone names no item. */
const isUnderspecified = (fit: Fit): boolean => {
	const { said, unsaid, name, sameUnit, subject, used } = fit;
	// A plural category noun stands for the item: "cables" for "Lift cables".
	if (said.some(({ role, text }) => role === 'minor' && text.endsWith('s') && subject.head?.text === text))
		return false;
	if (said.every(({ role }) => role === 'minor' || role === 'note'))
		return !(
			sameUnit && said.some(({ key }) => key === subject.head?.key && key !== name.entry.unit && !CATEGORIES.has(key))
		);
	if (!hasPart(unsaid, 'noun', 'action')) return false;
	if (!said.some(isSpecificPart)) return !isIdentifiedWithoutNouns(fit);
	if (hasPart(unsaid, 'noun') && [...used].every(({ role }) => role === 'place')) return true;

	const head = name.parts.findLast(({ role }) => role === 'noun');
	const saysHead = !head || said.includes(head) || (usesEveryWord(fit) && said.at(-1) === name.parts.at(-1));
	return !saysHead && !sameUnit && !isIdentifiedByModifier(fit);
};

/** "Clean the sensor" buys no sensor, and "five new shrubs" are not "Shrub trimming". */
const isOtherWork = ({ name, subject, used, unsaid, said, sameUnit }: Fit): boolean => {
	const { kind } = name.entry.item;
	const verbs = subject.actions.filter((action) => !used.has(action)).map(familyOf);
	if (kind === 'material') {
		if (subject.core.some((term) => /^(fee|charge)$/.test(term.text) && !used.has(term))) return true;
		// "Paint the shed" is work, and not a gallon of paint.
		const isSaidAsVerb = [...used].every(({ role }) => role === 'action') && subject.core[0]?.role === 'action';
		if (isSaidAsVerb && !sameUnit && hasRole(subject.core, 'thing', 'place')) return true;
		const consumesGoods =
			sameUnit && subject.terms.some(({ text }) => text === 'of') && verbs.every((verb) => CONSUMING_VERBS.has(verb));
		return verbs.length > 0 && !verbs.includes('install') && !consumesGoods;
	}
	if (hasPart(said, 'action')) return false;

	const addsAtNewLocation =
		subject.terms.some(({ text }) => /^add(ing)?$/.test(text)) && hasRole(subject.terms, 'preposition');
	if (addsAtNewLocation && unsaid.some(({ key }) => key === keyOf('replace'))) return true;

	const isNew = subject.core.some((term) => term.text === 'new' && !used.has(term));
	const itemVerbs = unsaid.filter(({ role }) => role === 'action').map(familyOf);
	if (itemVerbs.length === 0)
		return (
			(kind === 'fee' && isNew) || (verbs.length > 0 && verbs.every((verb) => verb === 'remove' || verb === 'repair'))
		);
	if (verbs.length > 0) return !verbs.some((verb) => itemVerbs.some((itemVerb) => areAlike(verb, itemVerb)));
	return isNew && !itemVerbs.includes('install');
};

/** "A new toilet" is not a "Toilet seat". */
const namesWholeOfPart = (fit: Fit): boolean => WHOLE_THINGS.has(fit.subject.head?.key ?? '') && isUnderspecified(fit);

/** "Got the call at night" does not name a "Night call", and "three rolls of felt" does not name a "Roll off". */
const usesNoNamingWord = ({ subject, used }: Fit): boolean =>
	![...used].some(isNaming) && (subject.core.length > 0 || ![...used].some(isFigure));

const OBJECTIONS = [usesNoNamingWord, isUnderspecified, hasOtherSize, hasOtherHead, isOtherSort, isOtherWork];

export const isSound = (fit: Fit): boolean => !OBJECTIONS.some((objects) => objects(fit));

/** True when the words name a different thing from the item, and do not merely fail to name it. */
export const isContradicted = (fit: Fit): boolean => {
	const { said, subject } = fit;
	const sharesAction = said.some(({ role, key }) => role === 'action' && !BROAD.has(key));
	// "Surge protector" may be a "Whole-home surge", whose last word is no thing by itself.
	const lastPart = fit.name.parts.at(-1);
	const isClippedName = lastPart?.role === 'noun' && said.includes(lastPart) && !isKnownWord(lastPart.text);
	if (isClippedName && !isKnownWord(subject.head?.text ?? '')) return hasOtherSize(fit) || isOtherWork(fit);
	const namesOtherGoods = hasOtherHead(fit) && (said.length > 0 || isKnownWord(subject.head?.text ?? ''));
	// "Install their Ring doorbell" may be a "Video doorbell install".
	const namesSameWork =
		hasPart(said, 'action') && subject.head?.key === fit.name.parts.findLast(({ role }) => role === 'noun')?.key;
	if (namesSameWork && !hasPart(fit.unsaid, 'quality') && !hasRole(subject.core, 'place')) return hasOtherSize(fit);
	const namesMeteredWork =
		fit.sameUnit &&
		fit.name.entry.item.kind === 'labor' &&
		said.some((part) => part.role === 'noun' && part === fit.name.parts.at(-1));
	if (namesMeteredWork) return hasOtherSize(fit) || isOtherWork(fit);
	if (sharesAction) return hasOtherSize(fit) || (hasPart(said, 'noun') && isOtherSort(fit));
	return (
		hasOtherSize(fit) ||
		isOtherWork(fit) ||
		namesOtherGoods ||
		(said.length > 0 && (isOtherSort(fit) || namesWholeOfPart(fit)))
	);
};
