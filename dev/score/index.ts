import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { draftFromText } from '@/utils/drafting';
import { startDevServer } from '../server/start';
import { createBackendDrafter } from './backend';
import { scoreDrafts } from './drafts';
import { scoreGuard } from './guard';
import { readJobs } from './jobs';
import { scoreNumbers } from './numbers';
import { scoreRedaction } from './redaction';
import type { Score } from './score';

const CASES_DIRECTORY = 'dev/score/cases';

const scoreDirectory = async (directory: string, backendUrl: string | undefined): Promise<Score[]> => {
	const jobs = readJobs(directory);
	const draftScores = backendUrl
		? await scoreDrafts(jobs, createBackendDrafter(backendUrl), 'Model')
		: await scoreDrafts(jobs, draftFromText, 'Drafter');
	const scores = [...draftScores, ...scoreGuard(jobs), ...scoreNumbers(directory), ...scoreRedaction(directory)];
	if (scores.length === 0) throw new Error(`Directory "${directory}" has no case files. See docs/drafting.md.`);
	return scores;
};

const formatScore = ({ name, value, target, met, caseCount }: Score): string =>
	[
		`  ${name.padEnd(50)}`,
		`${value.toFixed(1)}%`.padStart(6),
		(caseCount ? `of ${caseCount}` : '').padEnd(8),
		`target: ${target}`.padEnd(20),
		met ? 'met' : 'MISSED',
	].join(' ');

const printScores = async (): Promise<void> => {
	const { values, positionals } = parseArgs({ allowPositionals: true, options: { failures: { type: 'boolean' } } });
	const directories =
		positionals.length > 0 ? positionals : readdirSync(CASES_DIRECTORY).map((name) => join(CASES_DIRECTORY, name));
	const server = process.env.MODEL_URL
		? await startDevServer({ ...process.env, PORT: '0', DATABASE_URL: undefined })
		: undefined;

	try {
		for (const directory of directories) {
			console.log(directory);
			for (const score of await scoreDirectory(directory, server?.url)) {
				console.log(formatScore(score));
				if (values.failures) score.failures?.forEach((failure) => console.log(`      ${failure}`));
				if (!score.met) process.exitCode = 1;
			}
		}
	} finally {
		await server?.close();
	}
};

printScores().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
