import { succeed, type Result } from '../failures';
import { hashOf } from '../hash';
import type { BackendParts, KnownReceipt } from '../parts';

/** How long the store's word stands before it is asked again, and so how long a refund can go unseen. */
const RECHECK_MS = 60 * 60 * 1000;

/** A renewal cannot be seen during an outage, so a receipt outlives its expiry by the app's own days of grace. */
export const OUTAGE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

const keyOf = ({ policy }: BackendParts, receipt: string): string => hashOf(policy, 'receipt', receipt);

export const recallReceipt = async (parts: BackendParts, receipt?: string): Promise<KnownReceipt | undefined> =>
	receipt ? parts.records.receipts.find(keyOf(parts, receipt)) : undefined;

/** Asks the store, and remembers or forgets the receipt by its answer. Null is Free. */
export const checkWithStore = async (parts: BackendParts, receipt: string): Promise<Result<KnownReceipt | null>> => {
	const verdict = await parts.verifyReceipt(receipt);
	if (!verdict.ok) return verdict;

	const now = Date.now();
	if (!verdict.value || verdict.value.expiresAt <= now) {
		await parts.records.receipts.forget(keyOf(parts, receipt));
		return succeed(null);
	}

	const { id, expiresAt, replaces } = verdict.value;
	// A change of plan keeps the counters of the subscription that it replaced.
	const earlier = (await recallReceipt(parts, receipt)) ?? (await recallReceipt(parts, replaces));
	const known = {
		subscription: earlier?.subscription ?? hashOf(parts.policy, 'subscription', id),
		expiresAt: new Date(expiresAt),
		checkedAt: new Date(now),
	};
	await parts.records.receipts.remember(keyOf(parts, receipt), known);
	return succeed(known);
};

/** The hashed subscription behind a receipt, from memory where that is recent or the store is down. Null is Free. */
export const subscriptionOf = async (parts: BackendParts, receipt?: string): Promise<Result<string | null>> => {
	if (!receipt) return succeed(null);

	const now = Date.now();
	const known = await recallReceipt(parts, receipt);
	if (known && now < Math.min(known.expiresAt.getTime(), known.checkedAt.getTime() + RECHECK_MS)) {
		return succeed(known.subscription);
	}

	const checked = await checkWithStore(parts, receipt);
	if (checked.ok) return succeed(checked.value?.subscription ?? null);
	return known && now < known.expiresAt.getTime() + OUTAGE_GRACE_MS ? succeed(known.subscription) : checked;
};
