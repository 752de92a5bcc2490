import { addMonths } from 'date-fns/addMonths';
import type { CalendarDate, DateRange } from '@/types/basics';
import type { PeriodLength } from '@/types/report';
import { calendarDateOf, monthTitle, plusDays, startOf } from './dates';

const MONTHS_IN: Record<PeriodLength, number> = { month: 1, quarter: 3, year: 12 };

/** A chart of one month would compare nothing, so it shows at least this many. */
const MONTHS_CHARTED = 6;

export interface Period extends DateRange {
	title: string;
	/** The first day of each month that its chart shows. The period's own come last. */
	chartMonths: CalendarDate[];
}

/** The month, quarter or year that is `back` of them before today's. */
export const periodOf = (length: PeriodLength, today: CalendarDate, back: number): Period => {
	const span = MONTHS_IN[length];
	const first = (Math.floor(startOf(today).getMonth() / span) - back) * span;
	const monthStart = (index: number): CalendarDate =>
		calendarDateOf(addMonths(startOf(`${today.slice(0, 4)}-01-01`), first + index));

	const from = monthStart(0);
	const year = from.slice(0, 4);
	const charted = Math.max(span, MONTHS_CHARTED);
	return {
		from,
		to: plusDays(monthStart(span), -1),
		title: { month: monthTitle(from), quarter: `Q${startOf(from).getMonth() / 3 + 1} ${year}`, year }[length],
		chartMonths: Array.from({ length: charted }, (_, index) => monthStart(span - charted + index)),
	};
};
