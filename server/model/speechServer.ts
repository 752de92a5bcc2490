import { FormData } from 'undici';
import { textResponseSchema } from '@/types/api';
import { succeed } from '../failures';
import type { Speech } from '../parts';
import type { SpeechSettings } from '../settings/upstreams';
import { callUpstream, endpointOf } from './upstream';

/** Any server that speaks the OpenAI-compatible transcription protocol. */
export const speechServer = (settings: SpeechSettings): Speech => {
	const url = endpointOf(settings.SPEECH_URL, '/audio/transcriptions');
	return {
		recipient: settings.SPEECH_RECIPIENT,
		transcribe: async ({ bytes, contentType, extension }, signal) => {
			// No `prompt` is sent: over a quiet stretch, recognizers repeat it as if it had been said.
			const body = new FormData();
			body.append('file', new File([bytes], `recording.${extension}`, { type: contentType }));
			body.append('model', settings.SPEECH_MODEL);
			body.append('language', settings.SPEECH_LANGUAGE);
			body.append('response_format', 'json');
			const answer = await callUpstream({ url, key: settings.SPEECH_KEY, body, schema: textResponseSchema, signal });
			return answer.ok ? succeed(answer.value.text.trim()) : answer;
		},
	};
};
