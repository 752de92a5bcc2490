import { discardIfEmpty } from '@/db/documents/remove';
import { capturedJob } from '@/store/capture';
import { applyChange } from './change';
import type { Runtime } from './runtime';

/** Deletes an empty document, unless text or a recording is still waiting to become its lines. */
export const discardUnusedDocument = async (runtime: Runtime, documentId: string): Promise<void> => {
	const { text, recordings } = capturedJob(documentId);
	if (text.trim() !== '' || recordings.length > 0) return;
	await applyChange(runtime, (tx) => discardIfEmpty(tx, documentId));
};
