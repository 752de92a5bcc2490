import type { MiddlewareHandler } from 'hono';
import { fail, type Failure, type FailureCode } from '../failures';
import type { BackendEnv } from './context';

/** The time runs from the request's first byte, as the app's own timeout does. */
export const deadline =
	(deadlineMs: number): MiddlewareHandler<BackendEnv> =>
	async (call, next) => {
		const controller = new AbortController();
		const stop = (reason: FailureCode): void => controller.abort(reason);
		const onClose = (): void => stop('client_gone');
		const timer = setTimeout(() => stop('upstream_timeout'), deadlineMs);
		call.env.outgoing.once('close', onClose);
		call.set('signal', controller.signal);
		await next();
		clearTimeout(timer);
		call.env.outgoing.off('close', onClose);
	};

export const whyStopped = (signal: AbortSignal): Failure => fail(signal.reason as FailureCode);
