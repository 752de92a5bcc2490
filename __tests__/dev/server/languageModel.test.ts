import { buildLanguageModel } from '@/dev/server/speech/languageModel';

const { arpa, vocabulary } = buildLanguageModel([
	['daughter', 0.25],
	['the', 0.75],
]);
const rows = new Map(
	[...arpa.matchAll(/^(-?\d\S*) (.+?)(?: (-\d\S*))?$/gm)].map(([, log, run, backoff = 0]) => [
		run,
		{ probability: 10 ** Number(log), backoff: 10 ** Number(backoff) },
	]),
);

const chanceOf = (words: string[]): number =>
	rows.get(words.join(' '))?.probability ??
	(rows.get(words.slice(0, -1).join(' '))?.backoff ?? 1) * chanceOf(words.slice(1));

it('holds everyday and trade words, and no list name left unexpanded', () => {
	expect([...vocabulary]).toEqual(expect.arrayContaining(['daughter', 'faucet', 'forty']));
	expect([...vocabulary].filter((word) => !/^([a-z']+|<\/?s>)$/.test(word))).toEqual([]);
});

it.each(['replace the', 'two hours', 'daughter daughter'])('gives chances that add up to 1 after "%s"', (history) => {
	const chances = [...vocabulary].map((word) => chanceOf([...history.split(' '), word]));

	expect(chances.reduce((sum, chance) => sum + chance)).toBeCloseTo(1, 3);
	expect(Math.min(...chances)).toBeGreaterThan(0);
});
