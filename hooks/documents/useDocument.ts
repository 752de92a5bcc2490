import { useLive } from '@/hooks/app/useLive';
import { documentQuery } from '@/operations/queries';
import type { FullDocument } from '@/types/document';

/** Null once it is deleted. */
export const useDocument = (id: string): FullDocument | null | undefined => useLive((db) => documentQuery(db, id));
