import { Big } from 'big.js';

const CENT = new Big('0.01');

/** Whole currency units, as people and the wire give them, to cents. */
export const toCents = (units: number): number => new Big(units).times(100).round(0, Big.roundHalfUp).toNumber() + 0;

export const toUnits = (cents: number): number => CENT.times(cents).toNumber();

/** Quantities and rates keep three decimals. */
export const toThreeDecimals = (value: number): number => new Big(value).round(3, Big.roundHalfUp).toNumber();
