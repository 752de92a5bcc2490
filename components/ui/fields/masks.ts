import type { MaskArray } from 'react-native-mask-input';

const anyOf = (allowed: RegExp, text: string): MaskArray => text.split('').map(() => allowed);

const digitsIn = (pattern: string): MaskArray => [...pattern].map((mark) => (mark === '0' ? /\d/ : mark));

/** Follows the digits and separators as typed. It drops only a pasted currency sign, since the field shows its own. */
export const moneyMask = (text = ''): MaskArray =>
	anyOf(/^[-\s]*\p{Sc}|\d\s*\p{Sc}$/u.test(text) ? /\P{Sc}/u : /./, text);

/** Shapes a North American number. One with a country code, an extension or a word stays as typed. */
export const northAmericanPhoneMask = (text = ''): MaskArray => {
	const digits = text.replace(/[\s().-]/g, '');
	if (!/^[2-9]\d{0,9}$/.test(digits) || (digits.length === 10 && text.endsWith(' '))) return anyOf(/./, text);
	return digitsIn(digits.length > 7 ? '(000) 000-0000' : '000-0000');
};
