import { http, HttpResponse } from 'msw';
import type { HealthResponse } from '@/types/api';
import { ANSWERS, draftsUsed, refusal } from './answers';
import { STAND_IN_HEADER, STAND_IN_SWITCHES, type StandInSwitch } from './switches';

/** Past the app's 30-second timeout. */
const SLOW_MS = 35_000;

const FAULTS: Partial<Record<StandInSwitch, () => Response>> = {
	'invalid-json': () => new HttpResponse('{"lines": [{"kind": ', { headers: { 'Content-Type': 'application/json' } }),
	'refuse-429': () => refusal('rate_limited'),
	'refuse-403': () => refusal('model_refused'),
	'server-error': () => refusal('internal'),
};

let recorded: { installId: string; path: string; body: unknown }[] = [];

/** What reached the stand-in, oldest first, from one install or from all. Of a recording, only its type and size. */
export const recordedRequests = (installId?: string) =>
	recorded
		.filter((request) => installId === undefined || request.installId === installId)
		.map(({ path, body }) => ({ path, body }));

/** Forgets the recorded requests and the drafts used. */
export const resetStandIn = () => {
	recorded = [];
	draftsUsed.clear();
};

const bodyOf = async (path: string, request: Request): Promise<unknown> =>
	path === '/transcribe'
		? { contentType: request.headers.get('Content-Type'), bytes: (await request.arrayBuffer()).byteLength }
		: request.json().catch(() => null);

const dawdle = (signal: AbortSignal) =>
	new Promise<void>((resolve) => {
		if (signal.aborted) return resolve();
		const timer = setTimeout(resolve, SLOW_MS);
		signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
	});

/**
 * The four calls and /health, under any base address. `fallback` is the switch of a request that names none:
 * `server.use(...handlersFor('offline'))`. Only `offline` touches /health.
 */
export const handlersFor = (fallback: StandInSwitch) => {
	const switchOf = (request: Request) => {
		const name = request.headers.get(STAND_IN_HEADER) ?? fallback;
		return STAND_IN_SWITCHES.find(({ value }) => value === name)?.value;
	};

	const health = http.get('*/health', ({ request }) =>
		switchOf(request) === 'offline'
			? HttpResponse.error()
			: HttpResponse.json<HealthResponse>({
					textRecipient: 'the Sayso dev server',
					audioRecipient: 'the Sayso dev server',
					speechAvailable: true,
				}),
	);

	const calls = Object.entries(ANSWERS).map(([path, answer]) =>
		http.post(`*${path}`, async ({ request }) => {
			const behavior = switchOf(request);
			const installId = request.headers.get('X-Install-Id');
			if (behavior === 'offline') return HttpResponse.error();
			if (!behavior || !installId) return refusal('bad_request');

			const body = await bodyOf(path, request);
			recorded.push({ installId, path, body });
			if (behavior === 'slow') await dawdle(request.signal);
			if (request.signal.aborted) return refusal('client_gone');
			const receipt = request.headers.get('X-Receipt') ?? '';
			return FAULTS[behavior]?.() ?? answer({ installId, receipt, body, behavior });
		}),
	);

	return [health, ...calls];
};

export const handlers = handlersFor('normal');
