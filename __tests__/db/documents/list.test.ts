import { changeDetails } from '@/db/documents/edit';
import { readDocumentPage } from '@/db/documents/list';
import { fillWithSample } from '@/dev/sample';
import { createTestRuntime } from '@/test/helpers/services';
import { commitChange, createDocument } from '@/test/helpers/storage';
import { documentNumber } from '@/utils/documents/numbering';

let runtime;

const listInvoices = (listing, after = null) =>
	runtime.db.read((tx) => readDocumentPage(tx, { type: 'invoice', filter: 'all', search: '', ...listing }, after));

beforeEach(async () => {
	runtime = await createTestRuntime();
});

test.each([
	['America/Los_Angeles', '2027-03-31T23:30:00-07:00', 0],
	['America/Los_Angeles', '2027-04-01T00:00:00-07:00', 1],
	['Pacific/Auckland', '2027-03-31T23:30:00+13:00', 0],
	['Pacific/Auckland', '2027-04-01T00:00:00+13:00', 1],
])('in %s at %s, an invoice due March 31 is listed as overdue %i times', async (timeZone, now, expectedCount) => {
	await commitChange(runtime, changeDetails, await createDocument(runtime), { dueDate: '2027-03-31' });
	Object.assign(runtime.environment, { timeZone, now });
	expect(await listInvoices({ filter: 'overdue' })).toHaveLength(expectedCount);
});

test('Unpaid includes overdue invoices', async () => {
	await commitChange(runtime, changeDetails, await createDocument(runtime), { dueDate: '2026-01-01' });
	expect(await listInvoices({ filter: 'unpaid' })).toHaveLength(1);
});

test.each([
	['DÁNA', 1],
	['0001', 1],
	['valve lee', 1],
	['%', 0],
	["' or 1=1 --", 0],
])('searching for %j finds %i', async (search, expectedCount) => {
	await createDocument(runtime);
	expect(await listInvoices({ search })).toHaveLength(expectedCount);
});

test('paging returns every invoice once, newest first', async () => {
	await commitChange(runtime, fillWithSample, { documents: 125, customers: 5, prices: 10 });
	const rows = [];
	for (let page = await listInvoices({}); page.length > 0; page = await listInvoices({}, page.at(-1)))
		rows.push(...page);

	const expectedNumbers = Array.from({ length: 75 }, (_, index) => documentNumber('INV-', 75 - index));
	expect(rows.map((row) => row.number)).toEqual(expectedNumbers);
});
