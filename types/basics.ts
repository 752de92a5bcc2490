import { z } from 'zod';

export const idSchema = z.string().min(1);

/** Whole cents. */
export const centsSchema = z.number().int();

/** Milliseconds since 1970. */
export const instantSchema = z.number().int();

/** `YYYY-MM-DD`: a day on the wall calendar, the same in every time zone. Such dates compare as strings. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Both ends count. */
export interface DateRange {
	from: CalendarDate;
	to: CalendarDate;
}

/** An expected failure is a value that the caller has to handle. */
export type Outcome<Value, Reason extends string> = { ok: true; value: Value } | { ok: false; reason: Reason };

export type Unsubscribe = () => void;
