import * as fc from 'fast-check';
import { redactJobText } from '@/utils/privacy';

const OPTIONS = { seed: 2027, numRuns: 300 };

const ALPHABETS = [
	'abcdefghijklmnopqrstuvwxyz',
	'aeéñüøłßçğıİșđễ',
	'абвгдеёжзийклмн',
	'αβγδεάήσςω',
	'ابتثجحخد',
	'אבגדהוזח',
	'कखगचजतन',
	'王伟李娜田中',
	'김민수박지영',
	'กขคงจฉ',
];
const JOB_WORDS = ['wood', 'stone', 'bill', 'rose', 'will', 'may', 'price', 'hall', 'miles', 'do', 'an'];
const FRAGMENTS = ['', 'faucet 140', '2 hours labor', 'two forty', 'for', 'Mrs.', 'at', 'part number', '$95.', '\n'];

const joinWith = (separator, ...parts) => fc.tuple(...parts).map((values) => values.join(separator));
const createDigits = (length) =>
	fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });

const scriptWord = fc
	.constantFrom(...ALPHABETS)
	.chain((alphabet) => fc.string({ unit: fc.constantFrom(...alphabet), minLength: 2, maxLength: 9 }));
const word = fc.oneof(scriptWord, fc.constantFrom(...JOB_WORDS));
const houseNumber = fc.integer({ min: 1, max: 99999 });

const DETAILS = {
	name: fc.constantFrom(' ', '-', ', ', ' & ', ' J. ', " O'").chain((separator) => joinWith(separator, word, word)),
	phone: fc
		.tuple(fc.constantFrom('', ' ', '-', '.', '/'), fc.constantFrom([3, 4], [3, 3, 4], [2, 2, 2, 2, 2], [5, 6]))
		.chain(([separator, lengths]) => joinWith(separator, ...lengths.map(createDigits))),
	email: joinWith('@', fc.oneof(word, joinWith('.', word, houseNumber)), joinWith('.', word, word)),
	address: fc.oneof(
		joinWith(' ', houseNumber, word, fc.constantFrom('St', 'Road, Apt 2', 'Way, Bath, ME 04530')),
		joinWith(' ', word, word, houseNumber),
	),
};

const changeForm = fc.constantFrom(
	(text) => text,
	(text) => text.toUpperCase(),
	(text) => text.toLowerCase(),
	(text) => text.normalize('NFD'),
);

it.each(Object.keys(DETAILS))('removes the chosen customer’s exact %s in any script or letter case', (field) => {
	const fragment = fc.constantFrom(...FRAGMENTS);
	fc.assert(
		fc.property(fc.record(DETAILS), changeForm, fragment, fragment, (customer, transform, prefix, suffix) => {
			const detail = transform(customer[field]);
			expect(redactJobText(`${prefix} ${detail} ${suffix}`, customer).text).not.toContain(detail);
		}),
		OPTIONS,
	);
});

const TOKENS = [
	...FRAGMENTS,
	...JOB_WORDS,
	'@',
	'dot',
	'com',
	'five',
	'oh',
	'555',
	'St',
	"'s",
	'-',
	'(',
	'½',
	'[NAME]',
];
const arbitraryText = fc
	.array(fc.oneof(fc.constantFrom(...TOKENS), fc.constant(' '), fc.string({ unit: 'binary', maxLength: 4 })), {
		maxLength: 40,
		size: 'max',
	})
	.map((tokens) => tokens.join(''));

it('only ever replaces parts of any text with placeholders', () => {
	const detail = fc.option(arbitraryText);
	const customer = fc.record({ name: detail, phone: detail, email: detail, address: detail });
	fc.assert(
		fc.property(arbitraryText, fc.option(customer), fc.array(customer, { maxLength: 3 }), (text, chosen, others) => {
			let offset = 0;
			for (const keptPart of redactJobText(text, chosen, others).text.split(/\[[A-Z]+\]/)) {
				offset = text.normalize('NFC').indexOf(keptPart, offset);
				expect(offset).not.toBe(-1);
				offset += keptPart.length;
			}
		}),
		OPTIONS,
	);
});

it.each(['a', '5', '5 ', '5-', 'five ', 'a.', 'a@', 'at ', 'dot ', 'Dana ', 'Mr. ', '14 Alder ', 'd ', ' ', 'ings'])(
	'terminates on %j repeated 5,000 times',
	(unit) => {
		const customer = { name: 'Dana Lee', phone: '555-0100', email: 'dana@example.com', address: '14 Alder Court' };
		expect(redactJobText(`${unit.repeat(5000)}\nthe faucet`, customer).text).toMatch(/the faucet$/);
	},
);
