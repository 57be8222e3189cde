import { addCalendarDays, type CalendarDate, getWeekStart, toCalendarDate } from '@hoofnote/domain/calendar';
import { groupBy } from '@hoofnote/domain/collections';
import { formatDate, formatDuration } from '@hoofnote/domain/formatDates';

import { buildSectionItems, type ListItem } from '@/components/ui/listItems';
import type { RideItem } from '@/lib/database/rides';

import { RideRow } from './RideRow';

function getWeekTitle(monday: CalendarDate, today: CalendarDate): string {
  const currentMonday = getWeekStart(today);
  if (monday === currentMonday) return 'This week';
  return monday === addCalendarDays(currentMonday, -7) ? 'Last week' : `Week of ${formatDate(monday, today)}`;
}

/** One section for each week. With `hasMore`, the last week may be incomplete and shows no total. */
export function buildRideSections(
  rides: RideItem[],
  today: CalendarDate,
  { hasMore, isHorseHidden }: { hasMore: boolean; isHorseHidden?: boolean },
): ListItem[] {
  const weeks = [...groupBy(rides, (ride) => getWeekStart(toCalendarDate(ride.startedAt)))];
  return weeks.flatMap(([monday, weekRides], index) => {
    const totalMinutes = weekRides.reduce((sum, ride) => sum + ride.durationMin, 0);
    const detail = hasMore && index === weeks.length - 1 ? undefined : formatDuration(totalMinutes);
    return buildSectionItems(monday, { title: getWeekTitle(monday, today), detail }, weekRides, (ride) => (
      <RideRow ride={ride} isHorseHidden={isHorseHidden} />
    ));
  });
}
