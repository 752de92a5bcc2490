import { tokenize, type Span, type Token } from '../tokens';
import { readAmount } from './currency';
import { endOfSerial } from './written';

export interface SaidNumber extends Span {
	value: number;
	/** What the same words are as dollars and cents: 12.5 where "twelve fifty" has the value 1250. */
	asCents: number | null;
	/** It came with a currency, which the span includes: `$140`, "two grand", "ninety cents". */
	money: boolean;
	/** Its tokens run from `first` up to, but not including, `next`. */
	first: number;
	next: number;
}

/** Drops the noise of binary fractions: 1.2 times 1000 is 1200. */
const exact = (value: number): number => Number(value.toPrecision(14));

/** Every number in the tokens, in order. Phone numbers, dates and gauges such as `12/2` are not numbers. */
export const findNumbers = (tokens: readonly Token[]): SaidNumber[] => {
	const numbers: SaidNumber[] = [];
	for (let at = 0; at < tokens.length;) {
		const serialEnd = endOfSerial(tokens, at);
		const amount = serialEnd ? null : readAmount(tokens, at);
		if (amount)
			numbers.push({
				value: exact(amount.value),
				asCents: amount.asCents === undefined ? null : exact(amount.asCents),
				money: amount.money,
				start: tokens[at]?.start ?? 0,
				end: tokens[amount.next - 1]?.end ?? 0,
				first: at,
				next: amount.next,
			});
		at = serialEnd ?? amount?.next ?? at + 1;
	}
	return numbers;
};

export const readNumbers = (text: string): SaidNumber[] => findNumbers(tokenize(text));
