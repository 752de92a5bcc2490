import { execFileSync } from 'node:child_process';
import { printPdf } from '@/dev/server/print';
import { startDevServer } from '@/dev/server/start';
import { startLoopback } from '@/test/server/loopback';
import { newPhone, verdictOf } from '@/test/server/phone';
import { PAGE_MARGIN_POINTS, PAPERS } from '@/types/paper';

// PDF.js loads through a dynamic import, which Jest's VM rejects, so it runs in a child process.
const readFirstPage = (pdf: Uint8Array) => {
	const script = require.resolve('../../../test/server/readFirstPdfPage.mjs');
	return JSON.parse(execFileSync(process.execPath, [script], { input: pdf }).toString());
};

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
	const page = readFirstPage(new Uint8Array(await response.arrayBuffer()));

	expect(response.headers.get('Content-Type')).toBe('application/pdf');
	expect(page.text).toBe('Café 419.00');
	expect(page.textLeft).toBeCloseTo(PAGE_MARGIN_POINTS, 0);
	expect(Math.abs(page.width - PAPERS[paper].width)).toBeLessThan(1);
	expect(Math.abs(page.height - PAPERS[paper].height)).toBeLessThan(1);
});

it('runs no script and makes no request', async () => {
	const reached = jest.fn((_, __, response) => response.end('fetched'));
	const { url, stop } = await startLoopback(reached);
	const html = `Total<script>document.write('scripted')</script><link rel="stylesheet" href="${url}/a.css"><img alt="" src="${url}/a.png">`;

	expect(readFirstPage(await printPdf(html, 'letter').finally(stop)).text).toBe('Total');
	expect(reached).not.toHaveBeenCalled();
});

it('refuses an unknown paper, and answers 501 where there is no browser', async () => {
	const print = (paper: string) => verdictOf(newPhone(server.url).post('/dev/print', { html: 'Total', paper }));
	jest.replaceProperty(process, 'env', { ...process.env, CHROMIUM_PATH: 'no-such-browser' });

	expect([await print('napkin'), await print('a4')]).toEqual(['400 bad_request', '501 no_browser']);
});
