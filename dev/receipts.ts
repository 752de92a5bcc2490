export interface TestPurchase {
	subscriptionId: string;
	/** Milliseconds since 1970. */
	expiresAt: number;
}

const RECEIPT_FORM = /^test-receipt:(\d{1,15}):(.+)$/;

/** A receipt for a purchase that no store made. Only the dev server accepts it. */
export const testReceipt = ({ subscriptionId, expiresAt }: TestPurchase): string =>
	`test-receipt:${Math.round(expiresAt)}:${subscriptionId}`;

export const readTestReceipt = (receipt: string): TestPurchase | null => {
	const [, expiresAt, subscriptionId] = RECEIPT_FORM.exec(receipt) ?? [];
	return subscriptionId ? { subscriptionId, expiresAt: Number(expiresAt) } : null;
};
