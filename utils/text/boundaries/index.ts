import { isAttributivePrice, isNoun } from '../terms';
import type { BoundaryRule } from './gap';
import { GENERAL_RULES } from './general';
import { RUN_ON_RULES } from './runOn';

export const startsClause: BoundaryRule = (gap) => {
	const isInsideName = gap.term.name !== undefined && gap.term.name === gap.last.name;
	// In "a light over each door", "each" ends no price.
	const isDeterminer = gap.last.role === 'each' && gap.clause.at(-2)?.role === 'preposition' && isNoun(gap.term);
	if (
		isInsideName ||
		isDeterminer ||
		isAttributivePrice(gap.last, gap.term) ||
		(gap.last.role === 'count' && isAttributivePrice(gap.term, gap.after[0]))
	)
		return false;
	return GENERAL_RULES.some((rule) => rule(gap)) || (gap.runOn && RUN_ON_RULES.some((rule) => rule(gap)));
};
