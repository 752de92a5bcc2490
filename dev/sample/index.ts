import { insertRows } from '@/db/bulk';
import { addCustomers } from '@/db/customers';
import { raiseCounter } from '@/db/documents/numbers';
import { computeDerivedColumns } from '@/db/documents/settle';
import { addPriceItems } from '@/db/priceItems';
import { readProfile, saveProfile } from '@/db/profile';
import { documents, lines, payments } from '@/db/schema';
import type { Tx } from '@/db/transaction';
import type { Contact } from '@/types/customer';
import { PAYMENT_METHODS, type DocumentFacts, type LineItem, type ReceivedPayment } from '@/types/document';
import type { PriceItemFields } from '@/types/priceItem';
import type { BusinessProfile } from '@/types/profile';
import { plusDays, startOf } from '@/utils/dates';
import { blankDocument } from '@/utils/documents/defaults';
import { BLANK_LINE, bookPrice, inPrintOrder } from '@/utils/documents/lines';
import { documentNumber, NUMBERING } from '@/utils/documents/numbering';
import { standingOf } from '@/utils/documents/standing';
import { chunksOf } from '@/utils/lists';
import { FINISHES, FIRST_NAMES, FITTINGS, LAST_NAMES, PLUMBING_BOOK, STREETS } from './words';

export interface SampleSize {
	documents: number;
	customers: number;
	prices: number;
	/** In each document. Eight unless given. */
	lines?: number;
}

const SAMPLE_BUSINESS: Partial<BusinessProfile> = {
	name: 'Ridge Plumbing',
	license: '1048821',
	address: '220 Mill Road, Springfield',
	phone: '(217) 555-0142',
	email: 'office@example.com',
	taxRatePct: 8.25,
	taxableKinds: { labor: false, material: true, fee: false },
	terms: 'Payment is due within 14 days. Labor is guaranteed for one year.',
	paymentInstructions: 'Check to Ridge Plumbing, or bank transfer to office@example.com.',
};

const TEN_YEARS = 3650;

const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
	Array.from({ length: count }, (_, index) => make(index));

const pick = <Item>(items: readonly Item[], index: number): Item => items[index % items.length] as Item;

const contactAt = (index: number): Contact => ({
	name: `${pick(FIRST_NAMES, index)} ${pick(LAST_NAMES, index)}`,
	phone: `(${217 + Math.floor(index / 100)}) 555-01${String(index % 100).padStart(2, '0')}`,
	email: `${pick(FIRST_NAMES, index).toLowerCase()}${index}@example.com`,
	address: `${14 + index * 3} ${pick(STREETS, index)}, Springfield`,
});

const priceAt = (index: number): PriceItemFields =>
	PLUMBING_BOOK[index] ?? {
		name: `${pick(FINISHES, index)} ${pick(FITTINGS, index)} ${Math.ceil(index / (FINISHES.length * FITTINGS.length))} in`,
		kind: 'material',
		unit: '',
		unitPriceCents: 300 + ((index * 137) % 9000),
		aliases: [],
	};

/** Adds a plumber's records that reach up to today: the same ones for the same size and day. */
export const fillWithSample = async (tx: Tx, size: SampleSize): Promise<void> => {
	if (!(await readProfile(tx)).name) await saveProfile(tx, SAMPLE_BUSINESS);
	const profile = await readProfile(tx);
	const customerIds = await addCustomers(tx, times(size.customers, contactAt));
	const book = (await addPriceItems(tx, times(size.prices, priceAt))).map((id, index) => ({
		...priceAt(index),
		id,
		updatedAt: tx.now,
	}));
	const daysApart = Math.min(4, TEN_YEARS / size.documents);

	const documentAt = (index: number): { facts: DocumentFacts; items: LineItem[]; received: ReceivedPayment[] } => {
		const fromEnd = size.documents - 1 - index;
		const type = fromEnd % 5 < 3 ? 'invoice' : 'estimate';
		const age = Math.floor(fromEnd * daysApart);
		const date = plusDays(tx.today, -age);
		const facts: DocumentFacts = {
			...blankDocument(type, profile, date),
			...(type === 'estimate' && { estimateStatus: pick(['sent', 'accepted', 'declined', 'draft'] as const, fromEnd) }),
			id: tx.newId(),
			number: documentNumber(profile[NUMBERING[type].prefix], profile[NUMBERING[type].next]++),
			customerId: pick(customerIds, fromEnd),
			customerSnapshot: contactAt(fromEnd % size.customers),
			createdAt: startOf(date).getTime() + index,
			updatedAt: tx.now,
		};
		const items = times(size.lines ?? 8, (sort): LineItem => {
			const item = pick(book, sort < 2 ? sort : 2 + ((index * 31 + sort * 7) % (book.length - 2)));
			const { name: description, kind, unit } = item;
			const line = { ...BLANK_LINE, ...bookPrice(item), description, kind, unit, qty: unit ? 1 + (index % 6) : 1 };
			return { ...line, id: tx.newId(), documentId: facts.id, taxable: profile.taxableKinds[kind], sort };
		});
		const unpaid = type === 'estimate' || age < 10 || (age < 100 && fromEnd % 4 === 1) || fromEnd % 200 === 0;
		const received = times(unpaid ? 0 : 1, () => ({
			id: tx.newId(),
			documentId: facts.id,
			isDeposit: false,
			amountCents: standingOf(facts, items, []).totalCents,
			date: plusDays(date, 9),
			method: pick(PAYMENT_METHODS, index % 4),
			note: '',
			createdAt: facts.createdAt,
		}));
		return { facts, items: inPrintOrder(items), received };
	};

	for (const chunk of chunksOf(times(size.documents, documentAt), 500)) {
		const rows = chunk.map(({ facts, items, received }) => ({
			...facts,
			...computeDerivedColumns(facts, items, received),
		}));
		await insertRows(tx, documents, rows);
		await insertRows(
			tx,
			lines,
			chunk.flatMap(({ items }) => items),
		);
		await insertRows(
			tx,
			payments,
			chunk.flatMap(({ received }) => received),
		);
	}
	for (const type of ['estimate', 'invoice'] as const) {
		await raiseCounter(tx, type, profile[NUMBERING[type].prefix], profile[NUMBERING[type].next] - 1);
	}
};
