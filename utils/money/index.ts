export { fieldText, moneyText, numberText } from './format';
export { readDecimal, type DecimalSeparator } from './readDecimal';
export { lineCents, portionCents, priceDocument, sumCents } from './totals';
export { toCents, toThreeDecimals, toUnits } from './units';
