import { z } from 'zod';
import type { WireLine } from './api';

export const flagReasonSchema = z.enum([
	/** Neither the price book nor the user's words give a price. */
	'no_price',
	/** The model gave a price that is not this line's. */
	'unverified_price',
	/** The words can be read as more than one price. */
	'unclear_price',
	/** More than one price book item fits, at different prices. */
	'unclear_item',
	/** These two keep their price, and one tap confirms them. */
	'repeated_line',
	'untraced_quantity',
]);
export type FlagReason = z.infer<typeof flagReasonSchema>;

/** A line that has been through the price guard. Its `priceSource`, `item` and `quote` are no longer claims. */
export interface CheckedLine extends WireLine {
	flagged: boolean;
	flagReason: FlagReason | null;
	/** Prices that the user's own words may mean, each offered as one tap. */
	priceChoices: number[];
}
