import { isFull } from '../mention';
import { applyAmount, applyBareAmount, inheritCount, inheritPricedCount, inheritUnit, skipAllocation } from './amounts';
import { applyHours, applyPurpose } from './hours';
import { applyInclusion, applyLaborPrice, applyPrice } from './prices';
import { applySecondObject, applyToBoth, applyVariant, inheritRefusedSubject } from './subjects';
import type { DetailRule } from './topic';
import { applyVerb, inheritVerb } from './verbs';

const RULES = [
	applyInclusion,
	applyToBoth,
	skipAllocation,
	inheritCount,
	inheritPricedCount,
	inheritVerb,
	inheritRefusedSubject,
	applySecondObject,
	inheritUnit,
	applyBareAmount,
	applyHours,
	applyPurpose,
	applyLaborPrice,
	applyPrice,
	applyVariant,
	applyAmount,
	applyVerb,
];

/** Merges `clause` into the mention that it continues. Returns false when it stands alone. */
export const applyDetail: DetailRule = (job, clause) =>
	!job.mentions.slice(-1).some(isFull) && RULES.some((rule) => rule(job, clause));
