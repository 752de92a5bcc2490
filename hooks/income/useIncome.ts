import { readIncome, readOwedByAge } from '@/db/reports';
import { documents, payments } from '@/db/schema';
import { useLive } from '@/hooks/app/useLive';
import { useToday } from '@/hooks/app/useToday';
import { liveQuery } from '@/operations/queries';
import type { MonthIncome, OwedByAge } from '@/types/report';
import type { Period } from '@/utils/periods';

export interface IncomeReport {
	/** The one that these figures are for. The last report stays on screen until the next has come. */
	period: Period;
	months: MonthIncome[];
	owed: OwedByAge[];
}

export const useIncome = (period: Period): IncomeReport | undefined => {
	const today = useToday();
	const charted = { from: period.chartMonths[0] ?? period.from, to: period.to };
	const income = useLive((db) =>
		liveQuery(db, ['income', period.title, today], [documents, payments], async (tx) => ({
			period,
			months: await readIncome(tx, charted),
		})),
	);
	const owed = useLive((db) => liveQuery(db, ['owedByAge', today], [documents], readOwedByAge));
	return income && owed && { ...income, owed };
};
