/** Records that the server refused, and the way out of a refusal. */
import type { ErrorCode } from '@hoofnote/api-client';

import type { Database, Sql } from './database';
import {
  detachChildEntries,
  getServerVersion,
  IS_BLOCKED,
  type OutboxWrite,
  removeTargets,
  selectEntries,
} from './outbox';
import { getRecord, removeRecords, storeRecords } from './recordTables';

export type RefusedWrite = OutboxWrite & {
  refusal: ErrorCode;
  /** The server has no version of the record, so discarding removes it from the phone. */
  isNew: boolean;
  /** Rides and health events that wait for this horse. */
  heldBackCount: number;
};

export interface OutboxSummary {
  /** Records and settings with a change that the server lacks, blocked ones included. */
  unsyncedCount: number;
  blockedIds: string[];
}

export async function getOutboxSummary(sql: Sql): Promise<OutboxSummary> {
  const targets = await sql.query<{ targetId: string; isBlocked: number }>(
    `SELECT targetId, max(${IS_BLOCKED}) AS isBlocked FROM outbox entry GROUP BY targetId`,
  );
  return {
    unsyncedCount: targets.length,
    blockedIds: targets.filter((target) => target.isBlocked).map((target) => target.targetId),
  };
}

export async function listRefusedWrites(sql: Sql): Promise<RefusedWrite[]> {
  const entries = await selectEntries(sql, 'WHERE refusal IS NOT NULL ORDER BY sequence');
  return Promise.all(
    entries.map(async (entry) => ({
      ...entry,
      ...(entry.target !== 'setting' && { payload: await getRecord(sql, entry.target, entry.targetId) }),
      isNew: entry.target !== 'setting' && (await getServerVersion(sql, entry.targetId)) === null,
      heldBackCount: (await selectEntries(sql, 'WHERE parentId = ? GROUP BY targetId', [entry.targetId]))
        .length,
    })) as Promise<RefusedWrite>[],
  );
}

type WriteTarget = Pick<OutboxWrite, 'target' | 'targetId'>;

async function restoreServerVersion(sql: Sql, { target, targetId }: WriteTarget): Promise<void> {
  const serverVersion = await getServerVersion(sql, targetId);
  await removeTargets(sql, [targetId]);
  // The next pull restores a setting.
  if (target === 'setting') return;
  await sql.query('DELETE FROM tombstones WHERE id = ?', [targetId]);
  if (serverVersion) return storeRecords(sql, target, [serverVersion]);
  await removeRecords(sql, target, [targetId]);
  for (const child of await detachChildEntries(sql, targetId)) await restoreServerVersion(sql, child);
}

/** Drops the unsent changes of one record. A horse that the server never had takes its children with it. */
export function discardWrites(database: Database, write: WriteTarget): Promise<void> {
  return database.runTransaction((transaction) => restoreServerVersion(transaction, write));
}
