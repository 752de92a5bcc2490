import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { ShareSheet } from '@/services/files';

export const shareSheet: ShareSheet = {
	shareFile: ({ uri, name, mimeType }) =>
		shareAsync(uri, { mimeType, dialogTitle: name }).catch((error: { code?: string }) => {
			// Android's answer to a second tap while the sheet is opening.
			if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
		}),
	shareText: async (message) => {
		const { action } = await Share.share({ message });
		if (Platform.OS === 'android') return 'unknown';
		return action === Share.dismissedAction ? 'dismissed' : 'shared';
	},
	copyText: async (text) => {
		await setStringAsync(text);
	},
};
