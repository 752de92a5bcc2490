import { usageStore } from '@/store/usage';
import { finishReminder, isFaithfulReminder, reminderFacts, templateReminder } from '@/templates/reminder';
import type { ReminderRequest } from '@/types/api';
import type { Outcome } from '@/types/basics';
import type { FullDocument } from '@/types/document';
import { calendarDateOf } from '@/utils/dates';
import { afterReminder } from '@/utils/plan/drafts';
import { currentTier } from './entitlement';
import { profileQuery } from './queries';
import type { Runtime } from './runtime';
import { clearToUpload, type UploadFailure } from './uploads';

export interface WrittenReminder {
	text: string;
	/** Why it is the template. Null when AI wrote it. */
	fallback: UploadFailure | 'free' | null;
}

const writeWithAi = async (
	runtime: Runtime,
	facts: ReminderRequest,
): Promise<Outcome<string, UploadFailure | 'free'>> => {
	if (currentTier(runtime) === 'free') return { ok: false, reason: 'free' };
	const clear = await clearToUpload(runtime);
	if (!clear.ok) return clear;
	const answer = await runtime.services.api.reminder(facts);
	if (!answer.ok) return answer;
	if (!isFaithfulReminder(answer.value.text, facts)) return { ok: false, reason: 'invalid' };

	usageStore.setState((usage) => afterReminder(usage, runtime.services.device.now().getTime()));
	return { ok: true, value: answer.value.text };
};

/** Always gives a reminder: whatever keeps AI from writing a right one, the template stands in. */
export const writeReminder = async (
	runtime: Runtime,
	invoice: FullDocument,
	usesAi = true,
): Promise<WrittenReminder> => {
	const { device } = runtime.services;
	const facts = reminderFacts(invoice, calendarDateOf(device.now()), device.region.locale);
	const written = usesAi ? await writeWithAi(runtime, facts) : ({ ok: false, reason: 'cancelled' } as const);
	const profile = await runtime.queries.fetchQuery(profileQuery(runtime.db));
	return {
		text: finishReminder(written.ok ? written.value : templateReminder(facts), invoice, profile),
		fallback: written.ok ? null : written.reason,
	};
};
