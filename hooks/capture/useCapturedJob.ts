import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/app/useRuntime';
import { clearJob } from '@/operations/recordings';
import { capturedJob, captureStore, changeJob, type CapturedJob } from '@/store/capture';

export { NEW_JOB } from '@/store/capture';

interface JobInProgress extends CapturedJob {
	change(changes: Partial<CapturedJob>): void;
	clear(): Promise<void>;
}

export const useCapturedJob = (key: string): JobInProgress => {
	const runtime = useRuntime();
	return {
		...useStore(captureStore, (jobs) => capturedJob(key, jobs)),
		change: (changes) => void changeJob(key, changes),
		clear: () => clearJob(runtime, key),
	};
};
