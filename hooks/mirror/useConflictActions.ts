import { renumberDocument } from '@/db/documents/edit';
import { requireDocument } from '@/db/documents/read';
import { removeTwinInvoice } from '@/db/mirror/conflicts';
import { bringBackDocument, discardStranded } from '@/db/mirror/stranded';
import { useChange, type Saving } from '@/hooks/app/useChange';
import { useRuntime } from '@/hooks/app/useRuntime';
import { applyChange } from '@/operations/change';

interface ConflictActions {
	/** Resolves to the new number, or to null if the change was not saved. */
	renumberDocument(id: string): Promise<string | null>;
	deleteDuplicateInvoice: Saving<typeof removeTwinInvoice>;
	restoreDocument: Saving<typeof bringBackDocument>;
	discardPayment: Saving<typeof discardStranded>;
}

export const useConflictActions = (): ConflictActions => {
	const runtime = useRuntime();
	return {
		renumberDocument: async (id) => {
			const outcome = await applyChange(runtime, async (tx) => {
				await renumberDocument(tx, id);
				return requireDocument(tx, id);
			});
			return outcome.ok ? outcome.value.number : null;
		},
		deleteDuplicateInvoice: useChange(removeTwinInvoice),
		restoreDocument: useChange(bringBackDocument),
		discardPayment: useChange(discardStranded),
	};
};
