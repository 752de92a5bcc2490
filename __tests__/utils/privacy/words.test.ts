import { getSense } from '@/utils/privacy/lexicon';
import { readKeys, readWords } from '@/utils/privacy/words';

it.each([
	['O’Neil’s', ['oneil']],
	['Łukasz MUÑOZ-Groß', ['lukasz', 'munoz', 'gross']],
	['14B Alder Ct., #2', ['14', 'b', 'alder', 'ct', '2']],
])('reduces %j to the keys %j', (text, expected) => {
	expect(readWords(text).map(({ key }) => key)).toEqual(expected);
	expect(readKeys(text)).toEqual(expected);
});

it('records the offsets, gap, capital and possessive of a word', () => {
	expect(readWords("ok, Dana's")[1]).toMatchObject({ start: 4, end: 10, gap: ', ', capital: true, possessive: true });
});

it.each([
	['faucets', 'job'],
	['recaulked', 'job'],
	['gallons', 'measure'],
	['forty', 'number'],
	["we'll", 'grammar'],
	['hollis', 'unknown'],
])('classifies %j as %s', (word, expected) => {
	expect(getSense(word)).toBe(expected);
});
