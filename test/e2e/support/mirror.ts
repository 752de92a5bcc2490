import { expect } from '@playwright/test';

export const createAccountPath = () => `/?icloud=test-${crypto.randomUUID()}`;

/** Syncs from Settings, waits until no change is pending and opens the invoice list. */
export const syncNow = async (app) => {
	await app.openTab('Settings');
	await app.tap('Sync now');
	await expect(app.getGroup('Waiting to save')).toContainText('Nothing');
	await app.openTab('Home');
	await app.openTab('Invoices');
};

export const addRepairInvoice = async (app, customerName, price) => {
	await app.createDocument('Invoice', [{ description: 'Repair', price }], customerName);
	await app.tap('Back');
};

export const toggleSync = async (app) => {
	await app.openTab('Settings');
	await app.pressSwitch('iCloud sync');
	await app.openTab('Home');
};
