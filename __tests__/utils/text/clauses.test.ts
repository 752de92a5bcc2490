import { splitClauses } from '@/utils/text/clauses';
import { settleRoles } from '@/utils/text/roles';
import { scanTerms } from '@/utils/text/scan';

const readClauses = (text: string) => splitClauses(settleRoles(scanTerms(text)));
const getClauseTexts = (text: string) => readClauses(text).map(({ terms }) => terms.map((term) => term.text).join(' '));

describe('splitClauses', () => {
	it.each([', ', ' + ', ' / ', '\n', ' and '])('splits at %j', (separator) => {
		expect(getClauseTexts(`flapper${separator}gasket`)).toEqual(['flapper', 'gasket']);
	});

	it.each([
		'one gasket | two supply lines',
		'two hours labor | the cartridge is one forty',
		'tailpiece nine | supply line fourteen',
		'a float switch | she wants a filter',
		"it's not terrible | it needs four heads",
		'leave those | two dumpsters',
		'an hour and a half | permit fee seventy five',
		'two guys half a day | dumpster three fifty',
		'four couplings at six bucks apiece | two hours',
	])('finds the missing pause in "%s"', (markedText) => {
		const expected = markedText.split(' | ');
		expect(getClauseTexts(expected.join(' '))).toEqual(expected);
	});

	it.each(['faucet install 150', '14 shrubs to trim', 'a thirty dollar part'])('keeps "%s" whole', (text) => {
		expect(getClauseTexts(text)).toEqual([text]);
	});

	it('numbers the sentences', () => {
		expect(readClauses('Flapper, gasket. Permit.').map(({ sentence }) => sentence)).toEqual([0, 0, 1]);
	});
});
