import { changeDetails } from '@/db/documents/edit';
import { recordPayment } from '@/db/documents/payments';
import { setVoided } from '@/db/documents/status';
import { saveProfile } from '@/db/profile';
import { readIncome, readOwed, readOwedByAge } from '@/db/reports';
import { createTestRuntime } from '@/test/helpers/services';
import { buildPayment, commitChange, createDocument, updateLine } from '@/test/helpers/storage';
import { plusDays } from '@/utils/dates';
import { incomeIn } from '@/utils/income';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

let runtime;

const getIncome = async (range = JANUARY) =>
	incomeIn(await runtime.db.read((tx) => readIncome(tx, range)), 'USD', range);

beforeEach(async () => {
	runtime = await createTestRuntime();
});

test('tax billed is the tax on the invoice, after its discount', async () => {
	const id = await createDocument(runtime);
	await updateLine(runtime, id, 1, { unitPriceCents: 0 });
	await commitChange(runtime, changeDetails, id, { discountType: 'pct', discountValue: 10, taxRatePct: 10 });
	expect(await getIncome()).toEqual({ billedCents: 9900, taxCents: 900, collectedCents: 0 });
});

test('a payment counts in the month of its own date', async () => {
	await commitChange(runtime, recordPayment, await createDocument(runtime), {
		...buildPayment(4000),
		date: '2027-02-01',
	});
	expect(await getIncome({ from: '2027-02-01', to: '2027-02-28' })).toEqual({
		billedCents: 0,
		taxCents: 0,
		collectedCents: 4000,
	});
});

test('estimates and void invoices are neither billed nor outstanding', async () => {
	await createDocument(runtime, 'estimate');
	await commitChange(runtime, setVoided, await createDocument(runtime), true);
	expect((await getIncome()).billedCents).toBe(0);
	expect(await runtime.db.read(readOwed)).toEqual([]);
});

test('an overpaid invoice does not lower the outstanding total', async () => {
	await createDocument(runtime);
	await commitChange(runtime, recordPayment, await createDocument(runtime), buildPayment(20_000));
	expect(await runtime.db.read(readOwed)).toEqual([{ currency: 'USD', outstandingCents: 15_000, overdueCents: 0 }]);
});

test('outstanding totals are separate for each currency', async () => {
	await createDocument(runtime);
	await commitChange(runtime, saveProfile, { currency: 'EUR' });
	await createDocument(runtime);
	expect(await runtime.db.read(readOwed)).toMatchObject([
		{ currency: 'EUR', outstandingCents: 15_000 },
		{ currency: 'USD', outstandingCents: 15_000 },
	]);
});

test.each([
	[0, 0],
	[1, 1],
	[30, 1],
	[31, 2],
	[90, 3],
	[91, 4],
])('an invoice %i days late is in age bucket %i', async (daysLate, age) => {
	await commitChange(runtime, changeDetails, await createDocument(runtime), {
		dueDate: plusDays('2027-01-07', -daysLate),
	});
	expect(await runtime.db.read(readOwedByAge)).toEqual([{ currency: 'USD', age, cents: 15_000, invoices: 1 }]);
});
