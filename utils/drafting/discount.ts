import { createFigureContext } from '@/utils/text/figureRoles/context';
import { isDeduction } from '@/utils/text/figureRoles/deductions';
import { settleRoles } from '@/utils/text/roles';
import { scanTerms } from '@/utils/text/scan';
import { isFigure, type Term } from '@/utils/text/terms';

const DISCOUNT_PATTERN = /(?<!\b(?:no|without a)(?: \w+)? )\b(?:discount|coupon)\b(?! price| rate)/i;

const isDeductedFigure = (term: Term, index: number, terms: Term[]): boolean =>
	isFigure(term) &&
	(term.role === 'other' || /%|per ?cent/.test(term.text)) &&
	isDeduction(createFigureContext(term, terms.slice(0, index).reverse(), terms.slice(index + 1)));

/** A draft has only lines, so a discount in `jobText` has to be entered in the editor. */
export const mentionsDiscount = (jobText: string): boolean =>
	DISCOUNT_PATTERN.test(jobText) || settleRoles(scanTerms(jobText)).some(isDeductedFigure);
