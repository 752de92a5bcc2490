/** What unpaid invoices in one currency still ask for. Sums never mix currencies. */
export interface Owed {
	currency: string;
	outstandingCents: number;
	overdueCents: number;
}

export type PeriodLength = 'month' | 'quarter' | 'year';

export interface MonthIncome {
	currency: string;
	/** `YYYY-MM` */
	month: string;
	billedCents: number;
	taxCents: number;
	collectedCents: number;
}

/** Each age holds what is at most this many days overdue. */
export const AGE_LIMITS = [0, 30, 60, 90] as const;

export interface OwedByAge {
	currency: string;
	/** An index into `AGE_LIMITS`, or its length for what is older still. */
	age: number;
	cents: number;
	invoices: number;
}
