import type { Details } from './customers';
import { cover, readWords, wordAt, type Finding, type Word } from './words';

const KINDS = ['email', 'phone', 'address'] as const;

/** A shorter detail, such as "n/a" or "12", is a filler in the customer form and may be a job word or a price. */
const MIN_DETAIL_LENGTH = 5;

/** A saved contact detail as word keys. */
export interface VerbatimDetail {
	kind: Finding['kind'];
	keys: string[];
}

/** The details of `customer` that cannot be confused with the job, unlike the address "Back lot" or "12 Oak". */
export const readVerbatimDetails = (customer: Details | null): VerbatimDetail[] =>
	KINDS.flatMap((kind) => {
		const words = readWords(customer?.[kind] ?? '');
		const keys = words.map(({ key }) => key);
		const isJobPhrase = words.length <= 2 && words.some(({ sense }) => sense === 'job');
		return keys.join('').length < MIN_DETAIL_LENGTH || isJobPhrase ? [] : { kind, keys };
	});

/** Every occurrence of `details`, in any letter case or punctuation. This covers formats that no pattern knows. */
export const findVerbatimDetails = (words: readonly Word[], details: readonly VerbatimDetail[]): Finding[] =>
	details.flatMap(({ kind, keys }) =>
		[...words.keys()]
			.filter((index) => keys.every((key, offset) => wordAt(words, index + offset).key === key))
			.map((index) => cover(kind, words, index, index + keys.length)),
	);
