import { addCalendarDays, toCalendarDate } from '@hoofnote/domain/calendar';

export function getDateFromToday(dayCount: number): string {
  return addCalendarDays(toCalendarDate(new Date()), dayCount);
}
