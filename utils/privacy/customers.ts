import type { Contact } from '@/types/customer';
import type { SavedAddress } from './addresses/saved';
import { readNames, singulars, type SavedNames } from './names/saved';
import { readPhones, type SavedPhones } from './phones/saved';
import { readKeys, readWords, type Word } from './words';

/** Any detail may be missing, null or empty. */
export type Details = { [Detail in keyof Contact]?: string | null };

interface Reading {
	text: string;
	words: readonly Word[];
}

/** The saved details to look for. */
interface Wanted {
	names: SavedNames;
	phones: SavedPhones;
	email: string;
	addresses: SavedAddress[];
}

const PHONE_ENDING = 4;

const firstWord = (text: string): string => text.slice(0, Math.max(0, text.indexOf(' '))).toLowerCase();
const lastWord = (text: string): string => text.slice(text.lastIndexOf(' ') + 1).toLowerCase();

/**
 * Reads the chosen customer in full. There may be thousands of others, so each of their details gets a glance first,
 * and is read only if a piece of it is in the texts.
 */
export const readCustomers = (
	readings: readonly Reading[],
	chosen: Details | null,
	others: readonly Details[],
): Wanted => {
	const said = new Set<string>();
	const numberEndings = new Set<string>();
	for (const { text, words } of readings)
		for (const { key, sense, end } of words) {
			said.add(key);
			if (sense === 'number') numberEndings.add(text.slice(Math.max(0, end - PHONE_ENDING), end));
			else for (const singular of singulars(key)) said.add(singular);
		}

	const names: string[] = [];
	const phones: string[] = [];
	const addresses = new Set<string>();
	others.forEach(({ name, phone, address }) => {
		// The glance cannot judge a name with accents, signs or more than two words.
		if (name && (!/^[A-Za-z]+ [A-Za-z]+$/.test(name) || said.has(firstWord(name)) || said.has(lastWord(name))))
			names.push(name);
		if (phone && numberEndings.has(phone.trimEnd().slice(-PHONE_ENDING))) phones.push(phone);
		const opening = address ? /[a-z]+|\d+/i.exec(address)?.[0].toLowerCase() : undefined;
		if (
			address &&
			(!opening || said.has(opening)) &&
			readKeys(address)
				.slice(1, 4)
				.some((key) => said.has(key))
		)
			addresses.add(address);
	});

	return {
		names: readNames(chosen?.name ?? '', names, said),
		phones: readPhones([...phones, chosen?.phone ?? '']),
		email: chosen?.email ?? '',
		addresses: [chosen?.address ?? '', ...addresses].map((address, index) => ({
			parts: readWords(address),
			chosen: index === 0,
		})),
	};
};
