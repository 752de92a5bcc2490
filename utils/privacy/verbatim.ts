import type { Details } from './customers';
import { EMAIL_SIGNS } from './vocabulary/contact';
import { cover, readWords, wordAt, type Finding, type Word } from './words';

const KINDS = ['email', 'phone', 'address'] as const;

/** A shorter detail, such as "n/a" or "12", is a filler in the customer form and may be a job word or a price. */
const MIN_DETAIL_LENGTH = 5;

/** A saved contact detail, reduced to its letters and digits. */
interface VerbatimDetail {
	kind: Finding['kind'];
	characters: string;
}

/** A number's key may hold a separator, as `.5` does. */
const getCharacters = ({ key, sense }: Word): string => (sense === 'number' ? key.replace(/[.,:/]/g, '') : key);

/** The details of `customer` that cannot be confused with the job, unlike the address "Back lot" or "12 Oak". */
export const readVerbatimDetails = (customer: Details | null): VerbatimDetail[] =>
	KINDS.flatMap((kind) => {
		const words = readWords(customer?.[kind]?.normalize('NFC') ?? '');
		const characters = words.map(getCharacters).join('');
		const isJobPhrase = words.length <= 2 && words.some(({ sense }) => sense === 'job');
		return characters.length < MIN_DETAIL_LENGTH || isJobPhrase ? [] : { kind, characters };
	});

/** The index after the words from `startIndex` that spell `detail`, or null. A spoken "at" or "dot" is skipped. */
const findDetailEnd = (
	words: readonly Word[],
	startIndex: number,
	{ kind, characters }: VerbatimDetail,
): number | null => {
	let offset = 0;
	for (let index = startIndex; index < words.length; index++) {
		const key = getCharacters(wordAt(words, index));
		const isSpokenSign = kind === 'email' && offset > 0 && (key === 'at' || EMAIL_SIGNS.has(key));
		if (characters.startsWith(key, offset)) offset += key.length;
		else if (!isSpokenSign) return null;
		if (offset === characters.length) return index + 1;
	}
	return null;
};

/** Every occurrence of `details`, in any letter case, spacing or punctuation. This covers formats that no pattern knows. */
export const findVerbatimDetails = (words: readonly Word[], details: readonly VerbatimDetail[]): Finding[] => {
	const findings: Finding[] = [];
	for (const detail of details)
		for (let index = 0; index < words.length; index++) {
			const endIndex = findDetailEnd(words, index, detail);
			if (endIndex !== null) findings.push(cover(detail.kind, words, index, endIndex));
		}
	return findings;
};
