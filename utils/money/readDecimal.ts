export type DecimalSeparator = '.' | ',';

/** Named one by one, since any three letters would make a number of `2 HRS` and `PVC 40`. */
const CURRENCY_WORDS = 'USD|CAD|AUD|NZD|EUR|GBP|CHF|SEK|NOK|DKK|PLN|CZK|MXN|BRL|ZAR|INR|SGD|HKD|PHP|AED|kr|zł|Kč';

/** Not the cent sign: `50¢` is not 50.00. */
const CURRENCY_SIGN = String.raw`(?:US|CA?|AU?|NZ|MX|HK|S|R)?(?![¢￠])\p{Sc}(?:\s?(?:US|CA)\b)?`;

const MARK = `(?:${CURRENCY_SIGN}|${CURRENCY_WORDS}|%)?`;
const SIGNED_NUMBER = new RegExp(String.raw`^(-?)${MARK}\s*(-?)([\d.,](?:[\d.,'\s]*[\d.,])?)\s*${MARK}$`, 'iu');

/** Plain digits, or groups of three (of two in India, before the last) with one kind of separator. */
const WHOLE_PART = /^(?:\d*|[1-9]\d{0,2}([.,'\s])(?:\d{2,3}\1)*\d{3})$/;

/** A lone separator before three digits, as in `1,250`, is all that reads two ways. */
const TWO_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Most cells of a long price list, which need none of the work below. */
const BARE_NUMBER = /^\d{1,15}(\.\d\d?)?$/;

const decimalPointOf = (digits: string, local: DecimalSeparator): number => {
	const last = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
	const separator = digits.charAt(last);
	const groups = digits.indexOf(separator) < last || (TWO_WAY.test(digits) && separator !== local);
	return last < 0 || groups ? digits.length : last;
};

/**
 * Reads a number as people type or paste it: `105.5`, `12,99`, `$1,250.50`, `1.250,50 €`, `8.25%`.
 * `local` settles only what reads two ways. Null when the text is not one number.
 */
export const readDecimal = (text: string, local: DecimalSeparator): number | null => {
	if (BARE_NUMBER.test(text)) return Number(text);

	const plain = text.trim().replace(/[−–]/, '-').replaceAll('’', "'");
	const [, signBefore, signAfter, digits = ''] = SIGNED_NUMBER.exec(plain) ?? [];
	const point = decimalPointOf(digits, local);
	const whole = digits.slice(0, point);
	const fraction = digits.slice(point + 1);
	if (!/\d/.test(digits) || !WHOLE_PART.test(whole) || /\D/.test(fraction)) return null;

	const value = Number(`0${whole.replace(/\D/g, '')}.${fraction}0`);
	if (!Number.isFinite(value) || (signBefore && signAfter)) return null;
	return signBefore || signAfter ? 0 - value : value;
};
