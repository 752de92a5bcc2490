import { expect } from '@playwright/test';
import type { Tour } from './types';

/** Visits Capture while it records, and with a recording and a draft that need a connection. */
export const visitRecordingScreens: Tour = async (app, inspect) => {
	await app.launch({ dev: { backend: 'stand-in' } });
	app.allowFailedRequests();
	await app.tap('New by voice');
	await expect(app.page.getByRole('timer')).not.toContainText(/0:0[01]/);
	await inspect('recording');
	await app.page.context().setOffline(true);
	await app.tap('Stop recording');
	await expect(app.getButton('Transcribe')).toBeVisible();
	await inspect('recording-offline');
	await app.tap('Delete recording', 'Delete');
	await app.fill({ 'Job description': 'Replace the kitchen faucet, 2 hours' });
	await app.tap('Draft with AI');
	await expect(app.getButton('Retry Draft with AI')).toBeVisible();
	await inspect('draft-offline');
};
