import { router } from 'expo-router';
import { useMemo } from 'react';
import { convertToInvoice, duplicateDocument } from '@/db/documents/create';
import { changeDetails } from '@/db/documents/edit';
import { moveLine, removeLine, type LineSave } from '@/db/documents/lines';
import { markPaid, markUnpaid, recordDeposit, recordPayment, removePayment } from '@/db/documents/payments';
import { documentFor } from '@/db/documents/read';
import { removeDocument } from '@/db/documents/remove';
import { logReminder, setVoided, signEstimate, stepEstimate } from '@/db/documents/status';
import type { Tx } from '@/db/transaction';
import { useRuntime } from '@/hooks/app/useRuntime';
import { applyChange } from '@/operations/change';
import { saveLineOptimistically } from '@/operations/lineEdits';
import { clearJob } from '@/operations/recordings';
import type { Runtime } from '@/operations/runtime';

const changesOf = (runtime: Runtime, id: string) => {
	const saving =
		<Args extends unknown[]>(change: (tx: Tx, id: string, ...args: Args) => Promise<unknown>) =>
		async (...args: Args): Promise<boolean> =>
			(await applyChange(runtime, (tx) => change(tx, id, ...args))).ok;

	const opening = (create: typeof duplicateDocument) => async (): Promise<void> => {
		const created = await applyChange(runtime, (tx, tier) => create(tx, tier, id));
		if (created.ok) router.replace(`/document/${created.value}`);
	};

	return {
		changeDetails: saving(changeDetails),
		saveLine: (save: LineSave) => saveLineOptimistically(runtime, id, save),
		removeLine: saving(removeLine),
		moveLine: saving(moveLine),
		/** True when the rules allow the action and the user has approved any drafted lines. */
		clearFor: saving(documentFor),
		step: saving(stepEstimate),
		sign: saving(signEstimate),
		recordDeposit: saving(recordDeposit),
		recordPayment: saving(recordPayment),
		removePayment: saving((tx, _, paymentId: string) => removePayment(tx, paymentId)),
		markPaid: saving(markPaid),
		markUnpaid: saving(markUnpaid),
		setVoided: saving(setVoided),
		logReminder: saving(logReminder),
		convert: opening(convertToInvoice),
		duplicate: opening(duplicateDocument),
		remove: async (): Promise<boolean> => {
			const removed = await saving(removeDocument)();
			if (removed) await clearJob(runtime, id);
			return removed;
		},
	};
};

type DocumentChanges = ReturnType<typeof changesOf>;

/** Each is true once it is saved. When it is false, the user has been told why or has said no. */
export const useDocumentChanges = (id: string): DocumentChanges => {
	const runtime = useRuntime();
	return useMemo(() => changesOf(runtime, id), [runtime, id]);
};
