import { usageStore } from '@/store/usage';
import type { Outcome } from '@/types/basics';
import type { NewLine } from '@/utils/documents/lines';
import { draftFromText, getJobReading } from '@/utils/drafting';
import { afterDraft, afterQuotaSpent, draftsLeft } from '@/utils/plan/drafts';
import { checkEntitlement, currentTier } from './entitlement';
import { prepareDraft, type DraftInput } from './preparedDraft';
import type { Runtime } from './runtime';
import { clearToUpload, type UploadFailure } from './uploads';

export type DraftFailure = UploadFailure | 'no_lines';
export type DraftOutcome = Outcome<NewLine[], DraftFailure>;

/** Long enough for the request to have been sent. */
const READING_DELAY_MS = 100;

/** Runs on the phone, sends nothing and counts nothing. */
export const draftFromBook = async (runtime: Runtime, job: DraftInput): Promise<DraftOutcome> => {
	const { request, checkLines } = await prepareDraft(runtime, job);
	return checkLines(draftFromText(request.redactedText, request.priceBook));
};

export const hasDraftsLeft = (runtime: Runtime): boolean =>
	draftsLeft(usageStore.getState(), currentTier(runtime), runtime.services.device.now().getTime()) > 0;

export const draftWithAi = async (runtime: Runtime, job: DraftInput, signal?: AbortSignal): Promise<DraftOutcome> => {
	if (!hasDraftsLeft(runtime)) return { ok: false, reason: 'quota' };
	const clear = await clearToUpload(runtime);
	if (!clear.ok) return clear;

	const { request, checkLines } = await prepareDraft(runtime, job);
	// The guard reuses this reading, so it is computed while the request is in flight.
	const readingTimer = setTimeout(() => getJobReading(request.redactedText, request.priceBook), READING_DELAY_MS);
	const answer = await runtime.services.api.draft(request, signal);
	clearTimeout(readingTimer);
	if (!answer.ok) {
		// Which quota is spent depends on the tier that the backend saw, and that may have just lapsed.
		const tier = answer.reason === 'quota' && (await checkEntitlement(runtime));
		if (tier) usageStore.setState((usage) => afterQuotaSpent(usage, tier, runtime.services.device.now().getTime()));
		return answer;
	}

	if (answer.value.lines.length > 0) usageStore.setState((usage) => afterDraft(usage, answer.value.usage));
	return checkLines(answer.value.lines);
};
