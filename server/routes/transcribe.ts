import type { TextResponse } from '@/types/api';
import { fail, succeed, type Result } from '../failures';
import { readRecording } from '../http/body';
import type { Call } from '../http/context';
import { runMetered } from '../metering/metered';
import type { BackendParts } from '../parts';

export const transcribe = async (parts: BackendParts, call: Call): Promise<Result<TextResponse>> => {
	const { speech } = parts;
	if (!speech) return { ...fail('upstream_failed'), message: 'This server has no speech recognition.' };
	const recording = await readRecording(call);
	if (!recording.ok) return recording;
	const heard = await runMetered(parts, call, 'transcription', (signal) => speech.transcribe(recording.value, signal));
	return heard.ok ? succeed({ text: heard.value.answer }) : heard;
};
