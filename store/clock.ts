import { create } from 'zustand';
import type { CalendarDate } from '@/types/basics';
import { calendarDateOf } from '@/utils/dates';

/** The time that screens draw by. It moves at launch, at midnight and on return to the app. */
export const clockStore = create<{ now: number; today: CalendarDate }>(() => ({ now: 0, today: '' }));

export const setClock = (now: Date): void => clockStore.setState({ now: now.getTime(), today: calendarDateOf(now) });
