import type { RecordType } from '@hoofnote/domain/records';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncStatus } from '@/lib/sync/syncEngine';

import { accountOpened } from './sessionSlice';

interface SyncState {
  status: SyncStatus;
  /** How the last finished run ended. It stays while a retry runs, so that the banner does not flicker. */
  lastOutcome: Exclude<SyncStatus['phase'], 'syncing'>;
}

const initialState: SyncState = { status: { phase: 'idle' }, lastOutcome: 'idle' };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload: status }: PayloadAction<SyncStatus>) {
      state.status = status;
      if (status.phase !== 'syncing') state.lastOutcome = status.phase;
      // Progress means that a page was fetched and stored, so the last failure no longer holds.
      else if (status.progress !== null) state.lastOutcome = 'idle';
    },
  },
  extraReducers: (builder) => builder.addCase(accountOpened, () => initialState),
});

export const { syncStatusChanged } = syncSlice.actions;

/** From 0 to 1 while a download takes several pages, and otherwise null. */
export function selectDownloadProgress({ sync: { status } }: { sync: SyncState }): number | null {
  return status.phase === 'syncing' ? status.progress : null;
}

/** A save or a sync wrote to the database. The payload lists the record types that changed. */
export const databaseChanged = createAction<RecordType[]>('sync/databaseChanged');
