import { and, eq } from 'drizzle-orm/sql';
import type { DocumentType } from '@/types/document';
import type { BusinessProfile } from '@/types/profile';
import { documentNumber, NUMBERING } from '@/utils/documents/numbering';
import { counterId } from '../profile';
import { counters, documents } from '../schema';
import type { Tx } from '../transaction';

const isTaken = async (tx: Tx, type: DocumentType, number: string): Promise<boolean> =>
	(await tx.sql.$count(documents, and(eq(documents.number, number), eq(documents.type, type)))) > 0;

export const raiseCounter = async (tx: Tx, type: DocumentType, prefix: string, last: number): Promise<void> => {
	await tx.sql
		.insert(counters)
		.values({ id: counterId(type, prefix), last })
		.onConflictDoUpdate({ target: counters.id, set: { last } });
};

/** Issues the next number, which is never issued again, whatever becomes of its document. */
export const takeNumber = async (tx: Tx, type: DocumentType, profile: BusinessProfile): Promise<string> => {
	const prefix = profile[NUMBERING[type].prefix];
	let last = profile[NUMBERING[type].next];
	// Two prefixes can spell one number: "A1" with 0001, and "A" with 10001.
	while (await isTaken(tx, type, documentNumber(prefix, last))) last++;

	await raiseCounter(tx, type, prefix, last);
	return documentNumber(prefix, last);
};
