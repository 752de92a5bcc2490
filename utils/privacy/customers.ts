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

/** The saved details to search for. */
interface SavedDetails {
	names: SavedNames;
	phones: SavedPhones;
	email: string;
	addresses: SavedAddress[];
}

const PHONE_SUFFIX_LENGTH = 4;

/** The prefilter splits at spaces, so a name with any other character is always parsed. */
const COMPLEX_NAME_PATTERN = /[^A-Za-z &]/;

const mayContainName = (keys: ReadonlySet<string>, name: string): boolean => {
	const lowerCaseName = name.toLowerCase();
	for (let start = 0, end = 0; end >= 0; start = end + 1) {
		end = lowerCaseName.indexOf(' ', start);
		if (keys.has(lowerCaseName.slice(start, end < 0 ? undefined : end))) return true;
	}
	return COMPLEX_NAME_PATTERN.test(name);
};

const mayContainAddress = (keys: ReadonlySet<string>, address: string): boolean => {
	const houseNumber = parseInt(address, 10);
	if (houseNumber > 0 && !address.startsWith('0') && !keys.has(`${houseNumber}`)) return false;
	const addressKeys = readKeys(address);
	return keys.has(addressKeys[0] ?? '') && addressKeys.slice(1, 4).some((key) => keys.has(key));
};

/**
 * Parses the chosen customer in full. There may be thousands of others, so each of their details is parsed only if a
 * prefilter finds a piece of it in `readings`.
 */
export const readCustomers = (
	readings: readonly Reading[],
	chosen: Details | null,
	others: readonly Details[],
): SavedDetails => {
	const keys = new Set<string>();
	const numberSuffixes = new Set<string>();
	for (const { text, words } of readings)
		for (const { key, sense, end } of words) {
			keys.add(key);
			if (sense === 'number') numberSuffixes.add(text.slice(Math.max(0, end - PHONE_SUFFIX_LENGTH), end));
			else singulars(key).forEach((singular) => keys.add(singular));
		}

	const names: string[] = [];
	const phones: string[] = [];
	const addresses = new Set<string>();
	others.forEach(({ name, phone, address }) => {
		if (name && mayContainName(keys, name)) names.push(name);
		if (phone && numberSuffixes.has(phone.trimEnd().slice(-PHONE_SUFFIX_LENGTH))) phones.push(phone);
		if (address && mayContainAddress(keys, address)) addresses.add(address);
	});

	return {
		names: readNames(chosen?.name ?? '', names, keys),
		phones: readPhones([...phones, chosen?.phone ?? '']),
		email: chosen?.email ?? '',
		addresses: [chosen?.address ?? '', ...addresses].map((address, index) => ({
			parts: readWords(address),
			chosen: index === 0,
		})),
	};
};
