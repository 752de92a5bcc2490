import { router } from 'expo-router';
import { startDocument } from '@/db/documents/create';
import { useRuntime } from '@/hooks/app/useRuntime';
import { applyChange } from '@/operations/change';
import { capturedJob, changeJob, NEW_JOB } from '@/store/capture';
import type { CustomerChoice } from '@/types/customer';
import type { DocumentType } from '@/types/document';

interface NewJob {
	/** Opens Capture. A job that was left half described is picked up as it was. */
	capture(start?: { customer?: CustomerChoice; speak?: boolean }): void;
	/** Opens an empty editor. */
	manually(): Promise<void>;
}

export const useNewJob = (type: DocumentType): NewJob => {
	const runtime = useRuntime();
	return {
		capture: ({ customer = null, speak } = {}) => {
			const job = capturedJob(NEW_JOB);
			const underWay = job.text !== '' || job.recordings.length > 0 || job.customer?.id === null;
			if (customer || !underWay) changeJob(NEW_JOB, { type, customer });
			router.push(speak ? '/capture?speak=1' : '/capture');
		},
		manually: async () => {
			const blank = { type, customer: null, jobText: '', lines: [], aiDrafted: false };
			const created = await applyChange(runtime, (tx, tier) => startDocument(tx, tier, blank));
			if (created.ok) router.push(`/document/${created.value}?fresh=1`);
		},
	};
};
