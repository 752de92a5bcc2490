import { shallow } from 'zustand/shallow';
import type { CapturedJob } from '@/store/capture';
import type { BookItem, DraftRequest, WireLine } from '@/types/api';
import type { Outcome } from '@/types/basics';
import type { Customer } from '@/types/customer';
import type { PriceItem } from '@/types/priceItem';
import { draftedLine, type NewLine } from '@/utils/documents/lines';
import { checkDraft, likelyItems } from '@/utils/drafting';
import { redactBook, redactJobText } from '@/utils/privacy';
import { customersQuery, priceBookQuery, profileQuery } from './queries';
import type { Runtime } from './runtime';

export interface DraftInput extends Pick<CapturedJob, 'text' | 'customer'> {
	/** An existing document's currency. The price book is left out if it is in another one. */
	currency?: string;
}

interface PreparedDraft {
	/** All that leaves the phone. */
	request: DraftRequest;
	/** Puts an answer through the price guard. */
	checkLines(lines: WireLine[]): Outcome<NewLine[], 'no_lines'>;
}

const buildDraft = (
	{ text, customer }: DraftInput,
	book: (PriceItem & BookItem)[],
	customers: Customer[],
): PreparedDraft => {
	const redactedText = redactJobText(text, customer, customers).text.trim();
	const items = likelyItems(text, book);
	const wireItems = items.map(({ name, kind, unit, price, aliases }) => ({ name, kind, unit, price, aliases }));
	const priceBook = redactBook(wireItems, customer, customers);

	return {
		request: { redactedText, priceBook },
		checkLines: (lines) => {
			const checked = checkDraft(lines, redactedText, priceBook).map((line) => {
				const named = items.filter((_, index) => priceBook[index]?.name === line.item);
				return draftedLine(line, named.find(({ price }) => price === line.unitPrice) ?? named[0]);
			});
			return checked.length > 0 ? { ok: true, value: checked } : { ok: false, reason: 'no_lines' };
		},
	};
};

let lastResult: { inputs: unknown[]; draft: PreparedDraft } | undefined;

/** Narrows the price book and redacts the job. The result is reused until the job, a price or a customer changes. */
export const prepareDraft = async ({ db, queries }: Runtime, job: DraftInput): Promise<PreparedDraft> => {
	const [book, customers, { currency }] = await Promise.all([
		queries.fetchQuery(priceBookQuery(db)),
		queries.fetchQuery(customersQuery(db)),
		queries.fetchQuery(profileQuery(db)),
	]);
	const usesBook = (job.currency ?? currency) === currency;
	const inputs = [JSON.stringify(job), book, customers, usesBook];
	if (!lastResult || !shallow(inputs, lastResult.inputs)) {
		lastResult = { inputs, draft: buildDraft(job, usesBook ? book.all : [], customers.all) };
	}
	return lastResult.draft;
};
