import { isServiceWord, isUnitWord, statedKind } from './kinds';
import { isAmount } from './priceCell';
import { accept, quoted, refuse, type Read } from './reading';
import { cellAt } from './rows';
import { columnsNamed, type ListShape, type Table } from './table';

const HEADERS = {
	name: [
		/^(item|product|service|productservice|part|task|job|material)?(full)?name$/,
		/^((line)?items?|products?((or|and)?services?)?|services?|itemservice|serviceitem|parts?|tasks?|jobs?|work)$/,
		/^((item|product|service|sales|job|work)?desc(ription)?|title|materials?)$/,
	],
	// What the user pays for a thing counts only where the list has nothing that they charge for it.
	price: [
		/^(sales?|sell|selling|customer|client)(unit)?(price|rate|pricerate)$/,
		/^(unit)?prices?(per(unit|item)|each|unit|rate)?$/,
		/^(flat|fixed|job)(rate|price|rateprice)$/,
		/^(unit|hourly|standard|billing)?rates?(perunit|perhour)?$/,
		/^(?!.*(purchas|cost|buy|wholesale|supplier|vendor|total|list$|book|type|source|includes|code|level|increase|change|date|forprice)).*price|^(retail|sell)$/,
		/^(charge|fee|bid)s?$/,
		/^((unit|item)cost|costper(unit|item)|costeach)$/,
		/^amount$/,
		/^costs?$/,
	],
	kind: [/^kind$/, /^(item|product)?type$/, /^(category|group)$/],
	unit: [/^(units?|unitofmeasure(ment)?|unittype|uom|um|per)$/],
	aliases: [/^(alias(es)?|othernames|alsocalled|alsoknownas|aka|synonyms|keywords)$/],
};

const isWords = (cell: string): boolean => /\p{L}/u.test(cell) && !isAmount(cell);

export const PRICE_LIST: ListShape = {
	headers: HEADERS,
	isEntry: (cells) => cells.some(isAmount) && cells.some(isWords),
	title: /\b(price ?(list|book|sheet)|prices|pricing|rates|rate (card|sheet)|updated|effective)\b/i,
};

export interface PriceColumns {
	name: number;
	price: number;
	kind?: number;
	unit?: number;
	aliases?: number;
}

export const PRICE_BOOK_HEADER = ['Name', 'Kind', 'Unit', 'Price', 'Aliases'];
const EXPORTED: PriceColumns = { name: 0, kind: 1, unit: 2, price: 3, aliases: 4 };

const SAMPLE_ROWS = 200;

/** The filled cells of each column, from the first rows that hold an amount. */
const sampleColumns = ({ rows, header }: Table): string[][] => {
	const columns: string[][] = [];
	let sampled = 0;
	for (const { number, cells } of rows) {
		if (number < (header?.number ?? 0) || !cells.some(isAmount)) continue;
		cells.forEach((cell, column) => (columns[column] ??= []).push(cell));
		if (++sampled === SAMPLE_ROWS) break;
	}
	return columns.map((cells) => cells.filter(Boolean));
};

type CellTest = (cell: string) => boolean;

const mostly = (cells: readonly string[] = [], test: CellTest): boolean => cells.filter(test).length * 2 > cells.length;

/** The columns with the most specific price header. A labor or parts price competes with a total beside it. */
const getNamedPriceColumns = ({ labels }: Table): number[] => {
	const columns =
		HEADERS.price.map((pattern) => columnsNamed(labels, [pattern])).find(({ length }) => length > 0) ?? [];
	const mayBeLineTotal = labels[columns[0] ?? -1] === 'amount' && columnsNamed(labels, [/^(qty|quantity)$/]).length > 0;
	if (mayBeLineTotal) return [];
	const isComponent = columns.some((column) => /^(labou?r|material|part)/.test(labels[column] ?? ''));
	return isComponent ? [...columns, ...columnsNamed(labels, [/^total/])] : columns;
};

/** Whether the header reads name, price, name, price. One list's names would be given the other's prices. */
const hasSideBySideLists = ({ labels }: Table): boolean => {
	const nameColumns = columnsNamed(labels, HEADERS.name.slice(0, 2));
	const priceColumns = columnsNamed(labels, HEADERS.price);
	const firstPrice = Math.min(...priceColumns.filter((column) => column > Math.min(...nameColumns)));
	return nameColumns.some((column) => column > firstPrice && column < Math.max(...priceColumns));
};

