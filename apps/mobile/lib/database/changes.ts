/** The only way in which the user changes records: each row is written together with its outbox entry. */
import { type AnyRecord, DEFAULT_FIELDS, type RecordFields, type RecordType } from '@hoofnote/domain/records';
import isEqual from 'lodash.isequal';

import { readAppState } from './appState';
import type { Database, Sql } from './database';
import { detachChildEntries, enqueueWrite, hasEntries, storeServerVersion } from './outbox';
import { requireFreeSlot } from './planUsage';
import { getRecord, replaceWithTombstones, storeRecords, TABLE_NAMES } from './recordTables';

type FieldChange = {
  [Type in RecordType]: {
    action: 'create' | 'update';
    type: Type;
    id: string;
    /** Omitted fields keep their stored value, or get their default in a new record. */
    fields: Partial<RecordFields<Type>>;
  };
}[RecordType];

export type RecordChange = FieldChange | { action: 'delete'; type: RecordType; id: string };

export class RecordNotFoundError extends Error {
  constructor(type: RecordType, id: string) {
    super(`No ${type} has id ${id}.`);
  }
}

async function requireRecord(sql: Sql, type: RecordType, id: string): Promise<AnyRecord> {
  const record = await getRecord(sql, type, id);
  if (!record) throw new RecordNotFoundError(type, id);
  return record;
}

/** A row without outbox entries equals the server's version. */
async function snapshotServerVersion(sql: Sql, record: AnyRecord): Promise<void> {
  if (!(await hasEntries(sql, record.id))) await storeServerVersion(sql, record);
}

async function writeFields(
  sql: Sql,
  { action, type, id, fields }: FieldChange,
  deviceTime: Date,
): Promise<void> {
  const clockOffsetMs = (await readAppState(sql, 'clockOffsetMs')) ?? 0;
  const previous = action === 'update' ? await requireRecord(sql, type, id) : null;
  if (previous && isEqual(previous, { ...previous, ...fields })) return;
  if ('horseId' in fields && fields.horseId) await requireRecord(sql, 'horse', fields.horseId);
  if (previous) await snapshotServerVersion(sql, previous);
  else if (type !== 'provider') await requireFreeSlot(sql, type, deviceTime);

  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(deviceTime.getTime() + clockOffsetMs, earliestTime)).toISOString();
  const base = previous ?? { ...DEFAULT_FIELDS[type], id, createdAt: updatedAt };
  const record = { ...base, ...fields, updatedAt } as AnyRecord;
  await storeRecords(sql, type, [record]);
  await enqueueWrite(
    sql,
    { target: type, targetId: id, payload: record },
    { clockOffsetMs, previousUpdatedAt: previous?.updatedAt ?? null },
  );
}

async function deleteRecord(sql: Sql, type: RecordType, id: string): Promise<void> {
  const record = await getRecord(sql, type, id);
  if (!record) return;
  if (type === 'horse') await deleteChildren(sql, id);
  await snapshotServerVersion(sql, record);
  await replaceWithTombstones(sql, type, [id]);
  await enqueueWrite(sql, { target: type, targetId: id, payload: null });
}

/** The server cascades to the children that it has under `horseId`. Those with unsent writes need their own delete. */
async function deleteChildren(sql: Sql, horseId: string): Promise<void> {
  for (const { target, targetId } of await detachChildEntries(sql, horseId)) {
    if (target !== 'setting') await deleteRecord(sql, target, targetId);
  }
  for (const tableName of [TABLE_NAMES.ride, TABLE_NAMES.healthEvent]) {
    await sql.query(`DELETE FROM ${tableName} WHERE horseId = ?`, [horseId]);
  }
}

/** Saves all `changes` or none. Rejects with `PlanLimitError` or `RecordNotFoundError`. */
export function saveChanges(database: Database, changes: RecordChange[], deviceTime: Date): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const change of changes) {
      if (change.action === 'delete') await deleteRecord(transaction, change.type, change.id);
      else await writeFields(transaction, change, deviceTime);
    }
  });
}
