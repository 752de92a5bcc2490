import { accept, quoted, refuse, type Read } from './reading';
import { filledCells, splitRows, textFault, type Row } from './rows';

/** What tells one kind of list from its surroundings. */
export interface ListShape {
	/** For each thing that a column can hold, its header names as `labelOf` gives them, the likeliest first. */
	headers: Record<string, readonly RegExp[]>;
	/** Whether a row is surely an entry, and so neither a header nor a title. */
	isEntry: (cells: readonly string[]) => boolean;
	/** A title, in a list that has no header row to show where the entries start. */
	title: RegExp;
}

export interface Table {
	delimiter: string;
	header: Row | null;
	labels: string[];
	/** Without the header and titles. */
	rows: Row[];
}

/** "Unit_Price ($)" is `unitprice`, and "Item #" is `itemnumber`. */
const labelOf = (cell: string): string =>
	cell
		.toLowerCase()
		.replace(/\([^()]*\)|\b(usd|cad|aud|nzd|eur|gbp)\b/g, '')
		.replaceAll('#', 'number')
		.replace(/[^\p{L}\d]/gu, '');

/** The columns under these headers, in the order of the patterns. */
export const columnsNamed = (labels: readonly string[], patterns: readonly RegExp[]): number[] =>
	patterns.flatMap((pattern) => labels.flatMap((label, column) => (pattern.test(label) ? [column] : [])));

const SAMPLE = { characters: 20_000, rows: 30 };

const knownHeaders = (row: Row | null, { headers }: ListShape): number => {
	const labels = row?.cells.map(labelOf) ?? [];
	return Object.values(headers).filter((patterns) => columnsNamed(labels, patterns).length > 0).length;
};

/** The row with the most known header names. One name is enough only above the entries, and not as a title. */
const findHeader = (rows: readonly Row[], shape: ListShape): Row | null => {
	const top = rows.slice(0, SAMPLE.rows);
	const oneColumn = top.every((row) => filledCells(row).length === 1);
	let header: Row | null = null;
	let toBeat = 0;
	for (const row of top) {
		if (shape.isEntry(row.cells)) {
			if (header) break;
			toBeat = 1;
		} else if (oneColumn || filledCells(row).length > 1) {
			const known = knownHeaders(row, shape);
			const followsTitle = oneColumn && known > 0 && shape.title.test(header?.cells.join('') ?? '');
			if (known > toBeat || followsTitle) [header, toBeat] = [row, known];
		}
	}
	return header;
};

/**
 * The separator that gives the best header or, with no header, entries. The comma comes last because it is also a
 * part of numbers and names: `Boiler;5323,54` splits evenly either way.
 */
const findDelimiter = (text: string, shape: ListShape): string => {
	const sample = text.trimStart().slice(0, SAMPLE.characters);
	// A typed list has a space after each comma that separates, and none in `1,250`.
	const comma = sample.includes(', ') && !/\D,(?! )|,(?![\d ])/.test(sample) ? ', ' : ',';
	const tries = ['\t', ';', '|', comma].map((delimiter) => {
		const rows = sample.includes(delimiter) ? splitRows(sample, delimiter).rows.slice(0, SAMPLE.rows) : [];
		const split = rows.filter(({ cells }) => cells.length > 1);
		const entries = split.filter(({ cells }) => shape.isEntry(cells)).length;
		return {
			delimiter,
			known: knownHeaders(findHeader(split, shape), shape),
			entries,
			share: split.length / rows.length,
		};
	});
	const most = (count: 'known' | 'entries') => Math.max(1, ...tries.map((each) => each[count]));
	const best =
		tries.find(({ known }) => known > 1 && known === most('known')) ??
		tries.find(({ entries }) => entries * 2 >= most('entries')) ??
		tries.find(({ share }) => share > 0.5);
	return best?.delimiter ?? comma;
};

/** Numbers writes its default table and sheet names above the cells. */
const TABLE_NAME_PATTERN = /^(table|sheet) ?\d+(:|$)/i;

const YEAR_PATTERN = /^20[2-9]\d$/;

