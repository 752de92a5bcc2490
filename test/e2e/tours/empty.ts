import { expect } from '@playwright/test';
import type { Tour } from './types';

/** Visits onboarding and every empty state of a new install. */
export const visitEmptyScreens: Tour = async (app, inspect) => {
	await app.launch({ settings: { onboarded: false } });
	for (const [step, buttonName] of [
		['business', 'Continue'],
		['defaults', 'Continue'],
		['prices', 'Finish'],
	]) {
		await inspect(`onboarding-${step}`);
		await app.tap(buttonName);
	}
	for (const tab of ['Home', 'Price book', 'Customers', 'Income', 'Settings']) {
		await app.openTab(tab);
		await inspect(`empty-${tab.toLowerCase().replace(' ', '-')}`);
	}
	for (const [name, row] of [
		['business', /^Business profile/],
		['defaults', /^Defaults/],
		['how-to-pay', /^How to pay/],
		['privacy', /^Privacy/],
	]) {
		await app.tap(row);
		await inspect(`settings-${name}`);
		await app.tap('Back');
	}
	await app.tap(/^Numbering/);
	await inspect('settings-numbering');
	await app.tap('Close', 'Upgrade to Pro');
	await expect(app.getButton('Start free trial')).toBeVisible();
	await inspect('paywall');
	await app.tap('Close');
	await app.openTab('Home');
	await app.tap('New manually');
	await expect(app.getTotal()).toBeVisible();
	await inspect('empty-editor');
};
