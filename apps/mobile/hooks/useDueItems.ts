import { useMemo } from 'react';

import type { DueItem } from '@/lib/database/dueItems';
import { useListDueItemsQuery } from '@/store/queries/recordQueries';

import type { QueryState } from './queryState';
import { useHiddenIds } from './useHiddenIds';

/** The open follow-ups by due date: of one horse, or of all that are not archived. A pending delete is applied. */
export function useDueItems(horseId?: string | null): { query: QueryState; dueItems: DueItem[] } {
  const query = useListDueItemsQuery(useHiddenIds());
  const dueItems = useMemo(
    () => query.data?.filter((item) => !horseId || item.horseId === horseId) ?? [],
    [query.data, horseId],
  );
  return { query, dueItems };
}
