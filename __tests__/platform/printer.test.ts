import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printer } from '@/platform/printer';
import { androidTest, iosTest } from './fakes/os';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<!DOCTYPE html><p>Estimate</p>';

printToFileAsync.mockImplementation(async ({ html }) => {
	const file = new File(Paths.cache, `${Math.random()}.pdf`);
	file.write(html);
	return { uri: file.uri };
});

test('the PDF has a readable name, and a second export replaces the first', async () => {
	await printer.toPdf(HTML, 'letter', 'Estimate EST-0012 Dana Lee.pdf');
	const pdf = await printer.toPdf('<p>Corrected</p>', 'letter', 'Estimate EST-0012 Dana Lee.pdf');
	expect(pdf).toMatchObject({ name: 'Estimate EST-0012 Dana Lee.pdf', mimeType: 'application/pdf' });
	expect(await new File(pdf.uri).text()).toContain('Corrected');
});

iosTest('the margin is an option, and not in the page', async () => {
	await printer.toPdf(HTML, 'a4', 'a.pdf');
	const margins = { top: 45, right: 45, bottom: 45, left: 45 };
	expect(printToFileAsync).toHaveBeenLastCalledWith({ html: HTML, width: 595, height: 842, margins });
});

androidTest("the margin is in the page, and the phone's text size is ignored", async () => {
	await printer.toPdf(HTML, 'a4', 'a.pdf');
	const html = `${HTML}<style>@page { size: 595pt 842pt; margin: 45pt; }</style>`;
	expect(printToFileAsync).toHaveBeenLastCalledWith({ html, width: 595, height: 842, textZoom: 100 });
});
