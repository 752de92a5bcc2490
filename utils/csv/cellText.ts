/** Counting apostrophes in makes the guard reversible for text that already starts with one. */
const LOOKS_LIKE_FORMULA = /^['\s]*[=+\-@＝＋－＠]/;

/** A leading apostrophe keeps a spreadsheet from running the text. */
export const guardFormula = (text: string): string => (LOOKS_LIKE_FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (cell: string): string =>
	cell.startsWith("'") && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;

/** Several values in one cell. One that holds a separator is put in quotes. */
export const joinList = (values: readonly string[]): string =>
	values.map((value) => (/^"|[;,|\n]/.test(value) ? `"${value.replaceAll('"', '""')}"` : value)).join('; ');

const LIST_VALUE = /"((?:[^"]|"")*)"(?=\s*(?:[;,|\n]|$))|[^;,|\s][^;,|\n]*/g;

export const splitList = (cell: string): string[] =>
	Array.from(cell.matchAll(LIST_VALUE), ([bare, inQuotes]) => inQuotes?.replaceAll('""', '"') ?? bare.trim());
