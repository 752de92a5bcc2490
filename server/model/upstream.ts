import { Agent, errors, request, type FormData } from 'undici';
import type { z } from 'zod';
import { errorKind, fail, succeed, type Result } from '../failures';
import { whyStopped } from '../http/deadline';

/** Bounds memory use when a model's output never ends. */
const MAX_RESPONSE_BYTES = 1024 * 1024;

const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });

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

/**
 * Sends one POST, without retries. It follows no redirect, which would send user data to an undisclosed recipient.
 * undici's `request` uses less than half the CPU time of `fetch`.
 */
export const callUpstream = async <Answer>({
	url,
	key,
	body,
	schema,
	signal,
}: UpstreamCall<Answer>): Promise<Result<Answer>> => {
	const headers = {
		'User-Agent': 'sayso-server',
		'Accept-Encoding': 'identity',
		...(key && { Authorization: `Bearer ${key}` }),
		...(Buffer.isBuffer(body) && { 'Content-Type': 'application/json' }),
	};
	try {
		const response = await request(url, { method: 'POST', headers, body, signal, dispatcher });
		const text = await response.body.text();
		if (response.statusCode === 200) return parseAnswer(text, schema);
		return fail(response.statusCode === 429 ? 'upstream_busy' : 'upstream_failed', `status ${response.statusCode}`);
	} catch (error) {
		if (signal.aborted) return whyStopped(signal);
		const isOversized = error instanceof errors.ResponseExceededMaxSizeError;
		return fail(isOversized ? 'upstream_invalid' : 'upstream_failed', errorKind(error));
	}
};