/** The columns that hold amounts or, among several, those written with a currency sign. */
const amountColumns = (table: Table, samples: string[][]): number[] => {
	const among = unexplained(table, samples);
	const counts = among.map((column) => samples[column]?.filter(isAmount).length ?? 0);
	const full = among.filter((_, index) => (counts[index] ?? 0) * 2 > Math.max(...counts));
	// A stray comma pushes a row's price one cell along. That row is reported by itself.
	const isSpill = (column: number) => table.delimiter.startsWith(',') && full.includes(column - 1);
	const amounts = among.filter(
		(column) => full.includes(column) || (mostly(samples[column], isAmount) && !isSpill(column)),
	);
	const signed = amounts.filter((column) => mostly(samples[column], (cell) => /\p{Sc}/u.test(cell)));
	return signed.length > 0 ? signed : amounts;
};

/** A header over numbers or codes that are not what the user charges. */
const OTHER_NUMBERS =
	/cost|purchas|wholesale|total|balance|qty|quantity|stock|hours|minutes|tax|markup|margin|sku|code|number|zip|phone|id$/;

const unexplained = ({ labels }: Table, samples: string[][]): number[] =>
	[...samples.keys()].filter((column) => !OTHER_NUMBERS.test(labels[column] ?? ''));

/** Whether the header leaves room for a number in this column. */
export const mayHoldNumbers = ({ labels }: Table, column: number): boolean => {
	const { name, kind, unit, aliases } = HEADERS;
	const wordsOnly = [...name, ...kind, ...unit, ...aliases, /^$|note|comment|detail/];
	return !wordsOnly.some((pattern) => pattern.test(labels[column] ?? ''));
};

const findPriceColumn = (table: Table, samples: string[][]): Read<number> => {
	const { header } = table;
	const named = getNamedPriceColumns(table);
	const [column, secondColumn] = named.length > 0 ? named : amountColumns(table, samples);

	if (column === undefined) {
		return refuse(
			'No column of prices was found. Put names in one column and prices in another, headed Name and Price.',
		);
	}
	if (header && /\bcents\b/i.test(cellAt(header, column).replaceAll('_', ' '))) {
		return refuse(`The prices under ${quoted(cellAt(header, column))} are in cents. Write them like 95.00.`);
	}
	if (secondColumn === undefined) return accept(column);
	return refuse(
		header
			? `Both ${quoted(cellAt(header, column))} and ${quoted(cellAt(header, secondColumn))} could be the price. Head only the one you charge “Price”.`
			: 'More than one column could be the price. Add a first row that names the columns, such as Name, Cost, Price.',
	);
};

/** `1`, `PL-100`, `A17`: an "Item" column is often a stock code, with the name under "Description". */
const isCode = (cell: string): boolean => /^[A-Z]{0,4}[-_#]?\d[\w.-]*$/.test(cell) || isAmount(cell);

const isKindWord = (cell: string): boolean => statedKind(cell) !== undefined || isServiceWord(cell);

/** Goes by the header, and by what the cells hold where there is none or it has names of its own. */
export const findPriceColumns = (table: Table): Read<PriceColumns> => {
	if (table.header?.cells.join() === PRICE_BOOK_HEADER.join()) return accept(EXPORTED);
	if (hasSideBySideLists(table)) return refuse('This sheet has two lists side by side. Put one under the other.');

	const samples = sampleColumns(table);
	const price = findPriceColumn(table, samples);
	if (!price.ok) return price;

	const others = [...samples.keys()].filter((column) => column !== price.value);
	const holding = (test: CellTest, among = others) => among.filter((column) => mostly(samples[column], test));
	const named = (role: keyof typeof HEADERS) => columnsNamed(table.labels, HEADERS[role]);
	const isName = (cell: string) => isWords(cell) && !isCode(cell);
	// A category repeats down the list, and a name hardly does.
	const variety = (column: number) => new Set(samples[column]).size;
	const texts = holding((cell) => isName(cell) && !isKindWord(cell) && !isUnitWord(cell), unexplained(table, samples));
	const varied = texts.find((column) => variety(column) > 0.75 * Math.max(...texts.map(variety)));

	const name = holding(isName, named('name'))[0] ?? named('name')[0] ?? varied ?? holding(isWords)[0];
	if (name === undefined) return refuse('No column of names was found. Add one headed Name.');

	const rest = others.filter((column) => column !== name);
	const kind = named('kind')[0] ?? holding(isKindWord, rest)[0];
	const inExportOrder = name === EXPORTED.name && kind === EXPORTED.kind && price.value === EXPORTED.price;
	if (!table.header && inExportOrder) return accept(EXPORTED);

	const unit = named('unit').find((column) => !mostly(samples[column], isAmount)) ?? holding(isUnitWord, rest)[0];
	return accept({ name, price: price.value, kind, unit, aliases: named('aliases')[0] });
};
