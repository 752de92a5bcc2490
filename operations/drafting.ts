import { customers, priceItems } from '@/db/schema';
import type { CapturedJob } from '@/store/capture';
import { usageStore } from '@/store/usage';
import type { DraftRequest, WireLine } from '@/types/api';
import type { Outcome } from '@/types/basics';
import { draftedLine, type NewLine } from '@/utils/documents/lines';
import { checkDraft, draftFromText, getJobReading, likelyItems } from '@/utils/drafting';
import { afterDraft, afterQuotaSpent, draftsLeft } from '@/utils/plan/drafts';
import { redactBook, redactJobText } from '@/utils/privacy';
import { checkEntitlement, currentTier } from './entitlement';
import { customersQuery, priceBookQuery, readsFrom } from './queries';
import type { Runtime } from './runtime';
import { clearToUpload, type UploadFailure } from './uploads';

export type DraftFailure = UploadFailure | 'no_lines';
export type DraftOutcome = Outcome<NewLine[], DraftFailure>;

/** Long enough for the request to have been sent. */
const READING_DELAY_MS = 100;

type Job = Pick<CapturedJob, 'text' | 'customer'>;

interface PreparedDraft {
	/** All that leaves the phone. */
	request: DraftRequest;
	/** Puts an answer through the price guard. */
	check(lines: WireLine[]): DraftOutcome;
}

const buildDraft = async ({ db, queries }: Runtime, { text, customer }: Job): Promise<PreparedDraft> => {
	const [book, savedCustomers] = await Promise.all([
		queries.fetchQuery(priceBookQuery(db)),
		queries.fetchQuery(customersQuery(db)),
	]);

	const redactedText = redactJobText(text, customer, savedCustomers.all).text.trim();
	const items = likelyItems(text, book.all);
	const bare = items.map(({ name, kind, unit, price, aliases }) => ({ name, kind, unit, price, aliases }));
	const priceBook = redactBook(bare, customer, savedCustomers.all);

	return {
		request: { redactedText, priceBook },
		check: (lines) => {
			const checked = checkDraft(lines, redactedText, priceBook).map((line) => {
				const named = items.filter((_, index) => priceBook[index]?.name === line.item);
				return draftedLine(line, named.find(({ price }) => price === line.unitPrice) ?? named[0]);
			});
			return checked.length > 0 ? { ok: true, value: checked } : { ok: false, reason: 'no_lines' };
		},
	};
};

/** Narrows the price book and redacts the job. The result is cached until the job, a price or a customer changes. */
export const prepareDraft = (runtime: Runtime, job: Job): Promise<PreparedDraft> =>
	runtime.queries.fetchQuery({
		queryKey: ['preparedDraft', job.text, job.customer],
		queryFn: () => buildDraft(runtime, job),
		meta: readsFrom([priceItems, customers]),
		structuralSharing: false,
	});

/** Runs on the phone, sends nothing and counts nothing. */
export const draftFromBook = async (runtime: Runtime, job: Job): Promise<DraftOutcome> => {
	const { request, check } = await prepareDraft(runtime, job);
	return check(draftFromText(request.redactedText, request.priceBook));
};

export const hasDraftsLeft = (runtime: Runtime): boolean =>
	draftsLeft(usageStore.getState(), currentTier(runtime), runtime.services.device.now().getTime()) > 0;

export const draftWithAi = async (runtime: Runtime, job: Job, signal?: AbortSignal): Promise<DraftOutcome> => {
	if (!hasDraftsLeft(runtime)) return { ok: false, reason: 'quota' };
	const clear = await clearToUpload(runtime);
	if (!clear.ok) return clear;

	const { request, check } = await prepareDraft(runtime, job);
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
	return check(answer.value.lines);
};
