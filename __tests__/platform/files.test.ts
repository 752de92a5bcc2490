import { File, Paths } from 'expo-file-system';
import { files } from '@/platform/files';

jest.mock('expo-crypto', () => ({
	CryptoDigestAlgorithm: { SHA256: 'sha256' },
	digestStringAsync: async (algorithm, text) =>
		jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

const userPicks = (bytes) => {
	const file = bytes && new File(Paths.cache, 'picked.csv');
	file?.write(Uint8Array.from(bytes));
	jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: !file });
};

test('saved text replaces an earlier file of that name', async () => {
	await files.saveText('Prices.csv', 'text/csv', 'a much longer first version');
	const saved = await files.saveText('Prices.csv', 'text/csv', 'Café,89');
	expect(saved).toMatchObject({ name: 'Prices.csv', mimeType: 'text/csv' });
	expect(await new File(saved.uri).text()).toBe('Café,89');
});

test.each([
	["Invoice INV-0041 O'Neil Café.pdf", "Invoice INV-0041 O'Neil Café.pdf"],
	['Invoice #12 A/B: 50% [rush]?.pdf', 'Invoice 12 A B 50 rush.pdf'],
	['../Smith\nand Sons.csv', 'Smith and Sons.csv'],
	['???.pdf', 'Sayso.pdf'],
	[`${'🔧'.repeat(200)}.pdf`, `${'🔧'.repeat(60)}.pdf`],
])('file name %# is readable, and safe to write', async (name, expected) => {
	const saved = await files.saveText(name, 'text/plain', '');
	expect(saved.name).toBe(expected);
	expect(new File(saved.uri).parentDirectory.name).toBe('outbox');
});

test('a picked file is read as UTF-8, with a mark for each other byte', async () => {
	userPicks([0xc3, 0xa9, 0x2c, 0xe9, 0x2c]);
	expect(await files.pickText(5)).toEqual({ ok: true, value: 'é,\uFFFD,' });
	expect(await files.pickText(4)).toEqual({ ok: false, reason: 'too_large' });
});

test('backing out of the picker is no error', async () => {
	userPicks(null);
	expect(await files.pickText(5)).toEqual({ ok: false, reason: 'cancelled' });
});

test('a new logo gets a new address and replaces the old file', async () => {
	const first = await files.saveLogo('data:image/png;base64,AQID');
	expect(await files.saveLogo('data:image/png;base64,AQID')).toBe(first);
	const second = await files.saveLogo('data:image/jpeg;base64,BAUG');
	expect(second).toMatch(/\.jpg$/);
	expect([...(await new File(second).bytes())]).toEqual([4, 5, 6]);
	expect(new File(first).exists).toBe(false);
});
