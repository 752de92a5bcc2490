import * as fc from 'fast-check';
import { moneyText, priceDocument } from '@/utils/money';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const SEED = Number(process.env.MONKEY_SEED ?? 1);
const MIN_DURATION_MS = Number(process.env.MONKEY_MINUTES ?? 0) * 60_000;
const MIN_STEP_COUNT = 150;

const CONTROLS =
	':is([role=button], [role=tab], [role=radio], [role=switch], input:not([type=date]), textarea):visible:not([inert] *, [aria-disabled=true], [readonly])';
const NUMBER_INPUTS = ['1', '2', '3', '15', '40', '99.99', '12,99', '0', '0.333', '1,250', '-5', '999999', '', 'abc'];
const TEXT_INPUTS = [
	'Dana Lee',
	'labor',
	'service call, 2 hours labor, valve 40',
	'1/2" valve <brass> & co',
	"=1+1'; --",
	'Łódź Пример 🔧',
	'x'.repeat(300),
	' ',
	'',
];

const DOCUMENTS_SQL = `
	select number, discount_type, discount_value, tax_rate_pct, total_cents, id, balance_cents, (
		select json_group_array(json_object('qty', qty, 'unitPriceCents', unit_price_cents, 'taxable', taxable))
		from lines where document_id = documents.id
	) from documents`;

/** Returns the numbers of the documents whose stored or displayed total disagrees with their lines. */
const findInconsistentDocuments = async (app: AppDriver) => {
	const rows = await app.page.evaluate<any[]>(`saysoDev.querySqlite(${JSON.stringify(DOCUMENTS_SQL)})`);
	const [footerText] = await app.getTotal().allTextContents();
	return rows.flatMap(([number, discountType, discountValue, taxRatePct, storedCents, id, balanceCents, linesJson]) => {
		const { totalCents } = priceDocument({ lines: JSON.parse(linesJson), discountType, discountValue, taxRatePct });
		const expectedFooter = moneyText(footerText?.startsWith('Balance') ? balanceCents : totalCents, 'USD', 'en-US');
		const isOpen = footerText !== undefined && app.page.url().includes(id);
		return totalCents === storedCents && (!isOpen || footerText.endsWith(expectedFooter)) ? [] : [number];
	});
};

test('seeded random input causes no crash, console error or inconsistent total', async ({ app, page, context }) => {
	test.setTimeout(MIN_DURATION_MS + 600_000);
	const randomIntegers = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 200_000 });
	const pickRandom = <Item>(items: Item[]) => items[randomIntegers.pop()! % items.length];
	await context.addInitScript('window.open = () => null');
	await context.grantPermissions(['clipboard-write']);
	page.on(
		'filechooser',
		(chooser) =>
			void chooser
				.element()
				.dispatchEvent('cancel')
				.catch(() => undefined),
	);
	await app.launch();
	await app.addSampleData();

	const deadline = Date.now() + MIN_DURATION_MS;
	const visitedPaths = new Set<string>();
	let stepCount = 0;
	for (; stepCount < MIN_STEP_COUNT || Date.now() < deadline; stepCount++) {
		const controls = await page
			.locator(CONTROLS)
			.filter({ hasNotText: /Sample data|Backend|Test plans|iCloud account/ })
			.elementHandles();
		const control = pickRandom(controls);
		const options = { timeout: 1000 };
		try {
			const inputMode = await control?.evaluate((element: HTMLElement) =>
				element.matches('input, textarea') ? element.inputMode : null,
			);
			if (inputMode === null) await control.click(options);
			else await control?.fill(pickRandom(/decimal|numeric/.test(inputMode) ? NUMBER_INPUTS : TEXT_INPUTS), options);
		} catch (error) {
			// A control can be removed or covered between listing it and using it.
			if (!/Timeout|not attached/.test((error as Error).message)) throw error;
		}

		visitedPaths.add(new URL(page.url()).pathname.replace(/[\da-f-]{36}/, ':id'));
		expect(app.getUnexpectedErrors(), `step ${stepCount}`).toEqual([]);
		expect(
			await page.getByText(/ran into a problem|Something went wrong|was not saved/).count(),
			`step ${stepCount}`,
		).toBe(0);
		if (stepCount % 5 === 0) await expect.poll(() => findInconsistentDocuments(app)).toEqual([]);
	}
	console.log(`Seed ${SEED}: ${stepCount} steps over ${[...visitedPaths].sort().join(' ')}`);
});
