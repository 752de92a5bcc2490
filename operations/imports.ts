import { readCustomers } from '@/db/customers';
import { importRows } from '@/db/imports';
import { readPriceItems } from '@/db/priceItems';
import { customers, priceItems } from '@/db/schema';
import type { Tx } from '@/db/transaction';
import type { Contact } from '@/types/customer';
import type { PriceItemFields } from '@/types/priceItem';
import {
	planCustomerImport,
	planPriceImport,
	readCustomerList,
	readPriceList,
	type ImportPlan,
	type ImportProblem,
} from '@/utils/csv';
import type { DecimalSeparator } from '@/utils/money';
import { applyChange } from './change';
import type { Runtime } from './runtime';

export type ImportKind = 'prices' | 'customers';

type Plan = ImportPlan<PriceItemFields | Contact>;

interface ReadList {
	problems: ImportProblem[];
	planFor(tx: Tx): Promise<Plan>;
}

const READERS: Record<ImportKind, (text: string, separator: DecimalSeparator) => ReadList> = {
	prices: (text, separator) => {
		const { items, problems } = readPriceList(text, separator);
		return { problems, planFor: async (tx) => planPriceImport(items, await readPriceItems(tx)) };
	},
	customers: (text) => {
		const { items, problems } = readCustomerList(text);
		return { problems, planFor: async (tx) => planCustomerImport(items, await readCustomers(tx)) };
	},
};

export interface ImportPreview extends Plan {
	problems: ImportProblem[];
	/** All or nothing. True once it is saved. */
	apply(onProgress: (share: number) => void): Promise<boolean>;
}

export const previewImport = async (runtime: Runtime, kind: ImportKind, text: string): Promise<ImportPreview> => {
	const { problems, planFor } = READERS[kind](text, runtime.services.device.region.decimalSeparator);
	return {
		...(await runtime.db.read(planFor)),
		problems,
		apply: async (onProgress) => {
			// Planned again, since the list may have changed while the preview was open.
			const outcome = await applyChange(runtime, async (tx) => {
				const { add, update } = await planFor(tx);
				await importRows(tx, kind === 'prices' ? priceItems : customers, [...add, ...update], onProgress);
			});
			return outcome.ok;
		},
	};
};
