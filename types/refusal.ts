/** A change that is allowed once the user has said yes. */
export type Confirmation = 'confirm_review' | 'confirm_paid' | 'confirm_signed';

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
	| 'too_many_lines'
	| 'amount_too_large'
	| 'number_used';
