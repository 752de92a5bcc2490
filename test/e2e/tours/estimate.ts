import { expect } from '@playwright/test';
import { drawSignature } from '../support/signature';
import type { Tour } from './types';

/** Drafts an estimate and visits each editor sheet. */
export const visitEstimateScreens: Tour = async (app, inspect) => {
	await app.launch();
	await app.addSampleData();
	await app.tap('New', 'Choose');
	await inspect('customer-chooser');
	await app.tap(/^Dana Lee/);
	await app.fill({ 'Job description': 'Service call, 2 hours labor, faucet part 140, new soap dispenser, 10% off' });
	await inspect('capture');
	await app.tap(/See what is sent/);
	await inspect('capture-outgoing');
	await app.tap('Close', 'Draft with AI');
	await expect(app.getButton('Agree and send')).toBeVisible();
	await inspect('consent');
	await app.tap('Agree and send');
	await expect(app.getTotal()).toBeVisible();
	await inspect('editor');
	await app.tap(/soap dispenser/i);
	await app.fill({ 'Unit price': '35' });
	await inspect('line-sheet');
	await app.saveSheet();
	for (const [name, trigger] of [
		['details', /^Dana Lee/],
		['discount', /^Discount/],
		['tax', /^Tax/],
		['actions', 'More actions'],
	]) {
		await app.tap(trigger);
		await inspect(`${name}-sheet`);
		await app.tap('Close');
	}
	for (const [name, action] of [
		['deposit', 'Ask for a deposit'],
		['credit', 'Add credit'],
	]) {
		await app.runEditorAction(action);
		await inspect(`${name}-sheet`);
		await app.tap('Close');
	}
	await app.tap('Say more lines');
	await inspect('capture-more-lines');
	await app.tap('Back', 'Export PDF');
	await inspect('preview');
	await app.tap('Back');
	await app.runEditorAction('Get signature');
	await expect(app.getButton('Approve')).toBeVisible();
	await inspect('approval-dialog');
	await app.tap('Approve');
	await drawSignature(app);
	await inspect('signing');
	await app.tap('See 4 lines');
	await inspect('signing-lines');
	await app.tap('Accept and sign');
	await expect(app.getText('Signed by Dana Lee')).toBeAttached();
	await inspect('editor-signed');
};