/** One cell with a title, optionally followed by a year that must not be read as a price. */
const isTitle = (row: Row, { title }: ListShape): boolean => {
	const [firstCell = '', ...otherCells] = filledCells(row);
	return (
		(title.test(firstCell) || TABLE_NAME_PATTERN.test(firstCell)) && otherCells.every((cell) => YEAR_PATTERN.test(cell))
	);
};

const removeTitles = (rows: Row[], shape: ListShape): Row[] => {
	const startIndex = rows.findIndex((row) => !isTitle(row, shape));
	return rows.slice(Math.max(0, startIndex));
};

/** Stricter than the search for the first header, since an entry's kind and unit ("Fee", "job") are header names too. */
const isLaterHeader = (row: Row, shape: ListShape): boolean =>
	!row.cells.some((cell) => /[\d@]/.test(cell)) &&
	knownHeaders({ ...row, cells: filledCells(row).slice(0, 1) }, shape) > 0 &&
	knownHeaders(row, shape) > 1;

/** Whether each field that both headers name is in the same column. */
const hasSameLayout = (first: Row, second: Row, { headers }: ListShape): boolean =>
	Object.values(headers).every((patterns) => {
		const [firstColumn, secondColumn] = [first, second].map(
			({ cells }) => columnsNamed(cells.map(labelOf), patterns)[0],
		);
		return firstColumn === undefined || secondColumn === undefined || firstColumn === secondColumn;
	});

/** The rows without headers and titles. A row above `header` that looks like an entry is kept, to be reported. */
const removeHeaders = (rows: Row[], header: Row, shape: ListShape): Read<Row[]> => {
	const conflictingHeader = rows.find(
		(row) => row.number > header.number && isLaterHeader(row, shape) && !hasSameLayout(header, row, shape),
	);
	if (conflictingHeader) {
		return refuse(
			`Row ${conflictingHeader.number} starts a second table with different columns. Import one table at a time.`,
		);
	}
	return accept(
		rows.filter((row) =>
			row.number < header.number
				? shape.isEntry(row.cells) && !shape.title.test(row.cells.join(' '))
				: row.cells.some((cell, column) => cell !== header.cells[column]),
		),
	);
};

/** Excel's way of naming the separator. It does not show the line as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[\t;,|]*\n/i;

const MOST_COLUMNS = 500;

export const readTable = (text: string, shape: ListShape): Read<Table> => {
	const fault = textFault(text);
	if (fault) return refuse(fault);

	const lines = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
	const body = lines.replace(SEPARATOR_LINE, '');
	const delimiter = SEPARATOR_LINE.exec(lines)?.[1] ?? findDelimiter(body, shape);
	const { rows, brokenRow } = splitRows(body, delimiter);
	if (brokenRow) {
		return refuse(
			`A cell in row ${brokenRow} starts with a quotation mark (") but doesn’t end with one. Remove the mark and try again.`,
		);
	}

	if (rows.some(({ cells }) => cells.slice(MOST_COLUMNS).some(Boolean))) {
		return refuse(`This list has more than ${MOST_COLUMNS} columns. Keep only the ones to import.`);
	}

	const header = findHeader(rows, shape);
	const entries = header ? removeHeaders(rows, header, shape) : accept(removeTitles(rows, shape));
	return entries.ok
		? accept({ delimiter, header, labels: header?.cells.map(labelOf) ?? [], rows: entries.value })
		: entries;
};

/** Why a row's cells cannot be matched to the header's, if so. Empty extra cells count only if it `looksShifted`. */
export const misfit = (row: Row, { header, delimiter }: Table, looksShifted = false): string | false => {
	if (!header) return false;
	const subject = () => quoted(filledCells(row)[0] ?? '');
	if (row.number < header.number) return `${subject()} is above the header row, so it was taken for a title.`;
	return (
		delimiter !== '\t' &&
		row.cells.slice(header.cells.length).some((cell) => cell || looksShifted) &&
		`${subject()} has more cells than the header row. Put quotation marks around any cell that holds “${delimiter.trim()}”.`
	);
};
