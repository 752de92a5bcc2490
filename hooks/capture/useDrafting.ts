import { startTransition, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/app/useRuntime';
import { finishJob, prefetchDraft, type CaptureFailure, type DraftWay } from '@/operations/capture';
import { promptStore } from '@/store/prompts';
import { useCapturedJob } from './useCapturedJob';

export type { CaptureFailure, DraftWay };

const SLOW_AFTER_MS = 5000;
/** Longer than the screen transition, and than the gap between keystrokes. */
const PREFETCH_DEBOUNCE_MS = 500;

export interface Drafting {
	working: DraftWay | null;
	/** The AI draft has kept the user waiting. */
	slow: boolean;
	failure: CaptureFailure | null;
	/** Aborts the attempt in progress, if any. Drafts if `prepareText` resolves to true while the screen is still open. */
	start(way: DraftWay, prepareText: () => Promise<boolean>): Promise<void>;
}

export const useDrafting = (key: string, onSaved: (documentId: string) => void): Drafting => {
	const runtime = useRuntime();
	const attempt = useRef<AbortController>(null);
	const [state, setState] = useState<Omit<Drafting, 'start'>>({ working: null, slow: false, failure: null });

	// Time that the user spends reading a prompt is not time spent waiting.
	const asking = useStore(promptStore, ({ consent, paywall, question }) => Boolean(consent ?? paywall ?? question));
	const waiting = state.working === 'ai' && !asking;
	useEffect(() => {
		if (!waiting) return;
		const timer = setTimeout(() => setState((now) => ({ ...now, slow: true })), SLOW_AFTER_MS);
		return () => clearTimeout(timer);
	}, [waiting]);

	const { job } = useCapturedJob(key);
	useEffect(() => {
		const timer = setTimeout(() => void prefetchDraft(runtime, key), PREFETCH_DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [runtime, key, job]);

	useEffect(() => () => attempt.current?.abort(), []);

	const start: Drafting['start'] = async (way, prepareText) => {
		attempt.current?.abort();
		attempt.current = new AbortController();
		const { signal } = attempt.current;
		if (!(await prepareText()) || signal.aborted) return;

		// As a transition, this render does not delay the request.
		startTransition(() => setState({ working: way, slow: false, failure: null }));

		const outcome = await finishJob(runtime, key, way, signal);
		if (signal.aborted) return;
		if (!outcome.ok) setState({ working: null, slow: false, failure: outcome.reason });
		else onSaved(outcome.value);
	};

	return { ...state, start };
};
