import { filterDueSoon } from '@hoofnote/domain/dueStatus';

import type { DueItem } from '@/lib/database/dueItems';
import { useGetLastSyncedAtQuery } from '@/store/queries/syncQueries';

import { combineQueries, type QueryState } from './queryState';
import { useDueItems } from './useDueItems';
import { useHorses } from './useHorses';
import { useAppSelector } from './useStore';
import { useToday } from './useToday';

interface Headline {
  title: string;
  subtitle?: string;
}

interface Dashboard {
  query: QueryState;
  hasHorses: boolean;
  headline: Headline;
  soonItems: DueItem[];
  laterItems: DueItem[];
}

function buildHeadline(overdueCount: number, soonCount: number, laterCount: number): Headline {
  const pendingCount = soonCount - overdueCount;
  if (overdueCount > 0) {
    return {
      title: `${overdueCount} overdue`,
      subtitle: pendingCount > 0 ? `${pendingCount} more due soon` : 'Nothing else due soon',
    };
  }
  if (soonCount > 0) return { title: `${soonCount} due soon`, subtitle: 'Nothing overdue' };
  if (laterCount > 0) return { title: 'Up to date', subtitle: 'Nothing due for 30 days' };
  return { title: 'Your barn', subtitle: 'No care is scheduled yet' };
}

export function useDashboardScreen(): Dashboard {
  const today = useToday();
  const horses = useHorses();
  const { query: dueQuery, dueItems } = useDueItems();
  const hasHorses = horses.activeHorses.length > 0;
  // On a new phone, an account is not shown as empty while its first page is on the way.
  const hasSynced = Boolean(useGetLastSyncedAtQuery().data);
  const isSyncing = useAppSelector(
    ({ sync }) => sync.status.phase === 'syncing' && sync.lastOutcome === 'idle',
  );
  const query = combineQueries(horses.query, dueQuery);
  const isLoading = query.isLoading || (!hasHorses && !hasSynced && isSyncing);

  const soonItems = filterDueSoon(dueItems, today);
  const laterItems = dueItems.slice(soonItems.length);
  const overdueCount = soonItems.filter((item) => item.nextDueDate < today).length;

  function getHeadline(): Headline {
    if (isLoading || query.isError) return { title: 'Your barn' };
    return hasHorses
      ? buildHeadline(overdueCount, soonItems.length, laterItems.length)
      : { title: 'Welcome' };
  }
  return { query: { ...query, isLoading }, hasHorses, headline: getHeadline(), soonItems, laterItems };
}
