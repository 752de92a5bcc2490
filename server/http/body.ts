import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import { fail, succeed, type Result } from '../failures';
import type { Recording } from '../parts';
import { refuse, type BackendEnv, type Call } from './context';

/** The formats that speech servers take, each with its usual content type first. */
const AUDIO_FORMATS: { extension: string; types: [string, ...string[]] }[] = [
	{ extension: 'm4a', types: ['audio/mp4', 'audio/m4a', 'audio/x-m4a'] },
	{ extension: 'webm', types: ['audio/webm'] },
	{ extension: 'wav', types: ['audio/wav', 'audio/x-wav', 'audio/wave', 'audio/vnd.wave'] },
	{ extension: 'mp3', types: ['audio/mpeg', 'audio/mp3'] },
	{ extension: 'ogg', types: ['audio/ogg'] },
	{ extension: 'flac', types: ['audio/flac', 'audio/x-flac'] },
];

const mediaTypeOf = (call: Call): string =>
	(call.req.header('Content-Type') ?? '').replace(/;.*/, '').trim().toLowerCase();

export const atMost = (bytes: number): MiddlewareHandler<BackendEnv> =>
	bodyLimit({
		maxSize: bytes,
		onError: (call) => refuse(call, { ...fail('too_large'), message: `The body may hold ${bytes} bytes at most.` }),
	});

/** Responds with 413 when the request body exceeds `maxBytes`. */
export const limitBodySize = (maxBytes: number): MiddlewareHandler<BackendEnv> => {
	const enforceLimit = atMost(maxBytes);
	return (call, next) => {
		// Hono's bodyLimit converts the body to a web stream, which disables the Node adapter's faster direct read.
		const isWithinLimit = Number(call.req.header('Content-Length') ?? Infinity) <= maxBytes;
		return isWithinLimit ? next() : enforceLimit(call, next);
	};
};

export const readJson = async <Body>(call: Call, schema: z.ZodType<Body>): Promise<Result<Body>> => {
	if (mediaTypeOf(call) !== 'application/json') {
		return { ...fail('unsupported_type'), message: 'Send the body as application/json.' };
	}
	const json: unknown = await call.req.raw.json().catch(() => undefined);
	if (json === undefined) return { ...fail('bad_request'), message: 'The body is not JSON.' };

	const body = schema.safeParse(json);
	if (body.success) return succeed(body.data);
	const [issue] = body.error.issues;
	return {
		...fail(issue?.code === 'too_big' ? 'too_large' : 'bad_request'),
		message: `${issue?.path.join('.') || 'body'}: ${issue?.message}`,
	};
};

export const readRecording = async (call: Call): Promise<Result<Recording>> => {
	const mediaType = mediaTypeOf(call);
	const format = AUDIO_FORMATS.find(({ types }) => types.includes(mediaType));
	if (!format) {
		const accepted = AUDIO_FORMATS.map(({ types }) => types[0]).join(', ');
		return { ...fail('unsupported_type'), message: `Send the audio as the body, as one of ${accepted}.` };
	}
	const bytes = await call.req.raw.arrayBuffer().catch(() => null);
	if (!bytes?.byteLength) return { ...fail('bad_request'), message: 'The recording is empty or incomplete.' };
	return succeed({ bytes, contentType: format.types[0], extension: format.extension });
};
