import { expect, test as base } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

export const test = base.extend<{ app: AppDriver }>({
	/** Fails the test on an unexpected console error, an uncaught exception or a request to another host. */
	app: async ({ page }, provide) => {
		const app = new AppDriver(page);
		await provide(app);
		expect(app.getUnexpectedErrors()).toEqual([]);
	},
});
