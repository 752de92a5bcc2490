import { LIMITS } from '@/types/limits';
import { numberText, readDecimal, toUnits, type DecimalSeparator } from '@/utils/money';
import { accept, quoted, refuse, type Read } from './reading';

const WITH_UNIT = /^(.*\d[^/]*?)(?:\/|\bper |(?=\b(?:each|ea)$)) ?(\p{L}[\p{L}\d². ]*)$/iu;

/** No price is written this long, and a note need not be searched for one. */
const LONGEST_PRICE = 60;

/** The accounting format of Excel and Google Sheets writes zero as `$ -` or `- €`. */
const ACCOUNTING_ZERO_PATTERN = /^(?:\p{Sc}\s*-|-\s*\p{Sc})$/u;

/** Splits the unit off `$95/hr` and `4.50 per foot`, and converts the accounting forms `(50.00)` and `$ -`. */
export const splitPriceCell = (cell: string): { amount: string; unit: string } => {
	if (cell.length > LONGEST_PRICE || cell.includes('%')) return { amount: '', unit: '' };
	const [, amount = cell, unit = ''] = WITH_UNIT.exec(cell) ?? [];
	return { amount: amount.replace(ACCOUNTING_ZERO_PATTERN, '0').replace(/\((.*)\)/, '-$1'), unit };
};

export const isAmount = (cell: string): boolean =>
	/\d/.test(cell) && readDecimal(splitPriceCell(cell).amount, '.') !== null;

export const currencySigns = (column: readonly string[]): string[] => {
	const signs = new Set<string>();
	for (const cell of column) {
		const sign = /\p{Sc}/u.exec(cell)?.[0];
		if (sign && !signs.has(sign) && isAmount(cell)) signs.add(sign);
	}
	return [...signs];
};

/** The decimal separator that a column proves, by a price such as `12,99` or `1,250.00`. */
const provenSeparators = (cells: readonly string[]): DecimalSeparator[] => {
	const proves = (pattern: RegExp) => cells.some((cell) => pattern.test(cell) && isAmount(cell));
	const proofs = { '.': /\.\d\d?(?!\d)|\b0\.\d|,\d{3}[,.]\d/, ',': /,\d\d?(?![\d,])|\b0,\d|\.\d{3}[,.]\d/ };
	return (['.', ','] as const).filter((separator) => proves(proofs[separator]));
};

interface Hints {
	delimiter: string;
	phone: DecimalSeparator | undefined;
}

/**
 * With no proof, `1,250` is only ever read as thousands, and only where every hint agrees: a sign written in front,
 * the phone's own separator, and semicolons between cells, which go with decimal commas.
 */
const hintedSeparator = (amount: string, { delimiter, phone }: Hints): DecimalSeparator | null => {
	const needed = amount.includes(',') ? '.' : ',';
	const hints = /^(US ?)?[$£]/.test(amount) ? ['.'] : [phone, delimiter === ';' && ','].filter(Boolean);
	const enough = hints.length > (delimiter === ';' && needed === ',' ? 1 : 0);
	return enough && hints.every((hint) => hint === needed) ? needed : null;
};

/** A spreadsheet's own arithmetic leaves errors far below this, as in 12.990000000000002. */
const NOISE_CENTS = 1e-4;

const centsOf = (value: number, cell: string): Read<number> => {
	// Exact without decimal arithmetic, since a value that would need rounding is refused.
	const cents = Math.round(value * 100);
	if (value < 0) return refuse(`${quoted(cell)} is below zero. Add a credit on the estimate or invoice instead.`);
	if (cents > LIMITS.priceCents) {
		return refuse(`${quoted(cell)} is above the highest price, ${numberText(toUnits(LIMITS.priceCents), 'en-US')}.`);
	}
	return Math.abs(value * 100 - cents) > NOISE_CENTS
		? refuse(`${quoted(cell)} has a fraction of a cent. Round it to two decimals.`)
		: accept(cents);
};

/** Gives a reader of one column's prices, in cents. The whole column settles what a single cell leaves open. */
export const priceReader = (column: readonly string[], hints: Hints): ((cell: string) => Read<number>) => {
	const [proven, contradicted] = provenSeparators(column);
	return (cell) => {
		const { amount } = splitPriceCell(cell);
		const withPoint = readDecimal(amount, '.');
		if (withPoint === null) return refuse(`${quoted(cell)} isn’t a price. Use one amount, like 95.00.`);

		const withComma = /[.,]\d{3}/.test(amount) ? (readDecimal(amount, ',') ?? withPoint) : withPoint;
		if (withComma === withPoint) return centsOf(withPoint, cell);

		const separator = contradicted ? null : (proven ?? hintedSeparator(amount, hints));
		if (separator) return centsOf(separator === '.' ? withPoint : withComma, cell);
		const [low, high] = [Math.min(withPoint, withComma), Math.max(withPoint, withComma)];
		return refuse(`${quoted(cell)} could mean ${high} or ${low}. Write it with two decimals, like ${high}.00.`);
	};
};
