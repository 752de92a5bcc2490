import type { Outcome, Unsubscribe } from '@/types/basics';
import type { StorePlan } from '@/types/plan';

export type PurchaseFailure = 'cancelled' | 'pending' | 'failed';

/** The app store's billing. A receipt is opaque: only the backend reads it. A call rejects when the store is down. */
export interface Billing {
	getPlans(): Promise<StorePlan[]>;
	/** Gives the new receipt. */
	purchase(planId: string): Promise<Outcome<string, PurchaseFailure>>;
	/** May ask the user to sign in to the store. */
	restore(): Promise<string | null>;
	/** Null when the store says that there is no subscription. */
	currentReceipt(): Promise<string | null>;
	/** Tells the store that a purchase was delivered. Called only once the backend has verified the receipt. */
	finish(receipt: string): Promise<void>;
	/** Reports renewals, and purchases that complete outside `purchase`. */
	onReceipt(listener: () => void): Unsubscribe;
	/** Opens the store's page for changing or cancelling the subscription. */
	manage(): Promise<void>;
}
