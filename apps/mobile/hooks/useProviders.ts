import type { Provider } from '@hoofnote/domain/records';

import { useListProvidersQuery } from '@/store/queries/recordQueries';

import type { QueryState } from './queryState';
import { useHiddenIds } from './useHiddenIds';

/** Every provider by name, except one whose delete can still be undone. */
export function useProviders(): { query: QueryState; providers: Provider[] } {
  const query = useListProvidersQuery();
  const hiddenIds = useHiddenIds();
  return { query, providers: query.data?.filter((provider) => !hiddenIds.includes(provider.id)) ?? [] };
}
