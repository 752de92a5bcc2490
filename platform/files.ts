import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File } from 'expo-file-system';
import type { Files } from '@/services/files';
import { folder, outboxFile } from './folders';

export const files: Files = {
	saveText: async (name, mimeType, text) => {
		const file = outboxFile(name);
		file.write(text);
		return { uri: file.uri, name: file.name, mimeType };
	},

	pickText: async (maxBytes) => {
		// No filter by type: apps label a CSV file in too many ways, and a filter would gray it out.
		const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
		if (!file) return { ok: false, reason: 'cancelled' };
		if (file.size > maxBytes) return { ok: false, reason: 'too_large' };
		// On iOS, `text()` throws at the first byte that is not UTF-8.
		return { ok: true, value: new TextDecoder().decode(await file.bytes()) };
	},

	saveLogo: async (logo) => {
		// Named by its content, since images are cached by address.
		const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, logo);
		const logos = folder('document', 'logo');
		const file = new File(logos, `${digest}.${logo.startsWith('data:image/png') ? 'png' : 'jpg'}`);
		for (const other of logos.list()) if (other.name !== file.name) other.delete();
		file.write(logo.slice(logo.indexOf(',') + 1), { encoding: 'base64' });
		return file.uri;
	},
};
