import { DrizzleQueryError } from 'drizzle-orm/errors';
import { Hono, type Handler } from 'hono';
import { API_LIMITS } from '@/types/api';
import { errorKind, fail, type Failure, type Result } from './failures';
import { admit } from './http/admit';
import { limitBodySize } from './http/body';
import { refuse, type BackendEnv, type Call } from './http/context';
import { deadline } from './http/deadline';
import { requestLog } from './http/requestLog';
import type { BackendParts } from './parts';
import { draft } from './routes/draft';
import { entitlement } from './routes/entitlement';
import { health } from './routes/health';
import { reminder } from './routes/reminder';
import { transcribe } from './routes/transcribe';

/** Also bounds what one call can cost in prompt tokens. */
const DRAFT_BYTES = 256 * 1024;
const SMALL_BODY_BYTES = 32 * 1024;

type Route = (parts: BackendParts, call: Call) => Promise<Result<object>>;

const failureOf = (error: Error): Failure => {
	if (error instanceof DrizzleQueryError) return fail('database_unavailable', errorKind(error));
	const frames = error.stack?.replace(error.message, '').match(/^ {4}at .*/gm) ?? [];
	return fail('internal', [errorKind(error), ...frames].join('\n'));
};

export const createBackend = (parts: BackendParts): Hono<BackendEnv> => {
	const timed = deadline(parts.policy.deadlineMs);
	const admitted = admit(parts);
	const answer =
		(route: Route): Handler<BackendEnv> =>
		async (call) => {
			const result = await route(parts, call);
			return result.ok ? call.json(result.value) : refuse(call, result);
		};

	return new Hono<BackendEnv>()
		.use(requestLog(parts.logger))
		.get('/health', answer(health))
		.post('/draft', timed, admitted, limitBodySize(DRAFT_BYTES), answer(draft))
		.post('/transcribe', timed, admitted, limitBodySize(API_LIMITS.audioBytes), answer(transcribe))
		.post('/reminder', timed, admitted, limitBodySize(SMALL_BODY_BYTES), answer(reminder))
		.post('/entitlement', timed, admitted, limitBodySize(SMALL_BODY_BYTES), answer(entitlement))
		.notFound((call) => refuse(call, fail('not_found')))
		.onError((error, call) => refuse(call, failureOf(error)));
};
