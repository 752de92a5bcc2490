import { pdfText } from '@/test/helpers/pdf';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getMicrophoneOptions, writeToneWav } from './support/microphone';

test.use(getMicrophoneOptions(writeToneWav(0.5)));

const STAND_IN = { dev: { backend: 'stand-in' } };

const stopAfterTwoSeconds = async (app: AppDriver) => {
	await expect(app.page.getByRole('timer')).not.toContainText(/0:0[01]/);
	await app.tap('Stop recording');
};

const recordOfflineAndRestart = async (app: AppDriver) => {
	await app.launch(STAND_IN);
	app.allowFailedRequests();
	await app.page.context().setOffline(true);
	await app.tap('New by voice');
	await stopAfterTwoSeconds(app);
	await expect(app.getText('Needs connection')).toBeVisible();

	await app.page.context().setOffline(false);
	await app.page.goto('/');
};

test('a spoken job for a new customer reaches the share sheet in at most 8 taps and one field', async ({
	app,
	page,
}) => {
	await app.launch(STAND_IN);
	await app.addStarterPrices();
	await page.goto('/');
	await page.evaluate(`
		window.tapCount = 0;
		window.typedFields = new Set();
		addEventListener('pointerdown', () => tapCount++, true);
		addEventListener('input', ({ target }) => typedFields.add(target), true);
	`);

	await app.tap('New by voice');
	await stopAfterTwoSeconds(app);
	await app.tap('Agree and send');
	await app.getField('Customer name').click();
	await page.keyboard.type('Dana Lee');
	await app.tap('Draft with AI', 'Export PDF');
	const pdf = await app.downloadFile(app.getButton('Approve and share'));

	expect(await pdfText(pdf.bytes)).toMatch(/Dana Lee.*Total \$419\.00/);
	expect(await page.evaluate('[tapCount, typedFields.size]')).toEqual([7, 1]);
});

test('a recording made offline survives a restart and is transcribed later', async ({ app }) => {
	await recordOfflineAndRestart(app);
	await app.tap('New', 'Transcribe', 'Agree and send');
	await expect(app.getField('Job description')).toHaveValue(/^service call/);
});

test('a recording stops by itself at three minutes', async ({ app, page }) => {
	await page.clock.install();
	await app.launch(STAND_IN);
	await app.tap('New by voice');
	await expect(page.getByRole('timer')).not.toContainText(/0:0[01]/);

	await page.clock.fastForward('02:30');
	await expect(app.getButton('Stop recording')).toBeVisible();
	await page.clock.fastForward('00:30');
	await expect(app.getButton('Agree and send')).toBeVisible();
});

test('the stop button needs no scrolling on a small phone', async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.launch(STAND_IN);

	await app.tap('New by voice');

	await expect(app.getButton('Stop recording')).toBeInViewport({ ratio: 1 });
});

test.describe('without microphone permission', () => {
	test.use({ permissions: [] });

	test('Capture explains the denial and keeps typing available', async ({ app }) => {
		await app.launch(STAND_IN);
		await app.tap('New by voice');
		await expect(app.getText('The microphone is off for Sayso')).toBeVisible();
		await expect(app.getButton('Open Settings')).toBeVisible();
		await expect(app.getField('Job description')).toBeEditable();
	});
});

test('leaving during transcription keeps the words and drafts nothing', async ({ app, page }) => {
	await app.launch();
	await page.route('**/transcribe', async (route) => {
		await app.tap('Back');
		await route.fulfill({ json: { text: 'faucet part 140' } });
	});
	await app.tap('New by voice');
	await expect(page.getByRole('timer')).not.toContainText(/0:0[01]/);
	await app.tap('Draft with AI', 'Agree and send');
	await page.waitForResponse('**/transcribe');

	await app.tap('New', /See what is sent/, 'Close');
	await expect(app.getField('Job description')).toHaveValue('faucet part 140');
	await expect(app.getText('3 of 3 free AI drafts left')).toBeVisible();
});

test('Draft with AI transcribes a recording that was kept offline', async ({ app }) => {
	await recordOfflineAndRestart(app);
	await app.tap('New', 'Draft with AI', 'Agree and send');
	await expect(app.getGroup('Faucet part')).toBeVisible();
});

test('Clear is not offered while recording', async ({ app }) => {
	await app.launch(STAND_IN);
	await app.tap('New by voice');
	await expect(app.getButton('Stop recording')).toBeVisible();
	await app.fill({ 'Job description': 'faucet part 140' });
	await expect(app.getButton('Clear')).toHaveCount(0);
});
