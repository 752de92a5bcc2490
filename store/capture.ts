import type { CustomerChoice } from '@/types/customer';
import type { DocumentType } from '@/types/document';
import { createPersistedStore } from './persisted';

/** A job that is being described. */
export interface CapturedJob {
	type: DocumentType;
	customer: CustomerChoice | null;
	text: string;
	/** The names of recordings that are not yet text, oldest first. */
	recordings: string[];
}

/** The key of the job that will be a new document. More lines for an existing one go under its ID. */
export const NEW_JOB = 'new';

const NOTHING_YET: CapturedJob = { type: 'estimate', customer: null, text: '', recordings: [] };

type Jobs = Record<string, CapturedJob | undefined>;

export const captureStore = createPersistedStore<Jobs>('capture', {});

export const capturedJob = (key: string, jobs: Jobs = captureStore.getState()): CapturedJob => jobs[key] ?? NOTHING_YET;

export const changeJob = (key: string, changes: Partial<CapturedJob>): void =>
	void captureStore.setState({ [key]: { ...capturedJob(key), ...changes } });

export const forgetJob = (key: string): void => void captureStore.setState({ [key]: undefined });
