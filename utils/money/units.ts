import { Big } from 'big.js';

/** Whole currency units, as people and the wire give them, to cents. */
export const toCents = (units: number): number => new Big(units).times(100).round(0, Big.roundHalfUp).toNumber() + 0;

/** One correctly rounded division, so the result is the number that the exact decimal would parse to. */
export const toUnits = (cents: number): number => cents / 100;

/** Quantities and rates keep three decimals. */
export const toThreeDecimals = (value: number): number => new Big(value).round(3, Big.roundHalfUp).toNumber();
