/** A change that is allowed once the user has said yes. */
export type Confirmation = 'confirm_review' | 'confirm_paid' | 'confirm_signed' | 'confirm_rename';

/** Why the rules do not allow a change. */
export type RefusalReason =
	| 'missing'
	| 'document_limit'
	| 'flagged'
	| 'no_lines'
	| 'negative_total'
	| 'read_only'
	| 'wrong_status'
	| 'already_invoiced'
	| 'paid_by_deposit'
	| 'paid_by_earlier_payments'
	| 'nothing_owed'
	| 'too_many_lines'
	| 'amount_too_large'
	| 'number_used';
