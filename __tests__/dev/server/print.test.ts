import { getDocumentProxy } from 'unpdf';
import { printPdf } from '@/dev/server/print';
import { startDevServer } from '@/dev/server/start';
import { pdfText } from '@/test/helpers/pdf';
import { startLoopback } from '@/test/server/loopback';
import { newPhone, verdictOf } from '@/test/server/phone';
import { PAGE_MARGIN_POINTS, PAPERS } from '@/types/paper';

let server: Awaited<ReturnType<typeof startDevServer>>;
beforeAll(async () => void (server = await startDevServer({ PORT: '0' })));
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

it.each(['letter', 'a4'] as const)('prints on %s paper, inside the margins', async (paper) => {
	const response = await fetch(`${server.url}/dev/print`, {
		method: 'POST',
		headers: { 'Content-Type': 'application/json' },
		body: JSON.stringify({ html: '<!doctype html><body style="margin:0">Café 419.00', paper }),
	});
	const page = await (await getDocumentProxy(new Uint8Array(await response.arrayBuffer()))).getPage(1);
	const [text] = (await page.getTextContent()).items as any[];

	expect(response.headers.get('Content-Type')).toBe('application/pdf');
	expect(text.str).toBe('Café 419.00');
	expect(text.transform[4]).toBeCloseTo(PAGE_MARGIN_POINTS, 0);
	expect(Math.abs(page.view[2] - PAPERS[paper].width)).toBeLessThan(1);
	expect(Math.abs(page.view[3] - PAPERS[paper].height)).toBeLessThan(1);
});

it('runs no script and makes no request', async () => {
	const reached = jest.fn((_, __, response) => response.end('fetched'));
	const { url, stop } = await startLoopback(reached);
	const html = `Total<script>document.write('scripted')</script><link rel="stylesheet" href="${url}/a.css"><img alt="" src="${url}/a.png">`;

	expect(await pdfText(await printPdf(html, 'letter').finally(stop))).toBe('Total');
	expect(reached).not.toHaveBeenCalled();
});

it('refuses an unknown paper, and answers 501 where there is no browser', async () => {
	const print = (paper: string) => verdictOf(newPhone(server.url).post('/dev/print', { html: 'Total', paper }));
	jest.replaceProperty(process, 'env', { ...process.env, CHROMIUM_PATH: 'no-such-browser' });

	expect([await print('napkin'), await print('a4')]).toEqual(['400 bad_request', '501 no_browser']);
});
