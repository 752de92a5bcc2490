import type { Month } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '@/types/basics';

/** The day that the wall calendar shows at that moment. */
export const calendarDateOf = (moment: Date | number): CalendarDate => lightFormat(moment, 'yyyy-MM-dd');

/** The local midnight that starts the day. */
export const startOf = (date: CalendarDate): Date => parseISO(date);

export const plusDays = (date: CalendarDate, days: number): CalendarDate =>
	calendarDateOf(addDays(startOf(date), days));

/** Below zero when `to` is the earlier. */
export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
	differenceInCalendarDays(startOf(to), startOf(from));

type MonthWidth = 'wide' | 'abbreviated';

// These run for every list row, so they read the date's fields directly instead of parsing it and a format pattern.
export const formatMonth = (date: CalendarDate, width: MonthWidth): string =>
	enUS.localize.month((Number(date.slice(5, 7)) - 1) as Month, { width });

const getYear = (date: CalendarDate): string => date.slice(0, 4);

const formatCalendarDate = (date: CalendarDate, width: MonthWidth, near?: CalendarDate): string => {
	const monthAndDay = `${formatMonth(date, width)} ${Number(date.slice(8))}`;
	return near && getYear(near) === getYear(date) ? monthAndDay : `${monthAndDay}, ${getYear(date)}`;
};

/** January 7, 2027. The year is left out when `near` is in the same one. */
export const longDate = (date: CalendarDate, near?: CalendarDate): string => formatCalendarDate(date, 'wide', near);

/** Jan 7, 2027. The year is left out when `near` is in the same one. */
export const shortDate = (date: CalendarDate, near?: CalendarDate): string =>
	formatCalendarDate(date, 'abbreviated', near);

/** January 2027 */
export const monthTitle = (date: CalendarDate): string => `${formatMonth(date, 'wide')} ${getYear(date)}`;
