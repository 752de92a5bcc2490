import { z } from 'zod';
import { lineKindSchema } from './lineKind';

/** Set above real use. The app keeps inside them and the backend refuses what does not. */
export const API_LIMITS = {
	textChars: 12_000,
	bookItems: 500,
	nameChars: 300,
	aliasesPerItem: 30,
	draftLines: 200,
	audioBytes: 8 * 1024 * 1024,
};

/** Prices on the wire are in whole currency units, not cents. */
const bookItemSchema = z.object({
	name: z.string().min(1).max(API_LIMITS.nameChars),
	kind: lineKindSchema,
	unit: z.string().max(API_LIMITS.nameChars),
	price: z.number().nonnegative(),
	aliases: z.array(z.string().max(API_LIMITS.nameChars)).max(API_LIMITS.aliasesPerItem),
});
export type BookItem = z.infer<typeof bookItemSchema>;

export const draftRequestSchema = z.object({
	redactedText: z.string().trim().min(1).max(API_LIMITS.textChars),
	priceBook: z.array(bookItemSchema).max(API_LIMITS.bookItems),
});
export type DraftRequest = z.infer<typeof draftRequestSchema>;

export const wireLineSchema = z.object({
	kind: lineKindSchema,
	description: z.string(),
	qty: z.number(),
	unit: z.string(),
	unitPrice: z.number().nullable(),
	priceSource: z.enum(['book', 'spoken', 'none']),
	/** The words of the job that the line came from. */
	quote: z.string().nullish(),
	/** The name of the price book item. */
	item: z.string().nullish(),
});
export type WireLine = z.infer<typeof wireLineSchema>;

/** `resetsAt` is null on Free, whose drafts never come back. */
const draftUsageSchema = z.object({
	used: z.number().int(),
	limit: z.number().int(),
	resetsAt: z.iso.datetime().nullable(),
});
export type DraftUsage = z.infer<typeof draftUsageSchema>;

export const draftResponseSchema = z.object({
	lines: z.array(wireLineSchema).max(API_LIMITS.draftLines),
	usage: draftUsageSchema,
});
export type DraftResponse = z.infer<typeof draftResponseSchema>;

/** The answer of both `/transcribe` and `/reminder`. */
export const textResponseSchema = z.object({ text: z.string() });
export type TextResponse = z.infer<typeof textResponseSchema>;

/** A written reminder greets this placeholder, and the phone puts the name back. */
export const REMINDER_NAME_PLACEHOLDER = '[CUSTOMER]';

/** The amount and the date come ready to print, and a reminder repeats them and the number to the letter. */
export const reminderRequestSchema = z.object({
	number: z.string().min(1).max(60),
	amountDue: z.string().min(1).max(60),
	dueDate: z.string().min(1).max(60),
	/** Negative before the due date. */
	daysOverdue: z.number().int(),
	remindersSent: z.number().int().nonnegative(),
});
export type ReminderRequest = z.infer<typeof reminderRequestSchema>;

export const entitlementResponseSchema = z.object({
	tier: z.enum(['free', 'pro']),
	expiresAt: z.iso.datetime().nullable(),
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;
export type Tier = EntitlementResponse['tier'];

export const healthResponseSchema = z.object({
	/** Who receives job text, named as the consent sheet shows it. */
	textRecipient: z.string(),
	/** Who receives recordings. */
	audioRecipient: z.string().nullable(),
	speechAvailable: z.boolean(),
});
export type HealthResponse = z.infer<typeof healthResponseSchema>;

/** The error code of spent drafts, which opens the paywall. Other refusals have other codes. */
export const QUOTA_SPENT = 'quota_spent';

export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** The subscriptions, under the same IDs in both stores. */
export const PRO_PRODUCT_IDS = { month: 'sayso_pro_monthly', year: 'sayso_pro_yearly' } as const;
