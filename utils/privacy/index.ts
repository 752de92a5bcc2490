import type { BookItem } from '@/types/api';
import { findAddresses } from './addresses';
import { blankOut } from './blankOut';
import { readCustomers, type Details } from './customers';
import { findEmails } from './emails';
import { findNames } from './names';
import type { TextStyle } from './names/evidence';
import { findPhones } from './phones';
import { findVerbatimDetails, readVerbatimDetails } from './verbatim';
import { readWords } from './words';

/** Maps each text to its redacted form. The customers are read once for all of them. */
const redactTexts = (
	texts: readonly string[],
	style: TextStyle,
	customer: Details | null,
	others: readonly Details[],
): Map<string, string> => {
	const readings = [...new Set(texts)].map((original) => {
		// A combining accent can end a token, so text and saved details are both compared in composed form.
		const text = original.normalize('NFC');
		return { original, text, words: readWords(text) };
	});
	const { names, phones, email, addresses } = readCustomers(readings, customer, others);
	const verbatimDetails = readVerbatimDetails(customer);
	return new Map(
		readings.map(({ original, text, words }) => [
			original,
			blankOut(text, [
				...findEmails(text, words, email),
				...findPhones(text, words, phones),
				...findAddresses(words, addresses),
				...findVerbatimDetails(words, verbatimDetails),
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
	const isProse = /^[A-ZÀ-Þ]/.test(text) && /[a-z]/.test(text) && /[.!?]$/.test(text.trimEnd());
	return { text: redactTexts([text], isProse ? 'prose' : 'loose', customer, otherCustomers).get(text) ?? '' };
};

/** The same items in the same order, with their names, units and aliases redacted. */
export const redactBook = <T extends BookItem>(
	book: readonly T[],
	customer: Details | null,
	otherCustomers: readonly Details[] = [],
): T[] => {
	const labels = book.flatMap(({ name, unit, aliases }) => [name, unit, ...aliases]);
	const redacted = redactTexts(labels, 'label', customer, otherCustomers);
	const safe = (label: string): string => redacted.get(label) ?? '';
	return book.map((item) => ({
		...item,
		name: safe(item.name),
		unit: safe(item.unit),
		aliases: item.aliases.map(safe),
	}));
};
