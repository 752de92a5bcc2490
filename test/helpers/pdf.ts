import { createCanvas, loadImage } from '@napi-rs/canvas';
import jsQR from 'jsqr';
// Held at 1.3: later releases cannot draw a page on Node 20.
import { extractImages, extractText, renderPageAsImage } from 'unpdf';

/** PDF.js takes over the bytes that it is given, and refuses a Buffer. */
const copyOf = (bytes: Uint8Array) => new Uint8Array(bytes);

export const pdfPages = async (bytes: Uint8Array): Promise<string[]> => (await extractText(copyOf(bytes))).text;

/** All the text, with each run of white space as one space. */
export const pdfText = async (bytes: Uint8Array): Promise<string> =>
	(await pdfPages(bytes)).join(' ').replace(/\s+/g, ' ').trim();

const fromEachPage = async <Found>(bytes: Uint8Array, find: (page: number) => Promise<Found[]>) =>
	(await Promise.all((await pdfPages(bytes)).map((_, index) => find(index + 1)))).flat();

/** What a camera would read off the printed pages: at most one code a page. */
export const pdfQrCodes = (bytes: Uint8Array): Promise<string[]> =>
	fromEachPage(bytes, async (page) => {
		const options = { scale: 3, canvasImport: () => import('@napi-rs/canvas') };
		const picture = await loadImage(await renderPageAsImage(copyOf(bytes), page, options));
		const { width, height } = picture;
		const context = createCanvas(width, height).getContext('2d');
		context.drawImage(picture, 0, 0);
		const code = jsQR(context.getImageData(0, 0, width, height).data, width, height);
		return code ? [code.data] : [];
	});

/** Counts bitmaps, such as a logo. The QR code and the signature are drawn as paths. */
export const pdfImageCount = async (bytes: Uint8Array): Promise<number> =>
	(await fromEachPage(bytes, (page) => extractImages(copyOf(bytes), page))).length;
