import { ApiError } from '@hoofnote/api-client';
import { RECORD_TYPES, type RecordType } from '@hoofnote/domain/records';

import { readAppState, writeAppState } from '../database/appState';
import { storeServerUser } from '../database/user';
import { storeClockOffset } from './clockSkew';
import { dropRedundantEntries, forgetOverwrittenSettings, requeueAllRecords } from './reconcile';
import { applyServerRecords } from './serverRecords';
import type { SyncContext } from './syncContext';
import type { SyncPage } from './transport';

const PAGE_KEYS = {
  horse: 'horses',
  provider: 'providers',
  ride: 'rides',
  healthEvent: 'healthEvents',
} as const;

interface PullResult {
  changedTypes: RecordType[];
  hasMore: boolean;
  progress: number;
}

function storePage(
  { database, getDeviceTime }: SyncContext,
  page: SyncPage,
  isFirstPage: boolean,
): Promise<void> {
  const deviceTime = getDeviceTime();
  return database.runTransaction(async (transaction) => {
    if (isFirstPage) await requeueAllRecords(transaction);
    const isReconciling = await readAppState(transaction, 'isReconciling');
    for (const type of RECORD_TYPES) {
      const records = page[PAGE_KEYS[type]];
      if (isReconciling) await dropRedundantEntries(transaction, records);
      await applyServerRecords(transaction, type, records);
    }
    await storeServerUser(transaction, page.user);
    await forgetOverwrittenSettings(transaction, page.user);
    await storeClockOffset(transaction, new Date(page.serverTime), deviceTime);
    await writeAppState(transaction, 'cursor', page.cursor);
    if (page.hasMore) return;
    await writeAppState(transaction, 'isReconciling', false);
    await writeAppState(transaction, 'lastSyncedAt', deviceTime.toISOString());
  });
}

function isCursorExpired(error: unknown): boolean {
  return (
    error instanceof ApiError && error.failure.kind === 'refused' && error.failure.code === 'cursor_expired'
  );
}

async function pullFrom(context: SyncContext, cursor: string | null): Promise<PullResult> {
  const page = await context.transport.getPage(cursor);
  await storePage(context, page, cursor === null);
  const changedTypes = RECORD_TYPES.filter((type) => page[PAGE_KEYS[type]].length > 0);
  return { changedTypes, hasMore: page.hasMore, progress: page.progress };
}

/** Fetches the next page, and commits it together with its cursor. An expired cursor restarts from the first page. */
export async function pullPage(context: SyncContext): Promise<PullResult> {
  try {
    return await pullFrom(context, await readAppState(context.database, 'cursor'));
  } catch (error) {
    if (!isCursorExpired(error)) throw error;
    return pullFrom(context, null);
  }
}
