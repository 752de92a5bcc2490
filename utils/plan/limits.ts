export const PLAN_LIMITS = { freeDrafts: 3, proDraftsPerMonth: 100, freeDocuments: 3 };
