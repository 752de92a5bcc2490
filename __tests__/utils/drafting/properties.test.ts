import { array, assert, constantFrom, double, integer, oneof, option, property, record, string } from 'fast-check';
import { readJobs } from '@/dev/score/jobs';
import { API_LIMITS, wireLineSchema } from '@/types/api';
import { checkDraft, draftFromText, readNumbers } from '@/utils/drafting';
import { draftAndCheck, PRICE_BOOK } from './fixtures';

const OPTIONS = { seed: 4, numRuns: 300 };

const jobWords = [...new Set(readJobs('dev/score/cases/tuning').flatMap(({ text }) => text.split(/\s+/)))];
const itemName = constantFrom(...PRICE_BOOK.map(({ name }) => name));
const smallNumber = integer({ min: 0, max: 30 });
const word = oneof(
	constantFrom(...jobWords),
	itemName,
	smallNumber.map(String),
	constantFrom(',', '.', 'and', '@', '[CUSTOMER]', 'constructor'),
);
const jobText = array(word, { maxLength: 40, size: 'max' }).map((words) => words.join(' '));
const anyText = oneof(jobText, string({ unit: 'binary' }), string());

const modelLine = record({
	kind: constantFrom('labor' as const, 'material' as const, 'fee' as const),
	description: oneof(itemName, word, string()),
	qty: oneof(constantFrom(1), smallNumber, double()),
	unit: constantFrom('each', 'hr', 'ft', ''),
	unitPrice: option(oneof(constantFrom(...PRICE_BOOK.map(({ price }) => price)), smallNumber, double())),
	priceSource: constantFrom('book' as const, 'spoken' as const, 'none' as const),
	item: option(itemName),
	quote: option(word),
});

const getKnownPrices = (text: string) => [
	null,
	...PRICE_BOOK.map(({ price }) => price),
	...readNumbers(text).flatMap(({ value, asCents }) => [value, asCents]),
];

describe('drafting properties', () => {
	it('drafts valid wire lines from any text', () => {
		assert(
			property(anyText, (text) =>
				draftFromText(text, PRICE_BOOK).every((line) => wireLineSchema.safeParse(line).success),
			),
			OPTIONS,
		);
	});

	it('drafts only prices that are in the book or the text', () => {
		assert(
			property(jobText, (text) => {
				for (const { unitPrice } of draftFromText(text, PRICE_BOOK)) expect(getKnownPrices(text)).toContain(unitPrice);
			}),
			OPTIONS,
		);
	});

	it("keeps or offers only prices that are in the book or the text, for any model's lines", () => {
		assert(
			property(anyText, array(modelLine), (text, lines) => {
				const checked = checkDraft([...lines, ...draftFromText(text, PRICE_BOOK)], text, PRICE_BOOK);
				const prices = checked.flatMap(({ unitPrice, priceChoices }) => [unitPrice, ...priceChoices]);
				expect(getKnownPrices(text)).toEqual(expect.arrayContaining(prices));
			}),
			OPTIONS,
		);
	});

	it('flags every line that has no price', () => {
		assert(
			property(anyText, array(modelLine), (text, lines) =>
				checkDraft(lines, text, PRICE_BOOK).every(({ unitPrice, flagged }) => flagged || unitPrice !== null),
			),
			OPTIONS,
		);
	});

	it('lets no placeholder reach a line', () => {
		assert(
			property(jobText, (text) => !/\[customer/i.test(JSON.stringify(draftAndCheck(text)))),
			OPTIONS,
		);
	});

	it.each([
		'9',
		'a',
		'(',
		'1,',
		'one ',
		'hundred ',
		'2 x ',
		'flapper ',
		'gasket and ',
		'no wait ',
		'$5, ',
		'for [CUSTOMER] ',
	])('finishes on "%s" repeated up to the text limit', (fragment) => {
		const text = fragment.repeat(API_LIMITS.textChars / fragment.length);
		expect(() => draftAndCheck(text)).not.toThrow();
	});
});
