import { readdirSync } from 'node:fs';
import { scoreDrafts } from '@/dev/score/drafts';
import { scoreGuard } from '@/dev/score/guard';
import { readJobs } from '@/dev/score/jobs';
import { scoreNumbers } from '@/dev/score/numbers';
import { draftFromText } from '@/utils/drafting';

const CASES_DIRECTORY = 'dev/score/cases';
const jobs = readdirSync(CASES_DIRECTORY).flatMap((name) => readJobs(`${CASES_DIRECTORY}/${name}`));
const MET = { met: true };

describe('the labelled cases', () => {
	it('meet the drafter targets', async () => {
		expect(await scoreDrafts(jobs, draftFromText, 'Drafter')).toMatchObject([MET, MET, MET]);
	});

	it('meet the guard targets on every fifth job', () => {
		expect(scoreGuard(jobs.filter((_, index) => index % 5 === 0))).toMatchObject([MET, MET, MET, MET]);
	});

	it('meet the number idiom target', () => {
		expect(scoreNumbers(`${CASES_DIRECTORY}/tuning`)).toMatchObject([MET]);
	});

	it('give a drafter with no lines a score of zero', async () => {
		const [linesRight] = await scoreDrafts(jobs.slice(0, 3), () => [], 'Drafter');
		expect(linesRight).toMatchObject({ value: 0, met: false });
	});
});
