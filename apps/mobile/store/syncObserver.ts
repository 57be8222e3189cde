import type { RecordType } from '@hoofnote/domain/records';
import type { Dispatch } from '@reduxjs/toolkit';

import type { SyncObserver } from '@/lib/sync/syncEngine';

import { databaseChanged, syncStatusChanged } from './syncSlice';

const REFRESH_INTERVAL_MS = 1_500;

/** Reports a long run's changes in batches, so that screens do not query again after every entry and page. */
export function createSyncObserver(dispatch: Dispatch): SyncObserver {
  const changedTypes = new Set<RecordType>();
  let lastFlushTime = 0;

  function flushChanges(): void {
    dispatch(databaseChanged([...changedTypes]));
    changedTypes.clear();
    lastFlushTime = Date.now();
  }

  return {
    onChange(types) {
      for (const type of types) changedTypes.add(type);
      if (Date.now() - lastFlushTime >= REFRESH_INTERVAL_MS) flushChanges();
    },
    onStatus(status) {
      if (status.phase !== 'syncing') flushChanges();
      dispatch(syncStatusChanged(status));
    },
  };
}
