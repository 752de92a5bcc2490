import type { CheckedLine } from '@/types/draft';
import type { ExpectedLine } from './jobs';

export interface Comparison {
	missed: ExpectedLine[];
	/** Priced, unflagged and not right. */
	wrong: CheckedLine[];
	/** Flagged, and about nothing that was expected. */
	stray: CheckedLine[];
}

const spaced = (text: string): string => ` ${text.toLowerCase().replace(/[^\p{L}\d]+/gu, ' ').trim()} `;

const isAbout = ({ description }: CheckedLine, { about }: ExpectedLine): boolean =>
	about.some((words) => spaced(description).includes(spaced(words)));

const isRight = (line: CheckedLine, expected: ExpectedLine): boolean =>
	line.description.length <= 120 &&
	isAbout(line, expected) &&
	Math.abs(line.qty - expected.qty) < 0.005 &&
	line.unitPrice === expected.unitPrice &&
	(expected.unitPrice === null || !line.flagged);

/** Matches a checked draft one to one with the lines that it should have. */
export const compareDraft = (draft: readonly CheckedLine[], expected: readonly ExpectedLine[]): Comparison => {
	const spare = new Set(draft);
	const missed = expected.filter((wanted) => {
		const right = [...spare].find((line) => isRight(line, wanted));
		return !(right && spare.delete(right));
	});
	return {
		missed,
		wrong: [...spare].filter(({ flagged }) => !flagged),
		stray: [...spare].filter((line) => line.flagged && !expected.some((wanted) => isAbout(line, wanted))),
	};
};
