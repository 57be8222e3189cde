import { setHours } from 'date-fns/setHours';

import { addCalendarDays, type CalendarDate, getStartOfDay } from './calendar';
import type { User } from './records';

/** The instant of the first reminder for `dueDate`, in the phone's time zone. It may be in the past. */
export function getReminderTime(
  dueDate: CalendarDate,
  { reminderLeadDays, reminderHour }: Pick<User, 'reminderLeadDays' | 'reminderHour'>,
): Date {
  return setHours(getStartOfDay(addCalendarDays(dueDate, -reminderLeadDays)), reminderHour);
}
