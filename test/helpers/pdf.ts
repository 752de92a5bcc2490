import { createCanvas, loadImage } from '@napi-rs/canvas';
import jsQR from 'jsqr';
// Held at 1.3: later releases cannot draw a page on Node 20.
import { extractImages, extractText, getDocumentProxy, renderPageAsImage } from 'unpdf';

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

/** The pieces of text that are printed over another piece. */
export const pdfOverlaps = (bytes: Uint8Array): Promise<string[]> =>
	fromEachPage(bytes, async (number) => {
		const page = await (await getDocumentProxy(copyOf(bytes))).getPage(number);
		const pieces = (await page.getTextContent()).items.flatMap((item) =>
			'str' in item && item.str.trim() ? [{ ...item, x: item.transform[4], y: item.transform[5] }] : [],
		);
		type Piece = (typeof pieces)[number];
		const startsBeforeEndOf = (one: Piece, other: Piece) =>
			one.x + 1 < other.x + other.width && one.y + 1 < other.y + other.height;
		const overlaps = (one: Piece) =>
			pieces.some((other) => other !== one && startsBeforeEndOf(one, other) && startsBeforeEndOf(other, one));
		return pieces.filter(overlaps).map(({ str }) => str);
	});
