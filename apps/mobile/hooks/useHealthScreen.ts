import { filterDueSoon } from '@hoofnote/domain/dueStatus';
import type { EventType } from '@hoofnote/domain/records';
import { useState } from 'react';

import type { DueItem } from '@/lib/database/dueItems';
import type { HealthEventItem } from '@/lib/database/healthEvents';
import { useListHealthEventsInfiniteQuery } from '@/store/queries/recordQueries';

import { combineQueries, type QueryState } from './queryState';
import { useAppliedSearch } from './useAppliedSearch';
import { useDueItems } from './useDueItems';
import { useHorses } from './useHorses';
import { usePagedRows } from './usePagedRows';
import { useToday } from './useToday';

export interface HealthFilter {
  horseId: string | null;
  type: EventType | null;
  search: string;
}

const NO_FILTER: HealthFilter = { horseId: null, type: null, search: '' };

interface HealthScreen {
  query: QueryState;
  filter: HealthFilter;
  isFiltered: boolean;
  changeFilter: (changes: Partial<HealthFilter>) => void;
  clearFilter: () => void;
  dueSoonItems: DueItem[];
  events: HealthEventItem[];
  loadMore: () => void;
}

export function useHealthScreen(): HealthScreen {
  const today = useToday();
  const { activeHorses } = useHorses();
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  // A filter on a horse that has since been deleted or archived no longer applies.
  const horseId = activeHorses.find((horse) => horse.id === chosenFilter.horseId)?.id ?? null;
  const filter = { ...chosenFilter, horseId };
  const appliedSearch = useAppliedSearch(filter.search);
  const isSearching = appliedSearch !== '';

  const eventsQuery = useListHealthEventsInfiniteQuery({ ...filter, search: appliedSearch });
  const { rows: events, loadMore } = usePagedRows(eventsQuery);
  const due = useDueItems(horseId);

  return {
    query: combineQueries(eventsQuery, due.query),
    filter,
    isFiltered: horseId !== null || filter.type !== null || isSearching,
    changeFilter: (changes) => setFilter({ ...filter, ...changes }),
    clearFilter: () => setFilter(NO_FILTER),
    dueSoonItems: filterDueSoon(due.dueItems, today).filter(
      (item) => !isSearching && (!filter.type || item.type === filter.type),
    ),
    events,
    loadMore,
  };
}
