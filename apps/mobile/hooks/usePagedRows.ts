import { useMemo } from 'react';

import { useHiddenIds } from './useHiddenIds';

interface InfiniteQuery<Row> {
  data?: { pages: Row[][] };
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
}

/** Flattens the loaded pages, without the rows whose delete can still be undone. */
export function usePagedRows<Row extends { id: string }>(
  query: InfiniteQuery<Row>,
): { rows: Row[]; loadMore: () => void } {
  const hiddenIds = useHiddenIds();
  const pages = query.data?.pages;
  const rows = useMemo(
    () => pages?.flat().filter((row) => !hiddenIds.includes(row.id)) ?? [],
    [pages, hiddenIds],
  );

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }
  return { rows, loadMore };
}
