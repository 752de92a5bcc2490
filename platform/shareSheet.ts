import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '@/services/files';

export const shareSheet: ShareSheet = {
	shareFile: ({ uri, name, mimeType }) =>
		shareAsync(uri, { mimeType, dialogTitle: name }).catch((error: { code?: string }) => {
			// Android's answer to a second tap while the sheet is opening.
			if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
		}),
	shareText: async (message) => (await Share.share({ message })).action !== Share.dismissedAction,
	copyText: async (text) => {
		await setStringAsync(text);
	},
};
