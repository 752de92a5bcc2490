import { PHRASING } from './phrasing';

const SAMPLE_JOBS = 30_000;
const GENERAL_WORDS = 12_000;

/** The weight of job phrasing at each n-gram length. The rest falls to the shorter one, and last to everyday English. */
const PHRASING_WEIGHT = 0.6;

const sampleJobs = (): string[][] => {
	// Seeded, so that the same recording is always heard the same way.
	let seed = 1;
	const say = (word: string): string[] => {
		const choices = Object.hasOwn(PHRASING, word) ? PHRASING[word] : undefined;
		if (!choices) return [word];
		seed = (seed * 48_271) % 2_147_483_647;
		return (choices[seed % choices.length] ?? '').split(' ').flatMap(say);
	};
	return Array.from({ length: SAMPLE_JOBS }, () => ['<s>', ...say('JOB'), '</s>']);
};

const add = (totals: Map<string, number>, key: string, amount: number): void =>
	void totals.set(key, (totals.get(key) ?? 0) + amount);

/** For each run of `length` words in the jobs, how often its last word follows the ones before it. */
const frequencies = (jobs: string[][], length: number): Map<string, number> => {
	const runs = new Map<string, number>();
	for (const job of jobs) {
		for (let end = length; end <= job.length; end++) add(runs, job.slice(end - length, end).join(' '), 1);
	}
	const historyOf = (run: string): string => run.slice(0, run.lastIndexOf(' ') + 1);
	const histories = new Map<string, number>();
	runs.forEach((count, run) => add(histories, historyOf(run), count));
	return new Map([...runs].map(([run, count]) => [run, count / (histories.get(historyOf(run)) ?? count)]));
};

const blend = (seen: Map<string, number>, shorter: Map<string, number>): Map<string, number> =>
	new Map(
		[...seen].map(([run, frequency]) => {
			const fallback = shorter.get(run.slice(run.indexOf(' ') + 1)) ?? 0;
			return [run, PHRASING_WEIGHT * frequency + (1 - PHRASING_WEIGHT) * fallback];
		}),
	);

const formatLog = (probability: number): string => Math.log10(probability).toFixed(4);

/** Formats one ARPA row per n-gram. Only an n-gram that prefixes one of `longerNgrams` has a backoff weight. */
const formatRows = (ngrams: Map<string, number>, longerNgrams = new Map<string, number>()): string[] => {
	const prefixes = new Set([...longerNgrams.keys()].map((ngram) => ngram.slice(0, ngram.lastIndexOf(' '))));
	return [...ngrams].map(([ngram, probability]) => {
		const backoff = prefixes.has(ngram) ? ` ${formatLog(1 - PHRASING_WEIGHT)}` : '';
		return `${formatLog(probability)} ${ngram}${backoff}`;
	});
};

/** Builds an ARPA trigram model of job phrasing, interpolated with the unigram probabilities in `stockWords`. */
export const buildLanguageModel = (stockWords: [string, number][]): { arpa: string; vocabulary: Set<string> } => {
	const jobs = sampleJobs();
	const generalWords = new Map([...stockWords].sort((a, b) => b[1] - a[1]).slice(0, GENERAL_WORDS));
	const zeroCounts = [...generalWords.keys()].map((word): [string, number] => [word, 0]);
	const unigrams = blend(new Map([...zeroCounts, ...frequencies(jobs, 1)]), generalWords);
	const bigrams = blend(frequencies(jobs, 2), unigrams);
	const orders = [unigrams, bigrams, blend(frequencies(jobs, 3), bigrams)];

	const header = ['\\data\\', ...orders.map((ngrams, index) => `ngram ${index + 1}=${ngrams.size}`)];
	const sections = orders.map((ngrams, index) => [`\\${index + 1}-grams:`, ...formatRows(ngrams, orders[index + 1])]);
	const arpa = [header, ...sections, ['\\end\\\n']].map((lines) => lines.join('\n')).join('\n\n');
	return { arpa, vocabulary: new Set(unigrams.keys()) };
};
