import { expect, test } from './support/fixtures';
import { getMicrophoneOptions, writeToneWav } from './support/microphone';

test.use(getMicrophoneOptions(writeToneWav(0)));

test('a silent recording is not uploaded', async ({ app, page }) => {
	await app.launch({ dev: { backend: 'stand-in' } });
	await app.tap('New by voice');
	await expect(page.getByRole('timer')).not.toContainText('0:00');
	await app.tap('Stop recording');

	await expect(app.getText('Nothing was heard')).toBeVisible();
	expect((await app.getDevState()).requests).toEqual([]);
});
