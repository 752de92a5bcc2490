import type { DocumentType } from '@/types/document';

/** Where the profile keeps each type's prefix and next number. */
export const NUMBERING = {
	estimate: { prefix: 'numberPrefixEst', next: 'nextEst' },
	invoice: { prefix: 'numberPrefixInv', next: 'nextInv' },
} as const satisfies Record<DocumentType, object>;

export const documentNumber = (prefix: string, count: number): string => prefix + String(count).padStart(4, '0');
