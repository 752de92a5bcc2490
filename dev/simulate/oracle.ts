import assert from 'node:assert/strict';
import type { TableKey } from '@/types/mirror';
import type { Snapshot, SnapshotRow } from './snapshot';

/** The field groups to which the edits write unique values. */
const TRACKED_FIELDS: Partial<Record<TableKey, string[][]>> = {
	profile: [['json']],
	customers: [['name']],
	priceItems: [['unitPriceCents']],
	documents: [['notes'], ['discountType', 'discountValue']],
	lines: [['description'], ['unitPriceCents', 'priceSource', 'sourceText', 'flagged']],
	payments: [['amountCents']],
};

/** Returns one string per tracked field group, identifying the row, the group and its values. */
const getFieldVersions = (row: SnapshotRow): string[] =>
	(TRACKED_FIELDS[row.table] ?? []).map(
		(fields) => `${row.table} ${row.id} ${fields.map((field) => `${field}=${row[field]}`).join()}`,
	);

/** What a device shows its user. */
export interface VisibleState {
	rows: Snapshot;
	/** Payments whose document is deleted, which Home offers to restore. */
	orphanedPaymentIds: Set<string>;
}

const getVisibleIds = ({ rows, orphanedPaymentIds }: VisibleState): Set<string> =>
	new Set([...rows.keys(), ...orphanedPaymentIds]);

/** Records the effect of each user action, independently of the merge code, and checks the final state against it. */
export class Oracle {
	private readonly createdRows = new Map<string, SnapshotRow>();
	private readonly deletedIds = new Set<string>();
	private readonly restoredIds = new Set<string>();
	private readonly writtenVersions = new Set<string>();
	private readonly overwrittenVersions = new Set<string>();
	private readonly issuedNumbers = new Set<string>();
	private readonly counterMaximums = new Map<string, number>();

	recordAction(before: VisibleState, after: VisibleState): void {
		const idsBefore = getVisibleIds(before);
		const idsAfter = getVisibleIds(after);
		for (const id of idsBefore) if (!idsAfter.has(id)) this.deletedIds.add(id);
		for (const id of idsAfter) if (!idsBefore.has(id) && this.createdRows.has(id)) this.restoredIds.add(id);
		for (const row of after.rows.values()) this.recordRow(before.rows.get(row.id), row);
	}

	/** Also asserts that the restore removed only rows that a user had deleted. */
	recordRestore(before: VisibleState, after: VisibleState): void {
		const idsAfter = getVisibleIds(after);
		for (const id of getVisibleIds(before))
			assert(idsAfter.has(id) || this.deletedIds.has(id), `A restore deleted row ${id}.`);
		this.recordAction(before, after);
	}

	assertFinalState(state: VisibleState): void {
		const visibleIds = getVisibleIds(state);
		for (const row of this.createdRows.values()) {
			if (this.mustExist(row)) assert(visibleIds.has(row.id), `${row.table} ${row.id} was lost.`);
			if (this.mustNotExist(row)) assert(!visibleIds.has(row.id), `Deleted ${row.table} ${row.id} reappeared.`);
		}
		for (const row of state.rows.values()) this.assertRowValues(row);
	}

	private recordRow(previous: SnapshotRow | undefined, row: SnapshotRow): void {
		if (!this.createdRows.has(row.id)) this.createdRows.set(row.id, row);
		if (row.table === 'documents' && row.number !== previous?.number) this.issuedNumbers.add(`${row.id} ${row.number}`);
		if (row.table === 'counters') {
			this.counterMaximums.set(row.id, Math.max(Number(row.last), this.counterMaximums.get(row.id) ?? 0));
		}
		const oldVersions = previous ? getFieldVersions(previous) : [];
		const newVersions = getFieldVersions(row);
		for (const version of newVersions) if (!oldVersions.includes(version)) this.writtenVersions.add(version);
		for (const version of oldVersions) if (!newVersions.includes(version)) this.overwrittenVersions.add(version);
	}

	/** A payment also survives its document's deletion on a device that had not seen the payment. */
	private mustExist(row: SnapshotRow): boolean {
		if (this.deletedIds.has(row.id)) return false;
		return row.table === 'payments' || !this.deletedIds.has(String(row.documentId));
	}

	/** A payment that is deleted with its document survives if another device moved it concurrently. */
	private mustNotExist(row: SnapshotRow): boolean {
		if (row.table === 'payments' && this.deletedIds.has(String(row.documentId))) return false;
		return this.deletedIds.has(row.id) && !this.restoredIds.has(row.id);
	}

	private assertRowValues(row: SnapshotRow): void {
		if (row.table === 'counters') assert.equal(row.last, this.counterMaximums.get(row.id), `Counter ${row.id} fell.`);
		if (row.table === 'documents') {
			assert(this.issuedNumbers.has(`${row.id} ${row.number}`), `A merge renumbered document ${row.id}.`);
		}
		// Restoring a deleted row can legitimately bring back older values.
		if (this.deletedIds.has(row.id)) return;
		for (const version of getFieldVersions(row)) {
			assert(this.writtenVersions.has(version), `No edit wrote ${version}.`);
			assert(!this.overwrittenVersions.has(version), `An edit that overwrote ${version} was lost.`);
		}
	}
}
