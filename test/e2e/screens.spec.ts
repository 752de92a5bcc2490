import axe, { type AxeResults } from 'axe-core';
import type { Page } from '@playwright/test';
import { expect } from './support/fixtures';
import { findLayoutFaults } from './support/layout';
import { getMicrophoneOptions, writeToneWav } from './support/microphone';
import { test } from './support/phones';
import { TOURS } from './tours';

test.use(getMicrophoneOptions(writeToneWav(0.5)));

const DISPLAYS = [
	{ name: '390-light', width: 390, height: 844, colorScheme: 'light', textScale: 1 },
	{ name: '320-dark', width: 320, height: 568, colorScheme: 'dark', textScale: 1 },
	{ name: '320-large-text', width: 320, height: 568, colorScheme: 'light', textScale: 2 },
	{ name: '820-dark', width: 820, height: 1180, colorScheme: 'dark', textScale: 1 },
] as const;

/** The remaining combinations, which run only when screenshots are saved. */
const SCREENSHOT_DISPLAYS = [
	{ name: '390-dark', width: 390, height: 844, colorScheme: 'dark', textScale: 1 },
	{ name: '320-light', width: 320, height: 568, colorScheme: 'light', textScale: 1 },
	{ name: '390-large-text', width: 390, height: 844, colorScheme: 'dark', textScale: 2 },
	{ name: '820-light', width: 820, height: 1180, colorScheme: 'light', textScale: 1 },
] as const;

const displays = process.env.SCREENSHOT_DIR ? [...DISPLAYS, ...SCREENSHOT_DISPLAYS] : DISPLAYS;

const findSeriousViolations = async (page: Page) => {
	if (!(await page.evaluate(() => 'axe' in window))) await page.addScriptTag({ content: axe.source });
	// The preview's sandboxed frame runs no scripts, so axe cannot enter it.
	const { violations } = await page.evaluate<AxeResults>("axe.run({ iframes: false, resultTypes: ['violations'] })");
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 80)} ${node.any[0]?.message}`));
};

for (const { name: displayName, width, height, colorScheme, textScale } of displays) {
	test.describe(displayName, () => {
		test.use({ viewport: { width, height }, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

		for (const [tourName, runTour] of Object.entries(TOURS)) {
			test(`${tourName} screens fit and are accessible`, async ({ app, page, createPhone }) => {
				await page.addInitScript(
					(fontSize) => {
						if (window !== window.top) return;
						addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = fontSize));
					},
					`${16 * textScale}px`,
				);

				const inspect = async (screenName: string) => {
					await expect(app.getText('Loading…')).toHaveCount(0);
					await expect(page.getByText('Sample data added')).toHaveCount(0);
					expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
					expect.soft(await findLayoutFaults(page), screenName).toEqual([]);
					if (process.env.SCREENSHOT_DIR) {
						await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${displayName}/${screenName}.png` });
					}
				};
				await runTour(app, inspect, createPhone);
			});
		}
	});
}
