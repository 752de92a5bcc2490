import type { QueryClient } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm/table';
import { readCustomers } from '@/db/customers';
import type { Database, Work } from '@/db/database';
import { PAGE_SIZE, readDocumentPage } from '@/db/documents/list';
import { readDocument } from '@/db/documents/read';
import { readPriceItems } from '@/db/priceItems';
import { readLogo, readProfile } from '@/db/profile';
import {
	counters,
	customers,
	documents,
	lines,
	payments,
	priceItems,
	profile,
	reminders,
	signatures,
} from '@/db/schema';
import type { BookItem } from '@/types/api';
import type { CalendarDate } from '@/types/basics';
import type { Customer } from '@/types/customer';
import type { DocumentListing, DocumentSummary, FullDocument } from '@/types/document';
import type { PriceItem } from '@/types/priceItem';
import type { BusinessProfile, ProfileSettings } from '@/types/profile';
import { withWirePrice } from '@/utils/priceBook';
import { directoryOf, type Directory } from '@/utils/search';

export const ENTITLEMENT_KEY = 'entitlement';

/** A cached read of the database, which goes stale when one of its tables is written. */
export interface LiveQuery<Value> {
	queryKey: unknown[];
	queryFn(): Promise<Value>;
	meta: { tables: string[] };
}

export const readsFrom = (tables: Table[]): LiveQuery<unknown>['meta'] => ({ tables: tables.map(getTableName) });

export const liveQuery = <Value>(
	db: Database,
	queryKey: unknown[],
	tables: Table[],
	read: Work<Value>,
): LiveQuery<Value> => ({
	queryKey,
	queryFn: () => db.read(read),
	meta: readsFrom(tables),
});

export const refreshOnChange = (db: Database, queries: QueryClient): void => {
	db.onChange((written) => {
		void queries.invalidateQueries({
			predicate: ({ meta }) => Array.isArray(meta?.tables) && meta.tables.some((table) => written.has(table)),
		});
	});
};

export const profileQuery = (db: Database): LiveQuery<ProfileSettings> =>
	liveQuery(db, ['profile'], [profile], readProfile);

export const createNumberingQuery = (db: Database): LiveQuery<BusinessProfile> =>
	liveQuery(db, ['numbering'], [profile, counters], readProfile);

export const logoQuery = (db: Database): LiveQuery<string | null> => liveQuery(db, ['logo'], [profile], readLogo);

export const documentQuery = (db: Database, id: string): LiveQuery<FullDocument | null> =>
	liveQuery(db, ['document', id], [documents, lines, payments, reminders, signatures], (tx) => readDocument(tx, id));

/** A page's cursor is the last row of the page before it. */
interface DocumentListQuery extends Omit<LiveQuery<unknown>, 'queryFn'> {
	queryFn(context: { pageParam: DocumentSummary | null }): Promise<DocumentSummary[]>;
	initialPageParam: DocumentSummary | null;
	getNextPageParam(page: DocumentSummary[]): DocumentSummary | undefined;
}

export const createDocumentListQuery = (
	db: Database,
	listing: DocumentListing,
	today: CalendarDate,
): DocumentListQuery => ({
	queryKey: ['documents', listing, today],
	queryFn: ({ pageParam }) => db.read((tx) => readDocumentPage(tx, listing, pageParam)),
	initialPageParam: null,
	getNextPageParam: (page) => page[PAGE_SIZE - 1],
	meta: readsFrom([documents]),
});

export const priceBookQuery = (db: Database): LiveQuery<Directory<PriceItem & BookItem>> =>
	liveQuery(db, ['priceBook'], [priceItems], async (tx) =>
		directoryOf((await readPriceItems(tx)).map(withWirePrice), (item) => item.aliases),
	);

export const customersQuery = (db: Database): LiveQuery<Directory<Customer>> =>
	liveQuery(db, ['customers'], [customers], async (tx) =>
		directoryOf(await readCustomers(tx), ({ phone, email, address }) => [
			phone,
			phone.replace(/\D/g, ''),
			email,
			address,
		]),
	);
