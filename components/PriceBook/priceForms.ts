import { z } from 'zod';
import { LIMITS } from '@/types/limits';
import { lineKindSchema, type LineKind } from '@/types/lineKind';
import type { PriceItemFields } from '@/types/priceItem';
import { moneyRule, required, textRule } from '@/utils/fieldRules';
import type { DecimalSeparator } from '@/utils/money';
import { STARTER_ITEMS } from '@/utils/priceBook';

type TypedPrice = Record<'name' | 'unit' | 'unitPriceCents' | 'aliases', string> & { kind: LineKind };

const aliasesRule = z
	.string()
	.transform((text) => [...new Set(text.split(/[,;\n]/).map((alias) => alias.trim()))].filter(Boolean))
	.refine((aliases) => aliases.length <= LIMITS.aliases, `Use at most ${LIMITS.aliases} aliases.`)
	.refine(
		(aliases) => aliases.every(({ length }) => length <= LIMITS.nameChars),
		`Keep each to ${LIMITS.nameChars} characters.`,
	);

export const priceFormSchema = (separator: DecimalSeparator): z.ZodType<PriceItemFields, TypedPrice> =>
	z.object({
		name: textRule(LIMITS.nameChars).min(1, 'Enter a name.'),
		kind: lineKindSchema,
		unit: textRule(LIMITS.unitChars),
		unitPriceCents: required(moneyRule(separator), 'Enter a price.'),
		aliases: aliasesRule,
	});

export type TypedStarters = Record<keyof typeof STARTER_ITEMS, string>;

/** Gives an item for each price that was entered. */
export const startersFormSchema = (
	separator: DecimalSeparator,
): z.ZodType<{ items: PriceItemFields[] }, TypedStarters> =>
	z.object({ serviceCall: moneyRule(separator), hourlyRate: moneyRule(separator) }).transform((prices) => ({
		items: (['serviceCall', 'hourlyRate'] as const).flatMap((key) => {
			const unitPriceCents = prices[key];
			return unitPriceCents === null ? [] : { ...STARTER_ITEMS[key], unitPriceCents };
		}),
	}));
