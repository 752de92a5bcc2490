import type { Tx } from '@/db/transaction';
import { prompt, type Question } from '@/store/prompts';
import type { Tier } from '@/types/api';
import type { Outcome } from '@/types/basics';
import type { Confirmation } from '@/types/refusal';
import { REFUSAL_MESSAGES } from '@/utils/documents/refusals';
import { currentTier } from './entitlement';
import type { Runtime } from './runtime';

const QUESTIONS: Record<Confirmation, Question> = {
	confirm_review: {
		title: 'Check every amount',
		message: 'These lines were drafted from your words. Approve them once each quantity and price is right.',
		yes: 'Approve',
		no: 'Check again',
	},
	confirm_paid: {
		title: 'Change a paid invoice?',
		message: 'The payments stay as they are, so the invoice may become unpaid or overpaid.',
		yes: 'Change it',
	},
	confirm_signed: {
		title: 'Change a signed estimate?',
		message: 'The signature comes off, and the customer will need to accept the estimate again.',
		yes: 'Change it',
		destructive: true,
	},
	confirm_rename: {
		title: 'Rename this customer?',
		message: 'The name also changes in Customers. To bill someone else, tap Change instead of Edit.',
		yes: 'Rename',
	},
};

const NOT_SAVED: Question = {
	title: 'That was not saved',
	message: 'Nothing was changed. Check that your phone has free space, then try again.',
};

export const confirmChange = (confirmation: Confirmation): Promise<boolean> =>
	prompt('question', QUESTIONS[confirmation]);

const isQuestion = (reason: string): reason is Confirmation => reason in QUESTIONS;

/**
 * Makes a change that the user asked for. Where it needs a yes or Pro, it asks and carries on. Where it is refused or
 * fails, it says why, so the caller only has to stay where it is.
 */
export const applyChange = async <Value>(
	runtime: Runtime,
	change: (tx: Tx, tier: Tier) => Promise<Value>,
	confirmed: Confirmation[] = [],
): Promise<Outcome<Value, 'stopped'>> => {
	const outcome = await runtime.db.write((tx) => change(tx, currentTier(runtime)), confirmed).catch(() => null);
	if (outcome?.ok) return outcome;

	const reason = outcome?.reason;
	if (!reason) {
		await prompt('question', NOT_SAVED);
	} else if (isQuestion(reason)) {
		if (await confirmChange(reason)) return applyChange(runtime, change, [...confirmed, reason]);
	} else if (reason === 'document_limit') {
		if (await prompt('paywall', 'documents')) return applyChange(runtime, change, confirmed);
	} else {
		await prompt('question', { title: 'That can’t be done', message: `${REFUSAL_MESSAGES[reason]}.` });
	}
	return { ok: false, reason: 'stopped' };
};
