import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import { dropRecordings, transcribeRecordings, type SpeechFailure } from '@/operations/recordings';
import { healthQuery } from '@/operations/uploads';
import { capturedJob, changeJob } from '@/store/capture';
import { LIMITS } from '@/types/limits';
import { useRecorder } from './useRecorder';

export type DictationProblem = SpeechFailure | 'denied' | 'failed' | 'silent';

/** A recogniser makes up words for silence, so a recording whose meter never rose above this is not sent. */
const SILENCE_DB = -55;

export const METER_BARS = 28;

export interface Dictation {
	phase: 'idle' | 'recording' | 'transcribing';
	seconds: number;
	/** The latest levels, oldest first, from 0 to 1. */
	levels: number[];
	problem: DictationProblem | null;
	/** False only when the backend says so: with no signal a recording is kept for later. Undefined until it is known. */
	available: boolean | undefined;
	start(): Promise<void>;
	/** Ends the recording, if there is one, and waits for its words. False when they did not come. */
	finish(): Promise<boolean>;
	transcribe(): Promise<boolean>;
	discard(): Promise<void>;
}

export const useDictation = (key: string): Dictation => {
	const runtime = useRuntime();
	const { recordings } = runtime.services;
	const health = useQuery({ ...healthQuery(runtime), refetchOnMount: 'always' }).data;
	const [phase, setPhase] = useState<Dictation['phase']>('idle');
	const [problem, setProblem] = useState<DictationProblem | null>(null);
	const [meter, setMeter] = useState({ seconds: 0, levels: [] as number[] });
	// Stays null on a device that reports no level, whose recordings are never treated as silent.
	const peakDecibels = useRef<number | null>(null);
	const take = useRef({ done: Promise.resolve(true), end: (_worked: boolean): void => undefined });

	const begin = (next: Dictation['phase']): void => {
		take.current.done = new Promise((resolve) => (take.current.end = resolve));
		setProblem(null);
		setPhase(next);
	};

	const end = (failure: DictationProblem | null): boolean => {
		take.current.end(failure === null);
		take.current.done = Promise.resolve(true);
		setProblem(failure);
		setPhase('idle');
		return failure === null;
	};

	const send = async (): Promise<boolean> => {
		setPhase('transcribing');
		return end(await transcribeRecordings(runtime, key).catch(() => 'unavailable' as const));
	};

	const recorder = useRecorder({
		onProgress: (seconds, decibels) => {
			if (decibels !== null) peakDecibels.current = Math.max(decibels, peakDecibels.current ?? decibels);
			const level = Math.max(0, 1 - (decibels ?? SILENCE_DB) / SILENCE_DB);
			setMeter(({ levels }) => ({ seconds, levels: [...levels, level].slice(-METER_BARS) }));
		},
		onFinish: (name) => {
			if (name === null) return void end('failed');
			const isSilent = peakDecibels.current !== null && peakDecibels.current <= SILENCE_DB;
			if (isSilent) return void recordings.discard(name).finally(() => end('silent'));
			changeJob(key, { recordings: [...capturedJob(key).recordings, name] });
			void send();
		},
	});

	return {
		...meter,
		phase,
		problem,
		available: health && (!health.ok || health.value.speechAvailable),
		start: async () => {
			peakDecibels.current = null;
			setMeter({ seconds: 0, levels: [] });
			const started = await recorder.start(LIMITS.recordingSeconds);
			if (started === 'recording') begin(started);
			else setProblem(started);
		},
		finish: async () => {
			const { done } = take.current;
			if (phase === 'recording') await recorder.stop();
			return done;
		},
		transcribe: () => {
			begin('transcribing');
			return send();
		},
		discard: () => {
			setProblem(null);
			return dropRecordings(runtime, key);
		},
	};
};
