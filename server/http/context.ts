import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { FAILURES, type Failure } from '../failures';

export interface BackendEnv {
	Bindings: HttpBindings;
	Variables: {
		address: string;
		installId: string;
		/** Aborts, with a failure code as its reason, at the deadline or when the caller goes away. */
		signal: AbortSignal;
		failure?: Failure;
	};
}

export type Call = Context<BackendEnv>;

export const refuse = (call: Call, failure: Failure): Response => {
	const [status, message] = FAILURES[failure.reason];
	call.set('failure', failure);
	return call.json(
		{ error: { code: failure.reason, message: failure.message ?? message } },
		status as ContentfulStatusCode,
	);
};
