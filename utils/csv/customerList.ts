import type { Contact } from '@/types/customer';
import { LIMITS } from '@/types/limits';
import { isEmailCell, isPhoneCell, isStreetCell, readerByLook } from './contactCells';
import { CONTACT_HEADERS, CUSTOMERS_HEADER, readerByHeader } from './contactColumns';
import {
	accept,
	oneLine,
	quoted,
	readRows,
	refuse,
	refuseFile,
	tooLong,
	type ImportReading,
	type Read,
} from './reading';
import type { Row } from './rows';
import { misfit, readTable, type ListShape, type Table } from './table';

const CUSTOMERS: ListShape = {
	headers: CONTACT_HEADERS,
	isEntry: (cells) =>
		cells.filter(Boolean).length > 1 &&
		cells.some((cell) => isPhoneCell(cell) || isEmailCell(cell) || isStreetCell(cell)),
	title: /\b(customers|clients|contacts|(customer|client|contact) list)\b/i,
};

/** A report ends with a total, or the time that it was made. */
const FOOTER = /^total$|\d{4}.{0,4} \d\d?:\d\d/i;

/** What a spreadsheet leaves of a phone number that it evaluated: `1.2E+10`, or `-655` and `#ERROR!` for `+1-555-0101`. */
const CORRUPTED_PHONE_PATTERN = /^(\d([.,]\d+)?E\+\d+|-\d{3,5}|#[A-Z]+[!?])$/i;

const isFooter = ({ name, phone, email, address }: Contact): boolean =>
	!(phone || email || address) && FOOTER.test(name);

const validateContact = ({ name, phone, email, address }: Contact): Read<Contact> => {
	const detail = phone || email || address;
	const errorMessage =
		(!name && `${detail ? quoted(detail) : 'This row'} has no name.`) ||
		(CORRUPTED_PHONE_PATTERN.test(phone) &&
			`The spreadsheet turned the phone number of ${quoted(name)} into ${phone}. Format that column as text, retype the number and save again.`) ||
		tooLong('name', name, LIMITS.nameChars) ||
		tooLong('phone number', phone, LIMITS.nameChars) ||
		tooLong('email', email, LIMITS.nameChars) ||
		tooLong('address', address, LIMITS.addressChars);
	return errorMessage ? refuse(errorMessage) : accept({ name: oneLine(name), phone, email, address });
};

const rowReader = (table: Table): ((row: Row) => Read<Contact>) | null => {
	if (!table.header) return readerByLook(table.rows);
	const read = readerByHeader(table.labels);
	if (!read) return null;
	return (row) => {
		const contact = read(row);
		const fault = misfit(row, table, /^\D+$/.test(contact.phone) || /^[^@]+$/.test(contact.email));
		return fault ? refuse(fault) : accept(contact);
	};
};

/** Reads a CSV file or pasted cells. */
export const readCustomerList = (text: string): ImportReading<Contact> => {
	const table = readTable(text, CUSTOMERS);
	if (!table.ok) return refuseFile(table.reason);
	const read = rowReader(table.value);
	if (!read) return refuseFile('No column of names was found. Head the column with your customers’ names “Name”.');

	// An export has no footer, so every row of it is a customer.
	const isExport = table.value.header?.cells.join() === CUSTOMERS_HEADER.join();
	const readRow = (row: Row): Read<Contact> => {
		const contact = read(row);
		if (!contact.ok) return contact;
		return !isExport && isFooter(contact.value)
			? refuse(`${quoted(contact.value.name)} looks like the end of a report, not a customer.`)
			: validateContact(contact.value);
	};
	return readRows(table.value.rows, readRow, 'There are no customers in this list.');
};
