import { changeDetails } from '@/db/documents/edit';
import { markPaid, recordPayment } from '@/db/documents/payments';
import { removeDocument } from '@/db/documents/remove';
import { setVoided } from '@/db/documents/status';
import { useDevStore } from '@/dev/app/store';
import { startUpkeep } from '@/operations/upkeep';
import { settingsStore } from '@/store/settings';
import { createTestRuntime, waitUntil } from '@/test/helpers/services';
import { buildPayment, commitChange, createDocument, updateLine } from '@/test/helpers/storage';
import { plusDays } from '@/utils/dates';

let runtime;
let stopUpkeep;

const createInvoiceDue = async (dueDate) => {
	const id = await createDocument(runtime);
	await commitChange(runtime, changeDetails, id, { dueDate });
	return id;
};

const getFireTimes = () =>
	useDevStore
		.getState()
		.notices.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16))
		.sort();

const expectFireTimes = (expected) => waitUntil(() => expect(getFireTimes()).toEqual(expected));

beforeEach(async () => {
	runtime = await createTestRuntime();
	useDevStore.setState({ noticePermission: 'granted' });
	settingsStore.setState({ dueNotices: true });
	stopUpkeep = startUpkeep(runtime);
});

afterEach(() => stopUpkeep());

describe('an unpaid invoice due on January 21', () => {
	let invoiceId;

	beforeEach(async () => {
		invoiceId = await createInvoiceDue('2027-01-21');
		await expectFireTimes(['2027-01-21T15:00']);
	});

	test('paying it cancels its notification', async () => {
		await commitChange(runtime, markPaid, invoiceId, buildPayment(0));
		await expectFireTimes([]);
	});

	test('deleting it cancels its notification', async () => {
		await commitChange(runtime, removeDocument, invoiceId);
		await expectFireTimes([]);
	});

	test('voiding it cancels its notification', async () => {
		await commitChange(runtime, setVoided, invoiceId, true);
		await expectFireTimes([]);
	});

	test('turning the setting off cancels its notification', async () => {
		settingsStore.setState({ dueNotices: false });
		await expectFireTimes([]);
	});

	test('a new due date reschedules it', async () => {
		await commitChange(runtime, changeDetails, invoiceId, { dueDate: '2027-02-01' });
		await expectFireTimes(['2027-02-01T15:00']);
	});

	test('a part payment updates the amount in it', async () => {
		await commitChange(runtime, recordPayment, invoiceId, buildPayment(4000));
		await waitUntil(() => expect(useDevStore.getState().notices[0].body).toBe('Dana Lee owes $110.00.'));
	});

	test('a time zone change moves it to 09:00 in the new zone', async () => {
		runtime.environment.timeZone = 'Pacific/Auckland';
		runtime.enterForeground();
		await expectFireTimes(['2027-01-20T20:00']);
	});
});

test('notifications stay at 09:00 across both daylight saving changes', async () => {
	for (const dueDate of ['2027-03-13', '2027-03-14', '2027-11-06', '2027-11-07']) await createInvoiceDue(dueDate);
	await expectFireTimes(['2027-03-13T15:00', '2027-03-14T14:00', '2027-11-06T14:00', '2027-11-07T15:00']);
});

test('an invoice due today is scheduled only before 09:00', async () => {
	runtime.environment.now = '2027-01-07T14:59:00Z';
	await createInvoiceDue('2027-01-07');
	await expectFireTimes(['2027-01-07T15:00']);

	runtime.environment.now = '2027-01-07T15:01:00Z';
	runtime.enterForeground();
	await expectFireTimes([]);
});

describe('100 unpaid invoices', () => {
	const dueDates = Array.from({ length: 100 }, (_, index) => plusDays('2027-04-01', index));
	const getExpectedTimes = (startIndex) => dueDates.slice(startIndex, startIndex + 60).map((date) => `${date}T14:00`);

	beforeEach(async () => {
		for (const dueDate of [...dueDates].reverse()) await createInvoiceDue(dueDate);
	});

	test('the soonest 60 are scheduled', () => expectFireTimes(getExpectedTimes(0)));

	test('later ones are scheduled as earlier ones pass', async () => {
		runtime.environment.now = '2027-04-10T20:00:00Z';
		runtime.enterForeground();
		await expectFireTimes(getExpectedTimes(10));
	});
});

test('the notification of an invoice with a flagged line states no amount', async () => {
	const invoiceId = await createInvoiceDue('2027-01-21');
	await updateLine(runtime, invoiceId, 0, { unitPriceCents: null, flagged: true });
	const body = 'Finish its flagged lines to see what is owed.';
	await waitUntil(() => expect(useDevStore.getState().notices).toMatchObject([{ body }]));
});
