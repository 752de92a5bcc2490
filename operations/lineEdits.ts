import { applyLineSave, saveLine, type LineSave } from '@/db/documents/lines';
import type { FullDocument } from '@/types/document';
import { inPrintOrder } from '@/utils/documents/lines';
import { standingOf } from '@/utils/documents/standing';
import { hasProtectedContent } from '@/utils/documents/status';
import { applyChange } from './change';
import { documentQuery } from './queries';
import type { Runtime } from './runtime';

/** Returns `document` with the lines and amounts that `save` gives it. New lines are left out, since they have no ID yet. */
const predictDocument = (document: FullDocument, save: LineSave): FullDocument => {
	const lines = document.lines.map((current) => (current.id === save.lineId ? applyLineSave(current, save) : current));
	const { status, paidDate } = document;
	return {
		...document,
		...standingOf(document, lines, document.payments),
		status,
		paidDate,
		lines: inPrintOrder(lines),
	};
};

/**
 * Saves a line with an optimistic update of the cached document, which is reloaded if the save fails.
 * A paid or signed document is not updated early, because the user is asked to confirm the change first.
 */
export const saveLineOptimistically = async (
	runtime: Runtime,
	documentId: string,
	save: LineSave,
): Promise<boolean> => {
	const { queryKey } = documentQuery(runtime.db, documentId);
	const cached = runtime.queries.getQueryData<FullDocument | null>(queryKey);
	if (cached && !hasProtectedContent(cached)) runtime.queries.setQueryData(queryKey, predictDocument(cached, save));

	const outcome = await applyChange(runtime, (tx) => saveLine(tx, documentId, save));
	if (!outcome.ok) await runtime.queries.invalidateQueries({ queryKey });
	return outcome.ok;
};
