import { readNumbers } from '@/utils/drafting';
import { readCases } from './cases';
import { scorePassRate, type Score } from './score';

/** `values` lists the numbers of `text` in order. `anyOf` holds several such lists, of which one must match. */
interface NumberCase {
	text: string;
	values?: number[];
	anyOf?: number[][];
}

/** Cases give repeating decimals to six places. */
const TOLERANCE = 1e-6;

const areEqual = (actual: readonly number[], expected: readonly number[] = []): boolean =>
	actual.length === expected.length &&
	expected.every((value, index) => Math.abs(value - (actual[index] ?? NaN)) < TOLERANCE);

const scoreNumberCases = (name: string, cases: readonly NumberCase[]): Score[] => {
	const failures = cases.flatMap(({ text, values, anyOf = [values] }) => {
		const actual = readNumbers(text).map(({ value }) => value);
		return anyOf.some((expected) => areEqual(actual, expected)) ? [] : `"${text}": [${actual.join(', ')}]`;
	});
	return scorePassRate(name, failures, cases.length, 97);
};

export const scoreNumbers = (directory: string): Score[] => [
	...scoreNumberCases('Number idioms read', readCases(directory, 'number-idioms.jsonl')),
	...scoreNumberCases('Numbers read', readCases(directory, 'numbers.jsonl')),
];
