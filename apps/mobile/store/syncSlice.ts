import type { RecordType } from '@hoofnote/domain/records';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordChange } from '@/lib/database/changes';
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
    },
  },
  extraReducers: (builder) => builder.addCase(accountOpened, () => initialState),
});

export const { syncStatusChanged } = syncSlice.actions;

/** A save or a sync wrote to the database. The payload lists the record types that changed. */
export const databaseChanged = createAction<RecordType[]>('sync/databaseChanged');

/** The user saved these changes on this phone. */
export const recordsSaved = createAction<RecordChange[]>('sync/recordsSaved');
