import { z } from 'zod';
import { centsSchema, idSchema, instantSchema } from './basics';
import { lineKindSchema } from './lineKind';

export const priceItemSchema = z.object({
	id: idSchema,
	name: z.string(),
	kind: lineKindSchema,
	unit: z.string(),
	unitPriceCents: centsSchema,
	aliases: z.array(z.string()),
	updatedAt: instantSchema,
});
export type PriceItem = z.infer<typeof priceItemSchema>;
export type PriceItemFields = Omit<PriceItem, 'id' | 'updatedAt'>;
