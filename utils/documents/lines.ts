import type { LineFields, LineItem } from '@/types/document';
import type { CheckedLine } from '@/types/draft';
import { LINE_KINDS } from '@/types/lineKind';
import type { PriceItem } from '@/types/priceItem';
import { toCents, toThreeDecimals } from '@/utils/money';
import { findItemByName, isSameUnit } from '@/utils/priceBook';
import { folded } from '@/utils/search';

/** A line before the profile has said whether its kind is taxable. */
export type NewLine = Omit<LineFields, 'taxable'> & { taxable?: boolean };

type PriceOrigin = Pick<LineFields, 'unitPriceCents' | 'priceSource' | 'priceItemId' | 'sourceText'>;

/** What the line form holds. */
export type EnteredLine = Pick<LineFields, 'kind' | 'description' | 'qty' | 'unit' | 'unitPriceCents' | 'taxable'>;

const UNFLAGGED = { flagged: false, flagReason: null, priceChoicesCents: [] };

export const BLANK_LINE: NewLine = {
	...UNFLAGGED,
	kind: 'labor',
	description: '',
	qty: 1,
	unit: '',
	unitPriceCents: null,
	priceSource: 'none',
	priceItemId: null,
	sourceText: '',
};

/** By kind, then in the user's order. The ID breaks a tie the same way on every device. */
export const inPrintOrder = (lines: readonly LineItem[]): LineItem[] =>
	[...lines].sort(
		(a, b) => LINE_KINDS.indexOf(a.kind) - LINE_KINDS.indexOf(b.kind) || a.sort - b.sort || (a.id < b.id ? -1 : 1),
	);

export const bookPrice = (item: PriceItem): PriceOrigin => ({
	unitPriceCents: item.unitPriceCents,
	priceSource: 'book',
	priceItemId: item.id,
	sourceText: item.name,
});

/** Replaces the line's kind, description, unit and price with those of `item`. A new unit resets and flags the quantity. */
export const applyPriceItem = (line: NewLine, item: PriceItem): NewLine => {
	const pricedLine = {
		...line,
		...UNFLAGGED,
		...bookPrice(item),
		kind: item.kind,
		description: item.name,
		unit: item.unit,
	};
	return isSameUnit(line.unit, item.unit)
		? pricedLine
		: { ...pricedLine, qty: 1, flagged: true, flagReason: 'untraced_quantity' };
};

export const isCreditLine = ({ unitPriceCents }: NewLine): boolean => unitPriceCents !== null && unitPriceCents < 0;

/** `item` is the price book item that the guard found the line to be about. */
export const draftedLine = (line: CheckedLine, item: PriceItem | undefined): NewLine => ({
	kind: line.kind,
	description: line.description,
	qty: toThreeDecimals(line.qty),
	unit: line.unit,
	unitPriceCents: line.unitPrice === null ? null : toCents(line.unitPrice),
	priceSource: line.priceSource,
	priceItemId: item?.id ?? null,
	sourceText: (line.priceSource === 'book' ? item?.name : line.quote) ?? '',
	flagged: line.flagged,
	flagReason: line.flagReason,
	priceChoicesCents: line.priceChoices.map(toCents),
});

/** Words that are added to a description, as in "Labor, weekend", do not rewrite it. */
const isRewritten = (before: NewLine, description: string): boolean =>
	!folded(description).includes(folded(before.description));

/** Returns the item that "Remember this price" updates: the one that `before` came from, or else one of the entered name. */
export const findBookItem = (
	items: readonly PriceItem[],
	before: NewLine,
	{ description, unit }: Pick<EnteredLine, 'description' | 'unit'>,
): PriceItem | undefined => {
	const sourceItem = items.find((item) => item.id === before.priceItemId && isSameUnit(item.unit, unit));
	return sourceItem && !isRewritten(before, description) ? sourceItem : findItemByName(items, description, unit);
};

/** A price that was left as it was keeps its source, a typed one is the user's own, and a blank one is flagged. */
export const editedLine = (before: NewLine, entered: EnteredLine): LineFields => {
	const line = { ...before, ...entered };
	const price = entered.unitPriceCents;
	if (price === null) {
		const stillBlank = before.unitPriceCents === null && before.flagged;
		return stillBlank ? line : { ...line, priceSource: 'none', sourceText: '', flagged: true, flagReason: 'no_price' };
	}
	if (price === before.unitPriceCents) return { ...line, ...UNFLAGGED };
	if (before.priceChoicesCents.includes(price)) return { ...line, ...UNFLAGGED, priceSource: 'spoken' };
	const priceItemId = isRewritten(before, entered.description) ? null : before.priceItemId;
	return { ...line, ...UNFLAGGED, priceSource: 'manual', priceItemId, sourceText: '' };
};
