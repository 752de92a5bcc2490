import { and, eq, isNotNull } from 'drizzle-orm/sql';
import { documentFactsSchema, receivedPaymentSchema } from '@/types/document';
import type { StoredRow, StrandedPayment } from '@/types/mirror';
import { withStrandedKept } from '@/utils/mirror/merge';
import { isLive, LIFE_STEP, liveIn, ownersOf, strandedOwners } from '@/utils/mirror/rows';
import { invoicesOf } from '../documents/parts';
import { Refusal, type Tx } from '../transaction';
import { readOwned } from './read';
import { mirrorRows } from './schema';
import { storeRows } from './store';

// A deletion stays, and a payment is never lost. When one device deletes a document while another records a payment
// on it, both hold: the payment is kept aside, with the document as it was, until the user decides.

const strandedOwnersQuery = (tx: Tx) =>
	tx.sql
		.select({ owner: mirrorRows.owner })
		.from(mirrorRows)
		.where(and(isNotNull(mirrorRows.held), eq(mirrorRows.table, 'payments')));

const stepped = (row: StoredRow, step: number): StoredRow => ({ ...row, life: row.life + step, file: null });

const revise = (tx: Tx, rows: StoredRow[], change: (row: StoredRow) => StoredRow): Promise<void> => {
	const changed = rows.map(change);
	return storeRows(tx, rows, withStrandedKept(changed, [changed]));
};

const requireStranded = async (tx: Tx, documentId: string): Promise<StoredRow[]> => {
	const rows = await readOwned(tx, [documentId]);
	if (strandedOwners(rows).size === 0) throw new Refusal('missing');
	return rows;
};

export const readStranded = async (tx: Tx): Promise<StrandedPayment[]> => {
	const rows = await readOwned(tx, strandedOwnersQuery(tx));
	return liveIn('payments', rows).flatMap(({ owner, values }) => {
		const facts = rows.find((row) => row.table === 'documents' && row.id === owner)?.values;
		return facts ? { payment: receivedPaymentSchema.parse(values), document: documentFactsSchema.parse(facts) } : [];
	});
};

/** A deposit whose estimate is gone goes to that estimate's invoice, as it does when one device deletes it. */
export const rehomeDeposits = async (tx: Tx): Promise<void> => {
	const owners = [...ownersOf(await strandedOwnersQuery(tx))];
	const invoices = owners.length > 0 ? await invoicesOf(tx, owners) : null;
	if (!invoices?.size) return;

	const rows = await readOwned(tx, [...owners, ...[...invoices.values()].map(({ id }) => id)]);
	await revise(tx, rows, (row) => {
		const owner = row.table === 'payments' && isLive(row) && invoices.get(row.owner)?.id;
		return owner ? stepped({ ...row, owner, values: { ...row.values, documentId: owner } }, LIFE_STEP.reused) : row;
	});
};

export const bringBackDocument = async (tx: Tx, id: string): Promise<void> =>
	revise(tx, await requireStranded(tx, id), (row) =>
		!isLive(row) && row.values ? stepped(row, LIFE_STEP.revived) : row,
	);

export const discardStranded = async (tx: Tx, { payment }: StrandedPayment): Promise<void> =>
	revise(tx, await requireStranded(tx, payment.documentId), (row) =>
		row.table === 'payments' && row.id === payment.id && isLive(row)
			? stepped({ ...row, since: tx.now, stamps: {}, values: null }, LIFE_STEP.takenBack)
			: row,
	);
