import { parse } from 'papaparse';
import { LIMITS } from '@/types/limits';
import { unguardFormula } from './cellText';

export interface Row {
	/** As a spreadsheet numbers it. */
	number: number;
	cells: string[];
}

const isTooLarge = (text: string): boolean =>
	text.length > LIMITS.importBytes ||
	(text.length * 3 > LIMITS.importBytes && new TextEncoder().encode(text).length > LIMITS.importBytes);

/** Why no part of the text can be trusted, if so. */
export const textFault = (text: string): string | false => {
	if (isTooLarge(text)) {
		return `This list is larger than ${LIMITS.importBytes / 1024 / 1024} MB. Split it up and import each part.`;
	}
	return (
		/[\0\uFFFD]/.test(text) && 'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.'
	);
};

interface Split {
	/** The rows that are not empty. */
	rows: Row[];
	/** Where a quotation mark does not pair up, which runs the rows after it together. */
	brokenRow: number | null;
}

/** A line drawn under a header, or the fence around a list copied from a chat. */
const RULE = /^([-=_]{3,}|```\w*)$/;

const cellText = (cell: string): string => unguardFormula(cell.trim().replace(RULE, ''));

export const splitRows = (text: string, delimiter: string): Split => {
	const options = { delimiter, newline: '\n' } as const;
	const strict = parse<string[]>(text, options);
	// Copied cells are not always quoted as a file's are, so there a stray quotation mark is just text.
	const { data, errors } =
		delimiter === '\t' && strict.errors.length > 0 ? parse<string[]>(text, { ...options, fastMode: true }) : strict;

	return {
		rows: data
			.map((cells, index) => ({ number: index + 1, cells: cells.map(cellText) }))
			.filter(({ cells }) => cells.some(Boolean)),
		brokenRow: errors[0] ? (errors[0].row ?? 0) + 1 : null,
	};
};

export const filledCells = ({ cells }: Row): string[] => cells.filter(Boolean);

export const cellAt = ({ cells }: Row, column: number | undefined): string =>
	column === undefined ? '' : (cells[column] ?? '');

/** The first of these columns that has something in it. */
export const firstFilled = (row: Row, columns: readonly number[]): string =>
	cellAt(
		row,
		columns.find((column) => row.cells[column]),
	);
