import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { errorKind, fail, succeed } from '../failures';
import type { ReceiptVerifier, Subscription } from '../parts';
import type { PlaySettings } from '../settings/stores';
import { isProProduct, STORE_TIMEOUT_MS } from './storeRules';

/** A canceled subscription is paid for until it expires. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => `SUBSCRIPTION_STATE_${state}`);

/** Google's verdicts on a token: malformed or another app's, unknown, long expired. Other statuses are our trouble. */
const NO_SUCH_PURCHASE = [400, 404, 410];

const purchaseSchema = z.object({
	subscriptionState: z.string(),
	linkedPurchaseToken: z.string().optional(),
	lineItems: z
		.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }))
		.default([]),
});

const subscriptionIn = (purchase: z.infer<typeof purchaseSchema>, token: string): Subscription | null => {
	const ends = purchase.lineItems.flatMap(({ productId, expiryTime }) =>
		isProProduct(productId) && expiryTime ? [Date.parse(expiryTime)] : [],
	);
	if (ends.length === 0 || !PAID_STATES.includes(purchase.subscriptionState)) return null;
	const replaces = purchase.linkedPurchaseToken;
	return { id: `play:${replaces ?? token}`, expiresAt: Math.max(...ends), replaces };
};

export const playVerifier = (settings: PlaySettings): ReceiptVerifier => {
	const account = settings.PLAY_SERVICE_ACCOUNT_FILE;
	const auth = new JWT({
		email: account.client_email,
		key: account.private_key,
		scopes: ['https://www.googleapis.com/auth/androidpublisher'],
		// The library ignores the key file's token address, and would wait for it forever.
		transporterOptions: { timeout: STORE_TIMEOUT_MS, fetchImplementation: (_, init) => fetch(account.token_uri, init) },
	});
	const tokens = `/androidpublisher/v3/applications/${settings.PLAY_PACKAGE_NAME}/purchases/subscriptionsv2/tokens/`;

	return async (token) => {
		// Escaping leaves dots alone, and `..` would name another path.
		if (token.startsWith('.')) return succeed(null);
		try {
			const response = await fetch(new URL(tokens + encodeURIComponent(token), settings.PLAY_API_URL), {
				headers: await auth.getRequestHeaders(),
				signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
			});
			const answer = await response.text();
			if (NO_SUCH_PURCHASE.includes(response.status)) return succeed(null);
			if (!response.ok) return fail('store_unavailable', `Google Play: status ${response.status}`);
			return succeed(subscriptionIn(purchaseSchema.parse(JSON.parse(answer)), token));
		} catch (error) {
			return fail('store_unavailable', `Google Play: ${errorKind(error)}`);
		}
	};
};
