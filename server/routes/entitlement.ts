import { z } from 'zod';
import type { EntitlementResponse } from '@/types/api';
import { succeed, type Result } from '../failures';
import { readJson } from '../http/body';
import type { Call } from '../http/context';
import type { BackendParts } from '../parts';
import { checkWithStore } from '../receipts/subscriptions';

const FREE: EntitlementResponse = { tier: 'free', expiresAt: null };

/** The same characters that a header could have carried. */
const bodySchema = z.object({
	receipt: z
		.string()
		.regex(/^[ -~]*$/, 'must be ASCII text')
		.nullish(),
});

const readReceipt = async (call: Call): Promise<Result<z.infer<typeof bodySchema>>> => {
	const receipt = call.req.header('X-Receipt');
	const hasBody = Number(call.req.header('Content-Length')) > 0 || call.req.header('Transfer-Encoding');
	return receipt || !hasBody ? succeed({ receipt }) : readJson(call, bodySchema);
};

/** Always asks the store: the app counts its days of grace from this answer. */
export const entitlement = async (parts: BackendParts, call: Call): Promise<Result<EntitlementResponse>> => {
	const sent = await readReceipt(call);
	if (!sent.ok) return sent;
	if (!sent.value.receipt) return succeed(FREE);
	const known = await checkWithStore(parts, sent.value.receipt);
	if (!known.ok) return known;
	return succeed(known.value ? { tier: 'pro', expiresAt: known.value.expiresAt.toISOString() } : FREE);
};
