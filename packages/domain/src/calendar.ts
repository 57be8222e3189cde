/** Calendar days. An instant belongs to the day that it has in the phone's time zone. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** `YYYY-MM-DD`. Calendar dates order correctly as strings. */
export type CalendarDate = string;

export function toCalendarDate(instant: Date | string): CalendarDate {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

export function getStartOfDay(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(getStartOfDay(date), dayCount));
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(getStartOfDay(to), getStartOfDay(from));
}

/** Returns the Monday of the ISO week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfISOWeek(getStartOfDay(date)));
}

/** Rides and health events may be dated at most one day ahead. */
export function getLatestRecordDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, 1);
}
