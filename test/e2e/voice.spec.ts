import { execFileSync } from 'node:child_process';
import { expect, test } from './support/fixtures';
import { createWavPath, getMicrophoneOptions } from './support/microphone';

const SENTENCE = 'Service call, two hours labor, faucet part one hundred forty dollars.';
const wavPath = createWavPath();

test.use(getMicrophoneOptions(`${wavPath}%noloop`));

test.beforeAll(() => {
	const speechPath = createWavPath();
	execFileSync('flite', ['-voice', 'rms', '-t', SENTENCE, '-o', speechPath]);
	// The leading silence covers the delay between opening the microphone and starting to record.
	execFileSync('ffmpeg', ['-loglevel', 'error', '-i', speechPath, '-af', 'adelay=2000', '-ar', '48000', wavPath]);
});

test('speech goes through the microphone, the backend and a real recognizer to priced lines', async ({ app, page }) => {
	await app.launch();
	await app.addStarterPrices();
	await app.tap('New by voice');
	await expect(page.getByRole('timer')).not.toContainText(/0:0[0-8]/);
	await app.tap('Stop recording', 'Agree and send');
	await expect(app.getField('Job description')).toHaveValue(/faucet/, { timeout: 60_000 });
	await app.tap('Draft with AI');

	await expect(app.getGroup('Service call')).toContainText('1 × $89.00');
	await expect(app.getGroup('Labor')).toContainText('2 hr × $95.00');
	await expect(app.getGroup(/^Faucet/)).toContainText('1 × $140.00');
	await expect(app.getTotal()).toHaveText('Total $419.00');
});
