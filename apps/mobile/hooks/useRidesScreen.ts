import { formatDuration } from '@hoofnote/domain/formatDates';
import { getMonthRange, getYear } from '@hoofnote/domain/ridePeriods';
import type { RideTotals } from '@hoofnote/domain/rideStats';
import { joinDetails } from '@hoofnote/domain/text';
import { useState } from 'react';

import type { RideItem } from '@/lib/database/rides';
import { useListRidesInfiniteQuery } from '@/store/queries/recordQueries';
import { useGetHistorySpanQuery, useGetRideTotalsQuery } from '@/store/queries/rideQueries';

import { combineQueries, type QueryState } from './queryState';
import { useAppliedSearch } from './useAppliedSearch';
import { useHiddenIds } from './useHiddenIds';
import { type HorseFilter, useHorseFilter } from './useHorseFilter';
import { useHorses } from './useHorses';
import { usePagedRows } from './usePagedRows';
import { useToday } from './useToday';

interface RidesScreen {
  query: QueryState;
  rides: RideItem[];
  hasMore: boolean;
  loadMore: () => void;
  /** Whether the account has any ride, whatever the filters. */
  hasRides: boolean;
  monthSummary: string;
  horseFilter: HorseFilter;
  search: string;
  changeSearch: (search: string) => void;
  isFiltered: boolean;
  clearFilters: () => void;
}

function describeMonth({ rideCount, totalMinutes }: RideTotals): string {
  return rideCount === 0
    ? 'None yet this month'
    : joinDetails(`${rideCount} this month`, formatDuration(totalMinutes));
}

export function useRidesScreen(): RidesScreen {
  const today = useToday();
  const horses = useHorses();
  const horseFilter = useHorseFilter(horses.activeHorses);
  const { horseId } = horseFilter;
  const [search, setSearch] = useState('');
  const appliedSearch = useAppliedSearch(search);
  const ridesQuery = useListRidesInfiniteQuery({ horseId, search: appliedSearch });
  const { rows, loadMore } = usePagedRows(ridesQuery);
  const historyQuery = useGetHistorySpanQuery();
  const range = getMonthRange(getYear(today), Number(today.slice(5, 7)));
  const monthTotals = useGetRideTotalsQuery({ horseId, range, excludedIds: useHiddenIds() }).data;

  return {
    query: combineQueries(ridesQuery, historyQuery, horses.query),
    rides: rows,
    hasMore: ridesQuery.hasNextPage,
    loadMore,
    hasRides: Boolean(historyQuery.data),
    monthSummary: monthTotals ? describeMonth(monthTotals) : '',
    horseFilter,
    search,
    changeSearch: setSearch,
    isFiltered: horseId !== null || appliedSearch !== '',
    clearFilters() {
      horseFilter.selectHorse(null);
      setSearch('');
    },
  };
}
