import { readFile } from 'node:fs/promises';

export const readLogoFile = async () => ({
	name: 'logo.png',
	mimeType: 'image/png',
	buffer: await readFile('assets/icon.png'),
});
