import { finishReminder, isFaithfulReminder, reminderFacts, templateReminder } from '@/templates/reminder';
import { aDocument, aPayment, aProfile, DANA } from '@/test/helpers/records';
import { blankProfile } from '@/utils/documents/defaults';

const FACTS = {
	number: 'INV-0045',
	amountDue: '$371.69',
	dueDate: 'January 21, 2027',
	daysOverdue: 5,
	remindersSent: 0,
};

it('sends the balance and nothing about the customer', () => {
	const invoice = aDocument({ payments: [aPayment({ amountCents: 2550 })], reminders: [{}, {}] });
	expect(reminderFacts(invoice, '2027-01-26', 'en-US')).toEqual({
		number: 'INV-0001',
		amountDue: '$74.50',
		dueDate: 'January 21, 2027',
		daysOverdue: 5,
		remindersSent: 2,
	});
	expect(reminderFacts(invoice, '2027-01-18', 'en-US').daysOverdue).toBe(-3);
});

it.each([
	[-3, 0, 'is due on January 21'],
	[-1, 1, 'another quick reminder'],
	[0, 0, 'is due today'],
	[1, 0, 'already on its way'],
	[1, 1, 'is now 1 day past due'],
	[8, 0, 'when to expect it'],
	[8, 2, 'writing again'],
	[31, 0, 'Please pay it right away'],
])('fits the template to %d days late and %d sent', (daysOverdue, remindersSent, words) => {
	const facts = { ...FACTS, daysOverdue, remindersSent };
	expect(templateReminder(facts)).toMatch(/^Hi \[CUSTOMER\],/);
	expect(templateReminder(facts)).toContain(words);
	expect(isFaithfulReminder(templateReminder(facts), facts)).toBe(true);
});

describe('isFaithfulReminder', () => {
	const TRUE = 'Hi [CUSTOMER], invoice INV-0045 for $371.69 was due on January 21, 2027.';

	it.each([
		'',
		'It may have slipped your mind. Thank you!',
		'It is now 5 days past due, so I wanted to check in.',
		'That was five days ago. Have a great day.',
		'Please pay the $371.69 today, or call me if something is wrong.',
	])('accepts the facts with %j', (more) => {
		expect(isFaithfulReminder(`${TRUE} ${more}`, FACTS)).toBe(true);
	});

	it.each([
		['$371.69', '$371.96'],
		['$371.69', '$371.690'],
		['$371.69', 'CA$371.69'],
		['$371.69', 'the balance'],
		['INV-0045', 'INV-00451'],
		['INV-0045', 'INV-0045-B'],
		['INV-0045', 'inv-0045'],
		['January 21', 'Jan 21'],
		['[CUSTOMER]', '[Customer Name]'],
		['[CUSTOMER]', 'John'],
	])('refuses %s changed to %s', (from, to) => {
		expect(isFaithfulReminder(TRUE.split(from).join(to), FACTS)).toBe(false);
	});

	it.each([
		'With tax that is $400.',
		'Fifty dollars would do for now.',
		'INV-0046 is open too.',
		'It is 15 days past due.',
		'It is twenty-five days late.',
		'Please pay within 5 days.',
		'Please pay within a week.',
		'Please pay by Friday.',
		'Please pay by the first of February.',
		'Pay at pay.example.com.',
		'Write to billing@example.com.',
		'Call 555-0100.',
		'A late fee applies.',
		'It will go to collections.',
		'You can use Venmo.',
		'Regards, [Your Name]',
		'Regards, {{business}}',
		'Please pay **now**.',
		'Please pay. '.repeat(200),
	])('refuses an invention (%#)', (more) => {
		expect(isFaithfulReminder(`${TRUE} ${more}`, FACTS)).toBe(false);
	});

	it('refuses to call an invoice late before it is', () => {
		const early = TRUE.replace('was', 'is');
		const facts = { ...FACTS, daysOverdue: -1 };
		expect(isFaithfulReminder(`${early} That is tomorrow.`, facts)).toBe(true);
		expect(isFaithfulReminder(`${early} It is overdue.`, facts)).toBe(false);
	});

	it('does not find a bare invoice number inside the date', () => {
		const facts = { ...FACTS, number: '2027', amountDue: '371,69\u00a0€' };
		expect(isFaithfulReminder('Invoice 2027 for 371,69 € was due January 21, 2027.', facts)).toBe(true);
		expect(isFaithfulReminder('Your 371,69 € was due January 21, 2027.', facts)).toBe(false);
	});
});

describe('finishReminder', () => {
	const to = (name) => aDocument({ customerSnapshot: name ? { ...DANA, name } : null });

	it('adds the name, how to pay and the sign-off', () => {
		const profile = aProfile({
			paymentInstructions: 'Check to Ridge Plumbing.',
			paymentLink: 'https://pay.example.com/r',
		});
		expect(
			finishReminder('Hi [CUSTOMER],\n\nPlease pay.\n\nBest regards,', to('Dana Lee'), profile).split('\n\n'),
		).toEqual([
			'Hi Dana Lee,',
			'Please pay.',
			'How to pay: Check to Ridge Plumbing.\nPay online: https://pay.example.com/r',
			'Thank you,\nRidge Plumbing\n(217) 555-0142',
		]);
	});

	it('does not thank twice', () => {
		expect(finishReminder('Please pay. Thanks so much!', to(null), aProfile())).toBe(
			'Please pay. Thanks so much!\n\nRidge Plumbing\n(217) 555-0142',
		);
	});

	it.each([
		['Hi [CUSTOMER], please pay, [CUSTOMER].', '$& Sons', 'Hi $& Sons, please pay, $& Sons.'],
		['Hi [CUSTOMER], please pay, [CUSTOMER].', null, 'Hi, please pay.'],
		['Dear [CUSTOMER], please pay.', null, 'Hello, please pay.'],
		['[CUSTOMER], please pay.', null, 'Hello, please pay.'],
	])('finishes %j for %j with no business details', (body, name, text) => {
		expect(finishReminder(body, to(name), blankProfile('USD'))).toBe(`${text}\n\nThank you.`);
	});
});
