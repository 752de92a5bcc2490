import { readCustomers } from '@/db/customers';
import { readPriceItems } from '@/db/priceItems';
import { previewImport } from '@/operations/imports';
import { createTestRuntime } from '@/test/helpers/services';

let runtime;

const importList = async (kind, text, onProgress = () => undefined) =>
	(await previewImport(runtime, kind, text)).apply(onProgress);

beforeEach(async () => {
	runtime = await createTestRuntime();
});

test('a changed price updates the saved item and keeps its aliases', async () => {
	await importList('prices', 'Name,Price,Aliases\nValve,18,shutoff');
	await importList('prices', 'Name,Price\nValve,20');
	expect(await runtime.db.read(readPriceItems)).toMatchObject([
		{ name: 'Valve', unitPriceCents: 2000, aliases: ['shutoff'] },
	]);
});

test('a new detail updates the saved customer', async () => {
	await importList('customers', 'Name,Phone\nDana Lee,555-0100');
	await importList('customers', 'Name,Phone,Email\nDana Lee,555-0100,dana@example.com');
	expect(await runtime.db.read(readCustomers)).toMatchObject([{ phone: '555-0100', email: 'dana@example.com' }]);
});

test('a long list reports its progress', async () => {
	const onProgress = jest.fn();
	await importList('prices', Array.from({ length: 2000 }, (_, index) => `Part ${index},9.50`).join('\n'), onProgress);
	expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
