/** `YYYY-MM` in UTC: the month that the backend counts drafts in. */
export const monthKeyOf = (instant: number): string => new Date(instant).toISOString().slice(0, 7);
