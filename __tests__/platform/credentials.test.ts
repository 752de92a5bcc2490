import { getItemAsync } from 'expo-secure-store';
import { createCredentials } from '@/platform/credentials';
import { keychain } from '@/platform/keychain';

const mockSecrets = new Map();
jest.mock('expo-secure-store', () => ({
	getItemAsync: jest.fn(async (key) => mockSecrets.get(key) ?? null),
	setItemAsync: async (key, value) => void mockSecrets.set(key, value),
	deleteItemAsync: async (key) => void mockSecrets.delete(key),
}));

const down = () => Promise.reject(new Error('The store is down.'));
const launch = (currentReceipt = down) => createCredentials(keychain, { currentReceipt }, () => `${Math.random()}`);

afterEach(() => {
	mockSecrets.clear();
	jest.useRealTimers();
});

test('there is one install ID, for calls made at once and across launches', async () => {
	const first = launch();
	const ids = [...(await Promise.all([first.installId(), first.installId()])), await launch().installId()];
	expect(new Set(ids).size).toBe(1);
});

test('a keychain that cannot be read for a moment does not cost the install ID', async () => {
	const id = await launch().installId();
	const later = launch();
	getItemAsync.mockRejectedValueOnce(new Error('locked'));
	await expect(later.installId()).rejects.toThrow();
	expect(await later.installId()).toBe(id);
});

test('the last receipt stands in while the store is down, also after a restart', async () => {
	const credentials = launch(jest.fn(down).mockResolvedValueOnce('old').mockResolvedValueOnce('renewed'));
	expect(await credentials.receipt()).toBe('old');
	expect(await credentials.receipt()).toBe('renewed');
	expect(await credentials.receipt()).toBe('renewed');
	expect(await launch().receipt()).toBe('renewed');
});

test('a store that never answers holds a call up for a second and a half', async () => {
	await launch(async () => 'proof').receipt();
	jest.useFakeTimers();
	const settled = jest.fn();
	launch(() => new Promise(() => {}))
		.receipt()
		.then(settled);
	await jest.advanceTimersByTimeAsync(1500);
	expect(settled).toHaveBeenCalledWith('proof');
});

test('a receipt is forgotten once the store says that there is none', async () => {
	await launch(async () => 'proof').receipt();
	expect(await launch(async () => null).receipt()).toBeNull();
	expect(await launch().receipt()).toBeNull();
});
