import { Platform } from 'react-native';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import type { CloudFolder } from '@/services/cloudFolder';

/** iOS can list a file that is not downloaded as `.<name>.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

const getPlaceholderName = (name: string): string => `.${name}.icloud`;

/** Returns the root of the app's hidden iCloud container. Returns null on Android, where the library uses Google Drive. */
export const createICloudFolder = (): CloudFolder | null => {
	if (Platform.OS !== 'ios') return null;
	const storage = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });

	return {
		isAvailable: () => storage.isCloudAvailable(),

		list: async () => {
			const entries = await storage.readdir('/');
			return [...new Set(entries.map((entry) => entry.replace(PLACEHOLDER_PATTERN, '$1')))];
		},

		read: async (name) => {
			try {
				return await storage.readFile(name);
			} catch {
				// `triggerSync` can reject just after a reinstall. The next sync calls it again.
				await storage.triggerSync(name).catch(() => undefined);
				return null;
			}
		},

		write: (name, text) => storage.writeFile(name, text),

		remove: async (name) => {
			for (const entry of [name, getPlaceholderName(name)]) {
				if (await storage.exists(entry)) await storage.unlink(entry);
			}
		},
	};
};
