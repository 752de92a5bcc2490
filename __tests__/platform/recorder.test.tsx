import { render } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { createUseRecorder } from '@/platform/recorder/createUseRecorder';
import { MicrophoneProvider } from '@/platform/recorder/MicrophoneProvider';
import { createEmitter, fakeAppState } from './fakes/emitter';

jest.mock('expo-audio', () => ({
	RecordingPresets: jest.requireActual('expo-audio/src/RecordingConstants').RecordingPresets,
	useAudioRecorder: jest.fn(),
	getRecordingPermissionsAsync: jest.fn(),
	requestRecordingPermissionsAsync: jest.fn(),
	setAudioModeAsync: jest.fn(async () => {}),
	setIsAudioActiveAsync: jest.fn(async () => {}),
}));

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

/** Behaves as AudioRecorder.swift and AudioRecorder.kt do: the report follows the stop. */
const fakeMicrophone = () => {
	const events = createEmitter();
	let files = 0;
	let startedAt = 0;
	const microphone = {
		isRecording: false,
		uri: null,
		addListener: events.addListener,
		report: (url) => events.emit('recordingStatusUpdate', { isFinished: true, hasError: !url, url }),
		afterStop: () => microphone.report(microphone.uri),
		prepareToRecordAsync: jest.fn(async (options) => {
			if (options) microphone.uri = `file:///cache/take-${++files}${options.extension}`;
		}),
		record: jest.fn(() => {
			microphone.isRecording = true;
			startedAt = Date.now();
		}),
		getStatus: () => ({ durationMillis: Date.now() - startedAt, metering: -20 }),
		stop: async () => {
			microphone.isRecording = false;
			setTimeout(() => microphone.afterStop(), 20);
		},
	};
	return microphone;
};

const keep = jest.fn(async (uri) => uri.split('/').pop());
const useRecorder = createUseRecorder({ keep });
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

const Screen = ({ events, onReady }) => {
	const own = useRecorder(events);
	useEffect(() => void onReady(own), [own, onReady]);
	return null;
};

let microphone, recorder, events, view, moveApp;
const screen = () => <Screen events={events} onReady={(own) => (recorder = own)} />;
const stop = () => Promise.all([recorder.stop(), pass(50)]);

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllTimers();
	jest.clearAllMocks();
	microphone = fakeMicrophone();
	moveApp = fakeAppState();
	events = { onProgress: jest.fn(), onFinish: jest.fn() };
	Audio.useAudioRecorder.mockReturnValue(microphone);
	Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
	view = render(screen(), { wrapper: MicrophoneProvider });
});

test('records metered m4a, reports progress, and keeps each take under its own name', async () => {
	expect(await recorder.start(180)).toBe('recording');
	expect(Audio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
	expect(Audio.setAudioModeAsync.mock.calls[0][0]).toMatchObject({ allowsRecording: true, playsInSilentMode: true });
	expect(microphone.prepareToRecordAsync.mock.calls[0][0]).toMatchObject({
		isMeteringEnabled: true,
		android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
	});
	await pass(1000);
	expect(events.onProgress).toHaveBeenCalledTimes(10);
	expect(events.onProgress).toHaveBeenLastCalledWith(1, -20);
	await stop();
	expect(Audio.setIsAudioActiveAsync).toHaveBeenCalledWith(false);

	await recorder.start(180);
	await stop();
	expect(events.onFinish.mock.calls).toEqual([['take-1.m4a'], ['take-2.m4a']]);
});

test.each([
	['the time limit', () => pass(178_000)],
	['a call', () => (microphone.isRecording = false)],
	['a call after which iOS sends no report', () => Object.assign(microphone, { isRecording: false, afterStop() {} })],
	['leaving the app', () => moveApp('background')],
	['leaving the screen', () => view.rerender(<></>)],
	['several endings at once', () => [recorder.stop(), recorder.stop(), moveApp('background')]],
])('%s stops the recording and keeps it, once', async (_, end) => {
	await recorder.start(180);
	await pass(2000);
	await end();
	await pass(2000);
	expect(microphone.isRecording).toBe(false);
	expect(events.onFinish.mock.calls).toEqual([['take-1.m4a']]);
	expect(events.onProgress.mock.lastCall[0]).toBeLessThanOrEqual(180);
});

test('pulling down the notifications does not stop it', async () => {
	await recorder.start(180);
	moveApp('inactive');
	await pass(2000);
	expect(microphone.isRecording).toBe(true);
});

test('disables auto-lock only while recording', async () => {
	await recorder.start(180);
	await pass(60_000);
	expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
	expect(deactivateKeepAwake).not.toHaveBeenCalled();

	await stop();
	expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

test('a double tap starts one recording', async () => {
	expect(await Promise.all([recorder.start(180), recorder.start(180)])).toEqual(['recording', 'recording']);
	expect(microphone.record).toHaveBeenCalledTimes(1);
});

test('a refused microphone records nothing, and can be allowed later', async () => {
	Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted: false });
	Audio.requestRecordingPermissionsAsync
		.mockResolvedValueOnce({ granted: false })
		.mockResolvedValueOnce({ granted: true });
	expect(await recorder.start(180)).toBe('denied');
	expect(microphone.record).not.toHaveBeenCalled();
	expect(await recorder.start(180)).toBe('recording');
});

test('a microphone that a call is using fails, and works afterwards', async () => {
	microphone.record.mockImplementationOnce(() => {});
	expect(await recorder.start(180)).toBe('failed');
	await pass(1000);
	expect(events.onFinish).not.toHaveBeenCalled();
	expect(await recorder.start(180)).toBe('recording');
});

test('leaving the screen while it starts does not leave the microphone on', async () => {
	recorder.start(180);
	view.rerender(<></>);
	await pass(100);
	expect(microphone.record).toHaveBeenCalled();
	expect(microphone.isRecording).toBe(false);
});

test.each([
	['the file is broken', () => (microphone.afterStop = () => microphone.report(null))],
	['the recorder fails midway', () => microphone.report(null)],
	['the file cannot be kept', () => keep.mockRejectedValueOnce(new Error('No space left'))],
])('it finishes with no name when %s', async (_, fail) => {
	await recorder.start(180);
	fail();
	await stop();
	expect(events.onFinish.mock.calls).toEqual([[null]]);
});

test("events go to the screen's latest handlers", async () => {
	await recorder.start(180);
	events = { onProgress: jest.fn(), onFinish: jest.fn() };
	view.rerender(screen());
	await stop();
	expect(events.onFinish).toHaveBeenCalledWith('take-1.m4a');
});
