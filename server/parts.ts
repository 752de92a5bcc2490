import type { Logger } from 'pino';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { DraftRequest, ReminderRequest, WireLine } from '@/types/api';
import type { Result } from './failures';

export interface Model {
	/** Who receives the text, as the consent sheet names them. */
	recipient: string;
	draft(request: DraftRequest, signal: AbortSignal): Promise<Result<WireLine[]>>;
	remind(facts: ReminderRequest, signal: AbortSignal): Promise<Result<string>>;
}

export interface Recording {
	bytes: ArrayBuffer;
	contentType: string;
	extension: string;
}

export interface Speech {
	recipient: string;
	transcribe(recording: Recording, signal: AbortSignal): Promise<Result<string>>;
}

export interface Subscription {
	/** The same across renewals, phones and reinstalls. */
	id: string;
	/** When access ends, with any grace that the store gives. Milliseconds since 1970. */
	expiresAt: number;
	/** The receipt that this one took over from, on a change of plan. */
	replaces?: string;
}

/** Gives null for a receipt that grants nothing. A store that cannot say is a failure, never null. */
export type ReceiptVerifier = (receipt: string) => Promise<Result<Subscription | null>>;

/** A verified receipt as it is stored. `subscription` is a hash. */
export interface KnownReceipt {
	subscription: string;
	expiresAt: Date;
	checkedAt: Date;
}

export interface ReceiptMemory {
	find(key: string): Promise<KnownReceipt | undefined>;
	remember(key: string, receipt: KnownReceipt): Promise<void>;
	forget(key: string): Promise<void>;
}

/** A counter and its limit. The key is a hash that covers the period too, so a new period is a new counter. */
export interface Allowance {
	key: string;
	limit: number;
	resetsAt: Date | null;
}

/**
 * One use, held while the work runs. Left alone, it runs out by itself. Ending it either way gives the counter's
 * count, or null when it had run out and gone to another request.
 */
interface Lease {
	keep(): Promise<number | null>;
	giveBack(): Promise<number | null>;
}

export interface Meter {
	/** Null when the counted and the held uses have reached the limit. */
	reserve(allowance: Allowance, leaseMs: number): Promise<Lease | null>;
	/** Returns the committed count, excluding leases. */
	getUsedCount(allowance: Allowance): Promise<number>;
	/** Counts one use at once. False at the limit. */
	spend(allowance: Allowance): Promise<boolean>;
	/** Takes one counted use off again. */
	refund(allowance: Allowance): Promise<void>;
}

/** All that outlives a request. */
export interface Records {
	meter: Meter;
	receipts: ReceiptMemory;
	rateLimiter(options: { points: number; duration: number }): RateLimiterAbstract;
	/** Rejects when the records cannot be reached. */
	ping(): Promise<void>;
	close(): Promise<void>;
}

/** A limit of null is lifted. */
export interface Policy {
	hashSecret: string;
	trustedProxies: number;
	deadlineMs: number;
	requestsPerMinute: number | null;
	freeCallsPerDay: number | null;
	freeCallsPerAddressPerDay: number | null;
}

/** What an entry hands to the backend. */
export interface BackendParts {
	model: Model;
	speech: Speech | null;
	verifyReceipt: ReceiptVerifier;
	records: Records;
	policy: Policy;
	logger: Logger;
}
