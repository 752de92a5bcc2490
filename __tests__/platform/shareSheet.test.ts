import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { shareSheet } from '@/platform/shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PDF = { uri: 'file:///outbox/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };

test('a file is shared with its type', async () => {
	await shareSheet.shareFile(PDF);
	expect(shareAsync).toHaveBeenCalledWith(PDF.uri, { mimeType: 'application/pdf', dialogTitle: 'a.pdf' });
});

test('a second tap while the sheet opens is no error, but a failure is', async () => {
	shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' }).mockRejectedValueOnce(new Error('unreadable'));
	await shareSheet.shareFile(PDF);
	await expect(shareSheet.shareFile(PDF)).rejects.toThrow('unreadable');
});

test.each([
	['sharedAction', Platform.OS === 'ios' ? 'shared' : 'unknown'],
	['dismissedAction', Platform.OS === 'ios' ? 'dismissed' : 'unknown'],
])('text that ends in %s gives %s', async (action, expected) => {
	jest.spyOn(Share, 'share').mockResolvedValue({ action });
	expect(await shareSheet.shareText('Hello')).toBe(expected);
	expect(Share.share).toHaveBeenCalledWith({ message: 'Hello' });
});

test('text is copied', async () => {
	await shareSheet.copyText('Hello');
	expect(setStringAsync).toHaveBeenCalledWith('Hello');
});
