import type { Billing } from '@/services/billing';
import { onceSuccessful, within } from './promises';

const INSTALL_ID_KEY = 'sayso.installId';
const RECEIPT_KEY = 'sayso.receipt';
const STORE_PATIENCE_MS = 1500;

/** What a request says about its sender. */
export interface Credentials {
	installId(): Promise<string>;
	receipt(): Promise<string | null>;
}

export interface Keychain {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
}

export const createCredentials = (
	keychain: Keychain,
	billing: Pick<Billing, 'currentReceipt'>,
	newId: () => string,
): Credentials => {
	/** The store's last answer since launch. */
	let known: string | null | undefined;

	const askStore = async () => {
		const receipt = await billing.currentReceipt();
		if (receipt === known) return;
		known = receipt;
		await (receipt ? keychain.setItem(RECEIPT_KEY, receipt) : keychain.removeItem(RECEIPT_KEY));
	};

	return {
		installId: onceSuccessful(async () => {
			const saved = await keychain.getItem(INSTALL_ID_KEY);
			if (saved) return saved;
			const id = newId();
			await keychain.setItem(INSTALL_ID_KEY, id);
			return id;
		}),
		// While the store is slow or down its last answer stands, so a subscriber's request never goes out as Free.
		receipt: async () => {
			await within(STORE_PATIENCE_MS, askStore()).catch(() => {});
			return known === undefined ? keychain.getItem(RECEIPT_KEY) : known;
		},
	};
};
