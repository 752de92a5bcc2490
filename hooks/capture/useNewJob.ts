import { router } from 'expo-router';
import { startDocument } from '@/db/documents/create';
import { useRuntime } from '@/hooks/app/useRuntime';
import { applyChange } from '@/operations/change';
import { clearJob } from '@/operations/recordings';
import { capturedJob, changeJob, NEW_JOB } from '@/store/capture';
import { prompt, type Question } from '@/store/prompts';
import type { CustomerChoice } from '@/types/customer';
import type { DocumentType } from '@/types/document';

const REPLACE_JOB_QUESTION: Question = {
	title: 'You have an unfinished job',
	message: 'It is not for this customer. Starting a new job deletes it.',
	yes: 'Start new',
	no: 'Resume it',
	destructive: true,
};

interface NewJob {
	/** Opens Capture. An unfinished job is resumed, unless the user replaces it with one for `customer`. */
	capture(start?: { customer?: CustomerChoice; speak?: boolean }): Promise<void>;
	/** Opens an empty editor. */
	manually(): Promise<void>;
}

export const useNewJob = (type: DocumentType): NewJob => {
	const runtime = useRuntime();
	return {
		capture: async ({ customer = null, speak } = {}) => {
			const job = capturedJob(NEW_JOB);
			const isUnfinished = job.text !== '' || job.recordings.length > 0 || job.customer?.id === null;
			const isForOtherCustomer = customer !== null && customer.id !== job.customer?.id;
			if (!isUnfinished || (isForOtherCustomer && (await prompt('question', REPLACE_JOB_QUESTION)))) {
				await clearJob(runtime, NEW_JOB);
				changeJob(NEW_JOB, { type, customer });
			}
			router.navigate(speak ? '/document/new?speak=1' : '/document/new');
		},
		manually: async () => {
			const blank = { type, customer: null, jobText: '', lines: [], aiDrafted: false };
			const created = await applyChange(runtime, (tx, tier) => startDocument(tx, tier, blank));
			if (created.ok) router.push(`/document/${created.value.id}?fresh=1`);
		},
	};
};
