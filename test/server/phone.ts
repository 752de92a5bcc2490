import { randomUUID } from 'node:crypto';
import type { DraftRequest, ReminderRequest } from '@/types/api';

export const JOB: DraftRequest = {
	redactedText: 'service call, 2 hours labor, faucet part 140',
	priceBook: [
		{ name: 'Service call', kind: 'fee', unit: 'each', price: 89, aliases: [] },
		{ name: 'Labor', kind: 'labor', unit: 'hr', price: 95, aliases: [] },
	],
};

export const FACTS: ReminderRequest = {
	number: 'INV-0007',
	amountDue: '$419.00',
	dueDate: 'March 3, 2027',
	daysOverdue: 9,
	remindersSent: 0,
};

/** A new install that calls the server at `url`. `headers` go with every call. */
export const newPhone = (url: string, headers: Record<string, string> = {}) => {
	const installId = randomUUID();
	const send = async (path: string, init: RequestInit = {}) => {
		const response = await fetch(url + path, {
			...init,
			headers: { 'X-Install-Id': installId, ...headers, ...init.headers },
		});
		return { status: response.status, headers: response.headers, body: await response.json() };
	};
	const post = (path: string, body: unknown, signal?: AbortSignal) =>
		send(path, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body), signal });

	return {
		installId,
		send,
		post,
		draft: (job: unknown = JOB, signal?: AbortSignal) => post('/draft', job, signal),
		reminder: (facts: unknown = FACTS) => post('/reminder', facts),
		entitlement: () => send('/entitlement', { method: 'POST' }),
		transcribe: (body: BodyInit = 'some audio', type = 'audio/mp4') =>
			send('/transcribe', { method: 'POST', headers: { 'Content-Type': type }, body }),
	};
};

/** An answer in short: `200`, or its status and error code, as in `403 quota_spent`. */
export const verdictOf = async (answer: Promise<{ status: number; body: any }>) => {
	const { status, body } = await answer;
	return `${status} ${body.error?.code ?? ''}`.trim();
};

/** Makes the calls all at once, and counts each verdict. */
export const tally = async (times: number, call: (index: number) => Promise<{ status: number; body: any }>) => {
	const counts: Record<string, number> = {};
	const verdicts = await Promise.all(Array.from({ length: times }, (_, index) => verdictOf(call(index))));
	for (const verdict of verdicts) counts[verdict] = (counts[verdict] ?? 0) + 1;
	return counts;
};
