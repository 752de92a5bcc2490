import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import { dropRecordings } from '@/operations/recordings';
import { capturedJob, captureStore, changeJob, type CapturedJob } from '@/store/capture';
import type { Unsubscribe } from '@/types/basics';

export { NEW_JOB } from '@/store/capture';

interface JobInProgress {
	job: CapturedJob;
	changeJob(changes: Partial<CapturedJob>): void;
	resetJob(): Promise<void>;
}

export const useCapturedJob = (key: string): JobInProgress => {
	const runtime = useRuntime();
	// A saved job is removed just before the editor replaces Capture, which need not re-render for that.
	const subscribe = (onChange: () => void): Unsubscribe => captureStore.subscribe((jobs) => jobs[key] && onChange());

	return {
		job: useSyncExternalStore(subscribe, () => capturedJob(key)),
		changeJob: (changes) => changeJob(key, changes),
		resetJob: async () => {
			await dropRecordings(runtime, key);
			changeJob(key, { text: '', customer: null });
		},
	};
};
