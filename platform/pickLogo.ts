import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Pickers } from '@/services/pickers';

/** In pixels: sharp in a PDF's header, and small enough to store. */
const LOGO_BOX = { width: 640, height: 240 };

/** The system's photo picker hands over the one photo chosen and needs no permission. */
export const pickLogo: Pickers['pickLogo'] = async () => {
	const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
	if (!photo) return null;

	const context = ImageManipulator.manipulate(photo.uri);
	// The picker's own width and height can be 0.
	const original = await context.renderAsync();
	const scale = Math.min(1, LOGO_BOX.width / original.width, LOGO_BOX.height / original.height);
	const fit = (side: number) => Math.max(1, Math.round(side * scale));
	const resized = await context.resize({ width: fit(original.width), height: fit(original.height) }).renderAsync();

	// Anything but a camera's formats may be transparent, which JPEG would turn black.
	const format = /jpe?g|hei[cf]/.test(photo.mimeType ?? '') ? SaveFormat.JPEG : SaveFormat.PNG;
	const { base64 } = await resized.saveAsync({ format, compress: 0.9, base64: true });
	for (const bitmap of [original, resized, context]) bitmap.release();
	return `data:image/${format};base64,${base64}`;
};
