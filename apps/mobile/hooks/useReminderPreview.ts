import { type CalendarDate, toCalendarDate } from '@hoofnote/domain/calendar';
import { formatDate, formatTime } from '@hoofnote/domain/formatDates';
import { getReminderTime } from '@hoofnote/domain/reminders';

import { useLocale } from './useLocale';
import { useToday } from './useToday';
import { useUser } from './useUser';

/** "reminder 24 May, 9:00", or null when no reminder will come for `dueDate`. */
export function useReminderPreview(dueDate: CalendarDate | null): string | null {
  const user = useUser();
  const today = useToday();
  const { uses24HourClock } = useLocale();
  const fireAt = dueDate && user.reminderEnabled ? getReminderTime(dueDate, user) : null;
  if (!fireAt || fireAt < new Date()) return null;
  return `reminder ${formatDate(toCalendarDate(fireAt), today)}, ${formatTime(fireAt, uses24HourClock)}`;
}
