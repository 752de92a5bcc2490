import type { Contact } from '@/types/customer';
import { cellAt, firstFilled, type Row } from './rows';
import { columnsNamed } from './table';

export const CUSTOMERS_HEADER = ['Name', 'Phone', 'Email', 'Address'];

export const CONTACT_HEADERS = {
	name: [/^((customer|client)(s|(display|full)?name)?|(display|your)?names?)$/, /^(fullname|contact(name)?)$/],
	first: [/^(customer|client|contact)?(first|given|fore)(name)?$/],
	middle: [/^(middle|additional)name$/],
	last: [/^(customer|client|contact)?(last(name)?|(family|sur)name)$/],
	company: [/^(company|business|organi[sz]ation1?)(name)?$/],
	phone: [
		/^(main|primary|your|customer|client|contact)?((tele)?phone|tel)1?(numbers?|no|value)?$|^contactnumber$/,
		/^(mobile|cell)(phone)?(numbers?|no)?$/,
		/^((home|work|business|office|other|alt)(phone|number)|phone\d)(numbers?|value)?$/,
	],
	email: [/^(main|primary|your|customer|client|contact|home|work)?email\d?(s|address(es)?|value)?$/],
	address: [/^(billing|service|street|home)?address$/],
};

/** A list may hold several addresses for a customer. Their parts are never mixed, and the one to bill comes first. */
const ADDRESS_PREFIXES = [
	/^(billing|billto|mailing)/,
	/^(customer|client)?/,
	/^address1(?=\D)/,
	/^home/,
	/^(service|property|job|site)/,
	/^(shipping|shipto)/,
	/^(business|work)/,
];

const ADDRESS_PARTS = {
	whole: [/^(formatted|fulladdress)$/],
	street: [/^((address)?street|(street)?address)(line)?\d?$|^[2-5]$/, /^(apt|suite|extendedaddress|pobox)$/],
	city: [/^(address)?(city|town|suburb|citytown|citystate(zip)?)$/],
	state: [/^(address)?(state|province|region){1,2}$/],
	zip: [/^(address)?(zip|postal|zippostal|post)(code)?$/],
	country: [/^(address)?country(region)?$/],
};

const joined = (parts: readonly string[], separator: string): string => parts.filter(Boolean).join(separator);

/** Google Contacts puts ` ::: ` between a contact's several values. */
const firstValue = (row: Row, columns: readonly number[]): string =>
	firstFilled(row, columns).split(/ ?:::/, 1)[0] ?? '';

/** A spreadsheet drops the leading zero that every ZIP code of these states has. */
const restoreZipCode = (zip: string, state: string): string =>
	/^\d{4}$/.test(zip) && /^(CT|MA|ME|NH|NJ|RI|VT)$/i.test(state) ? `0${zip}` : zip;

const createAddressReader = (labels: readonly string[], prefix: RegExp): ((row: Row) => string)[] => {
	const own = labels.map((label) => (prefix.test(label) ? label.replace(prefix, '') : ''));
	const [whole = [], street = [], ...places] = Object.values(ADDRESS_PARTS).map((part) => columnsNamed(own, part));
	const read = (row: Row) => {
		const [city = '', state = '', zip = '', country = ''] = places.map((columns) => firstValue(row, columns));
		const lines = street.map((column) => firstValue(row, [column]));
		const fromParts = joined([...lines, city, joined([state, restoreZipCode(zip, state)], ' ')], ', ');
		return firstValue(row, whole) || (fromParts && joined([fromParts, country], ', '));
	};
	return [whole, street, ...places].flat().length > 0 ? [read] : [];
};

/** Gives a reader for a list with these headers, or null when none of them is a name. */
export const readerByHeader = (labels: readonly string[]): ((row: Row) => Contact) | null => {
	const named = (role: keyof typeof CONTACT_HEADERS) => columnsNamed(labels, CONTACT_HEADERS[role]);
	const [middle, last, company] = [named('middle'), named('last'), named('company')];
	// Beside "Surname", a plain "Name" is the first name.
	const [whole, first] =
		last.length > 0 && named('first').length === 0 ? [[], named('name')] : [named('name'), named('first')];
	if ([whole, first, last, company].flat().length === 0) return null;

	const [phone, email] = [named('phone'), named('email')];
	const addresses = ADDRESS_PREFIXES.flatMap((prefix) => createAddressReader(labels, prefix));

	/** A column such as "Phone Numbers" holds a list, perhaps labeled: `Phone: 555-0100 Mobile: 555-0101`. */
	const detail = (row: Row, columns: number[]) => {
		const column = columns.find((each) => cellAt(row, each));
		const value = firstValue(row, columns);
		if (column === undefined || !/(number|email|addresse)s$/.test(labels[column] ?? '')) return value;
		return (
			value
				.split(/[,;\n]|\b[a-z]+:/i)
				.find(Boolean)
				?.trim() ?? ''
		);
	};

	return (row) => ({
		name:
			firstFilled(row, whole) ||
			joined([firstFilled(row, first), firstFilled(row, middle), firstFilled(row, last)], ' ') ||
			firstFilled(row, company),
		phone: detail(row, phone),
		email: detail(row, email),
		address: addresses.map((read) => read(row)).find(Boolean) ?? '',
	});
};
