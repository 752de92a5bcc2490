import type { Contact } from '@/types/customer';
import { accept, quoted, refuse, type Read } from './reading';
import { filledCells, type Row } from './rows';

export const isEmailCell = (cell: string): boolean => /^[^\s@,;]+@[^\s@,;]+$/.test(cell);

/** Seven digits or more, and not a date or a ZIP+4. */
export const isPhoneCell = (cell: string): boolean =>
	/^\+?(?:[\s().-]{0,3}\d){7,15}(?: ?(?:x|ext\.?) ?\d+)?$/i.test(cell) && !/^(\d{4}-\d\d-\d\d|\d{5}-\d{4})$/.test(cell);

export const isStreetCell = (cell: string): boolean => /^(\d[\w/-]* \d*\p{L}|p\.? ?o\.? box)/iu.test(cell);

const textCells = (row: Row): string[] => filledCells(row).filter((cell) => !isPhoneCell(cell) && !isEmailCell(cell));

const startsWithTwoNames = (row: Row): boolean => {
	const [first = '', last = ''] = row.cells;
	return /^[\p{L}'’.-]+$/u.test(first) && /^[^\d@]+$/.test(last);
};

/** Gives a reader for a list with no header, which knows each cell by its look. */
export const readerByLook = (rows: readonly Row[]): ((row: Row) => Read<Contact>) => {
	const hasLastNames = rows.filter(startsWithTwoNames).length > rows.length * 0.75;

	return (row) => {
		const texts = textCells(row);
		const addressStart = texts.findIndex((cell, index) => index > 0 && /\d/.test(cell) && /\p{L}/u.test(cell));
		const address = addressStart < 0 ? [] : texts.splice(addressStart);
		const unknown = texts.find((cell, index) => index > (hasLastNames ? 1 : 0) || !/\p{L}/u.test(cell));
		if (unknown) {
			return refuse(
				`It isn’t clear what ${quoted(unknown)} is. Add a first row that names the columns: Name, Phone, Email, Address.`,
			);
		}
		return accept({
			name: texts.join(' '),
			phone: row.cells.find(isPhoneCell) ?? '',
			email: row.cells.find(isEmailCell) ?? '',
			address: address.join(', '),
		});
	};
};
