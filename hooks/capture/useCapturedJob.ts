import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/app/useRuntime';
import { clearJob } from '@/operations/recordings';
import { capturedJob, captureStore, changeJob, type CapturedJob } from '@/store/capture';

export { NEW_JOB } from '@/store/capture';

interface JobInProgress {
	job: CapturedJob;
	changeJob(changes: Partial<CapturedJob>): void;
	clearJob(): Promise<void>;
}

export const useCapturedJob = (key: string): JobInProgress => {
	const runtime = useRuntime();
	return {
		job: useStore(captureStore, (jobs) => capturedJob(key, jobs)),
		changeJob: (changes) => changeJob(key, changes),
		clearJob: () => clearJob(runtime, key),
	};
};
