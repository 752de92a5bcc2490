import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '@/types/basics';

/** The day that the wall calendar shows at that moment. */
export const calendarDateOf = (moment: Date | number): CalendarDate => format(moment, 'yyyy-MM-dd');

/** The local midnight that starts the day. */
export const startOf = (date: CalendarDate): Date => parseISO(date);

export const plusDays = (date: CalendarDate, days: number): CalendarDate =>
	calendarDateOf(addDays(startOf(date), days));

/** Below zero when `to` is the earlier. */
export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
	differenceInCalendarDays(startOf(to), startOf(from));

/** January 7, 2027. The year is left out when `near` is in the same one. */
export const longDate = (date: CalendarDate, near?: CalendarDate): string => dateText(date, 'MMMM d', near);

/** Jan 7, 2027. The year is left out when `near` is in the same one. */
export const shortDate = (date: CalendarDate, near?: CalendarDate): string => dateText(date, 'MMM d', near);

/** January 2027 */
export const monthTitle = (date: CalendarDate): string => format(startOf(date), 'MMMM yyyy');

const dateText = (date: CalendarDate, pattern: string, near?: CalendarDate): string =>
	format(startOf(date), near?.slice(0, 4) === date.slice(0, 4) ? pattern : `${pattern}, yyyy`);
