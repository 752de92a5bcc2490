import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import type { WireLine } from '@/types/api';
import { sendJson, startLoopback } from './loopback';

export const MODEL_KEY = 'loopback-key';

export const MODEL_LINE: WireLine = {
	quote: 'service call',
	item: 'Service call',
	kind: 'fee',
	description: 'Service call',
	qty: 1,
	unit: 'each',
	unitPrice: 89,
	priceSource: 'book',
};

const AUDIO_FILE = /\.(flac|mp3|mp4|mpeg|mpga|m4a|ogg|wav|webm)$/;

/** Takes over an answer. `usual` sends the one that the model would have given. */
export type Reply = (response: ServerResponse, usual: () => void) => unknown;

export const completion =
	(message: { content?: string | null; refusal?: string }, finishReason = 'stop') =>
	(response: ServerResponse) =>
		sendJson(response, 200, {
			choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', refusal: null, ...message } }],
		});

export const answering = (answer: unknown) => completion({ content: JSON.stringify(answer) });

/** Strict mode: every property required, no others allowed, and none of the keywords that it lacks. */
const isStrict = (schema: any): boolean => {
	if (typeof schema !== 'object' || schema === null) return true;
	if (schema.allOf || schema.not || schema.if) return false;
	if (schema.type !== 'object') return Object.values(schema).every(isStrict);
	return (
		schema.additionalProperties === false &&
		Object.entries(schema.properties).every(([name, value]) => schema.required.includes(name) && isStrict(value))
	);
};

/** An OpenAI-compatible model and speech server. It refuses a wrong key, a lax schema and a nameless audio format. */
export const startLoopbackModel = async () => {
	const state = {
		reply: null as Reply | null,
		requests: [] as { url: string; headers: IncomingHttpHeaders; body: any }[],
	};

	const server = await startLoopback(async ({ url = '', headers }, bytes, response) => {
		const refuse = (status: number, message: string) => sendJson(response, status, { error: { message } });
		const accept = (body: unknown, usual: () => void) => {
			state.requests.push({ url, headers, body });
			return state.reply ? state.reply(response, usual) : usual();
		};
		if (headers.authorization !== `Bearer ${MODEL_KEY}`) return refuse(401, 'Wrong key');

		if (url.startsWith('/v1/chat/completions')) {
			const body = JSON.parse(bytes.toString());
			const { name, strict, schema } = body.response_format?.json_schema ?? {};
			if (!strict || schema.type !== 'object' || !isStrict(schema)) return refuse(400, 'Invalid schema');
			const answer = name === 'estimate_lines' ? { lines: [MODEL_LINE] } : { text: 'Hi [CUSTOMER], please pay.' };
			return accept(body, () => answering(answer)(response));
		}
		if (url.startsWith('/v1/audio/transcriptions')) {
			const form = await new Response(bytes, { headers: { 'Content-Type': headers['content-type']! } }).formData();
			const body = Object.fromEntries(form as unknown as Iterable<[string, File]>);
			if (!body.model || !AUDIO_FILE.test(body.file?.name ?? '')) return refuse(400, 'Unsupported file');
			return accept(body, () => sendJson(response, 200, { text: ' Service call. ' }));
		}
		return refuse(404, 'Unknown path');
	});

	/** Keeps every answer back until the function that it gives is called. */
	const hold = () => {
		const waiting: (() => void)[] = [];
		state.reply = (_, usual) => waiting.push(usual);
		return () => {
			state.reply = null;
			waiting.forEach((send) => send());
		};
	};

	return Object.assign(state, server, { url: `${server.url}/v1`, hold });
};
