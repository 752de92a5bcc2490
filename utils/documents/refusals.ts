import { LIMITS } from '@/types/limits';
import type { RefusalReason } from '@/types/refusal';
import { PLAN_LIMITS } from '@/utils/plan/limits';

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
	missing: 'It has been deleted',
	document_limit: `Free holds ${PLAN_LIMITS.freeDocuments} documents`,
	flagged: 'Finish the flagged lines first',
	no_lines: 'Add a line first',
	negative_total: 'The total is below zero',
	read_only: 'This estimate has an invoice, so it is read-only',
	wrong_status: 'The document has changed. Look at it and try again',
	already_invoiced: 'Its estimate has another invoice now',
	paid_by_deposit: 'The deposit pays it in full',
	paid_by_earlier_payments: 'Earlier payments cover it. Undo them under Payments',
	nothing_owed: 'Nothing is owed',
	too_many_lines: `A document holds up to ${LIMITS.linesPerDocument} lines`,
	amount_too_large: 'A line’s amount must be under one billion',
	number_used: 'That number has been used',
};
