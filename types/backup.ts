import type { FileFault, RowState } from './mirror';

/** Room for some 30,000 documents. */
export const BACKUP_MEGABYTES = 100;

export interface Backup {
	madeAt: number;
	/** A document and its parts are always in one batch. */
	batches: RowState[][];
}

export interface BackupContents {
	business: string;
	hasLogo: boolean;
	estimates: number;
	invoices: number;
	payments: number;
	customers: number;
	prices: number;
}

export type BackupFault = FileFault | 'not_a_backup';
