import { expect } from '@playwright/test';
import type { Tour } from './types';

const LONG_NAME = 'Wolfeschlegelstein-Featherstonehaugh Property Management and Restoration';

/** Visits the invoice screens with a long customer name and a total of one million. */
export const visitInvoiceScreens: Tour = async (app, inspect) => {
	await app.launch();
	await app.createDocument(
		'Invoice',
		[{ description: `Repipe every unit for ${LONG_NAME}`, price: '1000000' }],
		LONG_NAME,
	);
	await inspect('invoice');
	await app.runEditorAction('Notes, terms and job address');
	await app.fill({ 'Job address': '1200 Harbor View Boulevard, Building C', Terms: 'Due in 14 days.' });
	await inspect('notes-sheet');
	await app.saveSheet();
	await app.runEditorAction('Record payment');
	await app.fill({ Amount: '250' });
	await inspect('payment-sheet');
	await app.saveSheet();
	await app.tap('Mark Paid');
	await inspect('mark-paid-sheet');
	await app.tap('Close');
	await app.runEditorAction('Reminder');
	await expect(app.getField('Message')).toBeVisible();
	await inspect('reminder');
	await app.tap('Back');
	await app.getHeading('Payments').scrollIntoViewIfNeeded();
	await inspect('invoice-payments');
	await app.tap('Back');
	await inspect('home-long-name');
	await app.openTab('Income');
	await inspect('income-million');
};
