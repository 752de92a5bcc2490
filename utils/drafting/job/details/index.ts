import { isFull } from '../mention';
import { applyAmount, applyBareAmount, skipAllocation } from './amounts';
import { applyHours, applyPurpose } from './hours';
import { inheritUnit, inheritCount, inheritPricedCount } from './impliedAmounts';
import { applyInclusion } from './inclusions';
import { applyLaborPrice, applyNamedRate, applyPrice } from './prices';
import {
	applyKind,
	applySecondObject,
	applyToBoth,
	applyVariant,
	inheritGoods,
	inheritRefusedSubject,
} from './subjects';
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
	inheritGoods,
	applySecondObject,
	inheritUnit,
	applyBareAmount,
	applyHours,
	applyPurpose,
	applyLaborPrice,
	applyPrice,
	applyVariant,
	applyNamedRate,
	applyKind,
	applyAmount,
	applyVerb,
];

/** Merges `clause` into the mention that it continues. Returns false when it stands alone. */
export const applyDetail: DetailRule = (job, clause) =>
	!job.mentions.slice(-1).some(isFull) && RULES.some((rule) => rule(job, clause));
