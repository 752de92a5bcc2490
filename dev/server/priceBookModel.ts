import { succeed } from '@/server/failures';
import type { Model } from '@/server/parts';
import { templateReminder } from '@/templates/reminder';
import type { ReminderRequest } from '@/types/api';
import { draftFromText } from '@/utils/drafting';

/** It ends on a sentence that the template lacks, so that the two can be told apart. */
export const writeReminder = (facts: ReminderRequest): string =>
	`${templateReminder(facts)} I appreciate your business.`;

/** Stands in for a language model. */
export const priceBookModel: Model = {
	recipient: 'the Sayso dev server',
	draft: async ({ redactedText, priceBook }) => succeed(draftFromText(redactedText, priceBook)),
	remind: async (facts) => succeed(writeReminder(facts)),
};
