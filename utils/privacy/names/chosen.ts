import { isAlike } from '../likeness';
import { NAME_FORMS } from '../vocabulary/givenNames';
import { wordAt, type Word } from '../words';
import { singulars } from './saved';

/** How the words from some point say the chosen customer's name, or a part of it. */
export interface PartMatch {
	how: 'exact' | 'plural' | 'alike';
	/** Which word of the name. */
	part: number;
	/** How many words of the text say it. */
	length: number;
}

/** "Mac Allister" or "S-C-H-A-E-F-E-R" for one saved word. */
const lengthInPieces = (words: readonly Word[], first: number, part: string): number => {
	let joined = '';
	for (let at = first; at < words.length && part.startsWith(joined + wordAt(words, at).key); at++) {
		if (at > first && !/^(?:[-.,]? ?)$/.test(wordAt(words, at).gap)) break;
		joined += wordAt(words, at).key;
		if (joined === part) return at + 1 - first;
	}
	return 0;
};

/** Chinese, Japanese, Korean and Thai write a name and its title or particle with no space between. */
const UNSPACED_SCRIPT = /[\u0E00-\u0E7F\u1100-\u11FF\u3040-\u9FFF]/;

/** The word holds this part and more: "Annemarie" for Anne Marie, or a name with its title in an unspaced script. */
const holdsPart = (key: string, saved: string, part: number, parts: readonly string[]): boolean =>
	UNSPACED_SCRIPT.test(saved)
		? key.includes(saved) || saved.startsWith(key.slice(0, 2))
		: key.startsWith(saved) && [2, 3].some((count) => parts.slice(part, part + count).join('') === key);

const matchAt = (words: readonly Word[], index: number, parts: readonly string[]): PartMatch | null => {
	const { key, sense } = wordAt(words, index);
	const exact = parts.findIndex((saved) => saved.startsWith(key) && lengthInPieces(words, index, saved) > 0);
	if (exact >= 0) return { how: 'exact', part: exact, length: lengthInPieces(words, index, parts[exact] ?? '') };
	if (sense === 'number' || (sense === 'grammar' && !NAME_FORMS.has(key))) return null;

	const held = parts.findIndex((saved, part) => holdsPart(key, saved, part, parts));
	if (held >= 0) return { how: 'exact', part: held, length: 1 };
	const forms = singulars(key);
	const plural = parts.findIndex((saved) => forms.includes(saved));
	if (plural >= 0) return { how: 'plural', part: plural, length: 1 };
	const alike = parts.findIndex(
		(saved) =>
			NAME_FORMS.get(key)?.includes(saved) || isAlike(key, saved) || forms.some((form) => isAlike(form, saved)),
	);
	return alike >= 0 ? { how: 'alike', part: alike, length: 1 } : null;
};

/** For each word of the text, how it says a part of the chosen customer's name, if it does. */
export const matchChosen = (words: readonly Word[], parts: readonly string[]): (PartMatch | null)[] =>
	words.map((_, index) => matchAt(words, index, parts));
