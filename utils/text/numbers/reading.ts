/** A number read from the tokens up to, but not including, `next`. */
export interface Reading {
	value: number;
	next: number;
	/** What the same words are as dollars and cents: 12.5 where "twelve fifty" has the value 1250. */
	asCents?: number;
}
