import { useState } from 'react';

import type { DueItem } from '@/lib/database/dueItems';
import type { HealthEventItem } from '@/lib/database/healthEvents';
import type { RideItem } from '@/lib/database/rides';
import { useListHealthEventsInfiniteQuery, useListRidesInfiniteQuery } from '@/store/queries/recordQueries';

import type { QueryState } from './queryState';
import { useDueItems } from './useDueItems';
import { usePagedRows } from './usePagedRows';

export type HorseSegment = 'timeline' | 'rides' | 'upcoming';

export interface HorseDetail {
  segment: HorseSegment;
  setSegment: (segment: HorseSegment) => void;
  /** The query of the current segment. */
  query: QueryState;
  loadMore?: () => void;
  events: HealthEventItem[];
  rides: RideItem[];
  hasMoreRides: boolean;
  dueItems: DueItem[];
}

export function useHorseDetail(horseId: string): HorseDetail {
  const [segment, setSegment] = useState<HorseSegment>('timeline');
  const eventQuery = useListHealthEventsInfiniteQuery({ horseId });
  const rideQuery = useListRidesInfiniteQuery({ horseId });
  const events = usePagedRows(eventQuery);
  const rides = usePagedRows(rideQuery);
  const { query: dueQuery, dueItems } = useDueItems(horseId);
  const sources = {
    timeline: { query: eventQuery, loadMore: events.loadMore },
    rides: { query: rideQuery, loadMore: rides.loadMore },
    upcoming: { query: dueQuery },
  };
  return {
    segment,
    setSegment,
    ...sources[segment],
    events: events.rows,
    rides: rides.rows,
    hasMoreRides: rideQuery.hasNextPage,
    dueItems,
  };
}
