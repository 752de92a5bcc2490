import type { CalendarDate } from '@/types/basics';
import type { DocumentFacts, DocumentType, FullDocument, JobDocument, LineItem } from '@/types/document';
import type { BusinessProfile, ProfileSettings } from '@/types/profile';
import { plusDays } from '@/utils/dates';
import { standingOf } from './standing';

export const blankProfile = (currency: string): BusinessProfile => ({
	name: '',
	license: '',
	address: '',
	phone: '',
	email: '',
	currency,
	taxRatePct: 0,
	terms: '',
	paymentDays: 14,
	validDays: 30,
	numberPrefixEst: 'EST-',
	numberPrefixInv: 'INV-',
	nextEst: 1,
	nextInv: 1,
	taxableKinds: { labor: true, material: true, fee: true },
	paymentInstructions: '',
	paymentLink: '',
});

export type NewDocument = Omit<DocumentFacts, 'id' | 'number' | 'createdAt' | 'updatedAt'>;

/** A document issued today. It keeps these defaults when the profile's change. */
export const blankDocument = (type: DocumentType, profile: ProfileSettings, today: CalendarDate): NewDocument => ({
	type,
	customerId: null,
	customerSnapshot: null,
	estimateStatus: type === 'estimate' ? 'draft' : null,
	voided: false,
	issueDate: today,
	dueDate: type === 'invoice' ? plusDays(today, profile.paymentDays) : null,
	validUntil: type === 'estimate' && profile.validDays !== null ? plusDays(today, profile.validDays) : null,
	currency: profile.currency,
	discountType: 'none',
	discountValue: 0,
	depositType: 'none',
	depositValue: 0,
	taxRatePct: profile.taxRatePct,
	terms: profile.terms,
	notes: '',
	jobAddress: '',
	hideRates: false,
	sourceEstimateId: null,
	jobText: '',
	aiDrafted: false,
	needsReview: false,
});

/** A new document has lines, but no other related records. */
export const attachLines = (document: JobDocument, lines: LineItem[]): FullDocument => ({
	...document,
	lines,
	payments: [],
	reminders: [],
	signature: null,
	invoice: null,
	estimate: null,
});

/** Returns an empty document that is only rendered, and never stored. */
export const createPlaceholderDocument = (
	type: DocumentType,
	profile: ProfileSettings,
	today: CalendarDate,
): FullDocument => {
	const facts = { ...blankDocument(type, profile, today), id: '', number: '', createdAt: 0, updatedAt: 0 };
	return attachLines({ ...facts, ...standingOf(facts, [], []) }, []);
};

/** What an invoice takes from its estimate, and a duplicate from its original: all but dates, status and deposit. */
export const carriedOver = (from: DocumentFacts): Partial<NewDocument> => ({
	customerId: from.customerId,
	customerSnapshot: from.customerSnapshot,
	currency: from.currency,
	discountType: from.discountType,
	discountValue: from.discountValue,
	taxRatePct: from.taxRatePct,
	terms: from.terms,
	notes: from.notes,
	jobAddress: from.jobAddress,
	hideRates: from.hideRates,
	jobText: from.jobText,
	aiDrafted: from.aiDrafted,
	needsReview: from.needsReview,
});
