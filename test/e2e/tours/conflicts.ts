import { expect } from '@playwright/test';
import { addRepairInvoice, createAccountPath, syncNow, toggleSync } from '../support/mirror';
import type { Tour } from './types';

/** Visits the notices and sheets that follow conflicting changes on two phones. */
export const visitConflictScreens: Tour = async (app, inspect, createPhone) => {
	const path = createAccountPath();
	const tablet = await createPhone();
	await app.launch({ path });
	await toggleSync(app);
	await addRepairInvoice(app, 'Dana Lee', '1000000');
	await tablet.launch({ path });
	await addRepairInvoice(tablet, 'Marcus Webb', '250');
	await syncNow(tablet);
	await toggleSync(app);
	await expect(app.getButton('Review')).toBeVisible();
	await inspect('duplicate-notice');
	await app.tap('Review');
	await inspect('duplicate-sheet');
	await app.getButton('Renumber').first().click();

	await toggleSync(app);
	await app.tap('Search');
	await app.fill({ 'Customer, number or line': 'Marcus' });
	await app.tap(/^Marcus Webb/, 'Mark Paid');
	await app.saveSheet(/^Mark Paid/);
	await app.tap('Back', 'Close search');
	await tablet.tap('Search');
	await tablet.fill({ 'Customer, number or line': 'Marcus' });
	await tablet.tap(/^Marcus Webb/);
	await tablet.runEditorAction('Delete');
	await tablet.tap('Delete');
	await syncNow(tablet);
	await toggleSync(app);
	await expect(app.getButton('Bring back invoice')).toBeVisible();
	await inspect('orphaned-payment-notice');

	await tablet.openTab('Settings');
	await tablet.tap('Erase iCloud copy', 'Erase');
	await expect(tablet.page.getByText('iCloud copy erased')).toBeVisible();
	await app.openTab('Settings');
	await app.tap('Sync now');
	await app.getButton('Resume sync').scrollIntoViewIfNeeded();
	await inspect('sync-paused');
};
