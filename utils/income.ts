import type { DateRange } from '@/types/basics';
import type { MonthIncome } from '@/types/report';
import { sumCents } from './money';

type Income = Pick<MonthIncome, 'billedCents' | 'taxCents' | 'collectedCents'>;

/** Adds up one currency's months that the range touches. */
export const incomeIn = (months: readonly MonthIncome[], currency: string, { from, to }: DateRange): Income => {
	const rows = months.filter(
		(row) => row.currency === currency && row.month >= from.slice(0, 7) && row.month <= to.slice(0, 7),
	);
	const sum = (figure: keyof Income): number => sumCents(rows.map((row) => row[figure]));
	return { billedCents: sum('billedCents'), taxCents: sum('taxCents'), collectedCents: sum('collectedCents') };
};
