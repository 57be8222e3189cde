import { formatDuration } from '@hoofnote/domain/formatDates';
import { getMonthRange, getYear } from '@hoofnote/domain/ridePeriods';
import type { RideTotals } from '@hoofnote/domain/rideStats';
import { joinDetails } from '@hoofnote/domain/text';
import { useState } from 'react';

import type { RideItem } from '@/lib/database/rides';
import { useListRidesInfiniteQuery } from '@/store/queries/recordQueries';
import { useGetHistorySpanQuery, useGetRideTotalsQuery } from '@/store/queries/rideQueries';

import { combineQueries, type QueryState } from './queryState';
import { useDebouncedValue } from './useDebouncedValue';
import { type HorseFilter, useHorseFilter } from './useHorseFilter';
import { useHorses } from './useHorses';
import { usePagedRows } from './usePagedRows';
import { useToday } from './useToday';

/** A search that matches nothing reads every ride, so it does not run for each keystroke. */
const SEARCH_DELAY_MS = 200;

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
  const appliedSearch = useDebouncedValue(search.trim(), SEARCH_DELAY_MS);
  const ridesQuery = useListRidesInfiniteQuery({ horseId, search: appliedSearch });
  const { rows, loadMore } = usePagedRows(ridesQuery);
  const historyQuery = useGetHistorySpanQuery();
  const range = getMonthRange(getYear(today), Number(today.slice(5, 7)));
  const monthTotals = useGetRideTotalsQuery({ horseId, range }).data;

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
