import type { Horse } from '@hoofnote/domain/records';
import type { WeightChecks } from '@hoofnote/domain/weightTrend';

import type { HealthEventItem } from '@/lib/database/healthEvents';
import { useListWeightChecksQuery } from '@/store/queries/horseQueries';
import { useListHealthEventsInfiniteQuery } from '@/store/queries/recordQueries';

import { combineQueries, type QueryState } from './queryState';
import { useHorse } from './useHorse';
import { useLogCare } from './useLogCare';
import { usePagedRows } from './usePagedRows';

interface WeightTrendScreen {
  query: QueryState;
  horse?: Horse;
  /** Null until a weight check exists. */
  checks: WeightChecks | null;
  events: HealthEventItem[];
  loadMore: () => void;
  logWeight: () => void;
}

export function useWeightTrendScreen(horseId: string): WeightTrendScreen {
  const { query: horseQuery, horse } = useHorse(horseId);
  const checkQuery = useListWeightChecksQuery(horseId);
  const eventQuery = useListHealthEventsInfiniteQuery({ horseId, type: 'weight' });
  const { rows, loadMore } = usePagedRows(eventQuery);
  return {
    query: combineQueries(horseQuery, checkQuery, eventQuery),
    horse,
    checks: checkQuery.data?.length ? (checkQuery.data as WeightChecks) : null,
    events: rows,
    loadMore,
    logWeight: useLogCare(horseId).logWeight,
  };
}
