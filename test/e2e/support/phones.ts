import { AppDriver } from './AppDriver';
import { expect, test as base } from './fixtures';

export const test = base.extend<{ createPhone: () => Promise<AppDriver> }>({
	/** Each call opens a browser profile with empty storage, which stands for a new phone. */
	createPhone: async ({ browser }, provide) => {
		const phones: AppDriver[] = [];
		await provide(async () => {
			const context = await browser.newContext();
			const phone = new AppDriver(await context.newPage());
			phones.push(phone);
			return phone;
		});
		const errors = phones.flatMap((phone) => phone.getUnexpectedErrors());
		for (const phone of phones) await phone.page.context().close();
		expect(errors).toEqual([]);
	},
});
