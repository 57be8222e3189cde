import type { RefusedWrite } from '@/lib/database/refusals';
import { useListRefusedWritesQuery } from '@/store/queries/syncQueries';
import { retryRefusedWrites } from '@/store/recordThunks';

import type { QueryState } from './queryState';
import { useAppDispatch, useAppSelector } from './useStore';

interface BackupScreen {
  query: QueryState;
  refusedWrites: RefusedWrite[];
  /** Null while the server answers. */
  connectionNotice: string | null;
  isSyncing: boolean;
  syncNow: () => void;
}

export function useBackupScreen(): BackupScreen {
  const dispatch = useAppDispatch();
  const query = useListRefusedWritesQuery();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const { status, lastOutcome } = useAppSelector((state) => state.sync);
  const cause = isOnline ? 'Can’t connect right now.' : 'You’re offline.';
  const isDisconnected = !isOnline || lastOutcome === 'unreachable';

  return {
    query,
    refusedWrites: query.data ?? [],
    connectionNotice: isDisconnected
      ? `${cause} Your changes are safe on this phone, and will sync by themselves.`
      : null,
    isSyncing: isOnline && status.phase === 'syncing',
    syncNow: () => void dispatch(retryRefusedWrites()),
  };
}
