import { readLastNumber } from '@/db/profile';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { DocumentType } from '@/types/document';

export type LastNumber = (type: DocumentType, prefix: string) => Promise<number>;

/** Looks up the highest number issued under a prefix. */
export const useLastNumber = (): LastNumber => {
	const { db } = useRuntime();
	return (type, prefix) => db.read((tx) => readLastNumber(tx, type, prefix));
};
