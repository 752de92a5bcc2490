import { tokenize } from '@/utils/text/tokens';

const getTexts = (text: string) => tokenize(text).map((token) => token.text);

describe('tokenize', () => {
	it('separates digits from their unit', () => {
		expect(getTexts('20ft')).toEqual(['20', 'ft']);
	});

	it.each(['1,250.50', '3/4', '1:40', '12,99', '.5'])('keeps %s as one token', (text) => {
		expect(getTexts(text)).toEqual([text]);
	});

	it('folds case, accents and curly quotes', () => {
		expect(getTexts('CAFÉ’s')).toEqual(["cafe's"]);
	});

	it('records offsets in the original text', () => {
		expect(tokenize(' wax  ring')).toMatchObject([
			{ start: 1, end: 4 },
			{ start: 6, end: 10 },
		]);
	});

	it('reads a redaction placeholder as one token', () => {
		expect(tokenize('[CUSTOMER]')).toMatchObject([{ kind: 'placeholder' }]);
	});
});
