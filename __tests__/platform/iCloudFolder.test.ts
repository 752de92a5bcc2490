import { TurboModuleRegistry } from 'react-native';
import { androidTest, iosTest } from './fakes/os';

// The library's JavaScript runs for real. This fake follows its Swift module, ios/CloudStorageCloudKit.swift.
const entries = new Map();
const createNativeError = (code) => Object.assign(new Error(code), { code });
const nativeModule = {
	isCloudAvailable: jest.fn(async () => true),
	listFiles: jest.fn(async () => [...entries.keys()]),
	fileExists: async (path) => entries.has(path),
	createFile: jest.fn(async (path, text) => void entries.set(path, text)),
	triggerSync: jest.fn(async () => undefined),
	readFile: async (path) => entries.get(path) ?? Promise.reject(createNativeError('ERR_FILE_NOT_FOUND')),
	deleteFile: async (path) => entries.delete(path) || Promise.reject(createNativeError('ERR_DELETE_ERROR')),
};

const getTurboModule = TurboModuleRegistry.get;
jest
	.spyOn(TurboModuleRegistry, 'get')
	.mockImplementation((name) => (name === 'CloudStorageCloudKit' ? nativeModule : getTurboModule(name)));
const { createICloudFolder } = jest.requireActual('@/platform/iCloudFolder');

beforeEach(() => entries.clear());

androidTest('has no cloud folder, so nothing reaches Google Drive', () => {
	expect(createICloudFolder()).toBeNull();
});

iosTest('is unavailable without an iCloud identity', async () => {
	const folder = createICloudFolder();
	nativeModule.isCloudAvailable.mockResolvedValueOnce(false);

	expect(await folder.isAvailable()).toBe(false);
});

iosTest('writes to the hidden scope and reads the text back', async () => {
	const folder = createICloudFolder();
	await folder.write('a.json', 'text');

	expect(nativeModule.createFile).toHaveBeenCalledWith('a.json', 'text', 'app_data', true);
	expect(await folder.read('a.json')).toBe('text');
});

iosTest('lists a placeholder once, under the name of its file', async () => {
	entries.set('a.json', '').set('.a.json.icloud', '').set('.b.json.icloud', '');

	expect(await createICloudFolder().list()).toEqual(['a.json', 'b.json']);
});

iosTest('rejects instead of listing an unreadable container as empty', async () => {
	nativeModule.listFiles.mockRejectedValueOnce(createNativeError('ERR_READ_ERROR'));

	await expect(createICloudFolder().list()).rejects.toMatchObject({ code: 'ERR_READ_ERROR' });
});

iosTest('starts the download of a placeholder and returns null', async () => {
	entries.set('.b.json.icloud', '');

	expect(await createICloudFolder().read('b.json')).toBeNull();
	expect(nativeModule.triggerSync).toHaveBeenCalledWith('b.json', 'app_data');
});

iosTest('returns null if the download cannot start', async () => {
	nativeModule.triggerSync.mockRejectedValueOnce(createNativeError('ERR_FILE_NOT_DOWNLOADABLE'));

	expect(await createICloudFolder().read('b.json')).toBeNull();
});

iosTest('removes a file and a placeholder, and ignores a missing file', async () => {
	entries.set('a.json', '').set('.b.json.icloud', '');
	for (const name of ['a.json', 'b.json', 'c.json']) await createICloudFolder().remove(name);

	expect(entries.size).toBe(0);
});
