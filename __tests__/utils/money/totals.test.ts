import * as fc from 'fast-check';
import { LIMITS } from '@/types/limits';
import { lineCents, moneyText, portionCents, priceDocument, readDecimal, sumCents, toCents } from '@/utils/money';
import reported from './reportedTotals.json';

const plain = { discountType: 'none', discountValue: 0, taxRatePct: 0 };
const line = (unitPriceCents, taxable = true, qty = 1) => ({ qty, unitPriceCents, taxable });

describe('priceDocument', () => {
	it.each(reported.cases)('$why', ({ input, expected }) => {
		expect(priceDocument(input)).toMatchObject(expected);
	});

	it('makes 388.80 of 400.00 with 10% off and 8% tax', () => {
		const lines = [line(25000), line(15000)];
		expect(priceDocument({ lines, discountType: 'pct', discountValue: 10, taxRatePct: 8 })).toEqual({
			subtotalCents: 40000,
			discountCents: 4000,
			taxableCents: 36000,
			taxCents: 2880,
			totalCents: 38880,
		});
	});

	it('prices a quantity and a price typed with decimal commas', () => {
		const lines = [line(toCents(readDecimal('12,99', '.')), true, readDecimal('1,5', '.'))];
		expect(priceDocument({ ...plain, lines, taxRatePct: 19 })).toMatchObject({ subtotalCents: 1949, totalCents: 2319 });
	});

	it('counts a line with no price as nothing', () => {
		expect(priceDocument({ ...plain, lines: [line(null), line(8900)] }).totalCents).toBe(8900);
	});

	it('gives no discount and no tax when credits outweigh the charges', () => {
		const lines = [line(1000), line(-5000)];
		expect(priceDocument({ lines, discountType: 'pct', discountValue: 10, taxRatePct: 8 })).toEqual({
			subtotalCents: -4000,
			discountCents: 0,
			taxableCents: 0,
			taxCents: 0,
			totalCents: -4000,
		});
	});

	it('stays exact on the largest document', () => {
		const lines = Array.from({ length: LIMITS.linesPerDocument }, () => line(LIMITS.priceCents, true, 100));
		expect(priceDocument({ ...plain, lines, taxRatePct: 9.975 })).toMatchObject({
			subtotalCents: 49_999_999_950_000,
			taxCents: 4_987_499_995_013,
		});
	});
});

describe('any document', () => {
	const thousandths = (max) => fc.integer({ min: 0, max: max * 1000 }).map((value) => value / 1000);
	const documents = fc
		.tuple(
			fc.array(
				fc.record({
					qty: thousandths(200),
					unitPriceCents: fc.option(fc.integer({ min: -20_000, max: 500_000 })),
					taxable: fc.boolean(),
				}),
			),
			fc.oneof(
				fc.constant(['none', 0]),
				fc.tuple(fc.constant('pct'), thousandths(100)),
				fc.tuple(fc.constant('amount'), fc.nat(2_000_000)),
			),
			thousandths(30),
		)
		.map(([lines, [discountType, discountValue], taxRatePct]) => ({ lines, discountType, discountValue, taxRatePct }));
	const holds = (check) => fc.assert(fc.property(documents, check), { seed: 2027, numRuns: 1000 });

	it('prints rows that add up', () => {
		const printed = (cents) => Number(moneyText(cents, 'USD', 'en-US').replace('−', '-').replace(/[$,.]/g, ''));
		holds((document) => {
			const { subtotalCents, discountCents, taxCents, totalCents } = priceDocument(document);
			expect(sumCents(document.lines.map(lineCents).map(printed))).toBe(printed(subtotalCents));
			expect(printed(subtotalCents) - printed(discountCents) + printed(taxCents)).toBe(printed(totalCents));
		});
	});

	it('agrees with the same rules worked in whole numbers', () => {
		const milli = (value) => BigInt(Math.round(value * 1000));
		const rounded = (top, bottom) => (top < 0n ? -rounded(-top, bottom) : (2n * top + bottom) / (2n * bottom));
		const atLeastZero = (value) => (value < 0n ? 0n : value);
		const sum = (lines) =>
			lines.reduce((total, each) => total + rounded(milli(each.qty) * BigInt(each.unitPriceCents ?? 0), 1000n), 0n);

		holds((document) => {
			const { lines, discountType, discountValue, taxRatePct } = document;
			const base = atLeastZero(sum(lines));
			const asked = discountType === 'pct' ? rounded(base * milli(discountValue), 100_000n) : BigInt(discountValue);
			const discount = asked > base ? base : asked;
			const taxed = atLeastZero(sum(lines.filter((each) => each.taxable))) * milli(taxRatePct);
			const tax = base ? rounded(taxed * (base - discount), base * 100_000n) : rounded(taxed, 100_000n);

			expect(priceDocument(document)).toMatchObject({
				subtotalCents: Number(sum(lines)),
				discountCents: Number(discount),
				taxCents: Number(tax),
			});
		});
	});
});

describe('lineCents', () => {
	it.each([
		[0.5, 8035, 4018],
		[0.5, -8035, -4018],
		[1.005, 100, 101],
		[0.001, -100, 0],
	])('rounds %d × %d cents half away from zero', (qty, unitPriceCents, cents) => {
		expect(lineCents({ qty, unitPriceCents })).toBe(cents);
	});
});

describe('portionCents', () => {
	it.each([
		['pct', 50, 47169, 23585],
		['pct', 150, 1000, 1000],
		['amount', 2500, 1000, 1000],
		['amount', -5, 1000, 0],
		['pct', 10, -1000, 0],
		['none', 10, 1000, 0],
	])('takes %s %d of %d cents', (type, value, ofCents, cents) => {
		expect(portionCents(type, value, ofCents)).toBe(cents);
	});
});
