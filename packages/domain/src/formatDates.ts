import { format } from 'date-fns/format';

import { type CalendarDate, countDaysBetween, getStartOfDay } from './calendar';

/** Formats with a date-fns `pattern`, such as "MMMM yyyy". */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return format(getStartOfDay(date), pattern);
}

/** "12 Apr", with the year when it is not the year of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow", or else as `formatDate`. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 1) return 'Tomorrow';
  return formatDate(date, today);
}

export function formatTime(instant: Date, uses24HourClock: boolean): string {
  return format(instant, uses24HourClock ? 'H:mm' : 'h:mm a');
}

/** "45 min", "2 h" or "1 h 10 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
