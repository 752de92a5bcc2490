import { useEffect } from 'react';
import { discardIfEmpty } from '@/db/documents/remove';
import { useRuntime } from '@/hooks/app/useRuntime';
import { applyChange } from '@/operations/change';

/** For a document that was just created: leaving it empty removes it. */
export const useDiscardIfEmpty = (id: string, justCreated: boolean): void => {
	const runtime = useRuntime();
	useEffect(() => {
		if (justCreated) return () => void applyChange(runtime, (tx) => discardIfEmpty(tx, id));
	}, [runtime, id, justCreated]);
};
