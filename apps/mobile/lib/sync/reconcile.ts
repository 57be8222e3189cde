/**
 * A pull from the start may come from a server that was restored from a backup. So it first queues everything that
 * the phone has, and each page then drops what the server turns out to have. What remains is what the server lacks.
 */
import { RECORD_TYPES, type RecordType, type Settings, type User } from '@hoofnote/domain/records';

import { readAppState, writeAppState } from '../database/appState';
import type { Sql } from '../database/database';
import { clearRefusals, enqueueWrite, hasEntries } from '../database/outbox';
import { buildJsonRecord, TABLE_NAMES } from '../database/recordTables';
import type { ServerRecord } from './transport';

const HAS_NO_ENTRY = 'NOT EXISTS (SELECT 1 FROM outbox WHERE targetId = id)';

async function requeueDeletes(sql: Sql, type: RecordType): Promise<void> {
  await sql.query(
    `INSERT INTO outbox (target, targetId, isRequeued)
     SELECT recordType, id, true FROM tombstones WHERE recordType = ? AND ${HAS_NO_ENTRY}`,
    [type],
  );
}

/** Records keep their `updatedAt`, so that a later edit from another phone still wins. */
async function requeueRecords(sql: Sql, type: RecordType): Promise<void> {
  const parentId = type === 'ride' || type === 'healthEvent' ? 'horseId' : 'NULL';
  await sql.query(
    `INSERT INTO outbox (target, targetId, parentId, payload, clockOffsetMs, isRequeued)
     SELECT ?, id, ${parentId}, ${buildJsonRecord(type)}, ?, true FROM ${TABLE_NAMES[type]} WHERE ${HAS_NO_ENTRY}`,
    [type, (await readAppState(sql, 'clockOffsetMs')) ?? 0],
  );
}

async function listAcknowledgedSettings(sql: Sql): Promise<[name: string, value: unknown][]> {
  return Object.entries((await readAppState(sql, 'acknowledgedSettings')) ?? {});
}

async function requeueSettings(sql: Sql): Promise<void> {
  for (const [name, value] of await listAcknowledgedSettings(sql)) {
    if (await hasEntries(sql, name)) continue;
    await enqueueWrite(sql, { target: 'setting', targetId: name, payload: { [name]: value } });
  }
}

/** Deletes of horses go last, pending ones too, so that a child moves away before the delete cascades. */
export async function requeueAllRecords(sql: Sql): Promise<void> {
  await clearRefusals(sql);
  await sql.query('DELETE FROM server_versions');
  await sql.query("DELETE FROM outbox WHERE target = 'horse' AND targetId IN (SELECT id FROM tombstones)");
  for (const type of RECORD_TYPES) {
    if (type !== 'horse') await requeueDeletes(sql, type);
    await requeueRecords(sql, type);
  }
  await requeueDeletes(sql, 'horse');
  await requeueSettings(sql);
  const requeuedEntries = await sql.query('SELECT 1 FROM outbox WHERE isRequeued LIMIT 1');
  await writeAppState(sql, 'isReconciling', requeuedEntries.length > 0);
}

/** Drops the requeued entries of `records` that the server has in the same or a later version. */
export async function dropRedundantEntries(sql: Sql, records: ServerRecord[]): Promise<void> {
  const versions = records
    .filter((record) => !record.deleted)
    .map(({ id, updatedAt }) => [id, new Date(updatedAt).toISOString()]);
  await sql.query(
    `DELETE FROM outbox WHERE sequence IN (
       SELECT sequence FROM json_each(?) CROSS JOIN outbox ON targetId = value ->> 0
       WHERE isRequeued AND payload ->> 'updatedAt' <= value ->> 1)`,
    [JSON.stringify(versions)],
  );
}

export async function rememberSettings(sql: Sql, settings: Settings): Promise<void> {
  const previousSettings = await readAppState(sql, 'acknowledgedSettings');
  await writeAppState(sql, 'acknowledgedSettings', { ...previousSettings, ...settings });
}

/** Settings have no timestamps, so only the phone that changed one last may send it again. */
export async function forgetOverwrittenSettings(sql: Sql, serverUser: User): Promise<void> {
  const settings = await listAcknowledgedSettings(sql);
  const currentSettings = settings.filter(([name, value]) => serverUser[name as keyof Settings] === value);
  await writeAppState(sql, 'acknowledgedSettings', Object.fromEntries(currentSettings));
}
