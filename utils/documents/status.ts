import type { CalendarDate } from '@/types/basics';
import type { DocumentStatus, FullDocument, JobDocument } from '@/types/document';
import type { RefusalReason } from '@/types/refusal';
import { getPaidDate } from './standing';

const isOverdue = (invoice: Pick<JobDocument, 'status' | 'dueDate'>, today: CalendarDate): boolean =>
	invoice.status === 'unpaid' && invoice.dueDate !== null && invoice.dueDate < today;

export type DisplayStatus = DocumentStatus | 'overdue';

export const getDisplayStatus = (
	document: Pick<JobDocument, 'status' | 'dueDate'>,
	today: CalendarDate,
): DisplayStatus => (isOverdue(document, today) ? 'overdue' : document.status);

interface Rule {
	from: DocumentStatus[];
	/** It puts the amounts before the customer, so they must be whole and approved. */
	goesOut?: true;
	/** An estimate that has an invoice still allows it. */
	whenLocked?: true;
	unless?: (document: FullDocument) => RefusalReason | false;
}

const OPEN_ESTIMATE: DocumentStatus[] = ['draft', 'sent', 'accepted'];
const NOT_VOID: DocumentStatus[] = [...OPEN_ESTIMATE, 'declined', 'unpaid', 'paid'];

/** What keeps a document from going to the customer. */
const holdUp = ({ flaggedCount, lines, totalCents }: FullDocument): RefusalReason | null => {
	if (lines.length === 0) return 'no_lines';
	if (flaggedCount > 0) return 'flagged';
	return totalCents < 0 ? 'negative_total' : null;
};

const getRemindRefusal = (invoice: FullDocument): RefusalReason | false =>
	holdUp(invoice) ?? (invoice.balanceCents === 0 && 'nothing_owed');

/** Mark unpaid removes the last payment, so it is allowed only where that reopens the invoice. */
const getUnpayRefusal = ({ payments, totalCents }: FullDocument): RefusalReason | false => {
	if (payments.every(({ isDeposit }) => isDeposit)) return 'paid_by_deposit';
	return getPaidDate(payments.slice(0, -1), totalCents) !== null && 'paid_by_earlier_payments';
};

const RULES = {
	edit: { from: NOT_VOID },
	export: { from: [...NOT_VOID, 'void'], goesOut: true, whenLocked: true },
	send: { from: ['draft'], goesOut: true },
	accept: { from: ['draft', 'sent'], goesOut: true },
	decline: { from: ['sent'] },
	revert: { from: ['sent', 'accepted', 'declined'] },
	sign: { from: OPEN_ESTIMATE, goesOut: true, unless: ({ signature }) => signature !== null && 'wrong_status' },
	deposit: { from: OPEN_ESTIMATE, goesOut: true, unless: ({ payments }) => payments.length > 0 && 'wrong_status' },
	convert: { from: ['accepted'], goesOut: true },
	pay: { from: ['unpaid'], goesOut: true },
	unpay: { from: ['paid'], unless: getUnpayRefusal },
	remind: { from: ['unpaid'], goesOut: true, unless: getRemindRefusal },
	void: { from: ['unpaid'] },
	unvoid: { from: ['void'] },
} satisfies Record<string, Rule>;

export type DocumentAction = keyof typeof RULES;

const ruleFor = (action: DocumentAction): Rule => RULES[action];

export const goesOut = (action: DocumentAction): boolean => ruleFor(action).goesOut === true;

/** The one place that says what can be done with a document. Buttons and the database both ask it. */
export const refusalOf = (document: FullDocument, action: DocumentAction): RefusalReason | null => {
	const rule = ruleFor(action);
	if (document.invoice && !rule.whenLocked) return 'read_only';
	if (!rule.from.includes(document.status)) return 'wrong_status';
	return rule.unless?.(document) || (rule.goesOut ? holdUp(document) : null);
};

export const canEdit = (document: FullDocument): boolean => refusalOf(document, 'edit') === null;

/** True for a paid invoice or a signed estimate, where an edit can require confirmation. */
export const hasProtectedContent = ({ status, signature }: FullDocument): boolean =>
	status === 'paid' || signature !== null;
