import { setHours } from 'date-fns/setHours';

import { addCalendarDays, type CalendarDate, getStartOfDay } from './calendar';
import { groupBy } from './collections';
import { formatCalendarDate } from './formatDates';
import type { User } from './records';

/** iOS keeps 64 pending notifications, and drops the rest without an error. */
export const MAX_PENDING_REMINDERS = 60;
const OVERDUE_DAY_OFFSETS = [1, 8, 15];

export type ReminderSettings = Pick<
  User,
  'reminderEnabled' | 'overdueReminderEnabled' | 'reminderLeadDays' | 'reminderHour'
>;

export interface Reminder<Item> {
  item: Item;
  fireAt: Date;
  /** Days from the due date to `fireAt`. It is positive only for an overdue notice. */
  dayOffset: number;
}

function getFireTime(dueDate: CalendarDate, dayOffset: number, hour: number): Date {
  return setHours(getStartOfDay(addCalendarDays(dueDate, dayOffset)), hour);
}

/** The instant of the first reminder for `dueDate`, in the phone's time zone. It may be in the past. */
export function getReminderTime(
  dueDate: CalendarDate,
  settings: Pick<User, 'reminderLeadDays' | 'reminderHour'>,
): Date {
  return getFireTime(dueDate, -settings.reminderLeadDays, settings.reminderHour);
}

/** Every reminder that `settings` give the `items`, past ones included, soonest first. */
export function listReminders<Item extends { nextDueDate: CalendarDate }>(
  items: Item[],
  settings: ReminderSettings,
): Reminder<Item>[] {
  if (!settings.reminderEnabled) return [];
  const dayOffsets = [
    -settings.reminderLeadDays,
    ...(settings.overdueReminderEnabled ? OVERDUE_DAY_OFFSETS : []),
  ];
  return [...groupBy(items, (item) => item.nextDueDate)]
    .flatMap(([dueDate, sameDayItems]) =>
      dayOffsets.flatMap((dayOffset) => {
        const fireAt = getFireTime(dueDate, dayOffset, settings.reminderHour);
        return sameDayItems.map((item) => ({ item, fireAt, dayOffset }));
      }),
    )
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

/** The future `reminders` that fit, in their order. Overdue notices get only the slots that first reminders leave. */
export function selectPendingReminders<Item>(reminders: Reminder<Item>[], now: Date): Reminder<Item>[] {
  const futureReminders = reminders.filter(({ fireAt }) => fireAt > now);
  const remindersByPriority = [
    ...futureReminders.filter(({ dayOffset }) => dayOffset <= 0),
    ...futureReminders.filter(({ dayOffset }) => dayOffset > 0),
  ];
  const selectedReminders = new Set(remindersByPriority.slice(0, MAX_PENDING_REMINDERS));
  return futureReminders.filter((reminder) => selectedReminders.has(reminder));
}

/** The text of a reminder, worded for the day on which it fires. */
export function describeReminder({ item, dayOffset }: Reminder<{ nextDueDate: CalendarDate }>): string {
  if (dayOffset === 0) return 'Due today.';
  const dueDay = formatCalendarDate(item.nextDueDate, 'EEEE d MMMM');
  if (dayOffset > 0) return `Overdue since ${dueDay}.`;
  return dayOffset === -1 ? `Due tomorrow, ${dueDay}.` : `Due in ${-dayOffset} days, on ${dueDay}.`;
}
