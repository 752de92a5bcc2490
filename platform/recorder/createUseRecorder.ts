import type { AudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';
import type { Recorder, RecorderEvents, Recordings, UseRecorder } from '@/services/recorder';
import { useMicrophone } from './MicrophoneProvider';
import { mayRecord, type Session, startSession } from './session';

type Start = Session | 'denied' | 'failed';

const createRecorder = (microphone: AudioRecorder, recordings: Recordings, firstEvents: RecorderEvents) => {
	let events = firstEvents;
	let current: { started: Promise<Start>; finished: Promise<void> } | null = null;

	const begin = async (maxSeconds: number): Promise<Start> => {
		try {
			if (!(await mayRecord())) return 'denied';
			return await startSession(microphone, maxSeconds, (seconds, decibels) => events.onProgress(seconds, decibels));
		} catch {
			return 'failed';
		}
	};

	const follow = async (session: Start) => {
		if (typeof session === 'string') {
			current = null;
			return;
		}
		const uri = await session.file;
		const name = uri ? await recordings.keep(uri).catch(() => null) : null;
		current = null;
		events.onFinish(name);
	};

	const recorder: Recorder = {
		start: async (maxSeconds) => {
			const started = current?.started ?? begin(maxSeconds);
			current ??= { started, finished: started.then(follow) };
			const session = await started;
			return typeof session === 'string' ? session : 'recording';
		},
		stop: async () => {
			if (!current) return;
			const { started, finished } = current;
			const session = await started;
			if (typeof session !== 'string') session.stop();
			await finished;
		},
	};

	const reportTo = (latest: RecorderEvents) => {
		events = latest;
	};

	return { recorder, reportTo };
};

export const createUseRecorder = (recordings: Recordings): UseRecorder => {
	const useRecorder: UseRecorder = (events) => {
		const microphone = useMicrophone();
		const [{ recorder, reportTo }] = useState(() => createRecorder(microphone, recordings, events));
		useEffect(() => reportTo(events), [reportTo, events]);
		useEffect(() => () => void recorder.stop(), [recorder]);
		return recorder;
	};
	return useRecorder;
};
