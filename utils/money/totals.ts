import { Big } from 'big.js';
import type { PortionType } from '@/types/document';

interface PricedLine {
	qty: number;
	unitPriceCents: number | null;
	taxable: boolean;
}

interface Priceable {
	lines: readonly PricedLine[];
	discountType: PortionType;
	/** A percent, or cents. */
	discountValue: number;
	taxRatePct: number;
}

interface Totals {
	subtotalCents: number;
	discountCents: number;
	/** What the tax is on, rounded to show. The tax itself comes from the exact share. */
	taxableCents: number;
	taxCents: number;
	totalCents: number;
}

/** Divides straight to whole cents, half away from zero, so that nothing is rounded twice. */
const WholeCents = Big();
WholeCents.DP = 0;
WholeCents.RM = Big.roundHalfUp;

// Adding zero turns -0 into 0.
const divide = (amount: Big, by: Big | number): number => new WholeCents(amount).div(by).toNumber() + 0;

const roundToCents = (amount: Big): number => amount.round(0, Big.roundHalfUp).toNumber() + 0;

export const sumCents = (amounts: readonly number[]): number => amounts.reduce((sum, cents) => sum + cents, 0);

/** A line with no price counts as nothing. */
export const lineCents = (line: Omit<PricedLine, 'taxable'>): number =>
	roundToCents(new Big(line.qty).times(line.unitPriceCents ?? 0));

/** A discount or a deposit in cents: never below zero, and never above the amount that it is taken from. */
export const portionCents = (type: PortionType, value: number, ofCents: number): number => {
	if (type === 'none' || value <= 0 || ofCents <= 0) return 0;
	const cents = type === 'pct' ? divide(new Big(ofCents).times(value), 100) : roundToCents(new Big(value));
	return Math.min(cents, ofCents);
};

/** The one place that works out a document's totals. Each row is rounded once, so the printed rows add up. */
export const priceDocument = ({ lines, discountType, discountValue, taxRatePct }: Priceable): Totals => {
	const amounts = lines.map(lineCents);
	const subtotalCents = sumCents(amounts);
	const discountCents = portionCents(discountType, discountValue, subtotalCents);

	const taxableLinesCents = Math.max(0, sumCents(amounts.filter((_, index) => lines[index]?.taxable)));
	const [kept, of] = discountCents > 0 ? [subtotalCents - discountCents, subtotalCents] : [1, 1];
	const share = new Big(taxableLinesCents).times(kept);
	const taxCents = divide(share.times(taxRatePct), new Big(of).times(100));

	return {
		subtotalCents,
		discountCents,
		taxableCents: divide(share, of),
		taxCents,
		totalCents: subtotalCents - discountCents + taxCents,
	};
};
