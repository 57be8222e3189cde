import type { AnyRecord } from '@hoofnote/domain/records';

import { writeAppState } from '../database/appState';
import type { Database, Sql } from '../database/database';
import { getServerVersion, type OutboxEntry, selectEntries } from '../database/outbox';
import { TABLE_NAMES } from '../database/recordTables';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export async function storeClockOffset(sql: Sql, serverTime: Date, deviceTime: Date): Promise<number> {
  const clockOffsetMs = serverTime.getTime() - deviceTime.getTime();
  await writeAppState(sql, 'clockOffsetMs', clockOffsetMs);
  return clockOffsetMs;
}

/**
 * Shifts `record` by the change in offset. The result is not after `serverTime`, because the clock may have been
 * set right since the edit, unless that is needed to stay after the version that it replaces.
 */
function shiftRecord(
  record: AnyRecord,
  shiftMs: number,
  previousUpdatedAt: string | null,
  serverTime: Date,
): AnyRecord {
  const shiftedTime = Math.min(Date.parse(record.updatedAt) + shiftMs, serverTime.getTime());
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  const updatedTime = Math.min(Math.max(shiftedTime, earliestTime), serverTime.getTime() + MAX_CLOCK_SKEW_MS);
  const createdTime = Math.min(Date.parse(record.createdAt), updatedTime);
  return {
    ...record,
    createdAt: new Date(createdTime).toISOString(),
    updatedAt: new Date(updatedTime).toISOString(),
  };
}

/** The `updatedAt` that `entry` must stay after. One that is itself skewed belonged to an entry since replaced. */
async function getPreviousUpdatedAt(sql: Sql, entry: OutboxEntry, serverTime: Date): Promise<string | null> {
  const { previousUpdatedAt, targetId } = entry;
  const isSkewed =
    previousUpdatedAt !== null && Date.parse(previousUpdatedAt) > serverTime.getTime() + MAX_CLOCK_SKEW_MS;
  return isSkewed ? ((await getServerVersion(sql, targetId))?.updatedAt ?? null) : previousUpdatedAt;
}

/**
 * Measures the clock offset and rewrites the pending timestamps with it, in one transaction. Those in the past are
 * left alone: they may date from before the clock went wrong.
 */
export function correctClockSkew(database: Database, serverTime: Date, deviceTime: Date): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const clockOffsetMs = await storeClockOffset(transaction, serverTime, deviceTime);
    const entries = await selectEntries(
      transaction,
      "WHERE max(payload ->> 'createdAt', payload ->> 'updatedAt') > ? ORDER BY sequence",
      [serverTime.toISOString()],
    );
    const latestUpdatedAtById = new Map<string, string>();
    for (const entry of entries) {
      if (entry.target === 'setting' || !entry.payload) continue;
      const previousUpdatedAt =
        latestUpdatedAtById.get(entry.targetId) ??
        (await getPreviousUpdatedAt(transaction, entry, serverTime));
      const record = shiftRecord(
        entry.payload,
        clockOffsetMs - entry.clockOffsetMs,
        previousUpdatedAt,
        serverTime,
      );
      latestUpdatedAtById.set(record.id, record.updatedAt);
      await transaction.query(
        'UPDATE outbox SET payload = ?, clockOffsetMs = ?, previousUpdatedAt = ? WHERE sequence = ?',
        [JSON.stringify(record), clockOffsetMs, previousUpdatedAt, entry.sequence],
      );
      await transaction.query(
        `UPDATE ${TABLE_NAMES[entry.target]} SET createdAt = ?, updatedAt = ? WHERE id = ?`,
        [record.createdAt, record.updatedAt, record.id],
      );
    }
  });
}
