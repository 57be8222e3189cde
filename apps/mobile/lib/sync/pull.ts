import { ApiError } from '@hoofnote/api-client';
import { RECORD_TYPES, type RecordType } from '@hoofnote/domain/records';

import { readAppState, writeAppState } from '../database/appState';
import { storeServerUser } from '../database/user';
import { storeClockOffset } from './clockSkew';
import { requeueAllRecords } from './restore';
import { applyServerRecords } from './serverRecords';
import type { SyncContext } from './syncContext';
import type { SyncPage } from './transport';

const PAGE_KEYS = {
  horse: 'horses',
  provider: 'providers',
  ride: 'rides',
  healthEvent: 'healthEvents',
} as const;

export interface PullResult {
  changedTypes: RecordType[];
  hasMore: boolean;
  progress: number;
}

function storePage({ database, getDeviceTime }: SyncContext, page: SyncPage): Promise<void> {
  const deviceTime = getDeviceTime();
  return database.runTransaction(async (transaction) => {
    for (const type of RECORD_TYPES) await applyServerRecords(transaction, type, page[PAGE_KEYS[type]]);
    await storeServerUser(transaction, page.user);
    await storeClockOffset(transaction, new Date(page.serverTime), deviceTime);
    await writeAppState(transaction, 'cursor', page.cursor);
    if (!page.hasMore) await writeAppState(transaction, 'lastSyncedAt', deviceTime.toISOString());
  });
}

/** Fetches the next page, and commits it together with its cursor. */
export async function pullPage(context: SyncContext): Promise<PullResult> {
  try {
    const page = await context.transport.getPage(await readAppState(context.database, 'cursor'));
    await storePage(context, page);
    const changedTypes = RECORD_TYPES.filter((type) => page[PAGE_KEYS[type]].length > 0);
    return { changedTypes, hasMore: page.hasMore, progress: page.progress };
  } catch (error) {
    const failure = error instanceof ApiError ? error.failure : null;
    if (failure?.kind !== 'refused' || failure.code !== 'cursor_expired') throw error;
    await requeueAllRecords(context.database);
    return { changedTypes: [], hasMore: true, progress: 0 };
  }
}
