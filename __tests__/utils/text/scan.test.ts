import { scanTerms } from '@/utils/text/scan';

const getKeys = (text: string) => scanTerms(text).map(({ key }) => key);

describe('scanTerms', () => {
	it.each([
		['a plural', 'breakers', 'breaker'],
		['a synonym', 'swap out', 'replace'],
		['an abbreviation', 'check vlv', 'check valve'],
		['an abbreviation of two words', 'wh', 'water heater'],
		['a spelled acronym', 'a g f c i', 'a gfci'],
		['a hyphenated phrase', 'tune-up', 'tune up'],
		['a list marker', '1. flapper', 'flapper'],
	])('normalizes %s', (_, text, normalText) => {
		expect(getKeys(text)).toEqual(getKeys(normalText));
	});

	it.each([
		['45 minutes', 0.75],
		['1 hr 30 min', 1.5],
		['hour and fifteen minutes', 1.25],
		['1:30 hrs', 1.5],
		['half an hour', 0.5],
	])('reads "%s" as %d hours', (text, value) => {
		expect(scanTerms(text)).toMatchObject([{ role: 'duration', unit: 'hr', value }]);
	});

	it('reads the unit of a rate', () => {
		expect(scanTerms('$6 a foot')).toMatchObject([{ role: 'price', value: 6, unit: 'ft' }]);
	});

	it('reads both ends of a range', () => {
		expect(scanTerms('two to three hours')).toMatchObject([{ from: 2, value: 3 }]);
	});

	it('keeps only the second number of a self-repair', () => {
		expect(scanTerms('two, no wait, three')).toMatchObject([{ value: 3 }]);
	});
});
