/** Records that the server refused, and discarding their changes. */
import type { ErrorCode } from '@hoofnote/api-client';

import { readAppState } from './appState';
import type { Database, Sql } from './database';
import { detachChildEntries, getServerVersion, hasEntries, type OutboxWrite, removeTargets } from './outbox';
import { removeRecords, storeRecords } from './recordTables';
import { storeServerUser } from './user';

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
  const [total] = await sql.query<{ count: number }>('SELECT count(DISTINCT targetId) AS count FROM outbox');
  const blockedTargets = await sql.query<{ targetId: string }>(
    `WITH refused AS (SELECT targetId FROM outbox WHERE refusal IS NOT NULL)
     SELECT targetId FROM refused UNION SELECT targetId FROM outbox WHERE parentId IN refused`,
  );
  return { unsyncedCount: total?.count ?? 0, blockedIds: blockedTargets.map((target) => target.targetId) };
}

export async function listRefusedWrites(sql: Sql): Promise<RefusedWrite[]> {
  const rows = await sql.query<
    Omit<RefusedWrite, 'payload' | 'isNew'> & { payload: string | null; isNew: number }
  >(
    `SELECT target, targetId, payload, refusal,
       target != 'setting' AND targetId NOT IN (SELECT id FROM server_versions) AS isNew,
       (SELECT count(DISTINCT targetId) FROM outbox WHERE parentId = entry.targetId) AS heldBackCount
     FROM outbox entry WHERE refusal IS NOT NULL ORDER BY sequence`,
  );
  return rows.map(
    (row) =>
      ({
        ...row,
        payload: JSON.parse(row.payload ?? 'null') as unknown,
        isNew: row.isNew === 1,
      }) as RefusedWrite,
  );
}

type WriteTarget = Pick<OutboxWrite, 'target' | 'targetId'>;

async function restoreServerUser(sql: Sql): Promise<void> {
  const serverUser = await readAppState(sql, 'serverUser');
  if (serverUser) await storeServerUser(sql, serverUser);
}

async function restoreServerVersion(sql: Sql, { target, targetId }: WriteTarget): Promise<void> {
  // A retry may have been accepted while the user was confirming.
  if (!(await hasEntries(sql, targetId))) return;
  const serverVersion = await getServerVersion(sql, targetId);
  await removeTargets(sql, [targetId]);
  if (target === 'setting') return restoreServerUser(sql);
  await sql.query('DELETE FROM tombstones WHERE id = ?', [targetId]);
  if (serverVersion) return storeRecords(sql, target, [serverVersion]);
  await removeRecords(sql, target, [targetId]);
  for (const child of await detachChildEntries(sql, targetId)) await restoreServerVersion(sql, child);
}

/** Drops the unsent changes of one record. A horse that the server never had takes its children with it. */
export function discardWrites(database: Database, write: WriteTarget): Promise<void> {
  return database.runTransaction((transaction) => restoreServerVersion(transaction, write));
}
