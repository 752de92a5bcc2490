import { z } from 'zod';
import { calendarDateSchema, centsSchema, idSchema, instantSchema, type CalendarDate } from './basics';
import { contactSchema } from './customer';
import { flagReasonSchema } from './draft';
import { lineKindSchema } from './lineKind';
import { businessProfileSchema } from './profile';

const documentTypeSchema = z.enum(['estimate', 'invoice']);
export type DocumentType = z.infer<typeof documentTypeSchema>;

const estimateStatusSchema = z.enum(['draft', 'sent', 'accepted', 'declined']);
export type EstimateStatus = z.infer<typeof estimateStatusSchema>;
export type DocumentStatus = EstimateStatus | 'unpaid' | 'paid' | 'void';

/** How to read the value of a discount or a deposit: as a percent, or as cents. */
const portionTypeSchema = z.enum(['none', 'pct', 'amount']);
export type PortionType = z.infer<typeof portionTypeSchema>;

/** The part of a document that someone entered. */
export const documentFactsSchema = z.object({
	id: idSchema,
	type: documentTypeSchema,
	number: z.string(),
	/** May name a customer who has since been deleted. */
	customerId: idSchema.nullable(),
	customerSnapshot: contactSchema.nullable(),
	/** Null on an invoice. */
	estimateStatus: estimateStatusSchema.nullable(),
	voided: z.boolean(),
	issueDate: calendarDateSchema,
	dueDate: calendarDateSchema.nullable(),
	validUntil: calendarDateSchema.nullable(),
	currency: businessProfileSchema.shape.currency,
	discountType: portionTypeSchema,
	discountValue: z.number(),
	depositType: portionTypeSchema,
	depositValue: z.number(),
	taxRatePct: z.number(),
	terms: z.string(),
	notes: z.string(),
	jobAddress: z.string(),
	hideRates: z.boolean(),
	/** May name an estimate that has since been deleted. */
	sourceEstimateId: idSchema.nullable(),
	jobText: z.string(),
	aiDrafted: z.boolean(),
	/** Drafted lines are waiting for the user's approval. */
	needsReview: z.boolean(),
	createdAt: instantSchema,
	updatedAt: instantSchema,
});
export type DocumentFacts = z.infer<typeof documentFactsSchema>;

/** The part that is worked out from the facts, the lines and the payments, and stored for lists and reports. */
export interface DocumentStanding {
	status: DocumentStatus;
	paidDate: CalendarDate | null;
	subtotalCents: number;
	discountCents: number;
	taxableCents: number;
	taxCents: number;
	totalCents: number;
	/** The total less the payments. Below zero when overpaid. */
	balanceCents: number;
	flaggedCount: number;
}

export type JobDocument = DocumentFacts & DocumentStanding;

export const lineItemSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	kind: lineKindSchema,
	description: z.string(),
	qty: z.number(),
	unit: z.string(),
	/** Below zero on a credit. */
	unitPriceCents: centsSchema.nullable(),
	priceSource: z.enum(['book', 'spoken', 'manual', 'none']),
	/** May name an item that has since been deleted. */
	priceItemId: idSchema.nullable(),
	/** Where the price came from: the book item's name, or the user's own words. */
	sourceText: z.string(),
	flagged: z.boolean(),
	flagReason: flagReasonSchema.nullable(),
	priceChoicesCents: z.array(centsSchema),
	taxable: z.boolean(),
	sort: z.number().int(),
});
export type LineItem = z.infer<typeof lineItemSchema>;
export type LineFields = Omit<LineItem, 'id' | 'documentId' | 'sort'>;

export const PAYMENT_METHODS = ['cash', 'check', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const receivedPaymentSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	/** A deposit is kept on the estimate and counted on its invoice. */
	isDeposit: z.boolean(),
	amountCents: centsSchema,
	date: calendarDateSchema,
	method: z.enum(PAYMENT_METHODS).nullable(),
	note: z.string(),
	createdAt: instantSchema,
});
export type ReceivedPayment = z.infer<typeof receivedPaymentSchema>;
export type PaymentFields = Pick<ReceivedPayment, 'amountCents' | 'date' | 'method' | 'note'>;

export const reminderSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	text: z.string(),
	aiWritten: z.boolean(),
	sharedAt: instantSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

/** The box that a signature's path is drawn in. */
export const SIGNATURE_BOX = { width: 600, height: 300 };

export const signatureSchema = z.object({
	id: idSchema,
	documentId: idSchema,
	name: z.string(),
	date: calendarDateSchema,
	/** SVG path data. */
	path: z.string(),
	/** The fingerprint of the content that was signed. */
	fingerprint: z.string(),
	createdAt: instantSchema,
});
export type Signature = z.infer<typeof signatureSchema>;

export type DocumentLink = Pick<JobDocument, 'id' | 'number'>;

/** A document with all that the editor, the rules and the PDF need. */
export interface FullDocument extends JobDocument {
	/** By kind, then in the user's order. */
	lines: LineItem[];
	/** Oldest first. An invoice's include its estimate's deposit. */
	payments: ReceivedPayment[];
	/** Newest first. */
	reminders: Reminder[];
	/** Only while it is accepted and holds the content that was signed. */
	signature: Signature | null;
	/** The invoice made from this estimate, unless that is void. */
	invoice: DocumentLink | null;
	/** The estimate that this invoice was made from. */
	estimate: DocumentLink | null;
}

export const INVOICE_FILTERS = ['all', 'unpaid', 'overdue', 'paid'] as const;
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];

/** Which documents a list holds. The filter applies to invoices only. */
export type DocumentListing = { type: DocumentType; filter: InvoiceFilter; search: string } | { customerId: string };

/** What a list shows of a document. */
export type DocumentSummary = Pick<
	JobDocument,
	| 'id'
	| 'type'
	| 'number'
	| 'customerSnapshot'
	| 'status'
	| 'issueDate'
	| 'dueDate'
	| 'paidDate'
	| 'currency'
	| 'totalCents'
	| 'balanceCents'
	| 'flaggedCount'
	| 'createdAt'
>;
