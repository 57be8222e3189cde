import type { Provider } from '@hoofnote/domain/records';

import type { HealthEventItem } from '@/lib/database/healthEvents';
import { useListHealthEventsInfiniteQuery } from '@/store/queries/recordQueries';

import { combineQueries, type QueryState } from './queryState';
import { usePagedRows } from './usePagedRows';
import { useProviders } from './useProviders';

interface ProviderScreen {
  query: QueryState;
  provider?: Provider;
  events: HealthEventItem[];
  loadMore: () => void;
}

export function useProviderScreen(providerId: string): ProviderScreen {
  const { query, providers } = useProviders();
  const eventsQuery = useListHealthEventsInfiniteQuery({ providerId });
  const { rows: events, loadMore } = usePagedRows(eventsQuery);
  return {
    query: combineQueries(query, eventsQuery),
    provider: providers.find(({ id }) => id === providerId),
    events,
    loadMore,
  };
}
