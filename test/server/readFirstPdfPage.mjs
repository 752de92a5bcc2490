import { buffer } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';

// Reads a PDF from stdin and prints its first page's size, text and text offset as JSON. Lengths are in points.
const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
const page = await pdf.getPage(1);
const { width, height } = page.getViewport({ scale: 1 });
const { items } = await page.getTextContent();
const text = items.map((item) => item.str).join('');
console.log(JSON.stringify({ width, height, text, textLeft: items[0].transform[4] }));
