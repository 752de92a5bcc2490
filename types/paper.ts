/** Sizes in points. */
export const PAPERS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
export type Paper = keyof typeof PAPERS;

export const PAGE_MARGIN_POINTS = 45;
