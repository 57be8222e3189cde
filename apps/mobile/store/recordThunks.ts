import { RECORD_TYPES, type RecordType, type Settings } from '@hoofnote/domain/records';

import { type RecordChange, saveChanges } from '@/lib/database/changes';
import type { Database } from '@/lib/database/database';
import type { OutboxWrite } from '@/lib/database/outbox';
import { discardWrites } from '@/lib/database/refusals';
import { saveSettings } from '@/lib/database/user';

import { requireAccount } from './appContext';
import { databaseChanged } from './syncSlice';
import type { AppThunk } from './types';

/** Resolves when a sync run has ended, whatever its outcome. */
export function syncNow(): AppThunk {
  return async (_dispatch, _getState, { account }) => account?.syncEngine.requestSync();
}

/** Resolves once `write` has committed. Screens refresh and sync runs behind it. */
function writeLocally(changedTypes: RecordType[], write: (database: Database) => Promise<void>): AppThunk {
  return async (dispatch, _getState, context) => {
    await write(requireAccount(context).database);
    dispatch(databaseChanged(changedTypes));
    void dispatch(syncNow());
  };
}

/** Saves all `changes` or none. Rejects as `saveChanges` does. */
export function saveRecords(changes: RecordChange[]): AppThunk {
  const isCascade = changes.some(({ action, type }) => action === 'delete' && type === 'horse');
  const changedTypes = RECORD_TYPES.filter(
    (type) => isCascade || changes.some((change) => change.type === type),
  );
  return writeLocally(changedTypes, (database) => saveChanges(database, changes, new Date()));
}

export function changeSettings(settings: Settings): AppThunk {
  return writeLocally([], (database) => saveSettings(database, settings));
}

export function retryRefusedWrites(): AppThunk {
  return (_dispatch, _getState, context) => requireAccount(context).syncEngine.retryRefusals();
}

export function discardRefusedWrite(write: OutboxWrite): AppThunk {
  return writeLocally([...RECORD_TYPES], (database) => discardWrites(database, write));
}
