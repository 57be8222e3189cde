import { addCalendarDays, type CalendarDate, countDaysBetween } from './calendar';
import { formatCount } from './text';

export const DUE_SOON_DAYS = 30;

export interface DueStatus {
  urgency: 'overdue' | 'thisWeek' | 'later';
  label: string;
}

/** Overdue items are also due soon. */
export function filterDueSoon<Item extends { nextDueDate: CalendarDate }>(
  items: Item[],
  today: CalendarDate,
): Item[] {
  const lastDate = addCalendarDays(today, DUE_SOON_DAYS);
  return items.filter((item) => item.nextDueDate <= lastDate);
}

/** "3 days", "6 weeks", "6 months" or "1 year". Whole weeks are exact; months and years are rounded. */
export function formatDayCount(dayCount: number): string {
  if (dayCount >= 548 || dayCount === 365) return formatCount(Math.round(dayCount / 365), 'year');
  if (dayCount > 91) return formatCount(Math.round(dayCount / 30.44), 'month');
  return dayCount % 7 === 0 && dayCount > 7
    ? formatCount(dayCount / 7, 'week')
    : formatCount(dayCount, 'day');
}

export function getDueStatus(dueDate: CalendarDate, today: CalendarDate): DueStatus {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return { urgency: 'overdue', label: `${formatDayCount(-dayCount)} overdue` };
  if (dayCount === 0) return { urgency: 'thisWeek', label: 'Due today' };
  if (dayCount === 1) return { urgency: 'thisWeek', label: 'Tomorrow' };
  return { urgency: dayCount <= 7 ? 'thisWeek' : 'later', label: `In ${formatDayCount(dayCount)}` };
}
