import { useEffect, useState } from 'react';

export const SEARCH_DELAY_MS = 200;

/** Follows `search` once typing pauses, because a search that matches nothing reads every row. */
export function useAppliedSearch(search: string): string {
  const [appliedSearch, setAppliedSearch] = useState(search.trim());
  useEffect(() => {
    const timer = setTimeout(() => setAppliedSearch(search.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return appliedSearch;
}
