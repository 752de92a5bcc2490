import { startDocument } from '@/db/documents/create';
import { readDocument } from '@/db/documents/read';
import { discardUnusedDocument } from '@/operations/discard';
import { changeJob } from '@/store/capture';
import { createTestRuntime } from '@/test/helpers/services';
import { commitChange } from '@/test/helpers/storage';

const EMPTY_JOB = { type: 'invoice', customer: null, jobText: '', aiDrafted: false, lines: [] };

let runtime;
let documentId;

const getStoredDocument = () => runtime.db.read((tx) => readDocument(tx, documentId));

beforeEach(async () => {
	runtime = await createTestRuntime();
	documentId = (await commitChange(runtime, startDocument, 'pro', EMPTY_JOB)).id;
});

test('deletes an empty document', async () => {
	await discardUnusedDocument(runtime, documentId);
	expect(await getStoredDocument()).toBeNull();
});

test.each([
	['text', { text: 'replace the faucet' }],
	['a recording', { recordings: ['job.m4a'] }],
])('keeps an empty document that has %s waiting to be drafted', async (_, pendingJob) => {
	changeJob(documentId, pendingJob);
	await discardUnusedDocument(runtime, documentId);
	expect(await getStoredDocument()).toMatchObject({ id: documentId });
});
