import { createCanvas } from '@napi-rs/canvas';
import { expect, test, type Page } from '@playwright/test';
import { printPdf } from '@/dev/server/print';
import { documentHtml, pdfFileName } from '@/templates/pdf';
import { pdfImageCount, pdfOverlaps, pdfPages, pdfQrCodes, pdfText } from '@/test/helpers/pdf';
import { aDocument, aLine, aPayment, aProfile, DANA } from '@/test/helpers/records';
import type { FullDocument } from '@/types/document';
import { LIMITS } from '@/types/limits';

type Options = Partial<Parameters<typeof documentHtml>[0]>;

const USUAL = { profile: aProfile(), logo: null, branded: false, paper: 'letter', locale: 'en-US' } as const;

const htmlOf = (changes: Partial<FullDocument>, options: Options = {}) =>
	documentHtml({ document: aDocument(changes), ...USUAL, ...options });

const print = (changes: Partial<FullDocument>, options: Options = {}) =>
	printPdf(htmlOf(changes, options), options.paper ?? USUAL.paper);

const aLogo = (width: number, height: number) => {
	const canvas = createCanvas(width, height);
	canvas.getContext('2d').fillRect(0, 0, width, height);
	return canvas.toDataURL('image/png');
};

const boxOf = async (page: Page, selector: string) => (await page.locator(selector).boundingBox())!;

const LINK = 'https://pay.example.com/ridge?for=Café&ref=1';
const PAYABLE = aProfile({ paymentInstructions: 'Check to Ridge Plumbing, or bank transfer.', paymentLink: LINK });
const JOB = {
	lines: [
		aLine({ description: 'Replace kitchen faucet', qty: 2, unit: 'hr', unitPriceCents: 9500 }),
		aLine({ kind: 'material', description: 'Faucet part', unitPriceCents: 14000 }),
		aLine({ kind: 'fee', description: 'Service call', unitPriceCents: 8900 }),
	],
	discountType: 'pct',
	discountValue: 10,
	taxRatePct: 8.25,
	terms: 'Payment is due within 14 days. Labor is guaranteed for one year.',
} satisfies Partial<FullDocument>;

for (const paper of ['letter', 'a4'] as const) {
	test(`a three-line invoice with a deposit, notes and a QR code is one ${paper} page`, async () => {
		const invoice = { ...JOB, notes: 'Water is off at noon.', payments: [aPayment({ isDeposit: true })] };
		const pdf = await print(invoice, { paper, profile: PAYABLE, branded: true });
		expect(await pdfPages(pdf)).toHaveLength(1);
		expect(await pdfQrCodes(pdf)).toEqual([LINK]);
		expect(await pdfText(pdf)).toMatch(/Balance due \$308\.21 .* Made with Sayso$/);
		expect(await pdfImageCount(pdf)).toBe(0);
	});
}

test('a signed three-line estimate that asks for a deposit is one page', async () => {
	const signature = {
		id: 's',
		documentId: 'document',
		name: 'D. Lee',
		date: '2027-01-08',
		path: 'M60 220L540 150',
		fingerprint: '',
		createdAt: 0,
	};
	const pdf = await print(
		{ ...JOB, type: 'estimate', estimateStatus: 'accepted', depositType: 'pct', depositValue: 30, signature },
		{ profile: PAYABLE, branded: true },
	);
	expect(await pdfPages(pdf)).toHaveLength(1);
	expect(await pdfText(pdf)).toContain('D. Lee Signed January 8, 2027');
	expect(await pdfQrCodes(pdf)).toEqual([LINK]);
});

test('the QR code of a 500-character link decodes', async () => {
	const paymentLink = 'https://pay.example.com/'.padEnd(500, 'aB3-');
	expect(await pdfQrCodes(await print(JOB, { profile: aProfile({ paymentLink }) }))).toEqual([paymentLink]);
});

test('40 lines, one of them 80 lines long, print once each, without overlap, and the totals last', async () => {
	const numbered = (word: string, length: number) => Array.from({ length }, (_, index) => `${word}-${index + 1}`);
	const descriptions = numbered('Item', 40).with(5, numbered('Step', 80).join('\n'));
	const pdf = await print({ lines: descriptions.map((description) => aLine({ description })) });

	const text = await pdfText(pdf);
	expect(text.match(/(Item|Step)-\d+/g)).toEqual(descriptions.join('\n').split('\n'));
	expect(text).toMatch(/Subtotal \$4,000\.00 Total \$4,000\.00 Balance due \$4,000\.00$/);
	expect(await pdfOverlaps(pdf)).toEqual([]);

	const pages = await pdfPages(pdf);
	expect(pages[0]).toContain('Step-1');
	expect(pages.at(-1)).toContain('Item-40');
});

test('the largest amounts print whole beside a long word', async () => {
	const lines = [aLine({ description: 'x'.repeat(150), qty: 100, unitPriceCents: LIMITS.priceCents })];
	const pdf = await print({ lines, currency: 'MXN' }, { paper: 'a4' });
	expect(await pdfText(pdf)).toContain('100 MX$9,999,999.99 MX$999,999,999.00');
	expect(await pdfOverlaps(pdf)).toEqual([]);
});

for (const name of ['Łódź Nguyễn Пример', 'A & B Rentals']) {
	test(`${name} and 1/2" valve <brass> print as typed`, async () => {
		const invoice = { customerSnapshot: { ...DANA, name }, lines: [aLine({ description: '1/2" valve <brass>' })] };
		const text = await pdfText(await print(invoice));
		expect(text).toContain(name);
		expect(text).toContain('1/2" valve <brass>');
		expect(pdfFileName(aDocument(invoice))).toBe(`Invoice INV-0001 ${name}.pdf`);
	});
}

for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
	test(`a due date of 2027-03-31 prints as March 31 in ${zone}`, async () => {
		const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
		process.env.TZ = zone;
		const html = htmlOf({ dueDate: '2027-03-31' });
		process.env.TZ = ownZone;
		expect(await pdfText(await printPdf(html, 'letter'))).toContain('Due March 31, 2027');
	});
}

for (const [width, height] of [
	[3000, 3000],
	[1200, 200],
]) {
	test(`a logo of ${width}×${height} fits the header in proportion`, async ({ page }) => {
		const html = htmlOf(JOB, { logo: aLogo(width, height), profile: PAYABLE });
		await page.setContent(html);
		const [logo, title] = [await boxOf(page, 'img'), await boxOf(page, 'h1')];
		expect(logo.width / logo.height).toBeCloseTo(width / height, 1);
		expect(logo.height).toBeLessThan(100);
		expect(logo.x + logo.width).toBeLessThan(title.x);

		const pdf = await printPdf(html, 'letter');
		expect(await pdfImageCount(pdf)).toBe(1);
		expect(await pdfPages(pdf)).toHaveLength(1);
		expect(await pdfText(pdf)).not.toContain('Sayso');
	});
}

test('on a screen the page has the width and margin of its paper', async ({ page }) => {
	await page.setContent(htmlOf(JOB, { paper: 'a4' }));
	await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', 'width=793');
	expect((await boxOf(page, 'body')).width).toBeCloseTo(793);
	expect((await boxOf(page, 'header')).width).toBeCloseTo(793 - 2 * 60);
});
