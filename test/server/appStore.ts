import { generateKeyPairSync, randomInt } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PRO_PRODUCT_IDS } from '@/types/api';
import { generateChain } from './certificateChain';
import { sendJson, startLoopback } from './loopback';
import { APP_ID, claimsOf, DAY, pemOf } from './storeKeys';

/** What Apple knows now. A test changes it after the receipt was signed, as a renewal or a refund does. */
interface AppleRecord {
	status: number;
	transaction: { environment: string; originalTransactionId: string; expiresDate: number } & Record<string, unknown>;
	gracePeriodExpiresDate?: number;
}

/** The subscription status call of the App Store Server API, in Production and Sandbox, under a generated root. */
export const startLoopbackAppStore = async (folder: string) => {
	const chain = generateChain();
	const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
	const records = new Map<string, AppleRecord>();
	const state = { outage: null as number | 'silent' | null };

	const serve = (environment: string) =>
		startLoopback(({ url = '', headers }, _, response) => {
			if (state.outage) return state.outage === 'silent' || sendJson(response, state.outage, {});
			const claims = claimsOf(headers.authorization?.replace('Bearer ', '') ?? '', apiKey.publicKey);
			if (claims?.bid !== APP_ID) return sendJson(response, 401, {});
			const record = records.get(/^\/inApps\/v1\/subscriptions\/(\d+)/.exec(url)?.[1] ?? '');
			if (record?.transaction.environment !== environment) return sendJson(response, 404, { errorCode: 4040010 });

			const { status, transaction, gracePeriodExpiresDate } = record;
			const latest = {
				status,
				originalTransactionId: transaction.originalTransactionId,
				signedTransactionInfo: chain.sign(transaction),
				signedRenewalInfo: chain.sign({ environment, gracePeriodExpiresDate }),
			};
			return sendJson(response, 200, { environment, bundleId: APP_ID, data: [{ lastTransactions: [latest] }] });
		});
	const [production, sandbox] = await Promise.all([serve('Production'), serve('Sandbox')]);

	const variables = {
		APPLE_BUNDLE_ID: APP_ID,
		APPLE_APP_ID: '1234567890',
		APPLE_ROOT_CERT_FILES: join(folder, 'root.cer'),
		APPLE_ISSUER_ID: 'test-issuer',
		APPLE_KEY_ID: 'TESTKEY',
		APPLE_KEY_FILE: join(folder, 'key.p8'),
		APPLE_API_URL: production.url,
		APPLE_SANDBOX_API_URL: sandbox.url,
	};
	writeFileSync(variables.APPLE_ROOT_CERT_FILES, chain.root);
	writeFileSync(variables.APPLE_KEY_FILE, pemOf(apiKey.privateKey));

	const sell = (changes: object = {}) => {
		const transaction = {
			bundleId: APP_ID,
			environment: 'Production',
			productId: PRO_PRODUCT_IDS.month,
			originalTransactionId: String(randomInt(1e12)),
			transactionId: String(randomInt(1e12)),
			signedDate: Date.now(),
			expiresDate: Date.now() + 30 * DAY,
			...changes,
		};
		const record: AppleRecord = { status: transaction.expiresDate > Date.now() ? 1 : 2, transaction };
		records.set(transaction.originalTransactionId, record);
		return { receipt: chain.sign(transaction), record };
	};

	return Object.assign(state, { variables, sell, stop: () => Promise.all([production.stop(), sandbox.stop()]) });
};
