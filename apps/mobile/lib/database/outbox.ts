/** The queue of writes that the server has not acknowledged. */
import type { ErrorCode } from '@hoofnote/api-client';
import type { AnyRecord, RecordType, Settings } from '@hoofnote/domain/records';

import type { Sql, SqlValue } from './database';

/** A record's payload is the whole record, or null for a delete. A setting's `targetId` is its name. */
export type OutboxWrite = { targetId: string } & (
  { target: RecordType; payload: AnyRecord | null } | { target: 'setting'; payload: Settings }
);

/** What an `updatedAt` was computed from, which correcting clock skew needs. */
export interface TimestampBasis {
  clockOffsetMs: number;
  previousUpdatedAt: string | null;
}

export type OutboxEntry = OutboxWrite & TimestampBasis & { sequence: number; refusal: ErrorCode | null };

/** True for the `entry` that is refused, or that waits for a horse with a refused entry. */
const IS_BLOCKED = `(entry.refusal IS NOT NULL OR EXISTS (
  SELECT 1 FROM outbox parent WHERE parent.targetId = entry.parentId AND parent.refusal IS NOT NULL))`;

const IS_SUPERSEDED = `EXISTS (
  SELECT 1 FROM outbox later WHERE later.targetId = outbox.targetId AND later.sequence > outbox.sequence)`;

export async function selectEntries(
  sql: Sql,
  clause: string,
  parameters?: SqlValue[],
): Promise<OutboxEntry[]> {
  const rows = await sql.query<{ payload: string | null }>(
    `SELECT * FROM outbox entry ${clause}`,
    parameters,
  );
  return rows.map(
    (row) => ({ ...row, payload: JSON.parse(row.payload ?? 'null') as unknown }) as OutboxEntry,
  );
}

/** Appends `write`. If its target is blocked, `write` replaces the entries that could not be sent. */
export async function enqueueWrite(sql: Sql, write: OutboxWrite, basis?: TimestampBasis): Promise<void> {
  const { target, targetId, payload } = write;
  await sql.query(
    `DELETE FROM outbox WHERE targetId = ?1
     AND EXISTS (SELECT 1 FROM outbox entry WHERE entry.targetId = ?1 AND ${IS_BLOCKED})`,
    [targetId],
  );
  await sql.query(
    `INSERT INTO outbox (target, targetId, parentId, payload, clockOffsetMs, previousUpdatedAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      target,
      targetId,
      payload && 'horseId' in payload ? payload.horseId : null,
      payload && JSON.stringify(payload),
      basis?.clockOffsetMs ?? 0,
      basis?.previousUpdatedAt ?? null,
    ],
  );
}

/** The oldest entry that is not blocked, is the first of its target, and whose horse the server already has. */
export async function getNextEntry(sql: Sql): Promise<OutboxEntry | null> {
  const [entry] = await selectEntries(
    sql,
    `WHERE NOT ${IS_BLOCKED}
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE targetId = entry.targetId AND sequence < entry.sequence)
       AND NOT EXISTS (
         SELECT 1 FROM outbox WHERE targetId = entry.parentId AND targetId NOT IN (SELECT id FROM server_versions))
     ORDER BY sequence LIMIT 1`,
  );
  return entry ?? null;
}

export async function hasEntries(sql: Sql, targetId: string): Promise<boolean> {
  return (await sql.query('SELECT 1 FROM outbox WHERE targetId = ? LIMIT 1', [targetId])).length > 0;
}

/** Returns false if an edit already replaced the entry. */
export async function removeEntry(sql: Sql, sequence: number): Promise<boolean> {
  return (await sql.query('DELETE FROM outbox WHERE sequence = ? RETURNING 1', [sequence])).length > 0;
}

/** Removes every entry of `targetIds`, and their server versions. */
export async function removeTargets(sql: Sql, targetIds: string[]): Promise<void> {
  const ids = [JSON.stringify(targetIds)];
  await sql.query('DELETE FROM outbox WHERE targetId IN (SELECT value FROM json_each(?))', ids);
  await sql.query('DELETE FROM server_versions WHERE id IN (SELECT value FROM json_each(?))', ids);
}

/**
 * Drops the entries of a horse's children that a later entry supersedes, and returns the rest. A child that has since
 * moved to another horse then no longer depends on `horseId`.
 */
export async function detachChildEntries(sql: Sql, horseId: string): Promise<OutboxEntry[]> {
  await sql.query(`DELETE FROM outbox WHERE parentId = ? AND ${IS_SUPERSEDED}`, [horseId]);
  return selectEntries(sql, 'WHERE parentId = ?', [horseId]);
}

/**
 * Blocks `entry`. If its target was edited or deleted since, the later entry replaces it instead, as it would have
 * had the refusal come first. The same goes for the entries of a blocked horse's children.
 */
export async function markRefused(
  sql: Sql,
  { sequence, targetId }: Pick<OutboxEntry, 'sequence' | 'targetId'>,
  refusal: ErrorCode,
): Promise<void> {
  await sql.query('UPDATE outbox SET refusal = ? WHERE sequence = ?', [refusal, sequence]);
  await sql.query(`DELETE FROM outbox WHERE sequence = ? AND ${IS_SUPERSEDED}`, [sequence]);
  await detachChildEntries(sql, targetId);
}

/** Makes refused entries eligible again: those refused with `code`, or all of them. */
export async function clearRefusals(sql: Sql, code: ErrorCode | null = null): Promise<void> {
  await sql.query(
    'UPDATE outbox SET refusal = NULL WHERE refusal IS NOT NULL AND refusal = coalesce(?, refusal)',
    [code],
  );
}

export async function storeServerVersion(sql: Sql, record: AnyRecord): Promise<void> {
  await sql.query('INSERT OR REPLACE INTO server_versions VALUES (?, ?)', [
    record.id,
    JSON.stringify(record),
  ]);
}

export async function getServerVersion(sql: Sql, id: string): Promise<AnyRecord | null> {
  const [row] = await sql.query<{ record: string }>('SELECT record FROM server_versions WHERE id = ?', [id]);
  return row ? (JSON.parse(row.record) as AnyRecord) : null;
}
