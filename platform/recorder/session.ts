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
import { keepAwakeUntil } from './keepAwake';

/** Mono AAC in m4a, 1.4 MB for three minutes. The low-quality preset would give 3gp on Android, which speech servers refuse. */
export const SPEECH_RECORDING: RecordingOptions = {
	...RecordingPresets.HIGH_QUALITY,
	numberOfChannels: 1,
	bitRate: 64_000,
	isMeteringEnabled: true,
};

const POLL_MS = 100;
const FINAL_STATUS_TIMEOUT_MS = 1000;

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

/** Records until `stop`, `maxSeconds`, an audio interruption or backgrounding. Rejects if recording cannot start. */
export const startSession = async (
	recorder: AudioRecorder,
	maxSeconds: number,
	onProgress: RecorderEvents['onProgress'],
): Promise<Session> => {
	await openMicrophone(recorder);

	let requestStop = () => {};
	const stopRequested = new Promise<void>((resolve) => (requestStop = resolve));

	let resolveFinalStatus: (status: RecordingStatus) => void;
	const finalStatus = new Promise<RecordingStatus>((resolve) => (resolveFinalStatus = resolve));
	const statusSubscription = recorder.addListener('recordingStatusUpdate', (status) => {
		if (status.isFinished) resolveFinalStatus(status);
	});

	// An interruption or backgrounding pauses the recorder without an event. Stopping it finalizes the file.
	const appStateSubscription = AppState.addEventListener('change', (state) => {
		if (state === 'background') requestStop();
	});
	const pollInterval = setInterval(() => {
		if (!recorder.isRecording) return requestStop();
		const { durationMillis, metering } = recorder.getStatus();
		const seconds = Math.min(durationMillis / 1000, maxSeconds);
		onProgress(seconds, metering ?? null);
		if (seconds === maxSeconds) requestStop();
	}, POLL_MS);

	const finalizeRecording = async () => {
		clearInterval(pollInterval);
		appStateSubscription.remove();
		await releaseMicrophone(recorder);
		// Only the final status reveals a corrupt file, but iOS may not emit one after an interruption.
		const status = await within(FINAL_STATUS_TIMEOUT_MS, finalStatus);
		statusSubscription.remove();
		return status ? status.url : recorder.uri;
	};

	const file = Promise.race([stopRequested, finalStatus]).then(finalizeRecording);
	// Recording continues if the system denies the wake lock.
	keepAwakeUntil(file).catch(() => {});
	return { stop: requestStop, file };
};
