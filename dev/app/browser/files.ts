import { shareSheet } from '@/platform/shareSheet';
import type { Files, LocalFile, ShareSheet } from '@/services/files';
import { addToLog } from '../store';

export const blobFile = (blob: Blob, name: string): LocalFile => ({
	uri: URL.createObjectURL(blob),
	name,
	mimeType: blob.type,
});

const chooseFile = () =>
	new Promise<File | undefined>((resolve) => {
		const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
		input.onchange = input.oncancel = () => {
			resolve(input.files?.[0]);
			input.remove();
		};
		document.body.append(input);
		input.click();
	});

export const browserFiles: Files = {
	saveText: async (name, type, text) => blobFile(new Blob([text], { type }), name),
	pickText: async (maxBytes) => {
		const file = await chooseFile();
		if (!file) return { ok: false, reason: 'cancelled' };
		return file.size > maxBytes ? { ok: false, reason: 'too_large' } : { ok: true, value: await file.text() };
	},
	saveLogo: async (logo) => logo,
};

/** A shared file downloads. Shared text is copied, and recorded in the dev store. */
export const browserShareSheet: ShareSheet = {
	shareFile: async ({ uri, name }) => Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
	shareText: async (text) => {
		addToLog('sharedTexts', text);
		await shareSheet.copyText(text);
		return 'shared';
	},
	copyText: shareSheet.copyText,
};
