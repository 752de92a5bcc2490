import type { BookItem, WireLine } from '@/types/api';
import type { CheckedLine } from '@/types/draft';
import { checkDraft } from '@/utils/drafting';
import type { ExpectedLine, JobCase } from './jobs';
import { scoreFailureRate, scorePassRate, type Score } from './score';

export type Drafter = (text: string, priceBook: BookItem[]) => WireLine[] | Promise<WireLine[]>;

interface Comparison {
	missed: ExpectedLine[];
	/** Priced, unflagged and not matched to an expected line. */
	wrong: CheckedLine[];
	/** Flagged, and about no expected line. */
	stray: CheckedLine[];
}

const MAX_DESCRIPTION_LENGTH = 120;

const normalizeWords = (text: string): string =>
	` ${text
		.toLowerCase()
		.replace(/[^\p{L}\d]+/gu, ' ')
		.trim()} `;

const isAbout = ({ description }: CheckedLine, { about }: ExpectedLine): boolean =>
	about.some((words) => normalizeWords(description).includes(normalizeWords(words)));

const isRight = (line: CheckedLine, expected: ExpectedLine): boolean =>
	line.description.length <= MAX_DESCRIPTION_LENGTH &&
	isAbout(line, expected) &&
	Math.abs(line.qty - expected.qty) < 0.005 &&
	line.unitPrice === expected.unitPrice &&
	(expected.unitPrice === null || !line.flagged);

/** Matches a checked draft one to one with `expectedLines`. */
const compareDraft = (draft: readonly CheckedLine[], expectedLines: readonly ExpectedLine[]): Comparison => {
	const unmatched = new Set(draft);
	const missed = expectedLines.filter((expected) => {
		const match = [...unmatched].find((line) => isRight(line, expected));
		return !(match && unmatched.delete(match));
	});
	return {
		missed,
		wrong: [...unmatched].filter(({ flagged }) => !flagged),
		stray: [...unmatched].filter((line) => line.flagged && !expectedLines.some((expected) => isAbout(line, expected))),
	};
};

export const formatLine = ({ id }: JobCase, { description, qty, unitPrice }: WireLine): string =>
	`${id}: ${description}, ${qty} x ${unitPrice ?? 'no price'}`;

/** Scores the lines of `drafter` after the price guard, which is what the user sees. */
export const scoreDrafts = async (jobs: readonly JobCase[], drafter: Drafter, label: string): Promise<Score[]> => {
	const failures: Record<keyof Comparison, string[]> = { missed: [], wrong: [], stray: [] };
	let unflaggedCount = 0;
	for (const job of jobs) {
		const draft = checkDraft(await drafter(job.text, job.priceBook), job.text, job.priceBook);
		const { missed, wrong, stray } = compareDraft(draft, job.lines);
		failures.missed.push(...missed.map((line) => formatLine(job, line)));
		failures.wrong.push(...wrong.map((line) => formatLine(job, line)));
		failures.stray.push(...stray.map((line) => formatLine(job, line)));
		unflaggedCount += draft.filter(({ flagged }) => !flagged).length;
	}
	const expectedCount = jobs.flatMap(({ lines }) => lines).length;
	return [
		...scorePassRate(`${label}: lines right`, failures.missed, expectedCount, 90),
		...scoreFailureRate(`${label}: wrong money`, failures.wrong, unflaggedCount, 2),
		...scoreFailureRate(`${label}: stray lines`, failures.stray, expectedCount, 5),
	];
};
