import { useEffect } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import { discardUnusedDocument } from '@/operations/discard';

/** For a document that was just created: leaving it empty removes it. */
export const useDiscardIfEmpty = (id: string, justCreated: boolean): void => {
	const runtime = useRuntime();
	useEffect(() => {
		if (justCreated) return () => void discardUnusedDocument(runtime, id);
	}, [runtime, id, justCreated]);
};
