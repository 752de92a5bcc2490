import type { BookItem } from '@/types/api';
import type { Contact } from '@/types/customer';
import { findAddresses } from './addresses';
import { readAddresses } from './addresses/saved';
import { blankOut } from './blankOut';
import { findEmails } from './emails';
import { findNames } from './names';
import type { TextStyle } from './names/evidence';
import { readNames, singulars } from './names/saved';
import { findPhones } from './phones';
import { readPhones } from './phones/saved';
import { readWords } from './words';

/** Any detail may be missing, null or empty. */
type Details = { [Detail in keyof Contact]?: string | null };

/** Maps each text to its redacted form. The customers are read once, and only as far as the texts mention them. */
const redactAll = (
	texts: readonly string[],
	style: TextStyle,
	customer: Details | null,
	others: readonly Details[],
): Map<string, string> => {
	const readings = [...new Set(texts)].map((text) => ({ text, words: readWords(text) }));
	const said = new Set(readings.flatMap(({ words }) => words.flatMap(({ key }) => [key, ...singulars(key)])));
	const ofOthers = (detail: keyof Details): string[] => others.map((other) => other[detail] ?? '');
	const names = readNames(customer?.name ?? '', ofOthers('name'), said);
	const addresses = readAddresses(customer?.address ?? '', ofOthers('address'), said);
	const phones = readPhones([...ofOthers('phone'), customer?.phone ?? '']);

	return new Map(
		readings.map(({ text, words }) => [
			text,
			blankOut(text, [
				...findEmails(text, words, customer?.email ?? ''),
				...findPhones(text, words, phones),
				...findAddresses(words, addresses),
				...findNames(words, names, style),
			]),
		]),
	);
};

/** The job's text with a placeholder for each name, phone number, e-mail address and street address. */
export const redactJobText = (
	text: string,
	customer: Details | null,
	otherCustomers: readonly Details[] = [],
): { text: string } => {
	const isProse = /^\p{Lu}/u.test(text) && /\p{Ll}/u.test(text) && /[.!?]$/.test(text.trimEnd());
	return { text: redactAll([text], isProse ? 'prose' : 'loose', customer, otherCustomers).get(text) ?? '' };
};

/** The same items in the same order, with their names, units and aliases redacted. */
export const redactBook = <T extends BookItem>(
	book: readonly T[],
	customer: Details | null,
	otherCustomers: readonly Details[] = [],
): T[] => {
	const labels = book.flatMap(({ name, unit, aliases }) => [name, unit, ...aliases]);
	const redacted = redactAll(labels, 'label', customer, otherCustomers);
	const safe = (label: string): string => redacted.get(label) ?? '';
	return book.map((item) => ({
		...item,
		name: safe(item.name),
		unit: safe(item.unit),
		aliases: item.aliases.map(safe),
	}));
};
