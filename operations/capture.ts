import { hasRoomForDocument, startDocument } from '@/db/documents/create';
import { appendJob, type DraftedJob } from '@/db/documents/lines';
import { readDocument, requireDocument } from '@/db/documents/read';
import type { Tx } from '@/db/transaction';
import { capturedJob, NEW_JOB } from '@/store/capture';
import { prompt, type Question } from '@/store/prompts';
import type { Tier } from '@/types/api';
import type { Outcome } from '@/types/basics';
import { NO_CONTACT } from '@/types/customer';
import type { FullDocument } from '@/types/document';
import { LIMITS } from '@/types/limits';
import type { Confirmation } from '@/types/refusal';
import { hasProtectedContent } from '@/utils/documents/status';
import { applyChange, confirmChange } from './change';
import { draftFromBook, draftWithAi, hasDraftsLeft, type DraftFailure, type DraftOutcome } from './drafting';
import { currentTier } from './entitlement';
import { prepareDraft, type DraftInput } from './preparedDraft';
import { documentQuery } from './queries';
import { clearJob } from './recordings';
import type { Runtime } from './runtime';

export type DraftWay = 'ai' | 'book' | 'manual';
export type CaptureFailure = DraftFailure | 'no_text' | 'too_long' | 'stopped';

const STOPPED = { ok: false, reason: 'stopped' } as const;

const DRAFTERS = {
	ai: draftWithAi,
	book: draftFromBook,
	manual: async (): Promise<DraftOutcome> => ({ ok: true, value: [] }),
};

const UNHEARD_RECORDING: Question = {
	title: 'Go on without the recording?',
	message: 'It has not been turned into text yet, and it will be deleted.',
	yes: 'Go on',
	destructive: true,
};

/** The plan's limits come before anything is spent. After a purchase the job carries on. */
const mayProceed = async (runtime: Runtime, key: string, way: DraftWay): Promise<boolean> => {
	if (way === 'ai' && !hasDraftsLeft(runtime) && !(await prompt('paywall', 'drafts'))) return false;
	const hasRoom = key !== NEW_JOB || (await runtime.db.read((tx) => hasRoomForDocument(tx, currentTier(runtime))));
	if (!hasRoom && !(await prompt('paywall', 'documents'))) return false;
	return capturedJob(key).recordings.length === 0 || prompt('question', UNHEARD_RECORDING);
};

/** Returns what the user must confirm to add lines under `key`. It is asked first, so that declining spends no draft. */
const readRequiredConfirmation = async ({ db }: Runtime, key: string): Promise<Confirmation | null> => {
	const document = key === NEW_JOB ? null : await db.read((tx) => readDocument(tx, key));
	if (!document || !hasProtectedContent(document)) return null;
	return document.signature ? 'confirm_signed' : 'confirm_paid';
};

/** Returns the text to draft and the customer to redact. For an existing document, the customer is its snapshot. */
export const readDraftInput = async ({ db }: Runtime, key: string): Promise<DraftInput> => {
	const { text, customer } = capturedJob(key);
	const document = key === NEW_JOB ? null : await db.read((tx) => readDocument(tx, key));
	if (!document) return { text, customer };

	const contact = document.customerSnapshot ?? NO_CONTACT;
	const address = [contact.address, document.jobAddress].filter(Boolean).join(', ');
	return { text, customer: { ...contact, address, id: document.customerId }, currency: document.currency };
};

/** Prepares the job's request before the user asks for a draft. A failure is reported when it recurs in that draft. */
export const prefetchDraft = async (runtime: Runtime, key: string): Promise<void> => {
	await readDraftInput(runtime, key)
		.then((job) => prepareDraft(runtime, job))
		.catch(() => undefined);
};

/** Saves the lines and caches the document, so that the editor opens without a loading state. Returns its ID. */
const saveJob = async (
	runtime: Runtime,
	key: string,
	job: DraftedJob,
	confirmed: Confirmation[],
): Promise<Outcome<string, 'stopped'>> => {
	// Read after drafting, since the user can change both while waiting.
	const { type, customer } = capturedJob(key);
	const writeJob = async (tx: Tx, tier: Tier): Promise<FullDocument> => {
		if (key === NEW_JOB) return startDocument(tx, tier, { ...job, type, customer });
		await appendJob(tx, key, job);
		return requireDocument(tx, key);
	};
	const saved = await applyChange(runtime, writeJob, confirmed);
	if (!saved.ok) return saved;

	runtime.queries.setQueryData(documentQuery(runtime.db, saved.value.id).queryKey, saved.value);
	return { ok: true, value: saved.value.id };
};

/** Turns the captured job into a document, or into more lines of one, and gives its ID. Short of that, the job is kept. */
export const finishJob = async (
	runtime: Runtime,
	key: string,
	way: DraftWay,
	signal?: AbortSignal,
): Promise<Outcome<string, CaptureFailure>> => {
	if (!(await mayProceed(runtime, key, way))) return STOPPED;
	const jobText = capturedJob(key).text.trim();
	if (way !== 'manual' && jobText === '') return { ok: false, reason: 'no_text' };
	if (jobText.length > LIMITS.longTextChars) return { ok: false, reason: 'too_long' };
	const confirmation = await readRequiredConfirmation(runtime, key);
	if (confirmation && !(await confirmChange(confirmation))) return STOPPED;

	const drafted = await DRAFTERS[way](runtime, await readDraftInput(runtime, key), signal);
	if (signal?.aborted) return STOPPED;
	if (!drafted.ok) {
		if (drafted.reason !== 'quota') return drafted;
		return (await prompt('paywall', 'drafts')) ? finishJob(runtime, key, way, signal) : STOPPED;
	}

	const job = { jobText, lines: drafted.value, aiDrafted: way === 'ai' };
	const saved = await saveJob(runtime, key, job, confirmation ? [confirmation] : []);
	if (saved.ok) await clearJob(runtime, key);
	return saved;
};
