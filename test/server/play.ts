import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PRO_PRODUCT_IDS } from '@/types/api';
import { sendJson, startLoopback } from './loopback';
import { APP_ID, claimsOf, DAY, pemOf } from './storeKeys';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASE_PATH = /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/subscriptionsv2\/tokens\/([^/?]+)$/;

const newRecord = () => ({
	token: `${randomBytes(12).toString('hex')}.AO-J1O${randomBytes(60).toString('base64url')}`,
	packageName: APP_ID,
	productId: PRO_PRODUCT_IDS.year as string,
	state: 'ACTIVE',
	expiresAt: Date.now() + 365 * DAY,
	linkedPurchaseToken: undefined as string | undefined,
});
type PlayRecord = ReturnType<typeof newRecord>;

/** Google's token exchange for a service account, and the Play Developer API's subscription look-up. */
export const startLoopbackPlay = async (folder: string) => {
	const account = generateKeyPairSync('rsa', { modulusLength: 2048 });
	const accessToken = randomBytes(12).toString('hex');
	const records = new Map<string, PlayRecord>();
	const state = { outage: null as number | 'silent' | null, lookUps: 0 };

	const server = await startLoopback(({ url = '', headers }, body, response) => {
		const refuse = (code: number) => sendJson(response, code, { error: { code, message: `Refused: ${url}` } });
		if (state.outage) return state.outage === 'silent' || refuse(state.outage);
		if (url === '/token') {
			const claims = claimsOf(new URLSearchParams(body.toString()).get('assertion') ?? '', account.publicKey);
			return claims?.scope === SCOPE
				? sendJson(response, 200, { access_token: accessToken, expires_in: 3600 })
				: refuse(400);
		}
		if (headers.authorization !== `Bearer ${accessToken}`) return refuse(401);

		state.lookUps++;
		const [, packageName, token = ''] = PURCHASE_PATH.exec(url) ?? [];
		const record = records.get(decodeURIComponent(token));
		if (!record || record.packageName !== packageName) return refuse(400);
		if (record.expiresAt < Date.now() - 60 * DAY) return refuse(410);
		return sendJson(response, 200, {
			subscriptionState: `SUBSCRIPTION_STATE_${record.state}`,
			acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
			linkedPurchaseToken: record.linkedPurchaseToken,
			lineItems: [{ productId: record.productId, expiryTime: new Date(record.expiresAt).toISOString() }],
		});
	});

	const variables = {
		PLAY_PACKAGE_NAME: APP_ID,
		PLAY_SERVICE_ACCOUNT_FILE: join(folder, 'account.json'),
		PLAY_API_URL: server.url,
	};
	const key = {
		client_email: 'play@example.com',
		private_key: pemOf(account.privateKey),
		token_uri: `${server.url}/token`,
	};
	writeFileSync(variables.PLAY_SERVICE_ACCOUNT_FILE, JSON.stringify(key));

	const sell = (changes: Partial<PlayRecord> = {}) => {
		const record = { ...newRecord(), ...changes };
		records.set(record.token, record);
		return { receipt: record.token, record };
	};

	return Object.assign(state, { variables, sell, stop: server.stop });
};
