import { HttpResponse } from 'msw';
import { readTestReceipt } from '@/dev/receipts';
import { FAILURES, type FailureCode } from '@/server/failures';
import { writeReminder } from '@/dev/server/priceBookModel';
import {
	draftRequestSchema,
	QUOTA_SPENT,
	reminderRequestSchema,
	type DraftResponse,
	type EntitlementResponse,
	type TextResponse,
	type WireLine,
} from '@/types/api';
import { PLAN_LIMITS } from '@/utils/plan/limits';
import { monthKeyOf } from '@/utils/plan/month';
import { draftFromText } from '@/utils/drafting';
import type { StandInSwitch } from './switches';

interface StandInCall {
	installId: string;
	receipt: string;
	body: unknown;
	behavior: StandInSwitch;
}

/** A mock cannot hear, so every recording says this. The dev server's own `/transcribe` really listens. */
export const STAND_IN_TRANSCRIPT = 'service call, two hours labor, faucet part one forty';

export const draftsUsed = new Map<string, number>();

export const refusal = (code: FailureCode) => {
	const [status, message] = FAILURES[code];
	return HttpResponse.json({ error: { code, message } }, { status });
};

const activePurchase = (receipt: string) => {
	const purchase = readTestReceipt(receipt);
	return purchase && purchase.expiresAt > Date.now() ? purchase : null;
};

const allowanceOf = ({ installId, receipt }: StandInCall) => {
	const purchase = activePurchase(receipt);
	if (!purchase) return { key: installId, limit: PLAN_LIMITS.freeDrafts, resetsAt: null };
	const now = new Date();
	return {
		key: `${purchase.subscriptionId} ${monthKeyOf(now.getTime())}`,
		limit: PLAN_LIMITS.proDraftsPerMonth,
		resetsAt: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString(),
	};
};

/** Every line gets a believable price that nobody gave, with a claim to match. */
const withMadeUpPrice = (line: WireLine): WireLine => ({
	...line,
	unitPrice: Math.floor(line.unitPrice ?? 0) + 37.75,
	priceSource: line.priceSource === 'none' ? 'book' : line.priceSource,
});

const draft = (call: StandInCall) => {
	const job = draftRequestSchema.safeParse(call.body);
	if (!job.success) return refusal('bad_request');
	const { key, limit, resetsAt } = allowanceOf(call);
	const before = draftsUsed.get(key) ?? 0;
	if (call.behavior === 'quota-spent' || before >= limit) return refusal(QUOTA_SPENT);

	const lines = draftFromText(job.data.redactedText, job.data.priceBook);
	const used = before + (lines.length > 0 ? 1 : 0);
	draftsUsed.set(key, used);
	return HttpResponse.json<DraftResponse>({
		lines: call.behavior === 'made-up-prices' ? lines.map(withMadeUpPrice) : lines,
		usage: { used, limit, resetsAt },
	});
};

const reminder = ({ receipt, body, behavior }: StandInCall) => {
	const facts = reminderRequestSchema.safeParse(body);
	if (!facts.success) return refusal('bad_request');
	if (!activePurchase(receipt)) return refusal('pro_only');
	const amountDue = behavior === 'wrong-reminder' ? facts.data.amountDue.replace(/\d/, '9$&') : facts.data.amountDue;
	return HttpResponse.json<TextResponse>({ text: writeReminder({ ...facts.data, amountDue }) });
};

const entitlement = ({ receipt, body }: StandInCall) => {
	const purchase = activePurchase(receipt || Object(body).receipt || '');
	return HttpResponse.json<EntitlementResponse>(
		purchase
			? { tier: 'pro', expiresAt: new Date(purchase.expiresAt).toISOString() }
			: { tier: 'free', expiresAt: null },
	);
};

export const ANSWERS: Record<string, (call: StandInCall) => Response> = {
	'/draft': draft,
	'/transcribe': () => HttpResponse.json<TextResponse>({ text: STAND_IN_TRANSCRIPT }),
	'/reminder': reminder,
	'/entitlement': entitlement,
};
