import type { BookItem, WireLine } from '@/types/api';
import type { LineKind } from '@/types/lineKind';
import { toThreeDecimals } from '@/utils/money';
import { keySet } from '@/utils/text/lexicon';
import { hasRole } from '@/utils/text/terms';
import { EACH, unitNamed } from '@/utils/text/units';
import { FEE_WORDS } from '@/utils/text/vocabulary/work';
import { getSubject } from './book/subject';
import { descriptionOf } from './description';
import { isDoubtful } from './doubts';
import { isTask, isTimed, pricesOf, type Mention } from './job/mention';
import { getPricing } from './pricing';
import { getJobReading } from './reading';
import { quotable } from './wording';

const FEES = keySet(FEE_WORDS);

const kindOf = (mention: Mention): LineKind => {
	const { core } = getSubject(mention.terms);
	if (core.some(({ key }) => FEES.has(key))) return 'fee';
	return isTask(mention) || isTimed(mention) || !hasRole(core, 'thing') || hasRole(core, 'labor')
		? 'labor'
		: 'material';
};

export const quoteOf = (text: string, { start, end }: Mention): string => quotable(text.slice(start, end));

const createLine = (text: string, mention: Mention): WireLine => {
	const pricing = getPricing(mention);
	const { spoken, entry, amount } = pricing;
	const isSpoken = spoken.length > 0;
	const item = !isSpoken || mention.match.full || mention.match.byDefault ? entry?.item : undefined;
	const unitPrice = spoken.length > 1 || isDoubtful(mention, pricing) ? null : (spoken[0] ?? item?.price ?? null);
	const saidUnit = unitNamed(amount?.unit ?? null) ?? unitNamed(pricesOf(mention).at(-1)?.unit ?? null);
	return {
		kind: item?.kind ?? kindOf(mention),
		description: descriptionOf(text, mention, pricing),
		qty: toThreeDecimals(pricing.qty),
		unit: (isSpoken ? undefined : item?.unit) ?? saidUnit?.name ?? EACH,
		unitPrice,
		priceSource: unitPrice === null ? 'none' : isSpoken ? 'spoken' : 'book',
		quote: quoteOf(text, mention),
		item: item?.name ?? null,
	};
};

/** The price book drafter: a line for each piece of work in the text, priced from the text or the book, or not at all. */
export const draftFromText = (text: string, priceBook: readonly BookItem[]): WireLine[] =>
	getJobReading(text, priceBook)
		.mentions.filter(({ requested }) => requested)
		.map((mention) => createLine(text, mention));
