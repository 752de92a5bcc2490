import { z } from 'zod';
import { idSchema } from './basics';
import { savedCustomerSchema } from './customer';
import {
	documentFactsSchema,
	lineItemSchema,
	receivedPaymentSchema,
	reminderSchema,
	signatureSchema,
	type DocumentFacts,
	type DocumentSummary,
	type ReceivedPayment,
} from './document';
import { priceItemSchema } from './priceItem';
import { businessProfileSchema, logoSchema } from './profile';

const profileDetailsSchema = businessProfileSchema
	.extend({ logo: logoSchema.nullable(), regionCurrency: businessProfileSchema.shape.currency })
	.partial();

/** What travels of each table. A change here is a new `FORMAT_VERSION`. Parents come before their parts. */
export const ROW_SCHEMAS = {
	profile: z
		.object({ id: idSchema, json: z.string() })
		.refine(({ id, json }) => profileDetailsSchema.safeParse({ [id]: JSON.parse(json) }).success),
	counters: z.object({ id: idSchema, last: z.number().int().nonnegative() }),
	priceItems: priceItemSchema,
	customers: savedCustomerSchema,
	documents: documentFactsSchema,
	lines: lineItemSchema,
	payments: receivedPaymentSchema,
	reminders: reminderSchema,
	signatures: signatureSchema,
};

export type TableKey = keyof typeof ROW_SCHEMAS;

export const TABLE_KEYS = Object.keys(ROW_SCHEMAS) as TableKey[];

export type RowValues = Record<string, unknown>;

/** All that a device knows of one row. Any two states of a row merge into one, in any order. */
export interface RowState {
	table: TableKey;
	id: string;
	/** The ID of the document that it is a part of, or else its own. */
	owner: string;
	/** Odd while the row exists and even once it is deleted. It only rises, and the higher one wins whole. */
	life: number;
	/** When it was made or deleted: the stamp of every field that `stamps` leaves out. */
	since: number;
	/** When each edited field was last set. A stamp is always above the one before it, whatever the clock says. */
	stamps: Record<string, number>;
	/** A deleted row has them only while a payment is stranded on its document. */
	values: RowValues | null;
}

export interface StoredRow extends RowState {
	/** The iCloud file that holds this state. Null while it waits to be saved. */
	file: number | null;
}

export type FileFault = 'damaged' | 'newer_version';

/** How many files a sync left to try again, by cause. */
export type FilesLeft = Record<FileFault | 'downloading', number>;

/** The result of the latest sync. `folder_changed` means that the folder was erased or the account was switched. */
export type SyncState = 'starting' | 'connected' | 'signed_out' | 'folder_changed' | 'failed';

export type MirrorState = SyncState | 'unsupported' | 'disabled';

export interface Progress {
	done: number;
	of: number;
}

/** Documents that offline devices gave one number, or made from one estimate. Oldest first. */
export interface Clash {
	kind: 'number' | 'conversion';
	documents: DocumentSummary[];
}

/** A payment that one device recorded while another deleted its document. */
export interface StrandedPayment {
	payment: ReceivedPayment;
	document: DocumentFacts;
}

/** What a merge leaves for the user to decide. */
export interface Conflicts {
	clashes: Clash[];
	stranded: StrandedPayment[];
}
