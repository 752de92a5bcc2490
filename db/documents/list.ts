import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm/sql';
import type { CalendarDate } from '@/types/basics';
import type { DocumentListing, DocumentSummary } from '@/types/document';
import { searchWords } from '@/utils/search';
import { documents } from '../schema';
import type { Tx } from '../transaction';

export const PAGE_SIZE = 20;

const { id, type, number, customerSnapshot, status, issueDate, dueDate, paidDate, createdAt } = documents;
const { currency, totalCents, balanceCents, flaggedCount } = documents;

export const SUMMARY_COLUMNS = {
	...{ id, type, number, customerSnapshot, status, issueDate, dueDate, paidDate, createdAt },
	...{ currency, totalCents, balanceCents, flaggedCount },
};

const conditionsOf = (tx: Tx, listing: DocumentListing): SQL[] => {
	if ('customerId' in listing) return [eq(documents.customerId, listing.customerId)];

	const found = searchWords(listing.search).map((word) => sql`instr(${documents.searchText}, ${word}) > 0`);
	if (listing.type === 'estimate' || listing.filter === 'all') return [eq(type, listing.type), ...found];
	if (listing.filter === 'overdue') return [eq(status, 'unpaid'), lt(dueDate, tx.today), ...found];
	return [eq(status, listing.filter), ...found];
};

/** Newest first. A page starts after the last row of the one before, so a deep page costs no more than the first. */
export const readDocumentPage = (
	tx: Tx,
	listing: DocumentListing,
	after: DocumentSummary | null,
): Promise<DocumentSummary[]> => {
	const older =
		after && sql`(${issueDate}, ${createdAt}, ${id}) < (${after.issueDate}, ${after.createdAt}, ${after.id})`;
	return tx.sql
		.select(SUMMARY_COLUMNS)
		.from(documents)
		.where(and(...conditionsOf(tx, listing), older ?? undefined))
		.orderBy(desc(issueDate), desc(createdAt), desc(id))
		.limit(PAGE_SIZE);
};

/** Unpaid invoices that fall due on that day or later, soonest first. */
export const readFallingDue = (tx: Tx, from: CalendarDate, limit: number): Promise<DocumentSummary[]> =>
	tx.sql
		.select(SUMMARY_COLUMNS)
		.from(documents)
		.where(and(eq(status, 'unpaid'), gte(dueDate, from)))
		.orderBy(dueDate, createdAt, id)
		.limit(limit);
