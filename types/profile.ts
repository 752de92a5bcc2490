import { z } from 'zod';

export const businessProfileSchema = z.object({
	name: z.string(),
	license: z.string(),
	address: z.string(),
	phone: z.string(),
	email: z.string(),
	currency: z.string().regex(/^[A-Z]{3}$/),
	taxRatePct: z.number().min(0).max(100),
	terms: z.string(),
	paymentDays: z.number().int().nonnegative(),
	/** How long a new estimate is valid. With null it has no end. */
	validDays: z.number().int().nonnegative().nullable(),
	numberPrefixEst: z.string(),
	numberPrefixInv: z.string(),
	nextEst: z.number().int().positive(),
	nextInv: z.number().int().positive(),
	taxableKinds: z.object({ labor: z.boolean(), material: z.boolean(), fee: z.boolean() }),
	paymentInstructions: z.string(),
	paymentLink: z.string(),
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

/** The profile without the next numbers, which change with every new document. */
export type ProfileSettings = Omit<BusinessProfile, 'nextEst' | 'nextInv'>;

/** A PNG or JPEG as a `data:` address, which is the one form that iOS prints. */
export const logoSchema = z.string().regex(/^data:image\/(png|jpeg);base64,[\w+/=]+$/);
