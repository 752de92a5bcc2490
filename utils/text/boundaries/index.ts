import { isAttributivePrice } from '../terms';
import type { BoundaryRule } from './gap';
import { GENERAL_RULES } from './general';
import { RUN_ON_RULES } from './runOn';

export const startsClause: BoundaryRule = (gap) => {
	const isInsideName = gap.term.name !== undefined && gap.term.name === gap.last.name;
	if (
		isInsideName ||
		isAttributivePrice(gap.last, gap.term) ||
		(gap.last.role === 'count' && isAttributivePrice(gap.term, gap.after[0]))
	)
		return false;
	return GENERAL_RULES.some((rule) => rule(gap)) || (gap.runOn && RUN_ON_RULES.some((rule) => rule(gap)));
};
