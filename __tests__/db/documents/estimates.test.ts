import { convertToInvoice, duplicateDocument } from '@/db/documents/create';
import { changeDetails } from '@/db/documents/edit';
import { appendJob } from '@/db/documents/lines';
import { documentFor } from '@/db/documents/read';
import { removeDocument } from '@/db/documents/remove';
import { setVoided, signEstimate, stepEstimate } from '@/db/documents/status';
import { aLine } from '@/test/helpers/records';
import { createTestRuntime } from '@/test/helpers/services';
import { commitChange, createDocument, getDocument, updateLine } from '@/test/helpers/storage';
import { fingerprintOf } from '@/utils/documents/fingerprint';

let runtime;
let estimateId;

/** Returns the refusal reason of a change, or `undefined` if it was committed. */
const getRefusal = async (change, ...args) => (await runtime.db.write((tx) => change(tx, ...args))).reason;

const getEstimate = () => getDocument(runtime, estimateId);

const buildSignature = async () => {
	const estimate = await getEstimate();
	return { name: 'Dana Lee', path: 'M0 0L9 9', fingerprint: fingerprintOf(estimate, estimate.lines) };
};

beforeEach(async () => {
	runtime = await createTestRuntime();
	estimateId = await createDocument(runtime, 'estimate');
});

describe('status changes', () => {
	test.each([
		[['send'], 'sent'],
		[['accept'], 'accepted'],
		[['send', 'decline'], 'declined'],
		[['send', 'decline', 'revert'], 'draft'],
		[['accept', 'revert'], 'draft'],
	])('%j ends in %s', async (steps, expected) => {
		for (const step of steps) await commitChange(runtime, stepEstimate, estimateId, step);
		expect((await getEstimate()).status).toBe(expected);
	});

	test('a draft cannot be converted', async () => {
		expect(await getRefusal(convertToInvoice, 'pro', estimateId)).toBe('wrong_status');
	});

	test.each(['export', 'send', 'accept', 'sign', 'deposit'])('a flagged line blocks %s', async (action) => {
		await updateLine(runtime, estimateId, 0, { unitPriceCents: null });
		expect(await getRefusal(documentFor, estimateId, action)).toBe('flagged');
	});

	test('a total below zero cannot be sent', async () => {
		await updateLine(runtime, estimateId, 0, { unitPriceCents: -5001 });
		expect(await getRefusal(stepEstimate, estimateId, 'send')).toBe('negative_total');
	});

	test('drafted lines need approval before they are sent', async () => {
		await commitChange(runtime, appendJob, estimateId, { jobText: 'labor', lines: [aLine()], aiDrafted: true });
		expect(await getRefusal(stepEstimate, estimateId, 'send')).toBe('confirm_review');
	});
});

describe('conversion', () => {
	const convert = () => commitChange(runtime, convertToInvoice, 'pro', estimateId);

	beforeEach(() => commitChange(runtime, stepEstimate, estimateId, 'accept'));

	test('the invoice is dated today and keeps the discount, tax and terms', async () => {
		const details = { discountType: 'pct', discountValue: 10, taxRatePct: 8, terms: 'Net 14' };
		await commitChange(runtime, changeDetails, estimateId, details);
		runtime.environment.now = '2027-02-20T18:00:00Z';

		expect(await getDocument(runtime, await convert())).toMatchObject({
			...details,
			number: 'INV-0001',
			status: 'unpaid',
			issueDate: '2027-02-20',
			dueDate: '2027-03-06',
			totalCents: 14_580,
		});
	});

	test('three concurrent conversions create one invoice', async () => {
		expect(new Set(await Promise.all([convert(), convert(), convert()])).size).toBe(1);
	});

	test('it counts toward the Free limit', async () => {
		await createDocument(runtime);
		await createDocument(runtime);
		expect(await getRefusal(convertToInvoice, 'free', estimateId)).toBe('document_limit');
	});

	test.each(['edit', 'revert', 'deposit'])('the converted estimate refuses %s', async (action) => {
		await convert();
		expect(await getRefusal(documentFor, estimateId, action)).toBe('read_only');
	});

	test.each([
		['deleting', removeDocument],
		['voiding', (tx, id) => setVoided(tx, id, true)],
	])('%s the invoice unlocks the estimate', async (_, change) => {
		await commitChange(runtime, change, await convert());
		expect(await getRefusal(stepEstimate, estimateId, 'revert')).toBeUndefined();
	});

	test('a void cannot be undone once the estimate has another invoice', async () => {
		const voidedId = await convert();
		await commitChange(runtime, setVoided, voidedId, true);
		await convert();
		expect(await getRefusal(setVoided, voidedId, false)).toBe('already_invoiced');
	});
});

describe('signature', () => {
	test('signing accepts the estimate', async () => {
		await commitChange(runtime, signEstimate, estimateId, await buildSignature());
		expect(await getEstimate()).toMatchObject({
			status: 'accepted',
			signature: { name: 'Dana Lee', date: '2027-01-07' },
		});
	});

	test('a signature for content that has since changed is refused', async () => {
		const signature = await buildSignature();
		await updateLine(runtime, estimateId, 0, { qty: 2 });
		expect(await getRefusal(signEstimate, estimateId, signature)).toBe('wrong_status');
	});

	describe('on a signed estimate', () => {
		beforeEach(async () => commitChange(runtime, signEstimate, estimateId, await buildSignature()));

		test('a change needs confirmation', async () => {
			expect(await getRefusal(changeDetails, estimateId, { terms: 'No warranty' })).toBe('confirm_signed');
		});

		test('a confirmed change removes the signature and the acceptance', async () => {
			await runtime.db.write((tx) => changeDetails(tx, estimateId, { terms: 'No warranty' }), ['confirm_signed']);
			expect(await getEstimate()).toMatchObject({ status: 'sent', signature: null });
		});

		test("a duplicate is an unsigned draft with today's dates", async () => {
			runtime.environment.now = '2027-03-01T18:00:00Z';
			const copyId = await commitChange(runtime, duplicateDocument, 'pro', estimateId);
			expect(await getDocument(runtime, copyId)).toMatchObject({
				status: 'draft',
				signature: null,
				issueDate: '2027-03-01',
				validUntil: '2027-03-31',
			});
		});
	});
});
