import { ApiError } from '@hoofnote/api-client';
import type { RecordType } from '@hoofnote/domain/records';

import type { Sql } from '../database/database';
import { hasEntries, markRefused, type OutboxEntry, removeEntry, removeTargets } from '../database/outbox';
import { storeServerUser } from '../database/user';
import { correctClockSkew } from './clockSkew';
import { preserveMovedChildren } from './movedChildren';
import { rememberSettings } from './reconcile';
import { applyServerRecords } from './serverRecords';
import type { SyncContext } from './syncContext';
import type { ServerRecord } from './transport';

/** Acknowledges the entry, not the record: an edit made during the upload has its own entry. */
async function acknowledgeRecord(
  sql: Sql,
  sequence: number,
  type: RecordType,
  winner: ServerRecord,
): Promise<void> {
  if (!(await removeEntry(sql, sequence))) return;
  await applyServerRecords(sql, type, [winner]);
  if (!(await hasEntries(sql, winner.id))) await removeTargets(sql, [winner.id]);
}

export function isHorseDelete({ target, payload }: OutboxEntry): boolean {
  return target === 'horse' && payload === null;
}

async function sendEntry({ database, transport, createId }: SyncContext, entry: OutboxEntry): Promise<void> {
  if (entry.target === 'setting') {
    const user = await transport.patchSettings(entry.payload);
    return database.runTransaction(async (transaction) => {
      await removeEntry(transaction, entry.sequence);
      await storeServerUser(transaction, user);
      await rememberSettings(transaction, entry.payload);
    });
  }
  const { sequence, target, targetId, payload } = entry;
  if (isHorseDelete(entry)) await preserveMovedChildren(database, targetId, createId);
  const winner: ServerRecord = payload
    ? await transport.putRecord(target, payload)
    : await transport.deleteRecord(target, targetId).then(() => ({ id: targetId, deleted: true }));
  return database.runTransaction((transaction) => acknowledgeRecord(transaction, sequence, target, winner));
}

/** Sends `entry`. A refusal blocks it, and clock skew corrects it; any other failure rejects and leaves it queued. */
export async function pushEntry(context: SyncContext, entry: OutboxEntry): Promise<void> {
  try {
    await sendEntry(context, entry);
  } catch (error) {
    const failure = error instanceof ApiError ? error.failure : null;
    if (failure?.kind === 'refused') {
      return context.database.runTransaction((transaction) => markRefused(transaction, entry, failure.code));
    }
    if (failure?.kind !== 'clockSkew') throw error;
    await correctClockSkew(context.database, new Date(failure.serverTime), context.getDeviceTime());
  }
}
