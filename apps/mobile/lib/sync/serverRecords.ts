import type { RecordType } from '@hoofnote/domain/records';

import type { Sql } from '../database/database';
import { clearRefusals, removeTargets, storeServerVersion } from '../database/outbox';
import { replaceWithTombstones, storeRecords } from '../database/recordTables';
import type { ServerRecord } from './transport';

async function findPendingIds(sql: Sql, ids: string[]): Promise<Set<string>> {
  const rows = await sql.query<{ targetId: string }>(
    'SELECT targetId FROM outbox WHERE targetId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.targetId));
}

/** A delete is final, so it also ends the record's outbox entries. It may have freed a slot of the free plan. */
async function applyTombstones(sql: Sql, type: RecordType, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await replaceWithTombstones(sql, type, ids);
  await removeTargets(sql, ids);
  await clearRefusals(sql, 'plan_limit_reached');
}

/** Stores `records` from the server. One that has outbox entries keeps its local row. */
export async function applyServerRecords(sql: Sql, type: RecordType, records: ServerRecord[]): Promise<void> {
  if (records.length === 0) return;
  if (type === 'horse') await clearRefusals(sql, 'parent_missing');
  const liveRecords = records.filter((record) => !record.deleted);
  const pendingIds = await findPendingIds(
    sql,
    liveRecords.map((record) => record.id),
  );
  await storeRecords(
    sql,
    type,
    liveRecords.filter((record) => !pendingIds.has(record.id)),
  );
  for (const record of liveRecords) {
    if (pendingIds.has(record.id)) await storeServerVersion(sql, record);
  }
  await applyTombstones(
    sql,
    type,
    records.filter((record) => record.deleted).map((record) => record.id),
  );
}
