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

/** A trigram model in ARPA form that expects job phrasing and can hear everyday words, with its vocabulary. */
export const buildLanguageModel = (stockWords: [string, number][]): { arpa: string; vocabulary: Set<string> } => {
	const jobs = sampleJobs();
	const general = new Map([...stockWords].sort((a, b) => b[1] - a[1]).slice(0, GENERAL_WORDS));
	const unseen = [...general.keys()].map((word): [string, number] => [word, 0]);
	const unigrams = blend(new Map([...unseen, ...frequencies(jobs, 1)]), general);
	const bigrams = blend(frequencies(jobs, 2), unigrams);
	const orders = [unigrams, bigrams, blend(frequencies(jobs, 3), bigrams)];

	const log = (probability: number): string => Math.log10(probability).toFixed(4);
	const sections = orders.map((runs, index) => {
		const backoff = index < orders.length - 1 ? ` ${log(1 - PHRASING_WEIGHT)}` : '';
		const rows = [...runs].map(([run, probability]) => `${log(probability)} ${run}${backoff}`);
		return `\\${index + 1}-grams:\n${rows.join('\n')}`;
	});
	const sizes = orders.map((runs, index) => `ngram ${index + 1}=${runs.size}`).join('\n');
	return { arpa: [`\\data\\\n${sizes}`, ...sections, '\\end\\\n'].join('\n\n'), vocabulary: new Set(unigrams.keys()) };
};
