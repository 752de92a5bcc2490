import { REMINDER_NAME_PLACEHOLDER, type ReminderRequest } from '@/types/api';

const MOST_CHARACTERS = 1500;

const COUNTS = 'one two three four five six seven eight nine ten eleven twelve thirteen fourteen'.split(' ');
const SPELLED_COUNT = `${COUNTS.join('|')}|\\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty`;

const anyWord = (words: string): RegExp => new RegExp(`\\b(${words})\\b`, 'i');

/** None of these may be left once the true facts are taken out. A false alarm costs only the template's wording. */
const INVENTIONS = [
	// Amounts, numbers, phones, e-mail addresses, placeholders and Markdown
	/[\p{N}\p{Sc}%@[\]{}<>_*]/u,
	anyWord('dollars?|bucks|cents?|euros?|pounds?|usd|cad|aud|eur|gbp|percent|hundred|thousand|million|half|x{3,}'),
	// Links and ways to pay
	/:\/\/|\p{L}\.\p{L}{2}/u,
	anyWord('links?|website|portal|attached|venmo|zelle|paypal|cash|cards?|transfer|by (check|cheque)'),
	// Dates and deadlines
	anyWord('january|february|march|april|(by|in|of|until|before) may|june|july|august|(septem|octo|novem|decem)ber'),
	anyWord('(mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|yesterday|due today'),
	anyWord(`(next|last|end of( the| this)?) (week|month)|(${SPELLED_COUNT}|a)[ -](business )?(hour|day|week|month)s?`),
	// Charges, offers and threats
	anyWord('fees?|interest|penalt(y|ies)|(sur)?charge[sd]?|discounts?|waived?'),
	anyWord('collections?|legal|liens?|court|attorneys?|lawyers?|credit|suspend(ed)?'),
	// A made-up name
	/^\s*(Hi|Hello|Hey|Dear) \p{Lu}/u,
];

const LATE = 'past due|overdue|late';

/** The ways of saying how early or late the invoice is that are true today. */
const trueTiming = (daysOverdue: number): RegExp => {
	const days = Math.abs(daysOverdue);
	const count = `(?<![\\w-])(${days}|${COUNTS[days - 1] ?? days}) days?`;
	const ways =
		daysOverdue > 0
			? [`${count} (${LATE}|past|ago)`, `(for|by|been) ${count}`, days === 1 && 'yesterday']
			: [`in ${count}`, `${count} (from now|away)`, days === 1 && 'tomorrow', days === 0 && 'due today'];
	return new RegExp(`\\b(${ways.filter(Boolean).join('|')})\\b`, 'gi');
};

/** The fact to the letter, and not as part of a longer one such as `CA$371.69` or `INV-0045-B`. */
const standingAlone = (fact: string): RegExp => {
	const literal = fact.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s/g, '\\s');
	return new RegExp(`(?<![\\p{L}\\p{N}−-])${literal}(?!-?[\\p{L}\\p{N}])`, 'gu');
};

/** Whether a written reminder states the amount, number and date exactly, and makes up nothing beside them. */
export const isFaithfulReminder = (text: string, facts: ReminderRequest): boolean => {
	if (text.length > MOST_CHARACTERS) return false;

	let rest = text.replaceAll(REMINDER_NAME_PLACEHOLDER, '…');
	// The longest goes first, since a short invoice number can also be a part of the date or the amount.
	for (const fact of [facts.amountDue, facts.dueDate, facts.number].sort((a, b) => b.length - a.length)) {
		const without = rest.replace(standingAlone(fact), '…');
		if (without === rest) return false;
		rest = without;
	}
	rest = rest.replace(trueTiming(facts.daysOverdue), '…');

	const wronglyLate = facts.daysOverdue <= 0 && anyWord(`${LATE}|was due`).test(rest);
	return !wronglyLate && !INVENTIONS.some((pattern) => pattern.test(rest));
};
