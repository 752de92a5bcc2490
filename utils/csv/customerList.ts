import type { Contact } from '@/types/customer';
import { LIMITS } from '@/types/limits';
import { isEmailCell, isPhoneCell, isStreetCell, readerByLook } from './contactCells';
import { CONTACT_HEADERS, readerByHeader } from './contactColumns';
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

const checked = ({ name, phone, email, address }: Contact): Read<Contact> => {
	const detail = phone || email || address;
	const fault =
		(!name && `${detail ? quoted(detail) : 'This row'} has no name.`) ||
		(!detail && FOOTER.test(name) && `${quoted(name)} looks like the end of a report, not a customer.`) ||
		(/^\d([.,]\d+)?E\+\d+$/i.test(phone) &&
			`The spreadsheet cut the phone number of ${quoted(name)} down to ${phone}. Format that column as text and save again.`) ||
		tooLong('name', name, LIMITS.nameChars) ||
		tooLong('phone number', phone, LIMITS.nameChars) ||
		tooLong('email', email, LIMITS.nameChars) ||
		tooLong('address', address, LIMITS.addressChars);
	return fault ? refuse(fault) : accept({ name: oneLine(name), phone, email, address });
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

	const readRow = (row: Row) => {
		const contact = read(row);
		return contact.ok ? checked(contact.value) : contact;
	};
	return readRows(table.value.rows, readRow, 'There are no customers in this list.');
};
