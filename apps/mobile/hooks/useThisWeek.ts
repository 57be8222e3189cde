import { addCalendarDays, type CalendarDate, getWeekStart, toCalendarDate } from '@hoofnote/domain/calendar';

import type { RideItem } from '@/lib/database/rides';
import { useGetLastRideQuery, useListRideTimesQuery } from '@/store/queries/recordQueries';

import { useHiddenIds } from './useHiddenIds';
import { useToday } from './useToday';

interface ThisWeek {
  days: { date: CalendarDate; hasRide: boolean }[];
  rideCount: number;
  totalMinutes: number;
  lastRide: RideItem | null | undefined;
}

export function useThisWeek(): ThisWeek {
  const monday = getWeekStart(useToday());
  const hiddenIds = useHiddenIds();
  const { data = [] } = useListRideTimesQuery({ from: monday, to: addCalendarDays(monday, 7) });
  const rides = data.filter((ride) => !hiddenIds.includes(ride.id));
  const rideDates = new Set(rides.map((ride) => toCalendarDate(ride.startedAt)));
  const dates = Array.from({ length: 7 }, (_, index) => addCalendarDays(monday, index));
  return {
    days: dates.map((date) => ({ date, hasRide: rideDates.has(date) })),
    rideCount: rides.length,
    totalMinutes: rides.reduce((sum, ride) => sum + ride.durationMin, 0),
    lastRide: useGetLastRideQuery({ excludedIds: hiddenIds }).data,
  };
}
