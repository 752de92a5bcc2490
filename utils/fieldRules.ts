import { z } from 'zod';
import { LIMITS } from '@/types/limits';
import { readDecimal, toCents, toThreeDecimals, toUnits, type DecimalSeparator } from './money';

/** Turns what was typed into its value, or into the message beside the field. */
type Rule<Value> = z.ZodType<Value, string>;

export const textRule = (max: number): z.ZodString => z.string().trim().max(max, `Use at most ${max} characters.`);

export const emailRule: Rule<string> = textRule(LIMITS.nameChars).regex(
	/^([^\s@]+@[^\s@]+\.[^\s@.]+)?$/,
	'Enter an address like name@example.com.',
);

export const phoneRule: Rule<string> = textRule(LIMITS.nameChars).refine(
	(text) => text === '' || text.replace(/\D/g, '').length >= 5,
	'Enter the whole phone number.',
);

/** A web address, with `https://` added when it was left off. */
export const linkRule: Rule<string> = textRule(LIMITS.addressChars)
	.regex(/^((https?:\/\/)?[^\s/:@]+\.[^\s/:@.]+(:\d+)?([/?#]\S*)?)?$/i, 'Enter a web address like paypal.me/yourname.')
	.transform((link) => (link === '' || /^https?:/i.test(link) ? link : `https://${link}`));

/** `read` gives the value, or a message as text. A blank field is null. */
const numberRule = (
	separator: DecimalSeparator,
	example: string,
	read: (value: number) => number | string,
): Rule<number | null> =>
	z.string().transform((text, context) => {
		if (text.trim() === '') return null;
		const typed = readDecimal(text, separator);
		const value = typed === null ? `Enter a number like ${example.replace('.', separator)}.` : read(typed);
		if (typeof value === 'number') return value;
		context.addIssue(value);
		return z.NEVER;
	});

export const required = (rule: Rule<number | null>, message: string): Rule<number> => rule.pipe(z.number(message));

/** Gives cents. Only a credit may be below zero. */
export const moneyRule = (separator: DecimalSeparator, { signed = false } = {}): Rule<number | null> =>
	numberRule(separator, '105.50', (value) => {
		if (Math.abs(value) > toUnits(LIMITS.priceCents)) return 'Enter an amount under ten million.';
		if (value < 0 && !signed) return 'Enter zero or more.';
		return toUnits(toCents(value)) === value ? toCents(value) : 'Use at most two decimals.';
	});

export const percentRule = (separator: DecimalSeparator): Rule<number> =>
	numberRule(separator, '8.25', (value) =>
		value >= 0 && value <= 100 ? toThreeDecimals(value) : 'Enter a percent from 0 to 100.',
	).transform((value) => value ?? 0);

export const quantityRule = (separator: DecimalSeparator): Rule<number> =>
	required(
		numberRule(separator, '1.5', (value) => {
			if (value > LIMITS.qty) return 'Enter a quantity up to a million.';
			return toThreeDecimals(value) > 0 ? toThreeDecimals(value) : 'Enter a quantity above zero.';
		}),
		'Enter a quantity.',
	);

export const wholeRule = (separator: DecimalSeparator, min: number, max: number): Rule<number | null> =>
	numberRule(separator, '30', (value) =>
		Number.isInteger(value) && value >= min && value <= max ? value : `Enter a whole number from ${min} to ${max}.`,
	);
