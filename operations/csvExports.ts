import { readInvoicesIn, readPaymentsIn } from '@/db/reports';
import { customersCsv, invoicesCsv, paymentsCsv, priceBookCsv } from '@/utils/csv';
import type { Period } from '@/utils/periods';
import { customersQuery, priceBookQuery } from './queries';
import type { Runtime } from './runtime';

type Export = (runtime: Runtime, period: Period) => Promise<[name: string, csv: string]>;

const EXPORTS = {
	invoices: async ({ db }, period) => [
		`Invoices ${period.title}`,
		invoicesCsv(await db.read((tx) => readInvoicesIn(tx, period))),
	],
	payments: async ({ db }, period) => [
		`Payments ${period.title}`,
		paymentsCsv(await db.read((tx) => readPaymentsIn(tx, period))),
	],
	customers: async ({ db, queries }) => ['Customers', customersCsv((await queries.fetchQuery(customersQuery(db))).all)],
	prices: async ({ db, queries }) => ['Price book', priceBookCsv((await queries.fetchQuery(priceBookQuery(db))).all)],
} satisfies Record<string, Export>;

export type CsvExport = keyof typeof EXPORTS;

export const shareCsv = async (runtime: Runtime, what: CsvExport, period: Period): Promise<void> => {
	const { files, shareSheet } = runtime.services;
	const [name, csv] = await EXPORTS[what](runtime, period);
	await shareSheet.shareFile(await files.saveText(`${name}.csv`, 'text/csv', csv));
};
