import type { CalendarDate } from '@/types/basics';
import type { DocumentSummary, DocumentType, JobDocument, LineItem, PaymentMethod } from '@/types/document';
import type { LineKind } from '@/types/lineKind';
import { shortDate } from '@/utils/dates';
import { moneyText, numberText } from '@/utils/money';

export const TYPE_LABELS: Record<DocumentType, string> = { estimate: 'Estimate', invoice: 'Invoice' };

export const KIND_LABELS: Record<LineKind, string> = { labor: 'Labor', material: 'Material', fee: 'Fee' };

export const KIND_HEADINGS: Record<LineKind, string> = { labor: 'Labor', material: 'Materials', fee: 'Fees' };

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
	cash: 'Cash',
	check: 'Check',
	card: 'Card',
	transfer: 'Transfer',
	other: 'Other',
};

/** "Tax 8.25%", with the amount that it is on when some lines are not taxed. */
export const taxLabel = (document: JobDocument, locale: string): string => {
	const { taxRatePct, taxableCents, subtotalCents, discountCents, currency } = document;
	const onPart = taxRatePct > 0 && taxableCents !== subtotalCents - discountCents;
	return `Tax ${numberText(taxRatePct, locale)}%${onPart ? ` on ${moneyText(taxableCents, currency, locale)}` : ''}`;
};

export const discountLabel = ({ discountType, discountValue }: JobDocument, locale: string): string =>
	discountType === 'pct' ? `Discount ${numberText(discountValue, locale)}%` : 'Discount';

export const NO_CUSTOMER = 'No customer';

/** "due Jan 21" or "paid Dec 22". Null on an estimate and on a void invoice. */
export const dueOrPaidLabel = ({ status, dueDate, paidDate }: DocumentSummary, near: CalendarDate): string | null => {
	if (paidDate) return `paid ${shortDate(paidDate, near)}`;
	return status === 'unpaid' && dueDate ? `due ${shortDate(dueDate, near)}` : null;
};

/** Formats a quantity with its unit, such as "2 hr". The unit "each" is omitted. */
export const formatQuantity = ({ qty, unit }: Pick<LineItem, 'qty' | 'unit'>, locale: string): string =>
	`${numberText(qty, locale)} ${/^(each|ea\.?)$/i.test(unit) ? '' : unit}`.trim();

export const formatDepositLabel = ({ depositType, depositValue }: JobDocument, locale: string): string =>
	depositType === 'pct' ? `Deposit requested ${numberText(depositValue, locale)}%` : 'Deposit requested';
