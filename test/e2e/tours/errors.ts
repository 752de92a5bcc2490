import { expect } from '@playwright/test';
import type { Tour } from './types';

/** Visits the screens for a missing record, a failed read and a database that cannot be opened. */
export const visitErrorScreens: Tour = async (app, inspect) => {
	await app.launch({ path: `/document/${crypto.randomUUID()}` });
	await expect(app.getHeading('Not available')).toBeVisible();
	await inspect('missing-document');

	await app.page.goto(`/customer/${crypto.randomUUID()}`);
	await expect(app.getHeading('This customer was deleted')).toBeVisible();
	await inspect('missing-customer');

	await app.tap('Back');
	app.allowErrors(/no such table: price_items/);
	await app.page.evaluate("saysoDev.querySqlite('drop table price_items')");
	await app.openTab('Price book');
	await expect(app.getHeading('This screen ran into a problem')).toBeVisible();
	await inspect('crash');

	await app.page.evaluate("saysoDev.querySqlite('pragma user_version = 999')");
	await app.page.goto('/');
	await expect(app.getHeading('Update Sayso to go on')).toBeVisible();
	await inspect('cannot-open');
};
