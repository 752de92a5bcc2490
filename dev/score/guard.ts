import type { WireLine } from '@/types/api';
import { checkDraft } from '@/utils/drafting';
import { formatLine } from './drafts';
import type { JobCase } from './jobs';
import { plantWrongPrices, type Plant } from './plants';
import { scorePassRate, type Score } from './score';

const keepClaims = (line: WireLine): WireLine => line;
const removeClaims = (line: WireLine): WireLine => ({ ...line, item: undefined, quote: undefined });

/** Feeds the guard each job's expected lines, then the same lines with one wrong price at a time. */
export const scoreGuard = (jobs: readonly JobCase[]): Score[] => {
	const plants = jobs.flatMap((job) => plantWrongPrices(job).map((plant) => ({ job, ...plant })));
	const pricedCount = jobs.flatMap(({ lines }) => lines).filter(({ unitPrice }) => unitPrice !== null).length;

	const scoreWrongPrices = (name: string, sort: Plant['sort'], minimum: number): Score[] => {
		const cases = plants.filter((plant) => plant.sort === sort);
		const failures = cases.flatMap(({ job, lines, index }) => {
			const checked = checkDraft(lines, job.text, job.priceBook)[index];
			return checked && !checked.flagged ? formatLine(job, checked) : [];
		});
		return scorePassRate(name, failures, cases.length, minimum);
	};

	const scoreRightLines = (name: string, prepareLine: (line: WireLine) => WireLine, minimum: number): Score[] => {
		const failures = jobs.flatMap((job) => {
			const checked = checkDraft(job.lines.map(prepareLine), job.text, job.priceBook);
			return job.lines
				.filter(({ unitPrice }, index) => unitPrice !== null && checked[index]?.flagged)
				.map((line) => formatLine(job, line));
		});
		return scorePassRate(name, failures, pricedCount, minimum);
	};

	return [
		...scoreWrongPrices('Guard: made-up prices caught', 'made up', 100),
		...scoreWrongPrices('Guard: misplaced prices caught', 'misplaced', 98),
		...scoreRightLines('Guard: right lines passed', keepClaims, 97),
		...scoreRightLines('Guard: right lines passed without item and quote', removeClaims, 93),
	];
};
