import type { StatsPeriod } from '@hoofnote/domain/ridePeriods';
import type { RideStats } from '@hoofnote/domain/rideStats';
import { useState } from 'react';

import { useGetHistorySpanQuery, useGetRideStatsQuery } from '@/store/queries/rideQueries';

import { combineQueries, type QueryState } from './queryState';
import { type HorseFilter, useHorseFilter } from './useHorseFilter';
import { useHorses } from './useHorses';
import { useToday } from './useToday';

interface StatsScreen {
  query: QueryState;
  /** While another period or horse loads, these are still the previous ones. */
  stats: RideStats | undefined;
  /** Whether the account has any ride, whatever the filters. */
  hasRides: boolean;
  period: StatsPeriod;
  selectPeriod: (period: StatsPeriod) => void;
  horseFilter: HorseFilter;
}

export function useStatsScreen(): StatsScreen {
  const [period, selectPeriod] = useState<StatsPeriod>('12weeks');
  const { allHorses, activeHorses } = useHorses();
  // Archived horses come last. They are offered because no other screen shows their statistics.
  const horseFilter = useHorseFilter([...activeHorses, ...allHorses.filter((horse) => horse.archiveReason)]);
  const statsQuery = useGetRideStatsQuery({ horseId: horseFilter.horseId, period, today: useToday() });
  const historyQuery = useGetHistorySpanQuery();
  return {
    query: combineQueries(statsQuery, historyQuery),
    stats: statsQuery.data,
    hasRides: Boolean(historyQuery.data),
    period,
    selectPeriod,
    horseFilter,
  };
}
