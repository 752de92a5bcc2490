import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium';

// The default ports differ from those of `npm run dev`, so a test run never touches a developer's data.
const APP_PORT = process.env.APP_PORT ?? '8181';
const PORT = process.env.PORT ?? '8887';
const baseURL = `http://localhost:${APP_PORT}`;

const executablePath = findChromium();
if (!executablePath) throw new Error('Chromium or Chrome was not found. Install one, or set CHROMIUM_PATH.');

export default defineConfig({
	testDir: 'test/e2e',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	timeout: 180_000,
	expect: { timeout: 20_000 },
	reporter: 'list',
	use: {
		baseURL,
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		timezoneId: 'America/Chicago',
		actionTimeout: 30_000,
		screenshot: 'only-on-failure',
		launchOptions: { executablePath },
	},
	projects: [
		{ name: 'flows', testIgnore: 'voice.spec.ts' },
		{ name: 'voice', testMatch: 'voice.spec.ts' },
	],
	webServer: {
		command: 'npm run dev',
		env: { APP_PORT, PORT },
		url: baseURL,
		reuseExistingServer: !process.env.CI,
		timeout: 300_000,
		gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
	},
});
