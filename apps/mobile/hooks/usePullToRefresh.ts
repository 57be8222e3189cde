import { useState } from 'react';

import { syncNow } from '@/store/recordThunks';

import { useAppDispatch } from './useStore';

export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void dispatch(syncNow()).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
