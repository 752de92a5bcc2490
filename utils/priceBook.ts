import type { BookItem } from '@/types/api';
import type { PriceItem, PriceItemFields } from '@/types/priceItem';
import { toUnits } from './money';
import { folded } from './search';
import { readUnit } from './text/units';

/** The drafter and the backend count in whole currency units. */
export const withWirePrice = (item: PriceItem): PriceItem & BookItem => ({
	...item,
	price: toUnits(item.unitPriceCents),
});

/** The two prices that nearly every job needs. The amounts are always the user's own. */
export const STARTER_ITEMS = {
	serviceCall: { name: 'Service call', kind: 'fee', unit: '', aliases: ['trip charge', 'call out'] },
	hourlyRate: { name: 'Labor', kind: 'labor', unit: 'hr', aliases: ['hourly rate'] },
} satisfies Record<string, Omit<PriceItemFields, 'unitPriceCents'>>;

/** Compares units by meaning: "hours" equals "hr", and a blank unit equals "each". */
export const isSameUnit = (first: string, second: string): boolean => readUnit(first) === readUnit(second);

/** Returns the first of `items` with this name and unit, ignoring case and accents. */
export const findItemByName = (items: readonly PriceItem[], name: string, unit: string): PriceItem | undefined => {
	const foldedName = folded(name.trim());
	return items.find((item) => folded(item.name) === foldedName && isSameUnit(item.unit, unit));
};
