import { z } from 'zod';
import { LIMITS } from '@/types/limits';
import { lineKindSchema, type LineKind } from '@/types/lineKind';
import type { EnteredLine } from '@/utils/documents/lines';
import { moneyRule, quantityRule, required, textRule } from '@/utils/fieldRules';
import type { DecimalSeparator } from '@/utils/money';

export interface LineFormInput extends Record<'description' | 'qty' | 'unit' | 'unitPriceCents', string> {
	kind: LineKind;
	/** `null` means the profile's default for the selected kind. */
	taxable: boolean | null;
	updatesBook: boolean;
}

export type LineFormValues = Omit<EnteredLine, 'taxable'> & Pick<LineFormInput, 'taxable' | 'updatesBook'>;

type AmountField = 'qty' | 'unitPriceCents';

/** A credit is typed as a positive amount, because the iOS decimal pad has no minus key. */
export const createAmountSchema = (
	separator: DecimalSeparator,
	isCredit: boolean,
): z.ZodObject<{ [Field in AmountField]: z.ZodType<EnteredLine[Field], string> }> =>
	z.object({
		qty: quantityRule(separator),
		unitPriceCents: isCredit
			? required(moneyRule(separator, { signed: true }), 'Enter an amount.').transform((cents) => 0 - Math.abs(cents))
			: moneyRule(separator, { signed: true }),
	});

export const createLineSchema = (
	separator: DecimalSeparator,
	isCredit: boolean,
): z.ZodType<LineFormValues, LineFormInput> =>
	createAmountSchema(separator, isCredit)
		.extend({
			kind: lineKindSchema,
			description: textRule(LIMITS.longTextChars).min(1, 'Enter a description.'),
			unit: textRule(LIMITS.unitChars),
			taxable: z.boolean().nullable(),
			updatesBook: z.boolean(),
		})
		.refine(({ updatesBook, description }) => !updatesBook || description.length <= LIMITS.nameChars, {
			path: ['description'],
			error: `A price book name holds up to ${LIMITS.nameChars} characters.`,
		})
		.refine(({ updatesBook, unitPriceCents }) => !updatesBook || (unitPriceCents !== null && unitPriceCents >= 0), {
			path: ['unitPriceCents'],
			error: 'Enter a price for your price book.',
		});
