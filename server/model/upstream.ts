import type { z } from 'zod';
import { errorKind, fail, succeed, type Result } from '../failures';
import { whyStopped } from '../http/deadline';

/** Far above any real answer. It stops a model that never ends from filling the memory. */
const ANSWER_BYTES = 1024 * 1024;

interface UpstreamCall<Answer> {
	url: URL;
	key: string | undefined;
	/** Bytes are JSON. */
	body: Buffer<ArrayBuffer> | FormData;
	schema: z.ZodType<Answer>;
	signal: AbortSignal;
}

/** Takes a base address or the call's whole address, and keeps any query, which some providers version by. */
export const endpointOf = (base: string, path: string): URL => {
	const url = new URL(base);
	const folder = url.pathname.replace(/\/+$/, '');
	url.pathname = folder.endsWith(path) ? folder : folder + path;
	return url;
};

export const parseAnswer = <Answer>(json: string, schema: z.ZodType<Answer>): Result<Answer> => {
	try {
		return succeed(schema.parse(JSON.parse(json)));
	} catch (error) {
		return fail('upstream_invalid', errorKind(error));
	}
};

const readAnswer = async (response: Response): Promise<string | null> => {
	const chunks: Uint8Array[] = [];
	let size = 0;
	for await (const chunk of response.body ?? []) {
		size += chunk.length;
		if (size > ANSWER_BYTES) return null;
		chunks.push(chunk);
	}
	return Buffer.concat(chunks).toString();
};

/** One attempt and no retry: the user is waiting, and has a button for that. */
export const callUpstream = async <Answer>({
	url,
	key,
	body,
	schema,
	signal,
}: UpstreamCall<Answer>): Promise<Result<Answer>> => {
	const headers = {
		...(key && { Authorization: `Bearer ${key}` }),
		...(Buffer.isBuffer(body) && { 'Content-Type': 'application/json' }),
	};
	try {
		// A redirect would hand the user's words to someone whom the consent sheet did not name.
		const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'error' });
		const answer = await readAnswer(response);
		if (!response.ok) {
			return fail(response.status === 429 ? 'upstream_busy' : 'upstream_failed', `status ${response.status}`);
		}
		return answer === null ? fail('upstream_invalid', 'too long') : parseAnswer(answer, schema);
	} catch (error) {
		return signal.aborted ? whyStopped(signal) : fail('upstream_failed', errorKind(error));
	}
};
