import { eq, ne } from 'drizzle-orm/sql';
import type { DocumentType } from '@/types/document';
import type { LineKind } from '@/types/lineKind';
import type { BusinessProfile } from '@/types/profile';
import { blankProfile } from '@/utils/documents/defaults';
import { NUMBERING } from '@/utils/documents/numbering';
import { counters, profile } from './schema';
import { Refusal, type Tx } from './transaction';

/** The logo is large, so it is read apart from the rest. */
const LOGO = 'logo';

const TYPES = ['estimate', 'invoice'] as const;

export const counterId = (type: DocumentType, prefix: string): string => `${type}:${prefix}`;

export const readLastNumber = async (tx: Tx, type: DocumentType, prefix: string): Promise<number> => {
	const [counter] = await tx.sql
		.select()
		.from(counters)
		.where(eq(counters.id, counterId(type, prefix)));
	return counter?.last ?? 0;
};

export const readProfile = async (tx: Tx): Promise<BusinessProfile> => {
	const [rows, counterRows] = await Promise.all([
		tx.sql.select().from(profile).where(ne(profile.id, LOGO)),
		tx.sql.select().from(counters),
	]);
	const { regionCurrency = tx.localCurrency, ...savedDetails } = Object.fromEntries(
		rows.map(({ id, json }) => [id, JSON.parse(json)]),
	);
	const details: BusinessProfile = { ...blankProfile(regionCurrency), ...savedDetails };
	for (const type of TYPES) {
		const { prefix, next } = NUMBERING[type];
		const lastNumber = counterRows.find(({ id }) => id === counterId(type, details[prefix]))?.last ?? 0;
		details[next] = Math.max(details[next], lastNumber + 1);
	}
	return details;
};

const setDetail = async (tx: Tx, id: string, value: unknown): Promise<void> => {
	const json = JSON.stringify(value);
	await tx.sql.insert(profile).values({ id, json }).onConflictDoUpdate({ target: profile.id, set: { json } });
};

/**
 * Stores the region's currency with the first amount, so that a later region change cannot relabel saved prices.
 * It is a separate row from `currency`, so a merge never replaces a chosen currency with a default.
 */
export const saveRegionCurrency = async (tx: Tx): Promise<void> => {
	await tx.sql
		.insert(profile)
		.values({ id: 'regionCurrency', json: JSON.stringify(tx.localCurrency) })
		.onConflictDoNothing();
};

/** Stores only the details that differ. */
export const saveProfile = async (tx: Tx, changes: Partial<BusinessProfile>): Promise<void> => {
	const before = await readProfile(tx);
	for (const type of TYPES) {
		const { prefix, next } = NUMBERING[type];
		const last = await readLastNumber(tx, type, changes[prefix] ?? before[prefix]);
		if ((changes[next] ?? Infinity) <= last) throw new Refusal('number_used');
		// Under a new prefix the old counter no longer holds the next number up, so it has to be stored.
		if (changes[prefix] !== undefined && changes[prefix] !== before[prefix]) before[next] = 0;
	}
	for (const [id, value] of Object.entries(changes)) {
		if (JSON.stringify(value) !== JSON.stringify(before[id as keyof BusinessProfile])) await setDetail(tx, id, value);
	}
};

export const setKindTaxable = async (tx: Tx, kind: LineKind, isTaxable: boolean): Promise<void> => {
	const { taxableKinds } = await readProfile(tx);
	await setDetail(tx, 'taxableKinds', { ...taxableKinds, [kind]: isTaxable });
};

export const readLogo = async (tx: Tx): Promise<string | null> => {
	const [row] = await tx.sql.select().from(profile).where(eq(profile.id, LOGO));
	return row ? JSON.parse(row.json) : null;
};

export const saveLogo = (tx: Tx, logo: string | null): Promise<void> => setDetail(tx, LOGO, logo);
