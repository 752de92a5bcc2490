import { unparse } from 'papaparse';
import type { Contact } from '@/types/customer';
import type { JobDocument, ReceivedPayment } from '@/types/document';
import type { PriceItemFields } from '@/types/priceItem';
import { KIND_LABELS, PAYMENT_METHOD_LABELS } from '@/utils/documents/labels';
import { toUnits } from '@/utils/money';
import { guardFormula, joinList } from './cellText';
import { CUSTOMERS_HEADER } from './contactColumns';
import { PRICE_BOOK_HEADER } from './priceColumns';

/** Every string is guarded as text. A number has to be marked as one, so that its minus is left alone. */
type Cell = string | { digits: string } | null | undefined;

const amount = (cents: number): Cell => ({ digits: toUnits(cents).toFixed(2) });

const written = (cell: Cell): string => (typeof cell === 'string' ? guardFormula(cell) : (cell?.digits ?? ''));

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

const csvOf = (header: string[], rows: Cell[][]): string => {
	// Some spreadsheets also split at semicolons and tabs.
	const quotes = (text: string) => /[;\t]/.test(text);
	return `${BYTE_ORDER_MARK}${unparse([header, ...rows.map((cells) => cells.map(written))], { quotes })}\r\n`;
};

export const priceBookCsv = (items: readonly PriceItemFields[]): string =>
	csvOf(
		PRICE_BOOK_HEADER,
		items.map(({ name, kind, unit, unitPriceCents, aliases }) => [
			name,
			KIND_LABELS[kind],
			unit,
			amount(unitPriceCents),
			joinList(aliases),
		]),
	);

export const customersCsv = (customers: readonly Contact[]): string =>
	csvOf(
		CUSTOMERS_HEADER,
		customers.map(({ name, phone, email, address }) => [name, phone, email, address]),
	);

const csvByColumn = <Row>(rows: readonly Row[], columns: Record<string, (row: Row) => Cell>): string =>
	csvOf(
		Object.keys(columns),
		rows.map((row) => Object.values(columns).map((cellOf) => cellOf(row))),
	);

/** A void invoice keeps its row, so that no number is missing, and bills nothing, so that the columns sum right. */
const billed = (invoice: JobDocument, cents: number): Cell => amount(invoice.status === 'void' ? 0 : cents);

export const invoicesCsv = (invoices: readonly JobDocument[]): string =>
	csvByColumn(invoices, {
		Number: (invoice) => invoice.number,
		Customer: (invoice) => invoice.customerSnapshot?.name,
		Status: ({ status }) => status.charAt(0).toUpperCase() + status.slice(1),
		'Issue date': (invoice) => invoice.issueDate,
		'Due date': (invoice) => invoice.dueDate,
		'Paid date': (invoice) => invoice.paidDate,
		Currency: (invoice) => invoice.currency,
		Subtotal: (invoice) => billed(invoice, invoice.subtotalCents),
		Discount: (invoice) => billed(invoice, invoice.discountCents),
		Taxable: (invoice) => billed(invoice, invoice.taxRatePct > 0 ? invoice.taxableCents : 0),
		'Tax rate %': (invoice) => ({ digits: String(invoice.taxRatePct) }),
		Tax: (invoice) => billed(invoice, invoice.taxCents),
		Total: (invoice) => billed(invoice, invoice.totalCents),
		Paid: (invoice) => amount(invoice.totalCents - invoice.balanceCents),
		Balance: (invoice) => billed(invoice, invoice.balanceCents),
	});

interface PaymentRow {
	payment: ReceivedPayment;
	document: Pick<JobDocument, 'number' | 'customerSnapshot' | 'currency'>;
}

export const paymentsCsv = (rows: readonly PaymentRow[]): string =>
	csvByColumn(rows, {
		Date: ({ payment }) => payment.date,
		Document: ({ document }) => document.number,
		Customer: ({ document }) => document.customerSnapshot?.name,
		Type: ({ payment }) => (payment.isDeposit ? 'Deposit' : 'Payment'),
		Method: ({ payment }) => payment.method && PAYMENT_METHOD_LABELS[payment.method],
		Currency: ({ document }) => document.currency,
		Amount: ({ payment }) => amount(payment.amountCents),
		Note: ({ payment }) => payment.note,
	});
