import { getHypernymKey, keyOf, WHOLE_THINGS } from '@/utils/text/lexicon';
import { isFigure, isNaming, type Term } from '@/utils/text/terms';
import { EACH } from '@/utils/text/units';
import { phraseList } from '@/utils/text/vocabulary/lists';
import { ACTION_FAMILIES } from '@/utils/text/vocabulary/work';
import type { Name } from '.';
import { saysPart } from './covering';
import type { Part } from './names';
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

export const familyOf = ({ key }: { key: string }): string => FAMILIES.get(key) ?? key;
export const isInstalling = (action: { key: string }): boolean => familyOf(action) === 'install';
export const hasPart = (parts: readonly Part[], ...roles: Part['role'][]): boolean =>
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

/** Adds the `terms` that say `part` word for word to `used`, and returns whether there were any. */
const collectExactTerms = (terms: readonly Term[], part: Part, used: Set<Term>): boolean => {
	let isSaid = false;
	for (let index = 0; index < terms.length; index++) {
		const term = terms[index];
		if (!term || !saysPart(terms, index, part)) continue;
		used.add(term);
		isSaid = true;
	}
	return isSaid;
};

/** Like `collectExactTerms`, for the unused terms that abbreviate `part` or, with `isWork`, are a kind of it. */
const collectInexactTerms = (terms: readonly Term[], part: Part, used: Set<Term>, isWork: boolean): boolean => {
	const usedCount = used.size;
	for (const term of terms)
		if (abbreviates(term, part) || (isWork && getHypernymKey(term) === part.key)) used.add(term);
	return used.size > usedCount;
};

/** Adds a term that holds the initials of consecutive `parts` to `used`, and returns those: "TR" for "tamper-resistant". */
const collectInitials = (terms: readonly Term[], parts: readonly Part[], used: Set<Term>): Part[] => {
	const term = terms.find((other) => other.role === 'thing' && /^[a-z]{2,3}$/.test(other.text) && !used.has(other));
	const index = term
		? parts
				.map(({ text }) => text.charAt(0))
				.join('')
				.indexOf(term.text)
		: -1;
	if (!term || index < 0) return [];
	used.add(term);
	return parts.slice(index, index + term.text.length);
};

export const compareName = (subject: Subject, name: Name): Fit => {
	const { terms } = subject;
	const { parts, entry } = name;
	const used = new Set<Term>();
	const isWork = entry.item.kind === 'labor' && subject.actions.length > 0;
	const exactParts = parts.filter((part) => collectExactTerms(terms, part, used));
	if (exactParts.length > 0 && parts.length > exactParts.length + 1)
		exactParts.push(...collectInitials(terms, parts, used));
	const said = parts.filter((part) => exactParts.includes(part) || collectInexactTerms(terms, part, used, isWork));
	const unsaid = parts.filter((part) => part.role !== 'minor' && !said.includes(part));
	// A word of one alias may be said together with another alias: "descale the tankless".
	if (said.length > 0 && entry.parts.length > parts.length)
		for (const term of terms)
			if (
				isNaming(term) &&
				term.role !== 'action' &&
				term.role !== 'size' &&
				entry.parts.some(({ key }) => key === term.key)
			)
				used.add(term);
	const sameUnit =
		entry.unit !== EACH && terms.some((term) => isFigure(term) && term.role !== 'size' && term.unit === entry.unit);
	return { name, subject, said, unsaid, used, sameUnit };
};

/** Higher for the name that explains more of the words and leaves less of itself unsaid. Twins score the same. */
export const scoreFit = (fit: Fit): number => {
	const { said, unsaid, subject, sameUnit, name } = fit;
	const explained = said.reduce((sum, { role }) => sum + (role === 'minor' ? 1 : 10), 0);
	const isAskedFor = subject.actions.length > 0 && hasPart(name.parts, 'action');
	const isWordForWord = said.every(
		({ text, size }) => size || subject.terms.some((term) => term.text.startsWith(text)),
	);
	const lacksWord = hasPart(unsaid, 'noun', 'quality');
	const head = name.parts.findLast(({ role }) => role === 'noun');
	const lacksHead = head !== undefined && unsaid.includes(head) && !/[,(-]/.test(name.entry.item.name);
	const isSaidByKind = said.some(
		({ key }) =>
			subject.terms.some((term) => getHypernymKey(term) === key) && !subject.terms.some((term) => term.key === key),
	);
	const shortfall =
		(isSaidByKind ? 0.25 : 0) +
		(lacksWord ? 6 : hasPart(unsaid, 'size') ? 2 : 0) +
		(hasPart(unsaid, 'action') ? 3 : 0) +
		(lacksHead ? 1 : 0);
	return (
		explained - shortfall + (sameUnit ? 7 : 0) + (isAskedFor ? 4 : 0) + (isWordForWord && unsaid.length === 0 ? 0.5 : 0)
	);
};
