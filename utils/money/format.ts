import type { DecimalSeparator } from './readDecimal';
import { toUnits } from './units';

const formatters = new Map<string, Intl.NumberFormat>();

/** Building a formatter costs far more than using one. */
const formatterFor = (locale: string, currency?: string): Intl.NumberFormat => {
	const key = `${locale} ${currency}`;
	const formatter =
		formatters.get(key) ??
		new Intl.NumberFormat(
			locale,
			currency
				? { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 }
				: { maximumFractionDigits: 3 },
		);
	formatters.set(key, formatter);
	return formatter;
};

export const moneyText = (cents: number, currency: string, locale: string): string =>
	(cents < 0 ? '−' : '') + formatterFor(locale, currency).format(toUnits(Math.abs(cents)));

/** A quantity, a rate or a count. */
export const numberText = (value: number, locale: string): string => formatterFor(locale).format(value);

/** A number as a field holds it: ungrouped, so that `readDecimal` gives it back. */
export const fieldText = (value: number, separator: DecimalSeparator, decimals?: number): string =>
	(decimals === undefined ? String(value) : value.toFixed(decimals)).replace('.', separator);
