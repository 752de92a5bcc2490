import { isFull } from '../mention';
import { applyAmount, applyBareAmount, inheritCount, inheritUnit } from './amounts';
import { applyHours } from './hours';
import { applyInclusion, applyLaborPrice, applyPrice } from './prices';
import { applySecondObject, applyToBoth, applyVariant } from './subjects';
import type { DetailRule } from './topic';
import { applyVerb, inheritVerb } from './verbs';

const RULES = [
	applyInclusion,
	applyToBoth,
	inheritCount,
	inheritVerb,
	applySecondObject,
	inheritUnit,
	applyBareAmount,
	applyHours,
	applyLaborPrice,
	applyPrice,
	applyVariant,
	applyAmount,
	applyVerb,
];

/** Merges `clause` into the mention that it continues. Returns false when it stands alone. */
export const applyDetail: DetailRule = (job, clause) =>
	!job.mentions.slice(-1).some(isFull) && RULES.some((rule) => rule(job, clause));
