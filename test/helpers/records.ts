import type { FullDocument, LineItem, ReceivedPayment } from '@/types/document';
import type { BusinessProfile } from '@/types/profile';
import { blankDocument, blankProfile } from '@/utils/documents/defaults';
import { standingOf } from '@/utils/documents/standing';

export const DANA = { name: 'Dana Lee', phone: '555-0100', email: '', address: '14 Alder Court, Springfield' };

export const aProfile = (changes: Partial<BusinessProfile> = {}): BusinessProfile => ({
	...blankProfile('USD'),
	name: 'Ridge Plumbing',
	license: '1048821',
	address: '220 Mill Road, Springfield',
	phone: '(217) 555-0142',
	email: 'office@example.com',
	...changes,
});

export const aLine = (changes: Partial<LineItem> = {}): LineItem => ({
	id: 'line',
	documentId: 'document',
	kind: 'labor',
	description: 'Labor',
	qty: 1,
	unit: '',
	unitPriceCents: 10_000,
	priceSource: 'manual',
	priceItemId: null,
	sourceText: '',
	flagged: false,
	flagReason: null,
	priceChoicesCents: [],
	taxable: true,
	sort: 0,
	...changes,
});

export const aPayment = (changes: Partial<ReceivedPayment> = {}): ReceivedPayment => ({
	id: 'payment',
	documentId: 'document',
	isDeposit: false,
	amountCents: 10_000,
	date: '2027-01-07',
	method: null,
	note: '',
	createdAt: 0,
	...changes,
});

/** An invoice unless told otherwise. Its totals and status are worked out from its lines and payments. */
export const aDocument = ({ type = 'invoice', ...changes }: Partial<FullDocument> = {}): FullDocument => {
	const document = {
		...blankDocument(type, aProfile(), '2027-01-07'),
		id: 'document',
		number: type === 'invoice' ? 'INV-0001' : 'EST-0001',
		customerSnapshot: DANA,
		createdAt: 0,
		updatedAt: 0,
		lines: [aLine()],
		payments: [],
		reminders: [],
		signature: null,
		invoice: null,
		estimate: null,
		...changes,
	};
	return { ...document, ...standingOf(document, document.lines, document.payments) };
};
