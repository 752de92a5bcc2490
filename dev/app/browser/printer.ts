import { withPageRule } from '@/platform/pageRule';
import type { Printer } from '@/services/files';
import type { Paper } from '@/types/paper';
import { DEV_SERVER_URL } from '../serverUrl';
import { blobFile } from './files';

const NO_CHROMIUM = 501;
const FRAME_ID = 'sayso-print';

/** Null when the dev server is out of reach or has nothing to print with. */
const printOnServer = async (html: string, paper: Paper) => {
	if (!navigator.onLine) return null;
	const response = await fetch(`${DEV_SERVER_URL}/dev/print`, {
		method: 'POST',
		headers: { 'Content-Type': 'application/json' },
		body: JSON.stringify({ html, paper }),
	}).catch(() => null);
	if (!response || response.status === NO_CHROMIUM) return null;
	if (!response.ok) throw new Error(`The dev server could not print (${response.status}).`);
	return response.blob();
};

// The frame stays until the next print, since some browsers still read it after `print` returns.
const openPrintDialog = (html: string) =>
	new Promise<void>((resolve) => {
		document.getElementById(FRAME_ID)?.remove();
		const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
		frame.sandbox.add('allow-same-origin', 'allow-modals');
		frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
		frame.onload = () => resolve(frame.contentWindow?.print());
		document.body.append(frame);
	});

export const browserPrinter: Printer = {
	toPdf: async (html, paper, fileName) => {
		const pdf = await printOnServer(html, paper);
		if (pdf) return blobFile(pdf, fileName);
		await openPrintDialog(withPageRule(html, paper));
		return null;
	},
};
