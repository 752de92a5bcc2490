import { set } from 'date-fns/set';
import type { CalendarDate } from '@/types/basics';
import type { DocumentSummary } from '@/types/document';
import type { DueNotice } from '@/types/notice';
import { calendarDateOf, plusDays, startOf } from '@/utils/dates';
import { moneyText } from '@/utils/money';

/** iOS keeps 64 pending notifications and does not say which it drops. */
export const MAX_NOTICES = 60;

const NOTICE_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

/** The first day whose 09:00 is still ahead. */
export const firstNoticeDay = (now: Date): CalendarDate =>
	plusDays(calendarDateOf(now), now.getHours() < NOTICE_TIME.hours ? 0 : 1);

const describeBalance = (
	{ flaggedCount, balanceCents, currency, customerSnapshot }: DocumentSummary,
	locale: string,
): string => {
	if (flaggedCount > 0) return 'Finish its flagged lines to see what is owed.';
	const amount = moneyText(balanceCents, currency, locale);
	return customerSnapshot ? `${customerSnapshot.name} owes ${amount}.` : `${amount} is unpaid.`;
};

/** At 09:00 on the due date, in the time zone of `now`. */
export const dueNotice = (invoice: DocumentSummary, now: Date, locale: string): DueNotice => {
	const due = startOf(invoice.dueDate ?? invoice.issueDate);
	return {
		invoiceId: invoice.id,
		fireAt: set(now, { year: due.getFullYear(), month: due.getMonth(), date: due.getDate(), ...NOTICE_TIME }).getTime(),
		title: `${invoice.number} is due today`,
		body: describeBalance(invoice, locale),
	};
};
