import { chromium } from '@playwright/test';
import { PAGE_MARGIN_POINTS, PAPERS, type Paper } from '@/types/paper';
import { findChromium } from './chromium';

export const NO_CHROMIUM = 'No Chromium or Chrome was found. Install one, or set CHROMIUM_PATH.';

const inches = (points: number): string => `${points / 72}in`;

/** Prints with scripts and requests blocked. Rejects when there is no browser. */
export const printPdf = async (html: string, paper: Paper): Promise<Uint8Array<ArrayBuffer>> => {
	const executablePath = findChromium();
	if (!executablePath) throw new Error(NO_CHROMIUM);

	// Routing does not see a preconnect, so no name or address resolves either.
	const browser = await chromium.launch({ executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND'] });
	try {
		const page = await browser.newPage({ javaScriptEnabled: false });
		await page.route('**', (route) => route.abort());
		await page.setContent(html);
		const edge = inches(PAGE_MARGIN_POINTS);
		return new Uint8Array(
			await page.pdf({
				width: inches(PAPERS[paper].width),
				height: inches(PAPERS[paper].height),
				margin: { top: edge, right: edge, bottom: edge, left: edge },
				printBackground: true,
			}),
		);
	} finally {
		await browser.close();
	}
};
