import { LIMITS } from '@/types/limits';
import type { PriceItemFields } from '@/types/priceItem';
import type { DecimalSeparator } from '@/utils/money';
import { splitList } from './cellText';
import { guessKind, isServiceWord, statedKind } from './kinds';
import { currencySigns, isAmount, priceReader, splitPriceCell } from './priceCell';
import { findPriceColumns, mayHoldNumbers, PRICE_LIST, type PriceColumns } from './priceColumns';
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
import { cellAt, filledCells, type Row } from './rows';
import { misfit, readTable, type Table } from './table';

export interface ListedPrice extends PriceItemFields {
	/** The list gave no kind, so a saved item keeps its own. */
	kindGuessed?: true;
}

/** With no quotes around it, `$1,250.00` falls into two cells, and would be read as 1.00. */
const splitPrice = (row: Row, column: number, table: Table): string | false => {
	const next = cellAt(row, column + 1);
	if (table.delimiter !== ',' || !/^\d{1,3}(?!\d)/.test(next)) return false;

	const belongsThere = row.cells.length <= table.labels.length && mayHoldNumbers(table, column + 1);
	const whole = `${cellAt(row, column)},${next}`;
	return (
		!belongsThere &&
		isAmount(whole) &&
		`${quoted(whole)} could be one price or two cells. Put quotation marks around the price.`
	);
};

const readItem = (row: Row, columns: PriceColumns, unitPriceCents: number, section: string): Read<ListedPrice> => {
	const name = oneLine(cellAt(row, columns.name));
	const unit = oneLine(cellAt(row, columns.unit)) || splitPriceCell(cellAt(row, columns.price)).unit;
	const aliases = splitList(cellAt(row, columns.aliases));
	const kindCell = cellAt(row, columns.kind);
	const fault =
		(!kindCell && /^(sub|grand )?totals?:?$/i.test(name) && `${quoted(name)} is a sum, not an item.`) ||
		tooLong('name', name, LIMITS.nameChars) ||
		tooLong('unit', unit, LIMITS.unitChars) ||
		aliases.map((alias) => tooLong('alias', alias, LIMITS.nameChars)).find(Boolean) ||
		(aliases.length > LIMITS.aliases && `${quoted(name)} has more than ${LIMITS.aliases} aliases.`);
	if (fault) return refuse(fault);

	const stated = statedKind(kindCell);
	const kind = stated ?? statedKind(section) ?? guessKind(name, unit, isServiceWord(kindCell || section));
	const item = { name, kind, unit, unitPriceCents, aliases };
	return accept(stated ? item : { ...item, kindGuessed: true });
};

const NO_PRICES = 'There are no prices in this list.';

/** Reads a CSV file or pasted cells. `separator` is the phone's, and counts only where the list gives no clue. */
export const readPriceList = (text: string, separator?: DecimalSeparator): ImportReading<ListedPrice> => {
	const read = readTable(text, PRICE_LIST);
	if (!read.ok) return refuseFile(read.reason);
	const table = read.value;
	const found = table.rows.length > 0 ? findPriceColumns(table) : refuse(NO_PRICES);
	if (!found.ok) return refuseFile(found.reason);
	const columns = found.value;

	const priceCells = table.rows.map((row) => cellAt(row, columns.price));
	const signs = currencySigns(priceCells);
	if (signs.length > 1) {
		return refuseFile(`The prices mix currencies (${signs.join(', ')}). Put them all in the one you bill in.`);
	}

	const readPrice = priceReader(priceCells, { delimiter: table.delimiter, phone: separator });
	let section = '';

	const readRow = (row: Row): Read<ListedPrice> | null => {
		const [first = '', second] = filledCells(row);
		if (!second) section = first;
		if (!second && (statedKind(first) || isServiceWord(first))) return null;

		const name = cellAt(row, columns.name);
		const priceCell = cellAt(row, columns.price);
		const fault =
			splitPrice(row, columns.price, table) ||
			misfit(row, table) ||
			(!priceCell && `${quoted(name || first)} has no price.`) ||
			(!name && `The price ${quoted(priceCell)} has no name.`);
		if (fault) return refuse(fault);

		const price = readPrice(priceCell);
		return price.ok ? readItem(row, columns, price.value, section) : refuse(`${quoted(name)}: ${price.reason}`);
	};
	return readRows(table.rows, readRow, NO_PRICES);
};
