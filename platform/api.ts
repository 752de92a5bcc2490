import type { z } from 'zod';
import type { Api, ApiFailure, ApiOutcome } from '@/services/api';
import {
	draftResponseSchema,
	entitlementResponseSchema,
	errorResponseSchema,
	healthResponseSchema,
	QUOTA_SPENT,
	textResponseSchema,
} from '@/types/api';
import type { Credentials } from './credentials';

const TIMEOUT_MS = 30_000;

interface OutgoingRequest {
	method: 'GET' | 'POST';
	headers: Record<string, string>;
	body?: string | Blob;
}

export type Send = (url: string, request: OutgoingRequest & { signal: AbortSignal }) => Promise<Response>;

interface ApiOptions extends Credentials {
	baseUrl: string;
	send?: Send;
}

const parseJson = (text: string): unknown => {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
};

const getFailureReason = ({ status, headers }: Response, body: unknown): ApiFailure => {
	if (status >= 500) return 'unavailable';
	// With Retry-After, the remaining quota is only leased by unfinished requests and may be released.
	if (headers.has('Retry-After')) return 'refused';
	const code = errorResponseSchema.safeParse(body).data?.error.code;
	if (code === QUOTA_SPENT) return 'quota';
	return code === 'monthly_cap' ? code : 'refused';
};

export const createApi = ({
	baseUrl,
	installId,
	receipt,
	send = (url, request) => fetch(url, request),
}: ApiOptions): Api => {
	const call = async <Value>(
		path: string,
		schema: z.ZodType<Value>,
		request: OutgoingRequest | Promise<OutgoingRequest>,
		cancel?: AbortSignal,
	): Promise<ApiOutcome<Value>> => {
		const controller = new AbortController();
		const abort = () => controller.abort();
		const timer = setTimeout(abort, TIMEOUT_MS);
		cancel?.addEventListener('abort', abort);
		if (cancel?.aborted) abort();
		try {
			const response = await send(baseUrl + path, { ...(await request), signal: controller.signal });
			const body = parseJson(await response.text());
			if (!response.ok) return { ok: false, reason: getFailureReason(response, body) };
			const answer = schema.safeParse(body);
			return answer.success ? { ok: true, value: answer.data } : { ok: false, reason: 'invalid' };
		} catch {
			// Expo's fetch throws the same error for an abort as for a lost connection, so the signals tell them apart.
			if (cancel?.aborted) return { ok: false, reason: 'cancelled' };
			return { ok: false, reason: controller.signal.aborted ? 'timeout' : 'unreachable' };
		} finally {
			clearTimeout(timer);
			cancel?.removeEventListener('abort', abort);
		}
	};

	const post = async (contentType: string, body: string | Blob, readReceipt = receipt): Promise<OutgoingRequest> => {
		const [id, proof] = await Promise.all([installId(), readReceipt()]);
		const headers = { 'Content-Type': contentType, 'X-Install-Id': id, ...(proof && { 'X-Receipt': proof }) };
		return { method: 'POST', headers, body };
	};

	const postJson = (body: object, readReceipt?: Credentials['receipt']) =>
		post('application/json', JSON.stringify(body), readReceipt);

	return {
		health: () => call('/health', healthResponseSchema, { method: 'GET', headers: {} }),
		draft: (request, signal) => call('/draft', draftResponseSchema, postJson(request), signal),
		transcribe: (audio) => call('/transcribe', textResponseSchema, post(audio.type, audio)),
		reminder: (request) => call('/reminder', textResponseSchema, postJson(request)),
		entitlement: (proof) => {
			const request = postJson({}, async () => proof);
			return call('/entitlement', entitlementResponseSchema, request);
		},
	};
};
