const DISCOUNT_PATTERNS = [
	/(?<!\b(?:no|without a) )\b(?:discount|coupon)\b(?! price)/i,
	/(?:%|\bper ?cent|\bdollars|\bbucks|\p{Sc}[\d.,]+) off\b/iu,
	/\b(?:knock|take) (?:off \p{Sc}|[\d.,]+ off\b)|\bknock off\b/iu,
];

/** A draft has only lines, so a discount in `jobText` has to be entered in the editor. */
export const mentionsDiscount = (jobText: string): boolean =>
	DISCOUNT_PATTERNS.some((pattern) => pattern.test(jobText));
