import { GIVEN_NAMES, NAME_FORMS } from '../vocabulary/givenNames';
import { SURNAME_PATTERN, SURNAMES } from '../vocabulary/surnames';
import type { Word } from '../words';
import { singulars } from './saved';

/** Suffixes of English words that the vocabulary lacks, and that names rarely have. */
const ENGLISH_SUFFIX_PATTERN = /(?:ing|ed|tion|ment|able|ful|ous|ize|izer|ator)s?$/;

export const isGivenName = (key: string): boolean => GIVEN_NAMES.has(key) || NAME_FORMS.has(key);

export const isCommonSurname = ({ key, sense }: Word): boolean =>
	sense === 'unknown'
		? [key, ...singulars(key)].some((form) => SURNAMES.has(form) || SURNAME_PATTERN.test(form))
		: SURNAMES.has(key);

/** A single letter that is not the suffix of a number, as the B of "4B" is. */
export const isInitial = ({ key, sense, gap, start }: Word): boolean =>
	/^[a-z]$/.test(key) && sense !== 'grammar' && (gap !== '' || start === 0);

/** An unlisted word that is neither shorthand ("txv") nor derived from an English word ("sealcoating"). */
export const hasNameShape = ({ key, sense }: Word): boolean =>
	sense === 'unknown' && key.length > 3 && /[^b-df-hj-np-tv-xz]/.test(key) && !ENGLISH_SUFFIX_PATTERN.test(key);
