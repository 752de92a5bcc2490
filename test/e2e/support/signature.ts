import type { AppDriver } from './AppDriver';

export const drawSignature = async (app: AppDriver) => {
	const pad = app.page.getByRole('img', { name: 'Signature pad' });
	await pad.scrollIntoViewIfNeeded();
	await pad.hover();
	const { x, y, width, height } = (await pad.boundingBox())!;
	await app.page.mouse.move(x + width * 0.1, y + height * 0.5);
	await app.page.mouse.down();
	for (let step = 1; step <= 24; step++) {
		await app.page.mouse.move(x + width * (0.1 + step / 32), y + height * (0.5 + Math.sin(step) / 5));
	}
	await app.page.mouse.up();
};
