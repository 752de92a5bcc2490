import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickLogo } from '@/platform/pickLogo';
import { logoSchema } from '@/types/profile';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

// A picture's address and its bytes are both its size, as in "300x100".
jest.mock('expo-image-manipulator', () => ({
	SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
	ImageManipulator: {
		manipulate: (uri) => {
			let [width, height] = uri.split('x').map(Number);
			const context = {
				resize: (size) => {
					({ width, height } = size);
					return context;
				},
				renderAsync: async () => {
					const base64 = btoa(`${width}x${height}`);
					return { width, height, saveAsync: async () => ({ base64 }), release() {} };
				},
				release() {},
			};
			return context;
		},
	},
}));

const logoFrom = (uri, mimeType) => {
	launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, mimeType, width: 0, height: 0 }] });
	return pickLogo();
};

test.each([
	['4032x3024', '320x240'],
	['3024x4032', '180x240'],
	['3200x400', '640x80'],
	['120x60', '120x60'],
	['9000x2', '640x1'],
])('%s becomes %s', async (picked, stored) => {
	const logo = logoSchema.parse(await logoFrom(picked, 'image/png'));
	expect(atob(logo.split(',')[1])).toBe(stored);
});

test.each([
	['image/jpeg', 'jpeg'],
	['image/heic', 'jpeg'],
	['image/png', 'png'],
	['image/webp', 'png'],
	[undefined, 'png'],
])('%s is stored as %s', async (mimeType, format) => {
	expect(await logoFrom('10x10', mimeType)).toContain(`data:image/${format};`);
});

test('backing out gives nothing', async () => {
	launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await pickLogo()).toBeNull();
});
