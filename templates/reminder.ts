import { REMINDER_NAME_PLACEHOLDER, type ReminderRequest } from '@/types/api';
import type { CalendarDate } from '@/types/basics';
import type { FullDocument } from '@/types/document';
import type { ProfileSettings } from '@/types/profile';
import { daysBetween, longDate } from '@/utils/dates';
import { moneyText } from '@/utils/money';

export { isFaithfulReminder } from './reminderCheck';

/** All that the backend learns of an invoice: nothing about the customer, the business or the job. */
export const reminderFacts = (invoice: FullDocument, today: CalendarDate, locale: string): ReminderRequest => {
	const dueDate = invoice.dueDate ?? invoice.issueDate;
	return {
		number: invoice.number,
		amountDue: moneyText(invoice.balanceCents, invoice.currency, locale),
		dueDate: longDate(dueDate),
		daysOverdue: daysBetween(dueDate, today),
		remindersSent: invoice.reminders.length,
	};
};

const reminderBody = ({ number, amountDue, dueDate, daysOverdue, remindersSent }: ReminderRequest): string => {
	const late = `${daysOverdue} ${daysOverdue === 1 ? 'day' : 'days'} past due`;
	const opening = remindersSent > 0 ? 'Just another quick reminder' : 'Just a friendly reminder';

	if (daysOverdue <= 0) {
		const when = daysOverdue === 0 ? `today, ${dueDate}` : `on ${dueDate}`;
		return `${opening} that ${amountDue} on invoice ${number} is due ${when}. Let me know if you have any questions.`;
	}
	if (daysOverdue > 30 || (daysOverdue > 7 && remindersSent >= 2)) {
		const again = remindersSent > 0 ? "I'm writing again because invoice" : 'Invoice';
		return `${again} ${number} is now ${late}. The balance of ${amountDue} was due on ${dueDate}. Please pay it right away, or get in touch so we can work something out.`;
	}
	if (daysOverdue > 7 || remindersSent > 0) {
		return `I'm following up on invoice ${number}. The balance of ${amountDue} was due on ${dueDate} and is now ${late}. Could you send payment, or let me know when to expect it?`;
	}
	return `${opening} that ${amountDue} on invoice ${number} was due on ${dueDate}. If it's already on its way, please ignore this message.`;
};

/** Grows firmer as the invoice gets later and reminders go unanswered. */
export const templateReminder = (facts: ReminderRequest): string =>
	`Hi ${REMINDER_NAME_PLACEHOLDER},\n\n${reminderBody(facts)}`;

/** "Hi [CUSTOMER]," becomes "Hi,". A bare name or "Dear" cannot stand alone, and becomes "Hello". */
const withoutName = (pieces: string[]): string =>
	pieces.reduce((text, piece) => (text.replace(/[, ]+$/, '').replace(/\bDear$/i, 'Hello') || 'Hello') + piece);

/** A writer that does not know the business may still end on a closing line of its own. */
const OWN_CLOSING = /\n\s*(thanks|thank you|sincerely|best|((best|kind|warm) )?regards)[,.!]?$/i;

/** Adds, on the phone, all that the backend must not see: the name, how to pay and who is writing. */
export const finishReminder = (body: string, invoice: FullDocument, profile: ProfileSettings): string => {
	const name = invoice.customerSnapshot?.name.trim();
	const pieces = body.trim().replace(OWN_CLOSING, '').split(REMINDER_NAME_PLACEHOLDER);
	const sender = [profile.name, profile.phone || profile.email].filter(Boolean);
	const thanks = sender.length > 0 ? 'Thank you,' : 'Thank you.';
	const endsInThanks = /\bthank[^.!?]*[.!]?$/i.test(pieces.join('').trim());

	return [
		[name ? pieces.join(name) : withoutName(pieces)],
		[
			profile.paymentInstructions && `How to pay: ${profile.paymentInstructions}`,
			profile.paymentLink && `Pay online: ${profile.paymentLink}`,
		],
		endsInThanks ? sender : [thanks, ...sender],
	]
		.map((lines) => lines.join('\n').trim())
		.filter(Boolean)
		.join('\n\n');
};
