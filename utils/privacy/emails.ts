import { SMALL_NUMBERS } from '@/utils/text/vocabulary/numberWords';
import { DOMAIN_ENDINGS, EMAIL_LEADS, EMAIL_SIGNS, MAIL_HOSTS } from './vocabulary/contact';
import { ROLES } from './vocabulary/people';
import { STORES } from './vocabulary/trade';
import { cover, endsPhrase, wordAt, type Finding, type Word } from './words';

/** It starts at the `@` and looks back for the mailbox, so that a long word with no `@` costs nothing. */
const WRITTEN = /@(?<=([\wÀ-ӿ][\wÀ-ӿ.%+&'’=#-]{0,63})@)(?:[\wÀ-ӿ-]{1,63}\.){1,8}[A-Za-zÀ-ӿ]{2,}/g;

/** The most words that either half of a spoken address may take: it may be spelled letter by letter. */
const REACH = 24;

const isSign = (word: Word): boolean => EMAIL_SIGNS.has(word.key);
const isLetter = (word: Word): boolean => word.key.length === 1 && word.sense !== 'number';
const isAttached = (word: Word): boolean => /^[._+-]?$/.test(word.gap);
const isInPhrase = (word: Word): boolean => isAttached(word) || /^[)\]]? ?[([]?$/.test(word.gap);

/** Where "g mail dot com", "example.org" or a bare "yahoo" ends, if one starts at `first`. */
const endOfDomain = (words: readonly Word[], first: number): number | null => {
	let end: number | null = null;
	let label = '';
	let wholeWords = 0;
	for (let at = first; at < first + REACH && wholeWords <= 3; at++) {
		const word = wordAt(words, at);
		const afterDot = wordAt(words, at - 1).key === 'dot';
		if (at > first && !isInPhrase(word) && !isSign(word)) break;
		if (end === null && STORES.has(word.key)) break;
		label = isSign(word) ? '' : label + word.key;
		const isEnding = (afterDot || word.gap === '.') && DOMAIN_ENDINGS.has(word.key);
		const isSpelledEnding = isLetter(word) && (afterDot || (end === at && label.length <= 3));
		if (isEnding || isSpelledEnding || MAIL_HOSTS.has(label)) end = at + 1;
		else if (word.key === 'at' || (end === at && !isSign(word) && !isAttached(word))) break;
		wholeWords = isSign(word) ? 0 : wholeWords + Number(!isLetter(word));
	}
	return end;
};

/** After "her email is", everything up to the "at" is the mailbox, plain words too. */
const startAfterLead = (words: readonly Word[], last: number): number | null => {
	for (let at = last; at > Math.max(0, last - 7); at--) {
		if (endsPhrase(words, at - 1, EMAIL_LEADS)) return at;
		if (!isInPhrase(wordAt(words, at)) || wordAt(words, at - 1).key === 'to') break;
	}
	return null;
};

/**
 * The index at which the mailbox that ends at `lastIndex` starts. It spans signs, letters and words that are not about
 * the job. A number before a whole word belongs to the job: "tune up 109 simone at".
 */
const findMailboxStart = (words: readonly Word[], lastIndex: number, savedMailbox: string): number => {
	let index = lastIndex;
	for (; index > Math.max(0, lastIndex - REACH); index--) {
		const word = wordAt(words, index);
		const before = wordAt(words, index - 1);
		if (isAttached(word) || isSign(word) || isSign(before)) continue;
		if (word.gap !== ' ') break;
		const wordCount = words.slice(index, lastIndex + 1).filter(({ sense }) => sense !== 'number').length;
		const isSpelledDigit = isLetter(word) && isLetter(wordAt(words, index - 2)) && SMALL_NUMBERS.has(before.key);
		const isSaved = before.key.length > 2 && before.sense !== 'grammar' && savedMailbox.includes(before.key);
		const isFirstOfPair =
			wordCount === 1 && word.sense !== 'unknown' && before.sense === 'everyday' && !ROLES.has(before.key);
		const isNameOrLetter = isLetter(before) || before.sense === 'unknown';
		if (!(wordCount === 0 || isSpelledDigit || isSaved || isFirstOfPair || isNameOrLetter)) break;
	}
	return index;
};

const findSpoken = (words: readonly Word[], savedMailbox: string): Finding[] =>
	words.flatMap((word, index) => {
		const isSaid = word.key === 'at';
		if (index === 0 || !(isSaid || word.gap.trim() === '@')) return [];
		const next = endOfDomain(words, isSaid ? index + 1 : index);
		if (next === null) return [];
		const last = index - 1;
		if (word.gap !== '@')
			return cover('email', words, startAfterLead(words, last) ?? findMailboxStart(words, last, savedMailbox), next);
		let first = last;
		while (first > Math.max(0, last - REACH) && isAttached(wordAt(words, first))) first--;
		return cover('email', words, first, next);
	});

/** Every e-mail address, written or spoken. The customer's own shows where a spoken one starts. */
export const findEmails = (text: string, words: readonly Word[], savedEmail: string): Finding[] => [
	...Array.from(text.matchAll(WRITTEN), ({ 0: domain, 1: mailbox = '', index }): Finding => {
		return { kind: 'email', start: index - mailbox.length, end: index + domain.length };
	}),
	...findSpoken(words, savedEmail.toLowerCase().split('@')[0] ?? ''),
];
