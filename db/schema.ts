import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Contact } from '@/types/customer';
import type {
	DocumentStatus,
	DocumentType,
	EstimateStatus,
	LineItem,
	PaymentMethod,
	PortionType,
} from '@/types/document';
import type { FlagReason } from '@/types/draft';
import type { LineKind } from '@/types/lineKind';

// A document owns its lines, payments, reminders and signatures, and foreign keys hold that. Its links to a customer,
// a price item or an estimate outlive what they name, so they have none. Numbers and estimate links are not unique,
// because two offline devices can issue the same one and both documents must be kept.

const yesNo = () => integer({ mode: 'boolean' }).notNull();

/** One row for each detail that the user has set. A default is never stored, so it never overwrites a real value. */
export const profile = sqliteTable('profile', {
	id: text().primaryKey(),
	json: text().notNull(),
});

/** The highest number issued under each type and prefix. It only rises. */
export const counters = sqliteTable('counters', {
	id: text().primaryKey(),
	last: integer().notNull(),
});

export const priceItems = sqliteTable('price_items', {
	id: text().primaryKey(),
	name: text().notNull(),
	kind: text().$type<LineKind>().notNull(),
	unit: text().notNull(),
	unitPriceCents: integer().notNull(),
	aliases: text({ mode: 'json' }).$type<string[]>().notNull(),
	updatedAt: integer().notNull(),
});

export const customers = sqliteTable('customers', {
	id: text().primaryKey(),
	name: text().notNull(),
	phone: text().notNull(),
	email: text().notNull(),
	address: text().notNull(),
	createdAt: integer().notNull(),
});

export const documents = sqliteTable(
	'documents',
	{
		id: text().primaryKey(),
		type: text().$type<DocumentType>().notNull(),
		number: text().notNull(),
		customerId: text(),
		customerSnapshot: text({ mode: 'json' }).$type<Contact>(),
		estimateStatus: text().$type<EstimateStatus>(),
		voided: yesNo(),
		issueDate: text().notNull(),
		dueDate: text(),
		validUntil: text(),
		currency: text().notNull(),
		discountType: text().$type<PortionType>().notNull(),
		discountValue: real().notNull(),
		depositType: text().$type<PortionType>().notNull(),
		depositValue: real().notNull(),
		taxRatePct: real().notNull(),
		terms: text().notNull(),
		notes: text().notNull(),
		jobAddress: text().notNull(),
		hideRates: yesNo(),
		sourceEstimateId: text(),
		jobText: text().notNull(),
		aiDrafted: yesNo(),
		needsReview: yesNo(),
		createdAt: integer().notNull(),
		updatedAt: integer().notNull(),

		// Only `settleDocuments` writes the rest.
		status: text().$type<DocumentStatus>().notNull().default('draft'),
		paidDate: text(),
		subtotalCents: integer().notNull().default(0),
		discountCents: integer().notNull().default(0),
		taxableCents: integer().notNull().default(0),
		taxCents: integer().notNull().default(0),
		totalCents: integer().notNull().default(0),
		balanceCents: integer().notNull().default(0),
		flaggedCount: integer().notNull().default(0),
		searchText: text().notNull().default(''),
	},
	(t) => [
		// A search, and the sums of what is owed, are answered from these two without reading the table.
		index('documents_by_type').on(t.type, t.issueDate, t.createdAt, t.id, t.searchText),
		index('documents_by_status').on(t.status, t.issueDate, t.createdAt, t.id, t.dueDate, t.currency, t.balanceCents),
		index('documents_by_customer').on(t.customerId, t.issueDate, t.createdAt, t.id),
		index('documents_by_number').on(t.number, t.type),
		index('documents_by_estimate').on(t.sourceEstimateId),
	],
);

const owner = () =>
	text()
		.notNull()
		.references(() => documents.id, { onDelete: 'cascade' });

export const lines = sqliteTable(
	'lines',
	{
		id: text().primaryKey(),
		documentId: owner(),
		kind: text().$type<LineKind>().notNull(),
		description: text().notNull(),
		qty: real().notNull(),
		unit: text().notNull(),
		unitPriceCents: integer(),
		priceSource: text().$type<LineItem['priceSource']>().notNull(),
		priceItemId: text(),
		sourceText: text().notNull(),
		flagged: yesNo(),
		flagReason: text().$type<FlagReason>(),
		priceChoicesCents: text({ mode: 'json' }).$type<number[]>().notNull(),
		taxable: yesNo(),
		sort: integer().notNull(),
	},
	(t) => [index('lines_by_document').on(t.documentId)],
);

export const payments = sqliteTable(
	'payments',
	{
		id: text().primaryKey(),
		documentId: owner(),
		isDeposit: yesNo(),
		amountCents: integer().notNull(),
		date: text().notNull(),
		method: text().$type<PaymentMethod>(),
		note: text().notNull(),
		createdAt: integer().notNull(),
	},
	(t) => [index('payments_by_document').on(t.documentId), index('payments_by_date').on(t.date)],
);

export const reminders = sqliteTable(
	'reminders',
	{
		id: text().primaryKey(),
		documentId: owner(),
		text: text().notNull(),
		aiWritten: yesNo(),
		sharedAt: integer().notNull(),
	},
	(t) => [index('reminders_by_document').on(t.documentId)],
);

export const signatures = sqliteTable(
	'signatures',
	{
		id: text().primaryKey(),
		documentId: owner(),
		name: text().notNull(),
		date: text().notNull(),
		path: text().notNull(),
		fingerprint: text().notNull(),
		createdAt: integer().notNull(),
	},
	(t) => [index('signatures_by_document').on(t.documentId)],
);
