import { capturedJob, changeJob, forgetJob } from '@/store/capture';
import type { Runtime } from './runtime';
import { clearToUpload, type UploadFailure } from './uploads';

export type SpeechFailure = UploadFailure | 'no_speech_service' | 'nothing_heard' | 'recording_lost';

const dropRecording = async ({ services }: Runtime, key: string, name: string): Promise<void> => {
	changeJob(key, { recordings: capturedJob(key).recordings.filter((kept) => kept !== name) });
	await services.recordings.discard(name);
};

export const dropRecordings = async (runtime: Runtime, key: string): Promise<void> => {
	for (const name of capturedJob(key).recordings) await dropRecording(runtime, key, name);
};

/** Leaves nothing of a job that has become a document, or that the user gave up. */
export const clearJob = async (runtime: Runtime, key: string): Promise<void> => {
	await dropRecordings(runtime, key);
	forgetJob(key);
};

/** Adds each waiting recording's words to the job's text. A recording is kept until the backend has heard it. */
export const transcribeRecordings = async (runtime: Runtime, key: string): Promise<SpeechFailure | null> => {
	const clear = await clearToUpload(runtime);
	if (!clear.ok) return clear.reason;
	if (!clear.value.speechAvailable) return 'no_speech_service';

	for (const name of capturedJob(key).recordings) {
		const audio = await runtime.services.recordings.read(name);
		const answer = audio && (await runtime.services.api.transcribe(audio));
		if (answer && !answer.ok) return answer.reason;
		if (!capturedJob(key).recordings.includes(name)) continue;

		const heard = answer?.value.text.trim();
		if (heard) changeJob(key, { text: [capturedJob(key).text.trimEnd(), heard].filter(Boolean).join('\n') });
		await dropRecording(runtime, key, name);
		if (!heard) return audio ? 'nothing_heard' : 'recording_lost';
	}
	return null;
};
