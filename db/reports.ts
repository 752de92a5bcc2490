import { and, between, count, eq, ne, sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { DateRange } from '@/types/basics';
import type { JobDocument, ReceivedPayment } from '@/types/document';
import { AGE_LIMITS, type MonthIncome, type Owed, type OwedByAge } from '@/types/report';
import { documents, payments } from './schema';
import type { Tx } from './transaction';

const { currency, balanceCents, dueDate } = documents;

const total = (amount: SQLiteColumn | SQL): SQL<number> => sql<number>`coalesce(sum(${amount}), 0)`;
const monthOf = (date: SQLiteColumn): SQL<string> => sql<string>`substr(${date}, 1, 7)`;

/** An overpaid invoice never lowers what the others owe. */
const stillOwed = sql`max(${balanceCents}, 0)`;
const isUnpaid = eq(documents.status, 'unpaid');

const invoicedIn = ({ from, to }: DateRange): SQL | undefined =>
	and(eq(documents.type, 'invoice'), between(documents.issueDate, from, to));

/** For one customer, or for all. */
export const readOwed = (tx: Tx, customerId?: string): Promise<Owed[]> =>
	tx.sql
		.select({
			currency,
			outstandingCents: total(stillOwed),
			overdueCents: total(sql`iif(${dueDate} < ${tx.today}, ${stillOwed}, 0)`),
		})
		.from(documents)
		.where(and(isUnpaid, customerId ? eq(documents.customerId, customerId) : undefined))
		.groupBy(currency);

export const readOwedByAge = (tx: Tx): Promise<OwedByAge[]> => {
	const daysLate = sql`julianday(${tx.today}) - julianday(${dueDate})`;
	const limitsPassed = sql.join(
		AGE_LIMITS.map((limit) => sql`(${daysLate} > ${limit})`),
		sql` + `,
	);
	return tx.sql
		.select({ currency, age: sql<number>`${limitsPassed}`.as('age'), cents: total(stillOwed), invoices: count() })
		.from(documents)
		.where(isUnpaid)
		.groupBy(currency, sql`age`);
};

/** Billed goes by an invoice's date and collected by a payment's, so a month may come twice: once for each. */
export const readIncome = async (tx: Tx, range: DateRange): Promise<MonthIncome[]> => {
	const billed = await tx.sql
		.select({
			currency,
			month: monthOf(documents.issueDate),
			billedCents: total(documents.totalCents),
			taxCents: total(documents.taxCents),
		})
		.from(documents)
		.where(and(invoicedIn(range), ne(documents.status, 'void')))
		.groupBy(({ month }) => [currency, month]);
	const collected = await tx.sql
		.select({ currency, month: monthOf(payments.date), collectedCents: total(payments.amountCents) })
		.from(payments)
		.innerJoin(documents, eq(documents.id, payments.documentId))
		.where(between(payments.date, range.from, range.to))
		.groupBy(({ month }) => [currency, month]);
	return [...billed, ...collected].map((row) => ({ billedCents: 0, taxCents: 0, collectedCents: 0, ...row }));
};

export const readInvoicesIn = (tx: Tx, range: DateRange): Promise<JobDocument[]> =>
	tx.sql.select().from(documents).where(invoicedIn(range)).orderBy(documents.issueDate, documents.createdAt);

interface PaymentRow {
	payment: ReceivedPayment;
	document: Pick<JobDocument, 'number' | 'customerSnapshot' | 'currency'>;
}

export const readPaymentsIn = (tx: Tx, { from, to }: DateRange): Promise<PaymentRow[]> =>
	tx.sql
		.select({
			payment: payments,
			document: { number: documents.number, customerSnapshot: documents.customerSnapshot, currency },
		})
		.from(payments)
		.innerJoin(documents, eq(documents.id, payments.documentId))
		.where(between(payments.date, from, to))
		.orderBy(payments.date, payments.createdAt);
