import {
	type AudioRecorder,
	getRecordingPermissionsAsync,
	type RecordingOptions,
	RecordingPresets,
	type RecordingStatus,
	requestRecordingPermissionsAsync,
	setAudioModeAsync,
	setIsAudioActiveAsync,
} from 'expo-audio';
import { AppState } from 'react-native';
import type { RecorderEvents } from '@/services/recorder';
import { within } from '../promises';

/** Mono AAC in m4a, 1.4 MB for three minutes. The low-quality preset would give 3gp on Android, which speech servers refuse. */
export const SPEECH_RECORDING: RecordingOptions = {
	...RecordingPresets.HIGH_QUALITY,
	numberOfChannels: 1,
	bitRate: 64_000,
	isMeteringEnabled: true,
};

const POLL_MS = 100;
const REPORT_PATIENCE_MS = 1000;

export interface Session {
	stop(): void;
	/** The finished file, or null when the phone could not write one. */
	file: Promise<string | null>;
}

// Asking when it is already granted pauses the app for a moment on Android, which would end the recording.
export const mayRecord = async (): Promise<boolean> =>
	(await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;

/** Also resets a recorder that failed, and lets the user's music play on. */
const releaseMicrophone = async (recorder: AudioRecorder) => {
	await recorder.stop().catch(() => {});
	await setIsAudioActiveAsync(false).catch(() => {});
};

const openMicrophone = async (recorder: AudioRecorder) => {
	try {
		await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
		// Given no options, iOS records over the previous file.
		await recorder.prepareToRecordAsync(SPEECH_RECORDING);
		recorder.record();
		if (!recorder.isRecording) throw new Error('The microphone is in use.');
	} catch (error) {
		await releaseMicrophone(recorder);
		throw error;
	}
};

/** Records until `stop`, the time limit, a call or the app's leaving the screen. Rejects when it cannot start. */
export const startSession = async (
	recorder: AudioRecorder,
	maxSeconds: number,
	onProgress: RecorderEvents['onProgress'],
): Promise<Session> => {
	await openMicrophone(recorder);

	let stop = () => {};
	const stopped = new Promise<void>((resolve) => (stop = resolve));

	let report: (status: RecordingStatus) => void;
	const reported = new Promise<RecordingStatus>((resolve) => (report = resolve));
	const statuses = recorder.addListener('recordingStatusUpdate', (status) => status.isFinished && report(status));

	// A call or backgrounding pauses the recorder with no event and may resume it later. Stopping keeps what was said.
	const appStates = AppState.addEventListener('change', (state) => state === 'background' && stop());
	const poll = setInterval(() => {
		if (!recorder.isRecording) return stop();
		const { durationMillis, metering } = recorder.getStatus();
		const seconds = Math.min(durationMillis / 1000, maxSeconds);
		onProgress(seconds, metering ?? null);
		if (seconds === maxSeconds) stop();
	}, POLL_MS);

	const finish = async () => {
		clearInterval(poll);
		appStates.remove();
		await releaseMicrophone(recorder);
		// Only the report tells of a broken file, but iOS may send none after a call.
		const status = await within(REPORT_PATIENCE_MS, reported);
		statuses.remove();
		return status ? status.url : recorder.uri;
	};

	return { stop, file: Promise.race([stopped, reported]).then(finish) };
};
