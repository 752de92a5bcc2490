import { QUOTA_SPENT } from '@/types/api';

/** Every error that the API gives: its code, then its status and message. */
export const FAILURES = {
	bad_request: [400, 'The request is not valid.'],
	[QUOTA_SPENT]: [403, 'No AI drafts are left on this plan.'],
	pro_only: [403, 'AI reminders are part of Pro.'],
	model_refused: [403, 'The model declined to answer.'],
	not_found: [404, 'There is no such call.'],
	too_large: [413, 'The request is too large.'],
	unsupported_type: [415, 'This call does not take that content type.'],
	rate_limited: [429, 'Too many requests. Try again in a minute.'],
	monthly_cap: [429, 'The monthly cap for this call has been reached.'],
	daily_ceiling: [429, 'The ceiling for today has been reached. Try again tomorrow.'],
	upstream_busy: [429, 'The AI service is busy. Try again shortly.'],
	client_gone: [499, 'The caller went away.'],
	internal: [500, 'Something went wrong on the server.'],
	upstream_failed: [502, 'The AI service is not available.'],
	upstream_invalid: [502, 'The AI service gave an answer that could not be used.'],
	store_unavailable: [503, 'The app store could not confirm the purchase. Try again later.'],
	database_unavailable: [503, 'The server cannot reach its database. Try again shortly.'],
	upstream_timeout: [504, 'The AI service took too long.'],
} as const;

export type FailureCode = keyof typeof FAILURES;

export interface Failure {
	ok: false;
	reason: FailureCode;
	/** For the log, so never anything that a caller or a model wrote. */
	detail?: string;
	/** For the caller, in place of the code's usual message. */
	message?: string;
}

export type Result<Value> = { ok: true; value: Value } | Failure;

export const succeed = <Value>(value: Value): Result<Value> => ({ ok: true, value });

export const fail = (reason: FailureCode, detail?: string): Failure => ({ ok: false, reason, detail });

/** An error's innermost code or name. Its message is left out, since libraries quote their input there. */
export const errorKind = (error: unknown): string => {
	const { cause, code, name } = Object(error) as { cause?: unknown; code?: unknown; name?: string };
	if (typeof code === 'string') return code;
	return cause ? errorKind(cause) : (name ?? 'unknown');
};
