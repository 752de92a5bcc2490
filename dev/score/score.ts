/** A percentage and its target. `failures` describes each case that counted against it. */
export interface Score {
	name: string;
	value: number;
	target: string;
	met: boolean;
	caseCount?: number;
	failures?: string[];
}

/** The percentage of `caseCount` cases that passed. Empty when there are no cases. */
export const scorePassRate = (name: string, failures: string[], caseCount: number, minimum: number): Score[] => {
	if (caseCount === 0) return [];
	const value = (100 * (caseCount - failures.length)) / caseCount;
	const target = minimum === 100 ? 'all' : `${minimum}% or more`;
	return [{ name, value, target, met: value >= minimum, caseCount, failures }];
};

/** The percentage of `caseCount` cases that failed. Empty when there are no cases. */
export const scoreFailureRate = (name: string, failures: string[], caseCount: number, maximum: number): Score[] => {
	if (caseCount === 0) return [];
	const value = (100 * failures.length) / caseCount;
	return [{ name, value, target: `${maximum}% or less`, met: value <= maximum, caseCount, failures }];
};
