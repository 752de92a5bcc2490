import {
	APIException,
	AppStoreServerAPIClient,
	Environment,
	SignedDataVerifier,
	Status,
	type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { errorKind, fail, succeed } from '../failures';
import type { ReceiptVerifier } from '../parts';
import type { AppleSettings } from '../settings/stores';
import { isProProduct, STORE_TIMEOUT_MS } from './storeRules';

interface AppStore {
	signatures: SignedDataVerifier;
	api: AppStoreServerAPIClient;
}

type Send = AppStoreServerAPIClient['makeFetchRequest'];

const appStore = (settings: AppleSettings, environment: Environment, address: string): AppStore => {
	// The library's own transport has a fixed address and no timeout.
	class Client extends AppStoreServerAPIClient {
		protected override makeFetchRequest(...[path, query, method, , headers]: Parameters<Send>): ReturnType<Send> {
			const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
			return fetch(new URL(`${path}?${query}`, address), { method, headers, signal }) as unknown as ReturnType<Send>;
		}
	}
	const { APPLE_BUNDLE_ID: bundleId, APPLE_ROOT_CERT_FILES: roots } = settings;
	return {
		// Online certificate checks would add nothing, since Apple itself is asked about every receipt that passes.
		signatures: new SignedDataVerifier(roots, false, environment, bundleId, settings.APPLE_APP_ID),
		api: new Client(settings.APPLE_KEY_FILE, settings.APPLE_KEY_ID, settings.APPLE_ISSUER_ID, bundleId, environment),
	};
};

/** The library checks the signature, app and environment, and lets a refund or another product through. */
const isPaidPro = ({ productId, revocationDate }: JWSTransactionDecodedPayload): boolean =>
	isProProduct(productId) && revocationDate === undefined;

/** A receipt is a snapshot. Only Apple knows of a later renewal, refund or grace period. */
const accessEndsAt = async ({ api, signatures }: AppStore, id: string): Promise<number | undefined> => {
	const { data = [] } = await api.getAllSubscriptionStatuses(id);
	const latest = data
		.flatMap((group) => group.lastTransactions ?? [])
		.find((item) => item.originalTransactionId === id);
	if (!latest?.signedTransactionInfo) throw new RangeError('Apple left out a subscription that it signed.');
	if (latest.status !== Status.ACTIVE && latest.status !== Status.BILLING_GRACE_PERIOD) return undefined;

	const transaction = await signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo);
	if (!isPaidPro(transaction)) return undefined;
	if (latest.status === Status.ACTIVE) return transaction.expiresDate;
	return (await signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '')).gracePeriodExpiresDate;
};

export const appleVerifier = (settings: AppleSettings): ReceiptVerifier => {
	// App Review buys in Sandbox against the production server. Xcode's environments skip signatures and are never tried.
	const stores = [
		appStore(settings, Environment.PRODUCTION, settings.APPLE_API_URL),
		appStore(settings, Environment.SANDBOX, settings.APPLE_SANDBOX_API_URL),
	];

	return async (receipt) => {
		for (const store of stores) {
			const transaction = await store.signatures.verifyAndDecodeTransaction(receipt).catch(() => null);
			if (!transaction?.originalTransactionId || !isPaidPro(transaction)) continue;
			try {
				const expiresAt = await accessEndsAt(store, transaction.originalTransactionId);
				const id = `apple:${transaction.environment}:${transaction.originalTransactionId}`;
				return succeed(expiresAt ? { id, expiresAt } : null);
			} catch (error) {
				const cause = error instanceof APIException ? `status ${error.httpStatusCode}` : errorKind(error);
				return fail('store_unavailable', `App Store: ${cause}`);
			}
		}
		return succeed(null);
	};
};
